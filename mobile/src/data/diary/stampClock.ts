import { toStamp } from '@symptom-diary/core/time';

export interface ClockState {
  /** The server's clock minus this device's at the last contact, in milliseconds. */
  clockOffset: number;
  /** The server's clock at the last contact. */
  contactMs?: number;
}

interface DeviceTime {
  /** The wall clock, which can be set. */
  deviceMs: number;
  /** The monotonic clock, which cannot. It starts afresh at each launch, and may stand still in sleep. */
  uptimeMs: number;
}

/** All that the device knew of the time when an edit was made. */
export interface ClockReading extends DeviceTime {
  launch: number;
  clockOffset: number;
  /** On the server's clock, the edit was no earlier than this. */
  earliestMs: number;
}

const DRIFT_MS = 2000;
/** A slow answer shifts the offset by up to its time-out. More than this is a clock that has been set. */
const JITTER_MS = 30_000;

function ranSteadily(from: DeviceTime, to: DeviceTime): boolean {
  return Math.abs(to.deviceMs - from.deviceMs - (to.uptimeMs - from.uptimeMs)) < DRIFT_MS;
}

/** Tells when an edit was made on the server's clock, although the device's own may be wrong, and may jump. */
export class StampClock {
  private readonly launch = Math.random();
  private contact?: DeviceTime;
  private lastStampMs = 0;

  constructor(
    private readonly now: () => Date,
    public state: ClockState,
  ) {}

  sawServerTime(serverMs: number): void {
    this.contact = this.deviceTime();
    this.state = { clockOffset: serverMs - this.contact.deviceMs, contactMs: serverMs };
  }

  /** With a `reading`, the wall clock may have jumped since the last contact, and the stamp is a guess. */
  read(): { stamp: string; reading?: ClockReading } {
    const { contact, launch } = this;
    const { clockOffset, contactMs = 0 } = this.state;
    const time = this.deviceTime();
    const serverMs = time.deviceMs + clockOffset;
    const isJitter = serverMs <= this.lastStampMs && this.lastStampMs - serverMs < JITTER_MS;
    this.lastStampMs = isJitter ? this.lastStampMs + 1 : serverMs;
    const stamp = toStamp(new Date(this.lastStampMs));
    if (contact && ranSteadily(contact, time)) return { stamp };
    const earliestMs = contactMs + (contact ? time.uptimeMs - contact.uptimeMs : 0);
    return { stamp, reading: { ...time, launch, clockOffset, earliestMs } };
  }

  /** Whether the server has answered since the reading was taken. */
  canSettle({ launch, uptimeMs }: ClockReading): boolean {
    return !!this.contact && (launch !== this.launch || this.contact.uptimeMs >= uptimeMs);
  }

  /**
   * A jump came before the edit or after it, so either the new offset applies or the old. Where both are possible
   * the earlier is taken, so that an older edit never passes for a newer.
   */
  settle(reading: ClockReading): string {
    const { clockOffset, contactMs = 0 } = this.state;
    const contact = reading.launch === this.launch ? this.contact : undefined;
    const byNewOffset = reading.deviceMs + clockOffset;
    if (contact && ranSteadily(reading, contact)) return toStamp(new Date(byNewOffset));

    const latestMs = contactMs - (contact ? contact.uptimeMs - reading.uptimeMs : 0);
    const possible = [byNewOffset, reading.deviceMs + reading.clockOffset].filter(
      (ms) => ms > reading.earliestMs - DRIFT_MS && ms < latestMs + DRIFT_MS,
    );
    const likelyMs = possible.length > 0 ? Math.min(...possible) : reading.earliestMs || latestMs;
    return toStamp(new Date(Math.min(likelyMs, latestMs)));
  }

  private deviceTime(): DeviceTime {
    return { deviceMs: this.now().getTime(), uptimeMs: performance.now() };
  }
}
