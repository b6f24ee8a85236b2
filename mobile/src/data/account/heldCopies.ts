// What can be done with a held copy: asking after its account, counting it, restoring it and removing it.
import { COLLECTIONS, type Collection } from '@symptom-diary/core/records';
import { ALL_DAYS } from '@symptom-diary/core/time';
import type { Diary } from '../diary/diary';
import { logFailure } from '../failureLog';
import { isHeld, isRestorable, maskAddress, shareAddress } from './held';
import type { Lifecycle } from './lifecycle';
import { problemOf } from './problems';
import type { Account } from './registry';
import { openDiary, type Session } from './session';
import { askAfter, type ServerStatus } from './serverStatus';
import { markDeleted, markForWipe, markRevoked } from './wipe';

/** All that a screen may know of a copy without opening it. */
export interface HeldCopy {
  id: string;
  /** Partly masked. Format 1 kept no address. */
  address?: string;
  deletionTyped?: boolean;
}

export type HeldCounts = Record<Collection, number>;

async function countEntries(diary: Diary): Promise<HeldCounts> {
  const counts = COLLECTIONS.map(async (name) => {
    const entries = await diary.read(name, (view) => view.within(name, ALL_DAYS));
    return [name, entries.length];
  });
  return Object.fromEntries(await Promise.all(counts)) as HeldCounts;
}

export class HeldCopies {
  constructor(private readonly lifecycle: Lifecycle) {}

  /** Signed out, every copy. Signed in, only those that this account may restore. */
  list(): HeldCopy[] {
    const { isRunning, account, registry } = this.lifecycle;
    if (!isRunning) return [];
    return registry.accounts
      .filter((copy) => (account ? isRestorable(copy, account) : isHeld(copy)))
      .map(({ id, profile, deletionTyped }) => ({
        id,
        address: profile && maskAddress(profile.email),
        deletionTyped,
      }));
  }

  async askAfterAll(): Promise<void> {
    await Promise.all(this.lifecycle.registry.accounts.filter(isHeld).map(({ id }) => this.askAfter(id)));
  }

  /** Undefined if the copy is not to be offered. Rejects until the server has said that it was not deleted. */
  count(id: string): Promise<HeldCounts | undefined> {
    return this.withRestorable(id, 'Counting a held diary', countEntries);
  }

  /** The copy goes only once all of it is queued on disk, so after a crash it is offered again. */
  async restore(id: string): Promise<boolean> {
    const isQueued = await this.withRestorable(id, 'Restoring a held diary', async (held, copy, session) => {
      await session.diary.adopt(held);
      await this.lifecycle.registry.update(session.accountId, (account) => ({
        ...account,
        preferences: { ...copy.preferences, ...account.preferences },
      }));
      return true;
    });
    if (!isQueued) return false;
    await this.remove(id);
    void this.lifecycle.session?.sync.run({ pull: true });
    return true;
  }

  /** Keeps the copy, and stops asking about it in this account. */
  putOff(id: string): Promise<void> {
    return this.amend(id, { declinedFor: this.lifecycle.account?.id });
  }

  remove(id: string): Promise<void> {
    return this.lifecycle.transition(async () => {
      if (this.list().some((copy) => copy.id === id)) await markForWipe(this.lifecycle.registry, id);
    });
  }

  private async withRestorable<T>(
    id: string,
    task: string,
    work: (held: Diary, copy: Account, session: Session) => Promise<T>,
  ): Promise<T | undefined> {
    const serverStatus = await this.askAfter(id);
    if (serverStatus.is === 'unknown') throw new Error(serverStatus.reason);
    return this.lifecycle.serially(async () => {
      const { registry, account, session, platform } = this.lifecycle;
      const copy = registry.find(id);
      if (!copy || !account || !session || !isRestorable(copy, account)) return undefined;
      try {
        return await work(await openDiary(platform, copy.profile!), copy, session);
      } catch (cause) {
        logFailure(task, cause);
        throw new Error(problemOf(cause), { cause });
      }
    });
  }

  private async askAfter(id: string): Promise<ServerStatus> {
    const { lifecycle } = this;
    const [copy, token] = [lifecycle.registry.find(id), lifecycle.registry.tokenOf(id)];
    if (!copy || !token) return { is: 'signedOut' };
    const serverStatus = await askAfter(lifecycle.platform.api, copy, token);
    if (serverStatus.is === 'deleted') await lifecycle.transition(() => markDeleted(lifecycle.registry, id));
    if (serverStatus.is === 'revoked')
      await lifecycle.transition(() => markRevoked(lifecycle.registry, id, token));
    // A token that works again tells the copy's address, which it may lack or which may have changed.
    if (serverStatus.is === 'inUse' && serverStatus.profile.email !== copy.profile?.email)
      await this.amend(id, { profile: serverStatus.profile });
    // No two accounts share an address, so whoever has this one now may be somebody else.
    const { account } = lifecycle;
    if (
      serverStatus.is === 'signedOut' &&
      serverStatus.accountExists &&
      account &&
      shareAddress(copy, account)
    )
      await this.amend(id, { hasMoved: true });
    return serverStatus.is === 'beingDeleted'
      ? { is: 'unknown', reason: 'The account that it came from is being deleted.' }
      : serverStatus;
  }

  private amend(id: string, change: Partial<Account>): Promise<void> {
    return this.lifecycle.transition(() =>
      this.lifecycle.registry.update(id, (copy) => (isHeld(copy) ? { ...copy, ...change } : copy)),
    );
  }
}
