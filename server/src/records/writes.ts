// A write is refused before it has stored anything, so the rest of its batch can go on.
import { checkLogAgainstPlan } from '@symptom-diary/core/dosing';
import type { Collection, FieldsOf } from '@symptom-diary/core/records';
import type { AccountChange, Written } from '../account/change';
import type { RecordRow } from '../db/tables';
import { accept, ApiError } from '../http/errors';
import { deleteLogs, planDeleted, readPlan } from './plans';
import { contentOf, NO_CONTENT, parseRow, selectRow, storeRow, type RecordKey, type ShownRow } from './rows';
import { changeTimesOf, firstStamp, isBaseStale, winningStamp, type Stamping } from './stamps';

/** A deleted plan, and each log that went with it, stays deleted whatever the stamps. */
function isFinal(key: RecordKey, stored: Pick<RecordRow, 'fields' | 'plan_id'> | undefined): boolean {
  return stored?.fields === null && (key.collection === 'plans' || stored.plan_id !== null);
}

/** Counts a write that is about to be stored, and gives its version. */
function takeVersion({ account, mostRows }: AccountChange, isNew: boolean): number {
  if (isNew && account.row_count >= mostRows) {
    const limit = mostRows.toLocaleString('en-GB');
    throw new ApiError('account_full', `A diary can hold at most ${limit} entries, counting deleted ones.`);
  }
  if (isNew) account.row_count++;
  return ++account.counter;
}

async function store({ db, plans }: AccountChange, row: RecordRow): Promise<Written<ShownRow>> {
  await storeRow(db, row);
  if (row.collection === 'plans') plans.delete(row.id);
  return { outcome: 'stored', standing: row };
}

export async function putRecord(
  change: AccountChange,
  key: RecordKey,
  fields: FieldsOf<Collection>,
  stamping: Stamping,
): Promise<Written<ShownRow | undefined>> {
  const [stored] = await selectRow(change.db, key);
  const isStale = isBaseStale(stamping, stored?.version, stored?.updated_at);
  if (!isStale && isFinal(key, stored)) throw planDeleted();
  const plan = 'planId' in fields ? await readPlan(change, fields.planId) : undefined;
  const updatedAt = !isStale && winningStamp(stamping, stored?.updated_at);
  if (!updatedAt) return { outcome: 'stale', standing: stored };
  if ('planId' in fields) accept(checkLogAgainstPlan(fields, plan));

  const createdAt = firstStamp(stamping, stored?.created_at) ?? updatedAt;
  const edit = { readBefore: () => stored && parseRow(stored), fields, updatedAt };
  return store(change, {
    version: takeVersion(change, !stored),
    created_at: createdAt,
    updated_at: updatedAt,
    changed_at: changeTimesOf(key.collection, stamping, edit),
    ...key,
    ...contentOf(key.collection, fields, createdAt),
  });
}

/** Leaves a tombstone even for an id never seen, so that an older write still on its way loses. */
export async function deleteRecord(
  change: AccountChange,
  key: RecordKey,
  stamping: Stamping,
): Promise<Written<ShownRow | undefined>> {
  const { db, account } = change;
  const [stored] = await selectRow(db, key);
  const isPlan = key.collection === 'plans';
  const isRepeat = stored?.fields === null && !stamping.sent;
  const isStale =
    isRepeat || isFinal(key, stored) || isBaseStale(stamping, stored?.version, stored?.updated_at);
  const updatedAt = !isStale && winningStamp(stamping, isPlan ? undefined : stored?.updated_at);
  if (!updatedAt) return { outcome: 'stale', standing: stored };

  const version = takeVersion(change, !stored);
  const stamps = { created_at: stored?.created_at ?? updatedAt, updated_at: updatedAt };
  const written = await store(change, { version, ...stamps, ...key, ...NO_CONTENT });
  if (isPlan) {
    const logs = await deleteLogs(db, {
      accountId: account.id,
      planId: key.id,
      updatedAt,
      lastVersion: version,
    });
    account.counter += logs.length;
  }
  return written;
}
