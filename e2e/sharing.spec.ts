import { SUMMARY_SECTIONS } from '@symptom-diary/core/summary';
import Papa from 'papaparse';
import { download, entries } from './steps';
import { expect, test } from './support';

const count = (takenAt, value, note?) => ({ takenAt, value, source: 'lab', note });
const daily = (dose) => ({ dose, unit: 'mg', route: 'oral', scheduleType: 'daily', times: ['23:00'] });
const preview = (page) => page.getByRole('region', { name: 'Preview' });
const readCsv = (text) => Papa.parse<any>(text, { header: true, skipEmptyLines: true }).data;

async function printedPages(page) {
  await page.getByRole('button', { name: 'Print or save PDF' }).click();
  return page.locator('#printout');
}

async function chooseMarch(page) {
  await page.getByRole('tab', { name: 'Trends' }).click();
  await page.getByRole('button', { name: 'Share summary' }).click();
  await page.getByLabel('First day').fill('2026-03-01');
  await page.getByLabel('Last day').fill('2026-03-31');
  await expect(preview(page)).toContainText('1 Mar 2026 to 31 Mar 2026');
}

async function exportAll(page, format) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  return download(page, `Export ${format}`);
}

test('acceptance 10: a summary of March’s platelets holds nothing else', async ({ page, api, signIn }) => {
  await api.create('platelets', count('2026-02-28T23:59:00Z', 1101));
  await api.create('platelets', count('2026-03-01T00:00:00+13:00', 42));
  await api.create('platelets', count('2026-03-31T23:30:00-04:00', 57));
  await api.create('platelets', count('2026-04-01T00:00:00Z', 1102));
  await api.create('bleeds', {
    occurredAt: '2026-03-10T09:00:00Z',
    type: 'nose',
    durationMin: 5,
    severity: 'mild',
  });
  await api.create('plans', { ...daily(50), customName: 'Eltrombopag', startDate: '2026-03-01' });
  await signIn(page);
  await chooseMarch(page);
  await expect(preview(page)).toContainText('Eltrombopag');
  for (const name of Object.values(SUMMARY_SECTIONS).slice(1)) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }

  await expect(preview(page).getByRole('listitem')).toHaveText([
    /^1 Mar 2026, 00:00.*42/,
    /^31 Mar 2026, 23:30.*57/,
  ]);
  await expect(preview(page)).not.toContainText(/110\d|Eltrombopag|bleed/i);
  const rows = readCsv(await download(page, 'Download CSV'));
  expect(rows.map((row) => [row.Record, row.Date, row['Platelet count'], row['Platelet unit']])).toEqual([
    ['Platelet count', '2026-03-01', '42', '×10⁹/L'],
    ['Platelet count', '2026-03-31', '57', '×10⁹/L'],
  ]);
  await expect
    .poll(() => api.list('exports'))
    .toMatchObject([{ rangeStart: '2026-03-01', rangeEnd: '2026-03-31', sections: ['platelets'] }]);
});

test.describe('read in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('doses keep their amounts after a change, and 23:30 on 31 March in New York is in March', async ({
    page,
    api,
    signIn,
  }) => {
    const fields = { ...daily(50), customName: 'Eltrombopag', startDate: '2026-03-30' };
    const { id } = await api.create('plans', fields);
    const log = (day, amount) =>
      api.create('doses', {
        planId: id,
        at: `${day}T23:30:00-04:00`,
        status: 'taken',
        amount,
        unit: 'mg',
        scheduledDate: day,
        scheduledTime: '23:00',
      });
    await log('2026-03-30', 50);
    await api.call('PUT', `/plans/${id}`, { ...fields, changes: [{ ...daily(25), from: '2026-03-31' }] });
    await log('2026-03-31', 25);
    await signIn(page);

    await page.getByRole('tab', { name: 'Diary' }).click();
    await expect(entries(page).filter({ hasText: 'Taken' })).toHaveText([/25 mg/, /50 mg/]);

    await chooseMarch(page);
    await page.getByRole('switch', { name: 'Appendix' }).click();
    const pages = await printedPages(page);
    await expect(pages.locator('tr', { hasText: '23:30' })).toHaveText([
      /^30 Mar 2026, 23:30.*Taken50 mg/,
      /^31 Mar 2026, 23:30.*Taken25 mg/,
    ]);
    const logs = readCsv(await download(page, 'Download CSV')).filter((row) => row.Record === 'Dose log');
    expect(logs.map((row) => [row.Date, row.Time, row['Scheduled time'], row.Amount])).toEqual([
      ['2026-03-30', '23:30', '23:00', '50'],
      ['2026-03-31', '23:30', '23:00', '25'],
    ]);
  });
});

