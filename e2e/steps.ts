// What a person does on the app's screens, by the names that they see.
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** The last of that name, since a dialog’s button comes after the one that opened it. */
export async function press(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function add(page: Page, kind: string) {
  await press(page, 'Add');
  await page.getByRole('dialog').getByRole('button', { name: kind, exact: true }).click();
}

/** The rows on the screen in front. */
export const entries = (page: Page) => page.getByTestId('entry').filter({ visible: true });

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function download(page: Page, button: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: button }).click(),
  ]);
  return readFile(await file.path(), 'utf8');
}

/** What is written on the page, and what a screen reader says. */
export const shownTexts = () => [
  document.body.innerText,
  ...[...document.querySelectorAll('[aria-label], [placeholder]')].map(
    (element) => element.ariaLabel ?? element.getAttribute('placeholder'),
  ),
];
