import type { KeyValueStore } from '../services/storage/types';

export function accountPrefix(accountId: string): string {
  return `diary/${accountId}/`;
}

const NOT_READ = 'The device would not let the app read its storage. Try again.';
const NOT_STORED = 'This was not saved. This device’s storage may be full.';

/** A browser closes idle connections, and a phone's database can be busy for a moment. */
const READ_RETRY_DELAYS_MS = [0, 100, 400];

/** The device's storage failed, as opposed to the app's own code. */
export class StorageFailure extends Error {
  override name = 'StorageFailure';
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

  async read(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    return this.retrying(() => this.store.read(keys.map((key) => this.prefix + key)));
  }

  async write(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) return;
    await this.whileOpen(NOT_STORED, () =>
      this.store.write(entries.map(([key, value]) => [this.prefix + key, value])),
    );
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.whileOpen(NOT_STORED, () => this.store.remove(keys.map((key) => this.prefix + key)));
  }

  async keys(prefix: string): Promise<string[]> {
    const keys = await this.retrying(() => this.store.keys(this.prefix + prefix));
    return keys.map((key) => key.slice(this.prefix.length));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.running);
  }

  private async retrying<T>(read: () => Promise<T>): Promise<T> {
    for (const delay of READ_RETRY_DELAYS_MS) {
      try {
        return await this.whileOpen(NOT_READ, read);
      } catch (error) {
        if (this.isClosed) throw error;
        await new Promise((resolve) => setTimeout(resolve, delay));
      }
    }
    return this.whileOpen(NOT_READ, read);
  }

  private async whileOpen<T>(failure: string, operation: () => Promise<T>): Promise<T> {
    if (this.isClosed) throw new Error('This diary has been closed.');
    const result = operation();
    this.running.add(result);
    try {
      return await result;
    } catch (cause) {
      throw new StorageFailure(failure, { cause });
    } finally {
      this.running.delete(result);
    }
  }
}
