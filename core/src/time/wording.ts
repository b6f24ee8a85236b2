// Dates in words, made from their text: Intl differs between phones, and a zone could shift the day.
import { conventions } from './conventions';
import { addDays, weekdayOf } from './days';
import { dayOf, timeOf } from './instants';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Takes a day or a month. */
export function monthName(day: string): string {
  return MONTHS[+day.slice(5, 7) - 1] ?? '';
}

/** 5 for `May`, and 9 for `sept`. */
export function monthNumber(name: string): number | undefined {
  const start = name.trim().toLowerCase();
  if (start.length < 3) return undefined;
  return MONTHS.findIndex((month) => month.toLowerCase().startsWith(start)) + 1 || undefined;
}

/** 1 is Monday. */
export function weekdayName(weekday: number): string {
  return WEEKDAYS[weekday - 1] ?? '';
}

/** `20:00` or `8:00 PM`, of an `HH:mm` or an instant. Empty for a date, which has no time. */
export function formatTime(when: string): string {
  const time = when[2] === ':' ? when : timeOf(when);
  if (!time || !conventions().hour12) return time;
  const hour = +time.slice(0, 2);
  // A line must not break before the half of the day.
  return `${hour % 12 || 12}${time.slice(2)}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}

function dayAndMonth(day: string, month: string): string {
  const date = +day.slice(8, 10);
  return conventions().monthFirst ? `${month} ${date}` : `${date} ${month}`;
}

function joinDate(...parts: string[]): string {
  return parts.join(conventions().monthFirst ? ', ' : ' ');
}

/** `31 Mar` or `Mar 31` */
export function formatShortDay(day: string): string {
  return dayAndMonth(day, monthName(day).slice(0, 3));
}

/** `31 Mar 2027` or `Mar 31, 2027` */
export function formatDay(day: string): string {
  return joinDate(formatShortDay(day), day.slice(0, 4));
}

/** `March 2027` */
export function formatMonth(month: string): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** `Wednesday 31 March 2027` or `Wednesday, March 31, 2027` */
export function formatLongDay(day: string): string {
  return joinDate(weekdayName(weekdayOf(day)), dayAndMonth(day, monthName(day)), day.slice(0, 4));
}

/** `Today`, `Yesterday`, `Tomorrow`, `Wed 31 Mar`, or `31 Mar 2026` in another year. */
export function formatNearDay(day: string, today: string): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  if (day === addDays(today, 1)) return 'Tomorrow';
  if (day.slice(0, 4) !== today.slice(0, 4)) return formatDay(day);
  return joinDate(weekdayName(weekdayOf(day)).slice(0, 3), formatShortDay(day));
}

/** `31 Mar 2027, 23:30`, as the clock stood where it was entered. */
export function formatInstant(instant: string): string {
  return `${formatDay(dayOf(instant))}, ${formatTime(instant)}`;
}

/** `1 log`, `5 logs` */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
