/** Text by key. A resolved `write` is on disk; a `write` of several keys is not atomic on every platform. */
export interface KeyValueStore {
  read(keys: string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}
