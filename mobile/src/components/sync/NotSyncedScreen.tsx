import { RECORD_TYPES, recordDay, whenOf } from '@symptom-diary/core/records';
import { dayOf, formatPartialDate, isPartialDate } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { usePlans } from '@/hooks/records';
import { useFailedWrites } from '@/hooks/sync';
import type { Write } from '@/stores/diary';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { FailedNotice } from '@/components/common/form/FailedNotice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { openEntry } from '@/components/diary/entries/kinds';
import { describeWrite } from './describeWrite';

function titleOf({ collection, fields }: Write): string {
  if (collection === 'profile') return 'Your profile';
  const { one } = RECORD_TYPES[collection];
  if (!fields) return `Deleted ${one}`;
  const date = dayOf(whenOf(collection, fields));
  return isPartialDate(date) ? `${one} · ${formatPartialDate(date)}` : one;
}

/** Undefined for a write that has no form. */
function editorOf({ collection, id, fields }: Write): (() => void) | undefined {
  if (!fields || collection === 'activity' || collection === 'exports') return undefined;
  if (collection === 'profile') return () => router.navigate('/settings/profile');
  if (collection === 'plans') return () => router.navigate(`/treatments/${id}`);
  if (collection === 'pastTreatments')
    return () => router.navigate({ pathname: '/treatments/past', params: { id } });
  return () => openEntry(collection, id, recordDay(collection, fields));
}

export function NotSyncedScreen(): ReactElement {
  const writes = useFailedWrites();
  const plans = usePlans();
  const today = useToday();
  return (
    <Screen title="Not synced">
      {writes.length === 0 && (
        <EmptyPrompt
          icon="checkmark"
          title="Nothing needs your attention"
          message="Any change that the server refuses is listed here."
        />
      )}
      {writes.map((write) => {
        const edit = editorOf(write);
        const subject = describeWrite(write, plans, today);
        return (
          <Card key={`${write.collection}/${write.id}`} title={titleOf(write)}>
            {!!subject && <Text variant="strong">{subject}</Text>}
            <FailedNotice
              subject={subject}
              collection={write.collection}
              entry={{ id: write.id, sync: 'failed', syncMessage: write.refusal }}
            />
            {edit && <Button compact label="Open and fix" onPress={edit} />}
          </Card>
        );
      })}
    </Screen>
  );
}
