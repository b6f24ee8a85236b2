import { rangeOfSpan, SPANS, type Span } from '@symptom-diary/core/trends';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Segmented } from '@/components/common/Segmented';
import { useToday } from '@/hooks/clock';
import { ActivityCard, SymptomCard, WellbeingCard } from './cards';
import { PlateletCard } from './PlateletCard';

export function TrendsScreen(): ReactElement {
  const today = useToday();
  const [span, setSpan] = useState<Span>('threeMonths');
  const range = useMemo(() => rangeOfSpan(span, today), [span, today]);
  // The platelet chart fills most of a phone's screen, so on opening it does not wait for the others.
  const showsAll = useDeferredValue(true, false);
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
          onPress={() => router.navigate({ pathname: '/share', params: { span } })}
        />
      }
    >
      <Segmented label="Range" options={SPANS} value={span} onChange={setSpan} />
      <PlateletCard range={range} />
      {showsAll && (
        <>
          <SymptomCard range={range} />
          <WellbeingCard range={range} />
          <ActivityCard range={range} />
        </>
      )}
    </Screen>
  );
}
