import { valueTicks } from '../axes';
import type { CountScale } from '../chart';

/** A log scale has no 0, so under this count it runs on in a straight line. */
export const LOG_FROM = 10;
/** From the finest. */
const LOG_TICKS = [
  [0, 10, 20, 50, 100, 200, 500, 1000, 2000],
  [0, 10, 30, 100, 300, 1000],
  [0, 20, 200, 2000],
];
const TICK_ROOM = 12;
const ROOM_FOR_A_LABEL = 11;

/** Log where the highest count would press the lowest into the bottom eighth of a linear scale. */
export function scaleFor(counts: readonly { value: number }[]): CountScale {
  const highest = counts.reduce((most, { value }) => Math.max(most, value), 0);
  return highest > 100 && counts.some(({ value }) => value * 8 < highest) ? 'log' : 'linear';
}

function logOf(value: number): number {
  return value <= LOG_FROM ? value / LOG_FROM : 1 + Math.log(value / LOG_FROM);
}

interface CountAxis {
  ticks: number[];
  /** How far above 0 a count stands. */
  rise(value: number): number;
}

export function countAxis(scale: CountScale, highest: number, height: number): CountAxis {
  const stretch = scale === 'log' ? logOf : Number;
  const most = Math.max(highest, LOG_FROM);
  const rise = (value: number): number => (stretch(value) / stretch(most)) * (height - ROOM_FOR_A_LABEL);
  const choices = scale === 'log' ? LOG_TICKS : [6, 3, 2].map((steps) => valueTicks(most, steps));
  const ticks = choices.find((values) =>
    values.slice(1).every((value, at) => rise(value) - rise(values[at] ?? 0) >= TICK_ROOM),
  );
  return { ticks: (ticks ?? [0, most]).filter((tick) => rise(tick) <= height), rise };
}