test('an awkward note stays text on screen, on paper and in the CSV', async ({ page, api, signIn }) => {
  const note = '=1+1, "café" 😀\n<script>document.title = "ran"</script><b>bold</b>';
  await api.create('platelets', count('2026-03-10T09:00:00Z', 42, note));
  await signIn(page);
  await chooseMarch(page);
  await expect(preview(page)).toContainText(note);

  const pages = await printedPages(page);
  expect(await pages.locator('td', { hasText: 'café' }).textContent()).toBe(note);
  await expect(pages.locator('script, td b')).toHaveCount(0);
  // The app's content security policy must let the document's styles through.
  await page.emulateMedia({ media: 'print' });
  await expect(pages.locator('h1')).toHaveCSS('color', 'rgb(30, 39, 97)');
  await page.emulateMedia({ media: null });
  expect(readCsv(await download(page, 'Download CSV'))[0].Note).toBe(`'${note}`);
});

test('a refused choice names its cause, and nothing can be shared until it is put right', async ({
  diary,
}) => {
  await chooseMarch(diary);
  await diary.getByLabel('Last day').fill('2026-02-01');
  await expect(diary.getByText('Last day cannot be before the first day.')).toBeVisible();
  await expect(diary.getByRole('button', { name: 'Download CSV' })).toBeDisabled();
  await expect(preview(diary)).toBeHidden();
  await diary.getByRole('radio', { name: '2 weeks' }).click();
  await expect(preview(diary)).toBeVisible();
});

test('the full export first fetches what another device has added', async ({ diary, api }) => {
  await diary.getByRole('tab', { name: 'Settings' }).click();
  const added = await api.create('platelets', count('2026-03-10T09:00:00Z', 42));
  const file = JSON.parse(await exportAll(diary, 'JSON'));
  expect(file.records.platelets).toEqual([added]);
  expect(file.caveat).toBeUndefined();
});

test('offline, the full export and the summary hold an unsent entry, and say what may be missing', async ({
  page,
  api,
  signIn,
}) => {
  await api.create('platelets', count('2026-03-10T09:00:00Z', 42));
  await signIn(page);
  await expect(page.getByRole('group', { name: 'Latest platelet count' })).toContainText('10 Mar 2026');
  await exportAll(page, 'JSON');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Platelet count', exact: true }).click();
  await page.getByRole('textbox', { name: 'Platelet count' }).fill('25');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  const file = JSON.parse(await exportAll(page, 'JSON'));
  expect(file).toMatchObject({ formatVersion: 2, caveat: expect.stringContaining('last synced') });
  expect(file.records.platelets).toMatchObject([{ value: 42 }, { value: 25, sync: 'pending' }]);
  await expect(page.getByRole('group', { name: 'Export my data' })).toContainText('last synced');
  expect(readCsv(await exportAll(page, 'CSV'))[2]).toMatchObject({ 'Platelet count': '25', Sync: 'pending' });

  await page.getByRole('button', { name: 'Share summary' }).click();
  expect(readCsv(await download(page, 'Download CSV'))).toMatchObject([
    { Record: 'May be partial', Note: expect.stringContaining('last synced') },
    { 'Platelet count': '25' },
  ]);
  await expect(await printedPages(page)).toContainText('May be partial. This device last synced');
  await page.context().setOffline(false);
  await expect.poll(() => api.list('exports')).toHaveLength(2);
});
