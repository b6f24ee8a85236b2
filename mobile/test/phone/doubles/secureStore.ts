export const keychain = { items: new Map<string, string>(), locked: false };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function reach(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (keychain.locked) throw new Error('User interaction is not allowed.');
  return keychain.items;
}

export const getItemAsync = jest.fn(async (key, _options?) => reach(key).get(key) ?? null);

export const setItemAsync = jest.fn(async (key, value, _options?) => {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  reach(key).set(key, value);
});

export const deleteItemAsync = jest.fn(async (key, _options?) => void reach(key).delete(key));
