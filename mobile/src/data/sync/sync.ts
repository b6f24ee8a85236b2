// Pushes and pulls take turns, never both at once, so that answers cannot overtake each other.
import { LONGEST_WAIT_MS, type ChangesPage } from '@symptom-diary/core/api';
import { ApiError } from '../api';
import { Backoff } from '../backoff';
import { hasGuessedStamp, type Write } from '../diary/write';
import { SyncContext, type SyncActivity, type SyncOptions } from './context';
import { pull } from './pull';
import { push } from './push';
import { reconcile } from './reconcile';
import { Watcher } from './watcher';

function isRollback(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'cursor_stale' || error.code === 'bad_cursor');
}

export class Sync {
  private readonly context: SyncContext;
  private readonly watcher: Watcher;
  private readonly retries = new Backoff();
  private readonly postponedRetries = new Backoff();
  private readonly postponed = new Set<Write>();
  private pagesToReconcile: ChangesPage[] = [];
  private running?: Promise<boolean>;
  private saving?: Promise<void>;
  private wantsPull = false;
  private wasWoken = false;
  private isWatchInDoubt = false;

  constructor(private readonly options: SyncOptions) {
    const { api, token, diary } = options;
    this.context = new SyncContext(options);
    this.watcher = new Watcher({
      cursor: () => diary.cache.progress.cursor,
      wait: (cursor, signal) =>
        api({
          method: 'GET',
          path: '/changes/wait',
          query: { cursor },
          token,
          held: { forMs: LONGEST_WAIT_MS, signal },
        }),
      pull: () => this.work(true),
    });
  }

  get activity(): SyncActivity {
    return this.context.activity;
  }

  /** Resolves when nothing is left to do, or to false when it will have to try again later. */
  run({ pull }: { pull: boolean }): Promise<boolean> {
    this.wasWoken = true;
    this.isWatchInDoubt ||= pull;
    return this.work(pull);
  }

  /** While the app is in front, other devices' changes are fetched as they happen. */
  setInFront(isInFront: boolean): void {
    if (isInFront && !this.context.isStopped) this.watcher.start();
    else this.watcher.stop();
  }

  stop(): void {
    this.context.isStopped = true;
    this.watcher.stop();
    this.retries.cancel();
    this.postponedRetries.cancel();
  }

  private work(pull: boolean): Promise<boolean> {
    this.wantsPull ||= pull;
    return (this.running ??= Promise.resolve().then(() => this.workOff()));
  }

  private async workOff(): Promise<boolean> {
    const { context } = this;
    this.retries.cancel();
    let hasMetRollback = false;
    try {
      while (!context.isStopped && this.hasWork()) {
        this.wasWoken = false;
        await this.takeTurn().catch(async (error: unknown) => {
          if (!isRollback(error)) throw error;
          await this.noteRollback();
          // A second one in a row waits like any other failure.
          if (hasMetRollback) throw error;
          hasMetRollback = true;
        });
        if (!this.hasWork()) await this.saving;
      }
      if (!context.isStopped) this.rest();
      return !context.isStopped;
    } catch (error) {
      if (!context.isStopped) this.fail(error);
      return false;
    } finally {
      this.running = undefined;
    }
  }

  private sendable(): Write[] {
    return this.options.diary.outbox.sendable().filter((write) => !this.postponed.has(write));
  }

  /** A guessed stamp is settled by the server's clock, which any answer brings. */
  private needsPull(): boolean {
    return this.wantsPull || this.options.diary.outbox.all().some(hasGuessedStamp);
  }

  private hasWork(): boolean {
    return !!this.options.diary.cache.progress.reconcile || this.needsPull() || this.sendable().length > 0;
  }

  private async takeTurn(): Promise<void> {
    if (this.options.diary.cache.progress.reconcile) return reconcile(this.context, this.pagesToReconcile);
    // A write that cannot be sent must not keep another carer's dose out of sight.
    await this.pushBatch().finally(() => this.pullPages());
  }

  private async pushBatch(): Promise<void> {
    const queue = this.sendable();
    if (queue.length === 0) return;
    const { postponed, isBehind } = await push(this.context, queue);
    this.wantsPull ||= isBehind;
    if (postponed.length > 0) this.postpone(postponed);
    // The next batch travels while this one goes to the disk.
    await this.saving;
    this.saving = this.context.persist();
  }

  private async pullPages(): Promise<void> {
    if (!this.needsPull()) return;
    this.wantsPull = false;
    const isDone = await pull(this.context, () => this.sendable().length > 0);
    this.wantsPull ||= !isDone;
  }

  private postpone(writes: Write[]): void {
    for (const write of writes) this.postponed.add(write);
    this.postponedRetries.schedule(() => {
      this.postponed.clear();
      void this.work(false);
    });
  }

  private noteRollback(): Promise<void> {
    this.pagesToReconcile = [];
    this.options.diary.cache.note({ reconcile: 'rollback', checkpoint: undefined, cursor: undefined });
    return this.context.persist();
  }

  private rest(): void {
    if (this.postponed.size === 0) this.postponedRetries.reset();
    if (this.isWatchInDoubt) this.watcher.renew();
    this.isWatchInDoubt = false;
    if (this.context.isUnsaved) return this.retries.schedule(() => void this.work(true));
    this.retries.reset();
    if (this.activity.trouble) this.context.report({ trouble: undefined });
  }

  private fail(error: unknown): void {
    if (error instanceof ApiError && error.concernsAccount) {
      this.stop();
      return this.options.onAccountError(error);
    }
    this.wantsPull = this.isWatchInDoubt = true;
    this.context.reportFailure('Syncing', error);
    // A cue that came while the failing request was out, such as a reconnection, deserves a prompt try.
    if (this.wasWoken) this.retries.reset();
    this.retries.schedule(() => void this.work(true));
  }
}
