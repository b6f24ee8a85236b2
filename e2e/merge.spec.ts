// Two devices edit one diary. `page` is online, and `other` has not heard what it did.
import type { Page } from '@playwright/test';
import { add, choose, entries, field, press } from './steps';
import { expect } from './support';
import { button, group, openPlan, planFields, test as base } from './support/treatments';

const test = base.extend<{ other: Page; signInAndSplit(): Promise<void> }>({
  async other({ anotherBrowser, now }, use) {
    const other = await anotherBrowser();
    await other.clock.setSystemTime(now());
    await use(other);
  },
  signInAndSplit: ({ page, other, signIn, api: _onboardedAccount }, use) =>
    use(async () => {
      for (const device of [page, other]) {
        await signIn(device);
        await expect(button(device, /^(Last synced|Sync now)/)).toBeVisible();
      }
      await other.context().setOffline(true);
    }),
});

const COUNT = { takenAt: '2026-06-10T08:00:00+01:00', value: 250, source: 'lab' };
const reconnect = (device: Page) => device.context().setOffline(false);
const conflicts = (device: Page) => group(device, /^Two versions/);

async function save(device: Page) {
  await press(device, 'Save');
  await expect(button(device, 'Save')).toBeHidden();
}

async function correctAmount(device: Page, amount: string) {
  await openPlan(device, /^Eltrombopag/);
  await press(device, 'Edit');
  await press(device, 'A correction');
  await field(device, 'Amount').fill(amount);
  await save(device);
}

async function editEntry(device: Page, name: string, text: string) {
  await entries(device).first().click();
  await field(device, name).fill(text);
  await save(device);
}

test('a pause from a stale device neither puts the dose back up nor revives the plan', async ({
  page,
  other,
  api,
  signInAndSplit,
}) => {
  await api.create('plans', planFields());
  await signInAndSplit();
  await correctAmount(page, '25');
  await press(page, 'End');
  await press(page, 'End now');
  await expect.poll(() => api.list('plans')).toMatchObject([{ status: 'ended' }]);
  await openPlan(other, /^Eltrombopag/);
  await press(other, 'Pause');
  await save(other);
  await reconnect(other);

  await expect
    .poll(() => api.list('plans'))
    .toMatchObject([{ dose: 25, status: 'ended', pauses: [{ from: '2026-06-10' }] }]);
  await expect(group(other, 'Plan')).toContainText('25 mg');
});

test('a form left open does not undo a correction that arrives meanwhile', async ({
  page,
  other,
  api,
  signInAndSplit,
}) => {
  await api.create('platelets', COUNT);
  await signInAndSplit();
  await entries(other).first().click();
  await field(other, 'Note').fill('Fasting');
  await editEntry(page, 'Platelet count', '25');
  await reconnect(other);
  await expect(other.getByTestId('entry').first()).toContainText('25 ×');
  await save(other);

  await expect.poll(() => api.list('platelets')).toMatchObject([{ value: 25, note: 'Fasting' }]);
  await expect(conflicts(other)).toHaveCount(0);
});

test('clashes are shown until settled, and one tap takes the other version', async ({
  page,
  other,
  api,
  signInAndSplit,
}) => {
  await api.create('plans', planFields());
  await api.create('platelets', COUNT);
  await signInAndSplit();
  await editEntry(other, 'Note', 'Fasting');
  await entries(page).first().click();
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await correctAmount(page, '25');
  await expect.poll(() => api.list('plans')).toMatchObject([{ dose: 25 }]);
  await correctAmount(other, '75');
  await reconnect(other);
  await expect.poll(() => api.list('plans')).toMatchObject([{ dose: 75 }]);

  await other.goto('/app/');
  await expect(group(other, 'In your diary now')).toContainText('75 mg daily');
  await expect(group(other, 'The other version')).toContainText('25 mg daily');
  await press(other, '1 more change to check');
  await press(other, 'Use the other version');
  await expect.poll(() => api.list('plans')).toMatchObject([{ dose: 25 }]);

  await expect(group(other, 'In your diary now')).toContainText('Deleted');
  await press(other, 'Bring it back');
  await expect.poll(() => api.list('platelets')).toMatchObject([{ value: 250, note: 'Fasting' }]);
  await expect(other.getByText('Nothing to check')).toBeVisible();
});

for (const [choice, note] of [
  ['Keep both notes', 'Dizzy at noon\nSlept badly'],
  ['Leave as it is', 'Dizzy at noon'],
]) {
  test(`two devices each make the day’s entry: ${choice}`, async ({ page, other, api, signInAndSplit }) => {
    await signInAndSplit();
    for (const [device, typed] of [
      [page, 'Slept badly'],
      [other, 'Dizzy at noon'],
    ] as const) {
      await add(device, 'Fatigue & mood');
      await press(device, 'More fatigue');
      await choose(device, 'Okay');
      await field(device, 'Note').fill(typed);
      await save(device);
    }
    await expect.poll(() => api.list('wellbeing')).toHaveLength(1);
    await reconnect(other);
    await expect(group(other, 'The other version')).toContainText('Slept badly');
    await press(other, choice);

    await expect(conflicts(other)).toHaveCount(0);
    await expect.poll(() => api.list('wellbeing')).toMatchObject([{ note }]);
  });
}

test('onboarding on a second device adds to the profile, and erases nothing', async ({
  page,
  other,
  signIn,
}) => {
  await signIn(page);
  await signIn(other);
  await field(other, 'Name').fill('Ada');
  await other.context().setOffline(true);
  await field(page, 'Year of diagnosis').fill('2020');
  await field(page, 'Low platelet reference value').fill('50');
  await press(page, 'Start my diary');
  await press(other, 'Start my diary');
  await expect(button(other, 'Add')).toBeVisible();
  await reconnect(other);

  await expect(page.getByText(/Ada/)).toBeVisible();
  await page.goto('/app/settings/profile');
  await expect(field(page, 'Year of diagnosis')).toHaveValue('2020');
  await expect(field(page, 'Low platelet reference value')).toHaveValue('50');
});
