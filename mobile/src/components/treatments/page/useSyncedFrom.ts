import { recentDays } from '@symptom-diary/core/dosing';
import { FIRST_DAY, LAST_DAY } from '@symptom-diary/core/time';
import { useSyncStatus } from '@/hooks/sync';

/** The first day from which this device holds every dose log. */
export function useSyncedFrom(today: string): string {
  return useSyncStatus(({ complete, dosesReady }) => {
    if (complete) return FIRST_DAY;
    return dosesReady ? recentDays(today).from : LAST_DAY;
  });
}
