/** Two copies of the app writing to one store would overwrite each other's month buckets. */
export interface TabLock {
  /** False when another tab has the diary and `takeOver` is not set. */
  claim(options: { takeOver: boolean; onLost(): void }): Promise<boolean>;
}
