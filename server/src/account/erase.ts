// The database's part in a deletion, step by step. Each step is one transaction and can be repeated.
import { forgetAddress } from '../auth/codes';
import { retireSessions } from '../auth/sessions';
import type { Context } from '../context';
import { query, type Db } from '../db/query';
import { deleteCheckpoints } from '../sync/checkpoints';
import { findAccount } from './accounts';

/** Small enough that other people's calls are answered between two batches. */
const BATCH_ROWS = 500;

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

const deleteOldestRows = query((db, { accountId }: { accountId: string }) =>
  db
    .deleteFrom('records')
    .where('account_id', '=', accountId)
    .where(
      'version',
      'in',
      db
        .selectFrom('records')
        .select('version')
        .where('account_id', '=', accountId)
        .orderBy('version')
        .limit(BATCH_ROWS),
    )
    .returning('version'),
);

const deleteAccount = query((db, { accountId }: { accountId: string }) =>
  db.deleteFrom('accounts').where('id', '=', accountId),
);

const oweScrub = query((db) => db.updateTable('server_state').set({ scrub_owed: 1 }));

export const noteScrub = query((db, { nowMs }: { nowMs: number }) =>
  db.updateTable('server_state').set({ scrub_owed: 0, scrubbed_ms: nowMs }),
);

/** Answers whether any rows may be left. */
export async function eraseBatch(db: Db, accountId: string): Promise<boolean> {
  // The lock keeps two servers from erasing the same rows, which would look like an empty batch.
  await findAccount(db, 'id', accountId);
  return (await deleteOldestRows(db, { accountId })).length === BATCH_ROWS;
}

/** Removes everything that is left. Answers the address, unless another server got there first. */
export async function eraseAccount(context: Context, db: Db, accountId: string): Promise<string | undefined> {
  const account = await findAccount(db, 'id', accountId);
  if (!account) return undefined;
  await retireSessions(db, accountId);
  await forgetAddress(context, db, account.email);
  await deleteCheckpoints(db, { accountId });
  await deleteAccount(db, { accountId });
  await oweScrub(db);
  return account.email;
}
