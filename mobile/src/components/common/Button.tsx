import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles, useColors } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text, TONES, type Tone } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'gold',
  neutral: 'normal',
  danger: 'danger',
  plain: 'gold',
} as const satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof LABEL_TONES;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 high with smaller text, for use inside a card. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where the label alone would not tell two buttons apart. */
  'aria-label'?: string;
  'aria-expanded'?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, busy, disabled, style } = props;
  const styles = useStyles();
  const { isCrowded } = useTextScale();
  const colors = useColors();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      aria-expanded={props['aria-expanded']}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        styles[variant],
        compact ? styles.compact : styles.full,
        isCrowded && styles.plain,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={[colors.gold, colors.goldDeep]} style={StyleSheet.absoluteFill} />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors[TONES[tone]]} />}
      {!busy && (!isCrowded || compact) && icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, tone = 'normal', style, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.round, style]}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    maxWidth: '100%',
    overflow: 'hidden',
  },
  full: { minHeight: 52, borderRadius: RADIUS.row },
  compact: { borderRadius: RADIUS.field },
  primary: { backgroundColor: colors.gold },
  secondary: { borderWidth: 1, borderColor: colors.gold },
  neutral: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
}));
