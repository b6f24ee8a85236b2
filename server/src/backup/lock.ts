// Keeps a restore apart from servers and backups on SQLite. The lock is SQLite's own, on an empty file,
// so the system frees it when its process dies, and it works even if the diary's file is ruined.
import { closeSync, existsSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { dataFile } from '../db/open';
import { StartError, type Settings } from '../settings';

/** The restored database, until it takes the place of the old one. */
export const RESTORING_FILE = 'restoring.sqlite';

type Unlock = () => void;

export function databaseInUse(): StartError {
  return new StartError('A server or a backup is using the database. Stop every server, then restore again.');
}

export function isBusy(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
}

export function removeUnfinishedRestore(dataDir: string): void {
  for (const suffix of ['', '-journal']) rmSync(join(dataDir, RESTORING_FILE + suffix), { force: true });
}

function lock(dataDir: string, statements: string, refusal: StartError): Unlock {
  const file = dataFile(dataDir, 'lock');
  // Closing a file drops every lock that this process has on it.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec(statements);
  } catch (error) {
    connection.close();
    throw isBusy(error) ? refusal : error;
  }
  removeUnfinishedRestore(dataDir);
  return () => void connection.close();
}

export function shareDataDir({ dataDir, databaseUrl }: Pick<Settings, 'dataDir' | 'databaseUrl'>): Unlock {
  if (databaseUrl || !dataDir) return () => undefined;
  const refusal = new StartError('A restore is under way. Try again when it has finished.');
  return lock(dataDir, 'begin; select * from sqlite_schema', refusal);
}

export function takeDataDir(dataDir: string): Unlock {
  return lock(dataDir, 'pragma journal_mode = memory; begin exclusive', databaseInUse());
}
