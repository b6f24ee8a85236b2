export type Scheme = 'dark' | 'light';

const fills = {
  gold: '#D4A843',
  goldDeep: '#B8922F',
  done: '#4CAF50',
  danger: '#E57373',
  /** For text on any of the fills above: white there falls under a contrast of 3:1. */
  onFill: '#10153A',
};

const dark = {
  ...fills,
  page: '#0D0F1A',
  card: '#1A1D2E',
  raised: '#222639',
  text: '#FFFFFF',
  quiet: '#B8B8B8',
  goldText: '#E8C468',
  doneText: '#66BB6A',
  dangerText: '#FF9C9C',
  goldWash: 'rgba(212, 168, 67, 0.14)',
  doneWash: 'rgba(76, 175, 80, 0.14)',
  dangerWash: 'rgba(229, 115, 115, 0.14)',
  hairline: 'rgba(255, 255, 255, 0.08)',
  cardEdge: 'rgba(212, 168, 67, 0.08)',
  outline: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(5, 6, 12, 0.76)',
};

export type Colors = typeof dark;

const light: Colors = {
  ...fills,
  page: '#F5F5F7',
  card: '#FFFFFF',
  raised: '#EAEAEF',
  text: '#1E2761',
  quiet: '#666666',
  goldText: '#7A5C0E',
  doneText: '#2E7D32',
  dangerText: '#C62828',
  goldWash: 'rgba(212, 168, 67, 0.16)',
  doneWash: 'rgba(76, 175, 80, 0.08)',
  dangerWash: 'rgba(229, 115, 115, 0.1)',
  hairline: 'rgba(0, 0, 0, 0.08)',
  cardEdge: 'rgba(0, 0, 0, 0.08)',
  outline: 'rgba(30, 39, 97, 0.24)',
  scrim: 'rgba(13, 15, 26, 0.55)',
};

export const PALETTES: Record<Scheme, Colors> = { dark, light };
