import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@/constants/layout';
import { useTimeZoneChanged } from '@/hooks/clock';
import { dismissNotice, useSyncStatus } from '@/hooks/sync';
import { themedStyles, useColors } from '@/hooks/theme';
import { IconButton } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { showFailure } from '../common/toast';

/** A tunnel or a lift is not worth a strip. */
const BRIEF_DROP_MS = 3000;

function useLastingOffline(): boolean {
  const online = useSyncStatus((status) => status.online);
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    if (online) return;
    const timer = setTimeout(() => setLasting(true), BRIEF_DROP_MS);
    return () => {
      clearTimeout(timer);
      setLasting(false);
    };
  }, [online]);
  return lasting;
}

function Strip({
  icon,
  message,
  children,
}: {
  icon: IconName;
  message: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name={icon} size={16} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** It floats, so that nothing moves under a finger when a request turns slow. */
function SlowSpinner({ top }: { top: number }): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const slow = useSyncStatus((status) => status.slow);
  if (!slow) return null;
  return <ActivityIndicator aria-label="Syncing" color={colors.goldText} style={[styles.spinner, { top }]} />;
}

/** Puts the state of the connection, and anything that sync has to say, above every screen. */
export function StatusFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offline = useLastingOffline();
  const notice = useSyncStatus((status) => status.notice);
  const zoneChanged = useTimeZoneChanged();
  const hasStrip = offline || !!notice || zoneChanged;
  // A strip takes the status bar's place, and the screen below must not leave room for it again.
  const remaining = useMemo(() => (hasStrip ? { ...insets, top: 0 } : insets), [hasStrip, insets]);

  return (
    <>
      {hasStrip && (
        <View style={[styles.strips, { paddingTop: insets.top }]}>
          {offline && (
            <Strip icon="cloud-offline-outline" message="Offline. Entries are saved here and sent later." />
          )}
          {zoneChanged && (
            <Strip
              icon="globe-outline"
              message="Your time zone has changed. The app restarts into it once you leave this screen."
            />
          )}
          {!!notice && (
            <Strip icon="information-circle-outline" message={notice}>
              <IconButton
                icon="close"
                label="Dismiss"
                onPress={() => void dismissNotice().catch(showFailure)}
              />
            </Strip>
          )}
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
  strip: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  message: { flexShrink: 1, paddingVertical: 6 },
  screens: { flex: 1 },
  spinner: { position: 'absolute', right: SPACE.sm, pointerEvents: 'none' },
}));
