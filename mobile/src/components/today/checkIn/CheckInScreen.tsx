import { formatLongDay } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { useConventionsKey } from '@/stores/conventions';
import { Screen } from '@/components/common/Screen';
import { CheckInCard } from './CheckInCard';

/** What the check-in's reminder opens. */
export function CheckInScreen(): ReactElement {
  useConventionsKey();
  return (
    <Screen title="Daily check-in">
      <CheckInCard title={formatLongDay(useToday())} />
    </Screen>
  );
}
