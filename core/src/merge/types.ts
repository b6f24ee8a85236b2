import type { ChangeTimes, Collection } from '../records';

export type Target = Collection | 'profile';

/** A record or the profile as it stood after one write. */
export interface Revision {
  /** Absent once it is deleted. */
  fields?: object;
  createdAt: string;
  updatedAt: string;
  changedAt?: ChangeTimes;
}

export interface Sides {
  /** What `mine` was edited from. */
  base?: Revision;
  mine: Revision;
  theirs: Revision;
  /** This device's former writes, which may have landed with the answer lost. */
  earlier?: Revision[];
  now: number;
}

/** Two versions that cannot both stand. An absent one is a deletion. */
export interface Clash {
  kept?: object;
  other?: object;
  keptIsMine: boolean;
}

export interface Merged {
  /** The very object `theirs` when mine adds nothing. */
  merged: Revision;
  clash?: Clash;
}
