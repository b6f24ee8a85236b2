import { addCounts, countDoses, type DoseCounts } from '@symptom-diary/core/dosing';
import { addDays, ALL_DAYS, type DayRange } from '@symptom-diary/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useMonths, type Entry } from '@/hooks/records';
import { readDoseLogs } from '@/stores/diary';

const DOSES = ['doses'] as const;
// Lets the page, or the tick that caused a recount, be drawn first.
const HEAD_START_MS = 100;
const MONTHS_AT_A_TIME = 6;

/**
 * Counts over the whole history, half a year at a time with a breath between, so that years of logs never hold up
 * a touch. It counts again when `trigger` changes, and on return to the page.
 */
export function useTotalCounts(plan: Entry<'plans'>, today: string, trigger: string): DoseCounts | undefined {
  const months = useMonths(DOSES);
  const isFocused = useIsFocused();
  const [counts, setCounts] = useState<DoseCounts>();

  useEffect(() => {
    if (!isFocused) return;
    let isWanted = true;
    const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));
    async function count(): Promise<void> {
      await wait(HEAD_START_MS);
      const parts: DoseCounts[] = [];
      // Newest first, so that the months which the calendar turns to next are soon in memory.
      for (const range of rangesAround(months).reverse()) {
        if (!isWanted) return;
        parts.push(countDoses(plan, await readDoseLogs(range), range, today));
        await wait(0);
      }
      if (isWanted) setCounts(parts.reduce(addCounts));
    }
    // Reading fails only once the diary has been closed.
    count().catch(() => {});
    return () => {
      isWanted = false;
    };
  }, [plan, today, months, trigger, isFocused]);

  return counts;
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
