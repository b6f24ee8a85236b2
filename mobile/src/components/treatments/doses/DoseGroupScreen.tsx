import { dosesOn, groupByTime } from '@symptom-diary/core/dosing';
import { formatLongDay, isDay } from '@symptom-diary/core/time';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { goBack } from '@/hooks/navigation';
import { useDoseLogs, usePlans } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { Card } from '@/components/common/Card';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import type { Group } from './types';
import { DoseGroupRows } from './DoseGroupRows';
import { LastSynced } from './LastSynced';
import type { DoseLink } from './links';

/** The doses at the link's date and time: undefined until their logs are here, and null if there are none. */
export function useLinkedGroup(): Group | null | undefined {
  const { date, time } = useLocalSearchParams<DoseLink>();
  const today = useToday();
  const day = date && isDay(date) ? date : today;
  const plans = usePlans();
  const logs = useDoseLogs({ from: day, to: day });
  const dosesReady = useSyncStatus((status) => status.dosesReady);
  return useMemo(() => {
    if (!logs || !dosesReady) return undefined;
    return groupByTime(dosesOn(plans, logs, day, today)).find((group) => group.time === time) ?? null;
  }, [plans, logs, dosesReady, day, time, today]);
}

/** What a reminder for several doses opens. */
export function DoseGroupScreen(): ReactElement {
  const today = useToday();
  const group = useLinkedGroup();
  return (
    <Screen title="Doses">
      {group === undefined && <Skeleton rows={3} height={64} />}
      {group === null && (
        <EmptyPrompt
          icon="medkit-outline"
          title="No doses at this time"
          message="A treatment may have been changed since."
          action={{ label: 'Close', onPress: goBack }}
        />
      )}
      {group && (
        <Card title={formatLongDay(group.date)}>
          <DoseGroupRows key={`${group.date} ${group.time}`} group={group} today={today} leads />
          <LastSynced today={today} />
        </Card>
      )}
    </Screen>
  );
}
