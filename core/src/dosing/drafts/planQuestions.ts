// The plan form's values, and what it must ask about them. The form shows calendar days; edits work on stored ones.
import type { Medicine } from '../../medications';
import { sharesRhythm, type PlanFields } from '../../records';
import { addDays, daysBetween, isDay } from '../../time';
import { altersSchedule, firstLaterStep } from '../edits';
import type { LaterStep, LaterStepsDraft } from './laterSteps';
import { withEnd } from '../lifecycle';
import { calendarDay, isHeld, storedDay } from '../planClock';
import { patternOf, readRegimen, type RegimenDraft } from './regimenDraft';
import { isEveryDay } from '../schedule';
import { earliestDay, endOf, latestDay, stepsOf, storedSteps, type Step } from '../steps';
import type { TreatmentPlan } from '../types';

export type SavedPlanEdit =
  { kind: 'change'; plan: TreatmentPlan } | { kind: 'correction'; plan: TreatmentPlan; index: number };

export type PlanEdit = { kind: 'new' } | SavedPlanEdit;

export interface PlanDraft extends RegimenDraft, LaterStepsDraft {
  medicine?: Medicine;
  /** Of a medicine that is not in the list. Absent: the medicine's own. */
  form?: Medicine['form'];
  /** The start of a new plan, or of the step that is being changed or corrected. */
  from: string;
  /** "Next dose on". Blank: the rhythm carries on, or a new one counts from `from`. */
  anchor: string;
  endDate: string;
  /** Of a new plan. An edit to the regimen leaves the saved note alone. */
  note: string;
  /** Whether other steps take on this one's new schedule. */
  carry: boolean;
}

/** A single infusion has no earlier days to leave alone, so a change moves it, as a correction does. */
export function editInEffect(edit: PlanEdit): PlanEdit {
  const isSingle =
    edit.kind === 'change' && edit.plan.scheduleType === 'oneOffInfusion' && !edit.plan.changes?.length;
  return isSingle ? { kind: 'correction', plan: edit.plan, index: 0 } : edit;
}

/** What a correction's End date opens with. */
export function shownEnd(plan: TreatmentPlan): string {
  const end = endOf(plan);
  return end ? latestDay(plan.startDate, end) : '';
}

/** The stored step that a change from that calendar day starts from. */
export function stepChangedOn(plan: TreatmentPlan, day: string): Step {
  const steps = storedSteps(plan);
  const stored = storedDay(plan, day);
  return steps.filter(({ from }) => from <= stored).pop() ?? steps[0];
}

interface StoredEdit {
  /** With the end that the form shows as its only end. */
  plan: PlanFields;
  /** To put back if the edit leaves that end alone. */
  ending: Pick<PlanFields, 'endDate' | 'stopDate'>;
  edited: Step;
  from: string;
}

export function storedEdit(draft: PlanDraft, edit: SavedPlanEdit): StoredEdit {
  const isCorrection = edit.kind === 'correction';
  const hasNewEnd =
    isCorrection && draft.endDate !== shownEnd(edit.plan) && (!draft.endDate || isDay(draft.endDate));
  const plan = hasNewEnd ? withEnd(edit.plan, draft.endDate || undefined) : edit.plan;
  const { endDate, stopDate } = plan;
  const steps = storedSteps(plan);
  return {
    plan: stopDate
      ? { ...plan, endDate: earliestDay(endDate, storedDay(plan, stopDate)), stopDate: undefined }
      : plan,
    ending: { endDate, stopDate },
    edited: isCorrection ? (steps[edit.index] ?? steps[0]) : stepChangedOn(plan, draft.from),
    from: storedDay(plan, draft.from),
  };
}

function laterStepOf(
  draft: PlanDraft,
  edit: SavedPlanEdit,
  { plan, edited, from }: StoredEdit,
): LaterStep | undefined {
  const isChange = edit.kind === 'change';
  if (!isChange && from === edited.from) return undefined;
  const later = firstLaterStep(plan, isChange ? from : edited.from, edited.index);
  // A new End date has already answered it.
  if (!later || (!isChange && later.kind === 'end' && draft.endDate !== shownEnd(edit.plan)))
    return undefined;
  const to = calendarDay(plan, addDays(later.date, isChange ? 0 : daysBetween(edited.from, from)));
  return {
    kind: later.kind,
    date: calendarDay(plan, later.date),
    move: to ? { since: draft.from, to } : undefined,
    choices: to ? ['keep', 'shift', 'drop'] : ['keep', 'drop'],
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
  /** The step's date is in a shifting pause, so it starts with the first day after. */
  startsAfterPause: boolean;
  carry: boolean;
}

export function planQuestions(draft: PlanDraft, opened: PlanEdit): PlanQuestions {
  const edit = editInEffect(opened);
  const { regimen } = readRegimen(draft);
  const isTaper = patternOf(draft) === 'taper';
  const endDate =
    edit.kind !== 'change' && !isTaper && (draft.scheduleType !== 'oneOffInfusion' || !!draft.endDate);
  if (edit.kind === 'new' || !isDay(draft.from)) {
    return { firstDay: draft.from, endDate, replacesLater: false, startsAfterPause: false, carry: false };
  }
  const stored = storedEdit(draft, edit);
  const { plan, edited } = stored;
  const isChange = edit.kind === 'change';
  const isFirst = isChange ? stored.from <= plan.startDate : edited.index === 0;
  const previousAt = isChange ? edited.index : edited.index - 1;
  const previous = stepsOf(plan)[previousAt] ?? storedSteps(plan)[previousAt] ?? edited;
  const carriesOn = !isFirst && sharesRhythm(previous.regimen, regimen);
  const isPlain = carriesOn && isEveryDay(regimen) && !regimen.alternateDose && !draft.anchor;
  const hasRhythm = regimen.scheduleType !== 'asNeeded' && !isPlain;
  const later = laterStepOf(draft, edit, stored);
  const hasOthers = isChange
    ? later?.kind === 'step' && draft.laterChoice !== 'drop'
    : !!plan.changes?.length;
  const correctsUnit = !isChange && regimen.unit !== edited.regimen.unit;
  return {
    rhythm: isFirst || !hasRhythm ? undefined : carriesOn ? 'same' : 'new',
    firstDay: draft.anchor || (carriesOn ? previous.anchor : draft.from),
    endDate,
    later: isTaper ? undefined : later,
    replacesLater: !!later && isTaper,
    startsAfterPause: !isFirst && isHeld(plan, draft.from),
    carry: hasOthers && !isTaper && (correctsUnit || altersSchedule(edited.regimen, regimen)),
  };
}
