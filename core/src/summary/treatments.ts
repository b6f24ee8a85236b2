import {
  countDoses,
  describeEndReason,
  describeLoggedAmount,
  describeLoggedPlace,
  describeStep,
  doseLogDay,
  earliestDay,
  lastDayOf,
  pauseOn,
  ranBeforeDiary,
  type DoseLog,
  type TreatmentPlan,
} from '../dosing';
import { timelineIn, type PlanTimeline } from '../export/rows';
import { planName } from '../medications';
import { DOSE_STATUSES } from '../records';
import {
  addDays,
  dayOf,
  daysBetween,
  formatDay,
  formatInstant,
  formatShortDay,
  isWithin,
  type DayRange,
} from '../time';
import type { Table } from '../trends';
import { entriesOf, type SummaryRequest } from './request';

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
    planName(plan),
    [...routes].join(', '),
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

function describeCounts(plan: TreatmentPlan, logs: DoseLog[], { range, today }: SummaryRequest): string {
  const { taken, missed, skipped, notLogged, beforeDiary, loggedTwice } = countDoses(
    plan,
    logs,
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
  if (taken === 0 && ranBeforeDiary(plan, range)) return rest.join('\n') || 'Began before this diary';
  return [`${taken} taken`, ...rest].join('\n');
}

export function treatmentTable(request: SummaryRequest): Table {
  const { range, scheduledLogs } = request;
  return {
    columns: ['Treatment', 'Regimen and changes', 'Amounts taken', 'Doses'],
    rows: timelinesOf(request).map((timeline) => {
      const { plan } = timeline;
      const logs = scheduledLogs.filter((log) => log.planId === plan.id && isWithin(doseLogDay(log), range));
      const notes = notesOf(plan, request);
      return [
        describeTreatment(timeline, range),
        [describeChanges(timeline), describeEndReason(notes), notes.note && `Note: ${notes.note}`]
          .filter(Boolean)
          .join('\n'),
        describeAmountsTaken(plan, logs),
        describeCounts(plan, logs, request),
      ];
    }),
  };
}

function describeScheduled({ at, scheduledDate, scheduledTime = '' }: DoseLog): string {
  if (!scheduledDate) return 'Unscheduled';
  return scheduledDate === dayOf(at) ? scheduledTime : `${formatShortDay(scheduledDate)}, ${scheduledTime}`;
}

export function doseTable(request: SummaryRequest): Table {
  const plans = new Map(request.records.plans.map((plan) => [plan.id, plan]));
  return {
    columns: ['Date and time', 'Treatment', 'Status', 'Amount', 'Scheduled', 'Where', 'Note'],
    rows: entriesOf(request, 'doses').map((log) => {
      const plan = plans.get(log.planId);
      return [
        formatInstant(log.at),
        plan ? planName(plan) : '',
        DOSE_STATUSES[log.status],
        describeLoggedAmount(log, plan) ?? '',
        describeScheduled(log),
        describeLoggedPlace(log) ?? '',
        log.note ?? '',
      ];
    }),
  };
}
