import { Children, useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps, type TextStyle } from 'react-native';
import { pointsOf } from '@/constants/fonts';
import { useTextScale } from '@/hooks/textScale';
import { watchSplitWords } from './splitWords';
import { joinAmounts } from './words';

/** Each try is at least this much smaller than the last, so that a few are enough. */
const LEAST_STEP = 0.96;
const LEAST_SCALE = 0.8;

function sizedAt(style: TextProps['style'], scale: number): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && pointsOf(fontSize) * scale,
    lineHeight: lineHeight && pointsOf(lineHeight) * scale,
  };
}

/** Text that grows with the user's setting only as far as its longest word fits a line. */
export function FittedText({ children, style, maxFontSizeMultiplier, ...rest }: TextProps): ReactElement {
  const { scale, isCrowded, mostScale = scale } = useTextScale();
  const parts = Children.toArray(children);
  const subject = [
    scale,
    useWindowDimensions().width,
    ...parts.filter((part) => typeof part !== 'object'),
  ].join();
  const [fit, setFit] = useState<{ subject: string; scale: number }>();
  const shown =
    fit?.subject === subject ? fit.scale : Math.min(scale, mostScale, maxFontSizeMultiplier ?? scale);
  const isHeldBack = shown < scale;

  function shrink(fittingShare: number): void {
    if (shown > LEAST_SCALE)
      setFit({ subject, scale: Math.max(LEAST_SCALE, shown * Math.min(fittingShare, LEAST_STEP)) });
  }

  return (
    // A size of our own: the web ignores `maxFontSizeMultiplier`, and Android 14 scales each size differently.
    <Text
      {...rest}
      {...watchSplitWords(shrink)}
      allowFontScaling={!isHeldBack}
      style={[styles.withinParent, style, isHeldBack && sizedAt(style, shown)]}
    >
      {isCrowded ? parts.map((part) => (typeof part === 'string' ? joinAmounts(part) : part)) : children}
    </Text>
  );
}

const styles = StyleSheet.create({ withinParent: { minWidth: 0, maxWidth: '100%' } });
