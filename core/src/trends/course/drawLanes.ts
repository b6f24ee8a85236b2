import type { Lane } from '../chart';
import type { Band } from '../key';
import { CHART_TEXT_SIZE, fitText, tenths, textWidth, type ChartLabel, type Frame } from '../shapes';
import { byClaimToRoom, daysOfLane } from './lanes';
import { FLAT_HEIGHT, LaneShapes, type DrawnStep } from './laneShapes';
import { extentOf, LEAST_SPAN, meet, Rows, type Extent } from './packing';

const HEADING_HEIGHT = 16;
const HEADING_LINE = 13;
const STEPS_HEIGHT = 20;
const LANE_GAP = 4;
const MOST_OVERVIEW_ROWS = 5;

type Amount = Pick<DrawnStep, 'left' | 'right' | 'top' | 'label'>;

/** The latest amount first, then the largest, then those that held longest, wherever there is room. */
function amountLabels(steps: Amount[], frame: Frame, unit: string): ChartLabel[] {
  const runs: Amount[] = [];
  for (const step of steps.sort((a, b) => a.left - b.left)) {
    const run = runs.at(-1);
    if (run?.label === step.label && step.left - run.right < 12) run.right = Math.max(run.right, step.right);
    else runs.push({ ...step });
  }
  const widest = [...runs].sort((a, b) => b.right - b.left - (a.right - a.left));
  const [largest] = [...widest].sort((a, b) => a.top - b.top);
  const placed: (Extent & { label: ChartLabel })[] = [];
  for (const run of new Set([runs.at(-1), largest, ...widest])) {
    if (!run) continue;
    const text = unit && run.label.endsWith(` ${unit}`) ? (run.label.split(' ')[0] ?? '') : run.label;
    const half = textWidth(text) / 2;
    const x = tenths(
      Math.min(Math.max((run.left + run.right) / 2, frame.left + half), frame.right + 3 - half),
    );
    const extent = { left: x - half - 2, right: x + half + 2 };
    if (placed.some((other) => meet(extent, other))) continue;
    const top = steps.reduce(
      (least, step) => (meet(extent, step) ? Math.min(least, step.top) : least),
      run.top,
    );
    // Lifted far by a taller neighbour, it would be read as that one's amount.
    if (run.top - top > 5 && placed.length > 0) continue;
    placed.push({ ...extent, label: { text, x, y: tenths(top - 3), ink: 'text', anchor: 'middle' } });
  }
  return placed.map(({ label }) => label);
}

function onlyValue(values: (string | undefined)[]): string {
  return new Set(values).size === 1 ? (values[0] ?? '') : '';
}

/** A long name takes the scale's margin too, and then sends its amount to a second line, before it is cut. */
function headingLabels(name: string, amount: string, frame: Frame, top: number): ChartLabel[] {
  const whole = amount ? `${name}, ${amount}` : name;
  const lines = amount && textWidth(whole) > frame.right ? [name, amount] : [whole];
  const x = tenths(Math.max(0, Math.min(frame.left, frame.right - Math.max(...lines.map(textWidth)))));
  return lines.map((line, index) => ({
    text: fitText(line, frame.right),
    x,
    y: top + CHART_TEXT_SIZE + index * HEADING_LINE,
    ink: 'text',
    anchor: 'start',
    strong: true,
  }));
}

/** Each medicine under its name. An amount that never changes, or else a shared unit, is said once, in the heading. */
export function drawLanes(lanes: Lane[], frame: Frame, top: number): Band {
  const shapes = new LaneShapes(frame);
  const labels: ChartLabel[] = [];
  let [tracks, y] = ['', top];
  for (const lane of lanes) {
    const measured = lane.bars.filter(({ amount }) => amount);
    const given = lane.marks.filter(({ state, label }) => state === 'taken' && label !== 'Dose');
    const isAllKnown = lane.bars.every(({ state }) => state !== 'recalled');
    const amount = isAllKnown ? onlyValue([...measured, ...given].map(({ label }) => label)) : '';
    const unit = onlyValue(measured.map((bar) => bar.unit));
    const hasSteps = measured.length > 0 && !amount;
    const hasFigures = hasSteps || (given.length > 0 && !amount);
    const height = hasSteps ? STEPS_HEIGHT : FLAT_HEIGHT;
    const heading = headingLabels(lane.label, amount || unit, frame, y);
    labels.push(...heading);
    y += (heading.length - 1) * HEADING_LINE;
    const floor = y + HEADING_HEIGHT + (hasFigures ? CHART_TEXT_SIZE : 0) + height;
    const steps = shapes.addLane(lane, floor, height).filter((step) => step.amount);

    if (hasFigures) {
      const singles = given.map(({ day, label }) => ({
        ...extentOf({ from: day, to: day }, frame, 0),
        top: floor - FLAT_HEIGHT,
        label,
      }));
      labels.push(...amountLabels([...steps, ...singles], frame, unit));
    }
    tracks += `M${frame.left} ${floor}H${frame.right}`;
    y = floor + LANE_GAP;
  }
  const { paths, key } = shapes.finish();
  return { height: y - top, paths: [{ d: tracks, ink: 'grid', strokeWidth: 1 }, ...paths], labels, key };
}

/** For an overview: no amounts or doses not taken, and medicines share rows. */
export function drawPackedLanes(lanes: Lane[], frame: Frame, top: number): Band & { leftOut: string[] } {
  const shapes = new LaneShapes(frame);
  const rows = new Rows(frame, top, MOST_OVERVIEW_ROWS);
  const leftOut: string[] = [];
  let tracks = '';
  for (const lane of byClaimToRoom(lanes)) {
    const { left, right } = extentOf(daysOfLane(lane), frame, LEAST_SPAN);
    const extent = { left: left - 2, right: right + 2 };
    const name = fitText(lane.label, (frame.right - frame.left) / 2);
    const y = rows.place(extent, name);
    if (y === undefined) leftOut.push(lane.label);
    else {
      const marks = lane.marks.filter(({ state }) => state !== 'missed' && state !== 'skipped');
      shapes.addLane({ ...lane, marks }, y + FLAT_HEIGHT / 2, FLAT_HEIGHT);
      // Ties a medicine's courses to its name.
      tracks += `M${left} ${y}H${right}`;
    }
  }
  const { paths, key } = shapes.finish();
  paths.unshift({ d: tracks, ink: 'period', strokeWidth: 1 });
  return { paths, key, height: rows.height, labels: rows.labels, leftOut };
}
