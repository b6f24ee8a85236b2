import type { Preferences } from '../data/account/registry';
import { device } from './device';

export { usePreferences } from './device';
export type { Preferences };

/** Settings of this account on this device alone. */
export function setPreferences(change: Partial<Preferences>): Promise<void> {
  return device.setPreferences(change);
}
