import { describeLoggedAmount, describeLoggedPlace, describeWhen } from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { useToday } from '@/hooks/clock';
import type { Entry } from '@/hooks/records';
import { Text } from '@/components/common/Text';
import { useLastTaken } from './useLastTaken';

export function LastTaken({ plan, style }: { plan: Entry<'plans'>; style?: TextStyle }): ReactElement | null {
  const log = useLastTaken(plan);
  const today = useToday();
  if (!log) return null;
  const parts = [
    `Last taken ${describeWhen(log.at, today)}`,
    describeLoggedAmount(log),
    describeLoggedPlace(log),
  ];
  return (
    <Text variant="caption" tone="quiet" style={style}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
