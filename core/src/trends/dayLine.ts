// The line of something rated once a day, which people log on some days and not on others.
import { kindMark, type Kind } from '../entries';
import { daysApart, type Plotted } from './chart';
import { tenths, type ChartPath } from './shapes';

/** Across more unrecorded days than this, the line is dotted. */
const LONGEST_JOIN = 6;
const LONE_SPREAD_WIDTH = 4;

function runsOf(plotted: Plotted[]): Plotted[][] {
  const runs: Plotted[][] = [];
  plotted.forEach((point, index) => {
    const before = plotted[index - 1];
    if (before && daysApart(before, point) <= LONGEST_JOIN) runs.at(-1)!.push(point);
    else runs.push([point]);
  });
  return runs;
}

function through(points: { x: number; y: number }[]): string {
  return points.length < 2 ? '' : `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function spreadOf(run: Plotted[], y: (value: number) => number): string {
  if (run.every(({ spread }) => spread?.[0] === spread?.[1])) return '';
  const points =
    run.length > 1
      ? run
      : [-0.5, 0.5].map((side) => ({ ...run[0]!, x: tenths(run[0]!.x + side * LONE_SPREAD_WIDTH) }));
  const edge = (side: 0 | 1): { x: number; y: number }[] =>
    points.map(({ x, value, spread }) => ({ x, y: y(spread?.[side] ?? value) }));
  return `${through([...edge(1), ...edge(0).reverse()])}z`;
}

export function dayLinePaths(plotted: Plotted[], ink: Kind, y: (value: number) => number): ChartPath[] {
  const runs = runsOf(plotted);
  const marks = runs.flatMap((run) => {
    const room = run.length <= 3 ? Infinity : (run.at(-1)!.x - run[0]!.x) / (run.length - 1);
    // Marks that touch would only thicken the line.
    return room < 4.5 ? [] : run.map((point) => kindMark(ink, point.x, point.y, room >= 12 ? 4.5 : 2.8));
  });
  const gaps = runs.slice(1).map((run, index) => through([runs[index]!.at(-1)!, run[0]!]));
  return [
    { d: runs.map((run) => spreadOf(run, y)).join(''), ink: 'spread' },
    { d: gaps.join(''), ink, strokeWidth: 1.4, dash: '1 4' },
    { d: runs.map(through).join(''), ink, strokeWidth: 1.6 },
    { d: marks.join(''), ink },
  ];
}
