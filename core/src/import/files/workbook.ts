import { writeNumber } from '../../numbers';
import { readXlsxFile, strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from '../libraries';
import { UnreadableFileError, type Sheet } from '../types';
import { CELL_LIMIT, ROW_LIMIT, tooLarge, UNPACKED_LIMIT } from './limits';

// Deflate grows at most a thousandfold, so one step cannot pass the limit by much.
const STEP_BYTES = 8192;
const EXCEL_ROWS = 1_048_576;
const WORKBOOK = 'xl/workbook.xml';

/** Counts what really comes out, since the sizes that a zip declares can be wrong. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  const parts: Record<string, Uint8Array> = {};
  let total = 0;
  const unzip = new Unzip((file) => {
    if (!/^xl\/.*\.(xml|rels)$/.test(file.name)) return;
    if (total + (file.originalSize ?? 0) > UNPACKED_LIMIT) throw tooLarge('unpacked');
    const chunks: { at: number; chunk: Uint8Array }[] = [];
    let size = 0;
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      total += chunk.length;
      if (total > UNPACKED_LIMIT) throw tooLarge('unpacked');
      chunks.push({ at: size, chunk });
      size += chunk.length;
      if (!isLast) return;
      const part = (parts[file.name] = new Uint8Array(size));
      for (const each of chunks) part.set(each.chunk, each.at);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES)
    unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  return parts;
}

/** The library fills the whole rectangle up to a sheet's furthest value, however small the file. */
function cellsSpanned(xml: string): number {
  const address = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)[^<>]*>/g;
  let [rows, columns, emptyRows] = [0, 0, 0];
  for (let found; (found = address.exec(xml));) {
    const row = Number(found[2]);
    if (row > EXCEL_ROWS) return Infinity;
    emptyRows = Math.max(emptyRows, row);
    if (!found[1] || found[0].endsWith('/>')) continue;
    let column = 0;
    for (const letter of found[1]) column = column * 26 + letter.charCodeAt(0) - 64;
    rows = Math.max(rows, row);
    columns = Math.max(columns, column);
  }
  if (rows > ROW_LIMIT) throw tooLarge('rows');
  return rows * columns + emptyRows;
}

function cellText(cell: unknown): string {
  if (typeof cell === 'number') return writeNumber(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return String(cell ?? '');
  // Excel's times are fractions of a day, which can fall just short of their minute.
  const moment = new Date(cell.getTime() + 500).toJSON() ?? '';
  const isTimeAlone = moment < '1904-01-02';
  return isTimeAlone ? moment.slice(11, 16) : moment.slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

async function parse(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unpack(bytes);
  let cells = 0;
  for (const part of Object.values(parts)) cells += cellsSpanned(strFromU8(part));
  if (cells > CELL_LIMIT) throw tooLarge('cells');
  // The library misses LibreOffice's spelling, and every date would be four years early.
  parts[WORKBOOK] = strToU8(strFromU8(parts[WORKBOOK]!).replace('date1904="true"', 'date1904="1"'));
  // Handed over uncompressed, since the library inflates large parts in a Worker, which phones lack.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellText)) }));
}

export function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  return parse(bytes).catch((cause: unknown) => {
    if (cause instanceof UnreadableFileError) throw cause;
    throw new UnreadableFileError(
      'This file is damaged or is not an .xlsx workbook. Save it again as .xlsx or CSV.',
      { cause },
    );
  });
}
