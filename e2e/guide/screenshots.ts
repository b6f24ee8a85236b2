// Remakes the pictures in docs/images: `npm run screenshots`.
import path from 'node:path';
import { buildSummary, PAPERS, summaryHtml } from '@symptom-diary/core/summary';
import { requestFor } from '../../core/test/summary/requests';
import { openTab, press } from '../steps';
import { test as sixYears } from '../support/sampleDiary';
import { test } from '../tour';

const IMAGES = path.resolve(__dirname, '../../docs/images');

/** The tour's stops that the docs show, with their files. */
const PICTURES = {
  Today: 'today',
  'Add menu': 'add',
  'Fatigue and mood': 'fatigue',
  'Platelet count': 'count',
  Diary: 'diary',
  Treatments: 'treatments',
  Treatment: 'treatment',
  Trends: 'trends',
  'Share summary': 'share',
  Settings: 'settings',
};

test('the guide’s pictures', ({ page, tour }) =>
  tour(async (name) => {
    if (name in PICTURES) await page.screenshot({ path: path.join(IMAGES, `${PICTURES[name]}.png`) });
  }));

sixYears('the pictures of a history', async ({ page, storeSample, signIn }) => {
  await storeSample();
  await signIn(page);
  await press(page, 'Bring it in');
  await page.getByText('10 so far').waitFor();
  await page.screenshot({ path: path.join(IMAGES, 'history.png') });
  await press(page, 'Back');
  await openTab(page, 'Treatments');
  await page.getByText('4 courses').waitFor();
  await page.screenshot({ path: path.join(IMAGES, 'past-treatments.png') });
});

sixYears('the picture of a summary', async ({ browser, sample }) => {
  const { width, height, margin } = PAPERS.A4;
  const pixels = (points) => Math.round((points * 4) / 3);
  const page = await browser.newPage({
    viewport: { width: pixels(width), height: pixels(height) },
    deviceScaleFactor: 1.25,
  });
  const summary = buildSummary(requestFor(sample));
  await page.setContent(summaryHtml({ ...summary, pages: summary.pages.slice(0, 1) }));
  await page.addStyleTag({ content: `body { margin: ${margin}pt; }` });
  await page.screenshot({ path: path.join(IMAGES, 'summary.png') });
  await page.close();
});
