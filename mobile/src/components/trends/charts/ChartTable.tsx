import type { Table } from '@symptom-diary/core/trends';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedRows } from '@/components/common/PagedRows';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';

/** A phone's screen reader knows no tables, so each row is read whole, with its headings. */
export function spokenRow({ columns, rows, details }: Table, row: number): string {
  const cells = rows[row]?.map((cell, index) => (index > 0 ? `${columns[index]} ${cell || 'none'}` : cell));
  return [...(cells ?? []), ...(details?.(row) ?? [])].join(', ');
}

/** Without a row, the headings. */
function TableRow({ table, row }: { table: Table; row?: number }): ReactElement {
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  const isHead = row === undefined;
  const details = isHead ? '' : table.details?.(row).join('\n');
  // Cells one under another have no column to name them.
  const namesCells = isCrowded && !isHead && table.columns.length > 2;
  return (
    <View
      accessible
      role="row"
      aria-label={isHead ? table.columns.join(', ') : spokenRow(table, row)}
      style={styles.row}
    >
      {(isHead ? table.columns : table.rows[row])?.map((cell, index) => (
        <Text
          key={index}
          role={isHead ? 'columnheader' : 'cell'}
          variant={isHead ? 'caption' : 'detail'}
          tone={isHead ? 'quiet' : 'normal'}
          style={isCrowded ? styles.ownLine : index === 0 ? styles.first : styles.other}
        >
          {namesCells && index > 0 ? `${table.columns[index]}: ${cell || 'none'}` : cell}
        </Text>
      ))}
      {!!details && (
        <Text role="cell" variant="caption" tone="quiet" style={styles.ownLine}>
          {details}
        </Text>
      )}
    </View>
  );
}

/** Takes rows oldest first, and shows the newest first. */
export function ChartTable({ label, table }: { label: string; table: Table }): ReactElement {
  const { isCrowded } = useTextScale();
  return (
    <PagedRows rows={[...table.rows.keys()].reverse()} firstPage={14}>
      {(rows) => (
        <View role="table" aria-label={label}>
          {!isCrowded && <TableRow table={table} />}
          {rows.map((row) => (
            <TableRow key={row} table={table} row={row} />
          ))}
        </View>
      )}
    </PagedRows>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  ownLine: { width: '100%' },
  first: { flex: 1.5, minWidth: 0, fontVariant: ['tabular-nums'] },
  other: { flex: 1, minWidth: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
