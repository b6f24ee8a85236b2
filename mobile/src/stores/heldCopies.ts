import type { HeldCopy, HeldCounts } from '../data/account/heldCopies';
import { device, useAccount } from './device';

export type { HeldCopy, HeldCounts };

export function useHeldCopies(): HeldCopy[] {
  return useAccount((account) => account.held);
}

export function countHeldCopy(id: string): Promise<HeldCounts | undefined> {
  return device.held.count(id);
}

export function restoreHeldCopy(id: string): Promise<boolean> {
  return device.held.restore(id);
}

export function putOffHeldCopy(id: string): Promise<void> {
  return device.held.putOff(id);
}

export function removeHeldCopy(id: string): Promise<void> {
  return device.held.remove(id);
}
