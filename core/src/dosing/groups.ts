// Doses of several plans that share a time.
import { groupBy } from '../groupBy';
import { checkRecord, presentOnDevice, refusal, type Checked, type DoseLogFields } from '../records';
import { needsForm, occasionOf, type PlanDose } from './agenda';
import { doseInstant } from './dueDoses';
import { logForDose } from './logs';
import type { DoseLog, TreatmentPlan } from './types';

type SavedPlan = TreatmentPlan & { id: string };

export interface DoseGroup<Plan, Log extends DoseLog> {
  date: string;
  time: string;
  lines: PlanDose<Plan, Log>[];
  /** Unlogged, and a tap alone can log them. */
  tickable: PlanDose<Plan, Log>[];
  /** Unlogged, and each needs its own amount, site or location. */
  needingForm: PlanDose<Plan, Log>[];
  taken: PlanDose<Plan, Log>[];
}

/** In the order of `lines`. */
export function groupByTime<Plan extends TreatmentPlan, Log extends DoseLog>(
  all: readonly PlanDose<Plan, Log>[],
): DoseGroup<Plan, Log>[] {
  return Array.from(groupBy(all, ({ dose }) => occasionOf(dose)).values(), (lines) => {
    const { date, time } = lines[0]!.dose;
    const unlogged = lines.filter(({ dose }) => !dose.log && dose.state !== 'upcoming');
    return {
      date,
      time,
      lines,
      tickable: unlogged.filter(({ plan, dose }) => !needsForm(plan, dose)),
      needingForm: unlogged.filter(({ plan, dose }) => needsForm(plan, dose)),
      taken: lines.filter(({ dose }) => dose.state === 'taken'),
    };
  });
}

/** The doses that can be given one time together. A missed or skipped dose keeps its answer. */
export function timeableLines<Plan, Log extends DoseLog>({
  lines,
  taken,
  tickable,
}: DoseGroup<Plan, Log>): PlanDose<Plan, Log>[] {
  return lines.filter((line) => taken.includes(line) || tickable.includes(line));
}

export interface GroupTimeDraft {
  at: string;
  planIds: string[];
}

export interface TimedLog<Log> {
  fields: DoseLogFields;
  /** The log that it replaces, of which only the time changes. */
  opened?: Log;
}

export function logsFromGroupTime<Plan extends SavedPlan, Log extends DoseLog>(
  { at, planIds }: GroupTimeDraft,
  group: DoseGroup<Plan, Log>,
  now: Date,
): Checked<TimedLog<Log>[]> {
  const logs: TimedLog<Log>[] = [];
  for (const { plan, dose } of timeableLines(group).filter((line) => planIds.includes(line.plan.id))) {
    const log = dose.log ?? logForDose(plan.id, dose, 'taken', now);
    const checked = checkRecord('doses', { ...log, at: at || undefined }, presentOnDevice(now));
    if (!checked.ok) return checked;
    logs.push({ fields: checked.value, opened: dose.log });
  }
  return logs.length > 0 ? { ok: true, value: logs } : refusal({ planIds: 'Choose at least one dose.' });
}

/** Long enough to check or undo a tick before its row moves. */
const SETTLES_AFTER_MS = 10 * 60_000;
const LEADS_FROM_MS = 60 * 60_000;

export interface ArrangedGroups<Group> {
  open: Group[];
  /** Every dose has had its one log for a while. */
  settled: Group[];
  /** The latest time that has come, or nearly, and still has a dose to log. */
  leading?: Group;
}

export function arrangeGroups<Group extends DoseGroup<unknown, DoseLog & { updatedAt: string }>>(
  groups: readonly Group[],
  now: Date,
): ArrangedGroups<Group> {
  const isSettled = ({ lines }: Group): boolean =>
    lines.every(
      ({ dose }) => dose.log && !dose.otherLogs && +now - Date.parse(dose.log.updatedAt) > SETTLES_AFTER_MS,
    );
  return {
    open: groups.filter((group) => !isSettled(group)),
    settled: groups.filter(isSettled),
    leading: groups.findLast(
      ({ date, time, lines }) =>
        +doseInstant(date, time) - +now <= LEADS_FROM_MS && lines.some(({ dose }) => !dose.log),
    ),
  };
}
