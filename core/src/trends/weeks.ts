import { addDays, daysBetween, weekdayOf, type DayRange } from '../time';

/** The Monday of the day's ISO week. */
export function weekStart(day: string): string {
  return addDays(day, 1 - weekdayOf(day));
}

/** `2026-W53`. An ISO week belongs to the year that holds its Thursday. */
export function isoWeek(day: string): string {
  const thursday = addDays(weekStart(day), 3);
  const year = thursday.slice(0, 4);
  const week = Math.floor(daysBetween(`${year}-01-01`, thursday) / 7) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}

/** The range, widened to run from a Monday to a Sunday. */
export function wholeWeeks({ from, to }: DayRange): DayRange {
  return { from: weekStart(from), to: addDays(weekStart(to), 6) };
}
