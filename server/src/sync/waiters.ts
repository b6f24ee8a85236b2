import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { logFailure, type Log } from '../log';
import type { Limits } from '../settings';

interface Waiter {
  wake(): void;
}

/** The requests that are held until an account changes. Each costs a timer, and no database connection. */
export class Waiters {
  private readonly byAccount = new Map<string, Set<Waiter>>();
  private readonly tellOtherServers: (accountId: string) => void;
  private isClosed = false;

  constructor(
    database: Database,
    private readonly limits: Limits,
    log: Log,
  ) {
    this.tellOtherServers = database.shareChanges({
      onChange: (accountId) => this.wake(accountId),
      onConnect: () => this.wakeAll(),
      onFailure: (error) => logFailure(log, 'Passing changes between servers', error),
    });
  }

  /** Call after the commit. */
  announce(accountId: string): void {
    this.wake(accountId);
    this.tellOtherServers(accountId);
  }

  countFor(accountId: string): number {
    return this.byAccount.get(accountId)?.size ?? 0;
  }

  /** Answers true as soon as `hasChanged` does, and false once the time is up or the server is closing. */
  async wait(
    accountId: string,
    hasChanged: () => Promise<boolean>,
    callerLeft: Promise<unknown>,
  ): Promise<boolean> {
    const waiter = this.admit(accountId);
    let isOver = false;
    const end = (): void => {
      isOver = true;
      waiter.wake();
    };
    const timer = setTimeout(end, this.limits.longestWaitMs);
    void callerLeft.then(end);
    try {
      for (;;) {
        // Made before the check, so that a commit during the check is not missed.
        const woken = new Promise<void>((resolve) => (waiter.wake = resolve));
        if (await hasChanged()) return true;
        if (isOver || this.isClosed) return false;
        await woken;
        if (this.isClosed) return false;
      }
    } finally {
      clearTimeout(timer);
      this.byAccount.get(accountId)?.delete(waiter);
      if (this.countFor(accountId) === 0) this.byAccount.delete(accountId);
    }
  }

  close(): void {
    this.isClosed = true;
    this.wakeAll();
  }

  private admit(accountId: string): Waiter {
    const { waitsPerAccount, longestWaitMs } = this.limits;
    if (this.countFor(accountId) >= waitsPerAccount) {
      const message = `At most ${waitsPerAccount} devices can wait for changes to one diary.`;
      throw new ApiError('rate_limited', message, { retryAfterMs: longestWaitMs });
    }
    const waiter: Waiter = { wake: () => undefined };
    this.byAccount.set(accountId, (this.byAccount.get(accountId) ?? new Set<Waiter>()).add(waiter));
    return waiter;
  }

  private wake(accountId: string): void {
    this.byAccount.get(accountId)?.forEach((waiter) => waiter.wake());
  }

  private wakeAll(): void {
    for (const accountId of this.byAccount.keys()) this.wake(accountId);
  }
}
