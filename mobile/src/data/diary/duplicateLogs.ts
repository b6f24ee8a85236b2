// Two carers who each remove one of a dose's two logs leave it with none, and it would read as due again.
import type { Change } from '@symptom-diary/core/api';
import { doseLogDay, dueDoses, logsOfDose } from '@symptom-diary/core/dosing';
import { toRevision } from '@symptom-diary/core/merge';
import { isTombstone, type Collection, type DoseLogFields } from '@symptom-diary/core/records';
import type { Cache } from './cache';
import type { Conflicts } from './conflicts';
import type { DiaryView, Entry, Lookup } from './view';

/** What is needed of `Diary`, which imports this file. */
interface DiaryAccess {
  cache: Cache;
  conflicts: Conflicts;
  read<T>(collection: Collection, look: (view: DiaryView) => Lookup<T>): Promise<T>;
  persist(): Promise<unknown>;
}

const MOST_REMEMBERED = 30;

async function otherLogIds(diary: DiaryAccess, log: Entry<'doses'>): Promise<string[]> {
  const day = doseLogDay(log);
  const range = { from: day, to: day };
  const plan = await diary.read('plans', (view) => view.one('plans', log.planId));
  const logs = await diary.read('doses', (view) => view.within('doses', range, 'scheduledDay'));
  const idsByDose = (plan ? dueDoses(plan, logs, range, day) : []).map((dose) =>
    logsOfDose(dose).map(({ id }) => id),
  );
  return idsByDose.find((ids) => ids.includes(log.id))?.filter((id) => id !== log.id) ?? [];
}

/** Call before the user's edits are queued. A saved log may be one that is being put back. */
export async function noteLogEdits(
  diary: DiaryAccess,
  removed: Entry<'doses'>[],
  savedIds: Set<string>,
): Promise<void> {
  const removedIds = new Set(removed.map(({ id }) => id));
  const added = [];
  for (const log of removed) {
    const keptIds = (await otherLogIds(diary, log)).filter((id) => !removedIds.has(id));
    if (keptIds.length > 0)
      added.push({ id: log.id, fields: toRevision('doses', log).fields as DoseLogFields, keptIds });
  }
  const known = diary.cache.progress.removedDuplicates ?? [];
  // Whoever removes a log that they had kept knows what they are doing.
  const others = known.filter(
    ({ id, keptIds }) => !savedIds.has(id) && ![id, ...keptIds].some((one) => removedIds.has(one)),
  );
  if (added.length === 0 && others.length === known.length) return;
  diary.cache.note({ removedDuplicates: [...others, ...added].slice(-MOST_REMEMBERED) });
  await diary.persist();
}

function answersSameDose(a: DoseLogFields, b: DoseLogFields): boolean {
  return a.planId === b.planId && a.scheduledDate === b.scheduledDate && a.scheduledTime === b.scheduledTime;
}

/** Call before the changes reach the cache, so that the user is told before the dose reads as due. */
export function watchRemovedDuplicates({ cache, conflicts }: DiaryAccess, changes: Change[]): void {
  for (const conflict of conflicts.all().filter(({ kind }) => kind === 'bothRemoved')) {
    const isLoggedAgain = changes.some(
      (change) => 'planId' in change && answersSameDose(change, conflict.other as DoseLogFields),
    );
    if (isLoggedAgain) conflicts.remove(conflict);
  }

  const deletedIds = new Set(changes.filter(isTombstone).map(({ id }) => id));
  const watched = (cache.progress.removedDuplicates ?? [])
    .filter(({ fields }) => !deletedIds.has(fields.planId))
    .map((removed) => ({ ...removed, keptIds: removed.keptIds.filter((id) => !deletedIds.has(id)) }));
  for (const { id, fields } of watched.filter(({ keptIds }) => keptIds.length === 0))
    conflicts.add({ collection: 'doses', id }, { kind: 'bothRemoved', other: fields, keptIsMine: false });
  cache.note({ removedDuplicates: watched.filter(({ keptIds }) => keptIds.length > 0) });
}
