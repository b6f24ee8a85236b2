import { expect } from './support';
import { test } from './support/sampleDiary';
import { button, group } from './support/treatments';

const chartOf = (page) => page.getByRole('img', { name: 'Platelets chart' });
const readoutOf = (page) => group(page, 'Platelets').locator('[aria-live]');

/** Leaves the finger down, and gives the function that lifts it. */
async function drag(page, from, by) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (let part = 1; part <= 10; part++)
    await touch('touchMove', [{ x: from.x + (by.x * part) / 10, y: from.y + (by.y * part) / 10 }]);
  return () => touch('touchEnd', []);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, storeSample, signIn }) => {
  await storeSample();
  await signIn(page);
  await page.getByRole('tab', { name: 'Trends' }).click();
  await expect(readoutOf(page)).toContainText(/8 Dec 2026.*Romiplostim \d+ mcg, 7 days before/);
});

test('a sideways drag reads out each date, and an upward one scrolls the page', async ({ page }) => {
  const { x, y } = await chartOf(page).boundingBox();
  const lift = await drag(page, { x: x + 280, y: y + 80 }, { x: -185, y: 12 });
  await expect(readoutOf(page)).toContainText(/29 Sep 2026.*Heavy period.*Romiplostim/s);
  await lift();

  const liftAgain = await drag(page, { x: x + 250, y: y + 150 }, { x: 8, y: -200 });
  await liftAgain();
  await expect.poll(async () => (await chartOf(page).boundingBox()).y).toBeLessThan(y - 100);
  await expect(readoutOf(page)).toContainText('29 Sep 2026');
});

test('buttons and the table give the same without a drag', async ({ page }) => {
  await button(page, 'Previous point').click();
  await expect(readoutOf(page)).toContainText('1 Dec 2026');
  await button(page, 'View as table: Platelets').click();
  await expect(
    page.getByRole('row', { name: /24 Nov 2026.*Count \d+.*Heavy period.*Romiplostim/ }),
  ).toBeVisible();
});

test('the scale and a hidden medicine outlast a restart', async ({ page }) => {
  await expect(chartOf(page)).toContainText('Romiplostim');
  await button(page, 'Scale and medicines').click();
  await page.getByRole('radio', { name: 'Log' }).click();
  await page.getByRole('checkbox', { name: 'Romiplostim' }).click();
  await expect(chartOf(page)).not.toContainText('Romiplostim');

  await page.reload();
  await expect(chartOf(page)).toContainText('log scale');
  await button(page, 'Scale and medicines (1 hidden)').click();
  await page.getByRole('checkbox', { name: 'Romiplostim' }).click();
  await expect(chartOf(page)).toContainText('Romiplostim');
});
