import type { ServerInfo } from '@symptom-diary/core/api';
import { AppState } from 'react-native';
import type { Session } from '../data/account/session';
import { logFailure } from '../data/failureLog';
import { serverAddress, thisPlatform } from '../data/thisPlatform';
import { files } from '../services/files';
import { whenIdle } from '../services/idle';
import { network } from '../services/network';
import { tabLock } from '../services/tabLock';
import { accountManager, useAccount } from './accountManager';
import { recallAwaitedCode } from './signIn';

export type { SignOutReason } from '../data/account/signOutReasons';
export { useAccount } from './accountManager';

export const DELETION_PAGE = '/delete-account';
export const deletionPageAddress = `${serverAddress.replace(/\/$/, '')}${DELETION_PAGE}`;

let isWatching = false;
let hasDrawn = false;
let toldSession: Session | undefined;

async function learnAboutServer(): Promise<void> {
  const { phase, googleClientId } = useAccount.getState();
  if (phase !== 'signedOut' || googleClientId) return;
  const answer = await thisPlatform
    .api<ServerInfo>({ method: 'GET', path: '/health' })
    .catch((error) => void logFailure('Asking about the server', error));
  useAccount.setState({ googleClientId: answer?.data.googleClientId });
}

function contactServer(): void {
  void accountManager.contactServer();
  void learnAboutServer();
}

/** A hidden browser tab counts as the background. */
function tellWhetherInFront(): void {
  toldSession = accountManager.session;
  toldSession?.sync.setInFront(AppState.currentState !== 'background');
}

function watchDevice(): void {
  network.onChange(contactServer);
  AppState.addEventListener('change', (state) => {
    tellWhetherInFront();
    if (state !== 'active') return;
    // A locked phone refuses its secrets, so a launch in the background may have failed.
    if (useAccount.getState().phase === 'unreadable') void startApp();
    else contactServer();
  });
  useAccount.subscribe(({ phase }, previous) => {
    if (phase !== previous.phase) void learnAboutServer();
    if (hasDrawn && accountManager.session !== toldSession) tellWhetherInFront();
  });
}

export async function startApp({ takeOver = false } = {}): Promise<void> {
  if (!isWatching) watchDevice();
  isWatching = true;
  const hasDiary = await tabLock.claim({ takeOver, onLost: () => void accountManager.standDown() });
  if (!hasDiary) return accountManager.standDown();
  await Promise.all([recallAwaitedCode(), accountManager.start()]);
  // The first screen is drawn from the cache before the network is stirred.
  void whenIdle().then(() => {
    hasDrawn = true;
    void accountManager.contactServer();
    tellWhetherInFront();
    // Files exported in the last run. If they cannot go now, the next launch or a wipe tries again.
    files.erase().catch((error) => logFailure('Removing exported files', error));
  });
}

export function signOut(): Promise<void> {
  return accountManager.signOut();
}

export function requestDeletion(): Promise<void> {
  return accountManager.requestDeletion();
}

export function retryDeletion(): Promise<void> {
  return accountManager.retryDeletion();
}
