// The doses around now that a screen offers, all drawn from the one rule.
import { addDays, type DayRange } from '../time';
import { doseInstant, dueDoses } from './dueDoses';
import { isEveryDay } from './schedule';
import { earliestDay, lastDayOf, latestDay, stepOn } from './steps';
import type { DoseLog, DueDose, PlannedDose, TreatmentPlan } from './types';

const LOOK_BACK_DAYS = 7;
// Long enough to hold two turns of the slowest rhythm.
const LOOK_AHEAD_DAYS = 740;
const DAYS_AT_A_TIME = 20;

/** The days whose logs `earlierUnlogged` and `nearerEarlierDose` need. */
export function recentDays(today: string): DayRange {
  return { from: addDays(today, -LOOK_BACK_DAYS), to: today };
}

/** Yesterday's doses with no log, and for a plan that skips days those of its latest day within a week. */
export function earlierUnlogged<Log extends DoseLog>(
  plan: TreatmentPlan,
  logs: readonly Log[],
  today: string,
): DueDose<Log>[] {
  const yesterday = addDays(today, -1);
  const doses = dueDoses(plan, logs, { from: recentDays(today).from, to: yesterday }, today);
  const latest = doses.at(-1)?.date;
  if (!latest || (latest !== yesterday && isEveryDay(stepOn(plan, latest).regimen))) return [];
  return doses.filter(({ date, log }) => date === latest && !log);
}

/** The first doses with no log, from today on. */
export function nextDoses<Log extends DoseLog>(
  plan: TreatmentPlan,
  logs: readonly Log[],
  today: string,
  count: number,
  isWanted: (dose: PlannedDose) => boolean = () => true,
): DueDose<Log>[] {
  const found: DueDose<Log>[] = [];
  let from = latestDay(today, plan.startDate);
  const last = earliestDay(lastDayOf(plan), addDays(from, LOOK_AHEAD_DAYS));
  while (from <= last && found.length < count) {
    const to = earliestDay(last, addDays(from, DAYS_AT_A_TIME));
    found.push(...dueDoses(plan, logs, { from, to }, today).filter((dose) => !dose.log && isWanted(dose)));
    if (to === last) break;
    from = addDays(to, 1);
  }
  return found.slice(0, count);
}

function msFrom(now: Date, { date, time }: PlannedDose): number {
  return Math.abs(doseInstant(date, time).getTime() - now.getTime());
}

export function nearestDose<Dose extends PlannedDose>(doses: Dose[], now: Date): Dose | undefined {
  return [...doses].sort((a, b) => msFrom(now, a) - msFrom(now, b))[0];
}

/** An unanswered dose before today's `dose` that lies nearer to now, and so may be the one that was just taken. */
export function nearerEarlierDose<Log extends DoseLog>(
  plan: TreatmentPlan,
  logs: readonly Log[],
  dose: PlannedDose,
  now: Date,
): DueDose<Log> | undefined {
  const earlier = dueDoses(plan, logs, recentDays(dose.date), dose.date).filter(
    ({ date, time, log }) => !log && (date < dose.date || time < dose.time),
  );
  const nearest = nearestDose(earlier, now);
  return nearest && msFrom(now, nearest) < msFrom(now, dose) ? nearest : undefined;
}

/** What a new log may answer: the earlier unanswered doses, today's, and the next after today for one taken early. */
export function answerableDoses<Log extends DoseLog>(
  plan: TreatmentPlan,
  logs: readonly Log[],
  today: string,
): DueDose<Log>[] {
  return [
    ...earlierUnlogged(plan, logs, today),
    ...dueDoses(plan, logs, { from: today, to: today }, today).filter(({ log }) => !log),
    ...nextDoses(plan, logs, today, 1, ({ date }) => date > today),
  ];
}
