// A day is `YYYY-MM-DD` and a month is `YYYY-MM`. Both sort as text, and no time zone touches them.

export interface DayRange {
  from: string;
  /** Included. */
  to: string;
}

export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '9999-12-31';
export const ALL_DAYS: DayRange = { from: FIRST_DAY, to: LAST_DAY };

const DAY_MS = 86_400_000;

/** Makes no string, since a chart of ten years reads a hundred thousand dates. */
function twoDigits(text: string, at: number): number {
  return (text.charCodeAt(at) & 15) * 10 + (text.charCodeAt(at + 1) & 15);
}

/** Dates mostly come in order, and `Date.UTC` is the slowest step in reading one. */
let lastMonth = { year: 1970, month: 1, dayBefore: -1 };

/** Days since 1970-01-01, for loops that would otherwise parse dates over and over. */
export function dayNumber(day: string): number {
  const year = twoDigits(day, 0) * 100 + twoDigits(day, 2);
  const month = twoDigits(day, 5);
  if (year !== lastMonth.year || month !== lastMonth.month)
    lastMonth = { year, month, dayBefore: Date.UTC(year, month - 1, 0) / DAY_MS };
  return lastMonth.dayBefore + twoDigits(day, 8);
}

export function dayFromNumber(number: number): string {
  return new Date(number * DAY_MS).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  return /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && dayFromNumber(dayNumber(text)) === text;
}

export function addDays(day: string, count: number): string {
  return dayFromNumber(dayNumber(day) + count);
}

/** Positive when `to` is later. */
export function daysBetween(from: string, to: string): number {
  return dayNumber(to) - dayNumber(from);
}

export function daysIn({ from, to }: DayRange): string[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, count) => dayFromNumber(first + count));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: string): number {
  return new Date(dayNumber(day) * DAY_MS).getUTCDay() || 7;
}

export function isWithin(day: string, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

export function overlaps(a: DayRange, b: DayRange): boolean {
  return a.from <= b.to && b.from <= a.to;
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  return new Date(Date.UTC(+month.slice(0, 4), +month.slice(5, 7) - 1 + count)).toISOString().slice(0, 7);
}

export function daysOfMonth(month: string): DayRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}
