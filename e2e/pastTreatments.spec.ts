import { COLLECTIONS } from '@symptom-diary/core/records';
import { twentySeconds, watchedChild } from '../core/test/diaries';
import { choose, field, openTab, press } from './steps';
import { expect } from './support';
import { test } from './support/sampleDiary';
import { button, group, openPlan, planFields } from './support/treatments';

test('a past treatment is added, joins its medicine’s plan, and is edited and deleted', async ({
  page,
  api,
  signIn,
}) => {
  await api.create('plans', planFields({ endDate: '2026-06-20' }));
  await signIn(page);
  await openTab(page, 'Treatments');
  await press(page, 'Add a past treatment');
  await press(page, 'Save');
  await expect(page.getByText(/^Choose a medicine/)).toBeVisible();
  await field(page, 'Medicine').fill('eltrombopag');
  await press(page, /^Use “/);
  await field(page, 'Date, year').fill('2021');
  await field(page, 'End date, year').fill('2020');
  await press(page, 'Save');
  await expect(page.getByText('End date cannot be before the start.')).toBeVisible();
  await field(page, 'End date, year').fill('');
  await field(page, 'Number of doses').fill('٤');
  await press(page, 'Save and add another');
  await press(page, 'Done');
  await expect(group(page, 'Eltrombopag').getByRole('button')).toHaveText([/20 Jun 2026/, /20214 doses/]);

  await press(page, /^2021/);
  await press(page, 'Change medicine');
  await field(page, 'Medicine').fill('ritux');
  await press(page, /^Rituximab/);
  await field(page, 'Number of doses').fill('');
  await press(page, 'Save');
  await expect
    .poll(async () =>
      (await api.list('pastTreatments')).map((course) => [
        course.medicationCode,
        course.customName,
        course.doseCount,
      ]),
    )
    .toEqual([['rituximab-infusion', undefined, undefined]]);

  await press(page, 'Rituximab 2021');
  await press(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('The entry for 2021 will');
  await press(page, 'Delete');
  await expect.poll(() => api.list('pastTreatments')).toEqual([]);
});

test('a splenectomy searched for as a medicine leads to the event form', async ({ diary }) => {
  await openTab(diary, 'Treatments');
  await press(diary, 'Add a past treatment');
  await field(diary, 'Medicine').fill('Spleen removed');
  await press(diary, /^Splenectomy/);
  await expect(field(diary, 'Date, year')).toHaveValue('');
});

test('a plan that ran out takes a reason, which Reopen clears', async ({ page, api, signIn }) => {
  const stored = async () => (await api.list('plans')).flatMap(({ note, endReason }) => [note, endReason]);
  await api.create('plans', planFields({ endDate: '2026-06-20' }));
  await signIn(page);
  await openPlan(page, /^Eltrombopag/);
  await press(page, 'Say why it stopped');
  await choose(page, 'Side effects');
  await field(page, 'Note').fill('No dairy');
  await press(page, 'Save');
  await expect(group(page, 'Plan')).toContainText('Why it stopped: Side effects');
  await expect.poll(stored).toEqual(['No dairy', 'Side effects']);
  await press(page, 'Reopen');
  await press(page, 'Save');
  await expect.poll(stored).toEqual(['No dairy', undefined]);
});

test('emptied profile fields are cleared, and the others kept', async ({
  page,
  api,
  storeSample,
  signIn,
  sample,
}) => {
  await storeSample();
  await signIn(page);
  await openTab(page, 'Settings');
  await press(page, 'Dana Diagnosed in November 2020');
  for (const name of [
    'Month of diagnosis',
    'Allergies',
    'Care team’s name',
    'Care team’s phone',
    'Emergency contact’s name',
  ])
    await field(page, name).fill('');
  await press(page, 'Clear Date of birth');
  await press(page, 'Save');
  const {
    diagnosisMonth: _month,
    allergies: _allergies,
    careTeam: _team,
    birthDate: _born,
    ...kept
  } = sample.profile;
  await expect
    .poll(async () =>
      Object.fromEntries(
        Object.entries(await api.call('GET', '/profile')).filter(([name]) => name in sample.profile),
      ),
    )
    .toEqual({ ...kept, emergencyContact: { phone: kept.emergencyContact.phone } });
});

test('the offer on Today stays hidden, and Settings still leads to the history', async ({ diary }) => {
  await press(diary, 'Hide this');
  await expect(diary.getByText(/later from Settings/)).toBeVisible();
  await diary.reload();
  await expect(group(diary, 'Next appointment')).toBeVisible();
  await expect(button(diary, 'Bring it in')).toBeHidden();
  await openTab(diary, 'Settings');
  await press(diary, /^Bring in your history/);
  await press(diary, /^Type old counts/);
  await expect(diary.getByLabel('Date', { exact: true })).toHaveValue('');
});

for (const generate of [watchedChild, twentySeconds]) {
  test.describe(generate.name, () => {
    test.use({ sample: generate() });

    test('the sample diary is stored whole, and opens', async ({
      page,
      api,
      storeSample,
      signIn,
      sample,
    }) => {
      await storeSample();
      for (const collection of COLLECTIONS)
        expect(await api.list(collection)).toHaveLength(sample.records[collection].length);
      await signIn(page);
      await expect(page.getByText(sample.profile.displayName)).toBeVisible();
    });
  });
}
