import type { Page } from '@playwright/test';
import { choose, press } from '../steps';
import { expect, test as base } from '../support';
import { fillDiary, NOW } from './exampleDiary';
import { routesMissedBy } from './routes';
import { EMPTY_DIARY, fullDiaryStops, ONBOARDING, SIGNED_OUT, TROUBLE, type Stop } from './stops';

type Inspect = (name: string) => Promise<void>;

export async function settle(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await page.evaluate(() => document.fonts.ready);
}

/** An earlier stop may have left this form half filled. */
async function discardAnyDraft(page: Page) {
  if (!(await page.getByText('Draft restored').isVisible())) return;
  await press(page, 'Discard draft');
  await press(page, 'Discard');
  await expect(page.getByText('Draft restored')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** `tour` calls `inspect` on every screen and dialog. Those before Settings can be reached are always dark. */
export const test = base.extend<{ tour(inspect: Inspect, appearance?: 'Dark' | 'Light'): Promise<void> }>({
  timezoneId: 'UTC',
  // A server with another date would put its warning on every screen.
  serverOptions: { now: () => new Date(NOW) },
  contextOptions: { reducedMotion: 'reduce' },

  tour: ({ page, api, server, signIn }, use) =>
    use(async (inspect, appearance = 'Dark') => {
      base.setTimeout(900_000);
      const inspected: string[] = [];

      async function visit(stops: Stop[]) {
        for (const [name, path, ...steps] of stops) {
          await base
            .step(name, async () => {
              await page.context().setOffline(false);
              await page.goto(`/app${path}`);
              await settle(page);
              await discardAnyDraft(page);
              for (const step of steps) await step(page);
              await settle(page);
              await inspect(name);
              inspected.push(page.url());
            })
            // A tour takes minutes, so one broken stop must not hide the findings of the rest.
            .catch((error) => expect.soft(error.message, name).toBeUndefined());
        }
      }

      async function openSettings() {
        await page.goto('/app/settings');
        await choose(page, appearance);
        await expect(page.getByRole('radio', { name: appearance })).toBeChecked();
      }

      const diary = await fillDiary(api);
      await page.clock.setFixedTime(NOW);
      await visit(SIGNED_OUT);

      await page.goto('/app/');
      await press(page, 'Change address');
      await signIn(page, 'new@example.org');
      await visit(ONBOARDING);
      await openSettings();
      await visit(EMPTY_DIARY);

      await openSettings();
      await press(page, /^Sign out(?! other)/);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Sign out/ })
        .click();
      await signIn(page);
      await expect(page.getByText(/^Last synced/)).toBeVisible();
      await openSettings();
      await visit(fullDiaryStops(diary));

      server.faults.refuseWrites({ code: 'account_full', message: 'This account is full.' });
      server.faults.fail('DELETE /account');
      await visit(TROUBLE);
      expect.soft(routesMissedBy(inspected), 'Routes with no stop in e2e/tour/stops.ts').toEqual([]);
    }),
});
