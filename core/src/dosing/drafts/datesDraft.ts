// The small forms that pause, resume, end or reopen a plan, and the plan that each makes.
import {
  checkWith,
  field,
  refusal,
  type Checked,
  type FieldMessages,
  type PlanFields,
  type PlanPause,
} from '../../records';
import { addDays, formatDay, isDay, LAST_DAY } from '../../time';
import { checkPlan } from './checkPlan';
import { firstLaterStep, settleLaterSteps } from '../edits';
import { laterStepsProblems, type LaterStep, type LaterStepsDraft } from './laterSteps';
import {
  endPlanOn,
  gapBefore,
  pausePlan,
  removePause,
  withEnd,
  withoutEnding,
  withoutStrayReason,
} from '../lifecycle';
import { calendarDay, storedDay } from '../planClock';
import { lastDayOf, latestDay, pauseOn, planStatus } from '../steps';
import type { TreatmentPlan } from '../types';

/** Each action's date, and its optional second date. */
export const DATE_ACTIONS = {
  pause: { first: 'First paused day', second: 'Last paused day' },
  resume: { first: 'Resume on', second: undefined },
  end: { first: 'Last day', second: undefined },
  reopen: { first: 'Reopen from', second: 'End date' },
} as const;

export type DateAction = keyof typeof DATE_ACTIONS;

export interface DatesEdit {
  action: DateAction;
  plan: TreatmentPlan;
  /** The saved pause that is being edited or resumed. */
  pause?: PlanPause;
}

export interface DatesDraft extends LaterStepsDraft {
  first: string;
  second: string;
  endReason: string;
}

/** The pause that a resume would end. It outlasts the planned end, since a shift can move that too. */
export function resumablePause(plan: TreatmentPlan, today: string): PlanPause | undefined {
  return plan.status === 'ended' || (plan.stopDate ?? today) < today ? undefined : pauseOn(plan, today);
}

/** Whether it was stopped short of its planned end, which a reopening then returns to. */
function hasDaysLeft(plan: TreatmentPlan): boolean {
  const last = lastDayOf(plan);
  return !!plan.endDate && !!last && storedDay(plan, addDays(last, 1)) <= plan.endDate;
}

export function secondDateLabel({ action, plan }: DatesEdit): string | undefined {
  return action === 'reopen' && hasDaysLeft(plan) ? undefined : DATE_ACTIONS[action].second;
}

export function datesDraft(
  { action, plan, pause }: DatesEdit,
  today: string,
  hasLogToday: boolean,
): DatesDraft {
  // A pause with no end has not been asked about the later steps yet.
  const laterChoice = pause?.until ? (pause.shifts ? 'shift' : 'keep') : undefined;
  const carriesOn = action === 'reopen' || (action === 'resume' && planStatus(plan, today) === 'ended');
  const endReason = carriesOn ? '' : (plan.endReason ?? '');
  const draft: DatesDraft = { first: today, second: '', endReason, laterChoice, laterDate: '' };
  if (action === 'reopen') {
    return plan.endDate && calendarDay(plan, plan.endDate) === today ? { ...draft, second: today } : draft;
  }
  if (action !== 'pause') return draft;
  if (pause) return { ...draft, first: pause.from, second: pause.until ?? '' };
  // A pause from today would turn today's logs into extra doses.
  return { ...draft, first: latestDay(plan.startDate, addDays(today, hasLogToday ? 1 : 0)) };
}

/** The pause that the form makes, and the plan that it is laid over. */
function pausing(
  { first, second }: DatesDraft,
  { action, plan, pause }: DatesEdit,
): { base: PlanFields; made?: PlanPause } {
  if (action === 'reopen') {
    const open = withoutEnding(plan, first);
    return { base: hasDaysLeft(plan) ? open : withEnd(open), made: gapBefore(plan, first) };
  }
  const base = pause ? removePause(plan, pause) : plan;
  if (action === 'pause') return { base, made: { from: first, until: second || undefined } };
  return { base, made: pause && { from: pause.from, until: addDays(first, -1) } };
}

