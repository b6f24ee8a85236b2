import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './types';

const KEY = 'session-tokens';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
