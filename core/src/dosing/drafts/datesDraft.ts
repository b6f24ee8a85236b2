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
import { addDays, daysBetween, formatDay, isDay } from '../../time';
import { checkPlan } from './checkPlan';
import { firstLaterStep } from '../edits';
import { laterStepsProblems, readLaterSteps, type LaterStep, type LaterStepsDraft } from './laterSteps';
import { pausePlan, reopenPlan, resumePlan } from '../lifecycle';
import { pauseOn } from '../steps';
import type { TreatmentPlan } from '../types';

/** Each action's date, and its optional second date. */
export const DATE_ACTIONS = {
  pause: { first: 'First paused day', second: 'Last paused day' },
  resume: { first: 'Resume on', second: undefined },
  end: { first: 'Last day', second: undefined },
  reopen: { first: 'Reopen from', second: 'End date' },
} as const;

export type DateAction = keyof typeof DATE_ACTIONS;

export interface DatesDraft extends LaterStepsDraft {
  first: string;
  second: string;
}

/** The pause that a resume would end. It outlasts the end date, since a shift can move that too. */
export function resumablePause(plan: TreatmentPlan, today: string): PlanPause | undefined {
  return plan.status === 'ended' ? undefined : pauseOn(plan, today);
}

export function laterStepFor(
  action: DateAction,
  draft: DatesDraft,
  plan: TreatmentPlan,
  today: string,
): LaterStep | undefined {
  const resumed = action === 'resume' ? resumablePause(plan, today) : undefined;
  const from = resumed?.from ?? draft.first;
  const until = resumed && isDay(draft.first) ? addDays(draft.first, -1) : draft.second;
  if ((!resumed && action !== 'pause') || !isDay(from) || !isDay(until) || until < from) return undefined;
  const later = firstLaterStep(plan, from);
  // Moved by the length of the pause, every step keeps the days that it had left.
  const days = resumed?.until ? Math.max(0, daysBetween(resumed.until, until)) : daysBetween(from, until) + 1;
  return (
    later && {
      ...later,
      since: addDays(from, later.kind === 'step' ? -1 : 0),
      shifted: addDays(later.date, days),
    }
  );
}

function dateProblems(action: DateAction, draft: DatesDraft, pause?: PlanPause): FieldMessages {
  const labels = DATE_ACTIONS[action];
  const first = checkWith(field.day(labels.first), draft.first);
  if (!first.ok) return { first: first.message };
  if (pause && draft.first < pause.from) {
    return { first: `It cannot resume before the pause began, on ${formatDay(pause.from)}.` };
  }
  if (!labels.second || !draft.second) return {};
  const second = checkWith(field.day(labels.second), draft.second);
  if (!second.ok) return { second: second.message };
  return draft.second < draft.first
    ? { second: `${labels.second} cannot be before ${formatDay(draft.first)}.` }
    : {};
}

export function planFromDates(
  action: DateAction,
  draft: DatesDraft,
  plan: TreatmentPlan,
  today: string,
): Checked<PlanFields> {
  const pause = action === 'resume' ? resumablePause(plan, today) : undefined;
  const laterStep = laterStepFor(action, draft, plan, today);
  const problems = { ...laterStepsProblems(draft, laterStep), ...dateProblems(action, draft, pause) };
  if (Object.keys(problems).length > 0) return refusal(problems);
  const later = readLaterSteps(draft, laterStep);
  const second = draft.second || undefined;
  const edits: Record<DateAction, () => PlanFields> = {
    pause: () => pausePlan(plan, { from: draft.first, until: second }, later),
    resume: () => (pause ? resumePlan(plan, pause, draft.first, later) : plan),
    end: () => ({ ...plan, endDate: draft.first }),
    reopen: () => reopenPlan(plan, draft.first, second),
  };
  const checked = checkPlan(edits[action]());
  return checked.ok ? checked : refusal({ first: checked.message });
}
