import type { DayRange } from '@symptom-diary/core/time';
import { plateletChart, withDosesBefore, type PlateletChart } from '@symptom-diary/core/trends';
import { useMemo } from 'react';
import { useToday } from '@/hooks/clock';
import { useProfile } from '@/hooks/profile';
import { useDoseLogs, usePlans, useRecordsOfEach } from '@/hooks/records';
import { usePreferences } from '@/stores/preferences';

/** Undefined means still loading. */
export function usePlateletChart(range: DayRange): PlateletChart | undefined {
  const { plateletReference: reference } = useProfile();
  const today = useToday();
  const scale = usePreferences(({ countScale }) => (countScale === 'automatic' ? undefined : countScale));
  const hiddenLanes = usePreferences((preferences) => preferences.hiddenLanes);
  const plans = usePlans();
  const reach = useMemo(() => withDosesBefore(range, plans), [range, plans]);
  const records = useRecordsOfEach(['platelets', 'doses', 'pastTreatments', 'bleeds', 'events'], reach);
  // Only the doses of a range that has ended can have been logged after it.
  const scheduledLogs = useDoseLogs(range.to < today ? range : { from: today, to: today });
  return useMemo(() => {
    if (!records || !scheduledLogs) return undefined;
    const doses = (records.doses ?? []).concat(scheduledLogs);
    return plateletChart({ ...records, plans, doses }, { range, today, reference, scale, hiddenLanes });
  }, [records, scheduledLogs, plans, range, today, reference, scale, hiddenLanes]);
}
