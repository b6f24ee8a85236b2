import { cp, rm } from 'node:fs/promises';
import { apiFor, EMAIL, expect, readStorage, test } from './support';
import { addCount, shownCount, valuesOn } from './support/counts';
import { button, openTab } from './support/treatments';

const heldNotice = (page) => page.getByText('It belongs to a•••@example.org.');
const onDay = (day) => ({
  takenAt: new Date(Date.UTC(2024, 0, day, 9)).toISOString(),
  value: day,
  source: 'lab',
});

async function loseData(server, page) {
  await expect(page.getByText(/synced/i).first()).toBeVisible();
  await server.restart({ dataDir: test.info().outputPath('mistyped') });
  await page.reload();
  await expect(heldNotice(page)).toBeVisible();
}

test('200 entries and the profile come back after a start on an empty DATA_DIR', async ({
  page,
  api,
  server,
  signIn,
  anotherBrowser,
}) => {
  const { onboardedAt } = await api.call('GET', '/profile');
  await api.call('PUT', '/profile', { onboardedAt, plateletReference: 55 });
  for (let day = 1; day <= 200; day++) await api.create('platelets', onDay(day));
  await signIn(page);
  await expect(shownCount(page, 200)).toBeVisible();
  await loseData(server, page);
  await expect(page.getByText(EMAIL)).toHaveCount(0);

  await signIn(page);
  await expect(page.getByText('200 platelet counts')).toBeVisible();
  await button(page, 'Restore entries').evaluate((element) => [element.click(), element.click()]);
  await expect(shownCount(page, 200)).toBeVisible();
  await expect.poll(async () => (await server.direct().signIn(EMAIL)).profile.plateletReference).toBe(55);

  const second = await anotherBrowser();
  await signIn(second);
  await expect(shownCount(second, 200)).toBeVisible();
  expect(await valuesOn(await apiFor(server, EMAIL))).toHaveLength(200);
});

test.describe('with one entry held', () => {
  test.beforeEach(async ({ diary, server }) => {
    await addCount(diary, 25);
    await loseData(server, diary);
  });

  test('Welcome removes it after a question', async ({ page }) => {
    await button(page, /^Remove the diary held/).click();
    await expect(page.getByText('lost for good')).toBeVisible();
    await button(page, 'Keep it').click();
    await button(page, /^Remove the diary held/).click();
    await button(page, 'Remove diary').click();
    await expect(heldNotice(page)).toBeHidden();
    await expect.poll(async () => (await readStorage(page)).indexed).toEqual({});
  });

  test('“Not now” leaves it to be restored from Settings', async ({ page, server, signIn }) => {
    await signIn(page);
    await button(page, 'Not now').click();
    await button(page, 'Start my diary').click();
    await expect(page.getByText('No count yet')).toBeVisible();
    await page.reload();
    await openTab(page, 'Settings');
    await button(page, 'Restore entries').click();
    await expect(page.getByText('Held on this device')).toBeHidden();
    const api = await apiFor(server, EMAIL);
    await expect.poll(() => valuesOn(api)).toEqual([25]);
  });
});

for (const made of ['after', 'before']) {
  test(`a backup made ${made} the sign-in and simply copied back gets the entries, deletions and profile that it lacks`, async ({
    page,
    api,
    server,
    signIn,
    anotherBrowser,
  }) => {
    await api.create('platelets', onDay(20));
    const mistake = await api.create('platelets', onDay(21));
    if (made === 'after') await signIn(page);
    const backup = test.info().outputPath('backup');
    await server.stop();
    await cp(server.dataDir, backup, { recursive: true });
    await server.start();

    if (made === 'before') await signIn(page);
    await expect(shownCount(page, 21)).toBeVisible();
    const { onboardedAt } = await api.call('GET', '/profile');
    await api.call('PUT', '/profile', { onboardedAt, plateletReference: 55 });
    await api.call('DELETE', `/platelets/${mistake.id}`);
    await expect(shownCount(page, 20)).toBeVisible();
    for (const value of [31, 32, 33]) await addCount(page, value);
    await expect.poll(() => valuesOn(api)).toEqual([20, 31, 32, 33]);
    await expect(page.getByText('Pending').filter({ visible: true })).toHaveCount(0);

    await server.stop();
    for (const value of [34, 35, 36]) await addCount(page, value);
    await rm(server.dataDir, { recursive: true });
    await cp(backup, server.dataDir, { recursive: true });
    await server.start();
    await page.reload();
    if (made === 'before') {
      await expect(heldNotice(page)).toBeVisible();
      await signIn(page);
    }
    await expect.poll(() => valuesOn(api)).toEqual([20, 31, 32, 33, 34, 35, 36]);
    await expect.poll(async () => (await api.call('GET', '/profile')).plateletReference).toBe(55);

    const second = await anotherBrowser();
    await signIn(second);
    await expect(shownCount(second, 36)).toBeVisible();
  });
}
