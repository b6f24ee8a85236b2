import { ALL_DAYS, dayOf, isWithin, type DayRange } from '../time';
import { doseLogDay, dueDoses, logsOfDose } from './dueDoses';
import { earliestDay, lastDayOf, latestDay } from './steps';
import type { DoseLog, DueDose, TreatmentPlan } from './types';

export interface DoseCounts {
  taken: number;
  missed: number;
  skipped: number;
  notLogged: number;
  /** Unlogged doses from before the plan was entered. They are not among `notLogged`. */
  beforeDiary: number;
  /** How many of `taken` answer no due dose. */
  extra: number;
  /** Doses with more than one log. Each counts once above. */
  loggedTwice: number;
}

export function isBeforeDiary(plan: TreatmentPlan, dose: DueDose): boolean {
  return dose.state === 'notLogged' && !!plan.createdAt && dose.date < dayOf(plan.createdAt);
}

/** Whether the plan ran in the range before it was entered. If so, having no logs does not mean that none was taken. */
export function ranBeforeDiary(plan: TreatmentPlan, range: DayRange = ALL_DAYS): boolean {
  const first = latestDay(range.from, plan.startDate);
  return !!plan.createdAt && first < dayOf(plan.createdAt) && first <= earliestDay(range.to, lastDayOf(plan));
}

/** A log counts on the day of the dose that it answers. The range may run past today. */
export function countDoses(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  range: DayRange,
  today: string,
): DoseCounts {
  const counts = { taken: 0, missed: 0, skipped: 0, notLogged: 0, beforeDiary: 0, extra: 0, loggedTwice: 0 };
  const uncounted = new Set(logs.filter((log) => log.planId === plan.id && isWithin(doseLogDay(log), range)));
  const own = [...uncounted];
  const lastLogged = own.reduce((latest, log) => latestDay(latest, doseLogDay(log)), today);
  for (const dose of dueDoses(
    plan,
    own,
    { from: range.from, to: earliestDay(range.to, lastLogged) },
    today,
  )) {
    if (isBeforeDiary(plan, dose)) counts.beforeDiary++;
    else if (dose.state !== 'due' && dose.state !== 'upcoming') counts[dose.state]++;
    if (dose.otherLogs) counts.loggedTwice++;
    for (const log of logsOfDose(dose)) uncounted.delete(log);
  }
  for (const { status } of uncounted) {
    counts[status]++;
    if (status === 'taken') counts.extra++;
  }
  return counts;
}

/** The counts of two ranges that share no day. */
export function addCounts(a: DoseCounts, b: DoseCounts): DoseCounts {
  const sum = { ...a };
  for (const key of Object.keys(sum) as (keyof DoseCounts)[]) sum[key] += b[key];
  return sum;
}
