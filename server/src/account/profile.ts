import type { Profile, ProfileFields } from '@symptom-diary/core/records';
import { query, type Db } from '../db/query';
import type { AccountRow } from '../db/tables';
import { winningStamp, type Stamping } from '../records/stamps';
import { lockOpenAccount } from './accounts';

const updateProfile = query((db, values: Pick<AccountRow, 'id' | 'profile' | 'updated_at' | 'counter'>) =>
  db
    .updateTable('accounts')
    .set({
      profile: values.profile,
      updated_at: values.updated_at,
      counter: values.counter,
      profile_version: values.counter,
    })
    .where('id', '=', values.id),
);

export function toProfile(account: AccountRow): Profile {
  return {
    id: account.id,
    email: account.email,
    ...(JSON.parse(account.profile) as ProfileFields),
    createdAt: account.created_at,
    updatedAt: account.updated_at ?? account.created_at,
    version: account.profile_version,
    deletionRequestedAt: account.deletion_requested_at ?? undefined,
  };
}

/** Answers the profile that now stands. */
export async function writeProfile(
  db: Db,
  accountId: string,
  fields: ProfileFields,
  stamping: Stamping,
): Promise<Profile> {
  const account = await lockOpenAccount(db, accountId);
  const stored = toProfile(account);
  const updatedAt = winningStamp(stamping, account.updated_at);
  if (!updatedAt) return stored;
  const profile = JSON.stringify({ ...fields, onboardedAt: fields.onboardedAt ?? stored.onboardedAt });
  const counter = account.counter + 1;
  const updated = { ...account, profile, updated_at: updatedAt, counter, profile_version: counter };
  await updateProfile(db, updated);
  return toProfile(updated);
}
