import type { SummaryTable } from '@symptom-diary/core/summary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedRows } from '@/components/common/PagedRows';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';

const LONGEST_BESIDE_ITS_HEADING = 28;
const FIRST_ROWS = 10;

/** A table of the summary with each row's cells flowing, since a page's columns do not fit on a phone. */
export function PreviewTable({ table: { columns, rows, strong } }: { table: SummaryTable }): ReactElement {
  const styles = useStyles();
  const cellOf = (cell: string, column: number): ReactElement | false =>
    cell !== '' && (
      <Text
        key={column}
        variant={strong.includes(column) ? 'label' : 'detail'}
        style={strong.includes(column) && (column === 0 || !columns[column]) ? styles.lead : styles.cell}
      >
        {column > 0 && !!columns[column] && (
          <Text variant="detail" tone="quiet">
            {columns[column]}
            {cell.includes('\n') || cell.length > LONGEST_BESIDE_ITS_HEADING ? '\n' : ' '}
          </Text>
        )}
        {cell}
      </Text>
    );
  return (
    <PagedRows rows={rows} firstPage={FIRST_ROWS}>
      {(shown) => (
        <View role="list">
          {shown.map((cells, row) => (
            <View key={row} accessible role="listitem" style={[styles.row, row > 0 && styles.later]}>
              {cells.map(cellOf)}
            </View>
          ))}
        </View>
      )}
    </PagedRows>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: 2 },
  later: { marginTop: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  lead: { width: '100%' },
  cell: { maxWidth: '100%' },
}));
