import { delMany, promisifyRequest, setMany, type UseStore } from 'idb-keyval';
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

/** Keys that are read together lie side by side, and two requests for their span beat one for each. */
async function readSpan(table: IDBObjectStore, keys: string[]): Promise<(string | null)[]> {
  const sorted = [...keys].sort();
  const span = IDBKeyRange.bound(sorted[0] ?? '', sorted.at(-1) ?? '');
  const [held, values] = await Promise.all([
    promisifyRequest(table.getAllKeys(span)),
    promisifyRequest<string[]>(table.getAll(span)),
  ]);
  const found = new Map(held.map((key, at) => [key, values[at]]));
  return keys.map((key) => found.get(key) ?? null);
}

export const storage: KeyValueStore = {
  read: (keys) => durableStore('readonly', (table) => readSpan(table, keys)),
  write: (entries) => setMany(entries, durableStore),
  remove: (keys) => delMany(keys, durableStore),
  keys: (prefix) =>
    durableStore('readonly', (table) =>
      promisifyRequest(table.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    ) as Promise<string[]>,
};
