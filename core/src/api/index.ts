// What the app and the server say to each other, beyond the records themselves.
import type { Collection, FieldMessages, Marker, Profile, RecordOf } from '../records';

/** The codes on which the app acts. Any other error is shown by its message. */
export type ErrorCode =
  | 'invalid'
  | 'clock_ahead'
  | 'bad_cursor'
  | 'cursor_stale'
  | 'unauthorized'
  | 'session_expired'
  | 'account_deleted'
  | 'email_code_required'
  | 'not_found'
  | 'deletion_pending'
  | 'plan_deleted'
  | 'too_large'
  | 'account_full'
  | 'rate_limited'
  | 'lookup_failed'
  | 'mail_failed'
  | 'unavailable'
  | 'internal';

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

export interface ListPage<C extends Collection = Collection> {
  items: RecordOf<C>[];
  next: string | null;
}

export type Change =
  ({ collection: Collection } & (RecordOf | Marker)) | ({ collection: 'profile' } & Profile);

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
