// The question that a change, a pause or a resume asks about the steps after it.
import { checkWith, field, type FieldMessages } from '../../records';
import { formatDay } from '../../time';
import type { LaterSteps } from '../edits';

export const LATER_STEP_CHOICES = { keep: 'Keep', shift: 'Shift', drop: 'Drop' } as const;

/** The first of the steps in question, which is the end date when no change comes before it. */
export interface LaterStep {
  kind: 'step' | 'end';
  /** Absent while it waits behind a pause with no end. */
  date?: string;
  /** Absent where a shift takes no date, because it is by the length of a pause. */
  move?: {
    /** The day of the edit, which a shift must stay after. */
    since: string;
    /** Where a shift puts it until the user names another day. */
    to: string;
  };
  choices: LaterSteps['choice'][];
}

export interface LaterStepsDraft {
  laterChoice?: LaterSteps['choice'];
  laterDate: string;
}

export function readLaterSteps(
  { laterChoice = 'keep', laterDate }: LaterStepsDraft,
  later?: LaterStep,
): LaterSteps {
  if (!later) return { choice: 'keep' };
  if (laterChoice !== 'shift') return { choice: laterChoice };
  return later.move ? { choice: 'shift', to: laterDate || later.move.to } : { choice: 'keep' };
}

export function laterStepsProblems(draft: LaterStepsDraft, later?: LaterStep): FieldMessages {
  if (!later) return {};
  if (!draft.laterChoice || !later.choices.includes(draft.laterChoice)) {
    return {
      laterChoice: `Choose what happens to the ${later.kind === 'end' ? 'end date' : 'later steps'}.`,
    };
  }
  const read = readLaterSteps(draft, later);
  if (read.choice !== 'shift' || !later.move) return {};
  const { since } = later.move;
  const checked = checkWith(field.day('The new date'), read.to);
  if (!checked.ok) return { laterDate: checked.message };
  if (later.kind === 'end') {
    return read.to < since ? { laterDate: `The last day cannot be before ${formatDay(since)}.` } : {};
  }
  return read.to <= since ? { laterDate: `The next step must start after ${formatDay(since)}.` } : {};
}
