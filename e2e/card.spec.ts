import { cardHtml } from '@symptom-diary/core/card';
import { PAPERS } from '@symptom-diary/core/summary';
import { cardOf, fullestCard } from '../core/test/card/cards';
import { sixYears, twentySeconds, watchedChild } from '../core/test/diaries';
import { press } from './steps';
import { expect, keptForOffline } from './support';
import { printFromApp, printPdf } from './support/pdf';
import { test } from './support/sampleDiary';
import { button, group } from './support/treatments';

for (const paper of ['A4', 'Letter'] as const) {
  test(`every card is one sheet of ${paper} with nothing cut off, however long its fields`, async ({ page }, {
    outputDir,
  }) => {
    const cards = {
      sixYears: cardOf(sixYears()),
      watchedChild: cardOf(watchedChild()),
      twentySeconds: cardOf(twentySeconds()),
      blank: cardOf(watchedChild(), { profile: {}, latestCount: null }),
      sentences: fullestCard('Ring the unit after any knock. ', 12),
      wideLetters: fullestCard('W', 200),
      lineBreaks: fullestCard('a\n', 3),
      otherScripts: fullestCard('血小板😀 الصفائح ', 8),
    };
    const { width, height, margin } = PAPERS[paper];
    await page.setViewportSize({ width: Math.floor(((width - 2 * margin) * 4) / 3), height: 1200 });
    for (const [name, card] of Object.entries(cards)) {
      const { pages } = await printPdf(page, cardHtml(card, paper), `${outputDir}/${name}-${paper}.pdf`);
      expect.soft(pages, name).toEqual([{ width, height }]);
      const overflowing = await page
        .locator('main, .side, .head')
        .evaluateAll(
          (boxes) =>
            boxes.filter((box) => box.scrollHeight > box.clientHeight || box.scrollWidth > box.clientWidth)
              .length,
        );
      expect.soft(overflowing, name).toBe(0);
    }
    const side = await page.locator('.side').first().boundingBox();
    expect([side.width, side.height].map((pixels) => ((pixels * 25.4) / 96).toFixed(1))).toEqual([
      '85.6',
      '54.0',
    ]);
  });
}

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the card opens from Today after a restart with no network, and prints on Letter', async ({
    page,
    signIn,
    storeSample,
  }) => {
    await storeSample();
    await signIn(page);
    await press(page, /^Medical card/);
    await expect(group(page, 'Splenectomy')).toContainText('2023');
    await expect(page.getByText(/not finished fetching/)).toBeHidden();
    await press(page, 'Back');
    await keptForOffline(page);
    await page.context().setOffline(true);
    await page.reload();

    await press(page, /^Medical card/);
    await expect(group(page, 'Medical card')).toContainText(
      /Dana.*Age 38.*ITP.*Spleen removed.*Sulfa.*Romiplostim.*Last logged: \d+/s,
    );
    await expect(button(page, 'Call (202) 555-0177, Sam (partner)')).toBeVisible();
    expect((await printFromApp(page)).pages).toEqual([{ width: 612, height: 792 }]);
    await expect(page.locator('#printout')).toContainText(/Spleen removed.*May be partial/s);
  });
});

test('while the diary is still arriving, the card says so, on the screen and on paper', async ({
  page,
  api: _account,
  signIn,
}) => {
  await page.context().route('**/changes*', () => {});
  await signIn(page);
  await press(page, /^Medical card/);
  await expect(page.getByText(/not finished fetching/)).toBeInViewport();
  await press(page, 'Print or save PDF');
  await expect(page.locator('#printout .wallet')).toContainText('May be partial');
});
