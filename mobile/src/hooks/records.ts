// Reading the diary from a screen. Undefined means that a month is still being read from the disk.
import type { Collection } from '@symptom-diary/core/records';
import { ALL_DAYS, type DayRange } from '@symptom-diary/core/time';
import { useEffect } from 'react';
import { useDiaryStore } from '../stores/accountManager';
import type { DiaryView, Entry, LatestQuery, Lookup } from '../stores/diary';
import { keepReading } from '../stores/reading';
import { useDiary } from './diaryFeed';

export type { Entry };

const NO_PLANS: Entry<'plans'>[] = [];

function useLookup<T>(collection: Collection, look: (view: DiaryView) => Lookup<T>): T | undefined {
  const found = useDiary(({ diary }) => diary && look(diary.view).found);
  useEffect(() => {
    const { diary } = useDiaryStore.getState();
    return diary && found === undefined ? keepReading(() => diary.read(collection, look)) : undefined;
  });
  return found;
}

/** By each record's own day, oldest first. */
export function useRecords<C extends Collection>(collection: C, range: DayRange): Entry<C>[] | undefined {
  return useLookup(collection, (view) => view.within(collection, range));
}

/** By the day of the due dose that each answers, which is how `dueDoses` wants them. */
export function useDoseLogs(range: DayRange): Entry<'doses'>[] | undefined {
  return useLookup('doses', (view) => view.within('doses', range, 'scheduledDay'));
}

export function usePlans(): Entry<'plans'>[] {
  return useRecords('plans', ALL_DAYS) ?? NO_PLANS;
}

/** Null when there is no such record, or no id. With its day, only that month is read. */
export function useRecord<C extends Collection>(
  collection: C,
  id: string | undefined,
  day?: string,
): Entry<C> | null | undefined {
  return useLookup(collection, (view) => (id ? view.one(collection, id, day) : { found: null }));
}

export function useLatest<C extends Collection>(
  collection: C,
  query: LatestQuery<C> = {},
): Entry<C> | null | undefined {
  return useLookup(collection, (view) => view.latest(collection, query));
}

/** Newest first. A month whose records were all deleted may still be listed. */
export function useMonths(collections: readonly Collection[]): string[] {
  return useDiary(({ diary }) =>
    [...new Set(collections.flatMap((collection) => diary?.view.months(collection) ?? []))].sort().reverse(),
  );
}
