import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** With TEST_DATABASE_URL, the address of a new database in that throwaway cluster. */
export async function freshDatabaseUrl(): Promise<string | undefined> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(cluster), { pathname: name }).href;
}
