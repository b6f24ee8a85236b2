import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

/** One row of a chart's table: when, and each value over its name. */
export function Readout({ columns, row }: { columns: string[]; row: string[] }): ReactElement {
  const [when, ...values] = row;
  const isSingle = values.length === 1;
  return (
    <Stack accessible aria-live="polite" gap="xs">
      <Text variant="detail" tone="quiet">
        {when}
      </Text>
      <Inline gap="xl" style={{ rowGap: 0 }}>
        {values.map((value, index) => (
          <View key={index}>
            <Text variant={isSingle ? 'display' : 'heading'}>{value || '–'}</Text>
            {!isSingle && (
              <Text variant="caption" tone="quiet">
                {columns[index + 1]}
              </Text>
            )}
          </View>
        ))}
      </Inline>
    </Stack>
  );
}
