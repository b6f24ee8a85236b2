import type { Chart, Drawing, Table } from '../../trends';

export interface Figure {
  label: string;
  value: string;
  unit: string;
  detail: string;
}

export interface SummaryTable extends Table {
  /** In points. */
  widths: number[];
  /** The columns set in bold. */
  strong: number[];
}

export interface PrintedDrawing extends Drawing {
  /** The unit and scale, moved up beside the title to save a line. */
  heading?: string;
  /** What lies above this is empty, and is not printed. */
  top: number;
}

export type SummaryBlock = {
  title: string;
  /** Beside the title, when the block holds only a part: `3 of 40, more on page 2`. */
  aside?: string;
  caption?: string;
} & ({ table: SummaryTable } | { chart: Chart; drawing: PrintedDrawing } | { figures: Figure[] });

/** A part at one of its sizes. */
export interface Sized {
  block?: SummaryBlock;
  height: number;
  /** What this size leaves out. */
  rest?: () => Part;
}

/** Something that a page can show less or more of. */
export interface Part {
  /** What it holds, for the line that says what is left out: `12 bleeds`. */
  contents: string;
  /** For each way in which it can grow, the rank of each step. A page gives its room to the lowest ranks first. */
  ranks: number[][];
  /** The appendix's tables of entries hold all of it. */
  isListed?: boolean;
  /** After so many steps in each way. Without them, nothing is left out. */
  at(width: number, steps?: number[]): Sized;
}

/** Page 2's own parts start at this rank. */
export const LATER = 4;
/** The rank of what takes only the room that nothing else wants. */
export const SPARE = 1000;
