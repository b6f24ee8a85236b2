import type { Log } from '../log';
import type { Page, Snapshot } from './snapshot';

/** The same snapshot, which prints a line for each tenth that is read. */
export function withProgress(snapshot: Snapshot, task: string, log: Log): Snapshot {
  async function* pages(): AsyncGenerator<Page> {
    let [done, shown] = [0, 0];
    for await (const page of snapshot.pages) {
      yield page;
      done += page.rows.length;
      const percent = Math.floor((done / snapshot.rowCount) * 10) * 10;
      if (percent > shown) log(`${task}: ${percent}%`);
      shown = percent;
    }
  }
  return { ...snapshot, pages: pages() };
}
