import type { Preferences } from '../data/account/registry';
import { accountManager } from './accountManager';

export { usePreferences } from './accountManager';
export type { Preferences };

/** Settings of this account on this device alone. */
export function setPreferences(change: Partial<Preferences>): Promise<void> {
  return accountManager.setPreferences(change);
}
