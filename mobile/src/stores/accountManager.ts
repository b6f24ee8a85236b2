// The one running AccountManager, and the stores through which screens watch it.
import type { Profile } from '@symptom-diary/core/records';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { AccountManager, type AccountManagerState } from '../data/account/accountManager';
import type { HeldCopy } from '../data/account/heldCopies';
import { DEFAULT_PREFERENCES, type Preferences } from '../data/account/registry';
import type { Session } from '../data/account/session';
import type { Diary } from '../data/diary/diary';
import { syncStatusOf, type SyncStatus } from '../data/sync/status';
import { thisPlatform } from '../data/thisPlatform';
import { accountStore, resetAccountStores } from './accountStore';

interface AccountState extends AccountManagerState {
  googleClientId?: string;
  deletionRequestedAt?: string;
  deletionReceived?: boolean;
  deletionTyped?: boolean;
  isVisit?: boolean;
  held: HeldCopy[];
}

export interface DiaryState {
  /** Set anew on each change to what it holds, which is what makes selectors look again. */
  diary?: Diary;
  profile?: Profile;
  status: SyncStatus;
}

export const useAccount = create<AccountState>(() => ({ phase: 'starting', held: [] }));

export const usePreferences = accountStore<Preferences>(() => DEFAULT_PREFERENCES);

export const useDiaryStore = accountStore<DiaryState>(() => ({
  status: {
    online: true,
    slow: false,
    progress: 0,
    dosesReady: false,
    complete: false,
    unsent: 0,
    failed: 0,
    early: 0,
    conflicts: 0,
    clockAheadMin: 0,
  },
}));

function keepIfAlike<T>(previous: T, next: T): T {
  return shallow(previous, next) ? previous : next;
}

function publish(): void {
  const { session, account, state } = accountManager;
  if (session) {
    const { diary, sync } = session;
    useDiaryStore.setState(({ profile, status }) => ({
      diary,
      profile: keepIfAlike(profile, diary.profile),
      status: keepIfAlike(status, syncStatusOf(diary, sync.activity)),
    }));
    usePreferences.setState(
      (previous) => keepIfAlike(previous, { ...DEFAULT_PREFERENCES, ...account?.preferences }),
      true,
    );
  } else if (useDiaryStore.getState().diary) {
    resetAccountStores();
  }
  const { deletionRequestedAt, deletionReceived, deletionTyped } = account ?? {};
  const held = accountManager.held.list();
  useAccount.setState(
    (previous) =>
      keepIfAlike(previous, {
        ...state,
        deletionRequestedAt,
        deletionReceived,
        deletionTyped,
        isVisit: accountManager.isVisit,
        held: keepIfAlike(
          previous.held,
          held.map((copy, at) => keepIfAlike(previous.held[at] ?? copy, copy)),
        ),
        googleClientId: previous.googleClientId,
      }),
    true,
  );
}

export const accountManager = new AccountManager(thisPlatform, publish);

export function currentSession(): Session {
  if (!accountManager.session) throw new Error('You are signed out. Sign in and try again.');
  return accountManager.session;
}
