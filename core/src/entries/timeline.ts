import { COLLECTIONS, RECORD_TYPES, whenOf, type Collection, type RecordOf } from '../records';
import { firstDayOf, timeOf } from '../time';

export type EntryCollection = {
  [C in Collection]: (typeof RECORD_TYPES)[C]['isEntry'] extends true ? C : never;
}[Collection];

/** What a person enters and finds in the Diary, in the order of the Add menu. */
export const ENTRY_COLLECTIONS: readonly EntryCollection[] = COLLECTIONS.filter(
  (collection): collection is EntryCollection => RECORD_TYPES[collection].isEntry,
);

export type TimelineItem<Extra = unknown> = {
  [C in EntryCollection]: {
    collection: C;
    record: RecordOf<C> & Extra;
    day: string;
    /** Set where only the month or the year is known. `day` is then its first, and must not be shown. */
    roughDate?: string;
    /** `HH:mm`, or empty for an entry about the whole day. */
    time: string;
    order: number;
  };
}[EntryCollection];

/** Newest first. Each entry stands on its own day, and one about the whole day heads it. A month or a year follows its days. */
export function timeline<Extra>(records: {
  [C in EntryCollection]?: readonly (RecordOf<C> & Extra)[];
}): TimelineItem<Extra>[] {
  const items = ENTRY_COLLECTIONS.flatMap((collection) =>
    (records[collection] ?? []).map((record) => {
      const when = whenOf(collection, record);
      const time = timeOf(when);
      const day = firstDayOf(when);
      const roughDate = when.length < day.length ? when : undefined;
      const untimed = roughDate ? Number.MIN_SAFE_INTEGER + roughDate.length : Number.MAX_SAFE_INTEGER;
      return {
        collection,
        record,
        day,
        roughDate,
        time,
        order: time ? Date.parse(when) : untimed,
      } as TimelineItem<Extra>;
    }),
  );
  return items.sort((a, b) => (a.day === b.day ? b.order - a.order : a.day < b.day ? 1 : -1));
}
