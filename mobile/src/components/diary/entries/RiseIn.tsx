import { useEffect, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/motion';

export type Entrance = ComponentType<ViewProps & { step?: number }>;

const STEP_MS = 14;
const RISE = 24;

/** Fades in and rises, a little later for each `step`. Reanimated skips it under reduced motion. */
export function RiseIn({ step = 0, style, ...rest }: ComponentProps<Entrance>): ReactElement {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(
      withDelay(step * STEP_MS, withTiming(1, { duration: MOTION_MS, easing: Easing.out(Easing.cubic) })),
    );
  }, [shown, step]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));
  return <Animated.View {...rest} style={[style, motion]} />;
}
