// The summary's page limit, on PDFs that Chromium really prints.
import { expect, test } from '@playwright/test';
import { buildSummary, PAPERS, summaryHtml } from '@symptom-diary/core/summary';
import { addDays, setConventions } from '@symptom-diary/core/time';
import { generateDiary } from '../bench/diary';
import { sixYears, TODAY, twentySeconds, watchedChild } from '../core/test/diaries';
import { fullestDiary, requestFor } from '../core/test/summary/requests';
import { AMERICAN, BRITISH } from '../core/test/time/conventions';
import { printPdf } from './support/pdf';

const tenYears = () => ({ ...sixYears(), records: generateDiary({ days: 3650, seed: 1, today: TODAY }) });
const ALL = { range: { from: addDays(TODAY, -3650), to: TODAY } };
const OFFLINE = { caveat: 'This device last synced a long time ago. '.repeat(4) };

/** The American wording is the longer, and some who read it have A4. */
const SETTINGS = [
  ['A4', BRITISH],
  ['A4', AMERICAN],
  ['Letter', AMERICAN],
] as const;

test.afterEach(() => setConventions(BRITISH));

const REQUESTS = {
  'six years': () => requestFor(sixYears()),
  'all of six years': () => requestFor(sixYears(), ALL),
  'a watched child': () => requestFor(watchedChild()),
  'five tablets a day': () => requestFor(twentySeconds()),
  'the benchmark’s diary': () => requestFor(tenYears()),
  'all of the benchmark’s ten years': () => requestFor(tenYears(), ALL),
  'the fullest diary': () => requestFor(fullestDiary(), OFFLINE),
  'wide letters with no spaces': () => requestFor(fullestDiary('WM@Ж'), OFFLINE),
  'a line for every word': () => requestFor(fullestDiary('so\n'), OFFLINE),
};

/** Those of ordinary length that lie on two lines. */
function splitWords() {
  const split = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.textContent.matchAll(
      /(?<=^|\s)[A-Za-z]{2,20}(?=[\s.,]|$)/g,
    )) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) split.push(word);
    }
  }
  return split;
}

for (const [name, makeRequest] of Object.entries(REQUESTS)) {
  test(`the summary of ${name} prints on at most two pages, with no word split`, async ({ page }, info) => {
    const request = makeRequest();
    for (const [paper, conventions] of SETTINGS) {
      setConventions(conventions);
      const summary = buildSummary({ ...request, paper });
      expect(summary.pages.length).toBeLessThanOrEqual(2);
      // The second stands for a phone whose font is about 4% wider.
      for (const spacing of ['0', '0.02em']) {
        const html = summaryHtml(summary).replace('</style>', `body { letter-spacing: ${spacing}; }</style>`);
        const { pages } = await printPdf(page, html, info.outputPath(`${paper} ${spacing}.pdf`));
        expect(pages, `${paper}, letter spacing ${spacing}`).toHaveLength(summary.pages.length);
        expect(Math.abs(pages[0].width - PAPERS[paper].width)).toBeLessThanOrEqual(1);
        expect(await page.evaluate(splitWords)).toEqual([]);
      }
    }
  });
}
