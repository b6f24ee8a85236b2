// Lays a chart out at a width. The screen and the paper both draw exactly what this returns.
import { dayNumber } from '../time';
import { timeTicks } from './axes';
import type { Chart } from './chart';
import { roomForLatest } from './course/countLabels';
import { drawCounts } from './course/drawCounts';
import { drawHappenings } from './course/drawHappenings';
import { drawLanes, drawPackedLanes } from './course/drawLanes';
import { drawKey, type Band } from './key';
import { drawPanel } from './panel';
import { tenths, textWidth, type Frame, type Shapes } from './shapes';

export interface Drawing extends Shapes {
  width: number;
  height: number;
  plotTop: number;
  plotBottom: number;
  /** The x of each row of the chart's table. */
  rowsX: number[];
}

const SCALE_WIDTH = 34;
const EDGE = 4;
const HEADING_HEIGHT = 22;
const PANEL_GAP = 12;
const AXIS_HEIGHT = 22;
const TICK_ROOM = 46;

/** The time axis ends early enough for the latest count to have its label on its right. */
function frameOf({ range, panels }: Chart, width: number): Frame {
  const first = dayNumber(range.from);
  const days = dayNumber(range.to) + 1 - first;
  const share = (at: number): number => Math.min(Math.max((at - first) / days, 0), 1);
  const latest = panels.find(({ style }) => style === 'readings')?.points.at(-1);
  const left = SCALE_WIDTH;
  const longest = latest ? (width - left - roomForLatest(latest)) / share(latest.at) : Infinity;
  const right = Math.min(width - EDGE, Math.floor(left + longest));
  return { left, right, x: (at) => left + share(at) * (right - left) };
}

function drawTimeAxis(
  chart: Chart,
  frame: Frame,
  plots: [top: number, bottom: number][],
  top: number,
): Shapes {
  const byWeek = chart.panels.some(({ barDays }) => barDays === 7);
  const ticks = timeTicks(chart.range, (frame.right - frame.left) / TICK_ROOM, byWeek).map(
    ({ at, label }) => ({
      x: tenths(frame.x(at)),
      label,
    }),
  );
  const y = top + 16;
  // The last label is pushed in from the edge, and left out if it then meets the one before.
  const placed = ticks.map(({ x, label }) => ({
    text: label,
    x: Math.min(x, frame.right + EDGE - textWidth(label) / 2),
  }));
  const lines = ticks.flatMap(({ x }) =>
    plots.map(([from, to], index) => `M${x} ${from}V${(index < plots.length - 1 ? to : top) + 3}`),
  );
  return {
    paths: [{ d: lines.join(''), ink: 'grid', strokeWidth: 1 }],
    labels: placed
      .filter(({ text, x }, index) => {
        const before = placed[index - 1];
        return !before || x - before.x >= (textWidth(text) + textWidth(before.text)) / 2 + 2;
      })
      .map((label) => ({ ...label, y, ink: 'quiet', anchor: 'middle' })),
  };
}

export function drawChart(chart: Chart, width: number): Drawing {
  const { overview, happenings = [], lanes, lanesLeftOut = [] } = chart;
  const frame = frameOf(chart, width);
  const bands: Band[] = [];
  let y = 0;
  const add = (band: Band): void => {
    bands.push(band);
    y += band.height;
  };

  const plots = chart.panels.map((panel, index): [top: number, bottom: number] => {
    const { style, height } = panel;
    y += HEADING_HEIGHT + (index > 0 ? PANEL_GAP : 0);
    add(
      style === 'readings'
        ? drawCounts(panel, frame, y, overview)
        : { ...drawPanel(panel, frame, y), height },
    );
    return [y - height, y];
  });
  if (happenings.length > 0) y += EDGE;
  add(drawHappenings(happenings, 'bleeds', frame, y, overview ? 0 : 2));
  add(drawHappenings(happenings, 'events', frame, y, overview ? 2 : 3));
  const axis = drawTimeAxis(chart, frame, plots, y);
  y += AXIS_HEIGHT;

  const packed = overview ? drawPackedLanes(lanes, frame, y) : undefined;
  add(packed ?? drawLanes(lanes, frame, y));
  const plotBottom = lanes.length > 0 ? y : y - AXIS_HEIGHT;
  const leftOut = [...new Set([...lanesLeftOut, ...(packed?.leftOut ?? [])])];
  const key = bands.flatMap((band) => band.key ?? []);
  add(drawKey(leftOut.length > 0 ? [...key, { text: `Not drawn: ${leftOut.join(', ')}` }] : key, width, y));

  const parts = [axis, ...bands];
  return {
    width,
    height: y,
    plotTop: plots[0]?.[0] ?? 0,
    plotBottom,
    paths: parts.flatMap(({ paths }) => paths).filter(({ d }) => d !== ''),
    labels: parts.flatMap(({ labels }) => labels),
    rowsX: chart.rowsAt.map((at) => frame.x(at)),
  };
}

/** The row of the chart's table that lies nearest to a tap. */
export function nearestRow({ rowsX }: Drawing, x: number): number | undefined {
  let nearest: number | undefined;
  let least = Infinity;
  rowsX.forEach((rowX, row) => {
    if (Math.abs(rowX - x) > least) return;
    least = Math.abs(rowX - x);
    nearest = row;
  });
  return nearest;
}
