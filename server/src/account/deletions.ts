import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { logFailure } from '../log';
import { saveDeletionRecord } from './deletionRecord';
import { eraseAccount, eraseBatch, markForDeletion, selectMarked } from './erase';
import { Scrubs } from './scrubs';

/** Sees each recorded deletion through to its end: records, account, email and scrub. */
export class Deletions {
  private readonly erasing = new Map<string, Promise<void>>();
  private readonly followUps = new Set<Promise<void>>();
  private readonly scrubs: Scrubs;
  private isStopping = false;

  constructor(private readonly context: Context) {
    this.scrubs = new Scrubs(context);
  }

  /** Resolves once no row of the account is left. */
  async request(accountId: string): Promise<void> {
    const at = this.context.now().toISOString();
    await this.context.database.write((db) => markForDeletion(db, { accountId, at }));
    this.context.waiters.announce(accountId);
    await this.erase(accountId);
    await this.saveRecord();
    this.followUp('Scrubbing the database', this.scrubs.runIfDue());
  }

  /** Finishes what a failure or a restart interrupted. After a restart an owed scrub does not wait. */
  async resume(isStartUp: boolean): Promise<void> {
    for (const { id } of await selectMarked(this.context.database.reader)) await this.erase(id);
    await this.saveRecord();
    await this.scrubs.runIfDue(isStartUp);
  }

  /** Never rejects: the database has the same facts, and the next round tries again. */
  saveRecord(): Promise<void> {
    const { database, settings, log } = this.context;
    return saveDeletionRecord(database.reader, settings.dataDir).catch((error: unknown) =>
      logFailure(log, 'Saving the record of deleted accounts', error),
    );
  }

  /** Leaves the batches that remain to the next start. */
  interrupt(): void {
    this.isStopping = true;
  }

  async idle(): Promise<void> {
    await Promise.allSettled(this.erasing.values());
    await Promise.all(this.followUps);
  }

  private erase(accountId: string): Promise<void> {
    const erasing =
      this.erasing.get(accountId) ??
      this.eraseInSteps(accountId).finally(() => this.erasing.delete(accountId));
    this.erasing.set(accountId, erasing);
    return erasing;
  }

  private async eraseInSteps(accountId: string): Promise<void> {
    const { database, mailer, waiters } = this.context;
    while (await database.write((db) => eraseBatch(db, accountId))) {
      if (this.isStopping) {
        throw new ApiError('unavailable', 'The server is restarting, and will then finish the deletion.');
      }
    }
    const email = await database.write((db) => eraseAccount(this.context, db, accountId));
    this.scrubs.noteErasedAccount();
    waiters.announce(accountId);
    // Tried once: a queue for retries would have to keep the address.
    if (email) this.followUp('Sending a deletion notice', mailer.sendDeletionNotice(email));
  }

  private followUp(name: string, task: Promise<void>): void {
    const watched = task
      .catch((error: unknown) => logFailure(this.context.log, name, error))
      .finally(() => this.followUps.delete(watched));
    this.followUps.add(watched);
  }
}
