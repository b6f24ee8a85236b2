// The one rule for which doses are due and which log answers each.
import { groupBy } from '../groupBy';
import { dayOf, isWithin, localMoment, type DayRange } from '../time';
import { isAfterEnding, plannedDays } from './schedule';
import type { DoseLog, DoseState, DueDose, TreatmentPlan } from './types';

/** On the device's clock. In a clock change's gap a dose moves later by the gap; in the overlap it is the first. */
export function doseInstant(date: string, time: string): Date {
  return localMoment(date, time);
}

/** The day that a log belongs to: that of the dose it answers, or else its own. */
export function doseLogDay(log: DoseLog): string {
  return log.scheduledDate ?? dayOf(log.at);
}

export function minuteOfDay(time: string): number {
  return +time.slice(0, 2) * 60 + +time.slice(3, 5);
}

/** Pairs a day's times with its logs, nearest first, so exact matches are made before any log moves. */
function matchLogs<Log extends DoseLog>(times: string[], logs: Log[]): Map<string, Log[]> {
  const waiting = groupBy(logs, (log) => log.scheduledTime ?? '');
  const pairs = [...waiting.keys()]
    .sort()
    .flatMap((logged) =>
      times.map((time) => ({ logged, time, gap: Math.abs(minuteOfDay(time) - minuteOfDay(logged)) })),
    )
    .sort((a, b) => a.gap - b.gap);
  const answers = new Map<string, Log[]>();
  for (const { logged, time } of pairs) {
    const group = waiting.get(logged);
    if (!group || answers.has(time)) continue;
    answers.set(time, group.sort(takenThenLatest));
    waiting.delete(logged);
  }
  return answers;
}

function takenThenLatest(a: DoseLog, b: DoseLog): number {
  return (
    Number(b.status === 'taken') - Number(a.status === 'taken') ||
    Date.parse(b.updatedAt ?? b.at) - Date.parse(a.updatedAt ?? a.at) ||
    // Every device must pick the same log.
    ((a.id ?? '') < (b.id ?? '') ? -1 : 1)
  );
}

function stateWithoutLog(date: string, today: string): DoseState {
  if (date === today) return 'due';
  return date > today ? 'upcoming' : 'notLogged';
}

/** In order of date and time. `logs` may hold other plans' logs and other days'. */
export function dueDoses<Log extends DoseLog>(
  plan: TreatmentPlan,
  logs: readonly Log[],
  range: DayRange,
  today: string,
): DueDose<Log>[] {
  const days = plannedDays(plan, range);
  // Most plans of a long diary have ended.
  if (days.size === 0) return [];
  const logsByDate = groupBy(
    logs.filter(
      ({ planId, scheduledDate, scheduledTime }) =>
        planId === plan.id && scheduledDate && scheduledTime && isWithin(scheduledDate, range),
    ),
    doseLogDay,
  );
  const doses: DueDose<Log>[] = [];
  for (const [date, planned] of days) {
    const times = planned.map(({ time }) => time);
    const answers = matchLogs(times, logsByDate.get(date) ?? []);
    for (const dose of planned) {
      const [log, ...otherLogs] = answers.get(dose.time) ?? [];
      // A dose that was logged ahead of its time outlives "End now".
      if (!log && isAfterEnding(plan, dose)) continue;
      if (!log) doses.push({ ...dose, state: stateWithoutLog(date, today) });
      else doses.push({ ...dose, state: log.status, log, ...(otherLogs.length > 0 && { otherLogs }) });
    }
  }
  return doses;
}

export function logsOfDose<Log extends DoseLog>({ log, otherLogs = [] }: DueDose<Log>): Log[] {
  return log ? [log, ...otherLogs] : [];
}

/** The plan's logs that answer no due dose: extra and as-needed doses, and those whose dose an edit removed. */
export function extraLogs<Log extends DoseLog>(plan: TreatmentPlan, logs: readonly Log[]): Log[] {
  const own = logs.filter((log) => log.planId === plan.id);
  const answering = new Set<Log>();
  for (const [day, logsOfDay] of groupBy(own, doseLogDay)) {
    const doses = dueDoses(plan, logsOfDay, { from: day, to: day }, day);
    for (const log of doses.flatMap(logsOfDose)) answering.add(log);
  }
  return own.filter((log) => !answering.has(log));
}
