import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { newMark } from '../sync/checkpoints';
import { newEpoch } from './epoch';
import { isPostgres, type Db } from './query';
import { keepOutOfStatistics } from './statistics';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

async function createTables(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('accounts')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('google_sub', 'text', (column) => column.unique())
    .addColumn('profile', 'text', (column) => column.notNull())
    .addColumn('profile_version', 'bigint', (column) => column.notNull())
    .addColumn('created_at', 'text', (column) => column.notNull())
    .addColumn('updated_at', 'text')
    .addColumn('counter', 'bigint', (column) => column.notNull())
    .addColumn('row_count', 'integer', (column) => column.notNull())
    .addColumn('deletion_requested_at', 'text')
    .execute();
  await db.schema
    .createIndex('accounts_to_delete')
    .on('accounts')
    .column('deletion_requested_at')
    .where('deletion_requested_at', 'is not', null)
    .execute();

  await db.schema
    .createTable('records')
    .addColumn('account_id', 'text', (column) => column.notNull().references('accounts.id'))
    .addColumn('collection', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('version', 'bigint', (column) => column.notNull())
    .addColumn('created_at', 'text', (column) => column.notNull())
    .addColumn('updated_at', 'text', (column) => column.notNull())
    .addColumn('day', 'text')
    .addColumn('at_ms', 'bigint')
    .addColumn('plan_id', 'text')
    .addColumn('fields', 'text')
    .addPrimaryKeyConstraint('records_key', ['account_id', 'collection', 'id'])
    .execute();
  await db.schema
    .createIndex('records_by_version')
    .on('records')
    .columns(['account_id', 'version'])
    .execute();
  await db.schema
    .createIndex('records_by_day')
    .on('records')
    .columns(['account_id', 'collection', 'day', 'at_ms', 'id'])
    .where('day', 'is not', null)
    .execute();
  await db.schema
    .createIndex('records_by_plan')
    .on('records')
    .columns(['account_id', 'plan_id'])
    .where('plan_id', 'is not', null)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', (column) => column.primaryKey().notNull())
    .addColumn('account_id', 'text', (column) => column.notNull().references('accounts.id'))
    .addColumn('used_ms', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('sessions_by_account').on('sessions').column('account_id').execute();

  await db.schema
    .createTable('deleted_tokens')
    .addColumn('token_hash', 'text', (column) => column.primaryKey().notNull())
    .execute();

  await db.schema
    .createTable('sign_in_codes')
    .addColumn('address_hash', 'text', (column) => column.primaryKey().notNull())
    .addColumn('code_hash', 'text', (column) => column.notNull())
    .addColumn('expires_ms', 'bigint', (column) => column.notNull())
    .addColumn('tries', 'integer', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('rate_counts')
    .addColumn('subject_hash', 'text', (column) => column.primaryKey().notNull())
    .addColumn('expires_ms', 'bigint', (column) => column.notNull())
    .addColumn('count', 'integer', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('server_state')
    .addColumn('epoch', 'text', (column) => column.notNull())
    .addColumn('scrub_owed', 'integer', (column) => column.notNull())
    .addColumn('scrubbed_ms', 'bigint', (column) => column.notNull())
    .execute();
  await db.insertInto('server_state').values({ epoch: newEpoch(), scrub_owed: 0, scrubbed_ms: 0 }).execute();
}

async function addChangeTimesAndCheckpoints(db: AnyDb): Promise<void> {
  await db.schema.alterTable('accounts').addColumn('changed_at', 'text').execute();
  await db.schema.alterTable('records').addColumn('changed_at', 'text').execute();
  await db.schema
    .createTable('checkpoints')
    .addColumn('account_id', 'text', (column) => column.notNull().references('accounts.id'))
    .addColumn('version', 'bigint', (column) => column.notNull())
    .addColumn('mark', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('checkpoints_key', ['account_id', 'version'])
    .execute();
  for (const { id, counter } of await db.selectFrom('accounts').select(['id', 'counter']).execute()) {
    await db
      .insertInto('checkpoints')
      .values({ account_id: id, version: counter, mark: newMark() })
      .execute();
  }
}

async function addEmailChangesAndRevokedTokens(db: AnyDb): Promise<void> {
  await db.schema.alterTable('accounts').addColumn('next_email', 'text').execute();
  await db.schema.alterTable('accounts').addColumn('next_email_due_ms', 'bigint').execute();
  await db.schema.alterTable('accounts').addColumn('next_email_blocked', 'integer').execute();
  await db.schema
    .createIndex('accounts_to_move')
    .on('accounts')
    .column('next_email_due_ms')
    .where('next_email_due_ms', 'is not', null)
    .execute();
  await db.schema
    .createTable('revoked_tokens')
    .addColumn('token_hash', 'text', (column) => column.primaryKey().notNull())
    .addColumn('by_other_device', 'integer', (column) => column.notNull())
    .execute();
}

/** SQLite cannot change a primary key, so the table is made anew. */
async function allowSeveralCodes(db: AnyDb): Promise<void> {
  const codes = await db.selectFrom('sign_in_codes').selectAll().execute();
  await db.schema.dropTable('sign_in_codes').execute();
  await db.schema
    .createTable('sign_in_codes')
    .addColumn('address_hash', 'text', (column) => column.notNull())
    .addColumn('purpose', 'text', (column) => column.notNull())
    .addColumn('code_hash', 'text', (column) => column.notNull())
    .addColumn('digits', 'integer', (column) => column.notNull())
    .addColumn('expires_ms', 'bigint', (column) => column.notNull())
    .addColumn('tries', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('sign_in_codes_key', ['address_hash', 'purpose', 'code_hash'])
    .execute();
  for (const code of codes) {
    await db
      .insertInto('sign_in_codes')
      .values({ ...code, purpose: 'signIn', digits: 6 })
      .execute();
  }
}

/** Only SQLite is scrubbed, and on PostgreSQL the one row would make all accounts' edits take turns. */
async function oweScrubForOldText(db: AnyDb): Promise<void> {
  if (isPostgres(db)) return;
  const owe = 'update server_state set scrub_owed = scrub_owed + 1';
  for (const [table, column] of [
    ['records', 'fields'],
    ['accounts', 'profile'],
    ['accounts', 'email'],
  ]) {
    const trigger = `
      create trigger old_${column} after update of ${column} on ${table}
      when old.${column} is not null and old.${column} is not new.${column} begin ${owe}; end`;
    await sql.raw(trigger).execute(db);
  }
  await sql.raw(`${owe} where exists (select 1 from accounts)`).execute(db);
}

async function addDeletedAccounts(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('deleted_accounts')
    .addColumn('id_hash', 'text', (column) => column.primaryKey().notNull())
    .execute();
}

/** Add to the end. A migration that has been released never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-tables': { up: createTables },
  '002-change-times-and-checkpoints': { up: addChangeTimesAndCheckpoints },
  '003-email-changes-and-revoked-tokens': { up: addEmailChangesAndRevokedTokens },
  '004-several-codes': { up: allowSeveralCodes },
  '005-scrub-old-text': { up: oweScrubForOldText },
  '006-deleted-accounts': { up: addDeletedAccounts },
};

export function isKnownMigration(name: string): boolean {
  return Object.hasOwn(MIGRATIONS, name);
}

async function applyMigrations(db: Db, last?: string): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
}

export async function migrate(db: Db, last?: string): Promise<void> {
  if (isPostgres(db)) return applyMigrations(db, last).then(() => keepOutOfStatistics(db));
  // Kysely opens a transaction only on PostgreSQL. Without one, a crash would leave half a schema.
  await sql`begin immediate`.execute(db);
  await applyMigrations(db, last);
  await sql`commit`.execute(db);
}
