import type { Table } from '@symptom-diary/core/trends';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedRows } from '@/components/common/PagedRows';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';

function TableRow({ cells, columns }: { cells: string[]; columns?: string[] }): ReactElement {
  const styles = useStyles();
  // A phone's screen reader knows no tables, so each row is read whole, with its headings.
  const spoken = cells.map((cell, index) =>
    columns && index > 0 ? `${columns[index]} ${cell || 'none'}` : cell,
  );
  return (
    <View accessible role="row" aria-label={spoken.join(', ')} style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={columns ? 'cell' : 'columnheader'}
          variant={columns ? 'detail' : 'caption'}
          tone={columns ? 'normal' : 'quiet'}
          style={index === 0 ? styles.first : styles.other}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** Takes rows oldest first, and shows the newest first. */
export function ChartTable({ label, table }: { label: string; table: Table }): ReactElement {
  return (
    <PagedRows rows={[...table.rows].reverse()} firstPage={14}>
      {(rows) => (
        <View role="table" aria-label={label}>
          <TableRow cells={table.columns} />
          {rows.map((cells, index) => (
            <TableRow key={index} cells={cells} columns={table.columns} />
          ))}
        </View>
      )}
    </PagedRows>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  first: { flex: 1.5, minWidth: 0, fontVariant: ['tabular-nums'] },
  other: { flex: 1, minWidth: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
