// The plan form's values, and the plan that they make. Refusals come from the schema that the server runs.
import { findMedication, USUAL_ROUTES, type Medicine } from '../../medications';
import {
  checkWith,
  field,
  planSchema,
  refusal,
  sharesRhythm,
  type Checked,
  type FieldMessages,
  type PlanFields,
} from '../../records';
import { addDays, daysBetween, formatDay, isDay } from '../../time';
import { checkPlan } from './checkPlan';
import {
  altersSchedule,
  changeFrom,
  correctStep,
  firstLaterStep,
  settleLaterSteps,
  taperFrom,
  withoutChangeOn,
  type NewStep,
} from '../edits';
import { laterStepsProblems, readLaterSteps, type LaterStep, type LaterStepsDraft } from './laterSteps';
import { patternOf, readRegimen, regimenDraft, type RegimenDraft } from './regimenDraft';
import { isEveryDay } from '../schedule';
import { lastDayOf, latestDay, stepOn, stepsOf, type Step } from '../steps';
import type { TreatmentPlan } from '../types';

export type PlanEdit =
  | { kind: 'new' }
  | { kind: 'change'; plan: TreatmentPlan }
  | { kind: 'correction'; plan: TreatmentPlan; index: number };

export interface PlanDraft extends RegimenDraft, LaterStepsDraft {
  medicine?: Medicine;
  /** The start of a new plan, or of the step that is being changed or corrected. */
  from: string;
  /** "Next dose on". Blank: the rhythm carries on, or a new one counts from `from`. */
  anchor: string;
  endDate: string;
  /** Whether other steps take on this one's new schedule. */
  carry: boolean;
}

const UNANSWERED = { anchor: '', endDate: '', carry: true, laterChoice: undefined, laterDate: '' };

export function newPlanDraft(today: string): PlanDraft {
  const blank = regimenDraft({ unit: '', route: '', scheduleType: 'daily', times: [] });
  return { ...blank, ...UNANSWERED, pattern: 'same', from: today };
}

/** The unit and route that go with a medicine. The list holds no amounts. */
export function medicineDefaults(medicine: Medicine): Pick<PlanDraft, 'medicine' | 'unit' | 'route'> {
  const listed = findMedication(medicine.medicationCode);
  return {
    medicine,
    unit: listed?.defaultUnit ?? 'mg',
    route: listed?.defaultRoute ?? USUAL_ROUTES[medicine.form ?? 'oral'],
  };
}

function medicineOf({ medicationCode, customName, form, chemblId }: Medicine = {}): Medicine {
  return { medicationCode, customName, form, chemblId };
}

/** The same medicine and schedule from today. The amounts start empty, as in any new plan. */
export function startAgainDraft(plan: TreatmentPlan, today: string): PlanDraft {
  const draft = regimenDraft(stepOn(plan, today).regimen);
  const exceptions = draft.exceptions.map((exception) => ({ ...exception, dose: '' }));
  return {
    ...draft,
    ...UNANSWERED,
    medicine: medicineOf(plan),
    from: today,
    dose: '',
    alternateDose: '',
    exceptions,
  };
}

/** Today is offered unless it already has a log, which a change from today would seem to contradict. */
export function changeDraft(plan: TreatmentPlan, today: string, hasLogToday: boolean): PlanDraft {
  const from = latestDay(plan.startDate, hasLogToday ? addDays(today, 1) : today);
  return { ...regimenDraft(stepOn(plan, from).regimen), ...UNANSWERED, medicine: medicineOf(plan), from };
}

function stepAt(plan: TreatmentPlan, index: number): Step {
  const steps = stepsOf(plan);
  return steps[index] ?? steps[0];
}

export function correctionDraft(plan: TreatmentPlan, index: number): PlanDraft {
  const { regimen, from } = stepAt(plan, index);
  return {
    ...regimenDraft(regimen),
    ...UNANSWERED,
    medicine: medicineOf(plan),
    from,
    anchor: plan.changes?.[index - 1]?.anchor ?? '',
    endDate: plan.endDate ?? '',
  };
}

/** What the form must ask, given what has been entered so far. */
export interface PlanQuestions {
  /** `new`: the rhythm starts afresh. `same`: it carries on unless a date is given. */
  rhythm?: 'new' | 'same';
  /** The day whose weekday a weekly plan takes when none is chosen. */
  firstDay: string;
  endDate: boolean;
  later?: LaterStep;
  /** A taper is about to take the place of later steps. */
  replacesLater: boolean;
  carry: boolean;
}

