import { closeSync, openSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Database } from './database';
import { selectState } from './epoch';
import { DatabaseFailure } from './query';
import type { Tables } from './tables';
import { vacuum } from './vacuum';
import { WriteQueue } from './writeQueue';

export const IN_MEMORY = ':memory:';

export function connectSqlite(file: string): Sqlite.Database {
  // Made here so that it is owner-only; SQLite gives its log the same mode.
  if (file !== IN_MEMORY) closeSync(openSync(file, 'a', 0o600));
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  connection.pragma('foreign_keys = ON');
  return connection;
}

/** The server's statements are a fixed set, so the cache needs no bound. */
function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(sql) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

/** SQLite goes on writing to a file that has been removed or replaced, and those writes would be lost. */
function watchFile(file: string): () => void {
  if (file === IN_MEMORY) return () => undefined;
  const { ino } = statSync(file);
  return () => {
    if (statSync(file, { throwIfNoEntry: false })?.ino !== ino) {
      throw new DatabaseFailure({ code: 'DATABASE_FILE_GONE' });
    }
  };
}

export function openSqlite(file: string, driverPath: string): Database {
  const database = withStatementCache(connectSqlite(file));
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  const checkFile = watchFile(file);
  const queue = new WriteQueue(db, checkFile);
  return {
    reader: db,
    write: (work) => queue.write(work),
    async check() {
      checkFile();
      await selectState(db);
    },
    scrub: (done) =>
      queue.alone(async () => {
        if (file !== IN_MEMORY) await vacuum(file, driverPath);
        await done(db);
      }),
    // A file has one server.
    shareChanges: () => () => undefined,
    close: () => queue.alone(() => db.destroy()),
  };
}
