import { daysBetween, type DayRange } from '../time';
import { forEachRunningDay, isDoseDay } from './schedule';
import type { Step } from './steps';
import type { TreatmentPlan } from './types';
import { amountLabel } from './wording';

export interface TreatmentPeriod extends DayRange {
  /** `50 mg`, `20–40 mg`, `500 mg as needed` */
  label: string;
}

function isDayOff(step: Step, day: string): boolean {
  const { cycle, scheduleType } = step.regimen;
  return (!!cycle || scheduleType === 'oneOffInfusion') && !isDoseDay(step, day);
}

/** Stretches at one amount. Pauses and a cycle's days off are gaps; the days between weekly doses are not. */
export function treatmentPeriods(plan: TreatmentPlan, range: DayRange): TreatmentPeriod[] {
  const periods: TreatmentPeriod[] = [];
  const labels: string[] = [];
  forEachRunningDay(plan, range, (day, step) => {
    if (isDayOff(step, day)) return;
    const label = (labels[step.index] ??= amountLabel(step.regimen));
    const current = periods.at(-1);
    if (current?.label === label && daysBetween(current.to, day) === 1) current.to = day;
    else periods.push({ from: day, to: day, label });
  });
  return periods;
}
