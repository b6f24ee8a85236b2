// The browser as the app's home. WebKit is only imitated here, by its vendor's name.
import { readFile } from 'node:fs/promises';
import { buildSummary, summaryHtml } from '@symptom-diary/core/summary';
import { requestFor } from '../core/test/summary/requests';
import { add, choose, field, openTab, press } from './steps';
import { expect, keptForOffline } from './support';
import { printFromApp, printPdf } from './support/pdf';
import { test } from './support/sampleDiary';
import { button } from './support/treatments';

test('the manifest and its icons are valid, and kept offline', async ({ page, context }) => {
  await page.goto('/app/privacy');
  await keptForOffline(page);
  await context.setOffline(true);
  await page.reload();
  const { url, errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  const forApple = {
    src: await page.locator('[rel=apple-touch-icon]').getAttribute('href'),
    sizes: '180x180',
  };
  for (const { src, sizes } of [...icons, forApple]) {
    const size = await page.evaluate(async (address) => {
      const kept = await caches.match(address, { ignoreSearch: true });
      const { width, height } = await createImageBitmap(await kept.blob());
      return `${width}x${height}`;
    }, new URL(src, url).href);
    expect(size).toBe(sizes);
  }
  await expect(page.locator('.obstacle')).toHaveCount(0);
});

test('persistent storage is asked for once, after sign-in', async ({ page, api: _account, signIn }) => {
  let requests = 0;
  await page.exposeFunction('persist', () => ++requests > 0);
  await page.addInitScript('navigator.storage.persist = () => persist()');
  await page.goto('/app/');
  await keptForOffline(page);
  expect(requests).toBe(0);
  await signIn(page);
  await expect.poll(() => requests).toBe(1);
  await expect(page.getByRole('button', { name: /^Medical card/ })).toBeVisible();
  await expect(page.getByText('to keep entries safe')).toHaveCount(0);
});

test('on iOS, the steps to the Home Screen begin with what is unsent, and the offer can be hidden', async ({
  page,
  api,
  signIn,
}) => {
  await page.addInitScript(() =>
    Object.defineProperties(navigator, {
      vendor: { value: 'Apple Computer, Inc.' },
      maxTouchPoints: { value: 5 },
    }),
  );
  await signIn(page);
  await keptForOffline(page);
  await page.context().setOffline(true);
  await add(page, 'Platelet count');
  await field(page, 'Platelet count').fill('25');
  await press(page, 'Save');
  await press(page, 'Add to Home Screen to keep entries safe');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(/Share button.*sign in again.*Sync first: 1 unsent change/s);
  await page.context().setOffline(false);
  await expect(dialog).not.toContainText('Sync first');
  expect(await api.list('platelets')).toHaveLength(1);
  await press(page, 'Close');

  await press(page, 'Hide “Add to Home Screen”');
  await expect(page.getByText('You can add it later')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Medical card/ })).toBeVisible();
  await expect(page.getByText('to keep entries safe')).toHaveCount(0);
  await openTab(page, 'Settings');
  await press(page, /^Add to Home Screen/);
  await expect(dialog).toContainText('Share button');
});

test.describe('a browser that cannot run the app is told why', () => {
  for (const [lack, script, message] of [
    ['IndexedDB', 'delete window.indexedDB', 'cannot store the diary'],
    ['Web Locks', 'delete Navigator.prototype.locks', 'Update the browser'],
    ['findLast', 'delete Array.prototype.findLast', 'Update the browser'],
    ['a secure origin', "Object.defineProperty(window, 'isSecureContext', { value: false })", 'https://'],
  ]) {
    test(`without ${lack}`, async ({ page }) => {
      await page.addInitScript(script);
      await page.goto('/app/settings/profile');
      await expect(page.getByRole('alert').getByText(message)).toBeInViewport();
    });
  }

  test('when it cannot parse the app', async ({ page, problems }) => {
    await page.route('**/_expo/**/*.js', (route) =>
      route.fulfill({ contentType: 'text/javascript', body: 'a ??? b' }),
    );
    await page.goto('/app/');
    await expect(page.getByRole('alert')).toContainText('could not start');
    expect(problems.splice(0)).toEqual([expect.stringContaining('Uncaught')]);
  });

  test('without JavaScript', async ({ anotherBrowser }) => {
    const page = await anotherBrowser({ javaScriptEnabled: false });
    await page.goto('/app/');
    await expect(page.locator('h1')).toBeVisible();
    expect(await page.locator('h1').textContent()).toBe('The diary needs JavaScript');
  });
});

