// Who is signed in on this device, and every way that this changes: sign-in, sign-out, a 401 and deletion.
import type { SignInAnswer } from '@symptom-diary/core/api';
import type { ApiError } from '../api';
import { logFailure } from '../failureLog';
import { Deletion, withDeletionNews } from './deletion';
import { HeldCopies } from './heldCopies';
import { Lifecycle, type AccountManagerState } from './lifecycle';
import type { Platform } from './platform';
import { namingStorageFailures } from './problems';
import type { Account, Preferences } from './registry';
import { Revocations } from './revocations';
import type { Session } from './session';
import { serverStatusAfter } from './serverStatus';
import { markDeleted, markExpired, markRevoked, markSignedOut } from './wipe';

export type { AccountManagerState };

export class AccountManager {
  readonly held: HeldCopies;
  private readonly lifecycle: Lifecycle;
  private readonly deletion: Deletion;
  private readonly revocations: Revocations;

  constructor(
    platform: Platform,
    private readonly onChange: () => void,
  ) {
    this.lifecycle = new Lifecycle(namingStorageFailures(platform), {
      onChange: () => {
        this.followAddress();
        onChange();
      },
      onAccountError: (accountId, token, error) => void this.onAccountError(accountId, token, error),
    });
    this.deletion = new Deletion(this.lifecycle);
    this.revocations = new Revocations(this.lifecycle);
    this.held = new HeldCopies(this.lifecycle);
  }

  get state(): AccountManagerState {
    return this.lifecycle.state;
  }

  get session(): Session | undefined {
    return this.lifecycle.session;
  }

  get isVisit(): boolean {
    return this.lifecycle.isVisit;
  }

  get account(): Account | undefined {
    return this.lifecycle.account;
  }

  /** Goes on from wherever the last run stopped. Call `contactServer` once the first screen is drawn. */
  start(): Promise<void> {
    return this.lifecycle.start();
  }

  /** For when another tab has taken the diary over. */
  async standDown(): Promise<void> {
    await this.lifecycle.standDown();
    this.deletion.stop();
    this.revocations.stop();
  }

  /** On launch, reconnection and return to the foreground. */
  async contactServer(): Promise<void> {
    if (!this.lifecycle.isRunning) return;
    await Promise.all([
      this.state.phase === 'deleting' ? this.deletion.retry() : this.session?.sync.run({ pull: true }),
      this.held.askAfterAll(),
      this.revocations.send(),
    ]);
  }

  async signIn({ profile, token }: SignInAnswer): Promise<void> {
    await this.lifecycle.transition(async () => {
      const { session, registry, platform } = this.lifecycle;
      if (session) return;
      const formerAddress = registry.latest?.id !== profile.id && registry.latest?.profile?.email;
      await registry.signIn(profile, token);
      await registry.update(profile.id, (account) => withDeletionNews(account, profile.deletionRequestedAt));
      // A reminder names nobody, so a held diary's would be taken for the newcomer's own.
      if (formerAddress && formerAddress !== profile.email)
        await platform
          .eraseServices()
          .catch((error) => logFailure('Clearing another diary’s reminders', error));
    });
    void this.contactServer();
  }

  /** Signs in to delete the account, and stores nothing. A deletion already typed for it here goes ahead. */
  async visit({ profile, token }: SignInAnswer): Promise<void> {
    const { lifecycle } = this;
    await lifecycle.transition(async () => {
      if (lifecycle.session) return;
      const { deletionTyped, deletionRequestedAt } = lifecycle.registry.find(profile.id) ?? {};
      await lifecycle.beginVisit();
      await lifecycle.registry.signIn(profile, token);
      await lifecycle.registry.update(profile.id, (account) =>
        withDeletionNews({ ...account, deletionTyped, deletionRequestedAt }, profile.deletionRequestedAt),
      );
    });
    void this.contactServer();
  }

  async signOut(): Promise<void> {
    const { session, registry } = this.lifecycle;
    if (!session) return;
    await this.lifecycle.transition(() => markSignedOut(registry, session.accountId));
    void this.revocations.send(session.token);
  }

  /** Only for when the user has typed the word on this device. */
  requestDeletion(): Promise<void> {
    return this.deletion.request();
  }

  retryDeletion(): Promise<void> {
    return this.deletion.retry();
  }

  async setPreferences(change: Partial<Preferences>): Promise<void> {
    if (!this.session) return;
    await this.lifecycle.registry.update(this.session.accountId, (account) =>
      account.status === 'wiping'
        ? account
        : { ...account, preferences: { ...account.preferences, ...change } },
    );
    this.onChange();
  }

  /** A held copy is matched by the registry's address, and only the diary hears when that changes. */
  private followAddress(): void {
    const { session, account, registry, isRunning } = this.lifecycle;
    if (!isRunning || !session || !account?.profile) return;
    const { email, version } = session.diary.profile;
    // Until its first pull, a copy that was held knows less than the sign-in did.
    if (email === account.profile.email || version < account.profile.version) return;
    registry
      .update(account.id, (stored) => ({
        ...stored,
        profile: stored.profile && { ...stored.profile, email },
      }))
      .catch((error) => logFailure('Storing a new address', error));
  }

  private async onAccountError(accountId: string, token: string, error: ApiError): Promise<void> {
    const { lifecycle } = this;
    const { is } = serverStatusAfter(error);
    if (is === 'beingDeleted') await this.deletion.hear(accountId);
    if (is === 'deleted') await lifecycle.transition(() => markDeleted(lifecycle.registry, accountId));
    if (is === 'revoked') await lifecycle.transition(() => markRevoked(lifecycle.registry, accountId, token));
    if (is === 'signedOut') await lifecycle.transition(() => markExpired(lifecycle.registry, accountId));
  }
}
