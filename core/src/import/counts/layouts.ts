// Finds a table's platelet results: in a column, among one row for each test, or under dates running across.
import { readUnit } from '../../numbers';
import type { CountsAnswers } from '../types';
import { resultsAcross } from './across';
import { countColumn, dateColumn, headed, holding, rowsOfCounts, testColumn, unitColumn } from './columns';
import { readTime } from './dates';
import { isHeading, unitInHeading } from './headings';
import { isNumber, isUnit, unitInTitles, type Result, type Table } from './tables';

type Columns = NonNullable<CountsAnswers['columns']>;

/** `1,200` without quotation marks falls into two cells. */
function splitCount(count: string, next: string, mayBeSplit: boolean): string | undefined {
  if (next !== '000' && !(mayBeSplit && /^\d{3}$/.test(next))) return undefined;
  return `The count may be “${count},${next}”, split over two columns. Write it without the comma.`;
}

function unitClash(inHeading: string, inRow: string): string | undefined {
  const kinds = new Set([readUnit(inHeading), readUnit(inRow)]);
  if (kinds.size === 1 || kinds.has('unknown')) return undefined;
  return `Its unit is “${inRow}”, but the heading says “${inHeading}”.`;
}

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

  const units = new Set(unit === undefined ? [] : rows.map(({ cells }) => cells[unit] ?? ''));
  const clashes = new Map([...units].map((each) => [each, unitClash(stated[0] ?? '', each)]));
  const tests = new Set(test === undefined ? [] : rows.map(({ cells }) => cells[test]!));
  const unitOfTest = new Map([...tests].map((name) => [name, unitInHeading(name)]));

  return rows.map(({ number, cells }) => {
    const cell = (place: number | undefined): string => (place === undefined ? '' : (cells[place] ?? ''));
    const mayBeSplit = count + 1 === note || (hasHeadings && cells.length > headings.length);
    return {
      row: number,
      date: cell(date),
      count: cell(count),
      unit: cell(unit) || unitOfTest.get(cell(test)) || tableUnit,
      time: cell(time),
      zone: cell(zone),
      // A note without quotation marks spills over at its commas.
      note: note === headings.length - 1 ? cells.slice(note).filter(Boolean).join(', ') : cell(note),
      problem: splitCount(cell(count), cell(count + 1), mayBeSplit) ?? clashes.get(cell(unit)),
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
