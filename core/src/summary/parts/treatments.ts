import {
  countDoses,
  describeEndReason,
  describeLoggedAmount,
  describeStep,
  doseLogDay,
  earliestDay,
  lastDayOf,
  pauseOn,
  ranBeforeDiary,
  type DoseLog,
  type TreatmentPlan,
} from '../../dosing';
import { timelineIn, type PlanTimeline } from '../../export/rows';
import { planName } from '../../medications';
import { addDays, daysBetween, formatDay, isWithin, type DayRange } from '../../time';
import { withoutEmptyColumns } from '../../trends';
import type { Part } from '../layout/part';
import { laterTablePart } from '../layout/table';
import { entriesOf, type SummaryRequest } from '../request';

/** The plans that ran in the range or have a log in it: those still running first, then the latest to end. */
export function timelinesOf(request: SummaryRequest): PlanTimeline[] {
  const logged = new Set(entriesOf(request, 'doses').map(({ planId }) => planId));
  const endOf = ({ plan }: PlanTimeline): string =>
    earliestDay(lastDayOf(plan), addDays(request.range.to, 1));
  return request.records.plans
    .map((plan) => timelineIn(plan, request.range))
    .filter(({ plan, steps }) => steps.length > 0 || logged.has(plan.id ?? ''))
    .sort((a, b) => daysBetween(endOf(a), endOf(b)) || daysBetween(b.plan.startDate, a.plan.startDate));
}

function describeTreatment({ plan, steps }: PlanTimeline, range: DayRange): string {
  const routes = new Set(steps.map(({ regimen }) => regimen.route));
  const lastDay = lastDayOf(plan);
  return [
    [planName(plan), ...routes].join(', '),
    plan.startDate < (steps[0]?.from ?? range.from) && `Started ${formatDay(plan.startDate)}`,
    lastDay && lastDay <= range.to && lastDay !== plan.startDate && `Last day ${formatDay(lastDay)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Nothing after the range shows, so a plan that ran on past it has not stopped. */
export function notesOf(
  plan: TreatmentPlan,
  { range, today }: SummaryRequest,
): Pick<TreatmentPlan, 'note' | 'endReason'> {
  const lastDay = lastDayOf(plan);
  const hasStopped = !!lastDay && lastDay <= earliestDay(range.to, today);
  return { note: plan.note, endReason: hasStopped ? plan.endReason : undefined };
}

function describeChanges({ plan, steps, pauses }: PlanTimeline): string {
  return [
    // Listed under a pause, a step would read as its end.
    ...steps.map((step) => ({
      from: step.from,
      text: describeStep(step) + (pauseOn(plan, step.from) ? ' (paused on this day)' : ''),
    })),
    ...pauses.map(({ from, until }) => ({
      from,
      text: until ? `Paused until ${formatDay(until)}` : 'Paused',
    })),
  ]
    .sort((a, b) => daysBetween(b.from, a.from))
    .map(({ from, text }) => `${formatDay(from)}: ${text}`)
    .join('\n');
}

/** From the logs, which keep their own amounts whatever becomes of the plan. */
function describeAmountsTaken(plan: TreatmentPlan, logs: DoseLog[]): string {
  const times = new Map<string, number>();
  for (const log of logs) {
    if (log.status !== 'taken') continue;
    const amount = describeLoggedAmount(log, plan) ?? 'No amount';
    times.set(amount, (times.get(amount) ?? 0) + 1);
  }
  return [...times].map(([amount, count]) => `${amount} × ${count}`.replaceAll(' ', '\u00A0')).join(', ');
}

/** `12 taken, 1 missed` */
export function describeCounts(plan: TreatmentPlan, { scheduledLogs, range, today }: SummaryRequest): string {
  const { taken, missed, skipped, notLogged, beforeDiary, loggedTwice } = countDoses(
    plan,
    scheduledLogs,
    range,
    today,
  );
  const others = {
    missed,
    skipped,
    'not logged': notLogged,
    'before this diary': beforeDiary,
    'logged twice': loggedTwice,
  };
  const rest = Object.entries(others).flatMap(([words, count]) => (count > 0 ? `${count} ${words}` : []));
  // "0 taken" would read as never given.
  if (taken === 0 && ranBeforeDiary(plan, range)) return rest.join(', ') || 'Began before this diary';
  return [`${taken} taken`, ...rest].join(', ');
}

export function treatmentsPart(request: SummaryRequest): Part | undefined {
  const { range, scheduledLogs } = request;
  const rows = timelinesOf(request).flatMap((timeline) => {
    const { plan, steps, pauses } = timeline;
    const logs = scheduledLogs.filter((log) => log.planId === plan.id && isWithin(doseLogDay(log), range));
    const notes = notesOf(plan, request);
    const isUnchanged =
      steps.length === 1 && pauses.length === 0 && !plan.changes?.length && !lastDayOf(plan);
    // Its row under "Current treatment" has said it all.
    if (isUnchanged && !notes.note && logs.every(({ amount = plan.dose }) => amount === plan.dose)) return [];
    const row = [
      describeTreatment(timeline, range),
      [describeChanges(timeline), describeEndReason(notes), notes.note && `Note: ${notes.note}`]
        .filter(Boolean)
        .join('\n'),
      describeAmountsTaken(plan, logs),
      describeCounts(plan, request),
    ];
    return [row];
  });
  if (rows.length === 0) return undefined;
  return laterTablePart({
    title: 'Treatments in this range',
    noun: 'treatment plan',
    ...withoutEmptyColumns({ columns: ['Treatment', 'Regimen and changes', 'Amounts taken', 'Doses'], rows }),
  });
}
