import type { ChangesPage } from '@symptom-diary/core/api';
import { COLLECTIONS } from '@symptom-diary/core/records';
import { ALL_DAYS } from '@symptom-diary/core/time';
import type { Diary } from '../diary/diary';

/**
 * For a server restored from a backup, which no longer knows this device's cursor. Queues each cached
 * record that the server lacks or has an older version of, and gives all that the server has as one page.
 */
export async function resendWhatServerLost(
  diary: Diary,
  fetchPage: (cursor?: string) => Promise<ChangesPage>,
): Promise<ChangesPage> {
  const pages = [await fetchPage()];
  let last = pages[0]!;
  while (last.more) pages.push((last = await fetchPage(last.cursor)));
  const items = pages.flatMap((page) => page.items);
  const stampsOnServer = new Map(
    items.map((item) => [`${item.collection}/${item.id}`, Date.parse(item.updatedAt)]),
  );

  for (const collection of COLLECTIONS) {
    for (const entry of await diary.read(collection, (view) => view.within(collection, ALL_DAYS))) {
      const { id, createdAt, updatedAt } = entry;
      if ((stampsOnServer.get(`${collection}/${id}`) ?? 0) >= Date.parse(updatedAt)) continue;
      await diary.outbox.put(collection, id, (unsent) =>
        unsent ? undefined : { fields: entry, createdAt, updatedAt },
      );
    }
  }
  return { ...last, items };
}
