import type { UnitKind } from '../numbers';
import { localDay } from '../time';
import { columnsOf } from './counts/columns';
import { mentionsPlatelets } from './counts/headings';
import { resultsOf } from './counts/layouts';
import { readResult, settle, type ReadResult } from './counts/settle';
import { hasDate, isNumber, tablesOf, type Result, type Table } from './counts/tables';
import { readSheets } from './files/sheets';
import { UnreadableFileError, type CountsAnswers, type CountsReading, type ReadingOptions } from './types';

const RESULTS_AT_A_TIME = 2000;
const SHARE_OF_PARSING = 0.4;

const holdsResults = ({ rows }: Table): boolean =>
  rows.some(hasDate) && rows.some(({ cells }) => cells.some(isNumber));

function isAboutPlatelets({ sheet, titles, headings, rows }: Table): boolean {
  return (
    [sheet, ...headings].some(mentionsPlatelets) ||
    [...titles, ...rows].some(({ cells }) => cells.some(mentionsPlatelets))
  );
}

/** Each table with its results. One that holds other dated numbers is listed as left out. */
function findResults(
  tables: Table[],
  main: Table,
  { columns }: CountsAnswers,
): [Table, Result[]][] | undefined {
  // Beside a table of platelets, a bare "Result" is some other test's.
  const named = tables.length > 1 ? tables.filter(isAboutPlatelets) : [];
  const wanted = new Set(
    named.length > 0 ? named : tables.filter(({ sheet }) => sheet === main.sheet || /\d$/.test(sheet)),
  );
  const found = tables.map((table) => {
    if (columns && table === main) return resultsOf(table, columns);
    if (!wanted.has(table)) return undefined;
    return resultsOf(table, table.headings.join() === main.headings.join() ? columns : undefined);
  });
  if (!found.some(Boolean)) return undefined;
  const leftOut = ({ rows }: Table): Result => ({
    row: rows[0]!.number,
    date: '',
    count: '',
    unit: '',
    problem: `No platelet counts were found from here to row ${rows.at(-1)!.number}.`,
  });
  return tables.map((table, index) => [table, found[index] ?? (holdsResults(table) ? [leftOut(table)] : [])]);
}

/**
 * The platelet counts in a CSV, TSV or .xlsx file's bytes, or in pasted text.
 * Rejects with an `UnreadableFileError` where the file as a whole cannot be read.
 */
export async function readCounts(
  input: Uint8Array | ArrayBuffer | string,
  answers: CountsAnswers = {},
  { onProgress, today = localDay(new Date()) }: ReadingOptions = {},
): Promise<CountsReading> {
  await onProgress?.(0);
  const sheets = await readSheets(input);
  await onProgress?.(SHARE_OF_PARSING);
  const tables = sheets.flatMap(tablesOf);
  const dated = tables.filter(holdsResults);
  const main = (dated.length > 1 && dated.find(isAboutPlatelets)) || dated[0] || tables[0];
  if (!main) throw new UnreadableFileError('There are no rows to import: it is empty.');

  const reading: CountsReading = {
    counts: [],
    rows: [],
    skipped: [],
    questions: [],
    examples: {},
    columns: columnsOf(main),
  };
  const found = findResults(tables, main, answers);
  if (!found) return { ...reading, questions: ['columns'] };

  const total = found.reduce((sum, [, results]) => sum + results.length, 0);
  const kinds = new Map<string, UnitKind>();
  let done = 0;
  for (const [table, results] of found) {
    const read: ReadResult[] = [];
    for (const result of results) {
      read.push(readResult(result, kinds));
      if (++done % RESULTS_AT_A_TIME === 0)
        await onProgress?.(SHARE_OF_PARSING + ((1 - SHARE_OF_PARSING) * done) / (total + 1));
    }
    const { counts, rows, skipped, examples } = settle(read, answers, today);
    const where = sheets.length > 1 ? `Sheet “${table.sheet}”: ` : '';
    for (const count of counts) reading.counts.push(count);
    for (const row of rows) reading.rows.push(row);
    for (const { row, message } of skipped) reading.skipped.push({ row, message: where + message });
    reading.examples = { ...examples, ...reading.examples };
  }
  await onProgress?.(1);
  const questions = (['dateOrder', 'unit'] as const).filter((question) => reading.examples[question]);
  return questions.length > 0 ? { ...reading, counts: [], rows: [], skipped: [], questions } : reading;
}
