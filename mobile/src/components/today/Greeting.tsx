import { formatLongDay } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useNow, useToday } from '@/hooks/clock';
import { useProfile } from '@/hooks/profile';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

function greetingAt(hour: number): string {
  if (hour < 5 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function Greeting(): ReactElement {
  const { displayName } = useProfile();
  const greeting = greetingAt(useNow().getHours());
  return (
    <Stack gap="xs" style={styles.greeting}>
      <Text role="heading" variant="title" centred numberOfLines={3}>
        {displayName ? `${greeting}, ${displayName}` : greeting}
      </Text>
      <Text variant="detail" tone="quiet" centred>
        {formatLongDay(useToday())}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ greeting: { paddingVertical: SPACE.sm } });
