import * as z from 'zod/mini';
import { field } from '@symptom-diary/core/records';
import { ApiError } from '../http/errors';
import type { ShownRow } from './rows';

/** A plan may be a thousand times the size of a dose log, so a page is bounded by its text too. */
const PAGE_CHARACTERS = 1_000_000;
const ROWS_PER_READ = 200;

/** The `limit` of a query string. */
export function pageLimit(usual: number, most: number): z.ZodMiniType<number> {
  return z._default(z.pipe(z.transform(Number), field.wholeNumber('limit', 1, most)), usual);
}

export function badCursor(): ApiError {
  const message = 'The cursor is not one that this server gave out.';
  return new ApiError('bad_cursor', message, { fields: { cursor: message } });
}

/** Reads rows a few at a time until the page is full. `cutAfter` is its last row, if more follow. */
export async function fillPage<Row extends ShownRow>(
  mostRows: number,
  readAfter: (last: Row | undefined, count: number) => Promise<Row[]>,
): Promise<{ rows: Row[]; cutAfter?: Row }> {
  const rows: Row[] = [];
  let characters = 0;
  for (;;) {
    const count = Math.min(ROWS_PER_READ, mostRows + 1 - rows.length);
    const read = await readAfter(rows.at(-1), count);
    for (const row of read) {
      if (rows.length === mostRows || characters >= PAGE_CHARACTERS) return { rows, cutAfter: rows.at(-1) };
      rows.push(row);
      characters += row.fields?.length ?? 0;
    }
    if (read.length < count) return { rows };
  }
}
