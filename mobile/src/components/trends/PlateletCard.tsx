import type { DayRange } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { usePlateletChart } from '@/hooks/plateletChart';
import { ChartCard } from './charts/ChartCard';

export function PlateletCard({ range }: { range: DayRange }): ReactElement {
  return (
    <ChartCard
      title="Platelets"
      chart={usePlateletChart(range)}
      empty={
        <EmptyPrompt
          compact
          icon="flask-outline"
          title="No counts in this range"
          action={{ label: 'Add a platelet count', onPress: () => router.navigate('/log/platelets') }}
        />
      }
    />
  );
}
