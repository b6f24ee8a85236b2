// `navigate` and not `push`, so that a double tap opens one form.
import type { PlannedDose } from '@symptom-diary/core/dosing';
import { dayOf } from '@symptom-diary/core/time';
import { router, type Href } from 'expo-router';
import type { Entry } from '@/hooks/records';

export type DoseLink = { planId?: string; date?: string; time?: string };

export function doseHref(planId: string, { date, time }: Pick<PlannedDose, 'date' | 'time'>): Href {
  return { pathname: '/log/dose', params: { planId, date, time } satisfies DoseLink };
}

export function openDose(planId: string, dose: PlannedDose): void {
  router.navigate(doseHref(planId, dose));
}

export function doseGroupHref({ date, time }: Pick<PlannedDose, 'date' | 'time'>): Href {
  return { pathname: '/doses', params: { date, time } satisfies DoseLink };
}

/** `planIds` are the doses chosen at first. */
export function openGroupTime({ date, time }: Pick<PlannedDose, 'date' | 'time'>, planIds?: string[]): void {
  router.navigate({
    pathname: '/log/dose-time',
    params: { date, time, ...(planIds && { planIds: planIds.join() }) },
  });
}

export function openExtraDose(planId: string, date: string): void {
  router.navigate({ pathname: '/log/dose', params: { planId, date } satisfies DoseLink });
}

export function openLog({ id, at }: Entry<'doses'>): void {
  router.navigate({ pathname: '/log/dose', params: { id, day: dayOf(at) } });
}
