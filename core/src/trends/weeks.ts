import { addDays, weekdayOf, type DayRange } from '../time';

/** The Monday of the day's ISO week. */
export function weekStart(day: string): string {
  return addDays(day, 1 - weekdayOf(day));
}

/** The range, widened to run from a Monday to a Sunday. */
export function wholeWeeks({ from, to }: DayRange): DayRange {
  return { from: weekStart(from), to: addDays(weekStart(to), 6) };
}
