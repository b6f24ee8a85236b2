import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { UnreadableFileError, type Sheet } from '../types';
import { MOST_FILE_BYTES, ROW_LIMIT, tooLarge } from './limits';
import { splitLooseLines } from './looseLines';
import { completeTextDecoder } from './textDecoder';
import { readWorkbook } from './workbook';

const DELIMITERS = ['\t', ';', ',', '|'];

function readRows(text: string): string[][] {
  if (text.includes('\0') || text.startsWith('%PDF')) {
    throw new UnreadableFileError(
      'This is not a CSV, TSV or .xlsx file. Save it as one of those, without a password, or paste its rows.',
    );
  }
  // Empty lines would mislead the guess, but rows must keep their numbers.
  const { delimiter } = Papa.parse(text, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: true,
    preview: 1,
  }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: ROW_LIMIT + 2 });
  if (data.length > ROW_LIMIT + 1) throw tooLarge('rows');
  // It would swallow the rows after it.
  const stray = errors.find(({ type }) => type === 'Quotes');
  if (stray) {
    throw new UnreadableFileError(
      `Row ${(stray.row ?? 0) + 1} has a stray quotation mark. Remove it and try again.`,
    );
  }
  return splitLooseLines(text) ?? data;
}

export async function readSheets(input: Uint8Array | ArrayBuffer | string): Promise<Sheet[]> {
  const content = typeof input === 'string' || ArrayBuffer.isView(input) ? input : new Uint8Array(input);
  if (content.length > MOST_FILE_BYTES) throw tooLarge('file');
  completeTextDecoder();
  const isZip = content[0] === 0x50 && content[1] === 0x4b && content[2] === 3;
  if (isZip) return readWorkbook(content as Uint8Array);
  return [{ name: '', rows: readRows(ensureString(content).replace(/\r+\n?/g, '\n')) }];
}
