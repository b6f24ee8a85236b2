import { escape } from 'html-escaper';
import { KIND_LOOKS, kindColors } from '../entries';
import type { Ink } from '../trends';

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
