// What a syncing device and the server say to each other.
import type { ChangeTimes, Collection } from '../records';
import type { Change, ErrorBody } from './answers';

/** Goes up with each new record type or field. A caller that states none is treated as the docs say. */
export const SCHEMA_VERSION = 2;
export const SCHEMA_HEADER = 'x-diary-schema';

/**
 * `VERSION.MARK` names a point in an account's history, with a mark that no other history has. A device sends the
 * latest that it knows, or `NO_CHECKPOINT`, and is given the current one. A server that has gone back in time
 * does not know the point, and answers `cursor_stale`.
 */
export const CHECKPOINT_HEADER = 'x-diary-checkpoint';
export const NO_CHECKPOINT = 'none';

export const MOST_BATCH_WRITES = 500;
export const BATCH_LIMIT_KIB = 1024;

/** How long `GET /changes/wait` is held when nothing changes. */
export const LONGEST_WAIT_MS = 25_000;

export interface BatchWrite {
  collection: Collection | 'profile';
  id: string;
  /** Absent for a deletion. */
  fields?: object;
  createdAt?: string;
  updatedAt?: string;
  changedAt?: ChangeTimes;
  /** The write is stored only if this still stands; null, if nothing does. Absent, the last write wins. */
  base?: { version: number; updatedAt: string } | null;
}

export interface Batch {
  writes: BatchWrite[];
  /** The device's own clock in milliseconds, by which its user dated the entries. */
  deviceTime?: number;
}

export type WriteResult =
  | { outcome: 'stored'; standing: Change }
  | { outcome: 'stale'; standing: Change | null }
  | { outcome: 'refused'; error: ErrorBody };

export interface BatchAnswer {
  /** One for each write, in order. */
  results: WriteResult[];
}
