import { earliestDay } from '@symptom-diary/core/dosing';
import { withSameMedicine } from '@symptom-diary/core/medications';
import { addMonths, daysOfMonth, monthOf } from '@symptom-diary/core/time';
import { useEffect, useMemo, useState } from 'react';
import { useToday } from '@/hooks/clock';
import { useLatest, useMonths, usePlans, type Entry } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { readRecords } from '@/stores/diary';

type Log = Entry<'doses'>;

const DOSES = ['doses'] as const;

/** The latest taken log of this plan's medicine, under any plan. */
export function useLastTaken(plan: Entry<'plans'>): Log | undefined {
  const plans = usePlans();
  const lastMonth = addMonths(monthOf(useToday()), -1);
  const { match, firstMonth } = useMemo(() => {
    const alike = withSameMedicine(plan, plans);
    return {
      match: (log: Log) => log.status === 'taken' && alike.some(({ id }) => id === log.planId),
      firstMonth: monthOf(earliestDay(...alike.map(({ startDate }) => startDate))),
    };
  }, [plan, plans]);
  const recent = useLatest('doses', { match, since: `${lastMonth}-01` });

  // Older months are searched once and not watched, or every tick would walk through years of logs.
  const months = useMonths(DOSES);
  const isComplete = useSyncStatus(({ complete }) => complete);
  const [older, setOlder] = useState<Log>();
  const needsOlder = recent === null;
  useEffect(() => {
    let isWanted = needsOlder;
    async function search(): Promise<Log | undefined> {
      for (const month of months.filter((held) => held < lastMonth && held >= firstMonth)) {
        const found = isWanted && (await readRecords('doses', daysOfMonth(month))).filter(match).pop();
        if (found) return found;
      }
      return undefined;
    }
    // Reading fails only once the diary has been closed.
    search().then(
      (found) => isWanted && setOlder(found),
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [needsOlder, months, match, firstMonth, lastMonth, isComplete]);

  return recent ?? (older && match(older) ? older : undefined);
}
