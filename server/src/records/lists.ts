import { sql } from 'kysely';
import * as z from 'zod/mini';
import { checkWith, field, spansDays, type Collection } from '@symptom-diary/core/records';
import { FIRST_DAY, LAST_DAY, momentOf } from '@symptom-diary/core/time';
import { query, type Db } from '../db/query';
import type { RecordRow } from '../db/tables';
import { accept, invalidField } from '../http/errors';
import { badCursor, fillPage, pageLimit } from './pages';
import { rowJson, SHOWN_COLUMNS, type ShownRow } from './rows';

const CURSOR = /^(\d{4}-\d\d-\d\d)_(-?\d{1,15})_([0-9a-f-]{10,36})$/;

export const listQuerySchema = z.object({
  from: z._default(field.day('from'), FIRST_DAY),
  to: z._default(field.day('to'), LAST_DAY),
  limit: pageLimit(200, 1000),
  cursor: z.optional(z.unknown()),
});

type Position = Pick<RecordRow, 'day' | 'at_ms' | 'id'>;

const selectAfter = query(
  (
    db,
    values: Position & { accountId: string; collection: string; to: string; fromMs: number; count: number },
  ) =>
    db
      .selectFrom('records')
      .select([...SHOWN_COLUMNS, 'day', 'at_ms'])
      .where('account_id', '=', values.accountId)
      .where('collection', '=', values.collection)
      .where(sql<boolean>`(day, at_ms, id) > (${values.day}, ${values.at_ms}, ${values.id})`)
      .where('day', '<=', values.to)
      .where('at_ms', '>=', values.fromMs)
      .orderBy('day')
      .orderBy('at_ms')
      .orderBy('id')
      .limit(values.count),
);

function startOf(from: string, cursor: unknown): Position {
  const beforeRange = { day: from, at_ms: Number.MIN_SAFE_INTEGER, id: '' };
  if (cursor === undefined || cursor === '') return beforeRange;
  const [, day, atMs, id] = (typeof cursor === 'string' && CURSOR.exec(cursor)) || [];
  if (!day || !id) throw badCursor();
  return day < from ? beforeRange : { day, at_ms: Number(atMs), id };
}

/** A `ListPage` as JSON: by each record's own day, then by its instant. */
export async function listRecords(
  db: Db,
  accountId: string,
  collection: Collection,
  queryString: unknown,
): Promise<string> {
  const { from, to, limit, cursor } = accept(checkWith(listQuerySchema, queryString));
  if (to < from) throw invalidField('to', 'to cannot be before from.');
  const spans = spansDays(collection);
  const start = startOf(spans ? FIRST_DAY : from, cursor);
  const fromMs = spans ? momentOf(from) : Number.MIN_SAFE_INTEGER;
  const { rows, cutAfter } = await fillPage<ShownRow & Position>(limit, (last, count) => {
    const { day, at_ms, id } = last ?? start;
    return selectAfter(db, { accountId, collection, to, fromMs, count, day, at_ms, id });
  });
  const next = cutAfter ? `${cutAfter.day}_${cutAfter.at_ms}_${cutAfter.id}` : null;
  return `{"items":[${rows.map((row) => rowJson(row)).join()}],"next":${JSON.stringify(next)}}`;
}
