// Who may open an account is never set back by a restore, or a lost mailbox or phone would open it again.
import { findAccount } from '../account/accounts';
import { query, type Db } from '../db/query';
import type { AccountRow } from '../db/tables';
import { addCheckpoint } from '../sync/checkpoints';
import type { Draft } from './draft';
import { COPIED_TABLES, deleteOwnedRows, pagesOf } from './tables';

/** Where each column of a restored account comes from. */
const SOURCES: Record<keyof AccountRow, 'backup' | 'replaced'> = {
  id: 'backup',
  profile: 'backup',
  profile_version: 'backup',
  created_at: 'backup',
  updated_at: 'backup',
  changed_at: 'backup',
  counter: 'backup',
  row_count: 'backup',
  deletion_requested_at: 'backup',
  email: 'replaced',
  google_sub: 'replaced',
  next_email: 'replaced',
  next_email_due_ms: 'replaced',
  next_email_blocked: 'replaced',
};

const CARRIED = (Object.keys(SOURCES) as (keyof AccountRow)[]).filter((name) => SOURCES[name] === 'replaced');

/** A change that was waiting at the time of a backup may have been cancelled since. */
export const cancelEmailChanges = query((db) =>
  db
    .updateTable('accounts')
    .set({ next_email: null, next_email_due_ms: null, next_email_blocked: null })
    .where('next_email', 'is not', null),
);

const selectMark = query((db, { id, counter }: AccountRow) =>
  db.selectFrom('checkpoints').select('mark').where('account_id', '=', id).where('version', '=', counter),
);

/** The accounts in both, but for those that the backup has taken further, as it has after a rehearsed move. */
async function* accountsKnownTo(
  replaced: Db,
  db: Db,
): AsyncGenerator<[current: AccountRow, restored: AccountRow]> {
  for await (const accounts of pagesOf(replaced, 'accounts')) {
    for (const current of accounts) {
      const restored = await findAccount(db, 'id', current.id);
      if (!restored) continue;
      const [passed] = restored.counter > current.counter ? await selectMark(db, current) : [];
      const isBehind = passed && passed.mark === (await selectMark(replaced, current))[0]?.mark;
      if (!isBehind) yield [current, restored];
    }
  }
}

/** A sign-out under version 1.0.0 left no row, so only the replaced database's sessions may stand. */
export async function dropOldAccess(replaced: Db, { db }: Draft): Promise<void> {
  const tables = COPIED_TABLES.filter(({ kind }) => kind === 'access');
  for await (const [{ id }] of accountsKnownTo(replaced, db)) {
    for (const table of tables) await deleteOwnedRows(db, table, id);
  }
}

export async function carryAddresses(replaced: Db, { db }: Draft): Promise<void> {
  const set = (id: string, columns: Partial<AccountRow>): Promise<unknown> =>
    db.updateTable('accounts').set(columns).where('id', '=', id).execute();
  const changed: [AccountRow, AccountRow][] = [];
  for await (const [current, restored] of accountsKnownTo(replaced, db)) {
    if (CARRIED.some((name) => current[name] !== restored[name])) changed.push([current, restored]);
  }
  // One may have taken the address that another gave up, so all are freed first.
  for (const [{ id }] of changed) await set(id, { email: id, google_sub: null });
  for (const [current, { id, counter }] of changed) {
    const columns = Object.fromEntries(CARRIED.map((name) => [name, current[name]]));
    await set(id, { ...columns, counter: counter + 1, profile_version: counter + 1 });
    await addCheckpoint(db, id, counter, counter + 1);
  }
}
