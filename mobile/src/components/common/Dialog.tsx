import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { CoverWhileAway } from './SwitcherCover';
import { useSlipCheck } from './slips';
import { Stack } from './Stack';
import { Text } from './Text';

interface OverlayProps {
  label: string;
  /** Called by Escape, Android's back button and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer over the dimmed app. It is open for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const isSlip = useSlipCheck();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => !isSlip(event) && onClose()}
      />
      {children}
      <CoverWhileAway />
    </Modal>
  );
}

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Fields and buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard style={[styles.centre, { marginTop: insets.top }]}>
        <View style={styles.panel} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isCrowded && styles.narrowEdges]}
          >
            <Stack gap="sm" style={styles.words}>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {!!message && <Text tone="quiet">{message}</Text>}
            </Stack>
            {children}
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  centre: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.lg, pointerEvents: 'box-none' },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  content: { gap: SPACE.md, padding: SPACE.xl },
  narrowEdges: { paddingHorizontal: SPACE.md },
  words: { marginBottom: SPACE.sm },
}));
