import { describeWhen } from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import { useSyncStatus } from '@/hooks/sync';
import { Text } from '@/components/common/Text';

export function LastSynced({ today }: { today: string }): ReactElement | null {
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  if (!lastSyncAt) return null;
  return (
    <Text variant="caption" tone="quiet">
      Last synced {describeWhen(lastSyncAt, today)}
    </Text>
  );
}
