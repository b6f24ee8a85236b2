import type { TextStyle } from 'react-native';
import { FONTS, typeSize } from './fonts';

function step(size: number, lineHeight: number, fontFamily: string, rest?: TextStyle): TextStyle {
  return { fontFamily, fontSize: typeSize(size), lineHeight: typeSize(lineHeight), ...rest };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  figure: step(40, 46, FONTS.strong, { ...TABULAR, letterSpacing: -1 }),
  display: step(28, 34, FONTS.strong, { letterSpacing: -0.5 }),
  title: step(24, 30, FONTS.strong, { letterSpacing: -0.4 }),
  heading: step(18, 24, FONTS.strong, { letterSpacing: -0.2 }),
  strong: step(16, 22, FONTS.strong),
  body: step(16, 23, FONTS.regular),
  label: step(14, 20, FONTS.strong),
  detail: step(14, 20, FONTS.regular),
  caption: step(12, 17, FONTS.regular),
  overline: step(12, 16, FONTS.strong, { letterSpacing: 1.2, textTransform: 'uppercase' }),
  tag: step(11, 15, FONTS.strong),
};
