import { timeline, type EntryCollection, type TimelineItem } from '@symptom-diary/core/entries';
import { addDays, daysOfMonth, FIRST_DAY, LAST_DAY, monthOf, type DayRange } from '@symptom-diary/core/time';
import { useMemo, useState } from 'react';
import { useNow, useToday } from './clock';
import { useMonths, useRecordsOfEach, type Entry } from './records';
import { isSyncing, useSyncStatus } from './sync';

export type DiaryItem = TimelineItem<Pick<Entry<EntryCollection>, 'sync' | 'syncMessage'>>;

export const PAGE_ROWS = 20;

/** The entries of those kinds within the range, newest first. Undefined while any are being read. */
export function useTimeline(
  collections: readonly EntryCollection[],
  range: DayRange,
): DiaryItem[] | undefined {
  const records = useRecordsOfEach(collections, range);
  return useMemo(() => records && timeline(records), [records]);
}

interface PagedTimeline {
  items: DiaryItem[] | undefined;
  hasMore: boolean;
  showMore: () => void;
}

/** The timeline up to the end of `lastMonth`, or all of it, read back a month at a time and no further than has been asked for. */
export function usePagedTimeline(collections: readonly EntryCollection[], lastMonth?: string): PagedTimeline {
  const today = useToday();
  // All that is ahead comes with the first page, and does not count towards it.
  const months = useMonths(collections).filter((month) => month <= (lastMonth ?? monthOf(today)));
  const [monthCount, setMonthCount] = useState(1);
  const [wanted, setWanted] = useState(PAGE_ROWS);
  const hasMore = monthCount < months.length;
  const read = useTimeline(collections, {
    from: hasMore ? `${months[monthCount - 1]}-01` : FIRST_DAY,
    to: lastMonth ? daysOfMonth(lastMonth).to : LAST_DAY,
  });
  const pastCount = (items: DiaryItem[] = []): number => items.filter(({ day }) => day <= today).length;

  // The rows so far stay on screen while the next month is read.
  const [kept, setKept] = useState(read);
  if (read && read !== kept) setKept(read);
  if (read && pastCount(read) < wanted && hasMore) setMonthCount(monthCount + 1);

  const items = read ?? kept;
  return {
    items: items?.length === 0 && hasMore ? undefined : items,
    hasMore,
    showMore: () => setWanted(pastCount(items) + PAGE_ROWS),
  };
}

/** Soonest first. */
export function useUpcomingAppointments(): DiaryItem[] | undefined {
  // From yesterday, since an appointment entered further west may still be ahead.
  const items = useTimeline(['appointments'], { from: addDays(useToday(), -1), to: LAST_DAY });
  const now = useNow().getTime();
  return useMemo(
    () => items?.filter(({ order }) => order >= now).sort((a, b) => a.order - b.order),
    [items, now],
  );
}

/** True while a new device is still fetching the diary, which it must not yet call empty. */
export function useIsArriving(): boolean {
  return useSyncStatus((status) => !status.complete && isSyncing(status));
}
