// Which column holds what, by its heading and its cells.
import { readUnit } from '../../numbers';
import type { CountsReading } from '../types';
import { readDate, readTime } from './dates';
import { isHeading, mentionsPlatelets, namesPlateletCount, namesResult, unitInHeading } from './headings';
import { isNumber, isUnit, type Table } from './tables';

const SAMPLE_ROWS = 100;
const MOST_COLUMNS = 500;

function placesOf({ headings, rows }: Table): number[] {
  const width = Math.max(headings.length, ...rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, place) => place);
}

export function headed(table: Table, test: (heading: string) => boolean): number[] {
  return placesOf(table).filter((place) => test(table.headings[place] ?? ''));
}

/** The columns in which at least half of the filled cells pass. */
export function holding(table: Table, test: (cell: string) => unknown): number[] {
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  return placesOf(table).filter((place) => {
    const filled = sample.flatMap(({ cells }) => cells[place] || []);
    return filled.length > 0 && filled.filter(test).length >= filled.length / 2;
  });
}

const only = (places: number[]): number | undefined => (places.length === 1 ? places[0] : undefined);

export function dateColumn(table: Table): number | undefined {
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
export function testColumn(table: Table): number | undefined {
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

export function rowsOfCounts(table: Table, test: number | undefined): Table {
  // The app's own file has rows for every kind of record.
  if (
    /^record$/i.test(table.headings[0] ?? '') &&
    table.headings.some((each) => /^platelet unit$/i.test(each))
  )
    test = 0;
  if (test === undefined) return table;
  return { ...table, rows: table.rows.filter(({ cells }) => namesPlateletCount(cells[test] ?? '')) };
}

export function countColumn(table: Table, date: number, test: number | undefined): number | undefined {
  const numbers = holding(table, isNumber);
  const oneOf = (found: number[]): number | undefined =>
    only(found) ?? only(found.filter((place) => numbers.includes(place)));
  const named = headed(table, namesPlateletCount);
  if (named.length > 0) return oneOf(named);
  const count = oneOf(table.headings.length > 0 ? headed(table, namesResult) : numbers);
  if (count === undefined || test !== undefined) return count;
  // Words before the number may name another test.
  const words = holding(table, (cell) => !readTime(cell) && !isNumber(cell) && !isUnit(cell));
  return words.some((place) => place < count && place !== date) ? undefined : count;
}

export function unitColumn(table: Table, count: number): number | undefined {
  const named = headed(table, (heading) => isHeading('unit', heading));
  const unheaded = holding(table, isUnit).filter((place) => !table.headings[place]);
  // Under a heading in another language.
  const found = holding(
    table,
    (cell) => cell.length > 1 && readUnit(cell) !== 'unknown' && !isNumber(cell),
  ).filter((place) => place === count + 1 && !isHeading('note', table.headings[place] ?? ''));
  const units = [...new Set([...named, ...unheaded, ...found])].filter((place) => place !== count);
  // Among several tests' columns, a unit belongs to the number before it.
  const others = table.headings.some(namesPlateletCount) ? holding(table, isNumber) : [];
  return (
    units.find((place) => mentionsPlatelets(table.headings[place] ?? '')) ??
    units.find((place) => place === count + 1) ??
    (isUnit(unitInHeading(table.headings[count] ?? ''))
      ? undefined
      : units.find((place) => !others.includes(place - 1)))
  );
}

export function columnsOf(table: Table): CountsReading['columns'] {
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  return placesOf(table).map((place) => ({
    heading: table.headings[place] || `Column ${place + 1}`,
    example: sample.find(({ cells }) => cells[place])?.cells[place] ?? '',
  }));
}
