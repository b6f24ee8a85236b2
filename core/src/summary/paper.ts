import { escape } from 'html-escaper';
import { KIND_LOOKS, kindColors } from '../entries';
import { CHART_TEXT_SIZE, type Ink } from '../trends';

/** In points. */
export const PAPERS = {
  A4: { width: 595, height: 842, margin: 36 },
  Letter: { width: 612, height: 792, margin: 36 },
};
export type Paper = keyof typeof PAPERS;

/** Chosen to stay apart on a black-and-white printer. */
export const PAPER_INKS: Record<Ink, string> = {
  ...kindColors('light'),
  grid: '#E4E5EC',
  quiet: '#5A5D6B',
  text: '#1E2761',
  data: '#B08824',
  spread: `${KIND_LOOKS.wellbeing.light}30`,
  period: '#CDD2EA',
};

const { grid, quiet, text, data } = PAPER_INKS;

const FOOTER = `font: 7.5pt Helvetica, Roboto, Arial, sans-serif; color: ${quiet};`;

/** Every character as an escape, so that no name can end the string or the style element. */
function cssString(words: string): string {
  return `"${[...words].map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join('')}"`;
}

/** The name goes at the foot of each page, since pages get separated. A renderer without margin boxes leaves the foot blank. */
export function paperStyle(name: string): string {
  return `
@page {
  size: A4;
  margin: ${PAPERS.A4.margin}pt;
  @bottom-left { content: ${cssString(name)}; ${FOOTER} }
  @bottom-right { content: counter(page) " of " counter(pages); ${FOOTER} }
}
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; color: #1B1D29; background: #FFF; font: 8.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; }
p, h1, h2, dl, dd { margin: 0; }
h1, h2, dt, .kind { color: ${text}; }
h2, dt, .kind { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.09em; text-transform: uppercase; }
h1 { font-size: 20pt; line-height: 1.2; overflow-wrap: anywhere; }
h2 { margin: 14pt 0 4pt; font-size: 8.5pt; break-after: avoid; }
header { padding-bottom: 7pt; border-bottom: 1.5pt solid ${data}; }
.kind { color: #7A5C0E; }
.who { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; margin: 2pt 0 3pt; }
.range { font-size: 11pt; font-weight: 700; color: ${text}; white-space: nowrap; }
.caveat { margin-top: 8pt; padding: 5pt 9pt; border: 1pt solid ${text}; font-weight: 700; }
.quiet, dt, th { color: ${quiet}; }
dl { display: flex; gap: 7pt; margin-top: 10pt; }
dl div { flex: 0 1 25%; box-sizing: border-box; padding: 7pt 4pt 7pt 9pt; border-radius: 6pt; background: #F4F5F9; }
dd { font-size: 7.5pt; }
dd b { font-size: 20pt; line-height: 1.25; color: ${text}; }
.caption { margin-bottom: 4pt; font-size: 7.5pt; break-after: avoid; }
.chart, tr { break-inside: avoid; }
svg { display: block; width: 100%; height: auto; font-size: ${CHART_TEXT_SIZE}px; }
table { width: 100%; border-collapse: collapse; }
th { padding: 2pt 9pt 2pt 0; border-bottom: 0.75pt solid ${quiet}; font-size: 7.5pt; text-align: left; white-space: nowrap; }
th.heading { padding: 0; border: 0; font-weight: 400; white-space: normal; }
td { padding: 1.5pt 9pt 1.5pt 0; border-bottom: 0.5pt solid ${grid}; vertical-align: top; white-space: pre-line; }
td.short { white-space: pre; }
td.long { min-width: 70pt; overflow-wrap: anywhere; }
td:first-child::first-line { font-weight: 600; color: ${text}; }
`;
}

interface PaperDocument {
  title: string;
  paper: Paper;
  style: string;
  /** HTML, with its text already escaped. */
  body: string;
}

/** A static page that loads nothing. Its fonts are those that `layout/text` measures. */
export function paperDocument({ title, paper, style, body }: PaperDocument): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escape(title)}</title>
<style>
@page { size: ${paper}; margin: ${PAPERS[paper].margin}pt; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; color: #1B1D29; background: #FFF; font-family: Helvetica, Roboto, Arial, sans-serif; }
p, h1, h2, dl, dd { margin: 0; }
${style}</style>
</head>
<body>
${body}
</body>
</html>`;
}
