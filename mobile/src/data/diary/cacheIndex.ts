import { SCHEMA_VERSION } from '@symptom-diary/core/api';
import type { Collection, DoseLogFields, Profile } from '@symptom-diary/core/records';
import type { KeyValueStore } from '../../services/storage/types';
import { parseStored } from '../storedJson';
import { CACHE_PREFIX } from './monthBuckets';
import type { ClockState } from './stampClock';

export const INDEX_KEY = `${CACHE_PREFIX}index`;

/** A dose log that was removed here because its dose had others. */
interface RemovedDuplicate {
  id: string;
  fields: DoseLogFields;
  keptIds: string[];
}

/** How far the cache has caught up with the server, and what else syncing has to remember. */
export interface CacheProgress extends ClockState {
  cursor?: string;
  /** The latest point in the server's history that this device has seen. */
  checkpoint?: string;
  /** Why the whole cache must be compared with the server before anything is sent. */
  reconcile?: 'precaution' | 'rollback';
  /** That of the app which filled the cache. It skipped whatever it did not know. */
  schemaVersion: number;
  /** The plans and recent logs are in, so a taken dose cannot read as due. */
  dosesReady: boolean;
  /** A pull has reached the end since the cache was last empty or damaged. */
  complete: boolean;
  lastSyncAt?: string;
  profile?: Profile;
  /** Writes dropped because their plan was deleted elsewhere, of which the user has yet to hear. */
  dropped: number;
  removedDuplicates?: RemovedDuplicate[];
}

export interface CacheIndex extends CacheProgress {
  /** The buckets that should exist, oldest first. */
  months: Partial<Record<Collection, string[]>>;
}

export const FROM_THE_START = { cursor: undefined, dosesReady: false, complete: false } as const;

export async function readIndex(store: KeyValueStore): Promise<CacheIndex> {
  const [text] = await store.read([INDEX_KEY]);
  const stored = parseStored<CacheIndex>(text, (index) => Object.values(index.months).every(Array.isArray));
  if (stored?.schemaVersion === SCHEMA_VERSION) return stored;
  if (stored) return { reconcile: 'precaution', ...stored, schemaVersion: SCHEMA_VERSION };

  // The buckets that are left still open offline.
  const keys = (await store.keys(CACHE_PREFIX)).sort();
  const months: CacheIndex['months'] = {};
  for (const key of keys) {
    const [, collection, month] = key.split('/');
    if (month) (months[collection as Collection] ??= []).push(month);
  }
  const reconcile = keys.length > 0 ? 'precaution' : undefined;
  return { ...FROM_THE_START, months, reconcile, schemaVersion: SCHEMA_VERSION, clockOffset: 0, dropped: 0 };
}
