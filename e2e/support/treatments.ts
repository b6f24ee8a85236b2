import type { Page } from '@playwright/test';
import { expect, test as base } from './index';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).and(page.locator('input:visible'));
export const pill = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const group = (page: Page, name: string | RegExp) => page.getByRole('group', { name, exact: true });
export const dialog = (page: Page) => page.getByRole('dialog');
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function startPlan(page: Page, typed: string, found: RegExp) {
  await openTab(page, 'Treatments');
  await button(page, 'Add a treatment').last().click();
  await field(page, 'Medicine').fill(typed);
  await button(page, found).first().click();
}

export async function openPlan(page: Page, name: RegExp) {
  await openTab(page, 'Treatments');
  await button(page, name).click();
  // These come last, and a remark under them moves the buttons below.
  await expect(group(page, 'Since the start')).toContainText(/Taken|before this diary/);
}

export const planFields = (fields = {}) => ({
  medicationCode: 'eltrombopag-oral',
  dose: 50,
  unit: 'mg',
  route: 'oral',
  scheduleType: 'daily',
  times: ['08:00'],
  startDate: '2026-06-01',
  // The first write dates the plan's entry into the diary.
  updatedAt: '2026-06-01T07:00:00+01:00',
  ...fields,
});

export const logFields = (planId: string, scheduledDate: string, scheduledTime = '08:00', fields = {}) => ({
  planId,
  status: 'taken',
  at: `${scheduledDate}T${scheduledTime}:00+01:00`,
  amount: 50,
  unit: 'mg',
  scheduledDate,
  scheduledTime,
  ...fields,
});

/** With the browser and the server both running on from `localTime`, a summer time in London. */
export const test = base.extend<{ localTime: string; chemblUrl?: string; now: () => Date }>({
  localTime: ['2026-06-10T09:00', { option: true }],
  chemblUrl: [undefined, { option: true }],
  timezoneId: 'Europe/London',

  async now({ localTime }, use) {
    const shift = Date.parse(`${localTime}:00+01:00`) - Date.now();
    await use(() => new Date(Date.now() + shift));
  },
  serverOptions: ({ now, chemblUrl }, use) => use({ now, chemblUrl }),
  async page({ page, now }, use) {
    await page.clock.setSystemTime(now());
    await use(page);
  },
});
