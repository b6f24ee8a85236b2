// Who is signed in on this device, and every way that this changes: sign-in, sign-out, a 401 and deletion.
import type { SignInAnswer } from '@symptom-diary/core/api';
import type { Profile } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import type { ApiError } from '../api';
import { Backoff } from '../backoff';
import { createTurns } from '../inTurn';
import { askToDelete, askWhetherDeleted } from './deletion';
import type { Platform } from './platform';
import { NewerFormat, Registry, type Account, type Preferences } from './registry';
import { openSession, type Session } from './session';
import { clearLapsed, finishWipe, markForWipe, markLapsed } from './wipe';

export interface DeviceState {
  phase: 'starting' | 'otherTab' | 'unreadable' | 'signedOut' | 'deleting' | 'signedIn';
  /** Why the user is signed out, when they did not choose it. */
  farewell?: 'deleted' | 'expired' | 'deletionUnconfirmed';
  /** Why the store cannot be read, or why the deletion has not finished. */
  problem?: string;
  /** A request to delete is out. */
  isAsking?: boolean;
}

const STORAGE_PROBLEM =
  'The device would not let the app use its storage. Unlock it, check that it is not full, and try again.';

export class Device {
  state: DeviceState = { phase: 'starting' };
  session?: Session;
  private registry!: Registry;
  private readonly inTurn = createTurns();
  private readonly deletionBackoff = new Backoff();
  private asking?: Promise<void>;

  constructor(
    private readonly platform: Platform,
    private readonly onChange: () => void,
  ) {}

  get account(): Account | undefined {
    return this.session && this.registry.find(this.session.accountId);
  }

  /** Goes on from wherever the last run stopped. Call `contactServer` once the first screen is drawn. */
  start(): Promise<void> {
    return this.transition(async () => {
      await this.closeSession();
      this.registry = await Registry.open(this.platform.store, this.platform.secrets);
    });
  }

  /** For when another tab has taken the diary over. */
  standDown(): Promise<void> {
    return this.inTurn(async () => {
      this.show({ phase: 'otherTab' });
      await this.closeSession();
    });
  }

  /** On launch, reconnection and return to the foreground. */
  async contactServer(): Promise<void> {
    const { phase } = this.state;
    if (phase !== 'signedIn' && phase !== 'deleting' && phase !== 'signedOut') return;
    const lapsed = this.registry.accounts.filter(({ status }) => status === 'lapsed');
    await Promise.all([
      phase === 'deleting' ? this.retryDeletion() : this.session?.sync.run({ pull: true }),
      ...lapsed.map((account) => this.askAfterLapsed(account)),
    ]);
  }

  async signIn({ profile, token }: SignInAnswer): Promise<void> {
    await this.transition(async () => {
      if (this.session) return;
      await this.registry.signIn(profile, token);
      if (profile.deletionRequestedAt)
        await this.recordDeletion(profile.id, profile.deletionRequestedAt, true);
    });
    void this.contactServer();
  }

  async signOut(): Promise<void> {
    if (!this.session) return;
    const { accountId, token } = this.session;
    await this.transition(() => markForWipe(this.registry, accountId, false));
    // Offline, the token is simply forgotten, and lapses on the server.
    this.platform.api({ method: 'POST', path: '/auth/sign-out', token }).catch(() => {});
  }

  /** The request is on disk before anything is sent. There is no way to take it back. */
  async requestDeletion(): Promise<void> {
    if (!this.session) return;
    const { accountId } = this.session;
    await this.transition(() => this.recordDeletion(accountId, toInstant(this.platform.now()), false));
    await this.retryDeletion();
  }

  retryDeletion(): Promise<void> {
    return (this.asking ??= this.askServerToDelete().finally(() => (this.asking = undefined)));
  }

  async setPreferences(change: Partial<Preferences>): Promise<void> {
    if (!this.session) return;
    await this.registry.update(this.session.accountId, (account) =>
      account.status === 'wiping'
        ? account
        : { ...account, preferences: { ...account.preferences, ...change } },
    );
    this.onChange();
  }

