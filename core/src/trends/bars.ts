import { daysApart, type Plotted } from './chart';
import { box, type ChartPath, type Frame, type Ink } from './shapes';

const WIDEST_BAR = 28;
const RING = 7;

/** A ring, or one long ring for days too close to have one each. It is open, so that no printer makes it a bar. */
export function clearMark(firstX: number, lastX: number, y: number): ChartPath {
  const d = box(firstX - RING / 2, y - RING / 2, lastX - firstX + RING, RING, RING);
  return { d, ink: 'text', strokeWidth: 1.2 };
}

function clearMarks(plotted: Plotted[], bottom: number): ChartPath[] {
  const runs: [first: Plotted, last: Plotted][] = [];
  for (const point of plotted.filter(({ isClear }) => isClear)) {
    const run = runs.at(-1);
    if (run && daysApart(run[1], point) === 0 && point.x - run[1].x < RING + 2) run[1] = point;
    else runs.push([point, point]);
  }
  const marks = runs.map(([first, last]) => clearMark(first.x, last.x, bottom));
  return marks.slice(0, 1).map((mark) => ({ ...mark, d: marks.map(({ d }) => d).join('') }));
}

export function barPaths(plotted: Plotted[], ink: Ink, frame: Frame, bottom: number): ChartPath[] {
  let bars = '';
  // Bars thinner than a point share a column, which takes the tallest.
  const columns = new Map<number, number>();
  for (const { at, days = 1, value, x, y } of plotted) {
    if (value === 0) continue;
    const [start, end] = [frame.x(at - days / 2), frame.x(at + days / 2)];
    const height = Math.max(bottom - y, 1);
    if (end - start < 1.4) {
      columns.set(Math.floor(x), Math.max(columns.get(Math.floor(x)) ?? 0, height));
      continue;
    }
    const width = Math.min((end - start) * 0.75, WIDEST_BAR);
    bars += box((start + end - width) / 2, bottom - height, width, height, width < 6 ? 0 : 2);
  }
  for (const [x, height] of columns) bars += box(x, bottom - height, 1, height, 0);
  return [{ d: bars, ink }, ...clearMarks(plotted, bottom)];
}
