// Brings a full export into the outbox. The rules are core's; this gives them what the device holds.
import {
  filledProfile,
  importOver,
  planDiaryImport,
  type DiaryFile,
  type DiaryPlan,
  type FileRecord,
} from '@symptom-diary/core/import';
import { toRevision, type Revision } from '@symptom-diary/core/merge';
import { COLLECTIONS, type Collection } from '@symptom-diary/core/records';
import type { Diary } from './diary';
import { PROFILE_ID, revisionOf, type Address, type WriteContent } from './write';

const RECORDS_A_WRITE = 1000;

function serverNow({ clock }: Diary): number {
  return Date.parse(clock.read().stamp);
}

function heldProfile(diary: Diary): Revision {
  const { unsent, cached } = diary.versionsOf({ collection: 'profile', id: PROFILE_ID });
  return (unsent ?? cached)!;
}

export async function previewImport(diary: Diary, file: DiaryFile): Promise<DiaryPlan> {
  const held = Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()])) as Record<
    Collection,
    Map<string, Revision>
  >;
  for (const change of await diary.cache.readAll())
    if (change.collection !== 'profile')
      held[change.collection].set(change.id, toRevision(change.collection, change));
  for (const write of diary.outbox.all())
    if (write.collection !== 'profile') held[write.collection].set(write.id, revisionOf(write));
  return planDiaryImport(file, held, heldProfile(diary), serverNow(diary));
}

/** Each record is judged again as it is written, since a sync may have brought a newer one meanwhile. */
async function queue(diary: Diary, records: FileRecord[]): Promise<number> {
  const writes = await diary.outbox.put(async () => {
    const now = serverNow(diary);
    const composed = records.flatMap((record): [Address, WriteContent][] => {
      const { unsent, cached } = diary.versionsOf(record);
      const held = unsent ?? cached;
      const result = importOver(record, held && revisionOf(held), now);
      if (!result) return [];
      if (result.clash) diary.conflicts.add(record, { ...result.clash, kind: 'clash' });
      return [[record, { ...result.merged, base: unsent ? unsent.base : cached, isResend: true }]];
    });
    await diary.conflicts.save();
    return composed;
  });
  return writes.length;
}

/**
 * Resolves to the number of records written. If it is cut short, what it wrote stays, and a second call writes the
 * rest. No log is written before its plan.
 */
export async function importDiary(
  diary: Diary,
  file: DiaryFile,
  onProgress?: (share: number) => Promise<void>,
): Promise<number> {
  const { added, updated } = await previewImport(diary, file);
  const records = COLLECTIONS.flatMap((name) =>
    [...updated, ...added].filter(({ collection }) => collection === name),
  );
  let written = 0;
  try {
    for (let at = 0; at < records.length; at += RECORDS_A_WRITE) {
      if (at > 0) await onProgress?.(at / records.length);
      written += await queue(diary, records.slice(at, at + RECORDS_A_WRITE));
    }
    const profile = filledProfile(file, heldProfile(diary));
    if (profile) await diary.saveProfile(profile);
  } finally {
    diary.announce();
  }
  return written;
}
