import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { FONTS } from '@/constants/fonts';
import { RADIUS } from '@/constants/layout';
import { themedStyles, useColors } from '@/hooks/theme';
import { GLYPHS } from './glyphs';
import { TONES, type Tone } from './Text';

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/**
 * Decoration only. Its box is fixed, so nothing moves when the icon font arrives.
 * The library's own component would check for the font, and be drawn twice, for every icon.
 */
export function Icon({
  name,
  size = 22,
  tone = 'gold',
  ...own
}: IconProps & { color?: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = own.color ?? colors[TONES[tone]];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size, height: size }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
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
  glyph: {
    fontFamily: FONTS.icons,
    flexShrink: 0,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.goldWash,
  },
  danger: { backgroundColor: colors.dangerWash },
}));
