// The one tie between records: a dose log belongs to a plan, and goes with it.
import { sql } from 'kysely';
import type { RecordOf } from '@symptom-diary/core/records';
import type { AccountChange } from '../account/change';
import { query } from '../db/query';
import { ApiError, invalidField } from '../http/errors';
import { NO_CONTENT, parseRow, selectRow } from './rows';

export function planDeleted(): ApiError {
  return new ApiError('plan_deleted', 'This treatment has been deleted, with its dose logs.');
}

/** Another account's plan is as unknown as one that never was. */
export async function readPlan(
  { db, account, plans }: AccountChange,
  planId: string,
): Promise<RecordOf<'plans'>> {
  const known = plans.get(planId);
  if (known) return known;
  const [row] = await selectRow(db, { account_id: account.id, collection: 'plans', id: planId });
  if (!row) throw invalidField('planId', 'Treatment is not one of the plans in this diary.');
  if (row.fields === null) throw planDeleted();
  const plan = parseRow(row) as RecordOf<'plans'>;
  plans.set(planId, plan);
  return plan;
}

const REQUIRED_COLUMNS = ['account_id', 'collection', 'id', 'created_at', 'updated_at'] as const;

/** Turns the plan's logs into tombstones, with one version each after `lastVersion`. Gives a row for each. */
export const deleteLogs = query(
  (db, values: { accountId: string; planId: string; updatedAt: string; lastVersion: number }) => {
    const logs = db
      .selectFrom('records')
      .select([
        ...REQUIRED_COLUMNS,
        sql`row_number() over (order by version) + ${values.lastVersion}`.as('next'),
      ])
      .where('account_id', '=', values.accountId)
      .where('plan_id', '=', values.planId);
    // Every row conflicts, and is found by its key. A join could be planned as a scan for each log.
    return db
      .insertInto('records')
      .columns([...REQUIRED_COLUMNS, 'version'])
      .expression(logs)
      .onConflict((conflict) =>
        conflict.columns(['account_id', 'collection', 'id']).doUpdateSet((eb) => ({
          ...NO_CONTENT,
          plan_id: values.planId,
          updated_at: values.updatedAt,
          version: eb.ref('excluded.version'),
        })),
      )
      .returning('version');
  },
);
