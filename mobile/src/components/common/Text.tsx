import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps as PlainTextProps } from 'react-native';
import type { Colors } from '@/constants/colors';
import { TYPE } from '@/constants/typography';
import { useTextScale } from '@/hooks/textScale';
import { themedStyles } from '@/hooks/theme';
import { FittedText } from './FittedText';
import { LONG_WORD } from './words';

export const TONES = {
  normal: 'text',
  quiet: 'quiet',
  gold: 'goldText',
  done: 'doneText',
  danger: 'dangerText',
  onFill: 'onFill',
} as const satisfies Record<string, keyof Colors>;

export type Tone = keyof typeof TONES;

interface TextProps extends PlainTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'normal',
  centred,
  style,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  const { scale } = useTextScale();
  const hasLongWord = typeof rest.children === 'string' && LONG_WORD.test(rest.children);
  const Words = scale > 1 || hasLongWord ? FittedText : PlainText;
  return <Words {...rest} style={[styles[variant], styles[TONES[tone]], centred && styles.centred, style]} />;
}

const useStyles = themedStyles((colors) => ({
  ...TYPE,
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  goldText: { color: colors.goldText },
  doneText: { color: colors.doneText },
  dangerText: { color: colors.dangerText },
  onFill: { color: colors.onFill },
  centred: { textAlign: 'center' },
}));
