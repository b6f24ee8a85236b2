// Removing an account from this device. Each step is safe to repeat, and the registry says what is unfinished.
import { WEB_SECRET_KEY } from '../../services/secrets/key';
import { accountPrefix } from '../accountStorage';
import { goingWith, maskedAddressOf } from './held';
import type { Platform } from './platform';
import { REGISTRY_KEY, type Registry } from './registry';

/** Signs out and removes nothing: the server may have lost the diary, and this copy be the only one. */
export function markExpired(registry: Registry, id: string): Promise<void> {
  return registry.update(id, (account) =>
    account.status === 'signedIn' ? { ...account, status: 'lapsed' } : account,
  );
}

export function markForWipe(registry: Registry, id: string): Promise<void> {
  return registry.update(id, () => ({ id, status: 'wiping' }));
}

export function markSignedOut(registry: Registry, id: string): Promise<void> {
  return registry.update(id, () => ({ id, status: 'wiping', owesRevocation: true }));
}

/** An answer about an earlier token must not erase what a sign-in has opened since. */
export async function markRevoked(registry: Registry, id: string, token: string): Promise<void> {
  if (registry.tokenOf(id) !== token) return;
  await registry.update(id, (account) => ({
    id,
    status: 'wiping',
    isRevoked: true,
    maskedAddress: maskedAddressOf(account),
  }));
}

/** In one write with its address's held copies, since the mark forgets the address. */
export function markDeleted(registry: Registry, id: string): Promise<void> {
  return registry.updateAll((accounts) => {
    const deleted = accounts.find((account) => account.id === id);
    const going = deleted ? [deleted, ...goingWith(deleted, accounts)] : [];
    return accounts.map((account) =>
      going.includes(account)
        ? { id: account.id, status: 'wiping', isDeleted: true, maskedAddress: maskedAddressOf(account) }
        : account,
    );
  });
}

/** Names what stays and not what goes, so that a key added by a later feature cannot be missed. */
async function clearDevice(platform: Platform, others: string[]): Promise<void> {
  const spared = [REGISTRY_KEY, WEB_SECRET_KEY];
  const keys = await platform.store.keys('');
  await platform.store.remove(
    keys.filter((key) => !spared.includes(key) && !others.some((id) => key.startsWith(accountPrefix(id)))),
  );
  await platform.eraseServices();
}

/** Reminders, files and keys outside any diary belong to the account that signed in last. */
export async function finishWipe(platform: Platform, registry: Registry, id: string): Promise<void> {
  const others = registry.others(id).map((other) => other.id);
  if (registry.latest?.id === id) await clearDevice(platform, others);
  else await platform.store.remove(await platform.store.keys(accountPrefix(id)));
  await registry.forget(id);
}
