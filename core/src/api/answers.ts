// The server's answers and errors.
import type { Collection, FieldMessages, Tombstone, Profile, RecordOf } from '../records';

/** Every error code, with the one status that it comes with. */
export const STATUS_OF = {
  invalid: 400,
  clock_ahead: 400,
  bad_cursor: 400,
  cursor_stale: 400,
  account_full: 400,
  unauthorized: 401,
  session_expired: 401,
  session_revoked: 401,
  account_deleted: 401,
  email_code_required: 403,
  not_found: 404,
  deletion_pending: 409,
  plan_deleted: 410,
  too_large: 413,
  update_required: 426,
  rate_limited: 429,
  internal: 500,
  lookup_failed: 502,
  mail_failed: 502,
  unavailable: 503,
  server_outdated: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_OF;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldMessages;
}

/**
 * On every answer: the server's clock in milliseconds since 1970. The app corrects its stamps by it,
 * and takes an answer without it, such as a Wi-Fi login page, for no answer.
 */
export const SERVER_TIME_HEADER = 'x-diary-time';

export interface ServerInfo {
  status: 'ok';
  /** The first of `GOOGLE_CLIENT_IDS`, which is the Web client's. Absent: no Google button. */
  googleClientId?: string;
}

export interface SignInAnswer {
  token: string;
  profile: Profile;
}

/** How long a change of address waits without a code from the current one. */
export const EMAIL_CHANGE_DAYS = 7;

export interface EmailCodesAnswer {
  /** The new address, as the server spells it. */
  email: string;
  sentToCurrent: boolean;
}

export interface ListPage<C extends Collection = Collection> {
  items: RecordOf<C>[];
  next: string | null;
}

export type Change =
  ({ collection: Collection } & (RecordOf | Tombstone)) | ({ collection: 'profile' } & Profile);

export interface ChangesPage {
  items: Change[];
  cursor: string;
  more: boolean;
  /** How far through the account's changes this page ends, from 0 to 1. */
  progress: number;
}

export interface LookupHit {
  name: string;
  otherNames: string[];
  chemblId: string;
}

/** How long an emailed code works. */
export const CODE_MINUTES = 10;
