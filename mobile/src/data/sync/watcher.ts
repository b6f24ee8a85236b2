import { Backoff } from '../backoff';

interface Watched {
  cursor(): string | undefined;
  /** Settles when the server has news, has waited long enough, or fails. */
  wait(cursor: string, signal: AbortSignal): Promise<unknown>;
  pull(): Promise<unknown>;
}

/** A request that lasted this long was held, even if a gateway then cut it. */
const HELD_MS = 5000;

/** Long polling: holds a request open, and pulls whenever it ends. */
export class Watcher {
  private readonly backoff = new Backoff();
  private watching?: AbortController;

  constructor(private readonly watched: Watched) {}

  start(): void {
    if (this.watching) return;
    this.watching = new AbortController();
    void this.watch(this.watching.signal);
  }

  stop(): void {
    this.watching?.abort();
    this.watching = undefined;
    this.backoff.reset();
  }

  /** For when the line has come back or changed, and the held request may be dead. */
  renew(): void {
    if (!this.watching) return;
    this.stop();
    this.start();
  }

  private async watch(signal: AbortSignal): Promise<void> {
    const { cursor, wait, pull } = this.watched;
    while (!signal.aborted) {
      const [from, startedMs] = [cursor(), performance.now()];
      // The pull meets the same failure, and deals with it.
      if (from) await wait(from, signal).catch(() => {});
      const wasHeld = performance.now() - startedMs >= HELD_MS;
      if (!signal.aborted) await pull();
      if (signal.aborted) return;
      if (!wasHeld && cursor() === from) return this.backoff.schedule(() => void this.watch(signal));
      this.backoff.reset();
    }
  }
}
