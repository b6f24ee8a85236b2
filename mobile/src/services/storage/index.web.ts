import { delMany, getMany, promisifyRequest, setMany, type UseStore } from 'idb-keyval';
import type { KeyValueStore } from './types';

const DATABASE = 'symptom-diary';
const TABLE = 'values';

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE);
  request.onupgradeneeded = () => request.result.createObjectStore(TABLE);
  return promisifyRequest(request);
}

// Opened at once, since that is the slowest step of reading the diary. A failure shows on first use.
let database: Promise<IDBDatabase> | undefined = openDatabase();
database.catch(() => {});

// Not idb-keyval's own store, whose writes resolve before the disk has them.
const durableStore: UseStore = async (mode, work) => {
  try {
    const open = await (database ??= openDatabase());
    return await work(open.transaction(TABLE, mode, { durability: 'strict' }).objectStore(TABLE));
  } catch (error) {
    // Browsers close idle connections; the next try opens a new one.
    database = undefined;
    throw error;
  }
};

export const storage: KeyValueStore = {
  read: async (keys) => (await getMany<string | undefined>(keys, durableStore)).map((value) => value ?? null),
  write: (entries) => setMany(entries, durableStore),
  remove: (keys) => delMany(keys, durableStore),
  keys: (prefix) =>
    durableStore('readonly', (table) =>
      promisifyRequest(table.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    ) as Promise<string[]>,
};
