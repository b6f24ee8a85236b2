import { plainDigits } from '../../numbers';
import { isClockTime, isDay } from '../../time';
import type { DateOrder } from '../types';

/** The day under each order that makes one of it. They are the same where the text leaves no doubt. */
export interface WrittenDate extends Partial<Record<DateOrder, string>> {
  time?: string;
  /** The third reading of `24-02-13`. */
  yearFirst?: string;
}

// English, German, French, Spanish, Portuguese, Italian and Dutch.
const MONTHS = [
  /^(jan|jän|ene|gen)/,
  /^f[eé][bv]/,
  /^(m[aä]r(?!r)|maart|mrt|mrz)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(d[eéi]c|dez)/,
];
const LONGEST = 60;
const LAST_CENTURY_FROM = 70;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const CLOCK =
  /^(\d\d?)(?:[:.h]?(\d\d)(?::\d\d(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?)? ?(?:uhr|z|utc|[a-z]{2,3}t)? ?(?:[+-]\d\d(?::?\d\d)?)?$/;
const TRAILING_TIME = /(?:,? at |,? (?:- )?|t)(\d\d?(?:[:h]\d\d.*|(?:\.\d\d)? ?[ap]m))$/;
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/;
const COMPACT = /^(19\d\d|20\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const NAMED_MONTH = /^(?:(\d{1,4}) ?([a-zà-ü]{3,10}) ?|([a-zà-ü]{3,10}) (\d\d?) )(\d{4}|\d\d)$/;

const twoDigits = (part: string | number): string => String(part).padStart(2, '0');

function dayFrom(year: string, month: string | number, day: string): string | undefined {
  if (Number(month) > 12 || Number(day) > 31) return undefined;
  const century = year.length > 2 ? '' : Number(year) < LAST_CENTURY_FROM ? '20' : '19';
  const text = `${century}${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isDay(text) ? text : undefined;
}

function certain(day: string | undefined): WrittenDate {
  return { dayFirst: day, monthFirst: day };
}

function readDay(text: string): WrittenDate {
  const iso = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (iso) return certain(dayFrom(iso[1]!, iso[2]!, iso[3]!));
  const numeric = YEAR_LAST.exec(text);
  if (numeric) {
    const [, first = '', , second = '', last = ''] = numeric;
    return {
      dayFirst: dayFrom(last, second, first),
      monthFirst: dayFrom(last, first, second),
      yearFirst: dayFrom(first, second, last),
    };
  }
  const named = NAMED_MONTH.exec(
    text.replace(/(\d)(st|nd|rd|th|er)\b/, '$1').replace(/ de | of |[-/.,' ]+/g, ' '),
  );
  if (!named) return {};
  const month = MONTHS.findIndex((name) => name.test(named[2] ?? named[3]!)) + 1;
  const [first, last] = [named[1] ?? named[4]!, named[5]!];
  return certain(first.length === 4 ? dayFrom(first, month, last) : dayFrom(last, month, first));
}

/** `HH:mm` as the clock stood where it was written, whatever zone follows. */
export function readTime(text: string): string | undefined {
  const [, hour, minute, half] = CLOCK.exec(plainDigits(text).toLowerCase()) ?? [];
  if ((!minute && !half) || (half === 'a' && Number(hour) > 12) || Number(hour) > 23) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour!;
  const time = `${twoDigits(hours)}:${minute ?? '00'}`;
  return isClockTime(time) ? time : undefined;
}

export function readDate(cell: string): WrittenDate | undefined {
  if (cell.length < 6 || cell.length > LONGEST) return undefined;
  const text = plainDigits(cell).toLowerCase().replace(/ +/g, ' ').replace(WEEKDAY, '');
  const clock = TRAILING_TIME.exec(text);
  const date = readDay(clock ? text.slice(0, clock.index) : text);
  if (!date.dayFirst && !date.monthFirst) return undefined;
  if (!clock) return date;
  const time = readTime(clock[1]!);
  // Midnight is how programs write a date that has no time.
  return time === undefined ? undefined : time === '00:00' ? date : { ...date, time };
}

/** Undefined where no date settles the order, or where they disagree. */
export function dateOrderOf(dates: WrittenDate[]): DateOrder | undefined {
  const dayFirst = dates.some((date) => !date.monthFirst);
  const monthFirst = dates.some((date) => !date.dayFirst);
  if (dayFirst !== monthFirst) return dayFirst ? 'dayFirst' : 'monthFirst';
  return dates.every((date) => date.dayFirst === date.monthFirst) ? 'dayFirst' : undefined;
}

/** Whether dates such as `24-02-13` and `24-03-19` lie closer together with the year first. */
export function yearMayBeFirst(dates: WrittenDate[], today: string): boolean {
  if (dates.length === 0 || !dates.every(({ yearFirst }) => yearFirst && yearFirst <= today)) return false;
  const yearsSpanned = (dayOf: (date: WrittenDate) => string | undefined): number => {
    const days = dates.map(dayOf).sort();
    return parseInt(days.at(-1)!) - parseInt(days[0]!);
  };
  return yearsSpanned((date) => date.yearFirst) < yearsSpanned((date) => date.dayFirst ?? date.monthFirst);
}
