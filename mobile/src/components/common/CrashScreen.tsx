import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { logFailure } from '@/stores/failures';
import { EmptyPrompt } from './EmptyPrompt';

/** What the router's error boundary shows. It leans on no provider, since any of them may be what failed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  useEffect(() => logFailure('Drawing a screen', error), [error]);
  return (
    <View role="alert" style={styles.page}>
      <EmptyPrompt
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Everything that you saved is still in your diary."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.lg, backgroundColor: colors.page },
}));
