import type { KeyValueStore } from '../../services/storage/types';

/** Must be safe to repeat, since the app can be killed before the new format number is stored. */
export type Migration = (store: KeyValueStore) => Promise<void>;

/** The first turns format 1 into format 2, and so on. */
export const MIGRATIONS: Migration[] = [];
