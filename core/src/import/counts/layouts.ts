// Finds a table's platelet results: in a column, among one row for each test, or under dates running across.
import { readUnit } from '../../numbers';
import type { CountsAnswers, CountsReading } from '../types';
import { readDate, readTime } from './dates';
import {
  isHeading,
  mentionsPlatelets,
  namesPlateletCount,
  namesResult,
  unitInHeading,
  unitInTitle,
} from './headings';
import { hasDate, isAboutAnotherDate, isNumber, type Result, type Row, type Table } from './tables';

type Columns = NonNullable<CountsAnswers['columns']>;

const SAMPLE_ROWS = 100;
const MOST_COLUMNS = 500;
const NO_RESULT = /^(#?n\/?a|[-–—]*)$/i;

function placesOf({ headings, rows }: Table): number[] {
  const width = Math.max(headings.length, ...rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, place) => place);
}

function headed(table: Table, test: (heading: string) => boolean): number[] {
  return placesOf(table).filter((place) => test(table.headings[place] ?? ''));
}

/** The columns in which at least half of the filled cells pass. */
function holding(table: Table, test: (cell: string) => unknown): number[] {
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  return placesOf(table).filter((place) => {
    const filled = sample.flatMap(({ cells }) => cells[place] || []);
    return filled.length > 0 && filled.filter(test).length >= filled.length / 2;
  });
}

const only = (places: number[]): number | undefined => (places.length === 1 ? places[0] : undefined);
const isUnit = (cell: string): boolean =>
  readUnit(cell) !== 'unknown' || (/^\D*\/\D+$/.test(cell) && !NO_RESULT.test(cell));
const titleUnit = (titles: Row[]): string =>
  titles.flatMap(({ cells }) => cells.map(unitInTitle)).findLast(Boolean) ?? '';

function dateColumn(table: Table): number | undefined {
  const named = (kind: Parameters<typeof isHeading>[0]) => (place: number) =>
    isHeading(kind, table.headings[place] ?? '');
  const found = holding(table, readDate).filter((place) => !named('otherDate')(place));
  if (found.length === 0)
    return only(placesOf(table).filter((place) => named('date')(place) && !named('otherDate')(place)));
  return (
    only(found) ??
    only(found.filter(named('sampleDate'))) ??
    only(found.filter((place) => /^date$/i.test(table.headings[place] ?? '')))
  );
}

/** The column that names each row's test. */
function testColumn(table: Table): number | undefined {
  if (table.headings.some(namesPlateletCount)) return undefined;
  const firstNumber = holding(table, isNumber)[0] ?? Infinity;
  // Without headings, words after the count are a note.
  const mayName = (place: number): boolean =>
    table.headings.length > 0 ? !isHeading('note', table.headings[place] ?? '') : place < firstNumber;
  // A panel's name, such as "CBC with platelets", stands beside every test in it.
  const namesTest = (cell = ''): boolean =>
    namesPlateletCount(cell) && !/\b(cbc|fbc|panel|diff|with|and)\b/i.test(cell);
  return (
    placesOf(table).find(
      (place) => mayName(place) && table.rows.some(({ cells }) => namesTest(cells[place])),
    ) ?? headed(table, (heading) => isHeading('test', heading))[0]
  );
}

function rowsOfCounts(table: Table, test: number | undefined): Table {
  if (test === undefined) return table;
  return { ...table, rows: table.rows.filter(({ cells }) => namesPlateletCount(cells[test] ?? '')) };
}

function countColumn(table: Table, date: number, test: number | undefined): number | undefined {
  const numbers = holding(table, (cell) => isNumber(cell) && !isUnit(cell));
  if (table.headings.length === 0) {
    const count = only(numbers);
    const words = holding(table, (cell) => !readTime(cell)).filter(
      (place) => place !== date && place !== test,
    );
    // Words before the number may name another test.
    return words[0] === count ? count : undefined;
  }
  const named = headed(table, namesPlateletCount);
  const found = named.length > 0 ? named : headed(table, namesResult);
  return only(found) ?? only(found.filter((place) => numbers.includes(place)));
}

function unitColumn(table: Table, count: number): number | undefined {
  const units = headed(table, (heading) => isHeading('unit', heading)).filter((place) => place !== count);
  const unheaded = holding(table, isUnit).filter((place) => !table.headings[place]);
  // Among several tests' columns, a unit belongs to the number before it.
  const others = holding(table, isNumber).filter((place) => place !== count);
  return (
    units.find((place) => mentionsPlatelets(table.headings[place]!)) ??
    [...units, ...unheaded].find((place) => place === count + 1) ??
    only([...units, ...unheaded].filter((place) => !others.includes(place - 1)))
  );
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

  let { rows } = table;
  // The app's own file has rows for every kind of record.
  if (/^record$/i.test(headings[0] ?? ''))
    rows = rows.filter(({ cells }) => cells[count] || mentionsPlatelets(cells[0]!));
  const first = rows[0];
  const underHeading = first && !hasDate(first) && isUnit(first.cells[count] ?? '') ? first.cells[count] : '';
  if (underHeading) rows = rows.slice(1);
  const tableUnit = underHeading || unitInHeading(headings[count] ?? '') || titleUnit(table.titles);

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

function resultsAcross({ titles, rows }: Table): Result[] | undefined {
  const labelled = (kind: 'time' | 'note' | 'unit'): Row | undefined =>
    rows.find(({ cells }) => isHeading(kind, cells[0]!));
  if (rows.slice(0, SAMPLE_ROWS).every(hasDate)) return undefined;
  const [times, notes, units] = [labelled('time'), labelled('note'), labelled('unit')];
  const results: Result[] = [];
  let dates: Row | undefined;
  for (const row of rows) {
    if (hasDate(row)) {
      if (!isAboutAnotherDate(row)) dates = row;
      continue;
    }
    const start = dates?.cells.findIndex(readDate) ?? 0;
    const labels = row.cells.slice(0, start);
    const name = labels.find(namesPlateletCount);
    if (!dates || !name) continue;
    const { cells: headings, number: datesRow } = dates;
    const beside = row.cells.find(
      (cell, place) =>
        cell !== name && ((place < start && isUnit(cell)) || isHeading('unit', headings[place] ?? '')),
    );
    const unit = beside || unitInHeading(name) || titleUnit(titles);
    row.cells.forEach((count, place) => {
      // That day had other tests, or this is a column of ranges.
      if (place < start || NO_RESULT.test(count) || /^\D+$/.test(headings[place] ?? '')) return;
      const under = (other: Row | undefined): string =>
        (other && other.number > datesRow && other.cells[place]) || '';
      results.push({
        row: row.number,
        date: headings[place] ?? '',
        count,
        unit: under(units) || unit,
        time: under(times),
        note: under(notes),
      });
    });
  }
  return results.length > 0 ? results : undefined;
}

/** Undefined where the user has to choose the columns. */
export function resultsOf(table: Table, chosen?: Columns): Result[] | undefined {
  const across = chosen ? undefined : resultsAcross(table);
  if (across) return across;
  let test = testColumn(table);
  let counts = rowsOfCounts(table, test);
  if (counts.rows.length === 0) {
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

export function columnsOf(table: Table): CountsReading['columns'] {
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  return placesOf(table).map((place) => ({
    heading: table.headings[place] || `Column ${place + 1}`,
    example: sample.find(({ cells }) => cells[place])?.cells[place] ?? '',
  }));
}
