// Bruises and petechiae by what each entry says, where the weekly chart only counts the entries.
import { BRUISE_SIZES, PETECHIAE_EXTENTS, type FieldsOf } from '../records';
import { countOf, dayOf, daysIn, type DayRange } from '../time';
import type { Chart, Panel, Point } from './chart';
import { gather, periodFor, PERIODS, type SeriesOptions } from './periods';

/** A kind that is left out gets no panel. Of the events, only the days marked clear are used. */
export type SkinEntries = { [C in 'bruises' | 'petechiae' | 'events']?: readonly FieldsOf<C>[] };

/** Size and extent count from 1, in the order of their choices. A day marked clear is all zeros. */
interface SkinDay {
  date: string;
  bruiseEntries: number;
  bruises: number;
  size: number;
  extent: number;
}

type Measure = 'bruises' | 'size' | 'extent';

const SIZES = Object.keys(BRUISE_SIZES);
const EXTENTS = Object.keys(PETECHIAE_EXTENTS);

function skinDays({ bruises = [], petechiae = [], events = [] }: SkinEntries, range: DayRange): SkinDay[] {
  const days = new Map<string, SkinDay>();
  function on(date: string): SkinDay {
    if (!days.has(date)) days.set(date, { date, bruiseEntries: 0, bruises: 0, size: 0, extent: 0 });
    return days.get(date)!;
  }
  for (const { occurredAt, count, size } of bruises) {
    const day = on(dayOf(occurredAt));
    day.bruiseEntries += 1;
    day.bruises += count;
    day.size = Math.max(day.size, SIZES.indexOf(size) + 1);
  }
  for (const { occurredAt, extent } of petechiae) {
    const day = on(dayOf(occurredAt));
    day.extent = Math.max(day.extent, EXTENTS.indexOf(extent) + 1);
  }
  for (const { type, date, endDate = date } of events) {
    if (type !== 'clearDay') continue;
    daysIn({
      from: date < range.from ? range.from : date,
      to: endDate > range.to ? range.to : endDate,
    }).forEach(on);
  }
  return [...days.values()];
}

/** A day's bruises are the sum of its entries. A longer period shows its highest day for each measure. */
export function skinChart(
  entries: SkinEntries,
  range: DayRange,
  { height = 88, period = periodFor(range) }: SeriesOptions = {},
): Chart {
  const periods = gather(skinDays(entries, range), range, period).map(({ name, place, recorded }) => {
    const most = (measure: Measure | 'bruiseEntries'): number =>
      Math.max(...recorded.map((day) => day[measure]));
    return {
      name,
      place,
      bruiseEntries: most('bruiseEntries'),
      bruises: most('bruises'),
      size: most('size'),
      extent: most('extent'),
      clearDays: recorded.filter(({ bruises, extent }) => bruises + extent === 0).length,
    };
  });
  const isDaily = period === 'day';
  const has = (measure: Measure | 'clearDays'): boolean => periods.some((each) => each[measure] > 0);

  function panel(name: string, measure: Measure, tickNames?: string[]): Panel {
    return {
      label: isDaily ? name : `${name}, ${PERIODS[period].adjective} peak`,
      ink: measure === 'extent' ? 'petechiae' : 'bruises',
      style: 'bars',
      points: periods.flatMap(({ place, clearDays, [measure]: value }): Point[] => {
        if (value > 0) return [{ ...place, value }];
        return clearDays > 0 && measure !== 'size' ? [{ ...place, value, isClear: true }] : [];
      }),
      height: tickNames ? height / 2 : height,
      ...(tickNames && { ticks: [0, 1, 2, 3], tickNames: ['', ...tickNames] }),
    };
  }

  const showsBruises = !!entries.bruises && (has('bruises') || has('clearDays'));
  const showsPetechiae = !!entries.petechiae && (has('extent') || (has('clearDays') && !showsBruises));
  return {
    title: 'Bruises & petechiae',
    range,
    panels: [
      showsBruises && panel(isDaily ? 'Number of bruises' : 'Bruises', 'bruises'),
      has('size') && panel('Largest size', 'size', ['Small', 'Med.', 'Large']),
      showsPetechiae && panel('Petechiae', 'extent', ['Few', 'Mod.', 'Wide']),
    ].filter((shown) => shown !== false),
    lanes: [],
    note: isDaily
      ? 'A blank day has no entry.'
      : `A bar is the ${period}’s highest day. A blank ${period} has no entry.`,
    table: {
      columns: [PERIODS[period].column, 'Bruises', 'Petechiae', 'Marked clear'],
      rows: periods.map(({ name, bruiseEntries, bruises, size, extent, clearDays }) => {
        const within = !isDaily ? ' in a day' : bruiseEntries > 1 ? ` in ${bruiseEntries} entries` : '';
        return [
          name,
          bruises > 0 ? `${bruises}${within} (largest: ${SIZES[size - 1]})` : '',
          Object.values(PETECHIAE_EXTENTS)[extent - 1] ?? '',
          clearDays === 0 ? '' : isDaily ? 'Yes' : countOf(clearDays, 'day'),
        ];
      }),
    },
    rowsAt: periods.map(({ place }) => place.at),
  };
}
