// The plan that the plan form's values make. Refusals come from the schema that the server runs.
import {
  checkWith,
  field,
  planSchema,
  refusal,
  type Checked,
  type FieldMessages,
  type PlanFields,
} from '../../records';
import { daysBetween, formatDay, isDay, weekdayName, weekdayOf } from '../../time';
import { checkPlan } from './checkPlan';
import { changeFrom, correctStep, settleLaterSteps, taperFrom, type NewStep } from '../edits';
import { laterStepsProblems, readLaterSteps } from './laterSteps';
import { withoutStrayReason } from '../lifecycle';
import { storedDay } from '../planClock';
import { chosenMedicine, correctionDraft } from './planDefaults';
import {
  editInEffect,
  planQuestions,
  storedEdit,
  type PlanDraft,
  type PlanEdit,
  type PlanQuestions,
  type SavedPlanEdit,
} from './planQuestions';
import { readRegimen } from './regimenDraft';
import { lastDayOf, storedSteps } from '../steps';

export const NO_MEDICINE_CHOSEN = 'Choose a medicine from the list, or type its name and tap “Use”.';

function anchorProblem(
  { anchor, from, scheduleType, weekdays }: PlanDraft,
  edit: PlanEdit,
): string | undefined {
  const checked = checkWith(field.day('Next dose on'), anchor);
  if (!checked.ok) return checked.message;
  if (edit.kind === 'change' && anchor < from)
    return 'The next dose cannot be before the date of the change.';
  const weekday = weekdayOf(anchor);
  if (scheduleType !== 'weekly' || !weekdays || weekdays.includes(weekday)) return undefined;
  // A saved step may count from any weekday, and a correction that leaves that alone is no place to object.
  const saved = edit.kind === 'correction' && correctionDraft(edit.plan, edit.index);
  if (saved && saved.anchor && daysBetween(saved.from, saved.anchor) === daysBetween(from, anchor))
    return undefined;
  return `${formatDay(anchor)} is a ${weekdayName(weekday)}. Tick that weekday, or choose another date.`;
}

function fromProblem({ from }: PlanDraft, edit: SavedPlanEdit): string | undefined {
  const { plan } = edit;
  if (edit.kind === 'correction') {
    const passed =
      edit.index === 0 &&
      from > plan.startDate &&
      plan.pauses?.find((pause) => pause.shifts && pause.from < from);
    return passed
      ? `A pause begins before this, on ${formatDay(passed.from)}. Edit or remove it first.`
      : undefined;
  }
  if (from < plan.startDate) return `A change cannot be before the start, ${formatDay(plan.startDate)}.`;
  const last = lastDayOf(plan);
  return last && from > last ? `A change cannot be after the last day, ${formatDay(last)}.` : undefined;
}

function dateProblems(draft: PlanDraft, edit: PlanEdit, questions: PlanQuestions): FieldMessages {
  const anchor = questions.rhythm && draft.anchor && anchorProblem(draft, edit);
  const from = edit.kind !== 'new' && fromProblem(draft, edit);
  return { ...laterStepsProblems(draft, questions.later), ...(anchor && { anchor }), ...(from && { from }) };
}

function newPlan(draft: PlanDraft, alone: PlanFields): PlanFields {
  const { regimen, taper } = readRegimen(draft);
  return taper ? taperFrom(alone, { regimen, from: draft.from }, taper) : alone;
}

function editedPlan(draft: PlanDraft, edit: SavedPlanEdit, questions: PlanQuestions): PlanFields {
  const { regimen, taper } = readRegimen(draft);
  const { plan, ending, from, edited } = storedEdit(draft, edit);
  const anchor = questions.rhythm && draft.anchor ? storedDay(plan, draft.anchor) : undefined;
  const step: NewStep = { regimen, from, anchor };
  const answer = readLaterSteps(draft, questions.later);
  const later = answer.choice === 'shift' ? { ...answer, to: storedDay(plan, answer.to) } : answer;
  const carry = questions.carry && draft.carry;
  let result: PlanFields;
  if (edit.kind === 'correction') {
    const settled = settleLaterSteps(plan, edited.from, later, edited.index);
    result = correctStep({ ...settled, ...chosenMedicine(draft) }, edited.index, step, carry);
  } else {
    result = taper ? taperFrom(plan, step, taper) : changeFrom(plan, step, later, carry);
  }
  return result.endDate === plan.endDate && !taper ? { ...result, ...ending } : result;
}

function isReached(plan: PlanFields, index: number): boolean {
  const { from = plan.startDate } = storedSteps(plan)[index] ?? {};
  return from <= (plan.endDate ?? from);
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

export function planFromDraft(draft: PlanDraft, opened: PlanEdit): Checked<PlanFields> {
  const edit = editInEffect(opened);
  const questions = planQuestions(draft, edit);
  const { regimen, problems } = readRegimen(draft);
  const isLaterStep = edit.kind === 'correction' && edit.index > 0;
  // Checked first as a plan by itself, so that each message names a field of the form.
  const alone = checkWith(planSchema, {
    ...regimen,
    ...chosenMedicine(draft),
    startDate:
      edit.kind === 'correction' && (isLaterStep || questions.later) && isDay(draft.from)
        ? edit.plan.startDate
        : draft.from,
    endDate: (questions.endDate && draft.endDate) || undefined,
    note: draft.note,
  });
  if (!chosenMedicine(draft)) problems.medicine = NO_MEDICINE_CHOSEN;
  const found = { ...dateProblems(draft, edit, questions), ...byFormField(alone), ...problems };
  if (!alone.ok || Object.keys(found).length > 0) return refusal(found);
  const checked = checkPlan(
    edit.kind === 'new'
      ? newPlan(draft, alone.value)
      : withoutStrayReason(editedPlan(draft, edit, questions)),
  );
  if (!checked.ok) return refusal(byFormField(checked));
  if (isLaterStep && questions.later && !isReached(checked.value, edit.index)) {
    return refusal({
      from: 'This step would start after the last day. Shift the end date, or choose an earlier day.',
    });
  }
  return checked;
}
