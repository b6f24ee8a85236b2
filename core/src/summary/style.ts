import { CHART_TEXT_SIZE } from '../trends';
import { nameFont, roomOn } from './layout/frame';
import {
  BAND_GAP,
  CELL_GAP,
  FIGURE_HEIGHT,
  FONTS,
  GUTTER,
  HEADER_PADDING,
  RANGE_WIDTH,
  ROW_PADDING,
  TITLE_HEIGHT,
} from './layout/metrics';
import type { Font } from './layout/text';
import { PAPER_INKS, type Paper } from './paper';

const { grid, quiet, text, data } = PAPER_INKS;

/** One pixel, since a thinner border is rounded up to it. */
const RULE = 0.75;
const MARGIN_TEXT = `font: 7pt Helvetica, Roboto, Arial, sans-serif; color: ${quiet};`;
const LONGEST_NAME_IN_MARGIN = 80;

function type({ size, line, bold }: Font): string {
  return `font-size: ${size}pt; line-height: ${line}pt; font-weight: ${bold ? 700 : 400};`;
}

/** Every character as an escape, so that no name can end the string or the style element. */
function cssString(characters: string[]): string {
  return `"${characters.map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join('')}"`;
}

/**
 * The body has a fixed width because WebKit, left alone, prints a fifteenth larger, and shrinks a page only to fit its
 * width. A renderer without margin boxes leaves out the name and number at the foot of each sheet.
 */
export function summaryStyle(name: string, paper: Paper): string {
  const { width } = roomOn(paper);
  return `
@page {
  @bottom-left { content: ${cssString([...name].slice(0, LONGEST_NAME_IN_MARGIN))}; ${MARGIN_TEXT} }
  @bottom-right { content: counter(page) " of " counter(pages); white-space: nowrap; ${MARGIN_TEXT} }
}
* { box-sizing: border-box; }
body { width: ${width}pt; ${type(FONTS.body)} overflow-wrap: anywhere; }
article + article { break-before: page; page-break-before: always; }
h1, h2, b, .strong { color: ${text}; }
header { padding-bottom: ${HEADER_PADDING - 2 * RULE}pt; border-bottom: ${2 * RULE}pt solid ${data}; }
.who { display: flex; justify-content: space-between; }
h1 { ${type(nameFont(name, width))} }
.range { flex: 0 0 ${RANGE_WIDTH}pt; text-align: right; white-space: nowrap; color: ${text}; ${type(FONTS.fact)} }
.kind { ${type(FONTS.small)} letter-spacing: 0.09em; text-transform: uppercase; color: ${quiet}; }
.running { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; color: ${text}; ${type(FONTS.fact)} }
.facts { display: flex; flex-wrap: wrap; column-gap: ${GUTTER}pt; }
.facts p { height: ${FONTS.fact.line}pt; white-space: nowrap; }
.facts b { ${type(FONTS.fact)} }
.splenectomy { margin-left: auto; position: relative; top: 1pt; padding: 0 6pt; border-radius: 3pt; box-shadow: inset 0 0 0 1.2pt ${text}; }
.caveat { margin-top: ${BAND_GAP}pt; padding-left: 6pt; border-left: 3pt solid ${text}; ${type(FONTS.strong)} }
.band { margin-top: ${BAND_GAP}pt; }
.pair { display: flex; justify-content: space-between; }
.title { display: flex; justify-content: space-between; height: ${TITLE_HEIGHT}pt; border-bottom: ${RULE}pt solid ${text}; white-space: nowrap; }
h2 { font-size: 8pt; line-height: 12pt; letter-spacing: 0.06em; text-transform: uppercase; }
.chart .title { justify-content: flex-start; column-gap: ${CELL_GAP}pt; }
.aside { font-size: ${FONTS.small.size}pt; line-height: 12pt; font-weight: 700; }
.caption, .none { padding-top: ${ROW_PADDING}pt; }
.caption, th, dt, .unit, footer { ${type(FONTS.small)} color: ${quiet}; }
dl div { height: ${FIGURE_HEIGHT}pt; padding-top: 3pt; white-space: nowrap; }
dd b { font-size: 18pt; line-height: 18pt; }
svg { display: block; font-size: ${CHART_TEXT_SIZE}px; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr, .chart { break-inside: avoid; }
th, td { padding: ${(ROW_PADDING - RULE) / 2}pt ${CELL_GAP}pt; padding-left: 0; border-bottom: ${RULE}pt solid ${grid}; text-align: left; vertical-align: top; white-space: pre-line; }
th.heading { padding: 0; border: 0; color: inherit; }
tbody tr:last-child td { border-bottom-color: transparent; }
.strong { font-weight: 700; }
footer { margin-top: ${BAND_GAP}pt; }
.onward { color: #1B1D29; }
`;
}
