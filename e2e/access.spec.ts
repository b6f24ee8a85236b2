import AxeBuilder from '@axe-core/playwright';
import { expect } from './support';
import { test } from './tour';
import { findClippedText } from './tour/clipping';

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
      await page.evaluate(async (size) => {
        document.documentElement.style.fontSize = size;
        // A chart is drawn again once it has measured its new room.
        for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
      }, size);
      found.push(...(await findClippedText(page)).map((text) => `${name} at ${size}: ${text}`));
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
