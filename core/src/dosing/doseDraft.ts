// The dose form's values, and the log that they make.
import { planForm } from '../medications';
import {
  checkRecord,
  presentOnDevice,
  refusal,
  type Checked,
  type DoseLogFields,
  type FieldMessages,
} from '../records';
import { localDay, localMoment, toInstant } from '../time';
import { describeOccasionOf, occasionOf } from './agenda';
import { amountAsTyped, parseOptionalAmount } from './amounts';
import { doseLogDay, dueDoses, logsOfDose } from './dueDoses';
import { checkLogAgainstPlan } from './logs';
import { answerableDoses, nearestDose } from './nearby';
import { stepOn } from './steps';
import type { DoseLog, PlannedDose, TreatmentPlan } from './types';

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

export function draftOfLog(log: DoseLog, plan: TreatmentPlan): DoseDraft {
  const { planId, status, at, infusionLocation, scheduledDate: date, scheduledTime: time } = log;
  return {
    planId,
    occasion: date && time ? occasionOf({ date, time }) : EXTRA,
    status,
    at,
    amount: amountAsTyped(log.amount),
    unit: log.unit ?? stepOn(plan, doseLogDay(log)).regimen.unit,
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

/** The doses near `day` that a log could answer, with the one that an edited log answers now. */
export function occasionsFor(
  plan: TreatmentPlan,
  logs: readonly DoseLog[],
  day: string,
  today: string,
  edited?: DoseLog,
): Occasion[] {
  const occasions: Occasion[] = answerableDoses(plan, logs, day).map((dose) => ({
    value: occasionOf(dose),
    label: describeOccasionOf(dose, today),
    dose,
  }));
  if (edited?.scheduledDate && edited.scheduledTime) {
    const own = { date: edited.scheduledDate, time: edited.scheduledTime };
    const dose = dueDoses(plan, logs, { from: own.date, to: own.date }, today).find((due) =>
      logsOfDose(due).some(({ id }) => id === edited.id),
    );
    occasions.push({ value: occasionOf(own), label: describeOccasionOf(dose ?? own, today), dose });
  }
  const isAsNeeded = stepOn(plan, day).regimen.scheduleType === 'asNeeded';
  return [
    ...occasions.sort((a, b) => (a.value < b.value ? -1 : 1)),
    { value: EXTRA, label: isAsNeeded ? 'As needed' : 'Extra dose' },
  ];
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
