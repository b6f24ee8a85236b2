// A visit is a sign-in that lives in memory alone, so that closing the page leaves nothing on the device.
import type { Platform } from './platform';

/** Reminders and files are left alone if `holdsDiary`, since they are that diary's. */
export function visitPlatform(device: Platform, holdsDiary: boolean): Platform {
  const values = new Map<string, string>();
  let secret: string | null = null;
  return {
    ...device,
    store: {
      read: async (keys) => keys.map((key) => values.get(key) ?? null),
      write: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
      remove: async (keys) => keys.forEach((key) => values.delete(key)),
      keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    },
    secrets: {
      read: async () => secret,
      write: async (next) => void (secret = next),
      clear: async () => void (secret = null),
    },
    cancelReminders: async () => {},
    eraseServices: async () => (holdsDiary ? undefined : device.eraseServices()),
  };
}
