import {
  describeLoggedAmount,
  describeLoggedPlace,
  doseLogDay,
  stepOn,
  type DoseLog,
  type TreatmentPlan,
} from '../dosing';
import { isDoseDay } from '../dosing/schedule';
import { planName } from '../medications';
import { DOSE_STATUSES } from '../records';
import { dayOf, daysBetween, daysIn, formatInstant, formatShortDay, formatTime } from '../time';
import { formatRange, type Table } from '../trends';
import { entriesOf, type SummaryRequest } from './request';

interface Run {
  first: DoseLog;
  last: DoseLog;
  count: number;
  /** All that the table says of each log, but for its date. */
  cells: string[];
}

function describeScheduled({ at, scheduledDate, scheduledTime = '' }: DoseLog): string {
  if (!scheduledDate) return 'Unscheduled';
  const time = formatTime(scheduledTime);
  return scheduledDate === dayOf(at) ? time : `${formatShortDay(scheduledDate)}, ${time}`;
}

/** A day not logged or paused ends a run, which would otherwise read as unbroken. */
function follows(log: DoseLog, before: DoseLog, plan: TreatmentPlan | undefined): boolean {
  const [from, to] = [doseLogDay(before), doseLogDay(log)];
  if (daysBetween(from, to) <= 1) return true;
  if (!plan || !log.scheduledDate) return false;
  return !daysIn({ from, to })
    .slice(1, -1)
    .some((day) => isDoseDay(stepOn(plan, day), day));
}

/** Every dose log, with each run of identical doses at one time of day in one row. */
export function doseTable(request: SummaryRequest): Table {
  const plans = new Map(request.records.plans.map((plan) => [plan.id, plan]));
  const runs: Run[] = [];
  const openRuns = new Map<string, Run>();
  for (const log of entriesOf(request, 'doses')) {
    const plan = plans.get(log.planId);
    const cells = [
      plan ? planName(plan) : '',
      DOSE_STATUSES[log.status],
      describeLoggedAmount(log, plan) ?? '',
      describeScheduled(log),
      describeLoggedPlace(log) ?? '',
      log.note ?? '',
    ];
    const slot = `${log.planId} ${log.scheduledTime}`;
    const run = openRuns.get(slot);
    if (run?.cells.every((cell, index) => cell === cells[index]) && follows(log, run.last, plan)) {
      Object.assign(run, { last: log, count: run.count + 1 });
    } else {
      const begun = { first: log, last: log, count: 1, cells };
      runs.push(begun);
      openRuns.set(slot, begun);
    }
  }
  return {
    columns: ['When', 'Doses', 'Treatment', 'Status', 'Amount', 'Scheduled', 'Where', 'Note'],
    rows: runs.map(({ first, last, count, cells }) => [
      count === 1 ? formatInstant(first.at) : formatRange({ from: dayOf(first.at), to: dayOf(last.at) }),
      String(count),
      ...cells,
    ]),
  };
}
