import { formatLongDay, formatShortDay, weekdayName, weekdayOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useNow, useToday } from '@/hooks/clock';
import { useProfile } from '@/hooks/profile';
import { useTextScale } from '@/hooks/textScale';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

function greetingAt(hour: number): string {
  if (hour < 5 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function Greeting(): ReactElement {
  const { displayName } = useProfile();
  const greeting = greetingAt(useNow().getHours());
  const today = useToday();
  // With large text, the first screen is kept for what is due.
  if (useTextScale().isCrowded) {
    return (
      <Text role="heading" variant="label">
        {`${weekdayName(weekdayOf(today))}, ${formatShortDay(today)}`}
      </Text>
    );
  }
  return (
    <Stack style={styles.greeting}>
      <Text role="heading" variant="title" numberOfLines={2}>
        {displayName ? `${greeting}, ${displayName}` : greeting}
      </Text>
      <Text variant="detail" tone="quiet">
        {formatLongDay(today)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ greeting: { gap: 0, paddingHorizontal: SPACE.xs } });
