// A half-filled form outlasts the app being closed, and then saves what it showed.
import type { Page } from '@playwright/test';
import { add, choose, field, press } from './steps';
import { expect, readStorage } from './support';
import { button, dialog, logFields, pill, planFields, test } from './support/treatments';

const TODAY = '2026-06-10';
const NEXT_MORNING = new Date('2026-06-11T10:30:00+01:00');
const COUNT = { value: 40, takenAt: '2026-06-09', source: 'lab' };

const restored = (page: Page) => page.getByText('Draft restored');

async function drafts(page: Page) {
  return Object.entries((await readStorage(page)).indexed).filter(([key]) => key.includes('/drafts/'));
}

const stored = (page: Page, text: string) =>
  expect.poll(async () => (await drafts(page)).join()).toContain(text);

async function discard(page: Page, control: string) {
  await press(page, control);
  await dialog(page).getByRole('button', { name: 'Discard', exact: true }).click();
}

test('a count keeps the date and time that it showed, and goes once saved', async ({ diary, api }) => {
  await add(diary, 'Platelet count');
  await field(diary, 'Platelet count').fill('37');
  await field(diary, 'Note').fill('From the portal');
  const time = await field(diary, 'Time').inputValue();
  await stored(diary, 'From the portal');

  await diary.clock.setSystemTime(NEXT_MORNING);
  await diary.goto('/app/');
  await add(diary, 'Platelet count');
  await expect(diary.getByText(/Not saved yet. Started yesterday at /)).toBeVisible();
  await expect(field(diary, 'Date')).toHaveValue(TODAY);
  await diary.reload();
  await press(diary, 'Save');
  await expect
    .poll(() => api.list('platelets'))
    .toMatchObject([
      { value: 37, note: 'From the portal', takenAt: expect.stringContaining(`${TODAY}T${time}`) },
    ]);
  await expect.poll(() => drafts(diary)).toEqual([]);
});

test('a draft is discarded from its notice, or by leaving the form', async ({ diary }) => {
  await add(diary, 'Bruise');
  await field(diary, 'Note').fill('Left arm');
  await stored(diary, 'Left arm');
  await diary.reload();
  await discard(diary, 'Discard draft');
  await expect(field(diary, 'Note')).toHaveValue('');
  await expect(restored(diary)).toBeHidden();
  await expect.poll(() => drafts(diary)).toEqual([]);

  await field(diary, 'Note').fill('Right arm');
  await stored(diary, 'Right arm');
  await discard(diary, 'Back');
  await expect.poll(() => drafts(diary)).toEqual([]);
});

test('a dose stays the dose that it was, and a log made since is pointed out', async ({
  page,
  api,
  signIn,
}) => {
  const plan = await api.create('plans', planFields());
  await signIn(page);
  await add(page, 'Medication dose');
  await field(page, 'Note').fill('With toast');
  await stored(page, 'With toast');

  await page.clock.setSystemTime(NEXT_MORNING);
  await page.goto(`log/dose?planId=${plan.id}&date=2026-06-11&time=08:00`);
  await expect(field(page, 'Note')).toHaveValue('');
  await api.create('doses', logFields(plan.id, TODAY));
  await page.goto('log/dose');
  await expect(field(page, 'Note')).toHaveValue('With toast');
  await expect(page.getByRole('radio', { name: /^Yesterday/ })).toBeChecked();
  await expect(field(page, 'Date')).toHaveValue(TODAY);
  await expect(page.getByRole('alert').filter({ hasText: /logged/i })).toBeVisible();
});

test('an edit belongs to its record, and merges with what another device did since', async ({
  page,
  api,
  signIn,
}) => {
  const { id } = await api.create('platelets', COUNT);
  const other = await api.create('platelets', { ...COUNT, value: 90 });
  await signIn(page);
  await page.goto(`log/platelets?id=${id}`);
  await field(page, 'Note').fill('Fasting');
  await stored(page, 'Fasting');

  await page.goto(`log/platelets?id=${other.id}`);
  await expect(field(page, 'Note')).toHaveValue('');
  await api.call('PUT', `/platelets/${id}`, { ...COUNT, value: 444 });
  await expect
    .poll(async () => Object.values((await readStorage(page)).indexed).join())
    .toContain('"value":444');
  await page.goto(`log/platelets?id=${id}&day=2026-06-09`);
  await expect(restored(page)).toBeVisible();
  await press(page, 'Save');
  await expect
    .poll(() => api.list('platelets'))
    .toContainEqual(expect.objectContaining({ id, value: 444, note: 'Fasting' }));
});

