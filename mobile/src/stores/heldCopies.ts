import type { HeldCopy, HeldCounts } from '../data/account/heldCopies';
import { accountManager, useAccount } from './accountManager';

export type { HeldCopy, HeldCounts };

export function useHeldCopies(): HeldCopy[] {
  return useAccount((account) => account.held);
}

export function countHeldCopy(id: string): Promise<HeldCounts | undefined> {
  return accountManager.held.count(id);
}

export function restoreHeldCopy(id: string): Promise<boolean> {
  return accountManager.held.restore(id);
}

export function putOffHeldCopy(id: string): Promise<void> {
  return accountManager.held.putOff(id);
}

export function removeHeldCopy(id: string): Promise<void> {
  return accountManager.held.remove(id);
}
