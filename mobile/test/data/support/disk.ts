/** A phone's storage at its least kind: several keys are written one by one, and the app can die between any two. */
export class Disk {
  values = new Map();
  secret = null;
  isFull = false;
  isLocked = false;
  /** `(key) => boolean` */
  failsToRead;
  charactersWritten = 0;
  /** Lets answers from the server arrive while a write is under way. */
  writeMs = 0;
  keysRead = [];
  /** How many more changes reach the disk before the app is killed. */
  changesLeft = Infinity;
  private run = 0;

  get isKilled() {
    return this.changesLeft < 0;
  }

  /** What one run of the app sees. An earlier run can no longer touch anything. */
  mount() {
    const run = ++this.run;
    this.changesLeft = Infinity;
    const alive = async () => {
      await Promise.resolve();
      if (run !== this.run || this.isKilled) throw new Error('The app was killed');
    };
    const change = async (apply) => {
      await alive();
      if (--this.changesLeft < 0) throw new Error('The app was killed');
      apply();
    };
    const store = {
      read: async (keys) => {
        await alive();
        this.keysRead.push(...keys);
        if (keys.some((key) => this.failsToRead?.(key))) throw new Error('database is locked');
        return keys.map((key) => this.values.get(key) ?? null);
      },
      keys: async (prefix) => {
        await alive();
        return [...this.values.keys()].filter((key) => key.startsWith(prefix));
      },
      write: async (entries) => {
        if (this.isFull) throw new Error('database or disk is full');
        if (this.writeMs) await new Promise((resolve) => setTimeout(resolve, this.writeMs));
        this.charactersWritten += entries.flat().join('').length;
        for (const [key, value] of entries) await change(() => this.values.set(key, value));
      },
      remove: async (keys) => {
        for (const key of keys) await change(() => this.values.delete(key));
      },
    };
    const secrets = {
      read: async () => {
        if (this.isLocked) throw new Error('User interaction is not allowed');
        return this.secret;
      },
      write: (secret) => change(() => (this.secret = secret)),
      clear: () => change(() => (this.secret = null)),
    };
    return { store, secrets, change, alive };
  }

  keysLike(pattern) {
    return [...this.values.keys()].filter((key) => pattern.test(key));
  }
}
