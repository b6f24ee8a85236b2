import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { selectState } from './epoch';
import { DatabaseFailure, type Db } from './query';
import type { Tables } from './tables';

function createPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  // Versions and milliseconds are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000, query_timeout: 60_000 });
  // A lost connection also fails its query, which is where it is handled. Unheard, these events end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function openPostgres(url: string): Database {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: createPool(url) }) });

  async function write<T>(work: (db: Db) => Promise<T>): Promise<T> {
    let ownError: unknown;
    try {
      return await db.transaction().execute((transaction) =>
        work(transaction).catch((error: unknown) => {
          ownError = error;
          throw error;
        }),
      );
    } catch (error) {
      throw error === ownError ? error : new DatabaseFailure(error);
    }
  }

  return {
    reader: db,
    write,
    check: async () => void (await selectState(db)),
    // Dead rows are left to autovacuum.
    scrub: async (done) => void (await write(done)),
    close: () => db.destroy(),
  };
}
