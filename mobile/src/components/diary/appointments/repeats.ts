import { MOST_WEEKLY_APPOINTMENTS, repeatWeekly, typedWholeNumber } from '@symptom-diary/core/entries';
import type { FieldsOf } from '@symptom-diary/core/records';
import { addDays, dayOf, formatLongDay, isInstant } from '@symptom-diary/core/time';
import { showUndoable } from '@/components/common/showUndoable';
import { applyEdits, newId } from '@/stores/diary';
import type { SavedAppointment } from './saved';

export const WEEKS_REFUSAL = `Number of weeks must be a whole number from 2 to ${MOST_WEEKLY_APPOINTMENTS}.`;

/** Undefined unless that many can be booked. */
export function typedWeeks(text: string): number | undefined {
  const weeks = typedWholeNumber(text) ?? NaN;
  return weeks >= 2 && weeks <= MOST_WEEKLY_APPOINTMENTS ? weeks : undefined;
}

export function describeRepeats(at: string, weeks: number | undefined): string {
  if (!weeks || !isInstant(at)) return 'Counting the first.';
  return `${weeks} appointments. The last is on ${formatLongDay(addDays(dayOf(at), (weeks - 1) * 7))}.`;
}

/** Each is an appointment of its own, to be moved or deleted alone. */
export async function saveWeekly(
  first: FieldsOf<'appointments'>,
  firstId: string,
  weeks: number,
): Promise<SavedAppointment[]> {
  const edits = repeatWeekly(first, weeks).map((fields, week) => ({
    collection: 'appointments' as const,
    id: week === 0 ? firstId : newId(),
    fields,
  }));
  const applied = await applyEdits(edits);
  showUndoable(`${weeks} appointments saved`, applied);
  return edits.map(({ id, fields }) => ({ ...fields, id }));
}
