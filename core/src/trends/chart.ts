// What a chart says, before it has a size. Positions are day numbers, with a fraction for the time of day.
import { formatDay, type DayRange } from '../time';

export interface Table {
  columns: string[];
  rows: string[][];
}

export interface Point {
  at: number;
  value: number;
  /** The true value lies somewhere under this one. */
  below?: boolean;
}

export interface Panel {
  label: string;
  /** Oldest first. */
  points: Point[];
  /** `readings` are all joined, `days` are joined only to the next day, and `bars` stand alone. */
  style: 'readings' | 'days' | 'bars';
  /** How many days a bar covers. */
  barDays?: number;
  /** A fixed scale. Without one it runs from 0 to a round number above the highest value. */
  ticks?: number[];
  reference?: number;
  height: number;
}

/** One medicine's row under the platelet chart. */
export interface Lane {
  label: string;
  bars: (DayRange & { label: string })[];
  /** Days of infusions and as-needed doses. Only an infusion is marked without a log. */
  marks: { day: string; state: 'taken' | 'notLogged' | 'beforeDiary'; label: string }[];
}

export interface Chart {
  title: string;
  range: DayRange;
  panels: Panel[];
  lanes: Lane[];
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

export function withoutEmptyColumns({ columns, rows }: Table): Table {
  const isUsed = columns.map((_, index) => rows.some((row) => row[index]));
  const used = (cells: string[]): string[] => cells.filter((_, index) => isUsed[index]);
  return { columns: used(columns), rows: rows.map(used) };
}
