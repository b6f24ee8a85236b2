import {
  amountLabel,
  describeDays,
  describeLoggedAmount,
  describePlanDates,
  describeStep,
  lastDayOf,
  planPhase,
  stepOn,
  type DoseLog,
  type TreatmentPlan,
} from '../dosing';
import { isEveryDay } from '../dosing/schedule';
import { planName, withSameMedicine } from '../medications';
import { dayOf, formatDay, momentOf } from '../time';
import type { CardLine, CardRequest } from './types';

function describeLastTaken(plan: TreatmentPlan, { plans, doses }: CardRequest): string | undefined {
  const alike = withSameMedicine(plan, plans);
  const planOf = (log: DoseLog): TreatmentPlan | undefined => alike.find(({ id }) => id === log.planId);
  const last = doses
    .filter((log) => log.status === 'taken' && planOf(log))
    .sort((a, b) => momentOf(a.at) - momentOf(b.at))
    .pop();
  if (!last) return undefined;
  const amount = describeLoggedAmount(last, planOf(last));
  return `Last logged${amount ? `: ${amount}` : ''} on ${formatDay(dayOf(last.at))}`;
}

/** A printed card outlives a taper's step. */
function describeNextChange(plan: TreatmentPlan, today: string): string | undefined {
  const { nextFrom } = stepOn(plan, today);
  const lastDay = lastDayOf(plan);
  if (!nextFrom || (lastDay && lastDay < nextFrom)) return lastDay && `Last day ${formatDay(lastDay)}`;
  return `From ${formatDay(nextFrom)}: ${describeBriefly(plan, nextFrom)}`;
}

/** `20 mg daily` */
function describeBriefly(plan: TreatmentPlan, day: string): string {
  const step = stepOn(plan, day);
  const { scheduleType, dose, times, cycle } = step.regimen;
  const amount = amountLabel(step.regimen);
  if (scheduleType === 'asNeeded') return amount;
  // Without its times or its days off, it would read as another amount.
  if (times.length > 1 || cycle) return describeStep(step);
  return `${amount}${dose === undefined ? ',' : ''} ${describeDays(step)}`;
}

function medicineLine(plan: TreatmentPlan, request: CardRequest): CardLine {
  const { today } = request;
  const step = stepOn(plan, today);
  // No regimen, which a hurried reader would take for what is being taken.
  if (planPhase(plan, today) === 'paused') {
    const detail = [describePlanDates(plan, today), describeLastTaken(plan, request)]
      .filter(Boolean)
      .join('\n');
    return { lead: `${planName(plan)} (paused)`, detail, brief: '' };
  }
  const hasNoAmount = step.regimen.dose === undefined;
  const lastTaken = (hasNoAmount || !isEveryDay(step.regimen)) && describeLastTaken(plan, request);
  const change = step.regimen.scheduleType !== 'oneOffInfusion' && describeNextChange(plan, today);
  return {
    lead: planName(plan),
    detail: [describeStep(step), lastTaken, change].filter(Boolean).join('\n'),
    brief: [describeBriefly(plan, today), hasNoAmount && lastTaken, change].filter(Boolean).join('. '),
  };
}

/** The running plans, then the paused ones. In each, those from the bundled ITP list come first. */
export function medicineLines(request: CardRequest): CardLine[] {
  const { plans, today } = request;
  return (['active', 'paused'] as const).flatMap((phase) =>
    plans
      .filter((plan) => planPhase(plan, today) === phase)
      .sort(
        (a, b) =>
          Number(!a.medicationCode) - Number(!b.medicationCode) || planName(a).localeCompare(planName(b)),
      )
      .map((plan) => medicineLine(plan, request)),
  );
}
