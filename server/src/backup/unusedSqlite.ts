// The file that a move to PostgreSQL leaves. It is not removed, since the move may have been a rehearsal.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { countRecordedAccounts, enforceDeletions } from '../account/deletionRecord';
import { Scrubs } from '../account/scrubs';
import type { Context } from '../context';
import { DATABASE_FILE, openDatabase } from '../db/open';
import type { Settings } from '../settings';
import type { Installation } from './backup';
import { takeDataDir } from './lock';

function hasUnusedSqlite({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>): boolean {
  return !!databaseUrl && !!dataDir && existsSync(join(dataDir, DATABASE_FILE));
}

export function warnOfUnusedSqlite(installation: Installation): void {
  if (!hasUnusedSqlite(installation)) return;
  const file = join(installation.dataDir, DATABASE_FILE);
  installation.log(`${file} is not in use. Remove it once you have moved to PostgreSQL.`);
}

/** Gives the task that erases from the unused file each account that is deleted on PostgreSQL. */
export function unusedSqliteEraser(context: Context, sqliteDriverPath: string): () => Promise<void> {
  const { dataDir } = context.settings;
  let erased = 0;
  return async () => {
    if (!dataDir || !hasUnusedSqlite(context.settings)) return;
    const recorded = countRecordedAccounts(dataDir);
    if (recorded === erased) return;
    // Refused while a server runs on the file.
    const unlock = takeDataDir(dataDir);
    try {
      const database = await openDatabase({ dataDir }, sqliteDriverPath);
      await database
        .write((db) => enforceDeletions(db, dataDir))
        .then(() => new Scrubs({ ...context, database }).runIfDue(true))
        .finally(() => database.close());
    } finally {
      unlock();
    }
    erased = recorded;
  };
}
