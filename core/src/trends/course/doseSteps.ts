// A regular medicine as stretches at one amount: those that were taken, and what the plan says of the rest.
import {
  amountsOf,
  doseLogDay,
  formatAmount,
  stepOn,
  stepsOf,
  type DoseLog,
  type Step,
  type TreatmentPeriod,
  type TreatmentPlan,
} from '../../dosing';
import type { Regimen } from '../../records';
import { dayFromNumber, dayNumber, weekdayOf, type DayRange } from '../../time';
import type { LaneBar } from '../chart';

/** In day numbers, since ten years hold thousands of doses. */
interface Run extends Pick<LaneBar, 'label' | 'amount' | 'unit'> {
  first: number;
  last: number;
}

interface LoggedRun extends Run {
  isTaken: boolean;
  due: number;
  /** The one that began it. */
  log: DoseLog;
  /** The last day of the daily regimen that it belongs to, or else its own. */
  dailyUntil: number;
}

interface PlannedRun extends Run {
  amounts: number[];
}

function daysToNextDose({ scheduleType, intervalDays = 1, weekdays }: Regimen, log: DoseLog): number {
  if (scheduleType !== 'weekly') return scheduleType === 'everyNDays' ? intervalDays : 1;
  const weekday = weekdayOf(doseLogDay(log));
  return Math.min(7, ...(weekdays ?? []).map((next) => (next - weekday + 7) % 7 || 7));
}

function plannedRun(plan: TreatmentPlan, { from, to, label }: TreatmentPeriod): PlannedRun {
  const { regimen } = stepOn(plan, from);
  const amounts = amountsOf(regimen);
  const amount = amounts.length > 0 ? Math.max(...amounts) : undefined;
  return { first: dayNumber(from), last: dayNumber(to), label, amount, unit: regimen.unit, amounts };
}

/** Amounts that alternate by plan are one step, not a saw. */
function levelOf(
  amount: number | undefined,
  unit: string,
  period?: PlannedRun,
): Pick<Run, 'label' | 'amount'> {
  if (amount === undefined) return { label: 'Dose' };
  return unit === period?.unit && period.amounts.includes(amount)
    ? period
    : { label: formatAmount(amount, unit), amount };
}

/** A dose stands until the next one is due, or until the plan pauses or ends. */
function loggedRun(log: DoseLog, plan: TreatmentPlan, planned: PlannedRun[], steps: Step[]): LoggedRun {
  const day = doseLogDay(log);
  const due = dayNumber(day);
  const period = planned.find(({ first, last }) => first <= due && due <= last);
  const regimen = steps.find(({ nextFrom }) => !nextFrom || day < nextFrom)?.regimen ?? plan;
  const days = daysToNextDose(regimen, log);
  // A bedtime tablet taken after midnight belongs to its evening.
  const first = days === 1 ? due : dayNumber(log.at);
  const stop =
    days > 1 ? planned.find(({ last }, at) => last >= due && planned[at + 1]?.first !== last + 1) : undefined;
  const last = Math.max(first, Math.min(due + days - 1, stop?.last ?? due));
  const { unit = regimen.unit } = log;
  const { label, amount } = levelOf(log.amount, unit, period);
  const dailyUntil = days === 1 && period ? period.last : due;
  return { first, last, label, amount, unit, due, log, dailyUntil, isTaken: log.status === 'taken' };
}

/** Most logs repeat the one before, so they only lengthen its run. */
function loggedRuns(logs: readonly DoseLog[], plan: TreatmentPlan, planned: PlannedRun[]): LoggedRun[] {
  const steps = stepsOf(plan);
  const runs: LoggedRun[] = [];
  let run: LoggedRun | undefined;
  for (const log of logs) {
    const due = dayNumber(doseLogDay(log));
    const isRepeat =
      run?.log.status === log.status && run.log.amount === log.amount && run.log.unit === log.unit;
    if (run && isRepeat && due >= run.last && due <= Math.min(run.last + 1, run.dailyUntil)) run.last = due;
    else runs.push((run = loggedRun(log, plan, planned, steps)));
  }
  return runs;
}

function joined(runs: LoggedRun[]): LoggedRun[] {
  const steps: LoggedRun[] = [];
  for (const run of runs.sort((a, b) => a.first - b.first || Number(b.isTaken) - Number(a.isTaken))) {
    const step = steps.at(-1);
    // Missing one of a day's doses leaves the others taken.
    if (step?.isTaken && !run.isTaken && run.last <= step.last) continue;
    if (step && step.isTaken === run.isTaken && step.label === run.label && run.first <= step.last + 1) {
      step.last = Math.max(step.last, run.last);
      continue;
    }
    // A dose that was not taken never cuts short one that was.
    if (step && run.isTaken) step.last = Math.max(step.first, Math.min(step.last, run.first - 1));
    steps.push(run);
  }
  return steps;
}

function withoutLogged({ first, last, label, amount, unit }: Run, logged: Run[]): Run[] {
  const left: Run[] = [];
  let next = first;
  for (const run of logged) {
    if (run.first > last) break;
    if (run.first > next) left.push({ first: next, last: run.first - 1, label, amount, unit });
    next = Math.max(next, run.last + 1);
  }
  if (next <= last) left.push({ first: next, last, label, amount, unit });
  return left;
}

/** `periods` and `logs` are the plan's own. */
export function doseSteps(
  plan: TreatmentPlan,
  periods: TreatmentPeriod[],
  logs: readonly DoseLog[],
  range: DayRange,
  today: string,
): LaneBar[] {
  const [start, end, now] = [dayNumber(range.from), dayNumber(range.to), dayNumber(today)];
  const planned = periods.map((period) => plannedRun(plan, period));
  const runs = loggedRuns(logs, plan, planned);
  // The days that a late dose was waited for are a gap, and not days without a log.
  const waits = runs.filter(({ due, first }) => due < first).map((run) => ({ ...run, first: run.due }));
  const logged = joined(runs);
  const answered = [...logged, ...waits].sort((a, b) => a.first - b.first);
  const unanswered = planned
    .flatMap((period) => withoutLogged(period, answered))
    // Today's dose may be still to come.
    .filter(({ first, last }) => logged.length === 0 || first !== now || last !== now);

  const bars = (state: LaneBar['state'], all: Run[], until: number): LaneBar[] =>
    all
      .filter(({ first, last }) => Math.max(first, start) <= Math.min(last, until))
      .map(({ first, last, label, amount, unit }) => {
        const [from, to] = [dayFromNumber(Math.max(first, start)), dayFromNumber(Math.min(last, until))];
        return { state, from, to, label, amount, unit };
      });
  const taken = logged.filter(({ isTaken }) => isTaken);
  return [...bars('taken', taken, Math.min(end, now)), ...bars('planned', unanswered, end)];
}
