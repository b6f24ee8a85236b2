import { entries } from './steps';
import { expect, test } from './support';

const card = (page, name) => page.getByRole('group', { name, exact: true });
const openTrends = (page) => page.getByRole('tab', { name: 'Trends' }).click();
const count = (takenAt, value) => ({ takenAt, value, source: 'lab' });

const WEDNESDAY = new Date('2026-01-07T12:00:00Z');

test('acceptance 2: a first count shows on Today, and on Trends as one point that needs a second', async ({
  diary,
}) => {
  await diary.getByRole('button', { name: 'Add', exact: true }).click();
  await diary.getByRole('button', { name: 'Platelet count', exact: true }).click();
  await diary.getByRole('textbox', { name: 'Platelet count' }).fill('25');
  await diary.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(entries(diary)).toContainText('25 ×10⁹/L');

  await openTrends(diary);
  const platelets = card(diary, 'Platelets');
  await expect(platelets).toContainText('25 ×10⁹/L');
  await expect(platelets).toContainText('need 2 points');
  const shapes = await platelets
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join(''));
  expect(shapes.match(/z/g)).toHaveLength(1);
  expect(shapes).not.toContain('L');
});

test.describe('with entries', () => {
  test.use({ timezoneId: 'UTC' });

  test.beforeEach(async ({ page, api, signIn }) => {
    await api.create('platelets', count('2025-03-10T09:00:00Z', 212));
    await api.create('platelets', count('2025-10-20T09:00:00Z', 12));
    await api.create('platelets', count('2026-01-05T09:00:00Z', 48));
    await api.create('bruises', { occurredAt: '2026-01-04T23:30:00-05:00', count: 5, size: 'small' });
    await api.create('wellbeing', { date: '2026-01-05', fatigue: 7, mood: 2 });
    await page.clock.install({ time: WEDNESDAY });
    await signIn(page);
    await openTrends(page);
  });

  // A browser has no health platform, which the app treats as it does a refusal. The phone tests refuse for real.
  test('acceptance 9: with no access to health data, the activity chart says so and the other charts are drawn', async ({
    page,
  }) => {
    const activity = card(page, 'Activity');
    await activity.getByRole('button', { name: 'Connect' }).click();
    await expect(activity).toContainText('Activity not connected');
    await expect(activity.getByRole('img')).toHaveCount(0);
    for (const title of ['Platelets', 'Bruises & petechiae', 'Symptoms by week', 'Fatigue & mood']) {
      await expect(page.getByRole('img', { name: `${title} chart` })).toBeVisible();
    }
  });

  test('a tap gives the nearest value, and a table has every value of the range', async ({ page }) => {
    const platelets = card(page, 'Platelets');
    await expect(platelets).toContainText('5 Jan 2026, 09:0048 ×10⁹/L');
    await platelets.getByRole('img', { name: 'Platelets chart' }).click({ position: { x: 60, y: 80 } });
    await expect(platelets).toContainText('20 Oct 2025, 09:0012 ×10⁹/L');

    await page.getByRole('button', { name: 'View as table: Platelets' }).click();
    const counts = platelets.getByRole('cell', { name: '×10⁹/L' });
    await expect(counts).toHaveText([/^48/, /^12/]);
    await page.getByRole('radio', { name: '12 months' }).click();
    await expect(counts).toHaveText([/^48/, /^12/, /^212/]);
    await page.getByRole('radio', { name: '2 weeks' }).click();
    await expect(counts).toHaveText([/^48/]);

    await page.getByRole('button', { name: 'View as table: Symptoms by week' }).click();
    const week = card(page, 'Symptoms by week').getByRole('row', { name: '29 Dec 2025' });
    await expect(week.getByRole('cell')).toHaveText(['29 Dec 2025', '1', '0', '0']);
  });

  test('the arrows step back as far as the first entry, and All and the summary start there', async ({
    page,
  }) => {
    const platelets = card(page, 'Platelets');
    const button = (name) => page.getByRole('button', { name, exact: true });
    await expect(button('Later')).toBeDisabled();
    await button('Earlier').click();
    await expect(page.getByText('8 Jul 2025 to 7 Oct 2025')).toBeVisible();
    await expect(platelets).toContainText('No counts in this range');
    await button('Earlier').click();
    await button('Earlier').click();
    await expect(platelets).toContainText('212 ×10⁹/L');
    await expect(button('Earlier')).toBeDisabled();

    await page.getByRole('radio', { name: '2 weeks' }).click();
    await expect(page.getByText('3 Apr 2025 to 16 Apr 2025')).toBeVisible();
    await button('Later').click();
    await expect(page.getByText('17 Apr 2025 to 30 Apr 2025')).toBeVisible();
    await button('Latest dates').click();
    await expect(card(page, 'Bruises & petechiae')).toContainText('4 Jan 20265 (largest: small)');

    await page.getByRole('radiogroup', { name: 'Range' }).getByRole('radio', { name: 'All' }).click();
    await expect(page.getByText('10 Mar 2025 to 7 Jan 2026')).toBeVisible();
    await button('Share summary').click();
    await expect(page.getByLabel('First day').and(page.locator('input'))).toHaveValue('2025-03-10');
  });
});

test('each empty chart leads to the form that fills it', async ({ diary }) => {
  await openTrends(diary);
  await expect(diary.getByRole('img', { name: 'chart' })).toHaveCount(0);
  await card(diary, 'Symptoms by week').getByRole('button').click();
  await diary.getByRole('button', { name: 'Bleed', exact: true }).click();
  await expect(diary).toHaveURL(/log\/bleed/);
  for (const [title, form] of [
    ['Platelets', /log\/platelets/],
    ['Fatigue & mood', /log\/wellbeing/],
  ] as const) {
    await diary.getByRole('button', { name: 'Back' }).click();
    await card(diary, title).getByRole('button').click();
    await expect(diary).toHaveURL(form);
  }
});
