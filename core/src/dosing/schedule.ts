// What a plan prescribes, before any log is looked at.
import type { PlanPause, Regimen } from '../records';
import { addDays, daysIn, dayOf, daysBetween, LAST_DAY, timeOf, weekdayOf, type DayRange } from '../time';
import { storedDay } from './planClock';
import { earliestDay, lastDayOf, latestDay, stepsOf, type Step } from './steps';
import type { PlannedDose, TreatmentPlan } from './types';

export interface Stretch extends DayRange {
  step: Step;
}

function withoutPause(stretch: Stretch, { from, until = LAST_DAY }: PlanPause): Stretch[] {
  if (from > stretch.to || until < stretch.from) return [stretch];
  return [
    ...(from > stretch.from ? [{ ...stretch, to: addDays(from, -1) }] : []),
    ...(until < stretch.to ? [{ ...stretch, from: addDays(until, 1) }] : []),
  ];
}

/** A rhythm takes up where a shifting pause stopped it, except that a weekly one keeps its weekdays. */
function withHeldRhythm(plan: TreatmentPlan, stretch: Stretch): Stretch {
  const { step, from } = stretch;
  if (step.regimen.scheduleType === 'weekly') return stretch;
  const counted = daysBetween(storedDay(plan, step.anchor), storedDay(plan, from));
  return { ...stretch, step: { ...step, anchor: addDays(from, -counted) } };
}

/** The parts of the range in which the plan runs, in order: begun, not paused, not ended and not before its anchor. */
export function runningStretches(plan: TreatmentPlan, range: DayRange): Stretch[] {
  const last = earliestDay(range.to, lastDayOf(plan));
  if (last < range.from) return [];
  const stretches = stepsOf(plan)
    .filter(({ from, nextFrom }) => from <= last && (!nextFrom || nextFrom > range.from))
    .map((step) => ({
      step,
      from: latestDay(range.from, step.from, step.anchor),
      to: earliestDay(last, step.nextFrom && addDays(step.nextFrom, -1)),
    }))
    .filter(({ from, to }) => from <= to);
  const { pauses = [] } = plan;
  const running = pauses.reduce(
    (left, pause) => left.flatMap((stretch) => withoutPause(stretch, pause)),
    stretches,
  );
  return pauses.some(({ shifts }) => shifts)
    ? running.map((stretch) => withHeldRhythm(plan, stretch))
    : running;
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

export function amountOn({ regimen, anchor }: Step, day: string, time: string): number | undefined {
  if (regimen.alternateDose !== undefined && daysBetween(anchor, day) % 2 === 1) return regimen.alternateDose;
  const exception = regimen.amounts?.find(
    (amount) => (amount.time ?? time) === time && (!amount.weekday || amount.weekday === weekdayOf(day)),
  );
  return exception?.dose ?? regimen.dose;
}

/** The doses of each day that has any, in order. The day of "End now" still has all of its times. */
export function plannedDays(plan: TreatmentPlan, range: DayRange): Map<string, PlannedDose[]> {
  const days = new Map<string, PlannedDose[]>();
  for (const { step, ...stretch } of runningStretches(plan, range)) {
    const { unit } = step.regimen;
    const times = [...step.regimen.times].sort();
    for (const date of daysIn(stretch)) {
      if (!isDoseDay(step, date)) continue;
      days.set(
        date,
        times.map((time) => ({ date, time, dose: amountOn(step, date, time), unit })),
      );
    }
  }
  return days;
}

export function isAfterEnding({ endedAt }: TreatmentPlan, { date, time }: PlannedDose): boolean {
  return !!endedAt && date === dayOf(endedAt) && time > timeOf(endedAt);
}
