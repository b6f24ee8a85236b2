import { buildSummary, summaryHtml } from '@symptom-diary/core/summary';
import { sixYears, twentySeconds } from '../core/test/diaries';
import { requestFor } from '../core/test/summary/requests';
import { openTab, press } from './steps';
import { expect } from './support';
import { test } from './support/sampleDiary';

for (const sample of [sixYears(), twentySeconds()]) {
  test.describe(sample.profile.displayName, () => {
    test.use({ sample });

    test('the app reads all that Background needs, and previews every cell that it prints', async ({
      page,
      storeSample,
      signIn,
    }) => {
      await storeSample();
      await signIn(page);
      await openTab(page, 'Settings');
      await page.getByRole('button', { name: 'Share summary' }).click();
      await press(page, 'Print or save PDF');

      const fromWholeDiary = await page.evaluate(
        (html) =>
          [...new DOMParser().parseFromString(html, 'text/html').querySelectorAll('td, svg')].map(
            (cell) => cell.textContent,
          ),
        summaryHtml(buildSummary(requestFor(sample))),
      );
      const printed = page.locator('#printout');
      await expect(printed.locator('td, svg')).toHaveText(fromWholeDiary);
      const preview = page.getByRole('region', { name: 'Preview' });
      for (const cell of new Set(await printed.locator('td').allTextContents()))
        await expect(preview).toContainText(cell);
    });
  });
}
