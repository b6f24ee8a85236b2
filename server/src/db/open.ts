import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { StartError, type Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrations';
import { openSqlite } from './sqlite';
import { IN_MEMORY } from './sqliteFile';

export const DATABASE_FILE = 'diary.sqlite';

/** The path of a file in the data folder, which is made if it is missing. */
export function dataFile(dataDir: string, name: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, name);
}

function notOpened(setting: string, { message, code }: NodeJS.ErrnoException): StartError {
  // When a host has several addresses and each refuses, Node's error has a code and no message.
  return new StartError(`The database at ${setting} cannot be opened: ${message || code}`);
}

export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  sqliteDriverPath: string,
): Promise<Database> {
  const database = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : openSqlite(dataDir ? dataFile(dataDir, DATABASE_FILE) : IN_MEMORY, sqliteDriverPath);
  try {
    await migrate(database.reader);
  } catch (error) {
    await database.close();
    throw notOpened(databaseUrl ? 'DATABASE_URL' : 'DATA_DIR', error as NodeJS.ErrnoException);
  }
  return database;
}
