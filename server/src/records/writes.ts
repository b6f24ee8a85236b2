import { checkLogAgainstPlan } from '@symptom-diary/core/dosing';
import type { Collection, FieldsOf } from '@symptom-diary/core/records';
import { lockOpenAccount, saveCounts } from '../account/accounts';
import type { Context } from '../context';
import type { AccountRow, RecordRow } from '../db/tables';
import { accept, ApiError } from '../http/errors';
import { deleteLogs, planDeleted, readPlan } from './plans';
import { contentOf, NO_CONTENT, selectRow, storeRow, type RecordKey, type ShownRow } from './rows';
import { winningStamp, type Stamping } from './stamps';

/** A deleted plan, and each log that went with it, stays deleted whatever the stamps. */
function isFinal(key: RecordKey, stored: Pick<RecordRow, 'fields' | 'plan_id'> | undefined): boolean {
  return stored?.fields === null && (key.collection === 'plans' || stored.plan_id !== null);
}

function rowCountAfter({ settings }: Context, account: AccountRow, isNew: boolean): number {
  if (!isNew) return account.row_count;
  const most = settings.limits.rowsPerAccount;
  if (account.row_count < most) return account.row_count + 1;
  const limit = most.toLocaleString('en-GB');
  throw new ApiError('account_full', `A diary can hold at most ${limit} entries, counting deleted ones.`);
}

/** Answers the record or marker that now stands. */
export function putRecord(
  context: Context,
  key: RecordKey,
  fields: FieldsOf<Collection>,
  stamping: Stamping,
): Promise<ShownRow> {
  return context.database.write(async (db) => {
    const account = await lockOpenAccount(db, key.account_id);
    const [stored] = await selectRow(db, key);
    if (isFinal(key, stored)) throw planDeleted();
    const plan = 'planId' in fields ? await readPlan(db, account.id, fields.planId) : undefined;
    const updatedAt = winningStamp(stamping, stored?.updated_at);
    if (!updatedAt) return stored as ShownRow;
    if ('planId' in fields) accept(checkLogAgainstPlan(fields, plan));

    const rowCount = rowCountAfter(context, account, !stored);
    const createdAt = stored?.created_at ?? updatedAt;
    const row = {
      ...key,
      ...contentOf(key.collection, fields, createdAt),
      version: account.counter + 1,
      created_at: createdAt,
      updated_at: updatedAt,
    };
    await storeRow(db, row);
    await saveCounts(db, { id: account.id, counter: row.version, row_count: rowCount });
    return row;
  });
}

/** Leaves a marker even for an id never seen, so that an older write still on its way loses. */
export function deleteRecord(context: Context, key: RecordKey, stamping: Stamping): Promise<void> {
  return context.database.write(async (db) => {
    const account = await lockOpenAccount(db, key.account_id);
    const [stored] = await selectRow(db, key);
    const isRepeat = stored?.fields === null && !stamping.sent;
    if (isRepeat || isFinal(key, stored)) return;
    const isPlan = key.collection === 'plans';
    const updatedAt = winningStamp(stamping, isPlan ? undefined : stored?.updated_at);
    if (!updatedAt) return;

    const rowCount = rowCountAfter(context, account, !stored);
    const version = account.counter + 1;
    const createdAt = stored?.created_at ?? updatedAt;
    await storeRow(db, { ...key, ...NO_CONTENT, version, created_at: createdAt, updated_at: updatedAt });
    const logs = isPlan
      ? await deleteLogs(db, { accountId: account.id, planId: key.id, updatedAt, lastVersion: version })
      : [];
    await saveCounts(db, { id: account.id, counter: version + logs.length, row_count: rowCount });
  });
}
