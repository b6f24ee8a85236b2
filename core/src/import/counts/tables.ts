// A sheet's tables: where each begins, and what stands above it.
import { plainDigits, readUnit, readWrittenCount } from '../../numbers';
import type { Sheet } from '../types';
import { readDate } from './dates';
import { isHeading, namesPlateletCount, namesResult, unitInTitle } from './headings';

export interface Row {
  number: number;
  cells: string[];
}

export interface Table {
  sheet: string;
  /** The rows above the headings. */
  titles: Row[];
  headings: string[];
  rows: Row[];
}

/** One result's cells, still as text. */
export interface Result {
  row: number;
  date: string;
  count: string;
  /** From a unit column or a heading. */
  unit: string;
  time?: string;
  zone?: string;
  note?: string;
  /** What the layout alone shows to be wrong with it. */
  problem?: string;
}

const LONGEST_UNIT = 40;
const NEAREST_TITLES = 20;

export const hasDate = ({ cells }: Row): boolean => cells.some(readDate);

export const isNoResult = (cell: string): boolean => /^(#?n\/?a|[-–—]*)$/i.test(cell);

export function isUnit(cell: string): boolean {
  if (cell.length > LONGEST_UNIT || isNoResult(cell) || /^[\d.,]+$/.test(cell)) return false;
  // `1000/µl` is a German unit, but `1,000/µL` and `1000 /µL` are results.
  if (/^1(\D000|000 )/.test(plainDigits(cell))) return false;
  return readUnit(cell) !== 'unknown' || /^[^\d ]*\/[^\d ]+$/.test(plainDigits(cell));
}

/** Not a date, a time, a range or `10^9/L`, which also begin with digits. */
export function isNumber(cell: string): boolean {
  const count = readWrittenCount(cell);
  return !!count && !/^([:.\d–-]|\/ ?\d|[ap]m$)/i.test(count.unit) && !readDate(cell) && !isUnit(cell);
}

export const holdsResult = (row: Row): boolean => hasDate(row) && row.cells.some(isNumber);

export function unitInTitles({ titles }: Table): string {
  return (
    titles
      .slice(-NEAREST_TITLES)
      .flatMap(({ cells }) => cells.map(unitInTitle))
      .findLast(Boolean) ?? ''
  );
}

/** Such as `Date of birth, 1980-02-03`. */
export const isAboutAnotherDate = ({ cells }: Row): boolean =>
  cells.slice(0, Math.max(cells.findIndex(readDate), 0)).some((cell) => isHeading('otherDate', cell));

// Spreadsheets are told to keep a cell as text by an apostrophe or by ="…".
const tidy = (cell: string): string =>
  cell && cell.trim().replace(/^'(?=\s*[-=+@＝＋－＠]|<?[\d/.,: -]+$)|^="(.*)"$/, '$1');

function isHeadingRow({ cells }: Row, isFirst: boolean): boolean {
  const filled = cells.filter(Boolean);
  const isValue = (cell: string): boolean =>
    /^\d[\d\s/.,:-]*$/.test(cell) || !!readDate(cell) || isNumber(cell);
  if (filled.length < 2 || filled.some(isValue)) return false;
  const dates = filled.filter((cell) => isHeading('date', cell) && !isHeading('otherDate', cell));
  const namesCount = filled.some((cell) => namesPlateletCount(cell) || namesResult(cell));
  // A note such as "bad day" starts no table.
  return namesCount ? isFirst || dates.length > 0 : dates.some((cell) => /^(\w+ )?dat(e|um)$/i.test(cell));
}

/** A new row of headings starts a new table, whose columns and unit may differ. */
export function tablesOf({ name, rows }: Sheet): Table[] {
  let table: Table = { sheet: name, titles: [], headings: [], rows: [] };
  const tables = [table];
  rows.forEach((cells, index) => {
    const row = { number: index + 1, cells: cells.map(tidy) };
    if (!row.cells.some(Boolean)) return;
    const isFirst = table.headings.length === 0;
    if (!isHeadingRow(row, isFirst)) return void table.rows.push(row);
    if (row.cells.join() === table.headings.join()) return;
    const hasResults = table.rows.some((each) => hasDate(each) && (!isFirst || !isAboutAnotherDate(each)));
    if (!hasResults) tables.pop();
    const titles = hasResults && !isFirst ? takeTrailingTitles(table) : table.rows;
    tables.push((table = { sheet: name, titles, headings: row.cells, rows: [] }));
  });
  return tables.filter((each) => each.rows.length > 0).map(withUnknownHeadings);
}

function takeTrailingTitles({ rows }: Table): Row[] {
  return rows.splice(rows.findLastIndex((row) => row.cells.filter(Boolean).length > 1 || hasDate(row)) + 1);
}

/** Words above the first date are headings even where none of them is known. */
function withUnknownHeadings(table: Table): Table {
  if (table.headings.length > 0) return table;
  const isData = (row: Row): boolean =>
    (hasDate(row) || row.cells.some((cell) => /^\d/.test(cell))) && !isAboutAnotherDate(row);
  const start = Math.max(table.rows.findIndex(isData), 0);
  const titles = table.rows.slice(0, start);
  const headings = (titles.at(-1)?.cells.slice(1).some(Boolean) && titles.pop()?.cells) || [];
  return { ...table, titles, headings, rows: table.rows.slice(start) };
}
