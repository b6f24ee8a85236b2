// Nothing lies under the lowest count, over the highest or right of the latest, so those three always have room.
import { compareCounts, formatCount } from '../../records';
import type { Plotted, Point } from '../chart';
import { tenths, textWidth, type ChartLabel, type Frame } from '../shapes';

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** From a count to the baseline of a label under it. */
export const LABEL_DROP = 16;
const LABEL_LIFT = 8;
const LABEL_GAP = 7;
const LEAN = 8;

/** What the latest count's label needs to its right. */
export function roomForLatest(latest: Point): number {
  return LABEL_GAP + textWidth(formatCount(latest)) + 3;
}

export function boxOf({ text, x, y, anchor }: ChartLabel): Box {
  const left = anchor === 'start' ? x : x - textWidth(text) / 2;
  return { left: left - 2, right: left + textWidth(text) + 2, top: y - 10, bottom: y + 1 };
}

function touch(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/** Whether a count's mark, or the line that leads to it, runs through the box. */
function crosses(box: Box, to: Plotted, from = to): boolean {
  if (touch(box, { left: to.x - 4, right: to.x + 4, top: to.y - 4, bottom: to.y + 4 })) return true;
  const [left, right] = [Math.max(from.x, box.left), Math.min(to.x, box.right)];
  if (left >= right) return false;
  const ends = [left, right].map((x) => from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x));
  return touch(box, { left, right, top: Math.min(...ends), bottom: Math.max(...ends) });
}

/** The lowest, latest and highest counts, then each of `others` that has a free place above `floor`. */
export function countLabels(
  plotted: Plotted[],
  others: Plotted[],
  frame: Frame,
  floor: number,
): ChartLabel[] {
  const latest = plotted.at(-1);
  if (!latest) return [];
  const lowest = plotted.reduce((least, each) => (compareCounts(each, least) <= 0 ? each : least));
  const highest = plotted.reduce((most, each) => (compareCounts(each, most) >= 0 ? each : most));
  const centred = (point: Plotted, drop: number, text = formatCount(point)): ChartLabel => {
    const half = textWidth(text) / 2;
    const x = tenths(Math.min(Math.max(point.x, frame.left + half), frame.right - half));
    return { text, x, y: tenths(point.y + drop), ink: 'text', anchor: 'middle' };
  };

  const labels: ChartLabel[] = [
    { ...centred(latest, 4), x: tenths(latest.x + LABEL_GAP), anchor: 'start', strong: true },
  ];
  if (plotted.length > 1)
    labels.push({ ...centred(lowest, LABEL_DROP, `Lowest ${formatCount(lowest)}`), strong: true });
  if (highest !== latest) labels.push(centred(highest, -LABEL_LIFT));

  const isFree = (label: ChartLabel): boolean => {
    const box = boxOf(label);
    return (
      box.bottom < floor &&
      !labels.some((other) => touch(box, boxOf(other))) &&
      !plotted.some((point, at) => crosses(box, point, plotted[at - 1]))
    );
  };
  for (const point of [...others].sort(compareCounts)) {
    if ([lowest, highest, latest].includes(point)) continue;
    // On a slope, the label leans away from the line that climbs past it.
    const label = [-LABEL_LIFT, LABEL_DROP]
      .flatMap((drop) => [0, -LEAN, LEAN].map((lean) => centred({ ...point, x: point.x + lean }, drop)))
      .find(isFree);
    if (label) labels.push(label);
  }
  return labels;
}
