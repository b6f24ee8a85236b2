// The two things that a chart is drawn with. The screen and the paper each give the inks their colours.
import type { Kind } from '../entries';

export type Ink = Kind | 'grid' | 'quiet' | 'text' | 'data' | 'spread' | 'period';

export interface ChartPath {
  d: string;
  ink: Ink;
  /** Without one, the path is filled. Strokes have round ends and joins. */
  strokeWidth?: number;
  dash?: string;
}

export interface ChartLabel {
  text: string;
  x: number;
  y: number;
  ink: Ink;
  anchor: 'start' | 'middle' | 'end';
  strong?: boolean;
}

export interface Shapes {
  paths: ChartPath[];
  labels: ChartLabel[];
}

/** The time axis that every part of one chart shares. */
export interface Frame {
  left: number;
  right: number;
  /** Positions outside the range land on its edge. */
  x(at: number): number;
}

export const CHART_TEXT_SIZE = 11;
const CHARACTER_WIDTH = CHART_TEXT_SIZE * 0.6;

/** An estimate on the generous side: neither renderer can measure text before it draws. */
export function textWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

export function fitText(text: string, width: number): string {
  if (textWidth(text) <= width) return text;
  return `${[...text].slice(0, Math.floor(width / CHARACTER_WIDTH) - 1).join('')}…`;
}

export function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export function dot(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${tenths(x - radius)} ${y}${half} ${radius * 2} 0${half} ${-radius * 2} 0z`;
}

export function box(x: number, y: number, width: number, height: number, corner: number): string {
  const r = tenths(Math.min(corner, width / 2, height / 2));
  const [w, h] = [tenths(width - 2 * r), tenths(height - 2 * r)];
  const start = `M${tenths(x + r)} ${tenths(y)}`;
  if (r === 0) return `${start}h${w}v${h}h${-w}z`;
  const turn = `a${r} ${r} 0 0 1`;
  return `${start}h${w}${turn} ${r} ${r}v${h}${turn} ${-r} ${r}h${-w}${turn} ${-r} ${-r}v${-h}${turn} ${r} ${-r}z`;
}
