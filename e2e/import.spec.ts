import { readFileSync } from 'node:fs';
import { chooseFile, field, press } from './steps';
import { expect, test } from './support';

const FORMAT_1 = readFileSync('mobile/test/data/fixtures/export-format-1.json');

test('pasted rows are imported offline after two questions, once, and undone from another device', async ({
  diary,
  api,
  anotherBrowser,
  signIn,
}) => {
  const stored = async () =>
    (await api.list('platelets')).map(({ takenAt, value }) => `${takenAt} ${value}`).sort();
  async function paste() {
    await field(diary, 'Or paste rows').fill(
      'Date\tPlatelets\n03/04/2021\t25\n05/04/2021\tclotted\n07/04/2021\t1200',
    );
    await press(diary, 'Read pasted rows');
    await press(diary, /^Day first.*Apr/);
    await press(diary, /^×10⁹\/L/);
  }
  await diary.goto('/app/history');
  await press(diary, /^Import counts/);
  await diary.context().setOffline(true);
  await paste();
  await expect(diary.getByRole('img', { name: 'Platelets chart' })).toBeVisible();
  await expect(diary.getByRole('group', { name: '1 row left out' })).toContainText(/Row 3.*clotted/);
  await press(diary, 'Import 2 counts');
  await expect(diary.getByRole('dialog')).toContainText('1200');
  await press(diary, 'Include it');
  await press(diary, 'Import more');
  await paste();
  await expect(diary.getByText('Your diary already has these counts.')).toBeVisible();
  await expect(diary.getByRole('group', { name: /already in your diary/ })).toContainText(/Row 2.*Row 4/);
  await diary.context().setOffline(false);
  await expect.poll(stored).toEqual(['2021-04-03 25', '2021-04-07 1200']);

  const other = await anotherBrowser();
  await signIn(other);
  const edited = (await api.list('platelets')).find(({ value }) => value === 25);
  await other.goto(`/app/log/platelets?id=${edited.id}`);
  await field(other, 'Platelet count').fill('26');
  await press(other, 'Save');
  await expect.poll(stored).toContain('2021-04-03 26');
  await other.goto('/app/import/counts');
  await press(other, /^Undo import of 1 count/);
  await expect.poll(stored).toEqual(['2021-04-03 26']);
});

test('a file that is too large is refused, and one with unknown headings asks for its columns', async ({
  diary,
}) => {
  await diary.goto('/app/import/counts');
  await chooseFile(diary, 'film.mov', Buffer.alloc(11_000_000));
  await expect(diary.getByText(/film.mov is too large/)).toBeVisible();
  await chooseFile(diary, 'mine.csv', 'When,A,B\n2021-04-03,7,25\n2021-04-10,8,31');
  await diary.getByRole('radiogroup', { name: 'Date column' }).getByRole('radio', { name: /When/ }).click();
  await diary.getByRole('radiogroup', { name: 'Count column' }).getByRole('radio', { name: /25$/ }).click();
  await press(diary, 'Continue');
  await press(diary, /^×10⁹\/L/);
  await expect(diary.getByText(/25 to 31 ×10⁹\/L/)).toBeVisible();
});

test('the last release’s export is previewed and imported, and then adds nothing', async ({ diary, api }) => {
  await diary.goto('/app/import/diary');
  await chooseFile(diary, 'half.json', FORMAT_1.subarray(0, 900));
  await expect(diary.getByText(/cut short/)).toBeVisible();
  await chooseFile(diary, 'export.json', FORMAT_1);
  await expect(diary.getByRole('group', { name: 'To add' })).toContainText('1 treatment plan');
  await expect(diary.getByText(/diary of keeper@example.com/)).toBeVisible();
  await press(diary, /^Import \d+ records/);
  await expect.poll(() => api.list('doses')).toHaveLength(1);
  await diary.reload();
  await chooseFile(diary, 'export.json', FORMAT_1);
  await expect(diary.getByText('Nothing to add')).toBeVisible();
});
