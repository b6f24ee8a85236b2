import { earliestDay } from '@symptom-diary/core/dosing';
import { withSameMedicine } from '@symptom-diary/core/medications';
import { addMonths, daysOfMonth, monthOf } from '@symptom-diary/core/time';
import { useCallback, useMemo } from 'react';
import { useToday } from '@/hooks/clock';
import { useLiveRead } from '@/hooks/liveRead';
import { useLatest, useMonths, usePlans, type Entry } from '@/hooks/records';
import { whenIdle } from '@/services/idle';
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

  const months = useMonths(DOSES);
  const searchOlder = useCallback(
    async (signal: AbortSignal) => {
      for (const month of months.filter((held) => held < lastMonth && held >= firstMonth)) {
        // A walk through years of logs must never hold up a tick.
        await whenIdle();
        if (signal.aborted) break;
        const found = (await readRecords('doses', daysOfMonth(month))).filter(match).pop();
        if (found) return found;
      }
      return undefined;
    },
    [months, match, firstMonth, lastMonth],
  );
  const older = useLiveRead(DOSES, recent === null ? searchOlder : undefined);

  return recent ?? (older && match(older) ? older : undefined);
}
