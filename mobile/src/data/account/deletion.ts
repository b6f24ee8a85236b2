// The signed-in account's deletion, from the typed word or the news of it until the server has confirmed it.
import { toInstant } from '@symptom-diary/core/time';
import { Backoff } from '../backoff';
import type { Lifecycle } from './lifecycle';
import type { Account } from './registry';
import { askAfter } from './serverStatus';
import { markDeleted, markExpired, markRevoked } from './wipe';

// Most deletions end within seconds, and the other devices should show that at once.
const PROMPT_TRIES = 20;

/** `at` is when the server says that deletion was asked for, if it was. A word typed here stands regardless. */
export function withDeletionNews(account: Account, at: string | undefined): Account {
  const deletionRequestedAt = account.deletionTyped ? account.deletionRequestedAt : at;
  return { ...account, deletionRequestedAt, deletionReceived: at ? true : undefined };
}

export class Deletion {
  private readonly requests = new Backoff();
  private readonly enquiries = new Backoff(PROMPT_TRIES);
  private asking?: Promise<void>;

  constructor(private readonly lifecycle: Lifecycle) {}

  /** The request is on disk before anything is sent. There is no way to take it back. */
  async request(): Promise<void> {
    const { session, registry, platform } = this.lifecycle;
    if (!session) return;
    await this.lifecycle.transition(() =>
      registry.update(session.accountId, (account) => ({
        ...account,
        deletionTyped: true,
        deletionRequestedAt: account.deletionRequestedAt ?? toInstant(platform.now()),
      })),
    );
    await this.retry();
  }

  /** The server says that another device has asked. The wait keeps a server that contradicts itself from being hammered. */
  async hear(accountId: string): Promise<void> {
    const { registry, platform } = this.lifecycle;
    await this.lifecycle.transition(() =>
      registry.update(accountId, (account) => withDeletionNews(account, toInstant(platform.now()))),
    );
    this.enquiries.schedule(() => void this.retry());
  }

  retry(): Promise<void> {
    return (this.asking ??= this.ask().finally(() => (this.asking = undefined)));
  }

  stop(): void {
    this.requests.reset();
    this.enquiries.reset();
  }

  private async ask(): Promise<void> {
    const { lifecycle } = this;
    const { session, account, registry, platform, state } = lifecycle;
    if (!session || !account || state.phase !== 'deleting') return;
    lifecycle.show({ ...state, isAsking: true });
    const serverStatus = await askAfter(platform.api, account, session.token);
    if (lifecycle.session !== session) return;

    if (serverStatus.is === 'inUse') return this.backToDiary(account.id);
    if (serverStatus.is === 'deleted' || serverStatus.is === 'signedOut' || serverStatus.is === 'revoked') {
      this.stop();
      const mark = { deleted: markDeleted, signedOut: markExpired, revoked: markRevoked }[serverStatus.is];
      return lifecycle.transition(() => mark(registry, account.id, session.token));
    }
    lifecycle.show({
      phase: 'deleting',
      problem: serverStatus.is === 'unknown' ? serverStatus.reason : undefined,
    });
    (account.deletionTyped ? this.requests : this.enquiries).schedule(() => void this.retry());
  }

  private async backToDiary(accountId: string): Promise<void> {
    const { lifecycle } = this;
    await lifecycle.transition(async () => {
      await lifecycle.registry.update(accountId, (account) => withDeletionNews(account, undefined));
      // Its sync has stopped for good.
      await lifecycle.closeSession();
    });
    void lifecycle.session?.sync.run({ pull: true });
  }
}
