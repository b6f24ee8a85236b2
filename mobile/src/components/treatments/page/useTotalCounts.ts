import { addCounts, countDoses, type DoseCounts } from '@symptom-diary/core/dosing';
import { addDays, ALL_DAYS, type DayRange } from '@symptom-diary/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLiveRead } from '@/hooks/liveRead';
import { useMonths, type Entry } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { whenIdle } from '@/services/idle';
import { readDoseLogs } from '@/stores/diary';

const DOSES = ['doses'] as const;
const MONTHS_AT_A_TIME = 6;

/**
 * Counts over the whole history, half a year at a time while the device is idle, so that years of logs never hold up
 * a touch. It rests while the page is out of sight.
 */
export function useTotalCounts(plan: Entry<'plans'>, today: string): DoseCounts | undefined {
  const months = useMonths(DOSES);
  const isComplete = useSyncStatus(({ complete }) => complete);
  const count = useCallback(
    async (signal: AbortSignal) => {
      const parts: DoseCounts[] = [];
      // Newest first, so that the months which the calendar turns to next are soon in memory.
      for (const range of rangesAround(months).reverse()) {
        await whenIdle();
        if (signal.aborted) return undefined;
        parts.push(countDoses(plan, await readDoseLogs(range), range, today));
      }
      return { counts: parts.reduce(addCounts), isComplete };
    },
    [plan, today, months, isComplete],
  );
  const total = useLiveRead(DOSES, useIsFocused() ? count : undefined);
  // What was counted while logs were still arriving must not pass for the whole.
  return total?.isComplete === isComplete ? total.counts : undefined;
}

/** Cuts all of time into ranges that each hold a few of the months. */
function rangesAround(months: string[]): DayRange[] {
  const starts = [
    ALL_DAYS.from,
    ...months
      .map((month) => `${month}-01`)
      .sort()
      .filter((_, index) => index > 0 && index % MONTHS_AT_A_TIME === 0),
  ];
  return starts.map((from, index) => {
    const next = starts[index + 1];
    return { from, to: next ? addDays(next, -1) : ALL_DAYS.to };
  });
}
