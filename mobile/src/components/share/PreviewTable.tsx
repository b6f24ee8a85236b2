import type { Table } from '@symptom-diary/core/trends';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedRows } from '@/components/common/PagedRows';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';

const LONGEST_BESIDE_ITS_HEADING = 24;

/** A table of the summary with each row's cells stacked, since a page's columns do not fit on a phone. */
export function PreviewTable({ table: { columns, rows } }: { table: Table }): ReactElement {
  const styles = useStyles();
  return (
    <PagedRows rows={rows} firstPage={5}>
      {(shown) => (
        <View role="list">
          {shown.map(([first = '', ...cells], row) => (
            <View key={row} accessible role="listitem" style={styles.row}>
              <Text variant="label">
                {first.split('\n', 1)}
                <Text variant="detail" tone="quiet">
                  {first.replace(/^.*/, '')}
                </Text>
              </Text>
              <Inline style={styles.cells}>
                {cells.map(
                  (cell, index) =>
                    cell !== '' && (
                      <Text key={index} variant="detail" style={styles.cell}>
                        <Text variant="detail" tone="quiet">
                          {columns[index + 1]}
                          {cell.includes('\n') || cell.length > LONGEST_BESIDE_ITS_HEADING ? '\n' : ' '}
                        </Text>
                        {cell}
                      </Text>
                    ),
                )}
              </Inline>
            </View>
          ))}
        </View>
      )}
    </PagedRows>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 2, paddingVertical: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  cells: { alignItems: 'flex-start', columnGap: SPACE.lg, rowGap: 2 },
  cell: { maxWidth: '100%' },
}));
