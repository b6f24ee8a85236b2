// A dose log beside its plan: making one, checking it, and putting it in words.
import { planName } from '../medications';
import { DOSE_STATUSES, INFUSION_LOCATIONS, refusal, type Checked, type DoseLogFields } from '../records';
import { dayOf, formatShortDay, formatTime, toInstant } from '../time';
import { formatAmount } from './amounts';
import { doseLogDay, extraLogs } from './dueDoses';
import { stepOn } from './steps';
import type { DoseLog, DoseState, PlannedDose, TreatmentPlan } from './types';

export const DOSE_STATES: Record<DoseState, string> = {
  ...DOSE_STATUSES,
  notLogged: 'Not logged',
  due: 'Due',
  upcoming: 'Upcoming',
};

/** The log that answers a dose as planned. A taken one keeps its own amount and unit, whatever becomes of the plan. */
export function logForDose(
  planId: string,
  dose: PlannedDose,
  status: DoseLog['status'],
  at: Date,
): DoseLogFields {
  return {
    planId,
    status,
    at: toInstant(at),
    scheduledDate: dose.date,
    scheduledTime: dose.time,
    ...(status === 'taken' && { amount: dose.dose, unit: dose.unit }),
  };
}

/**
 * Takes the account's own plan of that id, if it has one. A log need not fit the schedule: it may have been
 * made before an edit that another phone has yet to see.
 */
export function checkLogAgainstPlan<Log extends DoseLog>(
  log: Log,
  plan: TreatmentPlan | undefined,
): Checked<Log> {
  if (!plan) return refusal({ planId: 'Treatment is not one of your plans.' });
  if (
    log.status === 'taken' &&
    log.amount === undefined &&
    stepOn(plan, doseLogDay(log)).regimen.dose === undefined
  ) {
    return refusal({ amount: 'Amount is required, because this plan sets it on the day.' });
  }
  return { ok: true, value: log };
}

/** `50 mg`, or nothing for a log with no amount. */
export function describeLoggedAmount(log: DoseLog, plan?: TreatmentPlan): string | undefined {
  if (log.amount === undefined) return undefined;
  return formatAmount(log.amount, log.unit ?? (plan && stepOn(plan, doseLogDay(log)).regimen.unit));
}

/** Where an injection or infusion was given. */
export function describeLoggedPlace({ injectionSite, infusionLocation }: DoseLog): string | undefined {
  return injectionSite ?? (infusionLocation && INFUSION_LOCATIONS[infusionLocation]);
}

export function describeOccasion(
  log: DoseLog,
  plan: TreatmentPlan | undefined,
  nearbyLogs: readonly DoseLog[],
): string {
  const day = doseLogDay(log);
  const others = nearbyLogs.filter((other) => other !== log && other.scheduledDate === day);
  if (!log.scheduledDate || (plan && extraLogs(plan, [log, ...others]).includes(log))) {
    return plan && stepOn(plan, day).regimen.scheduleType === 'asNeeded' ? 'As needed' : 'Extra dose';
  }
  return `Due ${day === dayOf(log.at) ? '' : `${formatShortDay(day)}, `}${formatTime(log.scheduledTime ?? '')}`;
}

/**
 * `Eltrombopag` and `Taken · 50 mg · Due 08:00`. With `nearbyLogs` it can also tell a log that lost its dose
 * to another when an edit took a time away.
 */
export function describeDoseLog(
  log: DoseLog,
  plan: TreatmentPlan | undefined,
  nearbyLogs: readonly DoseLog[] = [],
): { title: string; detail: string } {
  const parts = [
    DOSE_STATUSES[log.status],
    describeLoggedAmount(log, plan),
    describeLoggedPlace(log),
    describeOccasion(log, plan, nearbyLogs),
  ];
  return { title: plan ? planName(plan) : 'Medication dose', detail: parts.filter(Boolean).join(' · ') };
}
