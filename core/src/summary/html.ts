// The summary's pages. They are static, load nothing, and every piece of text passes through `escape`.
import { escape } from 'html-escaper';
import { drawChart, type Chart, type ChartLabel, type ChartPath, type Table } from '../trends';
import type { Figure } from './figures';
import type { Summary, SummaryBlock } from './model';
import { PAPER_INKS, paperStyle } from './paper';

const CHART_WIDTH = 740;
const LONGEST_UNBROKEN_LINE = 24;

function pathSvg({ d, ink, strokeWidth, dash }: ChartPath): string {
  if (!strokeWidth) return `<path d="${d}" fill="${PAPER_INKS[ink]}"/>`;
  const dashes = dash ? ` stroke-dasharray="${dash}"` : '';
  return `<path d="${d}" fill="none" stroke="${PAPER_INKS[ink]}" stroke-width="${strokeWidth}"${dashes}/>`;
}

function labelSvg({ text, x, y, ink, anchor, strong }: ChartLabel): string {
  const weight = strong ? 600 : 400;
  return `<text x="${x}" y="${y}" fill="${PAPER_INKS[ink]}" text-anchor="${anchor}" font-weight="${weight}">${escape(text)}</text>`;
}

function chartSvg(chart: Chart): string {
  const { width, height, paths, labels } = drawChart(chart, CHART_WIDTH);
  return [
    `<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${escape(chart.title)}" stroke-linecap="round" stroke-linejoin="round">`,
    ...paths.map(pathSvg),
    ...labels.map(labelSvg),
    '</svg>',
  ].join('');
}

/** The heading is part of the table's head, which is repeated on each page that the table runs on to. */
function tableHtml({ columns, rows }: Table, heading: string): string {
  if (rows.length === 0) return heading;
  // Dates and amounts stay on one line, and whatever the user wrote at length wraps, even inside a word.
  const isLong = (cell = ''): boolean => cell.split('\n').some((line) => line.length > LONGEST_UNBROKEN_LINE);
  const starts = columns.map(
    (_, index) => `<td class="${rows.some((row) => isLong(row[index])) ? 'long' : 'short'}">`,
  );
  const head = columns.map((column) => `<th>${escape(column)}</th>`).join('');
  const body = rows.map(
    (row) => `<tr>${row.map((cell, index) => `${starts[index]}${escape(cell)}</td>`).join('')}</tr>`,
  );
  return `<table><thead><tr><th class="heading" colspan="${columns.length}">${heading}</th></tr><tr>${head}</tr></thead><tbody>${body.join('')}</tbody></table>`;
}

function blockHtml(block: SummaryBlock): string {
  const caption = block.caption ? `<p class="quiet caption">${escape(block.caption)}</p>` : '';
  const heading = `<h2>${escape(block.title)}</h2>${caption}`;
  return 'chart' in block
    ? `<section class="chart">${heading}${chartSvg(block.chart)}</section>`
    : `<section>${tableHtml(block.table, heading)}</section>`;
}

function figureHtml({ label, value, unit, detail }: Figure): string {
  return `<div><dt>${escape(label)}</dt><dd><b>${escape(value)}</b> <span class="quiet">${escape(unit)}</span></dd><dd>${escape(detail)}</dd></div>`;
}

export function summaryHtml(summary: Summary): string {
  const { fileName, title, name, range, provenance, caveat, figures, blocks } = summary;
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escape(fileName)}</title>
<style>${paperStyle(name)}</style>
</head>
<body>
<header>
<p class="kind">${escape(title)}</p>
<div class="who"><h1>${escape(name)}</h1><p class="range">${escape(range)}</p></div>
<p class="quiet">${escape(provenance)}</p>
</header>
${caveat ? `<p class="caveat">${escape(caveat)}</p>` : ''}
${figures.length > 0 ? `<dl>${figures.map(figureHtml).join('')}</dl>` : ''}
${blocks.map(blockHtml).join('\n')}
</body>
</html>`;
}
