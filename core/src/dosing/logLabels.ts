// Labels for choosing between logs.
import { planName } from '../medications';
import { DOSE_STATUSES } from '../records/choices';
import { describeWhen } from './agenda';
import { describeLoggedAmount, describeLoggedPlace } from './logs';
import type { DoseLog, TreatmentPlan } from './types';

/** `Taken today at 08:02 · Eltrombopag 50 mg · With breakfast` */
export function logLabel(log: DoseLog, plan: TreatmentPlan | undefined, today: string): string {
  return [
    `${DOSE_STATUSES[log.status]} ${describeWhen(log.at, today)}`,
    [plan && planName(plan), describeLoggedAmount(log, plan)].filter(Boolean).join(' '),
    describeLoggedPlace(log),
    log.note,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Adds `(1 of 2)` to labels that are alike in every word. */
export function numberRepeats(labels: string[]): string[] {
  return labels.map((label, index) => {
    const places = labels.flatMap((other, place) => (other === label ? place : []));
    return places.length > 1 ? `${label} (${places.indexOf(index) + 1} of ${places.length})` : label;
  });
}
