const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/** Tries again later and later, for ever, with jitter so that devices do not all return together. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  /** The first `promptTries` do not lengthen the delay. */
  constructor(private readonly promptTries = 0) {}

  schedule(retry: () => void): void {
    this.cancel();
    const delay = Math.min(
      LONGEST_DELAY_MS,
      FIRST_DELAY_MS * 2 ** Math.max(0, this.failures++ - this.promptTries),
    );
    this.timer = setTimeout(retry, delay * (0.5 + Math.random() / 2));
  }

  cancel(): void {
    clearTimeout(this.timer);
  }

  reset(): void {
    this.cancel();
    this.failures = 0;
  }
}
