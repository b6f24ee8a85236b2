import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import { query, type Db } from '../db/query';
import { ApiError, invalidField } from '../http/errors';
import { logFailure } from '../log';
import { forgetCount, refund, spend } from './hourlyLimits';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

const storeCode = query((db, values: { addressHash: string; codeHash: string; expiresMs: number }) => {
  const code = { code_hash: values.codeHash, expires_ms: values.expiresMs, tries: 0 };
  return db
    .insertInto('sign_in_codes')
    .values({ address_hash: values.addressHash, ...code })
    .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(code));
});

const countTry = query((db, { addressHash, nowMs }: { addressHash: string; nowMs: number }) =>
  db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('address_hash', '=', addressHash)
    .where('expires_ms', '>', nowMs)
    .where('tries', '<', MOST_TRIES)
    .returning(['code_hash', 'tries']),
);

const deleteCode = query((db, { addressHash }: { addressHash: string }) =>
  db.deleteFrom('sign_in_codes').where('address_hash', '=', addressHash),
);

export const deleteExpiredCodes = query((db, { nowMs }: { nowMs: number }) =>
  db.deleteFrom('sign_in_codes').where('expires_ms', '<=', nowMs),
);

/** Never looks for an account, so the answer cannot show whether there is one. */
export async function sendCode(context: Context, email: string, network: string): Promise<void> {
  const { database, keyedHash, mailer } = context;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await database.write(async (db) => {
    await spend(context, db, 'codesPerIp', network);
    await spend(context, db, 'codesPerAddress', email);
    await storeCode(db, {
      addressHash: keyedHash('address', email),
      codeHash: keyedHash('code', email, code),
      expiresMs: context.now().getTime() + CODE_MINUTES * 60_000,
    });
  });
  try {
    await mailer.sendCode(email, code, CODE_MINUTES);
  } catch (error) {
    logFailure(context.log, 'Sending a sign-in code', error);
    // A code that nobody was sent is withdrawn, or each refund would buy more guesses.
    await database.write(async (db) => {
      const [unused] = await withdrawCode(db, { codeHash: keyedHash('code', email, code) });
      if (unused?.tries === 0) await refund(context, db, 'codesPerAddress', email);
    });
    throw new ApiError(
      'mail_failed',
      'The email could not be sent. Check the address, or try again shortly.',
    );
  }
}

const withdrawCode = query((db, { codeHash }: { codeHash: string }) =>
  db.deleteFrom('sign_in_codes').where('code_hash', '=', codeHash).returning('tries'),
);

/** Uses up the code if it is right. A refusal is returned, as throwing it would undo the count of tries. */
export async function redeemCode(
  { keyedHash, now }: Context,
  db: Db,
  email: string,
  code: string,
): Promise<ApiError | undefined> {
  const addressHash = keyedHash('address', email);
  const [stored] = await countTry(db, { addressHash, nowMs: now().getTime() });
  if (!stored) return invalidField('code', 'That code no longer works. Ask for a new one.');
  if (stored.code_hash === keyedHash('code', email, code)) {
    await deleteCode(db, { addressHash });
    return undefined;
  }
  const advice =
    stored.tries < MOST_TRIES
      ? 'Check the latest email and try again.'
      : `A code allows ${MOST_TRIES} tries, so ask for a new one.`;
  return invalidField('code', `That code is not right. ${advice}`);
}

/** Removes what asking for codes has left of an address. */
export async function forgetAddress(context: Context, db: Db, email: string): Promise<void> {
  await deleteCode(db, { addressHash: context.keyedHash('address', email) });
  await forgetCount(context, db, 'codesPerAddress', email);
}
