import Papa from 'papaparse';
import { dayOf, timeOf } from '../time';
import type { Cell } from './columns';

/** A row's cells by heading. */
export type Row = Record<string, Cell>;

/** Rows of one kind. Their headings are listed even when there are no rows, so a file's columns are predictable. */
export interface RowGroup {
  headings: string[];
  rows: Row[];
}

const FIRST_HEADINGS = ['Record', 'Date', 'Time', 'Time zone'];
const LAST_HEADINGS = ['Note', 'Id', 'Plan id', 'Created', 'Updated', 'Sync'];

// Without it, Excel reads the file in the computer's old code page and spoils accents and ×10⁹/L.
const BYTE_ORDER_MARK = '\uFEFF';

// The library's own pattern lets a formula through when the cell has more than one line.
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

// Most cells are empty, and years of rows at full width would fill a phone's memory.
const ROWS_AT_A_TIME = 100;

/** `when` is a day, or an instant as the clock stood where it was entered. */
export function startRow(kind: string, when: string): Row {
  if (when === dayOf(when)) return { Record: kind, Date: when };
  // A bare `+01:00` would be taken for a formula.
  return {
    Record: kind,
    Date: dayOf(when),
    Time: timeOf(when),
    'Time zone': `UTC${when.endsWith('Z') ? '+00:00' : when.slice(-6)}`,
  };
}

function toLines(rows: Cell[][]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA,
    // Spreadsheets also offer to split on these.
    quotes: (cell: unknown) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  // Unlike `+`, this copies the text into one piece, which frees the piece that was made for each cell.
  return [text, '\r\n'].join('');
}

export function toCsv(groups: RowGroup[]): string {
  const used = new Set([...FIRST_HEADINGS, ...groups.flatMap(({ headings }) => headings)]);
  const headings = [
    ...[...used].filter((heading) => !LAST_HEADINGS.includes(heading)),
    ...LAST_HEADINGS.filter((heading) => used.has(heading)),
  ];
  const places = new Map(headings.map((heading, place) => [heading, place]));
  const cellsOf = (row: Row): Cell[] => {
    const cells = Array<Cell>(headings.length);
    for (const heading in row) cells[places.get(heading)!] = row[heading];
    return cells;
  };
  const rows = groups.flatMap((group) => group.rows);
  const parts = [BYTE_ORDER_MARK + toLines([headings])];
  for (let at = 0; at < rows.length; at += ROWS_AT_A_TIME)
    parts.push(toLines(rows.slice(at, at + ROWS_AT_A_TIME).map(cellsOf)));
  return parts.join('');
}
