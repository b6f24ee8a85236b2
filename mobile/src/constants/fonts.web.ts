export const FONTS = {
  regular: 'Inter_400Regular, system-ui, sans-serif',
  strong: 'Inter_600SemiBold, system-ui, sans-serif',
  icons: 'Ionicons',
};

/** In rem, to follow the browser's text setting. React Native's types know only numbers. */
export function textSize(points: number): number {
  return `${points / 16}rem` as unknown as number;
}

/** What `maxFontSizeMultiplier` does on a phone. */
export function cappedTextSize(points: number, mostScale: number): number {
  return `min(${textSize(points)}, ${points * mostScale}px)` as unknown as number;
}
