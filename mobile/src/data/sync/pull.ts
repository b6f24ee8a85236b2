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

/** Fetches one step's worth, and gives how far the cache has now caught up, from 0 to below 1, or `done`. */
export async function pullStep(exchange: Exchange, pageSize: number): Promise<number | 'done'> {
  const { cache, clock } = exchange.diary;
  const lossesBefore = cache.losses;
  const isIntact = (): boolean => cache.losses === lossesBefore;
  const store = async (changes: Change[], progress: Partial<CacheProgress>): Promise<void> => {
    await absorb(exchange, changes);
    await cache.save(() => ({ ...clock.state, ...(isIntact() && progress) }));
  };

  if (!cache.progress.dosesReady) {
    const lists = await Promise.all(COLLECTIONS.map((collection) => listRecent(exchange, collection)));
    await store(lists.flat(), { dosesReady: true });
    return 0;
  }

  const fetchPage = (cursor?: string): Promise<ChangesPage> =>
    exchange.call({ method: 'GET', path: '/changes', query: { cursor, limit: pageSize } });
  const { items, cursor, more, progress } = await fetchPage(cache.progress.cursor).catch((error: unknown) => {
    const isCursorRefused =
      error instanceof ApiError && (error.code === 'cursor_stale' || error.code === 'bad_cursor');
    if (!isCursorRefused) throw error;
    return resendWhatServerLost(exchange.diary, fetchPage);
  });
  await store(items, more ? { cursor } : { cursor, complete: true, lastSyncAt: toInstant(exchange.now()) });
  return more || !isIntact() ? progress : 'done';
}
