import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { textScale } from '@/services/textScale';

interface TextScale {
  /** The user's text size: 1 is normal or smaller, and 2 is 200%. */
  scale: number;
  /** A line holds only two or three words, so decoration should give them its room. */
  isCrowded: boolean;
  /** Where text stops growing in this part of the screen. */
  mostScale?: number;
}

/** The screen's width, in points of normal text. */
const CROWDED_UNDER = 250;

export const TextScaleContext = createContext<TextScale>({ scale: 1, isCrowded: false });

export function useTextScale(): TextScale {
  return useContext(TextScaleContext);
}

/** For the provider alone, so that the app has one listener and not one for each text. */
export function useDeviceTextScale(): TextScale {
  const scale = Math.max(1, useSyncExternalStore(textScale.subscribe, textScale.read));
  const isCrowded = useWindowDimensions().width / scale < CROWDED_UNDER;
  return useMemo(() => ({ scale, isCrowded }), [scale, isCrowded]);
}
