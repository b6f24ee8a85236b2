import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { moveIntoPlace } from '../db/flush';
import { migrate } from '../db/migrations';
import { DATABASE_FILE } from '../db/open';
import type { Db } from '../db/query';
import { discardRewrite } from '../db/rewrite';
import type { Installation } from './backup';
import type { Draft } from './draft';
import { databaseInUse, isBusy, removeUnfinishedRestore, RESTORING_FILE, takeDataDir } from './lock';
import { isSqliteDamage, queryBuilderOn } from './snapshot';

/** Gives nothing if the file is missing or ruined. */
async function openReplaced(file: string): Promise<Db | undefined> {
  if (!existsSync(file)) return undefined;
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    // Folds the write-ahead log into the file, which fails while any other program has it open.
    connection.pragma('journal_mode = DELETE');
    const db = queryBuilderOn(connection);
    await migrate(db);
    return db;
  } catch (error) {
    connection.close();
    if (isSqliteDamage(error)) return undefined;
    throw isBusy(error) ? databaseInUse() : error;
  }
}

/** The old file stays until one rename puts the new one in its place. */
export async function replaceSqlite(
  { dataDir, log }: Installation,
  draft: Draft,
  finishDraft: (replaced: Db | undefined) => Promise<void>,
): Promise<void> {
  const [file, restoring] = [join(dataDir, DATABASE_FILE), join(dataDir, RESTORING_FILE)];
  const unlock = takeDataDir(dataDir);
  try {
    const replaced = await openReplaced(file);
    await finishDraft(replaced).finally(() => replaced?.destroy());
    await discardRewrite(file);
    log('Restoring: writing the database');
    writeFileSync(restoring, '', { mode: 0o600 });
    draft.saveAs(restoring);
    // A ruined database's log would corrupt the new one.
    for (const suffix of ['-wal', '-shm', '-journal']) rmSync(file + suffix, { force: true });
    moveIntoPlace(restoring, file);
  } finally {
    removeUnfinishedRestore(dataDir);
    unlock();
  }
}
