import type { Table } from '@symptom-diary/core/trends';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Inline, Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { spokenRow } from './ChartTable';

const TWO_LINES = 40;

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

/** Never shrinks, so that the chart below does not bob under a dragging finger. */
function Details({ lines }: { lines: string[] }): ReactElement {
  const [minHeight, setMinHeight] = useState(TWO_LINES);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent: { layout } }) => setMinHeight(Math.max(minHeight, Math.floor(layout.height)))}
    >
      <Text variant="detail">{lines.join('\n')}</Text>
    </View>
  );
}

interface ReadoutProps {
  table: Table;
  row: number;
  onSelectRow: (row: number) => void;
}

/** For a screen reader, a keyboard, and rows too close together for a finger. */
function RowSteps({ table, row, onSelectRow }: ReadoutProps): ReactElement {
  function stepTo(next: number): void {
    onSelectRow(next);
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spokenRow(table, next));
  }
  return (
    <View style={styles.steps}>
      <IconButton
        icon="caret-back"
        tone="quiet"
        label="Previous point"
        disabled={row === 0}
        onPress={() => stepTo(row - 1)}
      />
      <IconButton
        icon="caret-forward"
        tone="quiet"
        label="Next point"
        disabled={row === table.rows.length - 1}
        onPress={() => stepTo(row + 1)}
      />
    </View>
  );
}

/** One row of a chart's table: when, and each value over its name. A lone value needs no name. */
export function Readout({ hasDetails, ...props }: ReadoutProps & { hasDetails: boolean }): ReactElement {
  const { columns, rows, details } = props.table;
  const [when, ...cells] = rows[props.row] ?? [];
  const [whenHeading, ...names] = columns;
  const { isCrowded } = useTextScale();
  const hasSteps = !!details && rows.length > 1;
  return (
    <View>
      <Stack accessible aria-live="polite" aria-atomic gap="xs">
        <Text
          variant="detail"
          tone="quiet"
          style={hasSteps && [styles.besideSteps, isCrowded && styles.asHighAsSteps]}
        >
          {whenHeading === 'Date' ? when : `${whenHeading} ${when}`}
        </Text>
        <Inline gap="xl" style={[styles.values, hasSteps && !isCrowded && styles.besideSteps]}>
          {cells.length === 1 ? (
            <Value cell={cells[0] || '–'} />
          ) : (
            cells.map((cell, index) => cell !== '' && <Value key={index} cell={cell} name={names[index]} />)
          )}
        </Inline>
        {details && hasDetails && <Details key={rows.length} lines={details(props.row)} />}
      </Stack>
      {hasSteps && <RowSteps {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  value: { maxWidth: '100%' },
  unit: { letterSpacing: 0 },
  steps: { position: 'absolute', top: SPACE.xs, right: -SPACE.sm, flexDirection: 'row' },
  asHighAsSteps: { minHeight: TOUCH_TARGET },
  besideSteps: { marginRight: 80 },
});
