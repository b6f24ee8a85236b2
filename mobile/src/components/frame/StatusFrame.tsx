import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/layout';
import { useSyncStatus } from '@/hooks/sync';
import { themedStyles, useColors } from '@/hooks/theme';
import { PinnedText } from '@/components/common/PinnedText';
import { Strip } from './Strip';
import { useStrips } from './useStrips';

/** It floats, so that nothing moves under a finger when a request turns slow. */
function SlowSpinner({ top }: { top: number }): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const slow = useSyncStatus((status) => status.slow);
  if (!slow) return null;
  return (
    <ActivityIndicator
      accessibilityLabel="Syncing"
      color={colors.goldText}
      style={[styles.spinner, { top }]}
    />
  );
}

/** Puts the state of the connection, and anything that sync has to say, above every screen. */
export function StatusFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const strips = useStrips();
  const hasStrip = strips.length > 0;
  // A strip takes the status bar's place, and the screen below must not leave room for it again.
  const remaining = useMemo(() => (hasStrip ? { ...insets, top: 0 } : insets), [hasStrip, insets]);

  return (
    <>
      {hasStrip && (
        <View style={[styles.strips, { paddingTop: insets.top }]}>
          <PinnedText>
            {strips.map((strip) => (
              <Strip key={strip.icon} {...strip} />
            ))}
          </PinnedText>
        </View>
      )}
      <View style={styles.screens}>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
        <SlowSpinner top={remaining.top + SPACE.xs} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  strips: { backgroundColor: colors.goldWash },
  screens: { flex: 1 },
  spinner: { position: 'absolute', right: SPACE.sm, pointerEvents: 'none' },
}));
