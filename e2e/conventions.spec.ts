// The app as someone in the United States reads it.
import { sixYears, twentySeconds } from '../core/test/diaries';
import { choose, download, press, shownTexts } from './steps';
import { expect } from './support';
import { test as withSample } from './support/sampleDiary';
import { button, field, openTab, planFields, startPlan, test } from './support/treatments';
import { test as touring } from './tour';

const TWENTY_FOUR_HOURS = /(?<![\d:+-])\d{1,2}:\d\d(?!\d|\s[AP]M)|\b(0\d?|1[3-9]|2\d):\d\d/;
const DAY_FIRST =
  /(?<![\d:])\d{1,2}[ \u00A0](Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(uary|ruary|ch|il|e|y|ust|tember|ober|ember)?\b/;

const britishIn = (texts: string[]) =>
  texts
    .flatMap((text) => text.split('\n'))
    .filter((line) => TWENTY_FOUR_HOURS.test(line) || DAY_FIRST.test(line));

test.use({ locale: 'en-US' });

test('the search tells British times and dates from American ones', () => {
  const british = [
    'Due 08:00',
    'at 11:30.',
    '20:00 PM',
    '3 May 2021',
    'Wednesday 31 March',
    '42 (8\u00A0Dec)',
  ];
  expect(britishIn(british)).toEqual(british);
  expect(britishIn(['Due 8:00\u00A0AM', 'May 3, 2021, 12:05\u00A0PM', 'May 2021'])).toEqual([]);
});

touring('no screen or dialog shows a 24-hour time or a day-first date', async ({ page, tour }) => {
  const found: string[] = [];
  await tour(async (name) => {
    // Licences are quoted as they were written, and a stack trace has `line:column`.
    if (/^(Credits|Problem log)/.test(name)) return;
    found.push(...britishIn(await page.evaluate(shownTexts)).map((line) => `${name}: ${line}`));
  });
  expect(found).toEqual([]);
});

test('a time reads as it was typed, and weeks start on Sunday', async ({ page, api, signIn }) => {
  const { id } = await api.create('plans', planFields({ times: ['20:00'] }));
  await signIn(page);
  await expect(page.getByText(/Due 8:00\u00A0PM · not\u00A0logged/)).toBeVisible();

  await page.goto(`/app/treatments/${id}`);
  const [saturday, sunday, monday, first] = await Promise.all(
    [6, 7, 8, 1].map((day) => button(page, new RegExp(`day, June ${day}, 2026`)).boundingBox()),
  );
  expect(sunday.x).toBeLessThan(monday.x);
  expect(saturday.x).toBeGreaterThan(monday.x);
  expect(first.x).toBe(monday.x);

  await page.goto('/app/');
  await startPlan(page, 'romi', /^Romiplostim/);
  await choose(page, 'Weekly');
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Sun');
  await field(page, 'Time').fill('');
  await press(page, /^Save/);
  await expect(page.getByText('Choose a time.')).toBeVisible();
});

for (const [name, sample] of Object.entries({
  'six years': sixYears(),
  'five tablets a day': twentySeconds(),
})) {
  withSample.describe(name, () => {
    withSample.use({ sample });

    withSample(
      'the tabs, the summary and the card are American, and the files are a British user’s',
      async ({ page, signIn, storeSample, anotherBrowser }) => {
        await storeSample();
        const british = await anotherBrowser({ locale: 'en-GB' });
        const files = [];
        for (const device of [british, page]) {
          await device.clock.setFixedTime(sample.now);
          await signIn(device);
          await openTab(device, 'Settings');
          await expect(device.getByText(/not finished fetching/)).toBeHidden({ timeout: 120_000 });
          // Offline, a file also says when its device last synced.
          await device.context().setOffline(true);
          const [csv, json] = [await download(device, 'Export CSV'), await download(device, 'Export JSON')];
          await openTab(device, 'Trends');
          await press(device, 'Share summary');
          files.push({ csv, json, summary: await download(device, 'Download CSV') });
        }
        expect(files[1]).toEqual(files[0]);
        for (const file of Object.values(files[1])) expect(file).toContain('9 Dec 2026, 08:10');

        async function checkPrinted(words: RegExp) {
          await press(page, 'Print or save PDF');
          const paper = page.locator('#printout');
          await expect(paper).toContainText(words);
          expect(britishIn(await paper.locator('p, td, dd, text').allTextContents())).toEqual([]);
          expect(britishIn(await page.evaluate(shownTexts))).toEqual([]);
          await press(page, 'Back');
        }

        await page.getByRole('switch', { name: /appendix/i }).click();
        await checkPrinted(/Made on Dec 9, 2026 from records/);
        for (const tab of ['Trends', 'Treatments', 'Diary', 'Today']) {
          await openTab(page, tab);
          await expect(
            page
              .getByText(/Dec\s\d|\d\s[AP]M/)
              .filter({ visible: true })
              .first(),
          ).toBeVisible();
          expect(britishIn(await page.evaluate(shownTexts)), tab).toEqual([]);
        }
        await press(page, /^Medical card/);
        await checkPrinted(/Made on Dec 9, 2026 by/);
      },
    );
  });
}
