// Two carers with one account. Nothing here reloads or refreshes to see what the other did.
import type { Page } from '@playwright/test';
import { expect } from './support';
import {
  button,
  dialog,
  field,
  group,
  logFields,
  openPlan,
  openTab,
  planFields,
  test as base,
} from './support/treatments';

const TODAY = '2026-06-10';
const ROW = 'Eltrombopag, Today, 08:00';
const PLAN = /^Eltrombopag 50 mg daily/;
const LOGGED = /The 08:00 dose is already logged as taken/;

const test = base.extend<{ planId: string; ann: Page; ben: Page }>({
  planId: async ({ api }, use) => use((await api.create('plans', planFields())).id),
  async ann({ planId: _plan, page, signIn }, use) {
    await signIn(page);
    await expect(group(page, ROW)).toBeVisible();
    await use(page);
  },
  async ben({ ann: _signedInFirst, anotherBrowser, signIn, now }, use) {
    const page = await anotherBrowser();
    await page.clock.setSystemTime(now());
    await signIn(page);
    await expect(group(page, ROW)).toBeVisible();
    await use(page);
  },
});

const tick = (page: Page, row = ROW) => button(page, `Mark taken: ${row}`).click();
const total = (page: Page, name: string) =>
  group(page, 'Since the start').getByRole('group', { name, exact: true });

test('a tick and its undoing show on whichever screen the other has open', async ({ ann, ben }) => {
  await tick(ann);
  await expect(group(ben, ROW)).toContainText('Taken');
  await openPlan(ben, PLAN);
  await button(ann, `Undo: ${ROW}`).click();
  await expect(total(ben, 'Taken: 0')).toBeVisible();
  await button(ben, 'Back').click();
  await openTab(ben, 'Diary');
  await tick(ann);
  await expect(button(ben, /50 mg.*Taken · Due/)).toBeVisible();
});

test('an open form warns, keeps its text, and asks before a second log', async ({ ann, ben, api }) => {
  await button(ben, /Due 08:00 · not\slogged/).click();
  await field(ben, 'Amount').fill('25');
  await tick(ann);
  await expect(ben.getByRole('alert')).toHaveText(LOGGED);
  await button(ben, 'Save').click();
  await button(ben, 'Do not log it').click();
  await expect(field(ben, 'Amount')).toHaveValue('25');
  expect(await api.list('doses')).toHaveLength(1);

  await button(ben, 'Save').click();
  await button(ben, 'Log it again').click();
  await expect(group(ann, ROW)).toContainText('Logged twice');
});

test('an open dialog warns, and asks before a second log', async ({ ann, ben, api }) => {
  await button(ben, `Missed or skipped: ${ROW}`).click();
  await tick(ann);
  await expect(dialog(ben).getByRole('alert')).toHaveText(LOGGED);
  await button(ben, 'Missed').click();
  await button(ben, 'Do not log it').click();

  for (const carer of [ann, ben]) {
    await button(carer, /^Yesterday: .* not logged/).click();
    await tick(carer, 'Eltrombopag, Yesterday, 08:00');
  }
  await button(ann, 'At the scheduled time').click();
  await expect(dialog(ben).getByRole('alert')).toHaveText(LOGGED);
  await button(ben, 'Just now').click();
  await button(ben, 'Do not log it').click();
  expect(await api.list('doses')).toHaveLength(2);
});

test.describe('a dose logged twice', () => {
  test.beforeEach(async ({ api, planId, ann, ben }) => {
    for (const time of ['08:01', '08:02'])
      await api.create('doses', logFields(planId, TODAY, '08:00', { at: `${TODAY}T${time}:00+01:00` }));
    for (const carer of [ann, ben]) await button(carer, `Remove a log: ${ROW}`).click();
  });

  test('the dialog offers no removal once the other has removed one', async ({ ann, ben }) => {
    await button(ann, /^Remove .*08:01/).click();
    await expect(dialog(ben)).toContainText('One is left: “Taken today at 08:02 · Eltrombopag 50 mg”');
    await expect(dialog(ben).getByRole('button')).toHaveText(['Close']);
  });

  test('both are told if each removes one', async ({ ann, ben, api }) => {
    await ben.context().setOffline(true);
    await button(ben, /^Remove .*08:02/).click();
    await button(ann, /^Remove .*08:01/).click();
    await expect.poll(() => api.list('doses')).toHaveLength(1);
    await ben.context().setOffline(false);
    for (const carer of [ann, ben]) {
      await openTab(carer, 'Settings');
      await button(carer, 'Review').click();
      await expect(carer).toHaveURL(/conflicts$/);
    }
  });
});