export function planQuestions(draft: PlanDraft, edit: PlanEdit): PlanQuestions {
  const { regimen } = readRegimen(draft);
  const isTaper = patternOf(draft) === 'taper';
  const endDate =
    edit.kind !== 'change' && !isTaper && (draft.scheduleType !== 'oneOffInfusion' || !!draft.endDate);
  if (edit.kind === 'new' || !isDay(draft.from)) {
    return { firstDay: draft.from, endDate, replacesLater: false, carry: false };
  }
  const { plan } = edit;
  const isChange = edit.kind === 'change';
  const edited = isChange ? stepOn(plan, draft.from) : stepAt(plan, edit.index);
  const isFirst = isChange ? draft.from <= plan.startDate : edit.index === 0;
  const previous = isChange ? edited : stepAt(plan, edit.index - 1);
  const carriesOn = !isFirst && sharesRhythm(previous.regimen, regimen);
  const isPlain = carriesOn && isEveryDay(regimen) && !regimen.alternateDose && !draft.anchor;
  const hasRhythm = regimen.scheduleType !== 'asNeeded' && !isPlain;
  const movesNext = !isChange && draft.from !== edited.from && edited.nextFrom;
  const since = isChange ? draft.from : movesNext;
  const later = since ? firstLaterStep(isChange ? withoutChangeOn(plan, since) : plan, since) : undefined;
  const hasOthers = isChange
    ? later?.kind === 'step' && draft.laterChoice !== 'drop'
    : !!plan.changes?.length;
  return {
    rhythm: isFirst || !hasRhythm ? undefined : carriesOn ? 'same' : 'new',
    firstDay: draft.anchor || (carriesOn ? previous.anchor : draft.from),
    endDate,
    later:
      later && !isTaper
        ? {
            ...later,
            since: draft.from,
            shifted: addDays(later.date, isChange ? 0 : daysBetween(edited.from, draft.from)),
          }
        : undefined,
    replacesLater: !!later && isTaper,
    carry: hasOthers && !isTaper && altersSchedule(edited.regimen, regimen),
  };
}

function dateProblems(draft: PlanDraft, edit: PlanEdit, questions: PlanQuestions): FieldMessages {
  const problems: FieldMessages = {};
  if (questions.rhythm && draft.anchor) {
    const checked = checkWith(field.day('Next dose on'), draft.anchor);
    if (!checked.ok) problems.anchor = checked.message;
    else if (edit.kind === 'change' && draft.anchor < draft.from)
      problems.anchor = 'The next dose cannot be before the date of the change.';
  }
  if (edit.kind === 'change') {
    const last = lastDayOf(edit.plan);
    if (draft.from < edit.plan.startDate)
      problems.from = `A change cannot be before the start, ${formatDay(edit.plan.startDate)}.`;
    else if (last && draft.from > last)
      problems.from = `A change cannot be after the last day, ${formatDay(last)}.`;
  }
  return { ...laterStepsProblems(draft, questions.later), ...problems };
}

function applyEdit(
  draft: PlanDraft,
  edit: PlanEdit,
  alone: PlanFields,
  questions: PlanQuestions,
): PlanFields {
  const { regimen, taper } = readRegimen(draft);
  const anchor = (questions.rhythm && draft.anchor) || undefined;
  const step: NewStep = { regimen, from: draft.from, anchor };
  const later = readLaterSteps(draft, questions.later);
  const carry = questions.carry && draft.carry;
  if (edit.kind === 'new') return taper ? taperFrom(alone, step, taper) : alone;
  if (edit.kind === 'change')
    return taper ? taperFrom(edit.plan, step, taper) : changeFrom(edit.plan, step, later, carry);
  const { endDate } = alone;
  // With another end date, the moment of "End now" no longer says when it ended.
  const ending =
    endDate === edit.plan.endDate ? {} : { endDate, status: 'active' as const, endedAt: undefined };
  const plan = { ...edit.plan, ...medicineOf(draft.medicine), ...ending };
  const settled = questions.later ? settleLaterSteps(plan, questions.later.date, later) : plan;
  return correctStep(settled, edit.index, step, carry);
}

/** From the schema's paths to the form's fields. */
function formField(path: string): string {
  if (/^(size|startDate|changes\.\d+\.from)$/.test(path)) return 'from';
  if (/^(medicationCode|customName)$/.test(path)) return 'medicine';
  return path.replace(/^cycle\./, '').replace(/^(times|amounts)\..*/, '$1');
}

function byFormField(checked: Checked<unknown>): FieldMessages {
  if (checked.ok) return {};
  return Object.fromEntries(Object.entries(checked.fields).map(([path, text]) => [formField(path), text]));
}

export function planFromDraft(draft: PlanDraft, edit: PlanEdit): Checked<PlanFields> {
  const questions = planQuestions(draft, edit);
  const { regimen, problems } = readRegimen(draft);
  const isLaterStep = edit.kind === 'correction' && edit.index > 0;
  // Checked first as a plan by itself, so that each message names a field of the form.
  const alone = checkWith(planSchema, {
    ...regimen,
    ...medicineOf(draft.medicine),
    startDate: isLaterStep && isDay(draft.from) ? edit.plan.startDate : draft.from,
    endDate: (questions.endDate && draft.endDate) || undefined,
  });
  const found = { ...dateProblems(draft, edit, questions), ...byFormField(alone), ...problems };
  if (!alone.ok || Object.keys(found).length > 0) return refusal(found);
  const checked = checkPlan(applyEdit(draft, edit, alone.value, questions));
  return checked.ok ? checked : refusal(byFormField(checked));
}
