import { storage } from '../storage';
import { WEB_SECRET_KEY } from './key';
import type { SecretStore } from './types';

// A browser has no keychain, so the tokens lie beside the diary that they open.
export const secrets: SecretStore = {
  read: async () => (await storage.read([WEB_SECRET_KEY]))[0] ?? null,
  write: (secret) => storage.write([[WEB_SECRET_KEY, secret]]),
  clear: () => storage.remove([WEB_SECRET_KEY]),
};
