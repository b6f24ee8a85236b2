// What a restore must not undo, taken from the database that it replaces.
import { sql } from 'kysely';
import { saveCounts } from '../account/accounts';
import { enforceDeletions, noteDeletedAccount } from '../account/deletionRecord';
import { selectMarked } from '../account/erase';
import type { Db } from '../db/query';
import type { AccountRow, RecordRow } from '../db/tables';
import { selectRow, storeRow, type RecordKey } from '../records/rows';
import { deleteRecord } from '../records/writes';
import { addCheckpoint } from '../sync/checkpoints';
import { carryAddresses, dropOldAccess } from './access';
import type { Draft } from './draft';
import { isSqliteDamage } from './snapshot';
import { accountIds, COPIED_TABLES, pagesOf } from './tables';

async function carryUnfinishedDeletions(replaced: Db, draft: Draft): Promise<void> {
  for (const { id } of await selectMarked(replaced)) {
    await noteDeletedAccount(draft.db, id);
    const rows = await replaced
      .selectFrom('sessions')
      .select('token_hash')
      .where('account_id', '=', id)
      .execute();
    draft.insert({ table: 'deleted_tokens', rows }, 'replace');
  }
}

async function carryAllButDiaries(replaced: Db, draft: Draft): Promise<void> {
  const restored: Set<unknown> = await accountIds(draft.db);
  for (const { name, owner } of COPIED_TABLES.filter(({ kind }) => kind !== 'diary')) {
    for await (const rows of pagesOf(replaced, name)) {
      draft.insert(
        { table: name, rows: rows.filter((row) => !owner || restored.has(row[owner])) },
        'replace',
      );
    }
  }
}

async function carryTombstone(db: Db, account: AccountRow, tombstone: RecordRow): Promise<void> {
  const { account_id, collection, id, updated_at, version } = tombstone;
  const key = { account_id, collection, id } as RecordKey;
  if (collection === 'plans') {
    const change = { db, account, mostRows: Infinity, plans: new Map() };
    await deleteRecord(change, key, { sent: updated_at, now: new Date(updated_at) });
    return;
  }
  const [stored] = await selectRow(db, key);
  const leadMs = stored ? Date.parse(stored.updated_at) - Date.parse(updated_at) : -Infinity;
  const isKnown = stored?.fields === null && leadMs >= 0;
  // The backup can be the newer of the two, and hold an entry that was put back after its deletion.
  const wasUndone = stored && leadMs > 0 && stored.version > version;
  if (isKnown || wasUndone) return;
  if (!stored) account.row_count++;
  await storeRow(db, { ...tombstone, version: ++account.counter });
}

/** Even of entries that the backup never had, or a device that still holds one would send it again. */
async function carryTombstones(replaced: Db, { db }: Draft): Promise<void> {
  for await (const accounts of pagesOf(db, 'accounts')) {
    for (const account of accounts) {
      const before = account.counter;
      for await (const rows of pagesOf(
        replaced,
        'records',
        sql`account_id = ${account.id} and fields is null`,
      )) {
        for (const tombstone of rows) await carryTombstone(db, account, tombstone);
        await saveCounts(db, account);
      }
      if (account.counter > before) await addCheckpoint(db, account.id, before, account.counter);
    }
  }
}

/** Takes what it can from a damaged file. Answers whether that was everything. */
export async function carryOver(replaced: Db, draft: Draft, dataDir: string): Promise<boolean> {
  // Before the addresses, since a deleted account's may have been taken since.
  const dropDeletedAccounts = (): Promise<unknown> => enforceDeletions(draft.db, dataDir);
  const steps = [
    carryUnfinishedDeletions,
    dropOldAccess,
    carryAllButDiaries,
    dropDeletedAccounts,
    carryAddresses,
    carryTombstones,
  ];
  let isComplete = true;
  for (const step of steps) {
    await step(replaced, draft).catch((error: unknown) => {
      if (!isSqliteDamage(error)) throw error;
      isComplete = false;
    });
  }
  return isComplete;
}
