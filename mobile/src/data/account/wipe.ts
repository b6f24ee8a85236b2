// Removing an account from this device. Each step is safe to repeat, and the registry says what is unfinished.
import { WEB_SECRET_KEY } from '../../services/secrets/key';
import { accountPrefix } from '../accountStorage';
import { CACHE_PREFIX } from '../diary/monthBuckets';
import type { Platform } from './platform';
import { REGISTRY_KEY, type Registry } from './registry';

/** What the services hold belongs to whoever is signed in. */
async function eraseServicesOf(platform: Platform, registry: Registry, id: string): Promise<void> {
  if (!registry.others(id).some(({ status }) => status === 'signedIn')) await platform.eraseServices();
}

export function markForWipe(registry: Registry, id: string, isDeleted: boolean): Promise<void> {
  return registry.update(id, () => ({ id, status: 'wiping', isDeleted }));
}

/** Names what stays and not what goes, so that a key added by a later feature cannot be missed. */
export async function finishWipe(platform: Platform, registry: Registry, id: string): Promise<void> {
  const spared = [REGISTRY_KEY, WEB_SECRET_KEY];
  const sparedPrefixes = registry.others(id).map((other) => accountPrefix(other.id));
  const keys = await platform.store.keys('');
  await platform.store.remove(
    keys.filter((key) => !spared.includes(key) && !sparedPrefixes.some((prefix) => key.startsWith(prefix))),
  );
  await eraseServicesOf(platform, registry, id);
  await registry.forget(id);
}

export function markLapsed(registry: Registry, id: string): Promise<void> {
  return registry.update(id, (account) => ({ ...account, status: 'lapsed', profile: undefined }));
}

/** Leaves the unsent writes, which are sent when that account signs in again. */
export async function clearLapsed(platform: Platform, registry: Registry, id: string): Promise<void> {
  await platform.store.remove(await platform.store.keys(accountPrefix(id) + CACHE_PREFIX));
  await eraseServicesOf(platform, registry, id);
}
