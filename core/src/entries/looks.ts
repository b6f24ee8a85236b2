import type { EntryCollection } from './timeline';

/** Whatever has a look of its own in the Diary or on a chart. */
export type Kind = EntryCollection | 'activity';

// Relative path commands from the centre of a box 20 across. There are no arcs, so every number scales.
const OUTLINES = {
  circle: 'm0 -10c5.5 0 10 4.5 10 10s-4.5 10 -10 10s-10 -4.5 -10 -10s4.5 -10 10 -10z',
  square: 'm-6 -9h12q3 0 3 3v12q0 3 -3 3h-12q-3 0 -3 -3v-12q0 -3 3 -3z',
  hexagon: 'm-5 -9h10l5 9l-5 9h-10l-5 -9z',
  drop: 'm0 -11c4 4 8.5 7 8.5 12.5c0 5 -4 8.5 -8.5 8.5s-8.5 -3.5 -8.5 -8.5c0 -5.5 4.5 -8.5 8.5 -12.5z',
  pentagon: 'm0 -10.5l10 7.5l-3.8 12h-12.4l-3.8 -12z',
  diamond: 'm0 -11l11 11l-11 11l-11 -11z',
  arch: 'm-9 9v-9.5c0 -5 4 -9 9 -9s9 4 9 9v9.5z',
  banner: 'm-8 -9.5h16v20l-8 -4l-8 4z',
  capsule: 'm-3 -7.5h6c10 0 10 15 0 15h-6c-10 0 -10 -15 0 -15z',
};

interface KindLook {
  dark: string;
  /** On paper too. */
  light: string;
  shape: keyof typeof OUTLINES;
}

/** A look says what an entry is, and never how good or bad. */
// prettier-ignore
export const KIND_LOOKS: Record<Kind, KindLook> = {
  platelets:    { dark: '#E8C468', light: '#8F6C12', shape: 'circle' },
  bruises:      { dark: '#B79CF0', light: '#6F45BA', shape: 'square' },
  petechiae:    { dark: '#FFA866', light: '#B45309', shape: 'hexagon' },
  bleeds:       { dark: '#F78FB3', light: '#C2185B', shape: 'drop' },
  wellbeing:    { dark: '#4DD0C8', light: '#00797A', shape: 'pentagon' },
  doses:        { dark: '#64B5F6', light: '#1565C0', shape: 'diamond' },
  appointments: { dark: '#C9B1A7', light: '#7B5C50', shape: 'arch' },
  events:       { dark: '#C0C8D8', light: '#4A5878', shape: 'banner' },
  activity:     { dark: '#97A3EE', light: '#4A59B5', shape: 'capsule' },
};

export function kindColors(scheme: 'dark' | 'light'): Record<Kind, string> {
  const colors = Object.entries(KIND_LOOKS).map(([kind, look]) => [kind, look[scheme]]);
  return Object.fromEntries(colors) as Record<Kind, string>;
}

/** The kind's shape around a point, as an SVG path. Pointed shapes reach a tenth beyond `radius`. */
export function kindMark(kind: Kind, x: number, y: number, radius: number): string {
  const scaled = (length: string): string => String(Math.round(+length * radius * 10) / 100);
  return `M${x} ${y}${OUTLINES[KIND_LOOKS[kind].shape].replace(/[\d.]+/g, scaled)}`;
}
