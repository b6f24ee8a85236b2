import { sql } from 'kysely';
import { SERVER_LOCK } from '../db/database';
import { newEpoch, setEpoch } from '../db/epoch';
import { openDatabase } from '../db/open';
import type { Db } from '../db/query';
import type { Installation } from './backup';
import type { Draft } from './draft';
import { databaseInUse } from './lock';
import { withProgress } from './progress';
import { prepareForCopying, snapshotOf } from './snapshot';
import { COPIED_TABLES } from './tables';

/** One transaction, so the old rows stay until all the new ones are in. */
export async function replacePostgres(
  installation: Installation,
  draft: Draft,
  finishDraft: (replaced: Db) => Promise<void>,
): Promise<void> {
  const names = COPIED_TABLES.map(({ name }) => name);
  const tables = sql.join(names.map((name) => sql.table(name)));

  async function replace(db: Db): Promise<void> {
    const lock = sql<{ taken: boolean }>`select pg_try_advisory_xact_lock(${SERVER_LOCK}) as taken`;
    if (!(await lock.execute(db)).rows[0]?.taken) throw databaseInUse();
    await prepareForCopying(db);
    // A server that starts now waits for the commit.
    await sql`lock table ${tables}`.execute(db);
    await finishDraft(db);
    await sql`truncate ${tables}`.execute(db);
    const snapshot = await snapshotOf(draft.db, 'The backup', names);
    for await (const { table, rows } of withProgress(snapshot, 'Restoring', installation.log).pages) {
      await sql`insert into ${sql.table(table)}
        select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`.execute(
        db,
      );
    }
    await setEpoch(db, { epoch: newEpoch() });
  }

  const database = await openDatabase(installation, installation.sqliteDriverPath);
  await database.write(replace).finally(() => database.close());
}
