// Places things on the time axis in rows, each with its name beside it.
import { dayNumber, type DayRange } from '../../time';
import { box, tenths, textWidth, type ChartLabel, type Frame } from '../shapes';

export interface Extent {
  left: number;
  right: number;
}

export const ROW_HEIGHT = 14;
const LABEL_GAP = 3;
const SPAN_HEIGHT = 6;
export const LEAST_SPAN = 5;

/** Days too few to be seen are widened around their middle. */
export function extentOf({ from, to }: DayRange, frame: Frame, leastWidth: number): Extent {
  const [left, right] = [frame.x(dayNumber(from)), frame.x(dayNumber(to) + 1)];
  const lack = Math.max(leastWidth - (right - left), 0) / 2;
  return { left: tenths(left - lack), right: tenths(right + lack) };
}

/** The box of days that are known only roughly. */
export function spanBox({ left, right }: Extent, y: number): string {
  return box(left, y - SPAN_HEIGHT / 2, right - left, SPAN_HEIGHT, 0);
}

export function meet(a: Extent, b: Extent): boolean {
  return a.left < b.right && b.left < a.right;
}

/** Keeps one of the things of a sort that fall within `distance`, so that the width bounds their number. */
export function onePerPlace<T>(
  things: T[],
  distance: number,
  placeOf: (thing: T) => (number | string)[],
): T[] {
  const keyOf = (thing: T): string =>
    placeOf(thing)
      .map((part) => (typeof part === 'number' ? Math.round(part / distance) : part))
      .join();
  return [...new Map(things.map((thing) => [keyOf(thing), thing])).values()];
}

export class Rows {
  readonly labels: ChartLabel[] = [];
  private readonly taken: Extent[][] = [];

  constructor(
    private readonly frame: Frame,
    private readonly top: number,
    private readonly most: number,
  ) {}

  get height(): number {
    return this.taken.length * ROW_HEIGHT;
  }

  /** The middle of the first row with room for the thing and its name. The name keeps clear of `others` if it can. */
  place({ left, right }: Extent, text: string, others: Extent[] = []): number | undefined {
    const width = text ? textWidth(text) + LABEL_GAP : 0;
    const sides = [
      { left: left - 2, right: right + width, x: right + LABEL_GAP, anchor: 'start' as const },
      // Well clear of its left-hand neighbour, whose name it would otherwise seem to be.
      { left: left - width - 8, right: right + 2, x: left - LABEL_GAP, anchor: 'end' as const },
    ].filter((side) => !text || (side.anchor === 'start' ? side.right <= this.frame.right : side.left >= 0));
    if (sides.length === 0) return this.placeUnderName({ left, right }, text);
    const covered = (side: Extent): number => others.filter((other) => meet(side, other)).length;
    sides.sort((a, b) => covered(a) - covered(b));
    for (let row = 0; row < this.most; row++) {
      const side = sides.find((each) => !this.taken[row]?.some((other) => meet(each, other)));
      if (!side) continue;
      (this.taken[row] ??= []).push(side);
      const y = this.top + (row + 0.5) * ROW_HEIGHT;
      if (text) this.labels.push({ text, x: tenths(side.x), y: y + 4, ink: 'text', anchor: side.anchor });
      return y;
    }
    return undefined;
  }

  /** For a thing too long to have its name beside it. It takes two new rows. */
  private placeUnderName(extent: Extent, text: string): number | undefined {
    if (this.taken.length + 2 > this.most) return undefined;
    const { left } = extent;
    this.taken.push([{ left, right: left + textWidth(text) + LABEL_GAP }], [extent]);
    const y = this.top + this.height - ROW_HEIGHT / 2;
    this.labels.push({ text, x: tenths(left + 2), y: y - 8, ink: 'text', anchor: 'start' });
    return y;
  }
}
