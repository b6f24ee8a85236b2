// Compares the whole cache with the whole server, which may have lost some of it, and queues what the server lacks.
import type { Change, ChangesPage } from '@symptom-diary/core/api';
import { RECORD_TYPES } from '@symptom-diary/core/records';
import type { Diary } from '../diary/diary';
import { addressOf, isSameVersion, revisionOf, toBase } from '../diary/write';
import { applyChanges } from './applyChanges';
import type { SyncContext } from './context';
import { fetchPage, progressAfter } from './pull';

/** Whether both may have been written after the two histories parted, so that neither has seen the other. */
function haveForked(mine: Change, theirs: Change, forkedAfter: number): boolean {
  const { collection } = theirs;
  const isUnedited = 'createdAt' in theirs && theirs.createdAt === theirs.updatedAt;
  // A random id is made once, so every other version of such a record comes from its first.
  const isOrigin = collection !== 'profile' && RECORD_TYPES[collection].addressedBy === 'id' && isUnedited;
  return !isOrigin && Math.min(mine.version, theirs.version) > forkedAfter;
}

/** The last version that both sides have, short of the first that the server has plainly lost. */
function lastSharedVersion(cached: Change[], onServer: Map<string, Change>): number {
  let shared = 0;
  for (const item of [...cached].sort((a, b) => a.version - b.version)) {
    const theirs = onServer.get(addressOf(item));
    if (isSameVersion(item, theirs)) shared = item.version;
    else if (!theirs || theirs.version <= item.version || theirs.updatedAt === item.updatedAt) break;
  }
  return shared;
}

/** Queues everything that differs. Merging then drops each write that adds nothing to the server's version. */
function queueDifferences({ cache, outbox }: Diary, cached: Change[], onServer: Map<string, Change>): void {
  const forkedAfter =
    cache.progress.reconcile === 'rollback' ? lastSharedVersion(cached, onServer) : Infinity;
  for (const item of cached) {
    const theirs = onServer.get(addressOf(item));
    if (isSameVersion(item, theirs)) continue;
    const base = toBase(item);
    const write = outbox.find(item.collection, item.id) ?? { ...revisionOf(base), base, isResend: true };
    outbox.set(
      item,
      theirs && !haveForked(item, theirs, forkedAfter) ? write : { ...write, base: undefined },
    );
  }
}

/** `fetched` keeps the pages from one try to the next, so that a poor line gets there in the end. */
export async function reconcile(context: SyncContext, fetched: ChangesPage[]): Promise<void> {
  const { diary } = context;
  const { cache } = diary;
  let page: ChangesPage;
  do {
    page = await fetchPage(context, fetched.at(-1)?.cursor);
    fetched.push(page);
    context.report({ progress: page.progress });
  } while (page.more);
  const onServer = new Map(fetched.flatMap(({ items }) => items).map((item) => [addressOf(item), item]));

  await cache.dropUnreadable();
  queueDifferences(diary, await cache.readAll(), onServer);
  await applyChanges(diary, [...onServer.values()]);
  cache.note({ ...progressAfter(page, context.now()), reconcile: undefined });
  fetched.length = 0;
  await context.persist();
}
