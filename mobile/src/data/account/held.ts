// The rules for the copy that a device holds of an account which the server has signed out.
import type { Account } from './registry';

export function isHeld({ status }: Account): boolean {
  return status === 'lapsed';
}

export function shareAddress(one: Account, other: Account): boolean {
  return !one.hasMoved && !!one.profile && one.profile.email === other.profile?.email;
}

export function isRestorable(copy: Account, into: Account): boolean {
  return isHeld(copy) && shareAddress(copy, into) && !copy.deletionRequestedAt && !into.deletionRequestedAt;
}

export function isUndecided(copy: Account, into: Account): boolean {
  return isRestorable(copy, into) && copy.declinedFor !== into.id;
}

/** The held copies that go with a deleted account. One that was itself only held takes no later account along. */
export function goingWith(deleted: Account, accounts: Account[]): Account[] {
  const madeAt = ({ profile }: Account): number => Date.parse(profile!.createdAt);
  return accounts
    .slice(0, accounts.indexOf(deleted))
    .filter((copy) => isHeld(copy) && shareAddress(copy, deleted))
    .filter((copy) => deleted.status === 'signedIn' || madeAt(copy) <= madeAt(deleted));
}

/** Enough for its owner to know it, on a screen that anyone can open. */
export function maskAddress(email: string): string {
  const at = email.lastIndexOf('@');
  const shown = Math.min(2, Math.floor(at / 2));
  return `${email.slice(0, shown)}•••${email.slice(at)}`;
}

export function maskedAddressOf({ profile, maskedAddress }: Account): string | undefined {
  return profile ? maskAddress(profile.email) : maskedAddress;
}
