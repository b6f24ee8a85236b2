import type { DayRange } from '@symptom-diary/core/time';
import { hasEntries, type PlateletChart } from '@symptom-diary/core/trends';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Pill } from '@/components/common/Pill';
import { Segmented } from '@/components/common/Segmented';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showFailure } from '@/components/common/toast';
import { usePlateletChart } from '@/hooks/plateletChart';
import { setPreferences, usePreferences, type Preferences } from '@/stores/preferences';
import { ChartCard } from './charts/ChartCard';

const SCALES: Record<Preferences['countScale'], string> = {
  automatic: 'Automatic',
  linear: 'Linear',
  log: 'Log',
};

function remember(change: Partial<Preferences>): void {
  setPreferences(change).catch(showFailure);
}

function ChartOptions({ medicines }: Pick<PlateletChart, 'medicines'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const scale = usePreferences(({ countScale }) => countScale);
  const hidden = usePreferences(({ hiddenLanes }) => hiddenLanes);
  const hiddenHere = medicines.filter(({ id }) => hidden.includes(id)).length;
  const toggle = (id: string): void =>
    remember({ hiddenLanes: hidden.includes(id) ? hidden.filter((other) => other !== id) : [...hidden, id] });
  return (
    <>
      <Button
        compact
        variant="plain"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={`${medicines.length > 0 ? 'Scale and medicines' : 'Scale'}${hiddenHere > 0 ? ` (${hiddenHere} hidden)` : ''}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <>
          <Segmented
            label="Scale"
            options={SCALES}
            value={scale}
            onChange={(countScale) => remember({ countScale })}
          />
          <Text variant="caption" tone="quiet">
            A log scale gives low counts more room. Automatic uses it when the counts lie far apart.
          </Text>
          <Inline role="group" aria-label="Medicines shown">
            {medicines.map(({ id, label }) => (
              <Pill
                key={id}
                role="checkbox"
                label={label}
                icon={hidden.includes(id) ? 'eye-off-outline' : 'eye-outline'}
                selected={!hidden.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </Inline>
        </>
      )}
    </>
  );
}

export function PlateletCard({ range }: { range: DayRange }): ReactElement {
  const chart = usePlateletChart(range);
  return (
    <ChartCard
      title="Platelets"
      chart={chart}
      empty={
        <EmptyPrompt
          compact
          kind="platelets"
          title="No counts in this range"
          action={{ label: 'Add a platelet count', onPress: () => router.navigate('/log/platelets') }}
        />
      }
    >
      {chart && (hasEntries(chart) || chart.medicines.length > 0) && (
        <ChartOptions medicines={chart.medicines} />
      )}
    </ChartCard>
  );
}
