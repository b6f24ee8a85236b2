import type { Profile } from '@symptom-diary/core/records';
import { formatInstant, inStandardWording } from '@symptom-diary/core/time';
import { useEffect } from 'react';
import { currentSession, useAccount, useDiaryStore } from '../stores/accountManager';
import { useConventionsKey } from '../stores/conventions';
import { pullNow, type SyncStatus, type Write } from '../stores/diary';
import { useDiary } from './diaryFeed';

export { dismissNotice } from '../stores/diary';

/** With a selector, the screen is drawn again only when that part changes. */
export function useSyncStatus(): SyncStatus;
export function useSyncStatus<T>(select: (status: SyncStatus) => T): T;
export function useSyncStatus(select = (status: SyncStatus): unknown => status): unknown {
  return useDiary(({ status }) => select(status));
}

/** Writes that the server refused, of any day. */
export function useFailedWrites(): Write[] {
  return useDiary(({ diary }) => diary?.outbox.all().filter(({ refusal }) => refusal) ?? []);
}

/** Whether changes on other devices are reaching this one. */
export function isSyncing({ online, blocked, trouble }: SyncStatus): boolean {
  return online && !blocked && !trouble;
}

/** For after a sync that did not finish. */
export function whyNotSynced(): string {
  const { online, blocked, trouble } = useDiaryStore.getState().status;
  if (blocked) return `Not synced: the ${blocked === 'update_required' ? 'app' : 'server'} needs an update.`;
  if (trouble === 'storage') return 'Not synced: this device’s storage may be full.';
  if (trouble) return 'Not synced, because of a fault in the app.';
  return online
    ? 'Not synced yet. The app keeps trying.'
    : 'The server could not be reached, or is not working.';
}

function caveatOf(status: SyncStatus, isStopped: boolean): string | undefined {
  const { complete, lastSyncAt } = status;
  if (!complete || !lastSyncAt)
    return 'This device has not finished fetching your diary, so some entries may be missing.';
  if (isSyncing(status) && !isStopped) return undefined;
  return `This device last synced on ${formatInstant(lastSyncAt)}. Entries made on other devices since then are missing.`;
}

/** Why a count or an export may lack something. Undefined when the device is up to date. */
export function useSyncCaveat(): string | undefined {
  useConventionsKey();
  const isStopped = useAccount(({ phase }) => phase === 'deleting');
  return useSyncStatus((status) => caveatOf(status, isStopped));
}

export interface PulledForExport {
  profile: Profile;
  caveat?: string;
  /** The same for CSV and JSON, which do not follow the device's conventions. */
  standardCaveat?: string;
}

/** Pulls, and gives what a file must say of itself. Read the entries afterwards, as a sync may finish meanwhile. */
export async function pullForExport(): Promise<PulledForExport> {
  await pullNow();
  const word = (): string | undefined =>
    caveatOf(useDiaryStore.getState().status, useAccount.getState().phase === 'deleting');
  return { profile: currentSession().diary.profile, caveat: word(), standardCaveat: inStandardWording(word) };
}

/** Does not wait out a backoff, and finds a connection that has died unnoticed. */
export function usePullOnOpening(): void {
  useEffect(() => void pullNow(), []);
}
