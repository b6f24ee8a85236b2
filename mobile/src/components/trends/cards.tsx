import type { DayRange } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityConnect } from './activity/ActivityConnect';
import { ChartCard } from './charts/ChartCard';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { choose } from '@/components/common/questions';
import { useActivityConnected } from '@/hooks/activity';
import { useActivityChart, useSkinChart, useSymptomChart, useWellbeingChart } from '@/hooks/trends';

interface CardProps {
  range: DayRange;
}

export function SkinCard({ range }: CardProps): ReactElement {
  return (
    <ChartCard
      title="Bruises & petechiae"
      chart={useSkinChart(range)}
      empty={
        <EmptyPrompt
          compact
          kind="bruises"
          title="No bruise or petechiae entries in this range"
          action={{ label: 'Add a bruise', onPress: () => router.navigate('/log/bruise') }}
        />
      }
    />
  );
}

export function SymptomCard({ range }: CardProps): ReactElement {
  return (
    <ChartCard
      title="Symptoms by week"
      chart={useSymptomChart(range)}
      empty={
        <EmptyPrompt
          compact
          kind="bleeds"
          title="No bruise, petechiae or bleed entries in this range"
          action={{ label: 'Add an entry', onPress: () => void addSymptom() }}
        />
      }
    />
  );
}

async function addSymptom(): Promise<void> {
  const route = await choose({
    title: 'Add an entry',
    choices: [
      { label: 'Bruise', value: '/log/bruise' },
      { label: 'Petechiae', value: '/log/petechiae' },
      { label: 'Bleed', value: '/log/bleed' },
    ],
  });
  if (route) router.navigate(route);
}

export function WellbeingCard({ range }: CardProps): ReactElement {
  return (
    <ChartCard
      title="Fatigue & mood"
      chart={useWellbeingChart(range)}
      empty={
        <EmptyPrompt
          compact
          kind="wellbeing"
          title="No fatigue or mood in this range"
          action={{ label: 'Add today’s', onPress: () => router.navigate('/log/wellbeing') }}
        />
      }
    />
  );
}

/** Days that another phone has read are charted even where this device is not connected. */
export function ActivityCard({ range }: CardProps): ReactElement {
  const chart = useActivityChart(range);
  const isConnected = useActivityConnected();
  return (
    <ChartCard
      title="Activity"
      chart={chart}
      empty={
        isConnected && (
          <EmptyPrompt
            compact
            kind="activity"
            title="No activity in this range"
            message="Days appear here once your phone has counted steps."
          />
        )
      }
    >
      {!isConnected && <ActivityConnect />}
    </ChartCard>
  );
}
