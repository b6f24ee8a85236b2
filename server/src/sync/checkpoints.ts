// A version alone cannot show that a database has gone back in time, because other writes reach it again.
// So each transaction leaves a random mark beside the version that it reached.
import { randomUUID } from 'node:crypto';
import { query, type Db } from '../db/query';
import type { CheckpointRow } from '../db/tables';

/** About two years of a busy diary. A device that has been away for longer fetches the diary afresh. */
export const KEPT_CHECKPOINTS = 5000;
export const VERSIONS_PER_PRUNING = 250;

const CHECKPOINT = /^(\d{1,15})\./;

type Point = Pick<CheckpointRow, 'account_id' | 'version'>;

const insertMark = query((db, { account_id, version, mark }: CheckpointRow) =>
  db.insertInto('checkpoints').values({ account_id, version, mark }),
);

const deleteOldMarks = query((db, { accountId }: { accountId: string }) =>
  db
    .deleteFrom('checkpoints')
    .where('account_id', '=', accountId)
    .where(
      'version',
      '<=',
      db
        .selectFrom('checkpoints')
        .select('version')
        .where('account_id', '=', accountId)
        .orderBy('version', 'desc')
        .limit(1)
        .offset(KEPT_CHECKPOINTS),
    ),
);

export const deleteCheckpoints = query((db, { accountId }: { accountId: string }) =>
  db.deleteFrom('checkpoints').where('account_id', '=', accountId),
);

const selectLastUpTo = query((db, point: Point) =>
  db
    .selectFrom('checkpoints')
    .select(['version', 'mark', db.selectFrom('server_state').select('epoch').as('epoch')])
    .where('account_id', '=', point.account_id)
    .where('version', '<=', point.version)
    .orderBy('version', 'desc')
    .limit(1),
);

export function newMark(): string {
  return randomUUID().slice(-12);
}

/** Marks a transaction that took the account's counter from `before` to `version`. */
export async function addCheckpoint(
  db: Db,
  accountId: string,
  before: number,
  version: number,
): Promise<void> {
  await insertMark(db, { account_id: accountId, version, mark: newMark() });
  const isPruningDue = Math.floor(version / VERSIONS_PER_PRUNING) > Math.floor(before / VERSIONS_PER_PRUNING);
  if (isPruningDue) await deleteOldMarks(db, { accountId });
}

/** It holds the database's epoch, so that none outlives the `restored` command. */
export async function lastCheckpoint(
  db: Db,
  accountId: string,
  upTo = Number.MAX_SAFE_INTEGER,
): Promise<string | undefined> {
  const [row] = await selectLastUpTo(db, { account_id: accountId, version: upTo });
  return row && `${row.version}.${row.epoch}${row.mark}`;
}

export async function isInHistory(db: Db, accountId: string, checkpoint: string): Promise<boolean> {
  const version = CHECKPOINT.exec(checkpoint)?.[1];
  return !!version && (await lastCheckpoint(db, accountId, +version)) === checkpoint;
}
