import type { RecordOf } from '@symptom-diary/core/records';
import type { Context } from '../context';
import type { Db } from '../db/query';
import type { AccountRow } from '../db/tables';
import { addCheckpoint } from '../sync/checkpoints';
import { lockOpenAccount, saveCounts } from './accounts';

/** A transaction on one account. */
export interface AccountChange {
  db: Db;
  /** The locked row. Each write keeps it up to date, and its counts are saved at the end. */
  account: AccountRow;
  mostRows: number;
  /** The plans read so far, since a batch of dose logs names few. */
  plans: Map<string, RecordOf<'plans'>>;
}

/** Whether a write was stored, and what stands after it. */
export interface Written<ServerStatus> {
  outcome: 'stored' | 'stale';
  standing: ServerStatus;
}

/** Every write to a diary goes through here. */
export async function changeAccount<T>(
  { database, settings, waiters }: Context,
  accountId: string,
  work: (change: AccountChange) => Promise<T>,
): Promise<T> {
  const { result, hasChanged } = await database.write(async (db) => {
    const account = await lockOpenAccount(db, accountId);
    const before = account.counter;
    const result = await work({ db, account, mostRows: settings.limits.rowsPerAccount, plans: new Map() });
    const hasChanged = account.counter > before;
    if (hasChanged) {
      await saveCounts(db, account);
      await addCheckpoint(db, accountId, before, account.counter);
    }
    return { result, hasChanged };
  });
  if (hasChanged) waiters.announce(accountId);
  return result;
}
