import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Runs one statement in the throwaway cluster, from outside the databases that tests make. */
export async function administer(text: string, values: unknown[] = []) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** With TEST_DATABASE_URL, the address of a new database in that throwaway cluster. */
export async function freshDatabaseUrl(): Promise<string | undefined> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return Object.assign(new URL(cluster), { pathname: name }).href;
}
