// The accounts of which this device holds anything, and their tokens.
import type { EmailCodesAnswer } from '@symptom-diary/core/api';
import type { Profile } from '@symptom-diary/core/records';
import type { SecretStore } from '../../services/secrets/types';
import type { KeyValueStore } from '../../services/storage/types';
import { createSerialQueue } from '../serialQueue';
import { parseStored } from '../storedJson';

export const REGISTRY_KEY = 'accounts';

/** Takes the place of the account's id for a token whose sign-out has not reached the server. */
const TO_REVOKE = 'revoke/';

export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  doseReminders: boolean;
  repeatReminders: boolean;
  appointmentReminders: boolean;
  checkInReminder: boolean;
  /** `HH:mm` */
  checkInTime: string;
  /** One answer of a check-in, until the other is given. */
  halfCheckIn?: { date: string; fatigue?: number; mood?: number };
  activityConnected: boolean;
  /** Whether Today offers to bring in a history. */
  offersHistory: boolean;
  /** Whether Today may ask for a first treatment. */
  offersTreatment: boolean;
  /** Whether Today, in a browser that clears unused sites, shows how to install the app. */
  offersHomeScreen: boolean;
  countScale: 'automatic' | 'linear' | 'log';
  /** The medicines that the platelet chart on Trends leaves out. */
  hiddenLanes: string[];
  /** The codes for a change of address that the user has gone to fetch. */
  emailCodes?: EmailCodesAnswer & { sentMs: number };
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'dark',
  doseReminders: false,
  repeatReminders: false,
  appointmentReminders: true,
  checkInReminder: false,
  checkInTime: '19:00',
  activityConnected: false,
  offersHistory: true,
  offersTreatment: true,
  offersHomeScreen: true,
  countScale: 'automatic',
  hiddenLanes: [],
};

export interface Account {
  id: string;
  /** `lapsed` is the stored word for expired: the server signed it out, and its copy and old token are held unseen. */
  status: 'signedIn' | 'lapsed' | 'wiping';
  /** As at sign-in, but for the address, which is kept current. Absent while wiping, and in an account that expired under format 1. */
  profile?: Profile;
  preferences?: Partial<Preferences>;
  /** Of a held copy: the account in which the user put off restoring it. */
  declinedFor?: string;
  /** Of a held copy: its account has left this address, for one that the device cannot learn. */
  hasMoved?: boolean;
  /** Set with `wiping` when the user signed out here, so that the token is kept until the server has ended it. */
  owesRevocation?: boolean;
  /** Set with `wiping` when another device signed this one out. */
  isRevoked?: boolean;
  deletionRequestedAt?: string;
  /** The user typed the word on this device. Without that it never asks the server to delete. */
  deletionTyped?: boolean;
  /** The server has recorded the request, and will finish it whatever this device does. */
  deletionReceived?: boolean;
  /** Set with `wiping` when the server has confirmed the deletion. */
  isDeleted?: boolean;
  /** Set with `isDeleted` or `isRevoked`, for the notice that says whose data has gone. */
  maskedAddress?: string;
}

/**
 * Gives the account as the new format has it. Must be safe to repeat, since the app can be killed before the new
 * format number is stored.
 */
export type Migration = (store: KeyValueStore, account: Account) => Promise<Account>;

interface Stored {
  format: number;
  accounts: Account[];
}

export class NewerFormat extends Error {}

export class Registry {
  private readonly serially = createSerialQueue();

  private constructor(
    private readonly store: KeyValueStore,
    private readonly secrets: SecretStore,
    private stored: Stored,
    private tokens: Record<string, string>,
  ) {}

