import type { Change, ChangesPage, ListPage } from '@symptom-diary/core/api';
import { COLLECTIONS, type Collection } from '@symptom-diary/core/records';
import { addDays, localDay, toInstant } from '@symptom-diary/core/time';
import type { CacheProgress } from '../diary/cacheIndex';
import { applyChanges } from './applyChanges';
import type { SyncContext } from './context';

// Today looks back a week, and a dose can be logged some days before it is due.
const RECENT_DAYS = 14;
const RECENT_PLATELET_DAYS = 366;
const LIST_PAGE_SIZE = 1000;

async function listRecent(context: SyncContext, collection: Collection): Promise<Change[]> {
  const days = collection === 'platelets' ? RECENT_PLATELET_DAYS : RECENT_DAYS;
  const from = collection === 'plans' ? undefined : addDays(localDay(context.now()), -days);
  const changes: Change[] = [];
  let cursor: string | undefined;
  do {
    const page = await context.call<ListPage>({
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

export function fetchPage(context: SyncContext, cursor: string | undefined): Promise<ChangesPage> {
  return context.pageSize.use((limit) =>
    context.call({ method: 'GET', path: '/changes', query: { cursor, limit } }),
  );
}

export function progressAfter({ cursor, more }: ChangesPage, now: Date): Partial<CacheProgress> {
  return more ? { cursor } : { cursor, dosesReady: true, complete: true, lastSyncAt: toInstant(now) };
}

/** Fetches until the cache has caught up, which resolves to true, or until something else should come first. */
export async function pull(context: SyncContext, hasWritesToSend: () => boolean): Promise<boolean> {
  const { cache } = context.diary;
  const lossesBefore = cache.losses;
  const isIntact = (): boolean => cache.losses === lossesBefore;

  if (!cache.progress.dosesReady) {
    const lists = await Promise.all(COLLECTIONS.map((collection) => listRecent(context, collection)));
    await applyChanges(context.diary, lists.flat());
    if (isIntact()) cache.note({ dosesReady: true });
    await context.persist({ progress: 0 });
    return false;
  }

  // Three pages are under way at once: one travels, one is taken in, and the one before goes to the disk.
  let coming = fetchPage(context, cache.progress.cursor);
  let saving = Promise.resolve();
  for (;;) {
    const page = await coming;
    const goesOn = page.more && isIntact() && !hasWritesToSend();
    if (goesOn) coming = awaitedLater(fetchPage(context, page.cursor));
    await applyChanges(context.diary, page.items);
    await saving;
    if (isIntact()) cache.note(progressAfter(page, context.now()));
    saving = context.persist({ progress: page.progress });
    if (!goesOn) return saving.then(() => !page.more && isIntact());
  }
}
