// Moving an account to another address. A token alone never moves one at once, since the phone may be borrowed.
import { EMAIL_CHANGE_DAYS } from '@symptom-diary/core/api';
import type { Context } from '../context';
import { query } from '../db/query';
import type { AccountRow } from '../db/tables';
import { logFailure } from '../log';
import type { EmailChangeNews } from '../mail';
import { changeAccount, type AccountChange } from './change';

const WAIT_MS = EMAIL_CHANGE_DAYS * 86_400_000;
const NOT_WAITING = { next_email: null, next_email_due_ms: null, next_email_blocked: null };

/** The emails to send once the transaction is on disk. */
export type Notices = [address: string, news: EmailChangeNews][];

const updateAddresses = query((db, values: AccountRow) =>
  db
    .updateTable('accounts')
    .set({
      email: values.email,
      google_sub: values.google_sub,
      next_email: values.next_email,
      next_email_due_ms: values.next_email_due_ms,
      next_email_blocked: values.next_email_blocked,
      profile_version: values.profile_version,
    })
    .where('id', '=', values.id),
);

const selectOwner = query((db, { email }: { email: string }) =>
  db.selectFrom('accounts').select('id').where('email', '=', email),
);

const selectDue = query((db, { nowMs }: { nowMs: number }) =>
  db
    .selectFrom('accounts')
    .leftJoin('accounts as owner', 'owner.email', 'accounts.next_email')
    .select('accounts.id')
    .where('accounts.next_email_due_ms', '<=', nowMs)
    .where('accounts.deletion_requested_at', 'is', null)
    .where((eb) => eb('accounts.next_email_blocked', 'is', null).or('owner.id', 'is', null)),
);

/** Gives the profile a new version, by which every device hears of it. */
async function save({ db, account }: AccountChange, columns: Partial<AccountRow>): Promise<void> {
  Object.assign(account, columns, { profile_version: ++account.counter });
  await updateAddresses(db, account);
}

export async function isTaken({ db }: AccountChange, email: string): Promise<boolean> {
  return (await selectOwner(db, { email })).length > 0;
}

/** Unlinks Google too: that account is often the very mailbox that was lost. */
export async function moveNow(change: AccountChange, email: string): Promise<Notices> {
  const former = change.account.email;
  await save(change, { ...NOT_WAITING, email, google_sub: null });
  return [
    [former, 'movedAway'],
    [email, 'movedHere'],
  ];
}

/** Asking again for the same address does not start the wait afresh. */
export async function moveLater(change: AccountChange, email: string, now: Date): Promise<Notices> {
  if (change.account.next_email === email) return [];
  await save(change, { ...NOT_WAITING, next_email: email, next_email_due_ms: now.getTime() + WAIT_MS });
  return [[change.account.email, 'waiting']];
}

export async function cancelMove(change: AccountChange): Promise<Notices> {
  const { email, next_email } = change.account;
  await save(change, NOT_WAITING);
  return next_email ? [email, next_email].map((address) => [address, 'cancelled']) : [];
}

/** A lost mailbox may refuse its email, which must not stop the change. */
export async function sendNotices({ mailer, log }: Context, notices: Notices): Promise<void> {
  await Promise.all(
    notices.map(([address, news]) =>
      mailer
        .sendEmailChangeNotice(address, news)
        .catch((error: unknown) => logFailure(log, 'Sending a notice of an email change', error)),
    ),
  );
}

async function moveIfDue(change: AccountChange, nowMs: number): Promise<Notices> {
  const { next_email: email, next_email_due_ms: dueMs, next_email_blocked: wasBlocked } = change.account;
  // It may have been cancelled, replaced, or finished by another server since it was listed.
  if (!email || !dueMs || dueMs > nowMs) return [];
  if (!(await isTaken(change, email))) return moveNow(change, email);
  if (wasBlocked) return [];
  // Signing in with the new address too early makes an empty account, and should not cost another week.
  await save(change, { next_email_blocked: 1 });
  return [[email, 'blocked']];
}

export async function finishDueEmailChanges(context: Context): Promise<void> {
  const nowMs = context.now().getTime();
  for (const { id } of await selectDue(context.database.reader, { nowMs })) {
    await sendNotices(context, await changeAccount(context, id, (change) => moveIfDue(change, nowMs)));
  }
}
