// The cache is stored in buckets: one value for each collection and month.
import { recordDay, whenOf, type Collection, type RecordOf } from '@symptom-diary/core/records';
import { momentOf, monthOf } from '@symptom-diary/core/time';
import { parseStored } from '../storedJson';

export const CACHE_PREFIX = 'cache/';

export function bucketKey(collection: Collection, month: string): string {
  return `${CACHE_PREFIX}${collection}/${month}`;
}

/** The day of the due dose that a log answers; for anything else, its own day. */
function scheduledDay(record: object, ownDay: string): string {
  return (record as { scheduledDate?: string }).scheduledDate ?? ownDay;
}

/** A record with what it is found and ordered by. */
export interface Placed {
  entry: RecordOf;
  ownDay: string;
  scheduledDay: string;
  /** In milliseconds. */
  at: number;
}

export function place(collection: Collection, entry: RecordOf): Placed {
  const ownDay = recordDay(collection, entry);
  return {
    entry,
    ownDay,
    scheduledDay: scheduledDay(entry, ownDay),
    at: momentOf(whenOf(collection, entry)),
  };
}

/** By instant, and then in the order in which they were entered. */
export function oldestFirst(a: Placed, b: Placed): number {
  return a.at - b.at || Date.parse(a.entry.createdAt) - Date.parse(b.entry.createdAt);
}

/** A dose logged in another month than it was due lies in both, so that either month is read alone. */
export function monthsOf(collection: Collection, record: object): string[] {
  const day = recordDay(collection, record);
  const own = monthOf(day);
  const scheduled = monthOf(scheduledDay(record, day));
  return own === scheduled ? [own] : [own, scheduled];
}

export function parseBucket(text: string | null | undefined): RecordOf[] | undefined {
  return parseStored<RecordOf[]>(text, (records) => records.every(({ id }) => typeof id === 'string'));
}
