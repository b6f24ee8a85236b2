import { choose, field, press } from './steps';
import { expect } from './support';
import { test } from './support/sampleDiary';
import { button, group } from './support/treatments';

// It is the morning of 9 December 2026, in New York.
const appointment = (day, type, notes?) => ({ at: `${day}T07:30:00-05:00`, type, notes });
const preview = (page) => page.getByRole('region', { name: 'Preview' });

test('Today prepares for the visit behind a blood test, and notes just typed are its questions', async ({
  page,
  api,
  signIn,
}) => {
  await api.create('appointments', appointment('2026-07-02', 'haematology'));
  await api.create('appointments', appointment('2026-12-10', 'labDraw', 'Fasting'));
  await api.create('appointments', appointment('2026-12-17', 'haematology', 'Can I fly?'));
  await signIn(page);
  await expect(group(page, 'Next appointment')).toContainText(/Lab draw.*Haematology/);
  await press(page, 'Prepare for this visit');
  await expect(page.getByLabel('First day')).toHaveValue('2026-07-02');
  await expect(page.getByLabel('Last day')).toHaveValue('2026-12-09');
  await expect(preview(page)).toContainText('Can I fly?');

  await press(page, 'Edit the questions');
  await field(page, 'Notes').fill('Can I dive?');
  await press(page, 'Save and prepare for this visit');
  await expect(preview(page)).toContainText('Can I dive?');
  await press(page, 'Back');
  await expect(group(page, 'Next appointment')).toContainText('Can I dive?');

  await press(page, 'See all appointments');
  await press(page, /2 Jul/);
  await press(page, 'Prepare for this visit');
  await expect(page.getByText(/^The diary has no earlier haematology visit/)).toBeVisible();
  await expect(page.getByLabel('First day')).toHaveValue('2026-04-03');
  await expect(page.getByLabel('Last day')).toHaveValue('2026-07-02');
});

test('a visit can still be prepared for in the waiting room, after its time', async ({
  page,
  api,
  signIn,
}) => {
  await api.create('appointments', appointment('2026-12-09', 'haematology'));
  await signIn(page);
  await expect(button(page, 'Prepare for this visit')).toBeVisible();
});

test('ten weekly blood tests take one form, keep their time when the clocks change, and are undone together', async ({
  diary,
  api,
}) => {
  await press(diary, /Add an appointment/);
  await choose(diary, 'Lab draw');
  await diary.getByLabel('Date', { exact: true }).fill('2027-02-03');
  await diary.getByLabel('Time', { exact: true }).fill('09:00');
  await diary.getByRole('switch', { name: 'Repeat weekly' }).click();
  await field(diary, 'Number of weeks').fill('100');
  await press(diary, 'Save');
  await expect(diary.getByText('Number of weeks must be a whole number from 2 to 52.')).toBeVisible();
  await field(diary, 'Number of weeks').fill('10');
  await expect(diary.getByText('10 appointments. The last is on Wednesday 7 April 2027.')).toBeVisible();
  await press(diary, 'Save');

  const times = async () => (await api.list('appointments')).map(({ at }) => at).sort();
  await expect.poll(times).toHaveLength(10);
  expect(await times()).toEqual(
    expect.arrayContaining(['2027-03-10T09:00:00-05:00', '2027-03-17T09:00:00-04:00']),
  );
  await press(diary, 'Undo');
  await expect.poll(times).toEqual([]);
});

test('the appendix is asked for, and leaving out notes keeps a visit’s questions', async ({
  page,
  api,
  signIn,
}) => {
  await api.create('platelets', { takenAt: '2026-12-01', value: 42, source: 'lab', note: 'After a party' });
  await api.create('appointments', appointment('2026-12-17', 'haematology', 'Can I fly?'));
  await signIn(page);
  await press(page, 'Prepare for this visit');
  await expect(page.getByRole('checkbox', { name: 'Background' })).toBeChecked();
  await expect(preview(page)).not.toContainText('Appendix');
  await page.getByRole('switch', { name: 'Appendix' }).click();
  await expect(preview(page)).toContainText(/Appendix.*After a party/s);
  await page.getByRole('switch', { name: 'Notes' }).click();
  await expect(preview(page)).not.toContainText('After a party');

  await press(page, 'Print or save PDF');
  const printed = page.locator('#printout');
  await expect(printed).toContainText('Can I fly?');
  await expect(printed).not.toContainText('After a party');
});
