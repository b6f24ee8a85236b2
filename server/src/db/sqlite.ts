import { Kysely, SqliteDialect } from 'kysely';
import type { Database } from './database';
import { selectState } from './epoch';
import { rewrite } from './rewrite';
import { IN_MEMORY, SqliteFile } from './sqliteFile';
import type { Tables } from './tables';
import { WriteQueue } from './writeQueue';

export function openSqlite(path: string, driverPath: string): Database {
  const file = new SqliteFile(path);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: file }) });
  const queue = new WriteQueue(db, () => file.check());
  return {
    reader: db,
    write: (work) => queue.write(work),
    async check() {
      file.check();
      await selectState(db);
    },
    async scrub() {
      if (path !== IN_MEMORY) await rewrite(file, queue, driverPath);
    },
    // A file has one server.
    shareChanges: () => () => undefined,
    close: () => queue.alone(() => db.destroy()),
  };
}
