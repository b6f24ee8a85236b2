import { localDay } from '@symptom-diary/core/time';
import { add, field, openTab } from './steps';
import { expect, test } from './support';
import { touch } from './support/taps';
import { button, dialog, planFields } from './support/treatments';

test.use({ hasTouch: true });

for (const [viewport, gapMs] of [
  [{ width: 390, height: 844 }, 130],
  [{ width: 375, height: 667 }, 250],
] as const) {
  test.describe(`a second tap after ${gapMs} ms at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test('neither answers nor closes the dialog, wherever its row is', async ({ page, api, signIn }) => {
      for (const hour of [1, 2, 3, 4])
        await api.create(
          'plans',
          planFields({ startDate: localDay(new Date()), times: [`0${hour}:00`], updatedAt: undefined }),
        );
      await signIn(page);
      const crosses = button(page, /^Missed or skipped/);
      await expect(crosses).toHaveCount(4);
      for (const cross of await crosses.all()) {
        const touchAgain = await touch(cross);
        await dialog(page).waitFor();
        await touchAgain(gapMs);
        await button(page, 'Cancel').click();
      }
      await expect(page.getByText('0 of 4 logged')).toBeVisible();
    });

    test('does not sign out', async ({ diary: page }) => {
      await openTab(page, 'Settings');
      const touchAgain = await touch(button(page, /^Sign out(?! other)/));
      await dialog(page).waitFor();
      await touchAgain(gapMs);
      await button(page, 'Cancel').click();
      await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
    });

    test('does not reach the screen behind Save, though a later tap does', async ({ diary: page }) => {
      const tab = page.getByRole('tab', { name: 'Treatments' });
      const behind = (await tab.boundingBox())!;
      await add(page, 'Platelet count');
      await field(page, 'Platelet count').fill('42');
      const touchAgain = await touch(button(page, 'Save'), {
        x: behind.x + behind.width / 2,
        y: behind.y + 12,
      });
      await tab.waitFor();
      await touchAgain(gapMs);
      await expect(page.getByText('Saved', { exact: true })).toBeHidden();
      await expect(tab).toHaveAttribute('aria-selected', 'false');
      await touchAgain(1000);
      await expect(tab).toHaveAttribute('aria-selected', 'true');
    });
  });
}
