export const FONTS = {
  regular: 'Inter_400Regular, system-ui, sans-serif',
  strong: 'Inter_600SemiBold, system-ui, sans-serif',
  icons: 'Ionicons',
};

/** In rem, to follow the browser's text setting. React Native's types know only numbers. */
export function typeSize(points: number): number {
  return `${points / 16}rem` as unknown as number;
}

export function pointsOf(size: number | string): number {
  return typeof size === 'string' ? parseFloat(size) * 16 : size;
}

export function textSize(points: number): number {
  return typeSize(points);
}
