// Lays a chart out at a width. The screen and the paper both draw exactly what this returns.
import { dayNumber } from '../time';
import { timeTicks } from './axes';
import type { Chart, Lane } from './chart';
import { drawPanel } from './panel';
import { box, dot, fitText, tenths, textWidth, type ChartLabel, type Frame, type Shapes } from './shapes';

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
const LANE_HEIGHT = 38;
const BAR_HEIGHT = 16;

function frameOf({ range }: Chart, width: number): Frame {
  const [left, right] = [SCALE_WIDTH, width - EDGE];
  const first = dayNumber(range.from);
  const days = dayNumber(range.to) + 1 - first;
  return { left, right, x: (at) => left + Math.min(Math.max((at - first) / days, 0), 1) * (right - left) };
}

/** A bar too short for its unit can leave it to the lane's heading, if all the bars have the same one. */
function sharedUnit({ bars }: Lane): string | undefined {
  const [unit, ...others] = new Set(bars.map(({ label }) => /^[\d.–]+ (.+)$/.exec(label)?.[1]));
  return others.length === 0 ? unit : undefined;
}

function drawLanes(lanes: Lane[], frame: Frame, top: number): Shapes {
  const labels: ChartLabel[] = [];
  let tracks = '';
  let bars = '';
  const marks = { taken: '', notLogged: '', beforeDiary: '' };
  lanes.forEach((lane, index) => {
    const y = top + (index + 1) * LANE_HEIGHT - BAR_HEIGHT - 2;
    const unit = sharedUnit(lane);
    let headingUnit = '';
    tracks += `M${frame.left} ${y + BAR_HEIGHT / 2}H${frame.right}`;
    for (const bar of lane.bars) {
      const x = frame.x(dayNumber(bar.from));
      // A hairline short, so that a change of amount shows as a joint.
      const width = Math.max(frame.x(dayNumber(bar.to) + 1) - x - 1, 1);
      bars += box(x, y, width, BAR_HEIGHT, width < 6 ? 0 : 3);
      const amount = unit ? bar.label.slice(0, -unit.length - 1) : bar.label;
      const fitting = [bar.label, amount].find((words) => textWidth(words) + 2 <= width);
      if (fitting && fitting !== bar.label) headingUnit = `, ${unit}`;
      if (fitting)
        labels.push({ text: fitting, x: tenths(x + width / 2), y: y + 12, ink: 'text', anchor: 'middle' });
    }
    // A long name gives way, since the bars' figures mean nothing without their unit.
    const text = fitText(lane.label, frame.right - frame.left - textWidth(headingUnit)) + headingUnit;
    labels.push({ text, x: frame.left, y: y - 5, ink: 'text', anchor: 'start', strong: true });
    for (const { day, state } of lane.marks) {
      const x = tenths(frame.x(dayNumber(day) + 0.5));
      marks[state] +=
        state === 'beforeDiary' ? dot(x, y + BAR_HEIGHT / 2, 3.5) : `M${x} ${y + 2}l4 6l-4 6l-4 -6z`;
    }
  });
  return {
    paths: [
      { d: tracks, ink: 'grid', strokeWidth: 1 },
      { d: bars, ink: 'period' },
      { d: marks.taken, ink: 'text' },
      { d: marks.notLogged, ink: 'quiet', strokeWidth: 1 },
      { d: marks.beforeDiary, ink: 'quiet' },
    ],
    labels,
  };
}

function drawTimeAxis(chart: Chart, frame: Frame, plots: [top: number, bottom: number][]): Shapes {
  const byWeek = chart.panels.some(({ barDays }) => barDays === 7);
  const ticks = timeTicks(chart.range, (frame.right - frame.left) / TICK_ROOM, byWeek).map(
    ({ at, label }) => ({
      x: tenths(frame.x(at)),
      label,
    }),
  );
  const y = (plots[plots.length - 1]?.[1] ?? 0) + 16;
  const lines = ticks.flatMap(({ x }) => plots.map(([top, bottom]) => `M${x} ${top}V${bottom + 3}`));
  return {
    paths: [{ d: lines.join(''), ink: 'grid', strokeWidth: 1 }],
    labels: ticks.map(({ x, label }) => ({
      text: label,
      x: Math.min(x, frame.right + EDGE - textWidth(label) / 2),
      y,
      ink: 'quiet',
      anchor: 'middle',
    })),
  };
}

export function drawChart(chart: Chart, width: number): Drawing {
  const frame = frameOf(chart, width);
  const plots: [top: number, bottom: number][] = [];
  let bottom = -PANEL_GAP;
  const panels = chart.panels.map((panel) => {
    const top = bottom + PANEL_GAP + HEADING_HEIGHT;
    bottom = top + panel.height;
    plots.push([top, bottom]);
    return drawPanel(panel, frame, top);
  });
  const lanesTop = Math.max(bottom, 0) + AXIS_HEIGHT;
  const parts = [drawTimeAxis(chart, frame, plots), ...panels, drawLanes(chart.lanes, frame, lanesTop)];
  return {
    width,
    height: lanesTop + chart.lanes.length * LANE_HEIGHT,
    plotTop: HEADING_HEIGHT,
    plotBottom: bottom,
    paths: parts.flatMap(({ paths }) => paths).filter(({ d }) => d !== ''),
    labels: parts.flatMap(({ labels }) => labels),
    rowsX: chart.rowsAt.map((at) => tenths(frame.x(at))),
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