  static async open(store: KeyValueStore, secrets: SecretStore, migrations: Migration[]): Promise<Registry> {
    const format = migrations.length + 1;
    const [[text], secret] = await Promise.all([store.read([REGISTRY_KEY]), secrets.read()]);
    const stored = parseStored<Stored>(text, (value) => value.format >= 1 && Array.isArray(value.accounts));
    const tokens = parseStored<Record<string, string>>(secret, Boolean) ?? {};
    if (!stored) {
      const empty = new Registry(store, secrets, { format, accounts: [] }, tokens);
      // An iPhone's keychain outlives an uninstall.
      if (secret) await empty.writeTokens(empty.tokensOfOthers());
      return empty;
    }
    if (stored.format > format)
      throw new NewerFormat(
        'This diary was stored by a newer version of the app. Update the app to open it.',
      );

    const registry = new Registry(store, secrets, stored, tokens);
    for (const migrate of migrations.slice(stored.format - 1)) {
      const accounts = await Promise.all(registry.accounts.map((account) => migrate(store, account)));
      await registry.write({ accounts, format: registry.stored.format + 1 });
    }
    return registry;
  }

  /** In the order of their last sign-in. */
  get accounts(): Account[] {
    return this.stored.accounts;
  }

  get latest(): Account | undefined {
    return this.accounts.at(-1);
  }

  find(id: string): Account | undefined {
    return this.accounts.find((account) => account.id === id);
  }

  tokenOf(id: string): string | undefined {
    return this.tokens[id];
  }

  get tokensToRevoke(): string[] {
    return Object.entries(this.tokens).flatMap(([owner, token]) =>
      owner.startsWith(TO_REVOKE) ? token : [],
    );
  }

  forgetRevoked(token: string): Promise<void> {
    return this.serially(() =>
      this.writeTokens(
        Object.fromEntries(Object.entries(this.tokens).filter(([owner]) => owner !== TO_REVOKE + token)),
      ),
    );
  }

  /** Takes up whatever an earlier sign-in to the same account left. */
  signIn(profile: Profile, token: string): Promise<void> {
    return this.serially(async () => {
      const { id } = profile;
      await this.writeTokens({ ...this.tokensOfOthers(id), [id]: token });
      await this.write({
        ...this.stored,
        accounts: [
          ...this.others(id),
          { ...this.find(id), id, status: 'signedIn', profile, hasMoved: undefined },
        ],
      });
    });
  }

  /** Does nothing once the account has been forgotten. */
  update(id: string, change: (account: Account) => Account): Promise<void> {
    return this.serially(async () => {
      if (this.find(id))
        await this.write({
          ...this.stored,
          accounts: this.accounts.map((account) => (account.id === id ? change(account) : account)),
        });
    });
  }

  updateAll(change: (accounts: Account[]) => Account[]): Promise<void> {
    return this.serially(() => this.write({ ...this.stored, accounts: change(this.accounts) }));
  }

  /** The entry goes after the token, since it is what makes the next launch finish a wipe. */
  forget(id: string): Promise<void> {
    return this.serially(async () => {
      const token = this.find(id)?.owesRevocation && this.tokenOf(id);
      await this.writeTokens({ ...this.tokensOfOthers(id), ...(token && { [TO_REVOKE + token]: token }) });
      await this.write({ ...this.stored, accounts: this.others(id) });
    });
  }

  others(id: string): Account[] {
    return this.accounts.filter((account) => account.id !== id);
  }

  /** With those still to be revoked. */
  private tokensOfOthers(id?: string): Record<string, string> {
    return Object.fromEntries(
      Object.entries(this.tokens).filter(
        ([owner]) => owner.startsWith(TO_REVOKE) || (owner !== id && this.find(owner)),
      ),
    );
  }

  private async writeTokens(tokens: Record<string, string>): Promise<void> {
    await (Object.keys(tokens).length > 0
      ? this.secrets.write(JSON.stringify(tokens))
      : this.secrets.clear());
    this.tokens = tokens;
  }

  private async write(stored: Stored): Promise<void> {
    await (stored.accounts.length > 0
      ? this.store.write([[REGISTRY_KEY, JSON.stringify(stored)]])
      : this.store.remove([REGISTRY_KEY]));
    this.stored = stored;
  }
}
