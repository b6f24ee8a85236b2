// Reading the diary from a screen. Undefined means that a month is still being read from the disk.
import type { Collection } from '@symptom-diary/core/records';
import { ALL_DAYS, type DayRange } from '@symptom-diary/core/time';
import { useEffect, useMemo } from 'react';
import { useDiaryStore } from '../stores/accountManager';
import type { DiaryView, Entry, LatestQuery, Lookup } from '../stores/diary';
import { keepReading } from '../stores/reading';
import { useDiary } from './diaryFeed';

export type { Entry };

type EntriesByCollection = { [C in Collection]?: Entry<C>[] };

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

/** `useRecords` for each of the collections. */
export function useRecordsOfEach(
  collections: readonly Collection[],
  range: DayRange,
): EntriesByCollection | undefined {
  const lists = useDiary(({ diary }) => collections.map((each) => diary?.view.within(each, range).found));
  const isRead = lists.every((list) => list !== undefined);
  useEffect(() => {
    const { diary } = useDiaryStore.getState();
    if (!diary || isRead) return undefined;
    return keepReading(() =>
      Promise.all(collections.map((each) => diary.read(each, (view) => view.within(each, range)))),
    );
  });
  // Callers write the list in place, so it is new at each render.
  const names = collections.join();
  return useMemo(
    () => (isRead ? Object.fromEntries(names.split(',').map((name, at) => [name, lists[at]])) : undefined),
    [names, lists, isRead],
  );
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
