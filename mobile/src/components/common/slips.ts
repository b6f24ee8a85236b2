// A tap counts only for a control that the user had time to see.
import { useEffect, useId, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read a button and press it. */
const SLIP_MS = 400;
/** About half a control, so that a quick tap on its neighbour counts. */
const SLIP_DISTANCE = 24;

let lastTap: { control: string; x: number; y: number; at: number } | undefined;

function isSlip(control: string, event?: Partial<GestureResponderEvent>): boolean {
  // The event's own time, since a busy device handles the second tap late. A browser's click spells it differently.
  const { pageX: x = 0, pageY: y = 0, timestamp: at = event?.timeStamp ?? 0 } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no point.
  if (x === 0 && y === 0) return false;
  const first =
    lastTap && at - lastTap.at < SLIP_MS && Math.hypot(x - lastTap.x, y - lastTap.y) < SLIP_DISTANCE
      ? lastTap.control
      : control;
  // A run of taps belongs to its first control, so that a third is no more an answer than the second.
  lastTap = { control: first, x, y, at };
  return first !== control;
}

/**
 * Tells whether a tap only repeats one on something else that was there a moment ago, before a dialog opened, a
 * screen closed or a row moved. Ask once for each tap. A control whose label has changed is something else.
 */
export function useSlipCheck(label = ''): (event: GestureResponderEvent) => boolean {
  const id = useId();
  return (event) => isSlip(id + label, event);
}

/** For a card that comes unasked, with no tap before it, and for a slider, which handles its own touches. */
export function useIsArriving(): boolean {
  const [isArriving, setArriving] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setArriving(false), SLIP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isArriving;
}
