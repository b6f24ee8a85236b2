import type { Db } from './query';

/** The advisory lock that every server on PostgreSQL shares, and that a restore needs to itself. */
export const SERVER_LOCK = 8787;

export interface ChangeListener {
  onChange(accountId: string): void;
  /** Listening has begun, or begun again. Changes before now may have gone unheard. */
  onConnect(): void;
  onFailure(error: unknown): void;
}

/** What the rest of the server needs from SQLite or PostgreSQL. */
export interface Database {
  reader: Db;
  /**
   * Runs `work` atomically and resolves once it is on disk. If `work` throws, nothing is written.
   * It must wait for nothing but queries on the `Db` that it is given.
   */
  write<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Rejects unless the database answers. */
  check(): Promise<void>;
  /** Clears from the database's files what was deleted before the call. Writes go on. Run one at a time. */
  scrub(): Promise<void>;
  /** Hears which accounts the other servers on this database change. Returns how to tell them, without waiting. */
  shareChanges(listener: ChangeListener): (accountId: string) => void;
  close(): Promise<void>;
}
