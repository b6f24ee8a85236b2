import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

interface ScrubberProps extends ViewProps {
  /** Called for a tap and all along a sideways drag, with the distance from the left edge. */
  onPoint?: (x: number) => void;
  children: ReactNode;
}

/** Less than a scroll view waits for, so that a sideways drag is claimed first. */
const SLOP = 5;

// A browser keeps the vertical pan and the pinch for itself, and selects no text under a mouse.
const WEB_GESTURES =
  Platform.OS === 'web' && ({ touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle);

/** The inner view holds a touch loosely, so the page can still scroll. The outer takes it over once it moves sideways. */
export function Scrubber({ onPoint, children, style, ...rest }: ScrubberProps): ReactElement {
  const start = useRef({ pageX: 0, pageY: 0, locationX: 0 });
  const isHeld = useRef(false);

  // On Android, a moving touch's own location is measured from whichever view lies under it.
  function point({ nativeEvent }: GestureResponderEvent): void {
    onPoint?.(start.current.locationX + nativeEvent.pageX - start.current.pageX);
  }

  function hold({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent): void {
    start.current = { pageX, pageY, locationX };
    isHeld.current = true;
  }

  function letGo(): void {
    isHeld.current = false;
  }

  function movesSideways({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const across = Math.abs(pageX - start.current.pageX);
    return isHeld.current && across > SLOP && across > Math.abs(pageY - start.current.pageY);
  }

  return (
    <View
      {...rest}
      style={[style, WEB_GESTURES]}
      onMoveShouldSetResponderCapture={movesSideways}
      // True keeps Android's scroll view from taking the touch back.
      onResponderGrant={() => true}
      onResponderMove={point}
      onResponderTerminationRequest={() => false}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => !!onPoint}
        onResponderGrant={hold}
        onResponderTerminate={letGo}
        onResponderRelease={(event) => {
          letGo();
          point(event);
        }}
      >
        {children}
      </View>
    </View>
  );
}
