// A browser animates with CSS, which spares it half a megabyte of Reanimated.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MOTION_MS, RISE } from '@/constants/motion';
import type { RiseInProps } from './riseInProps';

export function RiseIn({ step = 0, style, ...rest }: RiseInProps): ReactElement {
  const mayMove = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const delay = { animationDelay: `${step * RISE.stepMs}ms` } as ViewStyle;
  return <View {...rest} style={[style, mayMove && [styles.rising, delay]]} />;
}

const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${RISE.distance}px)` } }],
    animationDuration: `${MOTION_MS}ms`,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  } as ViewStyle,
});
