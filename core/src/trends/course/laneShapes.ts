// The shapes in the medicines' lanes, gathered into one path for each look.
import { kindMark } from '../../entries';
import { dayNumber } from '../../time';
import type { Lane, LaneBar, LaneMark } from '../chart';
import type { Band, KeyEntry } from '../key';
import { box, dot, tenths, type ChartPath, type Frame } from '../shapes';
import { extentOf, LEAST_SPAN, onePerPlace, spanBox, type Extent } from './packing';

export type DrawnStep = LaneBar & Extent & { top: number };

interface Look extends Omit<ChartPath, 'd'> {
  text?: string;
  /** Its mark, or its sample for the key. */
  at: (x: number, y: number) => string;
}

const diamond = (x: number, y: number): string => kindMark('doses', x, y, 4.2);

// prettier-ignore
const LOOKS = {
  step:        { ink: 'period', text: 'Doses taken', at: (x, y) => box(x - 6, y - 4, 12, 8, 0) },
  stepTop:     { ink: 'doses', strokeWidth: 1.4, at: (x, y) => `M${x - 6} ${y - 4}h12` },
  planned:     { ink: 'doses', strokeWidth: 1, dash: '1.5 2.5', text: 'Planned, no log', at: (x, y) => `M${x - 6} ${y + 4}v-8h12v8` },
  recalled:    { ink: 'doses', text: 'Past treatment', at: (x, y) => spanBox({ left: x - 6, right: x + 6 }, y) },
  taken:       { ink: 'doses', text: 'Single dose', at: diamond },
  notLogged:   { ink: 'doses', strokeWidth: 1, text: 'Not logged', at: diamond },
  beforeDiary: { ink: 'quiet', text: 'Before this diary', at: (x, y) => dot(x, y, 3.5) },
  skipped:     { ink: 'text', strokeWidth: 1.5, text: 'Skipped', at: (x, y) => `M${tenths(x - 2)} ${y + 4}l4 -8` },
  missed:      { ink: 'text', strokeWidth: 1.5, text: 'Missed', at: (x, y) => `M${tenths(x - 3)} ${y - 3}l6 6m0 -6l-6 6` },
} satisfies Record<string, Look>;

type LookName = keyof typeof LOOKS;

export const FLAT_HEIGHT = 8;
const LEAST_HEIGHT = 2;
/** Where a day is narrower, the daily doses not taken would bury the lane. The table still has them. */
const DAY_WIDTH_FOR_MARKS = 2;

/** Each is as high as its share of the lane's largest amount. Steps that the eye could not part are one. */
function drawnSteps({ bars }: Lane, frame: Frame, floor: number, height: number): DrawnStep[] {
  const largest = new Map<string | undefined, number>();
  for (const { unit, amount = 0 } of bars) largest.set(unit, Math.max(largest.get(unit) ?? 0, amount));
  const steps: DrawnStep[] = [];
  const latest: Partial<Record<LaneBar['state'], DrawnStep>> = {};
  const hasTaken = bars.some(({ state }) => state === 'taken');
  for (const bar of bars) {
    const exact = extentOf(bar, frame, 0);
    if (bar.state === 'recalled' || (bar.state === 'planned' && hasTaken && exact.right - exact.left < 1))
      continue;
    const { left, right } = extentOf(bar, frame, 1);
    const rise = bar.amount ? (bar.amount / (largest.get(bar.unit) ?? 1)) * height : 0;
    const top = tenths(floor - Math.max(rise, LEAST_HEIGHT));
    const before = latest[bar.state];
    if (before?.label === bar.label && left - before.right < 1) before.right = Math.max(before.right, right);
    else if (before && right - before.left < 2)
      Object.assign(before, top < before.top && { ...bar, top }, { right });
    else steps.push((latest[bar.state] = { ...bar, left, right, top }));
  }
  return steps;
}

export class LaneShapes {
  private readonly drawn: Partial<Record<LookName, string>> = {};

  constructor(private readonly frame: Frame) {}

  private add(look: LookName, d: string): void {
    this.drawn[look] = (this.drawn[look] ?? '') + d;
  }

  /** Draws the lane standing on `floor`, and gives its steps for labelling. */
  addLane(lane: Lane, floor: number, height: number): DrawnStep[] {
    const { frame } = this;
    const middle = floor - FLAT_HEIGHT / 2;
    const steps = drawnSteps(lane, frame, floor, height);
    for (const { state, left, right, top } of steps) {
      if (state === 'planned') this.add('planned', `M${left} ${floor}V${top}H${right}V${floor}`);
      else {
        this.add('step', box(left, top, right - left, floor - top, 0));
        this.add('stepTop', `M${left} ${top}H${right}`);
      }
    }
    for (const bar of lane.bars)
      if (bar.state === 'recalled') this.add('recalled', spanBox(extentOf(bar, frame, LEAST_SPAN), middle));

    const xOf = ({ day }: LaneMark, part = 0.5): number => frame.x(dayNumber(day) + part);
    const marks = lane.marks.filter(
      (mark) => !mark.isDaily || xOf(mark, 1) - xOf(mark, 0) >= DAY_WIDTH_FOR_MARKS,
    );
    for (const mark of onePerPlace(marks, 2, (each) => [xOf(each), each.state]))
      this.add(mark.state, LOOKS[mark.state].at(tenths(xOf(mark)), middle));
    return steps;
  }

  finish(): Pick<Band, 'paths' | 'key'> {
    const paths: ChartPath[] = [];
    const key: KeyEntry[] = [];
    for (const [name, { text, at, ...style }] of Object.entries<Look>(LOOKS)) {
      const d = this.drawn[name as LookName];
      if (d) paths.push({ ...style, d });
      if (d && text) key.push({ text, sample: (x, y) => ({ ...style, d: at(x, y) }) });
    }
    return { paths, key };
  }
}
