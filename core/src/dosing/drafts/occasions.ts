// Which dose a log answers: those that the dose form offers, and when it has to ask.
import { addDays, dayOf, formatTime, isWithin, localDay, type DayRange } from '../../time';
import { describeOccasionOf, describeWhen, occasionOf } from '../agenda';
import { doseInstant, dueDoses, logsOfDose } from '../dueDoses';
import { answerableDoses, nearestDose } from '../nearby';
import { stepOn } from '../steps';
import type { DoseLog, PlannedDose, TreatmentPlan } from '../types';

/** The occasion of a log that answers no due dose. Any other occasion is a dose's date and time. */
export const EXTRA = 'extra';

/** How early or late a dose can be logged. Further off, the date is a slip. */
export const MOST_DAYS_FROM_DOSE = 31;
const HALF_A_DAY_MS = 12 * 60 * 60 * 1000;

/** The days of the doses that a log made on `day` can answer. */
export function daysWithinReach(day: string): DayRange {
  return { from: addDays(day, -MOST_DAYS_FROM_DOSE), to: addDays(day, MOST_DAYS_FROM_DOSE) };
}

export function scheduleOf(occasion: string): Pick<PlannedDose, 'date' | 'time'> | undefined {
  const [date, time] = occasion.split(' ');
  return date && time ? { date, time } : undefined;
}

export function occasionOfLog({ scheduledDate: date, scheduledTime: time }: DoseLog): string {
  return date && time ? occasionOf({ date, time }) : EXTRA;
}

/** An edited log keeps the occasion that it was made for, although an edit of the plan may have moved that dose. */
export function doseOfOccasion(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  occasion: string,
  edited?: DoseLog,
): PlannedDose | undefined {
  const day = scheduleOf(occasion)?.date;
  if (!day) return undefined;
  const isOwn = edited && occasion === occasionOfLog(edited);
  return dueDoses(plan, logs, { from: day, to: day }, day).find(
    (due) => occasionOf(due) === occasion || (isOwn && logsOfDose(due).some(({ id }) => id === edited.id)),
  );
}

/** The nearest dose up to today's last, if it is unanswered. Otherwise the user has to say which is meant. */
export function likelyDose(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  now: Date,
): PlannedDose | undefined {
  const today = localDay(now);
  const earlier = answerableDoses(plan, logs, today).filter(({ date }) => date < today);
  const nearest = nearestDose([...earlier, ...dueDoses(plan, logs, { from: today, to: today }, today)], now);
  return nearest?.log ? undefined : nearest;
}

export interface Occasion {
  value: string;
  label: string;
  dose?: PlannedDose;
}

function dueOccasion(dose: PlannedDose, today: string): Occasion {
  return { value: occasionOf(dose), label: describeOccasionOf(dose, today), dose };
}

function extraOccasion(plan: TreatmentPlan, day: string): Occasion {
  const isAsNeeded = stepOn(plan, day).regimen.scheduleType === 'asNeeded';
  return { value: EXTRA, label: isAsNeeded ? 'As needed' : 'Extra dose' };
}

interface OccasionQuery {
  /** The day that the form opened on. */
  day: string;
  /** The day in its date field. */
  typedDay: string;
  today: string;
  chosen: string;
  edited?: DoseLog;
}

/** The unanswered doses near `day` and on `typedDay`, with the `chosen` one and the one that an edited log answers. */
export function occasionsFor(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  query: OccasionQuery,
): Occasion[] {
  const { day, typedDay, today, chosen, edited } = query;
  const unanswered = [
    ...answerableDoses(plan, logs, day).filter(({ date }) => isWithin(date, daysWithinReach(day))),
    ...dueDoses(plan, logs, { from: typedDay, to: typedDay }, today).filter(({ log }) => !log),
  ];
  const occasions = new Map(unanswered.map((dose) => [occasionOf(dose), dueOccasion(dose, today)]));
  const own = edited && occasionOfLog(edited);
  for (const value of own ? [chosen, own] : [chosen]) {
    const dose = doseOfOccasion(plan, logs, value, edited);
    const named = dose ?? (value === own ? scheduleOf(own) : undefined);
    if (named) occasions.set(value, { value, label: describeOccasionOf(named, today), dose });
  }
  return [
    ...[...occasions.values()].sort((a, b) => (a.value < b.value ? -1 : 1)),
    extraOccasion(plan, typedDay),
  ];
}

/**
 * What else a log dated `at` may be meant for, if that time casts doubt on the chosen `dose`. A dose that the user
 * named is doubted only when another day's lies nearer. One that the form guessed is doubted sooner.
 */
export function rivalOccasions(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  choice: { dose: PlannedDose; at: string; isGuess: boolean },
  today: string,
): Occasion[] {
  const { dose, at, isGuess } = choice;
  const [day, moment] = [dayOf(at), new Date(at)];
  const isSameDay = day === dose.date;
  if (isSameDay && !isGuess) return [];
  const around = dueDoses(plan, logs, daysWithinReach(day), today);
  const nearest = nearestDose(around, moment);
  const isNearest = !nearest || occasionOf(nearest) === occasionOf(dose);
  const isFar = Math.abs(doseInstant(dose.date, dose.time).getTime() - moment.getTime()) > HALF_A_DAY_MS;
  // Changing only the date leaves the clock at now, which can lie nearer to the next day's dose than to that day's.
  const isBackdated = day < dose.date;
  const unanswered = around.filter(
    (due) =>
      !due.log &&
      ((due === nearest && !isNearest) || (due.date === day && !isSameDay && (isBackdated || !isNearest))),
  );
  const rivals = unanswered.map((due) => dueOccasion(due, today));
  if (rivals.length > 0 || isSameDay || day < plan.startDate) return rivals;
  return !isNearest || (isGuess && (isFar || isBackdated)) ? [extraOccasion(plan, day)] : [];
}

/** Says which of the day's doses are already taken, and whether the chosen one has any log. */
export function alreadyLogged(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  day: string,
  today: string,
  chosen: string,
): string {
  return dueDoses(plan, logs, { from: day, to: day }, today)
    .flatMap(({ log, ...dose }) => {
      if (log?.status === 'taken')
        return `The ${formatTime(dose.time)} dose is already logged as taken ${describeWhen(log.at, today)}.`;
      return log && occasionOf(dose) === chosen
        ? `The ${formatTime(dose.time)} dose is already logged as ${log.status}.`
        : [];
    })
    .join(' ');
}
