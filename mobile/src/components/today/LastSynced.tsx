import { countOf, dayOf, formatDay, timeOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/hooks/clock';
import { useSyncStatus } from '@/hooks/sync';
import type { SyncStatus } from '@/stores/diary';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function describeSync(
  { lastSyncAt, complete, online, progress, unsent, failed }: SyncStatus,
  today: string,
): string {
  if (!complete && online) return `Fetching your diary: ${Math.round(progress * 100)}%`;
  if (!lastSyncAt) return 'Not synced yet';
  const day = dayOf(lastSyncAt) === today ? '' : ` on ${formatDay(dayOf(lastSyncAt))}`;
  const waiting = unsent > failed ? ` · ${countOf(unsent - failed, 'change')} to send` : '';
  return `Last synced${day} at ${timeOf(lastSyncAt)}${waiting}`;
}

/** Also the way to sync for anyone who cannot pull the page down: a browser, or a screen reader. */
export function LastSynced({
  refreshing,
  onRefresh,
}: {
  refreshing: boolean;
  onRefresh: () => void;
}): ReactElement {
  const today = useToday();
  const words = useSyncStatus((status) => describeSync(status, today));
  return (
    <Touchable
      aria-label={`${words}. Sync now`}
      aria-busy={refreshing}
      onPress={onRefresh}
      style={styles.line}
    >
      <Icon name="sync-outline" size={14} tone="quiet" />
      <Text variant="caption" tone="quiet" style={styles.words}>
        {refreshing ? 'Syncing…' : words}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
