import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS, RISE } from '@/constants/motion';
import type { RiseInProps } from './riseInProps';

/** Fades in and rises, a little later for each `step`. Reanimated skips it under reduced motion. */
export function RiseIn({ step = 0, style, ...rest }: RiseInProps): ReactElement {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(
      withDelay(step * RISE.stepMs, withTiming(1, { duration: MOTION_MS, easing: Easing.out(Easing.cubic) })),
    );
  }, [shown, step]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE.distance }],
  }));
  return <Animated.View {...rest} style={[style, motion]} />;
}
