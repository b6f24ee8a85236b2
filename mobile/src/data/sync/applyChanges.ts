import type { Change } from '@symptom-diary/core/api';
import { merge } from '@symptom-diary/core/merge';
import type { Diary } from '../diary/diary';
import { watchRemovedDuplicates } from '../diary/duplicateLogs';
import {
  addressOf,
  hasGuessedStamp,
  isSameVersion,
  planIdOf,
  revisionOf,
  toBase,
  withSettledStamps,
  type Base,
  type Write,
} from '../diary/write';

/** Merges an unsent write with what the server has now. It stays queued only if it still adds something. */
function rebase({ outbox, conflicts, clock }: Diary, write: Write, theirs: Base): void {
  const { collection, base, earlier } = write;
  const now = clock.state.contactMs ?? Infinity;
  const { merged, clash } = merge(collection, { base, mine: revisionOf(write), theirs, earlier, now });
  if (clash) conflicts.add(write, { ...clash, kind: 'clash' });
  if (merged === theirs) outbox.finish(write);
  else
    outbox.set(write, {
      ...write,
      ...revisionOf(merged),
      base: theirs,
      earlier: undefined,
      reading: undefined,
    });
}

/** For an unsent log whose plan another device has deleted. The user is told, and shown any note. */
export function dropOrphanedLog({ cache, conflicts, outbox }: Diary, write: Write): void {
  outbox.finish(write);
  if (write.isResend || !write.fields) return;
  cache.note({ dropped: cache.progress.dropped + 1 });
  if ('note' in write.fields && write.fields.note)
    conflicts.add(write, { kind: 'planDeleted', other: write.fields, keptIsMine: false });
}

/**
 * The one way in for whatever the server says of a record, in a pull or in answer to a write. It works in memory.
 * `answered` has the writes that these changes settle, by address.
 */
export async function applyChanges(
  diary: Diary,
  changes: Change[],
  answered?: Map<string, Write>,
): Promise<void> {
  const { cache, clock, outbox } = diary;
  await cache.dropUnreadable();
  watchRemovedDuplicates(diary, changes);
  await cache.apply(changes);

  for (const write of outbox.all()) {
    if (cache.findTombstone('plans', planIdOf(write) ?? '')) dropOrphanedLog(diary, write);
    else if (hasGuessedStamp(write)) outbox.set(write, withSettledStamps(write, clock));
  }
  for (const change of changes) {
    const write = outbox.find(change.collection, change.id);
    if (!write) continue;
    const sent = answered?.get(addressOf(change));
    if (sent === write) outbox.finish(write);
    // Edited while the request was out, so it already holds all that was stored.
    else if (sent) outbox.set(write, { ...write, base: toBase(change) });
    else if (!isSameVersion(write.base?.onServer, change)) rebase(diary, write, toBase(change));
  }
}
