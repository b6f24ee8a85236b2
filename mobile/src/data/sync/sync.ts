// Sends the outbox in order and pulls changes, never both at once, so that answers cannot overtake each other.
import type { Profile } from '@symptom-diary/core/records';
import { ApiError, type Api, type ApiRequest } from '../api';
import { Backoff } from '../backoff';
import type { Diary } from '../diary/diary';
import type { Write } from '../diary/outbox';
import type { Exchange } from './exchange';
import { pullStep } from './pull';
import { push } from './push';

export interface SyncActivity {
  /** False while the server cannot be reached or is failing. */
  online: boolean;
  /** A request has been out for over a second. */
  slow: boolean;
  /** Of a pull that takes several pages, from 0 to 1. */
  progress: number;
}

export interface SyncOptions {
  diary: Diary;
  api: Api;
  token: string;
  now(): Date;
  storeProfile(profile: Profile): Promise<void>;
  onChange(): void;
  /** A 401 or a 409. Syncing has stopped. */
  onAccountError(error: ApiError): void;
}

const SLOW_MS = 1000;
const LARGEST_PAGE = 2000;
const SMALLEST_PAGE = 125;

export class Sync {
  activity: SyncActivity = { online: true, slow: false, progress: 0 };
  private readonly exchange: Exchange;
  private readonly backoff = new Backoff();
  private running?: Promise<boolean>;
  private wantsPull = false;
  private wasWoken = false;
  private isStopped = false;
  private pageSize = LARGEST_PAGE;

  constructor(private readonly options: SyncOptions) {
    this.exchange = { ...options, call: (request) => this.call(request) };
  }

  /** Resolves when nothing is left to do, or to false when it will have to try again later. */
  run({ pull }: { pull: boolean }): Promise<boolean> {
    this.wantsPull ||= pull;
    this.wasWoken = true;
    return (this.running ??= Promise.resolve().then(() => this.workOff()));
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.cancel();
  }

  private async workOff(): Promise<boolean> {
    this.backoff.cancel();
    try {
      while (!this.isStopped) {
        this.wasWoken = false;
        const write = this.options.diary.outbox.next();
        if (write) await this.send(write);
        else if (this.wantsPull) await this.pull();
        else break;
        this.backoff.reset();
      }
      return !this.isStopped;
    } catch (error) {
      this.handle(error);
      return false;
    } finally {
      this.running = undefined;
    }
  }

  private handle(error: unknown): void {
    if (this.isStopped) return;
    if (error instanceof ApiError && error.concernsAccount) {
      this.stop();
      return this.options.onAccountError(error);
    }
    // A cue that came while the failing request was out, such as a reconnection, deserves a prompt try.
    if (this.wasWoken) this.backoff.reset();
    this.backoff.schedule(() => void this.run({ pull: false }));
  }

  private async send(write: Write): Promise<void> {
    const outcome = await push(this.exchange, write);
    if (outcome === 'done') return;
    this.wantsPull = true;
    if (outcome === 'pullFirst') return;

    // The pull corrects the clock, and shows any earlier write of ours that the new stamp must follow.
    while (this.wantsPull) await this.pull();
    const { outbox, clock } = this.options.diary;
    await outbox.amend(write, { updatedAt: clock.next() });
  }

  private async pull(): Promise<void> {
    this.wantsPull = false;
    try {
      const isDone = await pullStep(this.exchange, {
        size: () => this.pageSize,
        onPage: (progress) => {
          this.pageSize = Math.min(LARGEST_PAGE, this.pageSize * 2);
          this.report({ progress });
        },
      });
      this.wantsPull ||= !isDone;
    } catch (error) {
      this.wantsPull = true;
      // A slow line may never bring a full page within the time-out.
      this.pageSize = Math.max(SMALLEST_PAGE, this.pageSize / 2);
      throw error;
    }
  }

  private async call<T>(request: ApiRequest): Promise<T> {
    const { api, token, diary } = this.options;
    if (this.isStopped) throw new Error('Syncing has stopped.');
    const spinner = setTimeout(() => this.report({ slow: true }), SLOW_MS);
    let online = true;
    try {
      const { data, serverTime } = await api<T>({ ...request, token });
      if (this.isStopped) throw new Error('Syncing has stopped.');
      diary.clock.sawServerTime(serverTime);
      return data;
    } catch (error) {
      online = !(error instanceof ApiError && error.isTemporary);
      throw error;
    } finally {
      clearTimeout(spinner);
      this.report({ online, slow: false });
    }
  }

  private report(change: Partial<SyncActivity>): void {
    this.activity = { ...this.activity, ...change };
    this.options.onChange();
  }
}
