import { daysOfMonth, momentOf } from '@symptom-diary/core/time';
import { useCallback } from 'react';
import { useLiveRead } from '@/hooks/liveRead';
import { useMonths, type Entry } from '@/hooks/records';
import { whenIdle } from '@/services/idle';
import { readRecords } from '@/stores/diary';

type Count = Entry<'platelets'>;

const PLATELETS = ['platelets'] as const;
const MOST_COUNTS = 8;

/** The last few counts, ending with `latest`. They can lie in old months, so they are read once the device is idle. */
export function useCountsUpTo(latest: Count): Count[] | undefined {
  const months = useMonths(PLATELETS);
  const read = useCallback(
    async (signal: AbortSignal) => {
      await whenIdle();
      const counts: Count[] = [];
      for (const month of months) {
        if (signal.aborted || counts.length >= MOST_COUNTS) break;
        counts.unshift(...(await readRecords('platelets', daysOfMonth(month))));
      }
      return counts;
    },
    [months],
  );
  return useLiveRead(PLATELETS, read)
    ?.filter(({ id, takenAt }) => id !== latest.id && momentOf(takenAt) <= momentOf(latest.takenAt))
    .concat(latest)
    .slice(-MOST_COUNTS);
}
