// What a chart says, before it has a size. Positions are day numbers, with a fraction for the time of day.
import type { Kind } from '../entries';
import { formatDay, type DayRange } from '../time';

export interface Table {
  columns: string[];
  rows: string[][];
  /** The lines that go under a row's cells, worked out only for the rows that are shown. */
  details?: (row: number) => string[];
}

export interface Point {
  at: number;
  value: number;
  /** The true value lies somewhere under this one. */
  below?: boolean;
  /** How many days it stands for, around `at`. Without it, one. */
  days?: number;
  /** The lowest and the highest of the values that it averages. */
  spread?: [low: number, high: number];
  /** The user said that there was nothing, which is not the same as no entry. */
  isClear?: boolean;
}

export interface Plotted extends Point {
  x: number;
  y: number;
}

/** The number of days that lie between two points and belong to neither. */
export function daysApart(earlier: Point, later: Point): number {
  return later.at - earlier.at - ((earlier.days ?? 1) + (later.days ?? 1)) / 2;
}

export type CountScale = 'linear' | 'log';

export interface Panel {
  label: string;
  /** Oldest first. */
  points: Point[];
  /** `readings` are platelet counts, `days` are joined by dots across a long gap, and `bars` stand alone. */
  style: 'readings' | 'days' | 'bars';
  ink?: Kind;
  /** With 7, the time axis is marked on Mondays. */
  barDays?: number;
  /** A fixed scale. Without one it runs from 0 to a round number above the highest value. */
  ticks?: number[];
  /** Words in place of the ticks' numbers. */
  tickNames?: string[];
  reference?: number;
  scale?: CountScale;
  height: number;
}

export interface LaneBar extends DayRange {
  /** `planned` has no log, and `recalled` is a past treatment. */
  state: 'taken' | 'planned' | 'recalled';
  label: string;
  /** Of one dose, and the largest where the plan varies it. */
  amount?: number;
  unit?: string;
  /** In words, where they were given less exactly than by day. */
  dates?: string;
}

/** An infusion or an as-needed dose, or any dose that was not taken. Only an infusion is marked without a log. */
export interface LaneMark {
  day: string;
  state: 'taken' | 'missed' | 'skipped' | 'notLogged' | 'beforeDiary';
  label: string;
  isDaily?: boolean;
}

/** One medicine's row under the platelet chart. */
export interface Lane {
  /** The same for every course of the medicine. */
  id: string;
  label: string;
  /** From `medicineRank`. */
  rank: number;
  /** Oldest first. */
  bars: LaneBar[];
  marks: LaneMark[];
}

/** A bleed or an event on the platelet chart's time axis. */
export interface Happening extends DayRange {
  kind: 'bleeds' | 'events';
  /** The partial date on which it began. */
  when: string;
  /** Known only by month or year. */
  isVague?: boolean;
  /** Short, for beside its mark. */
  label: string;
  /** In full, for the readout and the table. */
  words: string;
}

export interface Chart {
  title: string;
  range: DayRange;
  panels: Panel[];
  lanes: Lane[];
  /** The medicines for which there was no room. */
  lanesLeftOut?: string[];
  happenings?: Happening[];
  overview?: boolean;
  /** How to read it, for under the drawing. */
  note?: string;
  table: Table;
  /** The position of each row of the table, so that a tap can find its row. */
  rowsAt: number[];
}

/** `12,480` */
export function formatThousands(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 Mar 2027 to 31 Mar 2027` */
export function formatRange({ from, to }: DayRange): string {
  return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
}

export function withoutEmptyColumns({ columns, rows, details }: Table): Table {
  const isUsed = columns.map((_, index) => rows.some((row) => row[index]));
  const used = (cells: string[]): string[] => cells.filter((_, index) => isUsed[index]);
  return { columns: used(columns), rows: rows.map(used), details };
}
