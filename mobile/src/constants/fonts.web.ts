import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { FontDisplay, loadAsync } from 'expo-font';

// Text is drawn at once in the system's face, which also stays if the files never arrive.
loadAsync({
  Inter_400Regular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter_600SemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
}).catch(() => undefined);

export const FONTS = {
  regular: 'Inter_400Regular, system-ui, sans-serif',
  strong: 'Inter_600SemiBold, system-ui, sans-serif',
};

/** In rem, to follow the browser's text setting. React Native's types know only numbers. */
export function textSize(points: number): number {
  return `${points / 16}rem` as unknown as number;
}
