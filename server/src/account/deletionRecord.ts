// Hashes of deleted accounts' random ids, of their tokens and of lost devices' tokens, which name nobody. They are
// kept in the database, where every server sees them, and in a file in each DATA_DIR, which outlives the database.
import { createHash } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountIds, COPIED_TABLES, deleteOwnedRows } from '../backup/tables';
import { flushFile } from '../db/flush';
import { dataFile } from '../db/open';
import { query, type Db } from '../db/query';
import { oweScrub } from './scrubs';

export const DELETION_RECORD = 'deleted-accounts';

const LINE = /^(account|token|lost) [\w-]{43}$/gm;

type Hash = { hash: string };

/** For each kind of line in the file, its rows in the database. */
const KINDS = {
  account: {
    select: query((db) => db.selectFrom('deleted_accounts').select('id_hash as hash')),
    insert: query((db, { hash }: Hash) =>
      db
        .insertInto('deleted_accounts')
        .values({ id_hash: hash })
        .onConflict((conflict) => conflict.doNothing()),
    ),
  },
  token: {
    select: query((db) => db.selectFrom('deleted_tokens').select('token_hash as hash')),
    insert: query((db, { hash }: Hash) =>
      db
        .insertInto('deleted_tokens')
        .values({ token_hash: hash })
        .onConflict((conflict) => conflict.doNothing()),
    ),
  },
  lost: {
    select: query((db) =>
      db.selectFrom('revoked_tokens').select('token_hash as hash').where('by_other_device', '=', 1),
    ),
    insert: query((db, { hash }: Hash) =>
      db
        .insertInto('revoked_tokens')
        .values({ token_hash: hash, by_other_device: 1 })
        .onConflict((conflict) => conflict.doNothing()),
    ),
  },
};

/** Of an account that version 1.0.0 deleted, only the tokens were recorded. */
const selectOwnersOfDeletedTokens = query((db) =>
  db
    .selectFrom('sessions')
    .select('account_id')
    .where('token_hash', 'in', db.selectFrom('deleted_tokens').select('token_hash')),
);

const deleteRevokedSessions = query((db) =>
  db.deleteFrom('sessions').where('token_hash', 'in', db.selectFrom('revoked_tokens').select('token_hash')),
);

function hashId(accountId: string): string {
  return createHash('sha256').update(accountId).digest('base64url');
}

function linesInFile(dataDir: string): Set<string> {
  const file = join(dataDir, DELETION_RECORD);
  return new Set(existsSync(file) ? readFileSync(file, 'utf8').match(LINE) : []);
}

export function countRecordedAccounts(dataDir: string): number {
  return [...linesInFile(dataDir)].filter((line) => line.startsWith('account')).length;
}

async function linesInDatabase(db: Db): Promise<string[]> {
  const lines: string[] = [];
  for (const [kind, { select }] of Object.entries(KINDS)) {
    for (const { hash } of await select(db)) lines.push(`${kind} ${hash}`);
  }
  return lines;
}

export async function noteDeletedAccount(db: Db, accountId: string): Promise<void> {
  await KINDS.account.insert(db, { hash: hashId(accountId) });
}

/** Adds to the file what only the database knows. */
export async function saveDeletionRecord(db: Db, dataDir: string | undefined): Promise<void> {
  if (!dataDir) return;
  const known = await linesInDatabase(db);
  const saved = linesInFile(dataDir);
  const missing = known.filter((line) => !saved.has(line));
  const file = dataFile(dataDir, DELETION_RECORD);
  if (missing.length === 0 && existsSync(file)) return;
  // The first line break ends any line that a crash cut short.
  appendFileSync(file, ['', ...missing, ''].join('\n'), { mode: 0o600 });
  flushFile(file);
}

/** Adds to the database what only the file knows, and removes what has come back. Answers how many accounts had. */
export async function enforceDeletions(db: Db, dataDir: string | undefined): Promise<number> {
  const known = new Set(await linesInDatabase(db));
  for (const line of dataDir ? linesInFile(dataDir) : []) {
    if (known.has(line)) continue;
    const [kind, hash] = line.split(' ') as [keyof typeof KINDS, string];
    await KINDS[kind].insert(db, { hash });
  }
  for (const { account_id } of await selectOwnersOfDeletedTokens(db))
    await noteDeletedAccount(db, account_id);

  const deleted = new Set((await KINDS.account.select(db)).map(({ hash }) => hash));
  const returned = [...(await accountIds(db))].filter((id) => deleted.has(hashId(id)));
  for (const id of returned) {
    const sessions = await db
      .selectFrom('sessions')
      .select('token_hash')
      .where('account_id', '=', id)
      .execute();
    for (const { token_hash } of sessions) await KINDS.token.insert(db, { hash: token_hash });
    for (const table of COPIED_TABLES.toReversed()) await deleteOwnedRows(db, table, id);
    await oweScrub(db);
  }
  await deleteRevokedSessions(db);
  return returned.length;
}
