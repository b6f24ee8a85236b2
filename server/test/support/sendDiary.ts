import {
  MOST_BATCH_WRITES,
  SCHEMA_HEADER,
  SCHEMA_VERSION,
  type BatchAnswer,
  type BatchWrite,
} from '@symptom-diary/core/api';
import { COLLECTIONS } from '@symptom-diary/core/records';
import type { SampleDiary } from '../../../core/test/diaries';

/** Stores a sample diary in the token's account, in batches as a device would. Rejects if any write is refused. */
export async function sendDiary(url: string, token: string, { profile, records }: SampleDiary) {
  const writes: BatchWrite[] = [
    { collection: 'profile', id: 'profile', fields: profile },
    ...COLLECTIONS.flatMap((collection) =>
      records[collection].map(({ id, createdAt, updatedAt, ...fields }) => ({
        collection,
        id,
        createdAt,
        updatedAt,
        fields,
      })),
    ),
  ];
  while (writes.length > 0) {
    const answer = await fetch(`${url}/changes`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        [SCHEMA_HEADER]: String(SCHEMA_VERSION),
      },
      body: JSON.stringify({ writes: writes.splice(0, MOST_BATCH_WRITES) }),
    });
    if (!answer.ok) throw new Error(`A batch gave ${answer.status}: ${await answer.text()}`);
    const { results } = (await answer.json()) as BatchAnswer;
    const unstored = results.find(({ outcome }) => outcome !== 'stored');
    if (unstored) throw new Error(`A write was not stored: ${JSON.stringify(unstored)}`);
  }
}
