// What the app says when a clock, a version, the disk or its own code is at fault.
import { readFile } from 'node:fs/promises';
import { SCHEMA_HEADER, SCHEMA_VERSION } from '@symptom-diary/core/api';
import { version } from '../mobile/package.json';
import { EMAIL, expect, readStorage } from './support';
import { button, dialog, group, logFields, planFields, test } from './support/treatments';

const TICK = 'Mark taken: Eltrombopag, Today, 08:00';

for (const [minutes, words] of [
  [10, '10 minutes fast'],
  [-60, '1 hour slow'],
  [300, '5 hours fast'],
] as const) {
  test(`a clock ${words} is named, and no tick fails`, async ({ page, api, signIn, now }) => {
    await api.create('plans', planFields({ startDate: '2026-06-10' }));
    await page.clock.setSystemTime(now().getTime() + minutes * 60_000);
    await signIn(page);
    await expect(page.getByText(`clock is ${words}`)).toBeVisible();
    await button(page, TICK).click();
    if (minutes > 120) await expect(page.getByText(/1 entry dated in the future .* sent when/)).toBeVisible();
    else await expect.poll(() => api.list('doses')).toHaveLength(1);
    await expect(page.getByText('Failed')).toBeHidden();
  });
}

test.describe('apps of different ages', () => {
  test.use({ serviceWorkers: 'block' });
  for (const [gap, words] of [
    [-1, 'Update the app to sync'],
    [1, 'The server needs an update. Entries'],
  ] as const) {
    test(`“${words}”, with the entry kept and sent afterwards`, async ({ page, api, signIn }) => {
      await api.create('plans', planFields());
      await signIn(page);
      await button(page, TICK).waitFor();
      await page.route(/\/changes/, (route) =>
        route.continue({
          headers: { ...route.request().headers(), [SCHEMA_HEADER]: `${SCHEMA_VERSION + gap}` },
        }),
      );
      await button(page, TICK).click();
      await expect(page.getByText(words)).toBeVisible();
      await button(page, /^Sync now · 1 change/).click();
      await expect(page.getByText(/^Not synced: the \w+ needs an update/)).toBeVisible();

      await page.unrouteAll();
      await button(page, gap < 0 ? 'Reload' : /^Sync now/).click();
      await expect.poll(() => api.list('doses')).toHaveLength(1);
      await expect(page.getByText(words)).toBeHidden();
    });
  }
});

test('a full disk and a fault in the app are each called by their name', async ({ diary: page, api }) => {
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await api.create('plans', planFields());
  await expect(page.getByText(/free some space/)).toBeVisible();
  await mend.evaluate((run) => run());
  await expect(page.getByText(/free some space/)).toBeHidden();

  // A page without items makes the app's own code throw.
  await page.route(/\/changes\?/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await button(page, /^Sync now/).click();
  await expect(page.getByText(/A fault in the app is holding up/)).toBeVisible();
  await button(page, 'See log').click();
  await expect(page.getByText('TypeError')).toBeVisible();
  await expect(page.getByText(/QuotaExceededError/).first()).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a read that fails is tried again, and never shown as empty', async ({ page, api, signIn }) => {
  const { id } = await api.create('plans', planFields({ startDate: '2020-06-01' }));
  for (const day of ['2020-06-01', '2026-06-10']) await api.create('doses', logFields(id, day));
  await signIn(page);
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await page.goto('/app/settings');
  await button(page, /^Delete my data/).waitFor();
  const mend = await page.evaluateHandle(() => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = () => {
      throw new DOMException('The disk is busy.', 'UnknownError');
    };
    return () => void (IDBObjectStore.prototype.getAll = getAll);
  });
  await button(page, /^Delete my data/).click();
  await expect(page.getByText(/could not be read just now/)).toBeVisible();
  await expect(group(page, 'What goes')).not.toContainText(/no entries|dose log/);
  await mend.evaluate((run) => run());
  await expect(group(page, 'What goes')).toContainText('2 dose logs');
  await expect(page.getByText(/could not be read just now/)).toBeHidden();
});

test('the problem log outlasts a restart, quotes nothing, and goes at sign-out', async ({
  diary: page,
  problems,
}) => {
  await page.evaluate((email) => {
    for (let time = 0; time < 2; time++) void Promise.reject(new TypeError(`Nosebleed of ${email}`));
  }, EMAIL);
  await expect.poll(() => problems).toHaveLength(2);
  problems.length = 0;
  const stored = async () => JSON.stringify(await readStorage(page));
  await expect.poll(stored).toContain('\\"count\\":2');

  await page.goto('/app/settings');
  await button(page, /^Problem log/).click();
  await expect(page.getByText(/^2 times, last on/)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download the log').click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  expect(JSON.parse(text).version).toBe(version);
  expect(JSON.parse(text).failures).toContainEqual(
    expect.objectContaining({ kinds: ['TypeError'], count: 2 }),
  );
  expect(text).not.toMatch(/Nosebleed|@|127\.0/);

  await button(page, 'Back').click();
  await button(page, /^Sign out(?! other)/).click();
  await dialog(page).getByRole('button', { name: 'Sign out' }).click();
  await button(page, 'Send code').waitFor();
  expect(await stored()).not.toContain('failures');
});
