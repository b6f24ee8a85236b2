import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View, type KeyboardEvent, type ViewProps } from 'react-native';

// Android reports the keyboard only once it has moved.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

interface AboveKeyboardProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Empty room at the bottom of the content, which the keyboard may cover. */
  spare?: number;
}

/**
 * Pads its content clear of the keyboard. React Native's KeyboardAvoidingView measures from its parent, so it
 * misses any strip above the screen, and on Android it leaves a gap once the keyboard has closed.
 */
export function AboveKeyboard({ spare = 0, style, children }: AboveKeyboardProps): ReactElement {
  const view = useRef<View>(null);
  const keyboardTop = useRef<number>(undefined);
  const [covered, setCovered] = useState(0);

  const measure = useCallback(() => {
    const top = keyboardTop.current;
    // With "Prefer Cross-Fade Transitions", iOS can give a top of 0, which would hide everything.
    if (!top) return setCovered(0);
    view.current?.measure((_x, _y, _width, height, _pageX, pageY) => setCovered(pageY + height - top));
  }, []);

  useEffect(() => {
    const follow = (event: KeyboardEvent, top?: number): void => {
      keyboardTop.current = top;
      Keyboard.scheduleLayoutAnimation(event);
      measure();
    };
    keyboardTop.current = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
    measure();
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, (event) => follow(event, event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', follow),
      // On iOS too, for a screen that opens while the keyboard is already closing.
      Keyboard.addListener('keyboardDidHide', (event) => follow({ ...event, duration: 0 })),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [measure]);

  return (
    <View
      ref={view}
      testID="above-keyboard"
      onLayout={measure}
      style={[style, { paddingBottom: Math.max(covered - spare, 0) }]}
    >
      {children}
    </View>
  );
}
