// Several records changed in one step, and what it takes to undo that.
import type { Collection } from '@symptom-diary/core/records';

export interface RecordEdit {
  collection: Collection;
  /** Ignored by a save where the date is the id. */
  id: string;
  /** Absent for a deletion. */
  fields?: unknown;
  /**
   * The record as the screen found it, or null if it found none: only what differs from it is changed. Without it,
   * whatever stands is replaced.
   */
  opened?: object | null;
}

/** A record's fields on either side of an edit, each absent where there was no record. */
export interface AppliedEdit {
  collection: Collection;
  id: string;
  before?: object;
  after?: object;
}

export interface Reversal {
  /** Undoing these in turn makes the edits again. */
  undone: AppliedEdit[];
  /** Left as they stand, since undoing them would lose a later edit. */
  changedSince: AppliedEdit[];
}
