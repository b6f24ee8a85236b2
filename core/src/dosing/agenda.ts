// The day's doses across every plan, and a due dose in words.
import { planForm, planName } from '../medications';
import { DOSE_STATUSES } from '../records/choices';
import { dayOf, formatNearDay, formatShortDay, formatTime } from '../time';
import { isBeforeDiary } from './counts';
import { doseInstant, dueDoses } from './dueDoses';
import { earlierUnlogged, recentDays } from './nearby';
import { lastDayOf, planPhase, stepOn } from './steps';
import type { DoseLog, DueDose, PlannedDose, TreatmentPlan } from './types';

export interface PlanDose<Plan, Log extends DoseLog> {
  plan: Plan;
  dose: DueDose<Log>;
}

export interface DoseAgenda<Plan, Log extends DoseLog> {
  due: PlanDose<Plan, Log>[];
  earlier: PlanDose<Plan, Log>[];
  asNeeded: Plan[];
}

/** The order is by time and name, so a row stays put when it is answered. */
function gather<Plan extends TreatmentPlan, Log extends DoseLog>(
  plans: readonly Plan[],
  dosesOf: (plan: Plan) => DueDose<Log>[],
): PlanDose<Plan, Log>[] {
  const keyOf = ({ plan, dose }: PlanDose<Plan, Log>): string =>
    `${occasionOf(dose)} ${planName(plan)} ${plan.id}`;
  return plans
    .flatMap((plan) => dosesOf(plan).map((dose) => ({ plan, dose })))
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function dosesOn<Plan extends TreatmentPlan, Log extends DoseLog>(
  plans: readonly Plan[],
  logs: readonly Log[],
  day: string,
  today: string,
): PlanDose<Plan, Log>[] {
  return gather(plans, (plan) => dueDoses(plan, logs, { from: day, to: day }, today));
}

/** Needs the logs of `recentDays`. */
export function doseAgenda<Plan extends TreatmentPlan, Log extends DoseLog>(
  plans: readonly Plan[],
  logs: readonly Log[],
  today: string,
): DoseAgenda<Plan, Log> {
  const { from } = recentDays(today);
  const recent = plans.filter((plan) => (lastDayOf(plan) ?? today) >= from);
  return {
    due: dosesOn(recent, logs, today, today),
    earlier: gather(recent, (plan) =>
      earlierUnlogged(plan, logs, today).filter((dose) => !isBeforeDiary(plan, dose)),
    ),
    asNeeded: recent.filter(
      (plan) =>
        planPhase(plan, today) === 'active' && stepOn(plan, today).regimen.scheduleType === 'asNeeded',
    ),
  };
}

export function occasionOf({ date, time }: Pick<PlannedDose, 'date' | 'time'>): string {
  return `${date} ${time}`;
}

/** `Yesterday, 23:00` */
export function describeOccasionOf(
  { date, time }: Pick<PlannedDose, 'date' | 'time'>,
  today: string,
): string {
  return `${formatNearDay(date, today)}, ${formatTime(time)}`;
}

/** `today at 08:02`, `on Mon 1 Jun at 08:02` */
export function describeWhen(at: string, today: string): string {
  const day = formatNearDay(dayOf(at), today);
  return `${/\d/.test(day) ? `on ${day}` : day.toLowerCase()} at ${formatTime(at)}`;
}

/** `Due 08:00 · not logged`, `Taken 08:02 · due 08:00` */
export function describeDoseState(plan: TreatmentPlan, dose: DueDose, today: string): string {
  const { log, state, date } = dose;
  const time = formatTime(dose.time);
  if (!log) {
    if (state === 'upcoming') return `Upcoming · ${time}`;
    if (isBeforeDiary(plan, dose)) return `${describeOccasionOf(dose, today)} · before this diary`;
    return `${state === 'due' ? `Due ${time}` : describeOccasionOf(dose, today)} · not logged`;
  }
  if (log.status !== 'taken') return `${DOSE_STATUSES[log.status]} · due ${time}`;
  const day = dayOf(log.at) === date ? '' : `${formatShortDay(dayOf(log.at))}, `;
  return `Taken ${day}${formatTime(log.at)} · due ${time}`;
}

/** Whether a tick alone cannot make the log, because it needs an amount, a site or a location. */
export function needsForm(plan: TreatmentPlan, dose: PlannedDose): boolean {
  return dose.dose === undefined || planForm(plan) !== 'oral';
}

/** A dose that was not taken is dated when it was due, or now if that is still to come. */
export function untakenMoment({ date, time }: PlannedDose, now: Date): Date {
  return new Date(Math.min(doseInstant(date, time).getTime(), now.getTime()));
}
