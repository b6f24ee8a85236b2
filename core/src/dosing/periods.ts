import { daysBetween, daysIn, type DayRange } from '../time';
import { isDoseDay, runningStretches, type Stretch } from './schedule';
import type { TreatmentPlan } from './types';
import { amountLabel } from './wording';

export interface TreatmentPeriod extends DayRange {
  /** `50 mg`, `20–40 mg`, `500 mg as needed` */
  label: string;
}

function withoutDaysOff({ step, ...stretch }: Stretch): DayRange[] {
  const { cycle, scheduleType } = step.regimen;
  if (!cycle && scheduleType !== 'oneOffInfusion') return [stretch];
  return daysIn(stretch)
    .filter((day) => isDoseDay(step, day))
    .map((day) => ({ from: day, to: day }));
}

/** Stretches at one amount. Pauses and a cycle's days off are gaps; the days between weekly doses are not. */
export function treatmentPeriods(plan: TreatmentPlan, range: DayRange): TreatmentPeriod[] {
  const periods: TreatmentPeriod[] = [];
  for (const stretch of runningStretches(plan, range)) {
    const label = amountLabel(stretch.step.regimen);
    for (const { from, to } of withoutDaysOff(stretch)) {
      const current = periods.at(-1);
      if (current?.label === label && daysBetween(current.to, from) === 1) current.to = to;
      else periods.push({ from, to, label });
    }
  }
  return periods;
}
