// Emailed codes. Anyone can use up an address's short codes and their tries, so that never ends in a refusal: the
// address is then sent long codes, which are too long to guess and so need no limit on tries. docs/api.md has the odds.
import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '@symptom-diary/core/api';
import type { Context } from '../context';
import { query, type Db } from '../db/query';
import { ApiError, invalidField } from '../http/errors';
import { logFailure } from '../log';
import { addToCount, forgetCount, readCount, refund } from './counts';

export const CODE_RULES = {
  shortDigits: 6,
  longDigits: 16,
  triesPerShortCode: 5,
  /** A miss is one wrong try held against one short code. After this many in a day, new codes are long. */
  missesBeforeLong: 5,
  /** After this many, short codes that were already sent stop working too. */
  mostMisses: 20,
  /** Keeps a stranger from flooding the inbox. */
  longCodeGapMs: 120_000,
};

const CODE_MS = CODE_MINUTES * 60_000;

/** A code works only for the purpose that it was sent for. */
export type CodePurpose = 'signIn' | 'oldAddress' | 'newAddress';

interface CodeRequest {
  purpose: CodePurpose;
  email: string;
  network: string;
  /** Emails the code. */
  deliver(code: string, minutes: number): Promise<void>;
}

interface TypedCode {
  purpose: CodePurpose;
  email: string;
  code: string;
}

interface Scope {
  addressHash: string;
  purpose: CodePurpose;
}

const storeCode = query((db, values: Scope & { codeHash: string; digits: number; expiresMs: number }) =>
  db
    .insertInto('sign_in_codes')
    .values({
      address_hash: values.addressHash,
      purpose: values.purpose,
      code_hash: values.codeHash,
      digits: values.digits,
      expires_ms: values.expiresMs,
      tries: 0,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['address_hash', 'purpose', 'code_hash'])
        .doUpdateSet({ expires_ms: values.expiresMs }),
    ),
);

const selectCodes = query((db, values: Scope & { liveAtMs: number }) =>
  db
    .selectFrom('sign_in_codes')
    .select('digits')
    .where('address_hash', '=', values.addressHash)
    .where('purpose', '=', values.purpose)
    .where('expires_ms', '>', values.liveAtMs),
);

const countTry = query((db, values: Scope & { digits: number; liveAtMs: number }) =>
  db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('address_hash', '=', values.addressHash)
    .where('purpose', '=', values.purpose)
    .where('digits', '=', values.digits)
    .where('expires_ms', '>', values.liveAtMs)
    .returning(['code_hash', 'tries']),
);

const withdrawCode = query((db, values: Scope & { codeHash: string }) =>
  db
    .deleteFrom('sign_in_codes')
    .where('address_hash', '=', values.addressHash)
    .where('purpose', '=', values.purpose)
    .where('code_hash', '=', values.codeHash),
);

const deleteCodes = query((db, { addressHash, purpose }: Scope) =>
  db.deleteFrom('sign_in_codes').where('address_hash', '=', addressHash).where('purpose', '=', purpose),
);

const deleteCodesOfAddress = query((db, { addressHash }: { addressHash: string }) =>
  db.deleteFrom('sign_in_codes').where('address_hash', '=', addressHash),
);

export const deleteExpiredCodes = query((db, { nowMs }: { nowMs: number }) =>
  db.deleteFrom('sign_in_codes').where('expires_ms', '<=', nowMs),
);

/** Undefined if a long code has just been sent. It works whoever asked for it, so no other is needed. */
async function chooseDigits(
  context: Context,
  db: Db,
  email: string,
  scope: Scope,
): Promise<number | undefined> {
  const { shortDigits, longDigits, missesBeforeLong, longCodeGapMs } = CODE_RULES;
  const asked = await addToCount(context, db, 'codesPerAddress', email);
  const misses = await readCount(context, db, 'missesPerAddress', email);
  if (asked.count <= context.settings.limits.codesPerAddress && misses < missesBeforeLong) return shortDigits;
  const justSent = await selectCodes(db, {
    ...scope,
    liveAtMs: context.now().getTime() + CODE_MS - longCodeGapMs,
  });
  return justSent.some(({ digits }) => digits === longDigits) ? undefined : longDigits;
}

