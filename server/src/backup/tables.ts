// What a backup and a restore do with each table. A new table does not compile until it has a rule here.
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db/query';
import type { Tables } from '../db/tables';

export type TableName = keyof Tables;
export type Row = Record<string, unknown>;

/**
 * - `diary`: comes from the backup.
 * - `access`: comes from the backup only for accounts that the replaced database does not know.
 * - `forever`: the rows of both are kept.
 * - `pending`: never backed up, since it may be used or cancelled afterwards. The replaced database's rows stay.
 * - `own`: describes one database, and is never copied.
 */
type Kind = 'diary' | 'access' | 'forever' | 'pending' | 'own';

type Rule<Columns> = { kind: Kind; key: (keyof Columns & string)[] } & ('account_id' extends keyof Columns
  ? { owner: 'account_id' }
  : { owner?: keyof Columns & string });

/** A table comes after those that it refers to. */
const RULES: { [Name in TableName]: Rule<Tables[Name]> } = {
  accounts: { kind: 'diary', key: ['id'], owner: 'id' },
  records: { kind: 'diary', key: ['account_id', 'collection', 'id'], owner: 'account_id' },
  checkpoints: { kind: 'diary', key: ['account_id', 'version'], owner: 'account_id' },
  sessions: { kind: 'access', key: ['token_hash'], owner: 'account_id' },
  deleted_accounts: { kind: 'forever', key: ['id_hash'] },
  deleted_tokens: { kind: 'forever', key: ['token_hash'] },
  revoked_tokens: { kind: 'forever', key: ['token_hash'] },
  sign_in_codes: { kind: 'pending', key: ['address_hash', 'purpose', 'code_hash'] },
  rate_counts: { kind: 'pending', key: ['subject_hash'] },
  server_state: { kind: 'own', key: ['epoch'] },
};

export interface Table {
  name: TableName;
  kind: Kind;
  /** The column that holds the id of a row's account. */
  owner?: string;
}

export const COPIED_TABLES: Table[] = Object.entries(RULES)
  .map(([name, rule]) => ({ name: name as TableName, ...rule }))
  .filter(({ kind }) => kind !== 'own');

export const BACKED_UP_TABLES = COPIED_TABLES.filter(({ kind }) => kind !== 'pending').map(
  ({ name }) => name,
);

/** Small enough that a page is collected young. Larger ones cost tens of megabytes. */
const PAGE_ROWS = 100;

/** Reads a table in the order of its key, a page at a time. No page is empty. */
export async function* pagesOf<Name extends TableName>(
  db: Db,
  table: Name,
  filter: Expression<SqlBool> = sql`true`,
): AsyncGenerator<(Tables[Name] & Row)[]> {
  const key: string[] = RULES[table].key;
  const columns = sql.join(key.map((column) => sql.id(column)));
  for (let after = sql`true`; ;) {
    const { rows } = await sql<Tables[Name] & Row>`
      select * from ${sql.table(table)} where ${filter} and ${after}
      order by ${columns} limit ${sql.lit(PAGE_ROWS)}`.execute(db);
    const last: Row | undefined = rows.at(-1);
    if (!last) return;
    yield rows;
    after = sql`(${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

export async function countRows(db: Db, table: TableName): Promise<number> {
  const { rows } = await sql<{ total: number }>`select count(*) as total from ${sql.table(table)}`.execute(
    db,
  );
  return rows[0]?.total ?? 0;
}

export async function accountIds(db: Db): Promise<Set<string>> {
  const accounts = await db.selectFrom('accounts').select('id').orderBy('id').execute();
  return new Set(accounts.map(({ id }) => id));
}

export async function deleteOwnedRows(db: Db, { name, owner }: Table, accountId: string): Promise<void> {
  if (owner) await sql`delete from ${sql.table(name)} where ${sql.id(owner)} = ${accountId}`.execute(db);
}
