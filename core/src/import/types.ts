import type { CountUnit } from '../numbers';

export type CountsQuestion = 'columns' | 'dateOrder' | 'unit';
export type DateOrder = 'dayFirst' | 'monthFirst';
export type { CountUnit };

export interface CountsAnswers {
  dateOrder?: DateOrder;
  /** For the counts whose unit the file leaves open. It never overrides a unit that the file states. */
  unit?: CountUnit;
  /** Places in the reading's `columns`. */
  columns?: { date: number; count: number };
}

export interface ImportedCount {
  date: string;
  /** `HH:mm` */
  time?: string;
  /** Such as `+01:00`, where the app's own file gives a zone other than the device's. */
  offset?: string;
  /** A whole number in ×10⁹/L. */
  value: number;
  below?: true;
  note?: string;
}

export interface SkippedRow {
  /** From 1, as a spreadsheet numbers it. */
  row: number;
  message: string;
}

/** A row's date and count as the file writes them. */
export interface ExampleRow {
  row: number;
  date: string;
  count: string;
}

export interface CountsReading {
  /** In the file's order, and empty while there are questions. */
  counts: ImportedCount[];
  /** The row of each count. */
  rows: number[];
  skipped: SkippedRow[];
  questions: CountsQuestion[];
  /** A row for each open question, with what each answer makes of it: a day, or a count such as `<5` in ×10⁹/L. */
  examples: {
    dateOrder?: ExampleRow & Record<DateOrder, string>;
    unit?: ExampleRow & Record<CountUnit, string>;
  };
  /** What the `columns` answer chooses from. */
  columns: { heading: string; example: string }[];
}

export interface ReadingOptions {
  /** Called with the share done, from 0 to 1. Reading waits for it, so a screen can draw, or throw to stop. */
  onProgress?: (share: number) => void | Promise<void>;
  /** Later dates are left out. The device's day unless given. */
  today?: string;
}

export interface Sheet {
  name: string;
  rows: string[][];
}

/** The whole file is refused. The message is for the user. */
export class UnreadableFileError extends Error {}
