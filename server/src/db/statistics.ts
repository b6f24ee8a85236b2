// PostgreSQL's statistics quote sample values, and keep them after the rows are deleted.
import { sql } from 'kysely';
import type { Db } from './query';

interface Columns {
  table: string;
  columns: { name: string; type: string }[];
}

async function listColumns(db: Db, condition: ReturnType<typeof sql>): Promise<Columns[]> {
  const select = sql<Columns>`
    select relname as table,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))) as columns
    from pg_attribute
      join pg_class on pg_class.oid = attrelid
      join pg_namespace on pg_namespace.oid = relnamespace
    where nspname = current_schema() and relkind = 'r' and pg_has_role(relowner, 'usage')
      and relname not like 'kysely%' and attnum > 0 and not attisdropped and ${condition}
    group by relname order by relname`;
  return (await select.execute(db)).rows;
}

const IS_SAMPLED = sql`attstattarget is distinct from 0`;
const HAS_SAMPLES = sql`(nspname, relname, attname) in (select schemaname, tablename, attname from pg_stats)`;

/** Covers every column, so that a new one is private without anybody's asking. */
export async function keepOutOfStatistics(database: Db): Promise<void> {
  await database.transaction().execute(async (db) => {
    // Servers that start together take turns.
    await sql`select pg_advisory_xact_lock(hashtext('diary_statistics'))`.execute(db);
    for (const { table, columns } of await listColumns(db, IS_SAMPLED)) {
      const changes = columns.map(({ name }) => sql`alter ${sql.id(name)} set statistics 0`);
      await sql`alter table ${sql.id(table)} ${sql.join(changes)}`.execute(db);
    }
    // Only a superuser may delete statistics, but giving a column its own type again drops them.
    for (const { table, columns } of await listColumns(db, HAS_SAMPLES)) {
      const changes = columns.map(({ name, type }) => sql`alter ${sql.id(name)} type ${sql.raw(type)}`);
      await sql`alter table ${sql.id(table)} ${sql.join(changes)}`.execute(db);
    }
  });
}
