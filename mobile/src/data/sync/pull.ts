import type { Change, ChangesPage, ListPage } from '@symptom-diary/core/api';
import { COLLECTIONS, type Collection } from '@symptom-diary/core/records';
import { addDays, localDay, toInstant } from '@symptom-diary/core/time';
import { ApiError } from '../api';
import type { CacheProgress } from '../diary/cacheIndex';
import { absorb, type Exchange } from './exchange';
import { resendWhatServerLost } from './recover';

// Today looks back a week, and a dose can be logged some days before it is due.
const RECENT_DAYS = 14;
const RECENT_PLATELET_DAYS = 366;
const LIST_PAGE_SIZE = 1000;

async function listRecent({ call, now }: Exchange, collection: Collection): Promise<Change[]> {
  const days = collection === 'platelets' ? RECENT_PLATELET_DAYS : RECENT_DAYS;
  const from = collection === 'plans' ? undefined : addDays(localDay(now()), -days);
  const changes: Change[] = [];
  let cursor: string | undefined;
  do {
    const page = await call<ListPage>({
      method: 'GET',
      path: `/${collection}`,
      query: { from, cursor, limit: LIST_PAGE_SIZE },
    });
    changes.push(...page.items.map((record) => ({ ...record, collection })));
    cursor = page.next ?? undefined;
  } while (cursor);
  return changes;
}

/** A failure then counts as handled, even if an earlier one means that nobody comes to wait for it. */
function awaitedLater<T>(work: Promise<T>): Promise<T> {
  work.catch(() => {});
  return work;
}

export interface Paging {
  size(): number;
  /** How far the cache has caught up, from 0 to 1. */
  onPage(progress: number): void;
}

/** Fetches until the cache has caught up, which resolves to true, or until something else should come first. */
export async function pullStep(exchange: Exchange, paging: Paging): Promise<boolean> {
  const { cache, clock, outbox } = exchange.diary;
  const lossesBefore = cache.losses;
  const isIntact = (): boolean => cache.losses === lossesBefore;
  const save = (progress: Partial<CacheProgress>): Promise<void> =>
    cache.save(() => ({ ...clock.state, ...(isIntact() && progress) }));

  if (!cache.progress.dosesReady) {
    const lists = await Promise.all(COLLECTIONS.map((collection) => listRecent(exchange, collection)));
    await absorb(exchange, lists.flat());
    await save({ dosesReady: true });
    paging.onPage(0);
    return false;
  }

  const fetchPage = (cursor?: string): Promise<ChangesPage> =>
    exchange.call({ method: 'GET', path: '/changes', query: { cursor, limit: paging.size() } });
  let coming = fetchPage(cache.progress.cursor).catch((error: unknown) => {
    const isCursorRefused =
      error instanceof ApiError && (error.code === 'cursor_stale' || error.code === 'bad_cursor');
    if (!isCursorRefused) throw error;
    return resendWhatServerLost(exchange.diary, fetchPage);
  });
  // Three pages are under way at once: one travels, one is taken in, and the one before goes to the disk.
  let saving = Promise.resolve();
  for (;;) {
    const { items, cursor, more, progress } = await coming;
    const goesOn = more && isIntact() && !outbox.next();
    if (goesOn) coming = awaitedLater(fetchPage(cursor));
    await absorb(exchange, items);
    await saving;
    const reached = more ? { cursor } : { cursor, complete: true, lastSyncAt: toInstant(exchange.now()) };
    saving = awaitedLater(save(reached).then(() => paging.onPage(progress)));
    if (!goesOn) return saving.then(() => !more && isIntact());
  }
}
