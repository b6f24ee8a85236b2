import { createHash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { accountDeleted, deletionPending } from '../account/accounts';
import type { Context } from '../context';
import { query, type Db } from '../db/query';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/errors';
import { logFailure } from '../log';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account. It comes from the token alone. */
    accountId: string;
  }
  interface FastifyContextConfig {
    /** The route also answers for an account that is being deleted. */
    duringDeletion?: boolean;
  }
}

const EXPIRY_MS = 90 * 86_400_000;
/** Use is noted this seldom so that reading does not cost a write. */
const NOTE_USE_MS = 3_600_000;

const insertSession = query((db, values: { tokenHash: string; accountId: string; nowMs: number }) =>
  db
    .insertInto('sessions')
    .values({ token_hash: values.tokenHash, account_id: values.accountId, used_ms: values.nowMs }),
);

const selectSession = query((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .select(['account_id', 'used_ms', 'deletion_requested_at'])
    .where('token_hash', '=', tokenHash),
);

const selectDeletedToken = query((db, { tokenHash }: { tokenHash: string }) =>
  db.selectFrom('deleted_tokens').selectAll().where('token_hash', '=', tokenHash),
);

const noteUse = query((db, { tokenHash, nowMs }: { tokenHash: string; nowMs: number }) =>
  db.updateTable('sessions').set({ used_ms: nowMs }).where('token_hash', '=', tokenHash),
);

const deleteSession = query((db, { tokenHash }: { tokenHash: string }) =>
  db.deleteFrom('sessions').where('token_hash', '=', tokenHash),
);

const selectRevokedToken = query((db, { tokenHash }: { tokenHash: string }) =>
  db.selectFrom('revoked_tokens').select('by_other_device').where('token_hash', '=', tokenHash),
);

const insertRevokedToken = query((db, { token_hash, by_other_device }: Tables['revoked_tokens']) =>
  db
    .insertInto('revoked_tokens')
    .values({ token_hash, by_other_device })
    .onConflict((conflict) => conflict.column('token_hash').doNothing()),
);

const deleteOtherSessions = query((db, { accountId, tokenHash }: { accountId: string; tokenHash: string }) =>
  db
    .deleteFrom('sessions')
    .where('account_id', '=', accountId)
    .where('token_hash', '!=', tokenHash)
    .returning('token_hash'),
);

const keepTokenHashes = query((db, { accountId }: { accountId: string }) =>
  db
    .insertInto('deleted_tokens')
    .columns(['token_hash'])
    .expression(db.selectFrom('sessions').select('token_hash').where('account_id', '=', accountId)),
);

const deleteSessions = query((db, { accountId }: { accountId: string }) =>
  db.deleteFrom('sessions').where('account_id', '=', accountId),
);

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function presentedTokenHash(request: FastifyRequest): string {
  return hashToken(/^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
}

export async function startSession(db: Db, accountId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, { tokenHash: hashToken(token), accountId, nowMs: now.getTime() });
  return token;
}

export async function endSession({ database }: Context, request: FastifyRequest): Promise<void> {
  const tokenHash = presentedTokenHash(request);
  await database.write(async (db) => {
    await deleteSession(db, { tokenHash });
    await insertRevokedToken(db, { token_hash: tokenHash, by_other_device: 0 });
  });
}

/** Expired ones too, since their devices still hold a copy. */
export async function endOtherSessions(db: Db, request: FastifyRequest): Promise<void> {
  const { accountId } = request;
  const ended = await deleteOtherSessions(db, { accountId, tokenHash: presentedTokenHash(request) });
  for (const { token_hash } of ended) await insertRevokedToken(db, { token_hash, by_other_device: 1 });
}

/** A token that is merely unknown never tells a device to erase: the server may have lost its data. */
async function refusalOf(db: Db, tokenHash: string): Promise<ApiError> {
  const [deleted] = await selectDeletedToken(db, { tokenHash });
  if (deleted) return accountDeleted();
  const [revoked] = await selectRevokedToken(db, { tokenHash });
  return revoked?.by_other_device
    ? new ApiError('session_revoked', 'This device was signed out from another one.')
    : new ApiError('unauthorized', 'Sign in to continue.');
}

/** For use under the account's lock: the caller may have been signed out since its token was checked. */
export async function requireSession(db: Db, request: FastifyRequest): Promise<void> {
  const tokenHash = presentedTokenHash(request);
  const [session] = await selectSession(db, { tokenHash });
  if (!session) throw await refusalOf(db, tokenHash);
}

/** Keeps the hashes alone, expired ones too, so that each device can later be told that its account is gone. */
export async function retireSessions(db: Db, accountId: string): Promise<void> {
  await keepTokenHashes(db, { accountId });
  await deleteSessions(db, { accountId });
}

/** Sets `request.accountId`, or throws. */
export async function authenticate(context: Context, request: FastifyRequest): Promise<void> {
  const { database } = context;
  const tokenHash = presentedTokenHash(request);
  const [session] = await selectSession(database.reader, { tokenHash });
  if (!session) throw await refusalOf(database.reader, tokenHash);
  const nowMs = context.now().getTime();
  const idleMs = nowMs - session.used_ms;
  if (idleMs > EXPIRY_MS) throw new ApiError('session_expired', 'Your sign-in has expired. Sign in again.');
  if (session.deletion_requested_at && !request.routeOptions.config.duringDeletion) throw deletionPending();
  if (idleMs > NOTE_USE_MS) {
    // Not awaited: reads go on while writes fail on a full disk.
    database
      .write((db) => noteUse(db, { tokenHash, nowMs }))
      .catch((error: unknown) => logFailure(context.log, 'Noting the use of a session', error));
  }
  request.accountId = session.account_id;
}
