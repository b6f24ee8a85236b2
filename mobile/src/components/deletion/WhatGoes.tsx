import { COLLECTIONS, RECORD_TYPES } from '@symptom-diary/core/records';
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
  const counts = useRecordCounts();
  const unsent = useSyncStatus((status) => status.unsent);
  const caveat = useSyncCaveat();
  return (
    <Card title="What goes">
      <Text>
        Your account, {email}, with its profile and all that it holds, on the server and on your devices.
      </Text>
      {counts ? (
        <Stack gap="xs">
          {COLLECTIONS.filter((collection) => counts[collection] > 0).map((collection) => (
            <Text key={collection} variant="strong">
              {countOf(counts[collection], RECORD_TYPES[collection].one, RECORD_TYPES[collection].many)}
            </Text>
          ))}
          {COLLECTIONS.every((collection) => counts[collection] === 0) && (
            <Text tone="quiet">The diary has no entries.</Text>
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
