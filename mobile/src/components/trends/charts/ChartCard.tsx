import { hasEntries, laneTable, withoutEmptyColumns, type Chart } from '@symptom-diary/core/trends';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { ChartCanvas } from './ChartCanvas';
import { ChartTable } from './ChartTable';
import { Readout } from './Readout';

interface ChartCardProps {
  title: string;
  /** Undefined while its entries load. */
  chart: Chart | undefined;
  /** Shown when the range has no entries. */
  empty: ReactNode;
  /** Shown under the chart. */
  children?: ReactNode;
}

function TappableChart({ chart }: { chart: Chart }): ReactElement {
  // Kept by position and not by row, so that it stays put when an entry arrives or the range changes.
  const [selectedAt, setSelectedAt] = useState<number>();
  const found = chart.rowsAt.findIndex((at) => at === selectedAt);
  const selectedRow = found < 0 ? undefined : found;
  const select = (row?: number): void => setSelectedAt(row === undefined ? undefined : chart.rowsAt[row]);
  // A bleed or an event has a row too, but the readout opens on the latest value.
  const row = selectedRow ?? chart.table.rows.findLastIndex(([, ...cells]) => cells.some(Boolean));
  const needsPoints = chart.panels.some(
    ({ style, points }) => style !== 'bars' && points.length === 1 && (points[0]?.days ?? 1) === 1,
  );
  return (
    <>
      {row >= 0 && (
        <Readout
          table={chart.table}
          row={row}
          hasDetails={chart.lanes.length > 0 || !!chart.happenings?.length}
          onSelectRow={select}
        />
      )}
      <ChartCanvas chart={chart} selectedRow={selectedRow} onSelectRow={select} />
      {!!chart.note && (
        <Text variant="caption" tone="quiet">
          {chart.note}
        </Text>
      )}
      {needsPoints && (
        <Text variant="detail" tone="quiet">
          You need 2 points in this range to draw a line.
        </Text>
      )}
    </>
  );
}

function ChartTables({ chart }: { chart: Chart }): ReactElement {
  return (
    <>
      {(hasEntries(chart) || !!chart.happenings?.length) && (
        <ChartTable label={chart.title} table={withoutEmptyColumns(chart.table)} />
      )}
      {chart.lanes.length > 0 && <ChartTable label="Treatment periods" table={laneTable(chart.lanes)} />}
    </>
  );
}

export function ChartCard({ title, chart: current, empty, children }: ChartCardProps): ReactElement {
  // The last chart stays, dimmed, while another range is read, so that the page does not jump.
  const [chart, setChart] = useState(current);
  if (current && current !== chart) setChart(current);
  const [asTable, setAsTable] = useState(false);
  const isEmpty = chart && !hasEntries(chart);
  const shown = isEmpty ? chart.lanes.length > 0 && { ...chart, panels: [] } : chart;
  const toggle = asTable ? 'View as chart' : 'View as table';
  return (
    <Card
      title={title}
      aria-busy={!current}
      style={chart !== current && styles.outdated}
      aside={
        shown && (
          <Button
            compact
            variant="plain"
            label={toggle}
            aria-label={`${toggle}: ${title}`}
            onPress={() => setAsTable(!asTable)}
            style={styles.toggle}
          />
        )
      }
    >
      {!chart && <Skeleton height={240} />}
      {isEmpty && empty}
      {shown && (asTable ? <ChartTables chart={shown} /> : <TappableChart chart={shown} />)}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
  // Its touch area reaches into the card's padding, so the title stays where other cards have theirs.
  toggle: { marginVertical: -14, marginHorizontal: -SPACE.sm },
});
