import type { DayRange } from '@symptom-diary/core/time';
import { rangeOfSpan, SPANS, type Span } from '@symptom-diary/core/trends';
import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Segmented } from '@/components/common/Segmented';
import { useToday } from '@/hooks/clock';
import { ActivityCard, PlateletCard, SymptomCard, WellbeingCard } from './cards';

const LowerCards = memo(function LowerCards({ range }: { range: DayRange }): ReactElement {
  return (
    <>
      <SymptomCard range={range} />
      <WellbeingCard range={range} />
      <ActivityCard range={range} />
    </>
  );
});

export function TrendsScreen(): ReactElement {
  const today = useToday();
  const [span, setSpan] = useState<Span>('threeMonths');
  const range = useMemo(() => rangeOfSpan(span, today), [span, today]);
  // The platelet chart fills most of a phone's screen, so it does not wait for the others.
  const lowerRange = useDeferredValue<DayRange | null>(range, null);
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
          onPress={() => router.push({ pathname: '/share', params: { span } })}
        />
      }
    >
      <Segmented label="Range" options={SPANS} value={span} onChange={setSpan} />
      <PlateletCard range={range} />
      {lowerRange && <LowerCards range={lowerRange} />}
    </Screen>
  );
}
