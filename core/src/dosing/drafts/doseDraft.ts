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
import { countOf, dayOf, daysBetween, formatDay, isInstant, localDay, toInstant } from '../../time';
import { occasionOf, untakenMoment } from '../agenda';
import { amountAsTyped, parseOptionalAmount } from '../amounts';
import { doseInstant } from '../dueDoses';
import { checkLogAgainstPlan } from '../logs';
import { recentDays } from '../nearby';
import { lastDayOf, stepOn } from '../steps';
import type { DoseLog, PlannedDose, TreatmentPlan } from '../types';
import {
  doseOfOccasion,
  EXTRA,
  likelyDose,
  MOST_DAYS_FROM_DOSE,
  occasionOfLog,
  scheduleOf,
} from './occasions';

// Last night's dose, logged soon after midnight, has just been taken.
const STILL_CURRENT_MS = 6 * 60 * 60 * 1000;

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

/** What the form opened on. None of it changes while the form is open, so no choice moves under the user's finger. */
export interface DoseFormOpening {
  day: string;
  now: Date;
  logs: readonly DoseLog[];
  planId?: string;
  /** The occasion that a link named. Absent, the form offers the likeliest. */
  occasion?: string;
  edited?: DoseLog;
}

/** The amount that the plan gives for the dose, or for an extra dose none, unless the plan is as needed. */
function plannedAmount(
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

function firstOccasion(plan: TreatmentPlan | undefined, opening: DoseFormOpening): string {
  const { day, now, logs, occasion, edited } = opening;
  if (edited) return occasionOfLog(edited);
  if (!plan || occasion !== undefined) return occasion ?? '';
  const dose = likelyDose(plan, logs, now);
  if (dose) return occasionOf(dose);
  return stepOn(plan, day).regimen.scheduleType === 'asNeeded' ? EXTRA : '';
}

/** Empty for an extra dose on an earlier day, whose time only the user knows. */
function likelyTime(dose: PlannedDose | undefined, isTaken: boolean, { day, now }: DoseFormOpening): string {
  const today = localDay(now);
  if (!dose) return day < today ? '' : toInstant(now);
  if (!isTaken) return toInstant(untakenMoment(dose, now));
  const due = doseInstant(dose.date, dose.time);
  return toInstant(dose.date >= today || now.getTime() - due.getTime() <= STILL_CURRENT_MS ? now : due);
}

/** The form's values: what the user touched, then what an edited log says, then what follows from the chosen dose. */
export function doseDraft(
  plans: readonly TreatmentPlan[],
  opening: DoseFormOpening,
  touched: Partial<DoseDraft>,
): DoseDraft {
  const { edited, logs } = opening;
  const { planId = opening.planId ?? '', status = edited?.status ?? 'taken' } = touched;
  const plan = plans.find(({ id }) => id === planId);
  const occasion = touched.occasion ?? firstOccasion(plan, opening);
  const dose = plan && doseOfOccasion(plan, logs, occasion, edited);
  const isTaken = status === 'taken';
  const given = edited?.status === 'taken' ? edited : undefined;
  // The time on a dose that was not taken only says which dose it was.
  const keepsTime = edited && (given ? isTaken : !isTaken && occasion === occasionOfLog(edited));
  const at = touched.at ?? (keepsTime ? edited.at : likelyTime(dose, isTaken, opening));
  const planned = plan && plannedAmount(plan, dose, isInstant(at) ? dayOf(at) : opening.day);
  return {
    planId,
    occasion,
    status,
    at,
    amount: given ? amountAsTyped(given.amount) : (planned?.amount ?? ''),
    unit: given?.unit ?? planned?.unit ?? '',
    injectionSite: edited?.injectionSite ?? '',
    infusionLocation: edited?.infusionLocation,
    note: edited?.note ?? '',
    ...touched,
  };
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

/** What a log may not say. The server accepts these, since a stored log can outlive the schedule that it fitted. */
function misfits(
  log: Pick<DoseLog, 'status' | 'at' | 'amount' | 'scheduledDate'>,
  plan: TreatmentPlan,
): FieldMessages {
  const { status, at, amount, scheduledDate } = log;
  const found: FieldMessages = {};
  if (status === 'taken' && amount === undefined) found.amount = 'Amount is required.';
  if (status !== 'taken' && !scheduledDate)
    found.status = 'Only a dose that was due can be missed or skipped.';
  if (!isInstant(at)) return found;
  if (!scheduledDate && dayOf(at) < plan.startDate)
    found.at = `This treatment began on ${formatDay(plan.startDate)}. Check the date, or correct the treatment's start date.`;
  if (scheduledDate && Math.abs(daysBetween(scheduledDate, dayOf(at))) > MOST_DAYS_FROM_DOSE)
    found.at = `That is more than ${countOf(MOST_DAYS_FROM_DOSE, 'day')} from the dose due on ${formatDay(scheduledDate)}. Check the date, and which dose this is.`;
  return found;
}

/** An edit is refused only for what it brings in, so that a note can be added to any stored log. */
function newMisfits(
  log: Parameters<typeof misfits>[0],
  plan: TreatmentPlan,
  edited?: DoseLog,
): FieldMessages {
  const before = edited ? misfits(edited, plan) : {};
  const isOld = (field: string): boolean => field in before && (field !== 'at' || log.at === edited?.at);
  return Object.fromEntries(Object.entries(misfits(log, plan)).filter(([field]) => !isOld(field)));
}

export function logFromDraft(
  draft: DoseDraft,
  plan: TreatmentPlan | undefined,
  now: Date,
  edited?: DoseLog,
): Checked<DoseLogFields> {
  if (!plan) return refusal({ planId: 'Choose a treatment.' });
  const isTaken = draft.status === 'taken';
  const amount = parseOptionalAmount(isTaken ? draft.amount : '');
  const { date: scheduledDate, time: scheduledTime } = scheduleOf(draft.occasion) ?? {};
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
  const messages = {
    ...(draft.occasion && newMisfits({ ...fields, at: draft.at }, plan, edited)),
    ...(!fitted.ok && fitted.fields),
    ...typed,
  };
  return Object.keys(messages).length > 0 ? refusal(messages) : fitted;
}
