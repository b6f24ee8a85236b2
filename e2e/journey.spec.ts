import type { Page } from '@playwright/test';
import { expect, keptForOffline } from './support';
import { button, field, group, openTab, startPlan, test } from './support/treatments';

const ADDRESS = 'new@example.org';
const ROW = 'Eltrombopag, Today, 08:00';

async function addPlan(page: Page) {
  await startPlan(page, 'eltrom', /^Eltrombopag Oral/);
  await field(page, 'Amount').fill('50');
  await button(page, 'Save').click();
  await openTab(page, 'Today');
}

async function tickAndCount(page: Page) {
  await button(page, `Mark taken: ${ROW}`).click();
  await button(page, 'Add').click();
  await button(page, 'Platelet count').click();
  await field(page, 'Platelet count').fill('25');
  await button(page, 'Save').click();
}

async function expectBoth(page: Page) {
  await expect(group(page, ROW)).toContainText('Taken 09:0');
  await expect(group(page, 'Latest platelet count')).toContainText('25');
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn(page, ADDRESS);
  await button(page, 'Start my diary').click();
});

test.afterEach(async ({ page, server, signIn, anotherBrowser, now }) => {
  await expect(page.getByText('Pending').filter({ visible: true })).toHaveCount(0);
  await server.restart();
  const second = await anotherBrowser();
  await second.clock.setSystemTime(now());
  await signIn(second, ADDRESS);
  await expectBoth(second);
});

test('a first plan, dose and count are on a second browser after the server restarts', async ({ page }) => {
  await addPlan(page);
  await tickAndCount(page);
  await expectBoth(page);
});

test('and also when the network is cut in the middle', async ({ page, context }) => {
  await addPlan(page);
  await keptForOffline(page);
  await context.setOffline(true);
  await tickAndCount(page);
  await expectBoth(page);
  await page.reload();
  await expectBoth(page);
  await expect(group(page, ROW)).toContainText('Pending');
  await context.setOffline(false);
});
