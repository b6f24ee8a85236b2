import { Platform } from 'react-native';

// The build embeds the files (expo-font's plugin). Android names a font by its file, iOS by its PostScript name.
export const FONTS =
  Platform.OS === 'ios'
    ? { regular: 'Inter-Regular', strong: 'Inter-SemiBold', icons: 'Ionicons' }
    : { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', icons: 'Ionicons' };

/** A size that follows the user's text setting. Phones scale plain numbers themselves. */
export function textSize(points: number): number {
  return points;
}

/** A phone's text needs `maxFontSizeMultiplier` beside it. */
export function cappedTextSize(points: number, _mostScale: number): number {
  return points;
}
