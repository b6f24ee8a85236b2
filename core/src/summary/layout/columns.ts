import type { Table } from '../../trends';
import { CELL_GAP, FONTS } from './metrics';
import { widthOf, type Font } from './text';

export interface StyledTable extends Table {
  /** The columns set in bold. Without any given, the first. */
  strong?: number[];
}

/** About 24 letters. Only a longer word, such as a web address, may be split. */
const LONGEST_WORD = 120;
/** So that one very long name does not narrow every other row. */
const WIDEST_NAME = 135;
/** A longer heading takes two lines before any cell does. */
const SHORT_HEADING = 20;
/** Spare width beyond this goes to the last column, so that the eye need not jump along a row. */
const MOST_ADDED = 16;

export const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

export function fontOf({ strong = [0] }: StyledTable, column: number): Font {
  return strong.includes(column) ? FONTS.strong : FONTS.body;
}

/** What each column needs for its longest word, and for its longest line. */
function needsOf(table: StyledTable): { word: number; line: number }[] {
  return table.columns.map((heading, column) => {
    let [word, line] = [0, 0];
    const measure = (text: string, font: Font): void => {
      for (const part of text.split('\n')) line = Math.max(line, widthOf(part, font));
      for (const part of text.split(/[ \n]/)) word = Math.max(word, widthOf(part, font));
    };
    measure(heading.length > SHORT_HEADING ? heading.replace(' ', '\n') : heading, FONTS.small);
    for (const cell of new Set(table.rows.map((row) => row[column] ?? '')))
      measure(cell, fontOf(table, column));
    return {
      word: Math.ceil(Math.min(word, LONGEST_WORD)) + CELL_GAP,
      line: Math.ceil(column === 0 && heading ? Math.min(line, WIDEST_NAME) : line) + CELL_GAP,
    };
  });
}

export function unwrappedWidth(table: StyledTable): number {
  return sum(needsOf(table).map(({ line }) => line));
}

/** The widest columns give way first, so that dates and amounts stay on one line. */
export function columnWidths(table: StyledTable, width: number): number[] {
  const needs = needsOf(table);
  const upTo = (limit: number): number[] =>
    needs.map(({ word, line }) => Math.max(word, Math.min(line, limit)));
  let limit = width;
  while (limit > 0 && sum(upTo(limit)) > width) limit--;
  const widths = upTo(limit);
  const fitted = widths.map((column) => Math.min((column * width) / sum(widths), column + MOST_ADDED));
  return [...fitted.slice(0, -1), width - sum(fitted.slice(0, -1))];
}
