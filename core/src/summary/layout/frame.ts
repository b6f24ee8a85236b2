// The room that a page's header and footer leave for its bands.
import { PAPERS, type Paper } from '../paper';
import { BAND_GAP, FONTS, GUTTER, HEADER_PADDING, RANGE_WIDTH } from './metrics';
import { heightOf, widthOf, type Font } from './text';

export interface Fact {
  lead: string;
  detail: string;
}

export interface SummaryHeader {
  title: string;
  name: string;
  range: string;
  facts: Fact[];
  splenectomy?: string;
  caveat?: string;
  provenance: string;
}

export interface Room {
  width: number;
  height: number;
}

/** For a renderer that rounds lines up. */
const SLACK = 14;

export function roomOn(paper: Paper): Room {
  const { width, height, margin } = PAPERS[paper];
  return { width: width - 2 * margin, height: height - 2 * margin - SLACK };
}

export function nameFont(name: string, width: number): Font {
  return widthOf(name, FONTS.name) > width - RANGE_WIDTH ? FONTS.longName : FONTS.name;
}

export function headerHeight({ name, facts, splenectomy, caveat }: SummaryHeader, width: number): number {
  const factWidths = [
    ...facts.map(({ lead, detail }) => widthOf(lead, FONTS.fact) + widthOf(`, ${detail}`, FONTS.body)),
    ...(splenectomy ? [widthOf(splenectomy, FONTS.fact)] : []),
  ];
  const factLines = Math.ceil(factWidths.reduce((total, own) => total + own + GUTTER, 0) / width);
  return (
    Math.max(heightOf(name, width - RANGE_WIDTH, nameFont(name, width)), FONTS.name.line) +
    factLines * FONTS.fact.line +
    HEADER_PADDING +
    (caveat ? BAND_GAP + heightOf(caveat, width - GUTTER, FONTS.strong) : 0)
  );
}

export function footerHeight(paragraphs: (string | undefined)[], width: number): number {
  return paragraphs.reduce((height, text) => height + heightOf(text, width, FONTS.small), BAND_GAP);
}
