import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import type { ImportStatus } from './useImportJob';

export function ImportProgress({ progress, failure }: ImportStatus): ReactElement | null {
  const styles = useStyles();
  if (failure) return <Notice tone="danger" message={failure} />;
  if (!progress) return null;
  const percent = Math.round(progress.share * 100);
  return (
    <Stack
      accessible
      gap="xs"
      role="progressbar"
      aria-label={progress.step}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="detail" tone="quiet" centred>
        {`${progress.step}… ${percent}%`}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: RADIUS.round, overflow: 'hidden', backgroundColor: colors.goldWash },
  done: { height: SPACE.xs, backgroundColor: colors.gold },
}));
