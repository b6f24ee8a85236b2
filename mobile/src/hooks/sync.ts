import { formatInstant } from '@symptom-diary/core/time';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../stores/device';
import { pullNow, type SyncStatus, type Write } from '../stores/diary';
import { useDiary } from './diaryFeed';

export { dismissNotice } from '../stores/diary';

const PULL_EVERY_MS = 30_000;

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

/** Why a count or an export may lack something. Undefined when the device is up to date. */
export function useSyncCaveat(): string | undefined {
  const isStopped = useAccount(({ phase }) => phase === 'deleting');
  return useSyncStatus(({ complete, online, lastSyncAt }) => {
    if (!complete || !lastSyncAt)
      return 'This device has not finished fetching your diary, so some entries may be missing.';
    if (online && !isStopped) return undefined;
    return `This device last synced on ${formatInstant(lastSyncAt)}. Entries made on other devices since then are missing.`;
  });
}

export function usePullWhileOpen(): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(
        () => AppState.currentState !== 'background' && void pullNow(),
        PULL_EVERY_MS,
      );
      return () => clearInterval(timer);
    }, []),
  );
}
