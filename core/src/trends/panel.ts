import { formatCount } from '../records';
import { valueTicks } from './axes';
import type { Panel, Point } from './chart';
import {
  CHART_TEXT_SIZE,
  box,
  dot,
  tenths,
  textWidth,
  type ChartLabel,
  type ChartPath,
  type Frame,
  type Shapes,
} from './shapes';

interface Plotted extends Point {
  x: number;
  y: number;
}

const WIDEST_BAR = 28;
const ROOM_FOR_A_VALUE = 1.1;

function ticksOf({ ticks, points, reference = 0, style }: Panel): number[] {
  if (ticks) return ticks;
  const highest = points.reduce((most, { value }) => Math.max(most, value), reference);
  if (style === 'readings') return valueTicks(Math.max(highest * ROOM_FOR_A_VALUE, 10), 6);
  return valueTicks(highest, 2);
}

function formatTick(value: number): string {
  return value >= 10_000 || (value >= 1000 && value % 500 === 0) ? `${value / 1000}k` : String(value);
}

/** The mean distance from one point to the next. */
function spacingOf(plotted: Plotted[]): number {
  return plotted.length < 2
    ? Infinity
    : ((plotted.at(-1)?.x ?? 0) - (plotted[0]?.x ?? 0)) / (plotted.length - 1);
}

function barPaths({ barDays = 1 }: Panel, plotted: Plotted[], frame: Frame, bottom: number): ChartPath[] {
  const bars = plotted.map(({ at, value, y }) => {
    if (value === 0) return '';
    const [start, end] = [frame.x(at - barDays / 2), frame.x(at + barDays / 2)];
    // Gaps between very thin bars would only shimmer.
    const width = end - start < 2 ? Math.max(end - start, 0.4) : Math.min((end - start) * 0.7, WIDEST_BAR);
    const height = Math.max(bottom - y, 1);
    return box((start + end - width) / 2, bottom - height, width, height, width < 6 ? 0 : 2);
  });
  return [{ d: bars.join(''), ink: 'data' }];
}

/** Points down from a limit such as <5, where a dot would claim an exact count. */
function limitMark(x: number, y: number): string {
  return `M${tenths(x - 4)} ${tenths(y - 3)}h8l-4 7z`;
}

function linePaths({ style }: Panel, plotted: Plotted[], frame: Frame, bottom: number): ChartPath[] {
  const [first, last] = [plotted[0], plotted[plotted.length - 1]];
  if (!first || !last) return [];
  const joined = (a?: Plotted, b?: Plotted): boolean =>
    !!a && !!b && (style === 'readings' || b.at - a.at <= 1);
  const room = style === 'days' ? frame.x(first.at + 0.5) - frame.x(first.at - 0.5) : spacingOf(plotted);
  const radius = room >= 12 ? 3.5 : room >= 5 ? 2.2 : 1.2;
  const dotEach = room >= (style === 'days' ? 5 : 2);

  let line = '';
  let dots = '';
  let limits = '';
  plotted.forEach((point, index) => {
    const continues = joined(plotted[index - 1], point);
    const isAlone = !continues && !joined(point, plotted[index + 1]);
    if (!isAlone) line += `${continues ? 'L' : 'M'}${point.x} ${point.y}`;
    if (point.below) limits += limitMark(point.x, point.y);
    else if (isAlone || dotEach) dots += dot(point.x, point.y, radius);
  });
  return [
    { d: style === 'readings' && line ? `${line}V${bottom}H${first.x}z` : '', ink: 'wash' },
    { d: line, ink: 'data', strokeWidth: room >= 5 ? 2 : room >= 2 ? 1.4 : 0.8 },
    { d: dots, ink: 'data' },
    { d: limits, ink: 'text' },
  ];
}

