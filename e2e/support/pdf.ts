import type { Page } from '@playwright/test';

/** Prints the page with Chromium. `pages` has each page's width and height in points. */
async function pdfOf(page: Page, path?: string) {
  const pdf = await page.pdf({ preferCSSPageSize: true, path });
  const boxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)];
  return {
    pages: boxes.map(([, width, height]) => ({ width: Math.round(+width), height: Math.round(+height) })),
  };
}

export async function printPdf(page: Page, html: string, path?: string) {
  await page.setContent(html);
  return pdfOf(page, path);
}

/** Presses the app's button, and takes the place of the print dialog, which a test cannot close. */
export async function printFromApp(page: Page, path?: string) {
  await page.evaluate('window.isPrinting = false; window.print = () => (isPrinting = true); undefined');
  await page.getByRole('button', { name: 'Print or save PDF' }).click();
  await page.waitForFunction(() => (window as any).isPrinting);
  return pdfOf(page, path);
}
