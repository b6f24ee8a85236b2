import { expect } from './support';
import { button, dialog, field, group, logFields, openPlan, planFields, test } from './support/treatments';

const TODAY = '2026-06-10';
const MORNING = 'Today, 08:00';
const ROW = `Eltrombopag, ${MORNING}`;

async function addTablets(api, fields = {}) {
  const plans = [];
  for (const customName of ['Amlodipine', 'Folic acid', 'Levothyroxine', 'Omeprazole'])
    plans.push(
      await api.create(
        'plans',
        planFields({ medicationCode: undefined, customName, startDate: TODAY, ...fields }),
      ),
    );
  return plans;
}

test('one tap logs the tablets of one time, one form moves them, and one Undo takes them back', async ({
  page,
  api,
  signIn,
}) => {
  await addTablets(api);
  await signIn(page);
  await button(page, `Mark all taken: ${MORNING}`).dblclick();
  await expect.poll(() => api.list('doses')).toHaveLength(4);
  await button(page, 'Undo').click();
  await expect(group(page, 'Doses today')).toContainText('0 of 4 logged');
  await button(page, 'Put back').click();
  await expect(group(page, 'Doses today')).toContainText('4 of 4 logged');

  await button(page, `Another time: ${MORNING}`).click();
  await field(page, 'Time').fill('07:40');
  await button(page, 'Save').click();
  await expect
    .poll(() => api.list('doses'))
    .toMatchObject(Array(4).fill({ at: `${TODAY}T07:40:00+01:00`, amount: 50 }));
});

test('a group leaves alone an injection, an amount set on the day and a skipped dose', async ({
  page,
  api,
  signIn,
}) => {
  const [skipped, ...rest] = await addTablets(api);
  await api.create('doses', logFields(skipped.id, TODAY, '08:00', { status: 'skipped', amount: undefined }));
  await api.create('plans', planFields({ medicationCode: 'romiplostim-injection', startDate: TODAY }));
  await api.create('plans', planFields({ dose: undefined, startDate: TODAY }));
  await signIn(page);
  await button(page, `Mark 3 of 6 taken: ${MORNING}`).click();
  await expect.poll(() => api.list('doses')).toHaveLength(4);
  const taken = (await api.list('doses')).filter(({ status }) => status === 'taken');
  expect(taken.map(({ planId }) => planId).sort()).toEqual(rest.map(({ id }) => id).sort());
});

test.describe('at 00:25, with last night logged at 00:20', () => {
  test.use({ localTime: '2026-06-10T00:25' });

  test("every way of logging tonight's dose asks first, with the times", async ({ page, api, signIn }) => {
    for (const { id } of await addTablets(api, { times: ['23:00'], startDate: '2026-06-09' }))
      await api.create('doses', logFields(id, '2026-06-09', '23:00', { at: `${TODAY}T00:20:00+01:00` }));
    await signIn(page);
    async function isAskedAfter(...names: (string | RegExp)[]) {
      for (const name of names) await button(page, name).click();
      await expect(dialog(page)).toContainText(
        /Due today at 23:00\.\sThis log is for today at 00:2\d\.\sLast taken today at 00:20\./,
      );
      await button(page, 'Cancel').click();
    }
    await isAskedAfter('Mark taken: Amlodipine, Today, 23:00');
    await isAskedAfter('Mark all taken: Today, 23:00');
    await isAskedAfter('Missed or skipped: Amlodipine, Today, 23:00', 'Missed');
    await isAskedAfter('Another time: Today, 23:00', 'Save');
    await isAskedAfter('Back', /^Amlodipine.*Due 23:00 · not\slogged/, 'Save');
    expect(await api.list('doses')).toHaveLength(4);

    await button(page, 'Save').click();
    await button(page, 'Log it').click();
    await expect.poll(() => api.list('doses')).toHaveLength(5);
  });
});

test("Undo asks before it removes another device's new log, and can put it back with its note", async ({
  page,
  api,
  signIn,
}) => {
  const plan = await api.create('plans', planFields({ startDate: TODAY }));
  const { id } = await api.create('doses', logFields(plan.id, TODAY, '08:00', { note: 'With breakfast' }));
  await signIn(page);
  await button(page, `Undo: ${ROW}`).click();
  await expect(dialog(page)).toContainText('With breakfast');
  await button(page, 'Remove').click();
  await expect.poll(() => api.list('doses')).toEqual([]);
  await button(page, 'Put back').click();
  await expect.poll(() => api.list('doses')).toMatchObject([{ id, note: 'With breakfast' }]);
});

test('the calendar fills in a run of days after showing the count, and one Undo empties it again', async ({
  page,
  api,
  signIn,
}) => {
  const plan = await api.create('plans', planFields());
  await api.create(
    'doses',
    logFields(plan.id, '2026-06-04', '08:00', { status: 'missed', amount: undefined }),
  );
  await signIn(page);
  await openPlan(page, /^Eltrombopag 50 mg daily/);
  await button(page, 'Fill in several days').click();
  await field(page, 'First day').fill('2026-06-03');
  await expect(page.getByText(/6 of 50 mg\. Left alone: 1 dose/)).toBeVisible();
  await button(page, 'Save 6 doses as taken').click();
  await expect(button(page, 'Tuesday 9 June 2026: Taken 50 mg')).toBeVisible();
  await expect.poll(() => api.list('doses')).toHaveLength(7);
  await button(page, 'Undo').click();
  await expect.poll(() => api.list('doses')).toMatchObject([{ status: 'missed' }]);
});
