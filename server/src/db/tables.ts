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
  /** The tokens of deleted accounts, tied to nobody. */
  deleted_tokens: { token_hash: string };
  sign_in_codes: { address_hash: string; code_hash: string; expires_ms: number; tries: number };
  rate_counts: { subject_hash: string; expires_ms: number; count: number };
  /** One row. The epoch changes when a backup is restored. */
  server_state: { epoch: string; scrub_owed: number; scrubbed_ms: number };
}
