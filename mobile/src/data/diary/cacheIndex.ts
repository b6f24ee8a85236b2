import type { Collection } from '@symptom-diary/core/records';
import type { KeyValueStore } from '../../services/storage/types';
import { parseStored } from '../storedJson';
import { CACHE_PREFIX } from './pieces';

export const INDEX_KEY = `${CACHE_PREFIX}index`;

/** How far the cache has caught up with the server. */
export interface CacheProgress {
  cursor?: string;
  /** The plans and recent logs are in, so a taken dose cannot read as due. */
  dosesReady: boolean;
  /** A pull has reached the end since the cache was last empty or damaged. */
  complete: boolean;
  lastSyncAt?: string;
  /** The latest `updatedAt` that the server has shown, in milliseconds. */
  latestStamp: number;
  /** The server's clock minus this device's, in milliseconds. */
  clockOffset: number;
  /** Writes dropped because their plan was deleted elsewhere, of which the user has yet to hear. */
  dropped: number;
}

export interface CacheIndex extends CacheProgress {
  /** The pieces that should exist, oldest first. */
  months: Partial<Record<Collection, string[]>>;
}

export const FROM_THE_START = { cursor: undefined, dosesReady: false, complete: false } as const;

export async function readIndex(store: KeyValueStore): Promise<CacheIndex> {
  const [text] = await store.read([INDEX_KEY]);
  const stored = parseStored<CacheIndex>(text, (index) => Object.values(index.months).every(Array.isArray));
  if (stored) return stored;

  // The pieces that are left still open offline, while a pull from the start brings them up to date.
  const months: CacheIndex['months'] = {};
  for (const key of (await store.keys(CACHE_PREFIX)).sort()) {
    const [, collection, month] = key.split('/');
    if (month) (months[collection as Collection] ??= []).push(month);
  }
  return { ...FROM_THE_START, months, latestStamp: 0, clockOffset: 0, dropped: 0 };
}
