// A partial date is as exact as someone remembers: `2021`, `2021-05` or `2021-05-03`.
import { daysOfMonth, isDay, type DayRange } from './days';
import { dayOf, timeOf } from './instants';
import { formatDay, formatInstant, formatMonth } from './wording';

/** Of a partial date or an instant. It orders and files a record, and is never shown. */
export function firstDayOf(when: string): string {
  return when && dayOf(when.length < 10 ? `${when}-01-01` : when);
}

export function isPartialDate(text: string): boolean {
  return /^\d{4}(-\d\d){0,2}$/.test(text) && isDay(firstDayOf(text));
}

export function daysOfPartialDate(date: string): DayRange {
  const [year, month, day] = date.split('-');
  if (day) return { from: date, to: date };
  return month ? daysOfMonth(date) : { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** `2021`, `May 2021` or `3 May 2021` */
export function formatPartialDate(date: string): string {
  const [, month, day] = date.split('-');
  if (day) return formatDay(date);
  return month ? formatMonth(date) : date;
}

/** `May 2021 to August 2021`, or the one date where there is no other. */
export function formatPartialDates(date: string, endDate = date): string {
  return [...new Set([date, endDate])].map(formatPartialDate).join(' to ');
}

/** A partial date or an instant, as exactly as it was given. */
export function formatWhen(when: string): string {
  return timeOf(when) ? formatInstant(when) : formatPartialDate(when);
}

/** In milliseconds, for ordering. A date stands at noon UTC, which is on that day in nearly every zone. */
export function momentOf(when: string): number {
  return Date.parse(timeOf(when) ? when : `${firstDayOf(when)}T12:00:00Z`);
}