  private async askServerToDelete(): Promise<void> {
    const { session } = this;
    if (!session || this.state.phase !== 'deleting') return;
    this.show({ ...this.state, isAsking: true });
    const verdict = await askToDelete(this.platform.api, session.token);
    if (this.session !== session) return;
    if (verdict.is !== 'unsettled') return this.endSession(session, verdict.is === 'deleted');
    this.show({ phase: 'deleting', problem: verdict.reason });
    this.deletionBackoff.schedule(() => void this.retryDeletion());
  }

  private async askAfterLapsed({ id, deletionRequestedAt }: Account): Promise<void> {
    const token = this.registry.tokenOf(id);
    if (!token) return;
    const verdict = await (deletionRequestedAt ? askToDelete : askWhetherDeleted)(this.platform.api, token);
    if (verdict.is === 'deleted') await this.transition(() => markForWipe(this.registry, id, true));
  }

  private async onAccountError(error: ApiError): Promise<void> {
    const { session } = this;
    if (!session) return;
    if (error.code !== 'deletion_pending') return this.endSession(session, error.code === 'account_deleted');

    const answer = await this.platform
      .api<Profile>({ method: 'GET', path: '/profile', token: session.token })
      .catch(() => undefined);
    const requestedAt = answer?.data.deletionRequestedAt ?? toInstant(this.platform.now());
    await this.transition(() => this.recordDeletion(session.accountId, requestedAt, true));
    await this.retryDeletion();
  }

  private endSession({ accountId }: Session, isDeleted: boolean): Promise<void> {
    return this.transition(() =>
      isDeleted ? markForWipe(this.registry, accountId, true) : markLapsed(this.registry, accountId),
    );
  }

  private recordDeletion(id: string, at: string, isReceived: boolean): Promise<void> {
    return this.registry.update(id, (account) => ({
      ...account,
      deletionRequestedAt: account.deletionRequestedAt ?? at,
      deletionReceived: account.deletionReceived || isReceived,
    }));
  }

  /** Every change is stored first and then acted on from the registry, just as a launch after a crash would. */
  private transition(record: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      try {
        await record();
        await this.settle();
      } catch (error) {
        this.show({
          phase: 'unreadable',
          problem: error instanceof NewerFormat ? error.message : STORAGE_PROBLEM,
        });
        await this.closeSession();
      }
    });
  }

  private async settle(): Promise<void> {
    const { platform, registry } = this;
    for (const { id, status, profile } of registry.accounts) {
      // Android drops a secret that it can no longer decrypt.
      if (status === 'signedIn' && !(profile && registry.tokenOf(id))) await markLapsed(registry, id);
    }
    if (this.session && this.account?.status !== 'signedIn') {
      // Takes the diary's screens down first, so that none of them schedules or stores anything anew.
      if (this.state.phase === 'signedIn') this.show({ phase: 'starting' });
      await this.closeSession();
    }

    const hasDeleted = registry.accounts.some(({ isDeleted }) => isDeleted);
    for (const { id, status } of registry.accounts) {
      if (status === 'wiping') await finishWipe(platform, registry, id);
      if (status === 'lapsed') await clearLapsed(platform, registry, id);
    }

    const current = registry.accounts.find(({ status }) => status === 'signedIn');
    if (current) return this.enter(current);
    const isUnconfirmed = registry.accounts.some(({ deletionRequestedAt }) => deletionRequestedAt);
    const hasLapsed = registry.accounts.length > 0;
    this.show({
      phase: 'signedOut',
      farewell: hasDeleted
        ? 'deleted'
        : isUnconfirmed
          ? 'deletionUnconfirmed'
          : hasLapsed
            ? 'expired'
            : undefined,
    });
  }

  private async enter({ id, profile, deletionRequestedAt }: Account): Promise<void> {
    const signedIn = { profile: profile!, token: this.registry.tokenOf(id)! };
    this.session ??= await openSession(this.platform, signedIn, {
      onChange: this.onChange,
      onAccountError: (error) => void this.onAccountError(error),
    });
    if (!deletionRequestedAt) return this.show({ phase: 'signedIn' });
    if (this.state.phase === 'deleting') return;
    this.session.sync.stop();
    this.show({ phase: 'deleting' });
    // The wipe cancels them again, so a failure here need not hold up the request.
    await this.platform.cancelReminders().catch(() => {});
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    this.session = undefined;
    this.deletionBackoff.reset();
    await session?.close();
  }

  private show(state: DeviceState): void {
    this.state = state;
    this.onChange();
  }
}
