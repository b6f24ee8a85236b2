import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/theme';
import { TONES, type Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only. Its box is fixed, so nothing moves when the icon font arrives. */
export function Icon({ name, size = 22, tone = 'gold' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[TONES[tone]]} />
    </View>
  );
}

/** An icon on a tinted disc. */
export function IconDisc({ name, size = 40, tone = 'gold' }: IconProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, tone === 'danger' && styles.danger, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.goldWash,
  },
  danger: { backgroundColor: colors.dangerWash },
}));