test('an edit outlasts the deletion of its record elsewhere', async ({ page, api, signIn }) => {
  const { id } = await api.create('platelets', COUNT);
  await signIn(page);
  await page.goto(`log/platelets?id=${id}`);
  await field(page, 'Note').fill('Fasting');
  await stored(page, 'Fasting');
  await api.call('DELETE', `/platelets/${id}`);
  await expect
    .poll(async () => Object.keys((await readStorage(page)).indexed).join())
    .toContain('tombstones');
  await page.reload();
  await press(page, 'Save');
  await expect.poll(() => api.list('platelets')).toMatchObject([{ id, value: 40, note: 'Fasting' }]);
});

test('a new plan, and then a change to it, keep their days', async ({ diary, api }) => {
  await diary.goto('treatments/new');
  await diary.getByLabel('Medicine', { exact: true }).fill('eltrom');
  await press(diary, /^Eltrombopag/);
  await field(diary, 'Amount').fill('12.5');
  await stored(diary, '12.5');
  await diary.clock.setSystemTime(NEXT_MORNING);
  await diary.reload();
  await expect(restored(diary)).toBeVisible();
  await press(diary, 'Save');
  await expect.poll(() => api.list('plans')).toMatchObject([{ dose: 12.5, startDate: TODAY }]);

  await diary.goto(`treatments/edit?id=${(await api.list('plans'))[0].id}`);
  await field(diary, 'Amount').fill('37.5');
  await stored(diary, '"37.5"');
  await diary.clock.setSystemTime(new Date('2026-06-14T10:00:00+01:00'));
  await diary.reload();
  await press(diary, 'Save');
  await expect
    .poll(() => api.list('plans'))
    .toMatchObject([{ changes: [{ from: '2026-06-11', dose: 37.5 }] }]);
});

test('an app that is killed as Save reaches the disk leaves no draft to save again', async ({
  diary,
  api,
}) => {
  await add(diary, 'Appointment');
  await choose(diary, 'Lab draw');
  await field(diary, 'Date').fill('2026-07-01');
  await stored(diary, '2026-07-01');
  await diary.reload();
  await field(diary, 'Time').fill('09:30');
  await diary.evaluate(() => (IDBObjectStore.prototype.delete = () => undefined));
  await press(diary, 'Save');
  await expect.poll(() => api.list('appointments')).toMatchObject([{ at: '2026-07-01T09:30:00+01:00' }]);
  await diary.goto('log/appointment');
  await expect(pill(diary, 'Lab draw')).not.toBeChecked();
  await expect.poll(() => drafts(diary)).toEqual([]);
});

test('a draft that cannot be drawn gives way to an empty form', async ({ diary }) => {
  await add(diary, 'Platelet count');
  await field(diary, 'Platelet count').fill('137');
  await stored(diary, '"137"');
  const [[key, text]] = await drafts(diary);
  await diary.evaluate(
    ([name, value]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('symptom-diary');
        opening.onsuccess = () => {
          const change = opening.result.transaction('values', 'readwrite');
          change.objectStore('values').put(value, name);
          change.oncomplete = resolve;
        };
      }),
    [key.replace('symptom-diary/values/', ''), String(text).replace('"137"', '{"odd":1}')],
  );
  await diary.reload();
  await expect(field(diary, 'Platelet count')).toHaveValue('');
  await expect.poll(() => drafts(diary)).toEqual([]);
});

test('onboarding and pasted rows are kept, the word DELETE is not, and signing out wipes them', async ({
  page,
  signIn,
}) => {
  await signIn(page);
  await field(page, 'Name').fill('Ada Lovelace');
  await stored(page, 'Ada Lovelace');
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Ada Lovelace');
  await press(page, 'Start my diary');
  await expect(button(page, 'Add')).toBeVisible();

  await page.goto('import/counts');
  await field(page, 'Or paste rows').fill('2026-05-03 41');
  await stored(page, '2026-05-03 41');
  await page.reload();
  await expect(restored(page)).toBeVisible();
  await expect(field(page, 'Or paste rows')).toHaveValue('2026-05-03 41');

  await page.goto('settings/delete');
  await press(page, /^Delete my data/);
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await page.goto('settings');
  expect(await drafts(page)).toHaveLength(1);
  await press(page, /^Sign out(?! other)/);
  await dialog(page)
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect(field(page, 'Email')).toBeVisible();
  await expect.poll(() => drafts(page)).toEqual([]);
});
