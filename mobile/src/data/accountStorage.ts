import type { KeyValueStore } from '../services/storage/types';

export function accountPrefix(accountId: string): string {
  return `diary/${accountId}/`;
}

/** One account's corner of the store. Once it is closed, no late answer can write there again. */
export class AccountStorage implements KeyValueStore {
  private readonly prefix: string;
  private readonly running = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    accountId: string,
  ) {
    this.prefix = accountPrefix(accountId);
  }

  read(keys: string[]): Promise<(string | null)[]> {
    return this.whileOpen(() => this.store.read(keys.map((key) => this.prefix + key)));
  }

  write(entries: [string, string][]): Promise<void> {
    return this.whileOpen(() => this.store.write(entries.map(([key, value]) => [this.prefix + key, value])));
  }

  remove(keys: string[]): Promise<void> {
    return this.whileOpen(() => this.store.remove(keys.map((key) => this.prefix + key)));
  }

  async keys(prefix: string): Promise<string[]> {
    const keys = await this.whileOpen(() => this.store.keys(this.prefix + prefix));
    return keys.map((key) => key.slice(this.prefix.length));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.running);
  }

  private async whileOpen<T>(operation: () => Promise<T>): Promise<T> {
    if (this.isClosed) throw new Error('This diary has been closed.');
    const result = operation();
    this.running.add(result);
    try {
      return await result;
    } finally {
      this.running.delete(result);
    }
  }
}
