// The database's part in a deletion, step by step. Each step is one transaction and can be repeated.
import { forgetAddress } from '../auth/codes';
import { retireSessions } from '../auth/sessions';
import type { Context } from '../context';
import { query, type Db } from '../db/query';
import { deleteCheckpoints } from '../sync/checkpoints';
import { findAccount } from './accounts';
import { noteDeletedAccount } from './deletionRecord';
import { oweScrub } from './scrubs';

/** Small enough that other people's calls are answered between two batches. */
const BATCH_ROWS = 500;
/** Each batch rewrites pages all over the account's indexes, so more batches would cost more for each row. */
const MOST_BATCHES = 50;

export const markForDeletion = query((db, { accountId, at }: { accountId: string; at: string }) =>
  db
    .updateTable('accounts')
    .set({ deletion_requested_at: at })
    .where('id', '=', accountId)
    .where('deletion_requested_at', 'is', null),
);

export const selectMarked = query((db) =>
  db.selectFrom('accounts').select('id').where('deletion_requested_at', 'is not', null),
);

const selectVersionAt = query((db, { accountId, position }: { accountId: string; position: number }) =>
  db
    .selectFrom('records')
    .select('version')
    .where('account_id', '=', accountId)
    .orderBy('version')
    .limit(1)
    .offset(position),
);

// A plain range: with stale statistics, PostgreSQL may run a subquery again for every row.
const deleteRowsBefore = query((db, { accountId, version }: { accountId: string; version: number }) =>
  db.deleteFrom('records').where('account_id', '=', accountId).where('version', '<', version),
);

const deleteAccount = query((db, { accountId }: { accountId: string }) =>
  db.deleteFrom('accounts').where('id', '=', accountId),
);

/** Answers whether any rows are left. */
export async function eraseBatch(db: Db, accountId: string): Promise<boolean> {
  // The lock keeps two servers from erasing the same rows.
  const account = await findAccount(db, 'id', accountId);
  if (!account) return false;
  const position = Math.max(BATCH_ROWS, Math.ceil(account.row_count / MOST_BATCHES));
  const [firstLeft] = await selectVersionAt(db, { accountId, position });
  await deleteRowsBefore(db, { accountId, version: firstLeft?.version ?? Number.MAX_SAFE_INTEGER });
  return !!firstLeft;
}

/** Removes everything that is left. Answers the address, unless another server got there first. */
export async function eraseAccount(context: Context, db: Db, accountId: string): Promise<string | undefined> {
  const account = await findAccount(db, 'id', accountId);
  if (!account) return undefined;
  await retireSessions(db, accountId);
  await forgetAddress(context, db, account.email);
  await deleteCheckpoints(db, { accountId });
  await deleteAccount(db, { accountId });
  await noteDeletedAccount(db, accountId);
  await oweScrub(db);
  return account.email;
}
