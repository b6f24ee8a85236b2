import type { DayRange } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { ActivityCard, SkinCard, SymptomCard, WellbeingCard } from './cards';
import { PlateletCard } from './PlateletCard';
import { RangePicker } from './RangePicker';
import { useTrendRange } from './useTrendRange';

const Charts = memo(function Charts({ range }: { range: DayRange }): ReactElement {
  // The platelet chart fills most of a phone's screen, so on opening it does not wait for the others.
  const showsAll = useDeferredValue(true, false);
  return (
    <>
      <PlateletCard range={range} />
      {showsAll && (
        <>
          <SkinCard range={range} />
          <SymptomCard range={range} />
          <WellbeingCard range={range} />
          <ActivityCard range={range} />
        </>
      )}
    </>
  );
});

export function TrendsScreen(): ReactElement {
  const choice = useTrendRange();
  const { range } = choice;
  return (
    <Screen
      variant="tab"
      title="Trends"
      action={
        <Button
          compact
          variant="secondary"
          icon="share-outline"
          label="Share summary"
          onPress={() => router.navigate({ pathname: '/share', params: { ...range } })}
        />
      }
    >
      <RangePicker {...choice} />
      {range ? <Charts range={range} /> : <Skeleton height={240} />}
    </Screen>
  );
}
