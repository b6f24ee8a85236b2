import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { Stack } from './Stack';

/** Holds the place of what is loading. It is still, because most waits are over within a few frames. */
export function Skeleton({ rows = 1, height = 44 }: { rows?: number; height?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label="Loading" gap="sm">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height }]} />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { borderRadius: RADIUS.row, backgroundColor: colors.hairline },
}));
