import { BLEEDING_COLLECTIONS } from '@symptom-diary/core/entries';
import { addMonths, daysOfMonth, monthOf } from '@symptom-diary/core/time';
import { useToday } from './clock';

export const CLEAR_DAY_COLLECTIONS = [...BLEEDING_COLLECTIONS, 'events'] as const;

/** From this day on, a launch has read every entry. */
export function useStartOfLastMonth(): string {
  return daysOfMonth(addMonths(monthOf(useToday()), -1)).from;
}