export function laterStepFor(draft: DatesDraft, edit: DatesEdit): LaterStep | undefined {
  if (!isDay(draft.first)) return undefined;
  const { base, made } = pausing(draft, edit);
  if (!made?.until || made.until < made.from) return undefined;
  const later = firstLaterStep(base, storedDay(base, made.from));
  return (
    later && { kind: later.kind, date: calendarDay(base, later.date), choices: ['keep', 'shift', 'drop'] }
  );
}

function firstDateProblem(draft: DatesDraft, edit: DatesEdit): string | undefined {
  const { action, plan, pause } = edit;
  const checked = checkWith(field.day(DATE_ACTIONS[action].first), draft.first);
  if (!checked.ok) return checked.message;
  if (action === 'resume' && pause && draft.first < pause.from) {
    return `It cannot resume before the pause began, on ${formatDay(pause.from)}.`;
  }
  if (action !== 'pause' || draft.first === pause?.from) return undefined;
  if (draft.first < plan.startDate)
    return `A pause cannot begin before the start, ${formatDay(plan.startDate)}.`;
  const last = lastDayOf(pausing(draft, edit).base);
  return last && draft.first > last
    ? `A pause cannot begin after the last day, ${formatDay(last)}.`
    : undefined;
}

function dateProblems(draft: DatesDraft, edit: DatesEdit): FieldMessages {
  const first = firstDateProblem(draft, edit);
  if (first) return { first };
  const label = secondDateLabel(edit);
  if (!label || !draft.second) return {};
  const second = checkWith(field.day(label), draft.second);
  if (!second.ok) return { second: second.message };
  return draft.second < draft.first ? { second: `${label} cannot be before ${formatDay(draft.first)}.` } : {};
}

function pausedPlan(draft: DatesDraft, edit: DatesEdit): Checked<PlanFields> {
  const { base, made } = pausing(draft, edit);
  if (!made || (made.until ?? LAST_DAY) < made.from) return { ok: true, value: base };
  const since = storedDay(base, made.from);
  // Until its end is known, a pause keeps the later steps waiting.
  const choice = firstLaterStep(base, since) && (made.until ? draft.laterChoice : 'shift');
  const shifts = choice === 'shift';
  const clash = base.pauses?.find(
    (other) =>
      !!other.shifts !== shifts &&
      other.from <= (made.until ?? LAST_DAY) &&
      made.from <= (other.until ?? LAST_DAY),
  );
  if (clash)
    return refusal({
      first: `This overlaps the pause from ${formatDay(clash.from)}. Edit that one under Changes.`,
    });
  const settled =
    choice === 'drop' ? settleLaterSteps({ ...base, stopDate: undefined }, since, { choice }) : base;
  return { ok: true, value: pausePlan(settled, shifts ? { ...made, shifts } : made) };
}

function editedPlan(draft: DatesDraft, edit: DatesEdit): Checked<PlanFields> {
  if (edit.action === 'end') return { ok: true, value: endPlanOn(edit.plan, draft.first) };
  const paused = pausedPlan(draft, edit);
  if (!paused.ok || edit.action !== 'reopen') return paused;
  if (!hasDaysLeft(edit.plan)) return { ok: true, value: withEnd(paused.value, draft.second || undefined) };
  const last = lastDayOf(paused.value);
  return last && last < draft.first
    ? refusal({
        laterChoice: `Kept as it is, the plan ended on ${formatDay(last)}, so there is nothing to reopen.`,
      })
    : paused;
}

export function planFromDates(draft: DatesDraft, edit: DatesEdit): Checked<PlanFields> {
  const problems = { ...laterStepsProblems(draft, laterStepFor(draft, edit)), ...dateProblems(draft, edit) };
  if (Object.keys(problems).length > 0) return refusal(problems);
  const edited = editedPlan(draft, edit);
  if (!edited.ok) return edited;
  const checked = checkPlan(withoutStrayReason({ ...edited.value, endReason: draft.endReason }));
  return checked.ok || checked.fields.endReason ? checked : refusal({ first: checked.message });
}
