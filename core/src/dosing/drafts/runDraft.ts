// Filling in a run of a plan's days at once.
import { refusal, type Checked, type DoseLogFields } from '../../records';
import { countOf, isDay, localDay, type DayRange } from '../../time';
import { formatAmount } from '../amounts';
import { doseInstant, dueDoses } from '../dueDoses';
import { groupBy } from '../../groupBy';
import { logForDose } from '../logs';
import type { DoseLog, TreatmentPlan } from '../types';

export interface RunDraft extends DayRange {
  status: DoseLog['status'];
}

export interface Run {
  /** One for each unlogged dose whose time has come, at that time and its planned amount. */
  logs: DoseLogFields[];
  alreadyLogged: number;
  /** Left out, since a taken log would need an amount that the plan does not give. */
  withoutAmount: number;
}

/** `logs` must hold all of the plan's logs in the range. */
export function runFromDraft(
  { from, to, status }: RunDraft,
  plan: TreatmentPlan & { id: string },
  logs: readonly DoseLog[],
  now: Date,
): Checked<Run> {
  const today = localDay(now);
  if (!isDay(from)) return refusal({ from: 'Choose the first day.' });
  if (!isDay(to)) return refusal({ to: 'Choose the last day.' });
  if (to > today) return refusal({ to: 'Last day cannot be in the future.' });
  if (to < from) return refusal({ to: 'Last day cannot be before the first day.' });

  const doses = dueDoses(plan, logs, { from, to }, today);
  const open = doses.filter(({ log, date, time }) => !log && doseInstant(date, time) <= now);
  const filled = open.filter(({ dose }) => status !== 'taken' || dose !== undefined);
  if (open.length === 0) return refusal({ to: 'These days have no doses to fill in.' });
  if (filled.length === 0)
    return refusal({ status: 'These amounts are set on the day, so log each taken dose from its own day.' });
  return {
    ok: true,
    value: {
      logs: filled.map((dose) => logForDose(plan.id, dose, status, doseInstant(dose.date, dose.time))),
      alreadyLogged: doses.filter(({ log }) => log).length,
      withoutAmount: open.length - filled.length,
    },
  };
}

/** `9 doses on 9 days`, and `Each at its scheduled time: 7 of 60 mg, 2 of 40 mg.` with what is left out. */
export function describeRun({ logs, alreadyLogged, withoutAmount }: Run): { title: string; message: string } {
  const days = new Set(logs.map(({ scheduledDate }) => scheduledDate)).size;
  const amounts = logs.flatMap(({ amount, unit }) =>
    amount === undefined ? [] : formatAmount(amount, unit),
  );
  const tally = Array.from(
    groupBy(amounts, (amount) => amount),
    ([amount, same]) => `${same.length} of ${amount}`,
  ).join(', ');
  const sentences = [
    `Each at its scheduled time${tally && `: ${tally}`}.`,
    alreadyLogged > 0 && `Left alone: ${countOf(alreadyLogged, 'dose')} already logged.`,
    withoutAmount > 0 && `Left out: ${countOf(withoutAmount, 'dose')} with the amount set on the day.`,
  ];
  return {
    title: `${countOf(logs.length, 'dose')} on ${countOf(days, 'day')}`,
    message: sentences.filter(Boolean).join(' '),
  };
}
