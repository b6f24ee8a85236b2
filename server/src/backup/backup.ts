import { existsSync, realpathSync, rmSync, statSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { DELETION_RECORD } from '../account/deletionRecord';
import { moveIntoPlace } from '../db/flush';
import { DATABASE_FILE } from '../db/open';
import type { Log } from '../log';
import { StartError } from '../settings';
import { withBackupFile, writeBackupFile } from './file';
import { shareDataDir } from './lock';
import { withProgress } from './progress';
import { withPostgresSnapshot, withSqliteSnapshot, type SnapshotUser } from './snapshot';

/** What the commands work on. */
export interface Installation {
  dataDir: string;
  databaseUrl?: string;
  sqliteDriverPath: string;
  log: Log;
}

/** Run by root, a command would leave files in DATA_DIR that the server cannot open. */
export function requireServersUser(dataDir: string): void {
  if (process.getuid?.() !== 0) return;
  const owners = ['secret', DELETION_RECORD].map(
    (name) => statSync(join(dataDir, name), { throwIfNoEntry: false })?.uid,
  );
  if (owners.some(Boolean))
    throw new StartError(`Run this as the server's user, who owns the files in ${dataDir}.`);
}

export async function withCurrentSnapshot<T>(installation: Installation, work: SnapshotUser<T>): Promise<T> {
  const { databaseUrl, dataDir } = installation;
  if (databaseUrl) return withPostgresSnapshot(databaseUrl, work);
  const file = join(dataDir, DATABASE_FILE);
  if (!existsSync(file))
    throw new StartError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
  const unlock = shareDataDir(installation);
  return withSqliteSnapshot(file, work).finally(unlock);
}

function checkDestination(file: string, dataDir: string): void {
  const folder = dirname(file);
  if (!existsSync(folder)) throw new StartError(`There is no folder at ${folder}.`);
  if (existsSync(dataDir) && join(realpathSync(folder), sep).startsWith(join(realpathSync(dataDir), sep))) {
    throw new StartError(
      'Put the backup outside DATA_DIR, where it would keep the text of accounts deleted later.',
    );
  }
  if (existsSync(file)) throw new StartError(`${file} already exists. Give the backup a new name.`);
}

export async function backUp(installation: Installation, file: string): Promise<void> {
  const { dataDir, log } = installation;
  checkDestination(file, dataDir);
  const partial = `${file}.partial`;
  rmSync(partial, { force: true });
  const counts = { accounts: 0, records: 0 };
  try {
    await withCurrentSnapshot(installation, (snapshot) =>
      writeBackupFile(partial, withProgress(snapshot, 'Copying', log)),
    );
    await withBackupFile(partial, async (snapshot) => {
      for await (const { table, rows } of withProgress(snapshot, 'Checking', log).pages) {
        if (table === 'accounts' || table === 'records') counts[table] += rows.length;
      }
    });
    moveIntoPlace(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
  log(`Done. Backed up to ${file} (accounts: ${counts.accounts}, records: ${counts.records}).`);
}
