// Which of a day's logs say no more than the plan does, and so need no row of their own.
import { groupBy } from '../groupBy';
import { timeOf } from '../time';
import { dueDoses, minuteOfDay } from './dueDoses';
import type { DoseLog, DueDose, TreatmentPlan } from './types';

/** People tick a while after they swallow. Beyond this, the time is worth seeing. */
const MOST_MINUTES_OFF = 4 * 60;

function isRoutine({ log, otherLogs, dose, unit, time }: DueDose): boolean {
  return (
    log?.status === 'taken' &&
    !log.note &&
    !otherLogs &&
    (log.amount ?? dose) === dose &&
    (log.unit ?? unit) === unit &&
    Math.abs(minuteOfDay(timeOf(log.at)) - minuteOfDay(time)) <= MOST_MINUTES_OFF
  );
}

/** Of the logs made on `day`: each is its dose's only one, with the planned amount, near its time, and no note. */
export function takenAsPlanned<Log extends DoseLog>(
  logs: readonly Log[],
  plans: readonly TreatmentPlan[],
  day: string,
): Log[] {
  return [...groupBy(logs, ({ planId }) => planId)].flatMap(([planId, own]) => {
    const plan = plans.find(({ id }) => id === planId);
    const doses = plan ? dueDoses(plan, own, { from: day, to: day }, day) : [];
    return doses.filter(isRoutine).flatMap(({ log }) => (log ? [log] : []));
  });
}
