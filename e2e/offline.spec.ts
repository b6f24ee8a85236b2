// The page itself: what it is before the script runs, and opening it with no network.
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { field, press } from './steps';
import { expect, keptForOffline, readStorage, test } from './support';

test('the page has a title, a language, an icon and a dark ground before any script runs', async ({
  anotherBrowser,
}) => {
  const page = await anotherBrowser({ javaScriptEnabled: false });
  await page.goto('/');
  await expect(page).toHaveTitle('Symptom Diary');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-GB');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(13, 15, 26)');
  await expect(page.locator('script:not([src])')).toHaveCount(0);
  await expect(await page.request.get(await page.locator('link[rel=icon]').getAttribute('href'))).toBeOK();
});

test('after one visit the diary opens with the server down, at any screen', async ({
  page,
  api,
  server,
  signIn,
}) => {
  await api.create('platelets', { takenAt: new Date().toISOString(), value: 137, source: 'lab' });
  await signIn(page);
  await expect(page.getByText('137').first()).toBeVisible();
  await keptForOffline(page);
  await server.stop();

  await page.reload();
  await expect(page.getByText('137').first()).toBeVisible();
  await page.goto('/app/diary');
  await expect(page.getByText('137').first()).toBeVisible();
});

test('the worker keeps only the app’s own files', async ({ diary, server }) => {
  await keptForOffline(diary);
  await diary.reload();
  await expect
    .poll(() => server.requests.filter((line) => line.startsWith('GET /changes?')).length)
    .toBeGreaterThan(1);
  const { cachedUrls } = await readStorage(diary);
  expect(cachedUrls.length).toBeGreaterThan(2);
  expect(
    cachedUrls.filter(
      (url) => !/^\/app\/.+\.(html|js|css|ttf|png|ico|txt|webmanifest)$/.test(new URL(url).pathname),
    ),
  ).toEqual([]);
});

test('an open page offers an upgrade, asks before a form is lost, and stays signed in', async ({
  diary,
  server,
}) => {
  await keptForOffline(diary);
  const webDir = path.join(server.dataDir, 'next-release');
  await cp('dist/app', webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const rewrite = async (name, from, to) =>
    writeFile(path.join(webDir, name), (await readFile(path.join(webDir, name), 'utf8')).replace(from, to));
  await rewrite('index.html', '<body', '<body data-release="next"');
  await rewrite('sw.js', /(url:"index\.html",revision:")\w+/, '$1next');
  await server.restart({ webDir });

  await press(diary, 'Add');
  await press(diary, 'Platelet count');
  await field(diary, 'Platelet count').fill('42');
  await diary.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(diary.getByText('A new version of the app is ready.')).toBeVisible();
  const keptPages = async () =>
    (await readStorage(diary)).cachedUrls.filter((url) => url.includes('index.html'));
  await expect.poll(keptPages).toEqual([expect.stringMatching(/next$/)]);
  await press(diary, 'Reload');
  await press(diary, 'Keep editing');
  await expect(field(diary, 'Platelet count')).toHaveValue('42');
  await press(diary, 'Reload');
  await press(diary, 'Discard');
  await expect(diary.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(diary.getByText('A new version')).toBeHidden();
  await press(diary, 'Back');
  await expect(diary.getByRole('button', { name: 'Add', exact: true })).toBeVisible();
});

test('the libraries’ licence notices open with no network', async ({ diary, context }) => {
  await keptForOffline(diary);
  await context.setOffline(true);
  await diary.goto('/app/settings/credits');
  await expect(diary.getByText(/^zustand\s+Copyright \(c\) 2019 Paul Henschel$/)).toBeVisible();
});
