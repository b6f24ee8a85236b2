import type { Page } from '@playwright/test';

/** Prints the HTML with Chromium. `pages` has each page's width and height in points. */
export async function printPdf(page: Page, html: string, path?: string) {
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, path });
  const boxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)];
  return {
    pages: boxes.map(([, width, height]) => ({ width: Math.round(+width), height: Math.round(+height) })),
  };
}
