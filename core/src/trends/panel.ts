import { valueTicks } from './axes';
import { barPaths, clearMark } from './bars';
import type { Panel } from './chart';
import { dayLinePaths } from './dayLine';
import { tenths, textWidth, type ChartLabel, type ChartPath, type Frame, type Shapes } from './shapes';

function formatTick(value: number): string {
  return value >= 10_000 || (value >= 1000 && value % 500 === 0) ? `${value / 1000}k` : String(value);
}

/** The panel's heading goes just above `top`. */
export function drawPanel(panel: Panel, frame: Frame, top: number): Shapes {
  const { points, ink = 'platelets' } = panel;
  const { left, right } = frame;
  const bottom = top + panel.height;
  const peak = points.reduce((most, { value }) => Math.max(most, value), 0);
  const ticks = panel.ticks ?? valueTicks(peak, 2);
  const [lowest = 0, highest = 1] = [ticks[0], ticks.at(-1)];
  const y = (value: number): number =>
    tenths(bottom - ((value - lowest) / (highest - lowest)) * panel.height);
  const plotted = points.map(({ at, days, value, spread, isClear }) => ({
    at,
    days,
    value,
    spread,
    isClear,
    x: tenths(frame.x(at)),
    y: y(value),
  }));

  const paths: ChartPath[] = [
    { d: ticks.map((tick) => `M${left} ${y(tick)}H${right}`).join(''), ink: 'grid', strokeWidth: 1 },
    ...(panel.style === 'bars' ? barPaths(plotted, ink, frame, bottom) : dayLinePaths(plotted, ink, y)),
  ];
  const labels: ChartLabel[] = [
    { text: panel.label, x: left, y: top - 9, ink: 'text', anchor: 'start', strong: true },
    ...ticks.map((tick, index): ChartLabel => ({
      text: panel.tickNames?.[index] ?? formatTick(tick),
      x: left - 4,
      y: y(tick) + 4,
      ink: 'quiet',
      anchor: 'end',
    })),
  ];
  if (points.some(({ isClear }) => isClear)) {
    // A week or a month has a ring even if only one of its days was marked.
    const text = points.some(({ days = 1 }) => days > 1) ? 'A clear day' : 'Marked clear';
    const x = tenths(right - textWidth(text));
    paths.push(clearMark(x, x, top - 13));
    labels.push({ text, x: right, y: top - 9, ink: 'quiet', anchor: 'end' });
  }
  return { paths, labels };
}
