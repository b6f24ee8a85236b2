import { PixelRatio, Platform } from 'react-native';

// The build embeds the files (expo-font's plugin). Android names a font by its file, iOS by its PostScript name.
export const FONTS =
  Platform.OS === 'ios'
    ? { regular: 'Inter-Regular', strong: 'Inter-SemiBold', icons: 'Ionicons' }
    : { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', icons: 'Ionicons' };

/** A font size or line height. Phones scale these themselves. */
export function typeSize(points: number): number {
  return points;
}

/** Undoes `typeSize`. */
export function pointsOf(size: number): number {
  return size;
}

/** A box's width or height that follows the user's text setting. Not for fonts. */
export function textSize(points: number): number {
  return points * PixelRatio.getFontScale();
}
