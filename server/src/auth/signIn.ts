import type { SignInAnswer } from '@symptom-diary/core/api';
import { findAccount, findOrCreateAccount, linkGoogle } from '../account/accounts';
import { toProfile } from '../account/profile';
import type { Context } from '../context';
import type { Db } from '../db/query';
import type { AccountRow } from '../db/tables';
import { ApiError } from '../http/errors';
import { forgetAddress, redeemCode } from './codes';
import type { GoogleIdentity } from './google';
import { startSession } from './sessions';

function noAccount(): ApiError {
  return new ApiError('not_found', 'There is no diary for this address.');
}

async function admit(context: Context, db: Db, account: AccountRow): Promise<SignInAnswer> {
  return { token: await startSession(db, account.id, context.now()), profile: toProfile(account) };
}

function accountFor(
  context: Context,
  db: Db,
  email: string,
  mayCreate: boolean,
): Promise<AccountRow | undefined> {
  return mayCreate ? findOrCreateAccount(db, email, context.now()) : findAccount(db, 'email', email);
}

export async function signInWithCode(
  context: Context,
  { email, code, createAccount }: { email: string; code: string; createAccount: boolean },
): Promise<SignInAnswer> {
  const outcome = await context.database.write(async (db) => {
    // The account is locked before the code, in the order that a deletion takes them.
    await findAccount(db, 'email', email);
    const refusal = await redeemCode(context, db, { purpose: 'signIn', email, code });
    if (refusal) return refusal;
    const account = await accountFor(context, db, email, createAccount);
    if (account) return admit(context, db, account);
    await forgetAddress(context, db, email);
    return noAccount();
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export function signInWithGoogle(
  context: Context,
  { sub, email }: GoogleIdentity,
  createAccount: boolean,
): Promise<SignInAnswer> {
  return context.database.write(async (db) => {
    const linked = await findAccount(db, 'google_sub', sub);
    if (linked) return admit(context, db, linked);
    if (!email) {
      throw new ApiError('email_code_required', 'Google cannot confirm this address. Use an emailed code.');
    }
    const account = await accountFor(context, db, email, createAccount);
    if (!account) throw noAccount();
    await linkGoogle(db, { accountId: account.id, sub });
    return admit(context, db, account);
  });
}
