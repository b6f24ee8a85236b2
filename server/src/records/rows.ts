import {
  recordDay,
  recordDays,
  spansDays,
  whenOf,
  type Collection,
  type FieldsOf,
} from '@symptom-diary/core/records';
import { momentOf } from '@symptom-diary/core/time';
import { query } from '../db/query';
import type { RecordRow } from '../db/tables';

export interface RecordKey {
  account_id: string;
  collection: Collection;
  id: string;
}

export const SHOWN_COLUMNS = ['id', 'version', 'created_at', 'updated_at', 'changed_at', 'fields'] as const;
export type ShownRow = Pick<RecordRow, (typeof SHOWN_COLUMNS)[number]>;

export const selectRow = query((db, key: RecordKey) =>
  db
    .selectFrom('records')
    .select([...SHOWN_COLUMNS, 'plan_id'])
    .where('account_id', '=', key.account_id)
    .where('collection', '=', key.collection)
    .where('id', '=', key.id),
);

export const storeRow = query((db, row: RecordRow) => {
  const {
    account_id,
    collection,
    id,
    created_at,
    version,
    updated_at,
    changed_at,
    fields,
    day,
    at_ms,
    plan_id,
  } = row;
  const changing = { version, created_at, updated_at, changed_at, fields, day, at_ms, plan_id };
  return db
    .insertInto('records')
    .values({ account_id, collection, id, ...changing })
    .onConflict((conflict) => conflict.columns(['account_id', 'collection', 'id']).doUpdateSet(changing));
});

export type Content = Pick<RecordRow, 'fields' | 'day' | 'at_ms' | 'plan_id'>;

export const NO_CONTENT = { changed_at: null, fields: null, day: null, at_ms: null, plan_id: null };

export function contentOf(collection: Collection, fields: FieldsOf<Collection>, createdAt: string): Content {
  const record = { ...fields, createdAt };
  return {
    fields: JSON.stringify(fields),
    day: recordDay(collection, record),
    // Of what spans days it is the end, by which a list finds those that reach into its range.
    at_ms: momentOf(spansDays(collection) ? recordDays(collection, record).to : whenOf(collection, record)),
    plan_id: 'planId' in fields ? fields.planId : null,
  };
}

/**
 * The record or tombstone as the API shows it, spliced so that the stored JSON is never parsed.
 * Ids and stamps have been checked, and hold nothing that needs escaping.
 */
export function rowJson(row: ShownRow, collection?: string): string {
  const head = `{${collection ? `"collection":"${collection}",` : ''}"id":"${row.id}"`;
  const tail = `"updatedAt":"${row.updated_at}","version":${row.version}}`;
  if (row.fields === null) return `${head},"deleted":true,${tail}`;
  const changedAt = row.changed_at ? `"changedAt":${row.changed_at},` : '';
  return `${head},${row.fields.slice(1, -1)},"createdAt":"${row.created_at}",${changedAt}${tail}`;
}

export function parseRow(row: ShownRow): object {
  return JSON.parse(rowJson(row)) as object;
}