/** Only keeps the server from being used to send mail in bulk. The odds of a guess do not rest on it. */
async function chargeNetwork(context: Context, db: Db, network: string): Promise<void> {
  const most = context.settings.limits.codesPerIp;
  const { count, leftMs } = await addToCount(context, db, 'codesPerIp', network);
  if (count <= most) return;
  const minutes = Math.ceil(leftMs / 60_000);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  throw new ApiError(
    'rate_limited',
    `A network can ask for ${most} codes an hour. Use another, such as mobile data, or try again in ${wait}.`,
    { retryAfterMs: leftMs },
  );
}

/** Earlier codes keep working. Never looks for an account, so the answer cannot show whether there is one. */
export async function issueCode(context: Context, request: CodeRequest): Promise<void> {
  const { database, keyedHash } = context;
  const { purpose, email, network } = request;
  const scope = { addressHash: keyedHash('address', email), purpose };
  const issued = await database.write(async (db) => {
    const digits = await chooseDigits(context, db, email, scope);
    if (!digits) return undefined;
    await chargeNetwork(context, db, network);
    const code = Array.from({ length: digits }, () => randomInt(10)).join('');
    const codeHash = keyedHash('code', email, code);
    await storeCode(db, { ...scope, codeHash, digits, expiresMs: context.now().getTime() + CODE_MS });
    return { code, codeHash };
  });
  if (!issued) return;
  try {
    // A long code is written in fours, like a card number.
    await request.deliver(issued.code.replace(/\d{4}(?=\d{4})/g, '$& '), CODE_MINUTES);
  } catch (error) {
    logFailure(context.log, 'Sending a sign-in code', error);
    await database.write(async (db) => {
      await refund(context, db, 'codesPerAddress', email);
      await withdrawCode(db, { ...scope, codeHash: issued.codeHash });
    });
    throw new ApiError(
      'mail_failed',
      'The email could not be sent. Check the address, or try again shortly.',
    );
  }
}

/** A refusal is returned, as throwing it would undo the count of tries. */
export async function checkCode(
  context: Context,
  db: Db,
  { purpose, email, code }: TypedCode,
): Promise<ApiError | undefined> {
  const { longDigits, triesPerShortCode, mostMisses } = CODE_RULES;
  const scope = { addressHash: context.keyedHash('address', email), purpose };
  const live = { ...scope, liveAtMs: context.now().getTime() };
  const noLongerWorks = (): ApiError => invalidField('code', 'That code no longer works. Ask for a new one.');
  if ((await selectCodes(db, live)).length === 0) return noLongerWorks();

  // Adding nothing takes the lock, so that tries at several servers are counted one by one.
  const { count: misses } = await addToCount(context, db, 'missesPerAddress', email, 0);
  const isLong = code.length === longDigits;
  const tried = await countTry(db, { ...live, digits: code.length });
  const open = tried.filter(({ tries }) => isLong || tries <= triesPerShortCode);
  if (open.length === 0 || (!isLong && misses + open.length > mostMisses)) return noLongerWorks();

  const codeHash = context.keyedHash('code', email, code);
  if (open.some((stored) => stored.code_hash === codeHash)) return undefined;
  if (!isLong) await addToCount(context, db, 'missesPerAddress', email, open.length);
  const advice =
    isLong || open.some(({ tries }) => tries < triesPerShortCode)
      ? 'Check the email and try again.'
      : `A code allows ${triesPerShortCode} tries, so ask for a new one.`;
  return invalidField('code', `That code is not right. ${advice}`);
}

/** Uses up every code that the address was sent for the purpose. */
export async function spendCodes(
  { keyedHash }: Context,
  db: Db,
  { purpose, email }: Omit<TypedCode, 'code'>,
): Promise<void> {
  await deleteCodes(db, { addressHash: keyedHash('address', email), purpose });
}

/** Checks a code, and uses it up if it is right. */
export async function redeemCode(context: Context, db: Db, typed: TypedCode): Promise<ApiError | undefined> {
  const refusal = await checkCode(context, db, typed);
  if (!refusal) await spendCodes(context, db, typed);
  return refusal;
}

/** Removes what asking for codes has left of an address. Counts go first, as they are locked first elsewhere. */
export async function forgetAddress(context: Context, db: Db, email: string): Promise<void> {
  await forgetCount(context, db, 'missesPerAddress', email);
  await forgetCount(context, db, 'codesPerAddress', email);
  await deleteCodesOfAddress(db, { addressHash: context.keyedHash('address', email) });
}
