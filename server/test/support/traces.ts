import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Context } from '../../src/context';

/** The rows of every table in the database's own catalogue, but for the migrator's two. */
export async function readTables({ database }: Pick<Context, 'database'>) {
  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of await database.reader.introspection.getTables()) {
    const select = sql<Record<string, unknown>>`select * from ${sql.table(name)}`;
    tables[name] = (await select.execute(database.reader)).rows;
  }
  return tables;
}

export async function tablesHolding(context: Pick<Context, 'database'>, traces: string[]) {
  return Object.entries(await readTables(context))
    .filter(([, rows]) => traces.some((trace) => JSON.stringify(rows).includes(trace)))
    .map(([name]) => name)
    .sort();
}

export function tracesInFiles(dataDir: string, traces: string[]) {
  const bytes = Buffer.concat(readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name))));
  return traces.filter((trace) => bytes.includes(trace));
}
