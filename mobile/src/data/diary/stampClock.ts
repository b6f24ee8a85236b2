import { toStamp } from '@symptom-diary/core/time';
import type { CacheProgress } from './cacheIndex';

type ClockState = Pick<CacheProgress, 'clockOffset' | 'latestStamp'>;

/** Makes the `updatedAt` of each write: on the server's clock, and later than anything that it has shown. */
export class StampClock {
  readonly state: ClockState;

  constructor(
    private readonly now: () => Date,
    { clockOffset, latestStamp }: ClockState,
  ) {
    this.state = { clockOffset, latestStamp };
  }

  sawServerTime(serverTime: number): void {
    this.state.clockOffset = serverTime - this.now().getTime();
  }

  sawStamp(stamp: string): void {
    this.state.latestStamp = Math.max(this.state.latestStamp, Date.parse(stamp));
  }

  /** `replaced` is the stamp of an unanswered write to the same record, which may have arrived. */
  next(replaced?: string): string {
    const floor = Math.max(this.state.latestStamp, replaced ? Date.parse(replaced) : 0);
    return toStamp(new Date(Math.max(this.now().getTime() + this.state.clockOffset, floor + 1)));
  }
}
