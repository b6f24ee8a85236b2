import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';

function Value({ cell, name }: { cell: string; name?: string }): ReactElement {
  const [number = ''] = cell.split(' ', 1);
  return (
    <View style={styles.value}>
      <Text variant={name ? 'heading' : 'display'}>
        {number}
        <Text variant="detail" tone="quiet" style={styles.unit}>
          {cell.slice(number.length)}
        </Text>
      </Text>
      {!!name && (
        <Text variant="caption" tone="quiet">
          {name}
        </Text>
      )}
    </View>
  );
}

/** One row of a chart's table: when, and each value over its name. A lone value needs no name. */
export function Readout({ columns, row }: { columns: string[]; row: string[] }): ReactElement {
  const [when, ...cells] = row;
  const [whenHeading, ...names] = columns;
  return (
    <Stack accessible aria-live="polite" gap="xs">
      <Text variant="detail" tone="quiet">
        {whenHeading === 'Date' ? when : `${whenHeading} ${when}`}
      </Text>
      <Inline gap="xl" style={styles.values}>
        {cells.map(
          (cell, index) =>
            cell !== '' && (
              <Value key={index} cell={cell} name={cells.length > 1 ? names[index] : undefined} />
            ),
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  value: { maxWidth: '100%' },
  unit: { letterSpacing: 0 },
});
