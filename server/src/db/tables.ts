// Columns that end in `_ms` are milliseconds since 1970; those in `_at` are instants as the API shows them,
// but for `changed_at`, which is the API's `changedAt` as JSON.

export interface AccountRow {
  id: string;
  email: string;
  google_sub: string | null;
  /** The profile's own fields, as JSON. */
  profile: string;
  profile_version: number;
  created_at: string;
  /** Null until the first write to the profile, which therefore always wins. */
  updated_at: string | null;
  changed_at: string | null;
  /** The version of the account's last write. */
  counter: number;
  /** Records and tombstones. */
  row_count: number;
  deletion_requested_at: string | null;
  /**
   * The address that the account is waiting to move to. A restore takes `email`, `google_sub` and the three
   * `next_email` columns from the database that it replaces, or a lost mailbox would open the diary again.
   * Without that database it sets the three to null, since the change may have been cancelled.
   */
  next_email: string | null;
  next_email_due_ms: number | null;
  /** 1 once the change has fallen due and found another account at that address. */
  next_email_blocked: number | null;
}

export interface RecordRow {
  account_id: string;
  collection: string;
  id: string;
  version: number;
  created_at: string;
  updated_at: string;
  changed_at: string | null;
  /** The record's own fields, as JSON. Null in a tombstone, as are `day` and `at_ms`. */
  fields: string | null;
  day: string | null;
  at_ms: number | null;
  /** A dose log's plan. A tombstone keeps it only if the log went with its plan. */
  plan_id: string | null;
}

/** The version that one of an account's transactions reached, with a random mark. */
export interface CheckpointRow {
  account_id: string;
  version: number;
  mark: string;
}

export interface Tables {
  accounts: AccountRow;
  records: RecordRow;
  checkpoints: CheckpointRow;
  sessions: { token_hash: string; account_id: string; used_ms: number };
  /** The hash of each deleted account's random id, by which a restore knows to leave it out. */
  deleted_accounts: { id_hash: string };
  /** The tokens of deleted accounts, tied to nobody. */
  deleted_tokens: { token_hash: string };
  /**
   * Every token that was signed out, tied to nobody. With `by_other_device` 1, its device is told to erase its copy.
   * A restore carries all rows over, and removes the sessions that they name.
   */
  revoked_tokens: { token_hash: string; by_other_device: number };
  sign_in_codes: {
    address_hash: string;
    purpose: string;
    code_hash: string;
    digits: number;
    expires_ms: number;
    tries: number;
  };
  rate_counts: { subject_hash: string; expires_ms: number; count: number };
  /** One row. The epoch changes when a backup is restored. `scrub_owed` counts deletions since the last scrub. */
  server_state: { epoch: string; scrub_owed: number; scrubbed_ms: number };
}
