import { COLLECTIONS } from '@symptom-diary/core/records';
import { generateDiary } from '../../../bench/diary';
import { lockOpenAccount, saveCounts } from '../../src/account/accounts';
import type { Context } from '../../src/context';
import { contentOf } from '../../src/records/rows';
import { addCheckpoint } from '../../src/sync/checkpoints';

/** Stores a generated diary in a new account, far quicker than the API would. Answers how many records. */
export function storeDiary({ database }: Context, accountId: string, days: number) {
  const diary = generateDiary({ days, seed: 1, today: '2024-04-01' });
  return database.write(async (db) => {
    const before = (await lockOpenAccount(db, accountId)).counter;
    let counter = before;
    const rows = COLLECTIONS.flatMap((collection) =>
      diary[collection].map(({ id, createdAt, updatedAt, version, ...fields }) => ({
        account_id: accountId,
        collection,
        id,
        version: version + ++counter,
        created_at: createdAt,
        updated_at: updatedAt,
        ...contentOf(collection, fields, createdAt),
      })),
    );
    for (let start = 0; start < rows.length; start += 500) {
      await db
        .insertInto('records')
        .values(rows.slice(start, start + 500))
        .execute();
    }
    await saveCounts(db, { id: accountId, counter, row_count: rows.length });
    if (counter > before) await addCheckpoint(db, accountId, before, counter);
    return rows.length;
  });
}
