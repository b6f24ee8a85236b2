// What a plan prescribes, before any log is looked at.
import type { Regimen } from '../records';
import {
  addDays,
  dayFromNumber,
  dayNumber,
  dayOf,
  daysBetween,
  LAST_DAY,
  timeOf,
  weekdayOf,
  type DayRange,
} from '../time';
import { earliestDay, lastDayOf, latestDay, pauseOn, stepsOf, type Step } from './steps';
import type { PlannedDose, TreatmentPlan } from './types';

/** Visits each day of the range on which the plan runs: begun, not paused, not ended and not before its anchor. */
export function forEachRunningDay(
  plan: TreatmentPlan,
  range: DayRange,
  visit: (day: string, step: Step) => void,
): void {
  const to = earliestDay(range.to, lastDayOf(plan));
  const pauses = plan.pauses?.filter(({ from, until = LAST_DAY }) => from <= to && until >= range.from);
  for (const step of stepsOf(plan)) {
    if (step.from > to || (step.nextFrom && step.nextFrom <= range.from)) continue;
    const first = dayNumber(latestDay(range.from, step.from, step.anchor));
    const last = dayNumber(earliestDay(to, step.nextFrom && addDays(step.nextFrom, -1)));
    for (let number = first; number <= last; number++) {
      const day = dayFromNumber(number);
      if (!pauseOn({ pauses }, day)) visit(day, step);
    }
  }
}

export function isDoseDay({ regimen, anchor }: Step, day: string): boolean {
  const sinceAnchor = daysBetween(anchor, day);
  const { cycle, weekdays, intervalDays = 1 } = regimen;
  switch (regimen.scheduleType) {
    case 'daily':
      return !cycle || sinceAnchor % (cycle.onDays + cycle.offDays) < cycle.onDays;
    case 'weekly':
      return weekdays ? weekdays.includes(weekdayOf(day)) : sinceAnchor % 7 === 0;
    case 'everyNDays':
      return sinceAnchor % intervalDays === 0;
    case 'oneOffInfusion':
      return sinceAnchor === 0;
    case 'asNeeded':
      return false;
  }
}

export function isEveryDay({ scheduleType, cycle }: Regimen): boolean {
  return scheduleType === 'daily' && !cycle;
}

function amountOn({ regimen, anchor }: Step, day: string, time: string): number | undefined {
  if (regimen.alternateDose !== undefined && daysBetween(anchor, day) % 2 === 1) return regimen.alternateDose;
  const exception = regimen.amounts?.find(
    (amount) => (amount.time ?? time) === time && (!amount.weekday || amount.weekday === weekdayOf(day)),
  );
  return exception?.dose ?? regimen.dose;
}

/** The doses of each day that has any, in order. The day of "End now" still has all of its times. */
export function plannedDays(plan: TreatmentPlan, range: DayRange): Map<string, PlannedDose[]> {
  const days = new Map<string, PlannedDose[]>();
  forEachRunningDay(plan, range, (date, step) => {
    if (!isDoseDay(step, date)) return;
    const { times, unit } = step.regimen;
    days.set(
      date,
      [...times].sort().map((time) => ({ date, time, dose: amountOn(step, date, time), unit })),
    );
  });
  return days;
}

export function isAfterEnding({ endedAt }: TreatmentPlan, { date, time }: PlannedDose): boolean {
  return !!endedAt && date === dayOf(endedAt) && time > timeOf(endedAt);
}
