import { MOST_BATCH_WRITES, NO_CHECKPOINT } from '@symptom-diary/core/api';
import { StorageFailure } from '../accountStorage';
import { ApiError, type Api, type ApiRequest } from '../api';
import type { Diary } from '../diary/diary';
import { logFailure } from '../failureLog';
import { AdaptiveSize } from './adaptiveSize';

export interface SyncActivity {
  /** False while the server cannot be reached or is failing. */
  online: boolean;
  /** A request has been out for over a second. */
  slow: boolean;
  /** Of a pull that takes several pages, from 0 to 1. */
  progress: number;
  /** The app and the server are of different ages. Writes stay queued. */
  blocked?: 'update_required' | 'server_outdated';
  /** What failed on this device. */
  trouble?: 'storage' | 'bug';
}

export interface SyncOptions {
  diary: Diary;
  api: Api;
  token: string;
  now(): Date;
  onChange(): void;
  /** The session has ended, or a deletion is under way. Syncing has stopped. */
  onAccountError(error: ApiError): void;
}

const SLOW_MS = 1000;

function activityAfter(error: unknown): Partial<SyncActivity> {
  if (!(error instanceof ApiError)) return { trouble: error instanceof StorageFailure ? 'storage' : 'bug' };
  const { code } = error;
  return code === 'update_required' || code === 'server_outdated'
    ? { online: true, blocked: code }
    : { online: false };
}

/** Answers to requests that were out together can come in any order. */
function laterCheckpoint(known: string | undefined, given: string | undefined): string | undefined {
  return known && (!given || parseInt(known) > parseInt(given)) ? known : given;
}

/** What pushing, pulling and reconciling work with: the line, the disk, and the state that both are in. */
export class SyncContext {
  activity: SyncActivity = { online: true, slow: false, progress: 0 };
  isStopped = false;
  /** The disk lacks something that memory has. */
  isUnsaved = false;
  readonly diary: Diary;
  readonly now: () => Date;
  readonly pageSize = new AdaptiveSize(125, 2000);
  readonly batchSize = new AdaptiveSize(1, MOST_BATCH_WRITES);

  constructor(private readonly options: SyncOptions) {
    this.diary = options.diary;
    this.now = options.now;
  }

  async call<T>(request: ApiRequest): Promise<T> {
    const { api, token } = this.options;
    const { cache, clock } = this.diary;
    this.throwIfStopped();
    const spinner = setTimeout(() => this.report({ slow: true }), SLOW_MS);
    try {
      const answer = await api<T>({
        ...request,
        token,
        checkpoint: cache.progress.checkpoint ?? NO_CHECKPOINT,
      });
      this.throwIfStopped();
      clock.sawServerTime(answer.serverTime);
      cache.note({
        ...clock.state,
        checkpoint: laterCheckpoint(cache.progress.checkpoint, answer.checkpoint),
      });
      this.report({ online: true, blocked: undefined, slow: false });
      return answer.data;
    } finally {
      clearTimeout(spinner);
      if (this.activity.slow) this.report({ slow: false });
    }
  }

  /** Never rejects, so that a full disk stops nothing from being sent or shown. */
  async persist(change: Partial<SyncActivity> = {}): Promise<void> {
    try {
      await this.diary.persist();
      this.isUnsaved = false;
    } catch (error) {
      this.isUnsaved = true;
      this.reportFailure('Storing what was synced', error);
    }
    this.report(change);
  }

  report(change: Partial<SyncActivity>): void {
    this.activity = { ...this.activity, ...change };
    this.options.onChange();
  }

  reportFailure(task: string, error: unknown): void {
    if (this.isStopped) return;
    logFailure(task, error);
    this.report(activityAfter(error));
  }

  private throwIfStopped(): void {
    if (this.isStopped) throw new Error('Syncing has stopped.');
  }
}
