// Why accounts were signed out when their owners did not choose it. Several people may share the device.
import { isHeld, maskedAddressOf } from './held';
import type { Account } from './registry';

export interface SignOutReason {
  /** `deletionDropped` is an unconfirmed deletion of which the device has kept no record. */
  is: 'deleted' | 'revoked' | 'expired' | 'deletionUnconfirmed' | 'deletionDropped';
  /** Partly masked. Format 1 kept no address. */
  address?: string;
}

/** Read before the wipe, after which only memory knows of the account. */
export function reasonForWipe(account: Account | undefined): SignOutReason | undefined {
  if (account?.isRevoked) return { is: 'revoked', address: account.maskedAddress };
  return account?.isDeleted ? { is: 'deleted', address: account.maskedAddress } : undefined;
}

export function droppedDeletionOf(visitor: Account | undefined): SignOutReason | undefined {
  return visitor?.deletionTyped ? { is: 'deletionDropped', address: maskedAddressOf(visitor) } : undefined;
}

/** One for each held copy, the latest first. */
export function reasonsForHolding(accounts: Account[]): SignOutReason[] {
  return accounts
    .filter(isHeld)
    .map((copy): SignOutReason => ({
      is: copy.deletionTyped ? 'deletionUnconfirmed' : 'expired',
      address: maskedAddressOf(copy),
    }))
    .reverse();
}
