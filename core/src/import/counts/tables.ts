// A sheet's tables: where each begins, and what stands above it.
import type { Sheet } from '../types';
import { readDate } from './dates';
import { isHeading, namesPlateletCount, namesResult } from './headings';
import { readWrittenCount } from '../../numbers';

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

export const hasDate = ({ cells }: Row): boolean => cells.some(readDate);

export const isNumber = (cell: string): boolean =>
  /^[^:/.\d-]|^\/ ?\D|^$/.test(readWrittenCount(cell)?.unit ?? ':') && !readDate(cell);

/** Such as `Date of birth, 1980-02-03`. */
export const isAboutAnotherDate = ({ cells }: Row): boolean =>
  cells.slice(0, Math.max(cells.findIndex(readDate), 0)).some((cell) => isHeading('otherDate', cell));

// Spreadsheets are told to keep a cell as text by an apostrophe or by ="…".
const tidy = (cell: string): string =>
  cell && cell.trim().replace(/^'(?=\s*[-=+@＝＋－＠<\d])|^="(.*)"$/, '$1');

function isHeadingRow({ cells }: Row, isFirst: boolean): boolean {
  const filled = cells.filter(Boolean);
  if (filled.length < 2 || filled.some((cell) => /^\d[\d\s/.,:-]*$/.test(cell) || readDate(cell)))
    return false;
  const namesDate = filled.some((cell) => isHeading('date', cell) && !isHeading('otherDate', cell));
  const namesCount = filled.some((cell) => namesPlateletCount(cell) || namesResult(cell));
  return namesDate || (isFirst && namesCount);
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
