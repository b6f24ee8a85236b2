// The summary's pages. Every piece of text passes through `escape`.
import { escape } from 'html-escaper';
import type { ChartLabel, ChartPath } from '../trends';
import type { PlacedBlock } from './layout/fill';
import { CHART_SCALE } from './layout/metrics';
import type { Figure, PrintedDrawing, SummaryBlock, SummaryTable } from './layout/part';
import type { Summary } from './model';
import type { SummaryPage } from './pages';
import { PAPER_INKS, paperDocument } from './paper';
import { summaryStyle } from './style';

function paragraph(className: string, words: string | undefined): string {
  return words ? `<p class="${className}">${escape(words)}</p>` : '';
}

function points(length: number): string {
  return `${length.toFixed(1)}pt`;
}

function pathSvg({ d, ink, strokeWidth, dash }: ChartPath): string {
  if (!strokeWidth) return `<path d="${d}" fill="${PAPER_INKS[ink]}"/>`;
  const dashes = dash ? ` stroke-dasharray="${dash}"` : '';
  return `<path d="${d}" fill="none" stroke="${PAPER_INKS[ink]}" stroke-width="${strokeWidth}"${dashes}/>`;
}

function labelSvg({ text, x, y, ink, anchor, strong }: ChartLabel): string {
  const weight = strong ? 600 : 400;
  return `<text x="${x}" y="${y}" fill="${PAPER_INKS[ink]}" text-anchor="${anchor}" font-weight="${weight}">${escape(text)}</text>`;
}

function chartSvg({ width, top, paths, labels, ...drawing }: PrintedDrawing, title: string): string {
  const height = drawing.height - top;
  const size = `width="${points(width * CHART_SCALE)}" height="${points(height * CHART_SCALE)}" viewBox="0 ${top} ${width} ${height}"`;
  return [
    `<svg ${size} role="img" aria-label="${escape(title)}" stroke-linecap="round" stroke-linejoin="round">`,
    ...paths.map(pathSvg),
    ...labels.map(labelSvg),
    '</svg>',
  ].join('');
}

/** The title is part of the table's head, which is repeated on each sheet that the table runs on to. */
function tableHtml({ columns, rows, widths, strong }: SummaryTable, title: string): string {
  const starts = columns.map((_, column) => (strong.includes(column) ? '<td class="strong">' : '<td>'));
  const headings = columns.map((heading) => `<th>${escape(heading)}</th>`).join('');
  return [
    '<table>',
    ...widths.map((width) => `<col style="width: ${points(width)}">`),
    `<thead><tr><th class="heading" colspan="${columns.length}">${title}</th></tr>`,
    columns.some(Boolean) ? `<tr>${headings}</tr>` : '',
    '</thead><tbody>',
    rows
      .map((row) => `<tr>${row.map((cell, column) => `${starts[column]}${escape(cell)}</td>`).join('')}</tr>`)
      .join(''),
    '</tbody></table>',
  ].join('');
}

function figureHtml({ label, value, unit, detail }: Figure): string {
  return `<div><dt>${escape(label)}</dt><dd><b>${escape(value)}</b> <span class="unit">${escape(unit)}</span></dd><dd>${escape(detail)}</dd></div>`;
}

function blockHtml(block: SummaryBlock): string {
  const aside = paragraph('aside', 'chart' in block ? block.drawing.heading : block.aside);
  const title = block.title && `<div class="title"><h2>${escape(block.title)}</h2>${aside}</div>`;
  const caption = paragraph('caption', block.caption);
  if ('figures' in block) return `${title}<dl>${block.figures.map(figureHtml).join('')}</dl>`;
  if ('chart' in block)
    return `<div class="chart">${title}${chartSvg(block.drawing, block.title)}${caption}</div>`;
  if (block.table.rows.length === 0) return title + paragraph('none', block.caption);
  return tableHtml(block.table, title) + caption + (title ? '' : aside);
}

function bandHtml(blocks: PlacedBlock[]): string {
  const sections = blocks.map(
    (block) => `<section style="width: ${points(block.width)}">${blockHtml(block)}</section>`,
  );
  return `<div class="band${blocks.length > 1 ? ' pair' : ''}">${sections.join('')}</div>`;
}

function headerHtml({ title, name, range, facts, splenectomy, caveat }: Summary): string {
  return `<header>
<div class="who"><h1>${escape(name)}</h1><div class="range">${paragraph('kind', title)}<p>${escape(range)}</p></div></div>
<div class="facts">
${facts.map(({ lead, detail }) => `<p><b>${escape(lead)}</b>, ${escape(detail)}</p>`).join('\n')}
${splenectomy ? `<p class="splenectomy"><b>${escape(splenectomy)}</b></p>` : ''}
</div>
</header>
${paragraph('caveat', caveat)}`;
}

function pageHtml(summary: Summary, { label, bands, foot }: SummaryPage, isFirst: boolean): string {
  const running = `<header class="who">${paragraph('running', `${label} · ${summary.name}`)}${paragraph('range', summary.range)}</header>`;
  return `<article>
${isFirst ? headerHtml(summary) : running}
${bands.map(bandHtml).join('\n')}
${foot ? `<footer>${paragraph('onward', foot)}${isFirst ? paragraph('provenance', summary.provenance) : ''}</footer>` : ''}
</article>`;
}

export function summaryHtml(summary: Summary): string {
  const { fileName, name, paper, pages } = summary;
  const body = pages.map((page, index) => pageHtml(summary, page, index === 0)).join('\n');
  return paperDocument({ title: fileName, paper, style: summaryStyle(name, paper), body });
}
