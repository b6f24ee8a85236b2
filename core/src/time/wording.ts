// Dates in words, made from their text: Intl differs between phones, and a zone could shift the day.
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

/** `31 Mar` */
export function formatShortDay(day: string): string {
  return `${+day.slice(8, 10)} ${monthName(day).slice(0, 3)}`;
}

/** `31 Mar 2027` */
export function formatDay(day: string): string {
  return `${formatShortDay(day)} ${day.slice(0, 4)}`;
}

/** `March 2027` */
export function formatMonth(month: string): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** `Wednesday 31 March 2027` */
export function formatLongDay(day: string): string {
  return `${weekdayName(weekdayOf(day))} ${+day.slice(8, 10)} ${formatMonth(day)}`;
}

/** `Today`, `Yesterday`, `Tomorrow`, `Wed 31 Mar`, or `31 Mar 2026` in another year. */
export function formatNearDay(day: string, today: string): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  if (day === addDays(today, 1)) return 'Tomorrow';
  if (day.slice(0, 4) !== today.slice(0, 4)) return formatDay(day);
  return `${weekdayName(weekdayOf(day)).slice(0, 3)} ${formatShortDay(day)}`;
}

/** `31 Mar 2027, 23:30`, as the clock stood where it was entered. */
export function formatInstant(instant: string): string {
  return `${formatDay(dayOf(instant))}, ${timeOf(instant)}`;
}

/** `1 log`, `5 logs` */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
