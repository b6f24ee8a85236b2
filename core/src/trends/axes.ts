import {
  addMonths,
  dayFromNumber,
  dayNumber,
  daysBetween,
  formatShortDay,
  monthName,
  monthOf,
  weekdayOf,
  type DayRange,
} from '../time';

export interface TimeTick {
  at: number;
  label: string;
}

/** Whole round numbers from 0 to at least `highest`, in at most `mostSteps` steps. */
export function valueTicks(highest: number, mostSteps: number): number[] {
  // With few steps, finer sizes keep the top of the scale near the data.
  const sizes = mostSteps > 2 ? [1, 2, 2.5, 5] : [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
  const least = Math.max(1, highest / mostSteps);
  const power = 10 ** Math.floor(Math.log10(least));
  const step =
    sizes.map((multiple) => multiple * power).find((size) => size >= least && Number.isInteger(size)) ??
    10 * power;
  return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, index) => index * step);
}

function dayTicks(range: DayRange, step: number, byWeek: boolean): TimeTick[] {
  const toMonday = byWeek ? (8 - weekdayOf(range.from)) % 7 : 0;
  const ticks: TimeTick[] = [];
  for (let day = dayNumber(range.from) + toMonday; day <= dayNumber(range.to); day += step) {
    ticks.push({ at: day, label: formatShortDay(dayFromNumber(day)) });
  }
  return ticks;
}

function monthTicks(range: DayRange, step: number): TimeTick[] {
  const ticks: TimeTick[] = [];
  const firstYear = Math.floor(+range.from.slice(0, 4) / Math.ceil(step / 12)) * Math.ceil(step / 12);
  for (let month = `${firstYear}-01`; month <= monthOf(range.to); month = addMonths(month, step)) {
    const first = `${month}-01`;
    const label = month.endsWith('-01') ? month.slice(0, 4) : monthName(month).slice(0, 3);
    if (first >= range.from) ticks.push({ at: dayNumber(first), label });
  }
  return ticks;
}

/** Days, Mondays, months or years, whichever is the finest that gives about `most` ticks or fewer. */
export function timeTicks(range: DayRange, most: number, byWeek: boolean): TimeTick[] {
  const daysEach = (daysBetween(range.from, range.to) + 1) / most;
  const dayStep = (byWeek ? [7, 14, 21] : [1, 2, 3, 7, 14, 21]).find((step) => step >= daysEach);
  if (dayStep) return dayTicks(range, dayStep, dayStep >= 7);
  return monthTicks(range, [1, 2, 3, 6, 12, 24, 60, 120].find((step) => step * 31 >= daysEach) ?? 600);
}