test('no request is held in the background, and the app catches up on its return', async ({
  ann,
  api,
  planId,
  server,
}) => {
  const turn = (state: string) =>
    ann.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await expect.poll(server.openRequests).toEqual([expect.stringContaining('GET /changes/wait')]);
  await turn('hidden');
  await expect.poll(server.openRequests).toEqual([]);
  const made = server.requests.length;
  await api.create('doses', logFields(planId, TODAY));
  await expect(group(ann, ROW)).toContainText('not logged');
  expect(server.requests).toHaveLength(made);
  await turn('visible');
  await expect(group(ann, ROW)).toContainText('Taken');
});

test('last taken, the totals and the delete warning follow an old month', async ({ ann, api }) => {
  const { id } = await api.create(
    'plans',
    planFields({ dose: 25, times: ['20:00'], startDate: '2026-01-01' }),
  );
  const old = await api.create('doses', logFields(id, '2026-04-02', '20:00'));
  await expect(group(ann, ROW)).toContainText(/Last taken .*2 Apr.* 50 mg/);
  await api.call('PUT', `/doses/${old.id}`, logFields(id, '2026-04-02', '20:00', { amount: 75 }));
  await expect(group(ann, ROW)).toContainText(/Last taken .*2 Apr.* 75 mg/);

  await openPlan(ann, /^Eltrombopag 25 mg daily/);
  await button(ann, 'Delete treatment').click();
  await expect(dialog(ann)).toContainText('Its 1 log will');
  await api.create('doses', logFields(id, '2026-04-03', '20:00'));
  await expect(dialog(ann)).toContainText('Its 2 logs will');
  await button(ann, 'Cancel').click();
  await expect(total(ann, 'Taken: 2')).toBeVisible();
});

test('the summary’s preview stays current, and each file checks for newer entries', async ({
  ann,
  api,
  server,
}) => {
  await ann.goto('/app/share');
  await expect(ann.getByText('Preview', { exact: true })).toBeVisible();
  await api.create('platelets', { takenAt: `${TODAY}T07:00:00+01:00`, value: 137, source: 'lab' });
  await expect(ann.getByText('137').filter({ visible: true }).first()).toBeVisible();

  const pulls = () => server.requests.filter((line) => line.startsWith('GET /changes?')).length;
  // So that the pulls counted are the button's own.
  server.faults.silence('GET /changes/wait');
  await ann.reload();
  for (let file = 0; file < 2; file++) {
    await expect.poll(() => api.list('exports')).toHaveLength(file);
    const before = pulls();
    await Promise.all([ann.waitForEvent('download'), button(ann, 'Download CSV').click()]);
    expect(pulls()).toBeGreaterThan(before);
  }
});

test('Delete my data calls no count whole until it is, and then keeps it current', async ({
  page,
  api,
  planId,
  server,
  signIn,
}) => {
  await api.create('doses', logFields(planId, '2026-06-01'));
  const mend = server.faults.fail(/^GET \/(changes|plans|doses)/);
  await signIn(page);
  await openTab(page, 'Settings');
  await button(page, /^Delete my data/).click();
  await expect(group(page, 'What goes')).toContainText('not been counted yet');
  mend();
  await expect(group(page, 'What goes').getByText(/^1 dose log$/)).toBeVisible();
  await api.create('doses', logFields(planId, TODAY));
  await expect(group(page, 'What goes')).toContainText('2 dose logs');
});

test('the sign-out question drops its warning once the change is sent', async ({ ann, server }) => {
  const mend = server.faults.fail('POST /changes');
  await tick(ann);
  await openTab(ann, 'Settings');
  await button(ann, /^Sign out(?! other)/).click();
  await expect(dialog(ann)).toContainText('lose 1 unsent change');
  mend();
  await expect(dialog(ann)).toContainText('stays in your account');
});
