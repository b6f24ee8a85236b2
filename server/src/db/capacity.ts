import type { Log } from '../log';
import { isPostgres, query, type Db } from './query';

/** The most at which SQLite has been measured. Each rewrite copies them all. */
export const MOST_SQLITE_RECORDS = 1_000_000;

const countRecords = query((db) =>
  db.selectFrom('accounts').select((eb) => eb.fn.sum<number | null>('row_count').as('records')),
);

export async function warnIfOutgrown(db: Db, log: Log): Promise<void> {
  if (isPostgres(db)) return;
  const records = (await countRecords(db))[0]?.records ?? 0;
  if (records <= MOST_SQLITE_RECORDS) return;
  const [held, most] = [records, MOST_SQLITE_RECORDS].map((count) => count.toLocaleString('en-GB'));
  log(
    `This server has outgrown SQLite: it holds ${held} records, and SQLite suits up to ${most}. ` +
      'Move to PostgreSQL with "symptom-diary backup" and "symptom-diary restore".',
  );
}
