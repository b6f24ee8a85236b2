// Finds a table's platelet results: in a column, among one row for each test, or under dates running across.
import type { CountsAnswers } from '../types';
import { resultsAcross } from './across';
import { countColumn, dateColumn, headed, holding, rowsOfCounts, testColumn, unitColumn } from './columns';
import { readTime } from './dates';
import { isHeading, unitInHeading } from './headings';
import { isNumber, isUnit, unitInTitles, type Result, type Table } from './tables';

type Columns = NonNullable<CountsAnswers['columns']>;

function resultsDown(table: Table, { date, count }: Columns, test: number | undefined): Result[] {
  const { headings } = table;
  const hasHeadings = headings.length > 0;
  const unit = unitColumn(table, count);
  const times = hasHeadings
    ? headed(table, (each) => isHeading('time', each))
    : holding(table, (cell) => /[:m]/i.test(cell) && readTime(cell));
  const time = times.find((place) => place !== date);
  const zone = headings.indexOf('Time zone');
  const note = hasHeadings
    ? headed(table, (each) => isHeading('note', each))[0]
    : holding(table, (cell) => !isNumber(cell)).find(
        (place) => place > count && ![date, time, unit].includes(place),
      );

  const first = table.rows[0]?.cells ?? [];
  const underHeading = !first[date] && !isNumber(first[count] ?? '') ? first[count] : '';
  const rows = underHeading ? table.rows.slice(1) : table.rows;
  const stated = [underHeading, unitInHeading(headings[count] ?? '')].flatMap((each) => each || []);
  const tableUnit = stated.find(isUnit) ?? stated[0] ?? unitInTitles(table);

  return rows.map(({ number, cells }) => {
    const cell = (place: number | undefined): string => (place === undefined ? '' : (cells[place] ?? ''));
    // `1,200` without quotation marks falls into two cells.
    const isSplit =
      /^\d{3}$/.test(cell(count + 1)) &&
      (count + 1 === note || cell(count + 1) === '000' || (hasHeadings && cells.length > headings.length));
    return {
      row: number,
      date: cell(date),
      count: cell(count),
      unit: cell(unit) || (test !== undefined && unitInHeading(cell(test))) || tableUnit,
      time: cell(time),
      zone: cell(zone),
      note: cell(note),
      problem: isSplit
        ? `The count may be “${cell(count)},${cell(count + 1)}”, split over two columns. Write it without the comma.`
        : undefined,
    };
  });
}

/** Undefined where the user has to choose the columns. */
export function resultsOf(table: Table, chosen?: Columns): Result[] | undefined {
  const across = chosen ? undefined : resultsAcross(table);
  if (across) return across;
  let test = testColumn(table);
  let counts = rowsOfCounts(table, test);
  if (counts.rows.length === 0) {
    if (test === undefined) return [];
    if (!chosen) return undefined;
    const names = new Set(table.rows.map(({ cells }) => cells[test!]));
    if (names.size > 1) {
      return table.rows.map(({ number }) => ({
        row: number,
        date: '',
        count: '',
        unit: '',
        problem: 'Its test is not named as a platelet count.',
      }));
    }
    [test, counts] = [undefined, table];
  }
  const date = chosen?.date ?? dateColumn(counts);
  if (date === undefined) return undefined;
  const count = chosen?.count ?? countColumn(counts, date, test);
  return count === undefined || count === date ? undefined : resultsDown(counts, { date, count }, test);
}
