import { close, closeSync, openSync, renameSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { flushFile } from './flush';
import { DatabaseFailure } from './query';

export const IN_MEMORY = ':memory:';

function inodeOf(file: string): number | undefined {
  return file === IN_MEMORY ? undefined : statSync(file, { throwIfNoEntry: false })?.ino;
}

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

/** For another process than the server's. While it is open, no rewrite can replace the file. */
export function connectToRead(file: string): Sqlite.Database {
  const inode = inodeOf(file);
  const connection = new Sqlite(file, { readonly: true });
  try {
    // The first read takes the lock, and a rewrite may have finished just before it.
    connection.pragma('schema_version');
    if (inodeOf(file) === inode) return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
  connection.close();
  return connectToRead(file);
}

/** The server's statements are a fixed set, so the cache needs no bound. */
export function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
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

/** Freeing a large file's blocks is slow, and falls to its last user, so another thread is made that user. */
function renameOver(file: string, target: string): void {
  // Windows cannot replace an open file.
  if (process.platform === 'win32') return renameSync(file, target);
  const replaced = openSync(target, 'r');
  try {
    renameSync(file, target);
  } catch (error) {
    // Closing it later would drop the next connection's locks.
    closeSync(replaced);
    throw error;
  }
  close(replaced, () => undefined);
}

/** The connection to a database file, which outlasts that file's replacement by a rewritten copy. */
export class SqliteFile implements SqliteDatabase {
  private opened: { connection: Sqlite.Database; statements: SqliteDatabase } | undefined;
  private inode: number | undefined;

  constructor(readonly path: string) {
    this.open();
    this.inode = inodeOf(path);
  }

  get connection(): Sqlite.Database {
    return this.open().connection;
  }

  prepare(sql: string): SqliteStatement {
    return this.open().statements.prepare(sql);
  }

  close(): void {
    this.opened?.connection.close();
  }

  /** SQLite goes on writing to a file that has been removed or replaced, and those writes would be lost. */
  check(): void {
    if (inodeOf(this.path) !== this.inode) throw new DatabaseFailure({ code: 'DATABASE_FILE_GONE' });
  }

  /** Both files must hold the same rows, on disk, so that a crash may leave either. */
  replaceWith(copy: string): void {
    this.check();
    // Removes the log, which would corrupt the copy. Fails if another program has the file open.
    this.connection.pragma('journal_mode = DELETE');
    this.close();
    this.opened = undefined;
    renameOver(copy, this.path);
    this.inode = inodeOf(this.path);
    flushFile(this.path);
  }

  private open(): NonNullable<SqliteFile['opened']> {
    if (this.opened) return this.opened;
    const connection = connectSqlite(this.path);
    return (this.opened = { connection, statements: withStatementCache(connection) });
  }
}
