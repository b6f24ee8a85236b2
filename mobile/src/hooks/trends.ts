// Each chart of Trends from the entries of its range. Undefined means still loading.
import { recordDay, type Collection } from '@symptom-diary/core/records';
import { ALL_DAYS, type DayRange } from '@symptom-diary/core/time';
import {
  activityChart,
  rangeOfSpan,
  skinChart,
  symptomChart,
  wellbeingChart,
  wholeWeeks,
  withDosesBefore,
  type Chart,
} from '@symptom-diary/core/trends';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useLiveRead } from '@/hooks/liveRead';
import { useRecords } from '@/hooks/records';
import { whenIdle } from '@/services/idle';
import { readEarliest, readRecords } from '@/stores/diary';
import { logFailure } from '@/stores/failures';

const CHARTED = ['platelets', 'doses', 'bruises', 'petechiae', 'bleeds', 'wellbeing', 'activity'] as const;

/** Brings 12 months into memory, so that a switch to them need not wait for the disk. */
export async function readChartedYear(today: string, yearsBack = 0): Promise<void> {
  const range = withDosesBefore(rangeOfSpan('twelveMonths', today, yearsBack));
  // A month that fails here is asked for again by the chart that needs it.
  await Promise.all(CHARTED.map((collection) => readRecords(collection, range))).catch((error) =>
    logFailure('Reading ahead for Trends', error),
  );
}

/** Bounds the memory that merely opening Trends can take. */
const YEARS_READ_AHEAD = 10;

/** While Trends is in front, reads what All and the arrows will need, a year in each idle moment. */
export function useReadEarlierYears(today: string): void {
  useFocusEffect(
    useCallback(() => {
      let isInFront = true;
      void (async () => {
        for (let yearsBack = 1; yearsBack <= YEARS_READ_AHEAD && isInFront; yearsBack++) {
          await whenIdle();
          if (isInFront) await readChartedYear(today, yearsBack);
        }
      })();
      return () => {
        isInFront = false;
      };
    }, [today]),
  );
}

const DATED: Collection[] = [...CHARTED, 'plans', 'pastTreatments', 'events'];

async function readFirstDay(): Promise<string> {
  const days = await Promise.all(
    DATED.map(async (collection) => {
      const earliest = await readEarliest(collection);
      return earliest ? recordDay(collection, earliest) : ALL_DAYS.to;
    }),
  );
  return days.sort()[0]!;
}

/** The day of the oldest thing that a chart can show. In an empty diary it lies in the future. */
export function useFirstDay(): string | undefined {
  return useLiveRead(DATED, readFirstDay);
}

export function useSkinChart(range: DayRange): Chart | undefined {
  const bruises = useRecords('bruises', range);
  const petechiae = useRecords('petechiae', range);
  // A run of clear days may have begun before the range.
  const events = useRecords('events', ALL_DAYS);
  return useMemo(
    () => bruises && petechiae && events && skinChart({ bruises, petechiae, events }, range),
    [bruises, petechiae, events, range],
  );
}

/** A week's count is of the whole week, even where the range begins in the middle of it. */
export function useSymptomChart(range: DayRange): Chart | undefined {
  const weeks = useMemo(() => wholeWeeks(range), [range]);
  const bruises = useRecords('bruises', weeks);
  const petechiae = useRecords('petechiae', weeks);
  const bleeds = useRecords('bleeds', weeks);
  return useMemo(
    () => bruises && petechiae && bleeds && symptomChart({ bruises, petechiae, bleeds }, weeks),
    [bruises, petechiae, bleeds, weeks],
  );
}

export function useWellbeingChart(range: DayRange): Chart | undefined {
  const days = useRecords('wellbeing', range);
  return useMemo(() => days && wellbeingChart(days, range), [days, range]);
}

export function useActivityChart(range: DayRange): Chart | undefined {
  const days = useRecords('activity', range);
  return useMemo(() => days && activityChart(days, range), [days, range]);
}
