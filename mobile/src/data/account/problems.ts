// Telling a refusal by the device's storage from a fault in the app.
import { StorageFailure } from '../accountStorage';
import type { Platform } from './platform';
import { NewerFormat } from './registry';

const STORAGE_PROBLEM =
  'The device would not let the app use its storage. Unlock it, check that it is not full, and try again.';

export const APP_FAULT = 'A fault in the app stopped it. Try again, and update the app if it goes on.';

function blameStorage(cause: unknown): never {
  throw new StorageFailure(STORAGE_PROBLEM, { cause });
}

export function namingStorageFailures(platform: Platform): Platform {
  const { store, secrets } = platform;
  return {
    ...platform,
    store: {
      read: (keys) => store.read(keys).catch(blameStorage),
      write: (entries) => store.write(entries).catch(blameStorage),
      remove: (keys) => store.remove(keys).catch(blameStorage),
      keys: (prefix) => store.keys(prefix).catch(blameStorage),
    },
    secrets: {
      read: () => secrets.read().catch(blameStorage),
      write: (secret) => secrets.write(secret).catch(blameStorage),
      clear: () => secrets.clear().catch(blameStorage),
    },
  };
}

export function problemOf(error: unknown): string {
  if (error instanceof NewerFormat || error instanceof StorageFailure) return error.message;
  return error instanceof Error && error.cause ? problemOf(error.cause) : APP_FAULT;
}
