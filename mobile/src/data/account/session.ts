import type { Profile } from '@symptom-diary/core/records';
import { AccountStorage } from '../accountStorage';
import type { ApiError } from '../api';
import { Diary } from '../diary/diary';
import { Drafts } from '../drafts';
import { Sync } from '../sync/sync';
import type { Platform } from './platform';

/** The signed-in account's open diary and its link to the server. */
export interface Session {
  accountId: string;
  token: string;
  diary: Diary;
  drafts: Drafts;
  sync: Sync;
  /** Resolves once nothing of this session can write to the device any more. */
  close(): Promise<void>;
}

interface SessionEvents {
  onChange(): void;
  onAccountError(error: ApiError): void;
}

/** Opens a copy that is held for an account which is not signed in, to count or to restore it. */
export function openDiary({ store, now }: Platform, profile: Profile): Promise<Diary> {
  return Diary.open({
    store: new AccountStorage(store, profile.id),
    now,
    profile,
    onChange() {},
    onWork() {},
  });
}

export async function openSession(
  platform: Platform,
  { profile, token }: { profile: Profile; token: string },
  events: SessionEvents,
): Promise<Session> {
  const { api, now } = platform;
  const store = new AccountStorage(platform.store, profile.id);
  const drafts = new Drafts(store, now);
  const loadingDrafts = drafts.load();
  let sync: Sync | undefined = undefined;

  const diary = await Diary.open({
    store,
    now,
    profile,
    onChange: events.onChange,
    storedWithEdit: () => drafts.blanks(),
    // The write is already on disk, so sending it need not hold up the frame that shows it.
    onWork: (work) => platform.afterDrawing(() => void sync?.run(work)),
  });
  await loadingDrafts;
  sync = new Sync({ diary, api, token, now, ...events });

  return {
    accountId: profile.id,
    token,
    diary,
    drafts,
    sync,
    close() {
      sync.stop();
      return store.close();
    },
  };
}
