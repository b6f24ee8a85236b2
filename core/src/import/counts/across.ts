// The layout with a row for each test and a column for each date.
import { readDate } from './dates';
import { isHeading, namesPlateletCount, unitInHeading } from './headings';
import {
  hasDate,
  holdsResult,
  isAboutAnotherDate,
  isNoResult,
  isUnit,
  unitInTitles,
  type Result,
  type Row,
  type Table,
} from './tables';

export function resultsAcross(table: Table): Result[] | undefined {
  const { rows } = table;
  if (rows.some(holdsResult)) return undefined;
  const labelled = (kind: 'time' | 'note' | 'unit'): Row | undefined =>
    rows.find(({ cells }) => isHeading(kind, cells[0]!));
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
    const unit = beside || unitInHeading(name) || unitInTitles(table);
    row.cells.forEach((count, place) => {
      // That day had other tests, or this is a column of ranges.
      if (place < start || isNoResult(count) || /^\D+$/.test(headings[place] ?? '')) return;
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
