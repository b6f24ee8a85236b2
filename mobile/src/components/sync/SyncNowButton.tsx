import { describeWhen } from '@symptom-diary/core/dosing';
import { countOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/hooks/clock';
import { usePlans } from '@/hooks/records';
import { isSyncing, useSyncStatus } from '@/hooks/sync';
import type { SyncStatus } from '@/stores/diary';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

function describeSync(status: SyncStatus, today: string, saidElsewhere: boolean): string {
  const { lastSyncAt, complete, progress, unsent, failed } = status;
  if (!complete && isSyncing(status)) return `Fetching your diary: ${Math.round(progress * 100)}%`;
  if (!lastSyncAt) return 'Not synced yet';
  const waiting = unsent > failed ? ` · ${countOf(unsent - failed, 'change')} to send` : '';
  return (saidElsewhere ? 'Sync now' : `Last synced ${describeWhen(lastSyncAt, today)}`) + waiting;
}

/** Also the way to sync for anyone who cannot pull the page down: a browser, or a screen reader. */
export function SyncNowButton({
  refreshing,
  onRefresh,
}: {
  refreshing: boolean;
  onRefresh: () => void;
}): ReactElement {
  const today = useToday();
  // Once there is a treatment, the time stands beside the doses, where it matters most.
  const hasPlans = usePlans().length > 0;
  const words = useSyncStatus((status) => describeSync(status, today, hasPlans));
  return (
    <Touchable accessibilityHint="Syncs now" aria-busy={refreshing} onPress={onRefresh} style={styles.line}>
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
