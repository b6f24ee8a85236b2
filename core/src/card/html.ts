// The card on one sheet, over a wallet card to cut out. Sizes are in points.
import { escape } from 'html-escaper';
import { MAY_BE_PARTIAL } from '../export/rows';
import { heightOf } from '../summary/layout/text';
import { PAPER_INKS, paperDocument, PAPERS, type Paper } from '../summary/paper';
import { fitFacts, fontOf, LINE_HEIGHT, runInLabel } from './fit';
import type { CardFact, CardLine, CardTopic, MedicalCard } from './types';

/** WebKit can print a page a fifteenth larger than it is, so the sheet is laid out that much smaller than the paper. */
const IOS_ENLARGEMENT = 16 / 15;
const LABEL_WIDTH = 132;
const SHEET_GAP = 1.1;
/** The title, the age, the condition and the rule under them. */
const HEADER_HEIGHT = 76;
/** The line that says who entered it, and the one over the wallet card. */
const CAPTIONS_HEIGHT = 42;
const CAPTION = fontOf(8, true);

/** Each side is a bank card, 85.6 by 54 mm. */
const WALLET = { width: 242.6, height: 153, padding: 8, gap: 0.25, headHeight: 40, footHeight: 10 };
const WALLET_FRONT: CardTopic[] = ['count', 'splenectomy', 'allergies', 'careTeam', 'emergencyContact'];

const { grid, quiet, text: navy, data: gold } = PAPER_INKS;

const STYLE = `
body { line-height: ${LINE_HEIGHT}; overflow-wrap: anywhere; }
main { display: flex; flex-direction: column; overflow: hidden; }
header { padding-bottom: 8pt; border-bottom: 1.5pt solid ${gold}; font-size: 12pt; }
h1, b { color: ${navy}; }
dt, .title { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
dt, .title, .quiet { color: ${quiet}; }
.condition { margin-top: 4pt; }
.condition b { font-size: 16pt; }
dl div { display: flex; align-items: baseline; padding: ${SHEET_GAP * 0.43}em 0; border-bottom: 0.5pt solid ${grid}; }
dt { flex: 0 0 ${LABEL_WIDTH}pt; line-height: 1; }
dd { min-width: 0; }
dd, .facts p { white-space: pre-line; }
.caption { margin-top: 5pt; font-size: ${CAPTION.size}pt; }
.cut { margin: auto 0 4pt; }
.wallet { display: flex; align-self: flex-start; margin: 1pt; border: 0.75pt solid ${navy}; }
.side { flex: none; display: flex; flex-direction: column; box-sizing: border-box; width: ${WALLET.width}pt; height: ${WALLET.height}pt; padding: ${WALLET.padding - 1}pt; overflow: hidden; }
.side:first-child { border-right: 0.75pt dashed ${navy}; }
.head { flex: none; box-sizing: border-box; height: ${WALLET.headHeight}pt; border-bottom: 1pt solid ${gold}; font-size: 8.5pt; }
.head p, .foot { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.name { font-size: 11pt; }
.facts { flex: 1; }
.facts p { padding-top: ${WALLET.gap}em; }
.foot { flex: none; font-size: 6.5pt; }
`;

function paragraph(className: string, words: string | undefined): string {
  return words ? `<p class="${className}">${escape(words)}</p>` : '';
}

function linesHtml(lines: CardLine[]): string {
  return lines
    .map(({ lead, detail }) =>
      [lead && `<b>${escape(lead)}</b>`, detail && `<bdi>${escape(detail)}</bdi>`].filter(Boolean).join(' '),
    )
    .join('\n');
}

function sheetHtml(card: MedicalCard, width: number, height: number): string {
  const { age, condition, about, caveat } = card;
  const name = card.name?.replace(/\s+/g, ' ') ?? '';
  const nameFont = fontOf(name.length > 30 ? 11 : 24, true);
  const caveatHeight = caveat ? heightOf(caveat, width, CAPTION) + 5 : 0;
  const { facts, size } = fitFacts(card.facts, {
    width: width - LABEL_WIDTH,
    height: height - heightOf(name, width, nameFont) - HEADER_HEIGHT - caveatHeight,
    sizes: [15, 14, 13, 12, 11, 10, 9, 8, 7, 6.5],
    gap: SHEET_GAP,
    elsewhere: 'in the app',
  });
  return `<header>
<p class="title">Medical card</p>
${name && `<h1 style="font-size: ${nameFont.size}pt">${escape(name)}</h1>`}
${paragraph('age', age)}
<p class="condition"><b>${escape(condition)}</b><br>${escape(about)}</p>
</header>
<dl style="font-size: ${size}pt">
${facts.map(({ label, lines }) => `<div><dt>${escape(label)}</dt><dd>${linesHtml(lines)}</dd></div>`).join('\n')}
</dl>
${paragraph('caption quiet', `Made on ${card.madeOn}. ${card.provenance}`)}
${caveat ? `<p class="caption"><b>${escape(caveat)}</b></p>` : ''}`;
}

function walletFactsHtml(whole: CardFact[], heightTaken: number): string {
  const briefly = whole.map((fact) => ({
    ...fact,
    lines: fact.lines.map((line) => ({ ...line, detail: line.brief ?? line.detail })),
  }));
  const { facts, size } = fitFacts(briefly, {
    width: WALLET.width - 2 * WALLET.padding,
    height: WALLET.height - 2 * WALLET.padding - heightTaken,
    sizes: [9, 8.5, 8, 7.5, 7, 6.5],
    gap: WALLET.gap,
    runsIn: true,
    elsewhere: 'on the full card',
  });
  const paragraphs = facts.map(
    (fact) => `<p><span class="quiet">${escape(runInLabel(fact))}</span>${linesHtml(fact.lines)}</p>`,
  );
  return `<div class="facts" style="font-size: ${size}pt">${paragraphs.join('')}</div>`;
}

function walletHtml({ name, age, condition, facts, madeOn, caveat }: MedicalCard): string {
  const front = facts.filter(({ topic }) => WALLET_FRONT.includes(topic));
  const back = facts.filter((fact) => !front.includes(fact));
  return `<div class="wallet">
<div class="side">
<div class="head">${name ? `<p class="name"><b>${escape(name)}</b></p>` : ''}${paragraph('age', age)}<p><b>${escape(condition)}</b></p></div>
${walletFactsHtml(front, WALLET.headHeight)}
</div>
<div class="side">
${walletFactsHtml(back, WALLET.footHeight)}
${paragraph('foot quiet', `Made on ${madeOn} by the patient or a carer.${caveat ? ` ${MAY_BE_PARTIAL}.` : ''}`)}
</div>
</div>`;
}

export function cardHtml(card: MedicalCard, paper: Paper): string {
  const { width, height, margin } = PAPERS[paper];
  const printable = (length: number): number => Math.floor((length - 2 * margin) / IOS_ENLARGEMENT);
  const body = `<main style="height: ${printable(height)}pt">
${sheetHtml(card, printable(width), printable(height) - WALLET.height - CAPTIONS_HEIGHT)}
${paragraph('caption quiet cut', 'For a wallet: cut along the solid line and fold along the dashed one.')}
${walletHtml(card)}
</main>`;
  return paperDocument({ title: card.fileName, paper, style: STYLE, body });
}
