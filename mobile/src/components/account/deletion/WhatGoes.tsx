import { RECORD_TYPES } from '@symptom-diary/core/records';
import { countOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useProfile } from '@/hooks/profile';
import { useRecordCounts } from '@/hooks/recordCounts';
import { useSyncCaveat, useSyncStatus } from '@/hooks/sync';

export function WhatGoes(): ReactElement {
  const { email } = useProfile();
  const { counts, isWhole } = useRecordCounts() ?? {};
  const unsent = useSyncStatus((status) => status.unsent);
  const caveat = useSyncCaveat();
  return (
    <Card title="What goes">
      <Text>
        Your account, {email}, with its profile and all that it holds, on the server and on your devices.
      </Text>
      {counts ? (
        <Stack gap="xs">
          {counts.map(([collection, count]) => (
            <Text key={collection} variant="strong">
              {isWhole ? '' : 'At least '}
              {countOf(count, RECORD_TYPES[collection].one, RECORD_TYPES[collection].many)}
            </Text>
          ))}
          {counts.length === 0 && (
            <Text tone="quiet">
              {isWhole && !caveat ? 'The diary has no entries.' : 'Your entries have not been counted yet.'}
            </Text>
          )}
          {unsent > 0 && (
            <Text tone="quiet">This includes {countOf(unsent, 'change')} not yet sent from this device.</Text>
          )}
        </Stack>
      ) : (
        <Skeleton rows={3} height={20} />
      )}
      {!!counts && !!caveat && <Notice message={`${caveat} They go too.`} />}
    </Card>
  );
}
