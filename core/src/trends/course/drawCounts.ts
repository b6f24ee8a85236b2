import { groupBy } from '../../groupBy';
import { compareCounts } from '../../records';
import type { Panel, Plotted } from '../chart';
import type { Band, KeyEntry } from '../key';
import { dot, tenths, type ChartLabel, type ChartPath, type Frame } from '../shapes';
import { boxOf, countLabels, LABEL_DROP } from './countLabels';
import { countAxis, LOG_FROM } from './scale';

const LONGEST_JOINED_WEEKS = 6;
/** With less width than this for each count, only the lowest, highest and latest are labelled. */
const ROOM_TO_LABEL = 16;

const gapPath = (d: string): ChartPath => ({ d, ink: 'quiet', strokeWidth: 1.2, dash: '0.1 3.5' });
const referencePath = (d: string): ChartPath => ({ d, ink: 'quiet', strokeWidth: 1, dash: '4 3' });

/** Points down from a limit such as <5, where a dot would claim an exact count. */
function limitMark(x: number, y: number): string {
  return `M${tenths(x - 4)} ${tenths(y - 3)}h8l-4 7z`;
}

/** Of the counts that share a pixel's width, keeps the lowest, the lowest limit, the highest and the last. */
function thinned(plotted: Plotted[]): Set<Plotted | undefined> {
  const columns = groupBy(plotted, ({ x }) => String(Math.round(x)));
  return new Set(
    [...columns.values()].flatMap((column) => {
      const rising = [...column].sort(compareCounts);
      return [rising[0], rising.find(({ below }) => below), rising.at(-1), column.at(-1)];
    }),
  );
}

/** Moves a count left where the next one of its day would hide it. */
function setApart(plotted: Plotted[], distance: number): void {
  for (let at = plotted.length - 1; at > 0; at--) {
    const [earlier, later] = [plotted[at - 1], plotted[at]];
    if (!earlier || !later || Math.floor(earlier.at) !== Math.floor(later.at)) continue;
    if (Math.abs(later.x - earlier.x) < distance && Math.abs(later.y - earlier.y) < distance)
      earlier.x = tenths(later.x - distance);
  }
}

function traceOf(plotted: Plotted[], radius: number): Record<'line' | 'gaps' | 'dots' | 'limits', string> {
  const kept = thinned(plotted);
  const trace = { line: '', gaps: '', dots: '', limits: '' };
  let start = '';
  plotted.forEach((point, at) => {
    const { x, y } = point;
    const before = plotted[at - 1];
    const isJoined = before && Math.floor(point.at) - Math.floor(before.at) <= LONGEST_JOINED_WEEKS * 7;
    if (!isJoined) start = `M${x} ${y}`;
    if (before && !isJoined) trace.gaps += `M${before.x} ${before.y}L${x} ${y}`;
    if (!kept.has(point)) return;
    if (isJoined) [trace.line, start] = [`${trace.line}${start}L${x} ${y}`, ''];
    if (point.below) trace.limits += limitMark(x, y);
    else trace.dots += dot(x, y, point === plotted.at(-1) ? 3.5 : radius);
  });
  return trace;
}

/** A level line that breaks where it would strike a label. */
function lineAround(labels: ChartLabel[], { left, right }: Frame, y: number): string {
  const struck = labels.map(boxOf).filter(({ top, bottom }) => y >= top && y <= bottom + 1);
  let [d, from] = ['', left];
  for (const box of [...struck.sort((a, b) => a.left - b.left), { left: right, right }]) {
    if (Math.min(box.left, right) > from) d += `M${tenths(from)} ${y}H${tenths(Math.min(box.left, right))}`;
    from = Math.max(from, box.right);
  }
  return d;
}

/** The panel's heading goes just above `top`. */
export function drawCounts(panel: Panel, frame: Frame, top: number, isOverview = false): Band {
  const { points, height, reference = 0, scale = 'linear' } = panel;
  const { left, right } = frame;
  const highest = points.reduce((most, { value }) => Math.max(most, value), reference);
  const lowest = points.reduce((least, { value }) => Math.min(least, value), highest);
  // 0 is lifted off the floor as far as the lowest count's label needs.
  const lift = Math.max(LABEL_DROP + 3 - countAxis(scale, highest, height - LABEL_DROP).rise(lowest), 0);
  const axis = countAxis(scale, highest, height - lift);
  const y = (value: number): number => tenths(top + height - lift - axis.rise(value));
  const plotted = points.map(({ at, value, below }) => ({
    at,
    value,
    below,
    x: tenths(frame.x(at)),
    y: y(value),
  }));

  const room = (right - left) / points.length;
  const radius = room >= 12 && !isOverview ? 3.5 : room >= 4 ? 2.2 : 1.4;
  setApart(plotted, radius * 1.6);
  const { line, gaps, dots, limits } = traceOf(plotted, radius);
  const labels = countLabels(plotted, room >= ROOM_TO_LABEL && !isOverview ? plotted : [], frame, y(0));

  const key: KeyEntry[] = [
    { text: `Reference ${reference}`, sample: (x, level) => referencePath(`M${x - 6} ${level}h12`) },
  ];
  if (limits)
    key.push({ text: 'Less than', sample: (x, level) => ({ d: limitMark(x, level), ink: 'text' }) });
  if (gaps) {
    const text = `No count for over ${LONGEST_JOINED_WEEKS} weeks`;
    key.push({ text, sample: (x, level) => gapPath(`M${x - 6} ${level}h12`) });
  }
  const heading = scale === 'log' ? `${panel.label}, log scale above ${LOG_FROM}` : panel.label;
  return {
    height,
    key,
    paths: [
      {
        d: axis.ticks.map((tick) => lineAround(labels, frame, y(tick))).join(''),
        ink: 'grid',
        strokeWidth: 1,
      },
      referencePath(lineAround(labels, frame, y(reference))),
      gapPath(gaps),
      { d: line, ink: 'platelets', strokeWidth: room >= 5 && !isOverview ? 2 : room >= 1 ? 1.2 : 0.8 },
      { d: dots, ink: 'platelets' },
      { d: limits, ink: 'text' },
    ],
    labels: [
      { text: heading, x: left, y: top - 9, ink: 'text', anchor: 'start', strong: true },
      ...axis.ticks.map((tick): ChartLabel => ({
        text: String(tick),
        x: left - 5,
        y: y(tick) + 4,
        ink: 'quiet',
        anchor: 'end',
      })),
      ...labels,
    ],
  };
}