/** Each count beside its dot, or only the highest where they crowd. A dip's goes underneath. */
function valueLabels(plotted: Plotted[], frame: Frame, bottom: number, referenceY: number): ChartLabel[] {
  const isCrowded = spacingOf(plotted) < 20;
  const highest = plotted.reduce((most, { value }) => Math.max(most, value), 0);
  const labels: ChartLabel[] = [];
  plotted.forEach(({ value, below, x, y }, index) => {
    if (isCrowded && value < highest) return;
    const [before, after] = [plotted[index - 1]?.y ?? y, plotted[index + 1]?.y ?? y];
    const isStruck = (baseline: number): boolean => referenceY > baseline - 11 && referenceY < baseline + 2;
    const fitsBelow = y + 18 < bottom && !isStruck(y + 16);
    const isDip = Math.max(before, after) <= y && Math.min(before, after) < y && fitsBelow;
    const above = isStruck(y - 8) ? referenceY - 3 : y - 8;
    // On a slope, the label leans away from the line that climbs past it.
    const lean = isDip ? 0 : Number(before < y - 12) - Number(after < y - 12);
    const text = formatCount({ value, below });
    const half = textWidth(text) / 2;
    const label: ChartLabel = {
      text,
      x: tenths(Math.min(Math.max(x + lean * half, frame.left + half), frame.right - half)),
      y: isDip ? y + 16 : above,
      ink: 'text',
      anchor: 'middle',
      strong: true,
    };
    const collides = labels.some(
      (other) =>
        Math.abs(other.x - label.x) < half + textWidth(other.text) / 2 + 2 &&
        Math.abs(other.y - label.y) < CHART_TEXT_SIZE,
    );
    if (!collides) labels.push(label);
  });
  return labels;
}

/** The panel's heading goes just above `top`. */
export function drawPanel(panel: Panel, frame: Frame, top: number): Shapes {
  const { left, right } = frame;
  const bottom = top + panel.height;
  const ticks = ticksOf(panel);
  const [lowest = 0, highest = 1] = [ticks[0], ticks[ticks.length - 1]];
  const y = (value: number): number =>
    tenths(bottom - ((value - lowest) / (highest - lowest)) * panel.height);
  const plotted = panel.points.map(({ at, value, below }) => ({
    at,
    value,
    below,
    x: tenths(frame.x(at)),
    y: y(value),
  }));

  const paths: ChartPath[] = [
    { d: ticks.map((tick) => `M${left} ${y(tick)}H${right}`).join(''), ink: 'grid', strokeWidth: 1 },
    ...(panel.style === 'bars' ? barPaths : linePaths)(panel, plotted, frame, bottom),
  ];
  const labels: ChartLabel[] = [
    { text: panel.label, x: left, y: top - 9, ink: 'text', anchor: 'start', strong: true },
    ...ticks.map((tick): ChartLabel => ({
      text: formatTick(tick),
      x: left - 6,
      y: y(tick) + 4,
      ink: 'quiet',
      anchor: 'end',
    })),
  ];
  if (panel.style === 'readings')
    labels.push(...valueLabels(plotted, frame, bottom, y(panel.reference ?? 0)));
  if (plotted.some(({ below }) => below)) {
    const x = tenths(left + textWidth(panel.label) + 14);
    paths.push({ d: limitMark(x, top - 13), ink: 'text' });
    labels.push({ text: 'Less than', x: x + 8, y: top - 9, ink: 'quiet', anchor: 'start' });
  }
  if (panel.reference !== undefined) {
    // Named in a key above the plot, where no count can run through the words.
    const text = `Reference ${panel.reference}`;
    const key = `M${tenths(right - textWidth(text) - 17)} ${top - 13}h18`;
    paths.push({
      d: `M${left} ${y(panel.reference)}H${right}${key}`,
      ink: 'quiet',
      strokeWidth: 1,
      dash: '4 3',
    });
    labels.push({ text, x: right, y: top - 9, ink: 'quiet', anchor: 'end' });
  }
  return { paths, labels };
}
