import type { Profile } from '@symptom-diary/core/records';
import { AccountStorage } from '../accountStorage';
import type { ApiError } from '../api';
import { Diary } from '../diary/diary';
import { Sync } from '../sync/sync';
import type { Platform } from './platform';
import type { Registry } from './registry';

/** The signed-in account's open diary and its link to the server. */
export interface Session {
  accountId: string;
  token: string;
  diary: Diary;
  sync: Sync;
  /** Resolves once nothing of this session can write to the device any more. */
  close(): Promise<void>;
}

interface SessionEvents {
  onChange(): void;
  onAccountError(error: ApiError): void;
}

export async function openSession(
  platform: Platform,
  registry: Registry,
  signedIn: { profile: Profile; token: string },
  events: SessionEvents,
): Promise<Session> {
  const { api, now } = platform;
  const { token } = signedIn;
  let { profile } = signedIn;
  const store = new AccountStorage(platform.store, profile.id);
  let sync: Sync | undefined = undefined;

  async function storeProfile(latest: Profile): Promise<void> {
    await registry.update(latest.id, (account) =>
      account.status === 'signedIn' ? { ...account, profile: latest } : account,
    );
    profile = latest;
  }

  const diary = await Diary.open({
    store,
    now,
    serverProfile: () => profile,
    onChange: events.onChange,
    onWork: (work) => void sync?.run(work),
  });
  sync = new Sync({ diary, api, token, now, storeProfile, ...events });

  return {
    accountId: profile.id,
    token,
    diary,
    sync,
    close() {
      sync.stop();
      return store.close();
    },
  };
}
