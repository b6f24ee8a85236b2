import { randomUUID } from 'node:crypto';
import { profileSchema } from '@symptom-diary/core/records';
import { isPostgres, query, type Db } from '../db/query';
import type { AccountRow } from '../db/tables';
import { ApiError } from '../http/errors';
import { addCheckpoint } from '../sync/checkpoints';

type AccountKey = 'id' | 'email' | 'google_sub';
type Select = (db: Db, values: { key: string }) => Promise<AccountRow[]>;

/** Holding the row until the commit puts an account's writes, and so its versions, in one order. */
function lockBy(column: AccountKey): Select {
  return query((db, { key }: { key: string }) =>
    db
      .selectFrom('accounts')
      .selectAll()
      .where(column, '=', key)
      .$if(isPostgres(db), (select) => select.forUpdate()),
  );
}

const LOCKS = { id: lockBy('id'), email: lockBy('email'), google_sub: lockBy('google_sub') };

export const selectAccount = query((db, { accountId }: { accountId: string }) =>
  db.selectFrom('accounts').selectAll().where('id', '=', accountId),
);

const insertAccount = query((db, { id, email, createdAt }: Record<'id' | 'email' | 'createdAt', string>) =>
  db
    .insertInto('accounts')
    .values({
      id,
      email,
      profile: JSON.stringify(profileSchema.parse({})),
      profile_version: 1,
      created_at: createdAt,
      counter: 1,
      row_count: 0,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'counter']),
);

export const linkGoogle = query((db, { accountId, sub }: { accountId: string; sub: string }) =>
  db.updateTable('accounts').set({ google_sub: sub }).where('id', '=', accountId),
);

export const saveCounts = query((db, values: Pick<AccountRow, 'id' | 'counter' | 'row_count'>) =>
  db
    .updateTable('accounts')
    .set({ counter: values.counter, row_count: values.row_count })
    .where('id', '=', values.id),
);

export function accountDeleted(): ApiError {
  return new ApiError('account_deleted', 'This account has been deleted.');
}

export function deletionPending(): ApiError {
  return new ApiError('deletion_pending', 'This account is being deleted.');
}

/** For use in a write: the account stays locked until it ends. */
export async function findAccount(db: Db, by: AccountKey, key: string): Promise<AccountRow | undefined> {
  return (await LOCKS[by](db, { key }))[0];
}

export async function findOrCreateAccount(db: Db, email: string, now: Date): Promise<AccountRow | undefined> {
  const [created] = await insertAccount(db, { id: randomUUID(), email, createdAt: now.toISOString() });
  if (created) await addCheckpoint(db, created.id, 0, created.counter);
  return findAccount(db, 'email', email);
}

export async function readAccountEvenIfMarked(db: Db, accountId: string): Promise<AccountRow> {
  const [account] = await selectAccount(db, { accountId });
  if (!account) throw accountDeleted();
  return account;
}

/** A deletion may have begun after the caller's token was checked. */
function requireOpen(account: AccountRow | undefined): AccountRow {
  if (!account) throw accountDeleted();
  if (account.deletion_requested_at) throw deletionPending();
  return account;
}

export async function readAccount(db: Db, accountId: string): Promise<AccountRow> {
  return requireOpen(await readAccountEvenIfMarked(db, accountId));
}

/** Every write starts here. */
export async function lockOpenAccount(db: Db, accountId: string): Promise<AccountRow> {
  return requireOpen(await findAccount(db, 'id', accountId));
}
