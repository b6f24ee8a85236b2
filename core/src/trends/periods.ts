// A long range has more days than a chart has room for, so its days are gathered into weeks, months or years.
import {
  dayNumber,
  daysBetween,
  daysOfPartialDate,
  formatDay,
  formatMonth,
  isWithin,
  monthOf,
  type DayRange,
} from '../time';
import { wholeWeeks } from './weeks';

interface PeriodRule {
  /** The longest range that leaves each one about two points of a phone's width. */
  mostDays: number;
  column: string;
  adjective: string;
  around(day: string): DayRange;
  name(firstDay: string): string;
}

export const PERIODS = {
  day: {
    mostDays: 140,
    column: 'Date',
    adjective: 'daily',
    around: (day) => ({ from: day, to: day }),
    name: formatDay,
  },
  week: {
    mostDays: 800,
    column: 'Week from',
    adjective: 'weekly',
    around: (day) => wholeWeeks({ from: day, to: day }),
    name: formatDay,
  },
  month: {
    mostDays: 4800,
    column: 'Month of',
    adjective: 'monthly',
    around: (day) => daysOfPartialDate(monthOf(day)),
    name: formatMonth,
  },
  year: {
    mostDays: Infinity,
    column: 'Year',
    adjective: 'yearly',
    around: (day) => daysOfPartialDate(day.slice(0, 4)),
    name: (day) => day.slice(0, 4),
  },
} satisfies Record<string, PeriodRule>;

export type Period = keyof typeof PERIODS;

export interface SeriesOptions {
  /** Of the chart's tallest panel. The others keep their proportions. */
  height?: number;
  /** By default, the finest that the range has room for. With `day`, the table has every day. */
  period?: Period;
}

/** The recorded days of one period. */
export interface Gathered<Day> {
  name: string;
  /** The middle and the length of the part that lies in the range. */
  place: { at: number; days: number };
  recorded: Day[];
}

export function periodFor({ from, to }: DayRange): Period {
  return (Object.keys(PERIODS) as Period[]).find(
    (period) => daysBetween(from, to) < PERIODS[period].mostDays,
  )!;
}

/** Oldest first, leaving out the periods with nothing recorded. */
export function gather<Day extends { date: string }>(
  days: readonly Day[],
  range: DayRange,
  period: Period,
): Gathered<Day>[] {
  const { around, name } = PERIODS[period];
  const gathered: Gathered<Day>[] = [];
  let recorded: Day[] = [];
  let last = '';
  for (const day of days
    .filter(({ date }) => isWithin(date, range))
    .sort((a, b) => (a.date < b.date ? -1 : 1))) {
    if (day.date > last) {
      const { from, to } = around(day.date);
      const first = from < range.from ? range.from : from;
      last = to > range.to ? range.to : to;
      const length = daysBetween(first, last) + 1;
      recorded = [];
      gathered.push({
        name: name(first),
        place: { at: dayNumber(first) + length / 2, days: length },
        recorded,
      });
    }
    recorded.push(day);
  }
  return gathered;
}
