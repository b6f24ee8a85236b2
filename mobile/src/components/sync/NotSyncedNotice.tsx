import { countOf } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSyncStatus } from '@/hooks/sync';
import { Row } from '@/components/common/Row';

export function NotSyncedNotice(): ReactElement | null {
  const failed = useSyncStatus((status) => status.failed);
  if (failed === 0) return null;
  return (
    <Row
      danger
      icon="alert-circle-outline"
      title={`${countOf(failed, 'change')} did not sync`}
      detail="See why, and what to do"
      onPress={() => router.navigate('/not-synced')}
    />
  );
}
