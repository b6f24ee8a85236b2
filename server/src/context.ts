import type { KeyedHash } from './auth/secret';
import type { Database } from './db/database';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { Settings } from './settings';
import type { Waiters } from './sync/waiters';

/** What every route works with. */
export interface Context {
  settings: Settings;
  database: Database;
  waiters: Waiters;
  mailer: Mailer;
  keyedHash: KeyedHash;
  now(): Date;
  log: Log;
}
