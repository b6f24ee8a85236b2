import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { accountStore } from '@/stores/accountStore';
import { logFailure } from '@/stores/failures';
import { Button } from './Button';
import { Icon } from './Icon';
import { PinnedText } from './PinnedText';
import { Text } from './Text';

interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 2500;
const LONG_MS = 7000;
/** Above the tab bar, the Add button and a form's Save button. */
const LIFT = 148;

const useToast = accountStore<{ toast?: Toast }>(() => ({ toast: undefined }));

function hideToast(): void {
  useToast.setState({ toast: undefined });
}

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  // Android and browsers read the live region; iOS has none.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
}

/** The haptic and toast that follow a write. */
export function showSaved(message: string, action?: Toast['action']): void {
  // A device with no haptic engine refuses, and the toast is enough.
  if (Platform.OS !== 'web')
    notificationAsync(NotificationFeedbackType.Success).catch((error) => logFailure('Vibrating', error));
  showToast({ message, action });
}

export function messageOf(error: unknown): string {
  if (error instanceof TypeError || error instanceof ReferenceError)
    return 'A fault in the app stopped this. It is noted in Settings, under Problem log.';
  return error instanceof Error ? error.message : String(error);
}

/** For an action that has no form to show its failure in. */
export function showFailure(error: unknown): void {
  logFailure('Carrying out an action', error);
  showToast({ message: messageOf(error), failed: true });
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The change that it announces is drawn first.
  const toast = useDeferredValue(useToast((state) => state.toast));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action || toast.failed ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" aria-live="polite" style={[styles.anchor, { bottom: insets.bottom + LIFT }]}>
      {toast && (
        <View style={[styles.toast, !toast.action && styles.untouchable]}>
          <Icon
            name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
            tone={toast.failed ? 'danger' : 'done'}
          />
          <PinnedText>
            <Text variant="label" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Button
                compact
                variant="plain"
                label={toast.action.label}
                onPress={() => {
                  hideToast();
                  toast.action?.onPress();
                }}
              />
            )}
          </PinnedText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACE.md },
}));
