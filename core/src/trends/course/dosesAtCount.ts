import {
  amountLabel,
  describeLoggedAmount,
  lastDayOf,
  pauseOn,
  stepOn,
  stepsOf,
  type DoseLog,
  type PastTreatment,
  type TreatmentPlan,
} from '../../dosing';
import { planName } from '../../medications';
import { recordDays } from '../../records';
import {
  addDays,
  dayOf,
  daysBetween,
  formatPartialDates,
  isWithin,
  LAST_DAY,
  timeOf,
  type DayRange,
} from '../../time';

export interface TreatmentRecords {
  plans?: readonly TreatmentPlan[];
  /** Those made in `withDosesBefore(range, plans)` and those that answer the range's doses. One may be there twice. */
  doses?: readonly DoseLog[];
  pastTreatments?: readonly PastTreatment[];
}

export interface DoseAtCount {
  medicine: string;
  /** `50 mg`, `250 µg, 7 days before`, `20 mg as planned`, `paused`, `(May 2021)` */
  detail: string;
}

const DAYS_LOOKED_BACK = 28;

/** The days whose dose logs bear on the range: on its counts, or as a step of one of `plans` that reaches into it. */
export function withDosesBefore({ from, to }: DayRange, plans: readonly TreatmentPlan[] = []): DayRange {
  const intervals = plans.flatMap(stepsOf).flatMap(({ regimen }) => regimen.intervalDays ?? []);
  return { from: addDays(from, -Math.max(DAYS_LOOKED_BACK, ...intervals)), to };
}

/** By plan, and by each record's own clock. A count with no time comes before its day's doses, as blood is drawn first. */
function lastTaken(logs: readonly DoseLog[], from: string, before: string): Map<string, DoseLog> {
  const limit = timeOf(before) ? before.slice(0, 16) : dayOf(before);
  const last = new Map<string, DoseLog>();
  for (const log of logs.filter(({ at, status }) => at > from && at < limit && status === 'taken'))
    if (log.at > (last.get(log.planId)?.at ?? '')) last.set(log.planId, log);
  return last;
}

function describeDose(plan: TreatmentPlan, days: DayRange, day: string, log?: DoseLog): string | undefined {
  const daysSince = log ? daysBetween(dayOf(log.at), day) : Infinity;
  const step = isWithin(day, days) ? stepOn(plan, day) : undefined;
  const isPaused = !!step && !!pauseOn(plan, day);
  const isRegular = !!step && !['asNeeded', 'oneOffInfusion'].includes(step.regimen.scheduleType);
  // An old log of an earlier step would pass for the dose of someone who stopped logging during a taper.
  const isOutdated = isRegular && !isPaused && !!log && dayOf(log.at) < step.from && step.from < day;
  if (log && !(isOutdated && step.regimen.scheduleType === 'daily')) {
    const amount = describeLoggedAmount(log, plan) ?? 'taken';
    if (daysSince <= 1 && step?.regimen.scheduleType === 'daily') return amount;
    return `${amount}, ${['the same day', 'the day before'][daysSince] ?? `${daysSince} days before`}`;
  }
  if (!isRegular || day === plan.startDate) return undefined;
  if (isPaused) return 'paused';
  return step.regimen.dose === undefined ? 'planned' : `${amountLabel(step.regimen)} planned`;
}

/**
 * Makes a look-up of the treatment at the time of a count: each medicine's last dose taken in the four weeks
 * before it, or else what its plan or a past treatment says.
 */
export function dosesAtCounts(records: TreatmentRecords): (takenAt: string) => DoseAtCount[] {
  const plans = (records.plans ?? []).map((plan) => ({
    plan,
    medicine: planName(plan),
    days: { from: plan.startDate, to: lastDayOf(plan) ?? LAST_DAY },
  }));
  const recalled = (records.pastTreatments ?? []).map((course) => ({
    days: recordDays('pastTreatments', course),
    dose: { medicine: planName(course), detail: `(${formatPartialDates(course.date, course.endDate)})` },
  }));
  return (takenAt) => {
    const day = dayOf(takenAt);
    const doses: DoseAtCount[] = [];
    const { from } = withDosesBefore({ from: day, to: day });
    const lastLogs = lastTaken(records.doses ?? [], from, takenAt);
    for (const { plan, medicine, days } of plans) {
      const detail = describeDose(plan, days, day, lastLogs.get(plan.id ?? ''));
      if (detail) doses.push({ medicine, detail });
    }
    return doses.concat(recalled.filter(({ days }) => isWithin(day, days)).map(({ dose }) => dose));
  };
}
