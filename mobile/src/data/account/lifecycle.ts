// Brings the device into line with its registry: finishes wipes, opens or closes the diary, and sets the phase.
import type { ApiError } from '../api';
import { logFailure } from '../failureLog';
import { createSerialQueue } from '../serialQueue';
import { isUndecided } from './held';
import type { Platform } from './platform';
import { problemOf } from './problems';
import { MIGRATIONS } from './migrations';
import { Registry, type Account } from './registry';
import { openSession, type Session } from './session';
import { droppedDeletionOf, reasonForWipe, reasonsForHolding, type SignOutReason } from './signOutReasons';
import { visitPlatform } from './visit';
import { finishWipe, markDeleted, markExpired } from './wipe';

export interface AccountManagerState {
  phase:
    'starting' | 'otherTab' | 'unreadable' | 'signedOut' | 'deleting' | 'offering' | 'visiting' | 'signedIn';
  signOutReasons?: SignOutReason[];
  /** Why the store cannot be read, or why the deletion has not finished. */
  problem?: string;
  /** A request about the deletion is out. */
  isAsking?: boolean;
  /** While offering, the held copy that the user is asked about. */
  offeredId?: string;
}

interface LifecycleEvents {
  onChange(): void;
  onAccountError(accountId: string, token: string, error: ApiError): void;
}

export class Lifecycle {
  state: AccountManagerState = { phase: 'starting' };
  session?: Session;
  registry!: Registry;
  /** The device, or what stands in for it during a visit. */
  platform: Platform;
  readonly serially = createSerialQueue();
  /** What became of an account that the device no longer knows. It is shown until the next sign-in. */
  private lastWord?: SignOutReason;

  constructor(
    private readonly device: Platform,
    private readonly events: LifecycleEvents,
  ) {
    this.platform = device;
  }

  get isVisit(): boolean {
    return this.platform !== this.device;
  }

  get account(): Account | undefined {
    return this.session && this.registry.find(this.session.accountId);
  }

  /** False while the registry is unread, or another tab's to change. */
  get isRunning(): boolean {
    return !['starting', 'otherTab', 'unreadable'].includes(this.state.phase);
  }

  start(): Promise<void> {
    return this.serially(() =>
      this.carryOut(async () => {
        await this.closeSession();
        await this.openRegistry(this.device);
      }),
    );
  }

  standDown(): Promise<void> {
    return this.serially(async () => {
      this.show({ phase: 'otherTab' });
      await this.closeSession();
    });
  }

  /** Every change is stored first and then acted on from the registry, just as a launch after a crash would. */
  transition(record: () => Promise<void>): Promise<void> {
    return this.serially(async () => {
      if (this.state.phase !== 'otherTab') await this.carryOut(record);
    });
  }

  /** For within a transition. The visit lasts until nobody is signed in. */
  beginVisit(): Promise<void> {
    return this.openRegistry(visitPlatform(this.device, this.registry.accounts.length > 0));
  }

  async closeSession(): Promise<void> {
    const { session } = this;
    if (!session) return;
    // Takes the diary's screens down first, so that none of them schedules or stores anything anew.
    // A visit has none, and `starting` would lose its page.
    if (this.isRunning) this.show({ phase: this.isVisit ? 'signedOut' : 'starting' });
    this.session = undefined;
    await session.close();
  }

  show(state: AccountManagerState): void {
    this.state = state;
    this.events.onChange();
  }

  private async openRegistry(platform: Platform): Promise<void> {
    this.registry = await Registry.open(platform.store, platform.secrets, MIGRATIONS);
    this.platform = platform;
  }

  private async carryOut(record: () => Promise<void>): Promise<void> {
    try {
      await record();
      await this.settle();
    } catch (error) {
      logFailure('Opening or closing the account', error);
      this.show({ phase: 'unreadable', problem: problemOf(error) });
      await this.closeSession();
    }
  }

  private async settle(): Promise<void> {
    const { platform, registry } = this;
    for (const { id, status, profile } of registry.accounts) {
      // Android drops a secret that it can no longer decrypt.
      if (status === 'signedIn' && !(profile && registry.tokenOf(id))) await markExpired(registry, id);
    }
    if (this.account?.status !== 'signedIn') await this.closeSession();

    const { latest } = registry;
    this.lastWord = reasonForWipe(latest) ?? this.lastWord;
    for (const { id, status } of registry.accounts) {
      if (status === 'wiping') await finishWipe(platform, registry, id);
    }

    const current = registry.accounts.find(({ status }) => status === 'signedIn');
    if (current) return this.enter(current);
    if (this.isVisit) return this.endVisit(latest);
    const reasons = reasonsForHolding(registry.accounts);
    this.show({ phase: 'signedOut', signOutReasons: this.lastWord ? [this.lastWord, ...reasons] : reasons });
  }

  private async endVisit(visitor: Account | undefined): Promise<void> {
    this.lastWord ??= droppedDeletionOf(visitor);
    await this.openRegistry(this.device);
    if (visitor?.isDeleted && this.registry.find(visitor.id)) await markDeleted(this.registry, visitor.id);
    await this.settle();
  }

  private async enter(account: Account): Promise<void> {
    const { platform, registry, events } = this;
    this.lastWord = undefined;
    const signedIn = { profile: account.profile!, token: registry.tokenOf(account.id)! };
    this.session ??= await openSession(platform, signedIn, {
      onChange: events.onChange,
      onAccountError: (error) => events.onAccountError(account.id, signedIn.token, error),
    });
    if (account.deletionRequestedAt) return this.stopForDeletion(this.session);
    if (this.isVisit) return this.show({ phase: 'visiting' });
    const offered = registry.accounts.find((copy) => isUndecided(copy, account));
    this.show(offered ? { phase: 'offering', offeredId: offered.id } : { phase: 'signedIn' });
  }

  private async stopForDeletion({ sync }: Session): Promise<void> {
    if (this.state.phase === 'deleting') return;
    sync.stop();
    this.show({ phase: 'deleting' });
    // The wipe cancels them again, so a failure here need not hold up the request.
    await this.platform.cancelReminders().catch((error) => logFailure('Cancelling reminders', error));
  }
}
