import type { ChangeTimes, EmailChange, Profile, ProfileFields } from '@symptom-diary/core/records';
import { query } from '../db/query';
import type { AccountRow } from '../db/tables';
import { changeTimesOf, isBaseStale, winningStamp, type Stamping } from '../records/stamps';
import type { AccountChange, Written } from './change';

const updateProfile = query((db, values: AccountRow) =>
  db
    .updateTable('accounts')
    .set({
      profile: values.profile,
      updated_at: values.updated_at,
      changed_at: values.changed_at,
      profile_version: values.profile_version,
    })
    .where('id', '=', values.id),
);

function emailChangeOf(account: AccountRow): EmailChange | undefined {
  const { next_email: email, next_email_due_ms: dueMs, next_email_blocked: blocked } = account;
  if (!email || !dueMs) return undefined;
  return { email, dueAt: new Date(dueMs).toISOString(), blocked: blocked ? true : undefined };
}

export function toProfile(account: AccountRow): Profile {
  return {
    id: account.id,
    email: account.email,
    emailChange: emailChangeOf(account),
    ...(JSON.parse(account.profile) as ProfileFields),
    createdAt: account.created_at,
    updatedAt: account.updated_at ?? account.created_at,
    changedAt: account.changed_at ? (JSON.parse(account.changed_at) as ChangeTimes) : undefined,
    version: account.profile_version,
    deletionRequestedAt: account.deletion_requested_at ?? undefined,
  };
}

export async function writeProfile(
  { db, account }: AccountChange,
  sent: ProfileFields,
  stamping: Stamping,
): Promise<Written<Profile>> {
  const stored = toProfile(account);
  const isStale = isBaseStale(stamping, stored.version, stored.updatedAt);
  const updatedAt = !isStale && winningStamp(stamping, account.updated_at);
  if (!updatedAt) return { outcome: 'stale', standing: stored };

  const fields = { ...sent, onboardedAt: sent.onboardedAt ?? stored.onboardedAt };
  account.profile = JSON.stringify(fields);
  account.updated_at = updatedAt;
  account.changed_at = changeTimesOf('profile', stamping, { readBefore: () => stored, fields, updatedAt });
  account.profile_version = ++account.counter;
  await updateProfile(db, account);
  return { outcome: 'stored', standing: toProfile(account) };
}
