// The dose form's values, and the log that they make.
import { planForm, planName } from '../../medications';
import {
  checkRecord,
  presentOnDevice,
  refusal,
  type Checked,
  type DoseLogFields,
  type FieldMessages,
} from '../../records';
import { localDay, localMoment, toInstant } from '../../time';
import { describeOccasionOf, describeWhen, occasionOf } from '../agenda';
import { amountAsTyped, parseOptionalAmount } from '../amounts';
import { doseLogDay, dueDoses, logsOfDose } from '../dueDoses';
import { checkLogAgainstPlan } from '../logs';
import { answerableDoses, nearestDose, recentDays } from '../nearby';
import { lastDayOf, stepOn } from '../steps';
import type { DoseLog, PlannedDose, TreatmentPlan } from '../types';

/** The occasion of a log that answers no due dose. Any other occasion is a dose's date and time. */
export const EXTRA = 'extra';

export interface DoseDraft {
  planId: string;
  occasion: string;
  status: DoseLog['status'];
  at: string;
  amount: string;
  unit: string;
  injectionSite: string;
  infusionLocation?: DoseLog['infusionLocation'];
  note: string;
}

/** The amount that the plan gives for the dose, or for an extra dose none, unless the plan is as needed. */
export function plannedAmount(
  plan: TreatmentPlan,
  dose: PlannedDose | undefined,
  day: string,
): Pick<DoseDraft, 'amount' | 'unit'> {
  if (dose) return { amount: amountAsTyped(dose.dose), unit: dose.unit };
  const { regimen } = stepOn(plan, day);
  return {
    amount: regimen.scheduleType === 'asNeeded' ? amountAsTyped(regimen.dose) : '',
    unit: regimen.unit,
  };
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

/** On an earlier day the form opens at the dose's own time, or at noon for an extra one. */
export function newDoseDraft(
  plan: TreatmentPlan | undefined,
  dose: PlannedDose | undefined,
  day: string,
  now: Date,
): DoseDraft {
  const isPast = day < localDay(now);
  const hasNoDoses = plan && stepOn(plan, day).regimen.scheduleType === 'asNeeded';
  return {
    planId: plan?.id ?? '',
    occasion: dose ? occasionOf(dose) : hasNoDoses ? EXTRA : '',
    status: 'taken',
    at: toInstant(isPast ? localMoment(day, dose?.time ?? '12:00') : now),
    ...(plan ? plannedAmount(plan, dose, day) : { amount: '', unit: '' }),
    injectionSite: '',
    infusionLocation: undefined,
    note: '',
  };
}

export function draftOfLog(log: DoseLog, plan: TreatmentPlan | undefined): DoseDraft {
  const { planId, status, at, infusionLocation, scheduledDate: date, scheduledTime: time } = log;
  return {
    planId,
    occasion: date && time ? occasionOf({ date, time }) : EXTRA,
    status,
    at,
    amount: amountAsTyped(log.amount),
    unit: log.unit ?? (plan ? stepOn(plan, doseLogDay(log)).regimen.unit : ''),
    injectionSite: log.injectionSite ?? '',
    infusionLocation,
    note: log.note ?? '',
  };
}

export interface Occasion {
  value: string;
  label: string;
  dose?: PlannedDose;
}

/** The unanswered doses near `day`, with the one that is `chosen` and the one that an edited log answers. */
export function occasionsFor(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  day: string,
  today: string,
  chosen: string,
  edited?: DoseLog,
): Occasion[] {
  const ofDay = dueDoses(plan, logs, { from: day, to: day }, today);
  const occasions = new Map<string, Occasion>();
  function offer(value: string, named: Pick<PlannedDose, 'date' | 'time'>, dose?: PlannedDose): void {
    occasions.set(value, { value, label: describeOccasionOf(named, today), dose });
  }
  for (const dose of [
    ...answerableDoses(plan, logs, day),
    ...ofDay.filter((due) => occasionOf(due) === chosen),
  ]) {
    offer(occasionOf(dose), dose, dose);
  }
  if (edited?.scheduledDate && edited.scheduledTime) {
    // It keeps the time that it was made for, although an edit of the plan may have moved that dose.
    const own = { date: edited.scheduledDate, time: edited.scheduledTime };
    const dose = ofDay.find((due) => logsOfDose(due).some(({ id }) => id === edited.id));
    offer(occasionOf(own), dose ?? own, dose);
  }
  const isAsNeeded = stepOn(plan, day).regimen.scheduleType === 'asNeeded';
  return [
    ...[...occasions.values()].sort((a, b) => (a.value < b.value ? -1 : 1)),
    { value: EXTRA, label: isAsNeeded ? 'As needed' : 'Extra dose' },
  ];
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
        return `The ${dose.time} dose is already logged as taken ${describeWhen(log.at, today)}.`;
      return log && occasionOf(dose) === chosen
        ? `The ${dose.time} dose is already logged as ${log.status}.`
        : [];
    })
    .join(' ');
}

/** Plans that have not ended, or did so within the last week. */
export function loggablePlans<Plan extends TreatmentPlan>(plans: readonly Plan[], today: string): Plan[] {
  return plans
    .filter((plan) => (lastDayOf(plan) ?? today) >= recentDays(today).from)
    .sort((a, b) => planName(a).localeCompare(planName(b)));
}

/** Which of the fields that only some medicines have are on the form. One that a log has filled always is. */
export function placeFields(plan: TreatmentPlan, edited?: DoseLog): { site: boolean; location: boolean } {
  return {
    site: planForm(plan) === 'injection' || !!edited?.injectionSite,
    location: planForm(plan) === 'infusion' || !!edited?.infusionLocation,
  };
}

export function logFromDraft(
  draft: DoseDraft,
  plan: TreatmentPlan | undefined,
  now: Date,
): Checked<DoseLogFields> {
  if (!plan) return refusal({ planId: 'Choose a treatment.' });
  const isTaken = draft.status === 'taken';
  const amount = parseOptionalAmount(isTaken ? draft.amount : '');
  const [scheduledDate, scheduledTime] = draft.occasion.includes(' ') ? draft.occasion.split(' ') : [];
  const { planId, status, note, unit, injectionSite, infusionLocation } = draft;
  const given = { amount: amount.ok ? amount.value : undefined, unit, injectionSite, infusionLocation };
  const fields = {
    planId,
    status,
    note,
    at: draft.at || undefined,
    scheduledDate,
    scheduledTime,
    ...(isTaken && given),
  };
  const checked = checkRecord('doses', fields, presentOnDevice(now));
  const fitted = checked.ok ? checkLogAgainstPlan(checked.value, plan) : checked;
  const typed: FieldMessages = {
    ...(!draft.occasion && { occasion: 'Choose which dose this is.' }),
    ...(!amount.ok && { amount: amount.message }),
  };
  return Object.keys(typed).length > 0 ? refusal({ ...(!fitted.ok && fitted.fields), ...typed }) : fitted;
}
