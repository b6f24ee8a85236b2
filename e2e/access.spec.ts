import AxeBuilder from '@axe-core/playwright';
import { expect } from './support';
import { test } from './tour';
import { findClippedText, findClippedTextAt } from './tour/clipping';
import { routesMissedBy } from './tour/routes';

for (const appearance of ['Dark', 'Light'] as const) {
  test(`axe finds nothing serious on any screen or dialog: ${appearance}`, async ({ page, tour }) => {
    const found: string[] = [];
    await tour(async (name) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact !== 'serious' && impact !== 'critical') continue;
        found.push(`${name}: ${id} at ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
      }
    }, appearance);
    expect(found).toEqual([]);
  });
}

test('nothing is clipped at 320 pt wide, with normal or 200% text', async ({ page, tour }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const found: string[] = [];
  await tour(async (name) => {
    for (const size of ['200%', '100%']) {
      found.push(...(await findClippedTextAt(page, size)).map((text) => `${name} at ${size}: ${text}`));
    }
  });
  expect(found).toEqual([]);
});

test('text follows the browser’s setting, and the check for clipping can fail', async ({ page }) => {
  await page.goto('/app/');
  const label = page.getByText('Send code');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(label).toHaveCSS('font-size', '32px');
  await label.evaluate((element) => (element.parentElement.style.cssText = 'height: 12px; min-height: 0'));
  expect(await findClippedText(page)).toEqual(['Send code']);
});

test('a word grows only while it fits, and the check finds one that is split', async ({ page }) => {
  await page.goto('/app/');
  const label = page.getByText('Send code');
  const narrow = (width: number) =>
    page.addStyleTag({ content: `[aria-label="Send code"] [dir] { width: ${width}px }` });
  await label.waitFor();
  await narrow(60);
  expect(await findClippedTextAt(page, '200%')).toEqual([]);
  expect(await label.evaluate((text) => parseFloat(getComputedStyle(text).fontSize))).toBeGreaterThan(16);
  await narrow(25);
  expect(await findClippedTextAt(page, '200%')).toEqual(['Send code']);
});

test('the tour notices a route that it has not shown', () => {
  const missed = routesMissedBy(['/', '/treatments/new'].map((path) => `http://localhost/app${path}`));
  expect(missed).toEqual(expect.arrayContaining(['/card', '/treatments/[id]', '/+not-found']));
  expect(missed).not.toContain('/');
  expect(missed).not.toContain('/treatments/new');
});
