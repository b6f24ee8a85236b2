// In points. The layout counts with these and the style sheet is written from them, so the two cannot disagree.
import type { Font } from './text';

export const FONTS = {
  name: { size: 20, line: 24, bold: true },
  longName: { size: 10, line: 12, bold: true },
  fact: { size: 10, line: 15, bold: true },
  body: { size: 8.5, line: 10.5 },
  strong: { size: 8.5, line: 10.5, bold: true },
  small: { size: 7, line: 9 },
} satisfies Record<string, Font>;

/** Above each band of a page. */
export const BAND_GAP = 9;
export const GUTTER = 15;
/** A block's title with its rule. */
export const TITLE_HEIGHT = 13.5;
/** Above and below a row's text together, with its hairline. */
export const ROW_PADDING = 2.25;
export const CELL_GAP = 6;
export const FIGURE_HEIGHT = 42;
/** Points to one unit of a chart's drawing. */
export const CHART_SCALE = 0.64;
/** Beside the name. */
export const RANGE_WIDTH = 160;
/** Under the header's text, with its rule. */
export const HEADER_PADDING = 6;