test('the page itself prints as the summary and then as the card, and is the app again afterwards', async ({
  page,
  sample,
  storeSample,
  signIn,
  anotherBrowser,
}) => {
  await storeSample();
  await signIn(page);
  await openTab(page, 'Settings');
  await press(page, /^Share summary/);
  const summary = await printFromApp(page);
  const printout = page.locator('#printout');
  await expect(printout).toBeAttached();
  await expect(printout).toBeHidden();
  expect(page.frames()).toHaveLength(1);

  const alone = await anotherBrowser();
  const { pages } = await printPdf(alone, summaryHtml(buildSummary(requestFor(sample))));
  expect(summary.pages).toEqual(pages);
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#root')).toBeHidden();
  const boxesIn = (shown) =>
    shown.locator('article').evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
  expect(await boxesIn(printout)).toEqual(await boxesIn(alone));
  await page.emulateMedia({ media: null });

  await press(page, 'Back');
  await expect(printout).toHaveCount(0);
  await press(page, /^Medical card/);
  expect((await printFromApp(page)).pages).toHaveLength(1);
  await expect(printout).toContainText('For a wallet');
  await expect(page).toHaveTitle(/Symptom Diary/);
});

test.describe('a calendar file', () => {
  async function fileAfter(page, label) {
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, label)]);
    expect(file.suggestedFilename()).toMatch(/^appointment-[\d-]+\.ics$/);
    return readFile(await file.path(), 'utf8');
  }
  const valuesOf = (file, name) =>
    [...file.matchAll(new RegExp(`^${name}:(.*)`, 'gm'))].map(([, value]) => value);

  test('has the alarm, names no condition, and replaces its event when saved again', async ({
    page,
    api,
    signIn,
  }) => {
    const { id } = await api.create('appointments', {
      at: '2026-12-17T07:30:00-05:00',
      type: 'haematology',
      place: 'ITP clinic',
      notes: 'Romiplostim?',
      reminder: 'd1',
    });
    await signIn(page);
    await press(page, /Haematology/);
    const first = await fileAfter(page, 'Add to calendar');
    expect(first).toMatch(/DTSTART:20261217T123000Z.*BEGIN:VALARM.*TRIGGER:-P1D/s);
    expect(first).not.toMatch(/haemat|ITP|romiplostim|symptom/i);

    await press(page, /Haematology/);
    await page.getByLabel('Date', { exact: true }).fill('2027-03-18');
    await expect(button(page, 'Add to calendar')).toHaveCount(0);
    const second = await fileAfter(page, 'Save and add to calendar');
    expect(valuesOf(second, 'DTSTART')).toEqual([expect.stringMatching(/^20270318T/)]);
    expect(valuesOf(first + second, 'UID')).toEqual([id, id]);
  });

  test('holds every week of a new appointment, with the alarm that is chosen', async ({ diary, api }) => {
    await add(diary, 'Appointment');
    await press(diary, 'Save and add to calendar');
    await expect(diary.getByRole('alert').first()).toBeVisible();
    await choose(diary, 'Lab draw');
    await diary.getByLabel('Date', { exact: true }).fill('2027-03-10');
    await diary.getByLabel('Time', { exact: true }).fill('09:00');
    await diary.getByRole('switch', { name: 'Repeat weekly' }).click();
    await field(diary, 'Number of weeks').fill('2');
    await press(diary, 'Save and add to calendar');
    await expect(diary.getByRole('dialog')).toContainText('When should your calendar remind you?');
    const file = await fileAfter(diary, '1 hour before');
    expect(valuesOf(file, 'DTSTART')).toEqual(['20270310T140000Z', '20270317T130000Z']);
    expect(valuesOf(file, 'TRIGGER')).toEqual(['-PT1H', '-PT1H']);
    await expect
      .poll(async () => (await api.list('appointments')).map(({ id }) => id).sort())
      .toEqual(valuesOf(file, 'UID').sort());
  });
});
