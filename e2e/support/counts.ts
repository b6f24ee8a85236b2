import { expect, type Page } from '@playwright/test';
import { add } from '../steps';
import type { Api } from './api';

/** From Today, and back to it. */
export async function addCount(page: Page, value: number) {
  await add(page, 'Platelet count');
  const field = page.getByRole('textbox', { name: /Platelet count/ });
  await field.fill(String(value));
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(field).toBeHidden();
}

export const shownCount = (page: Page, value: number) =>
  page.getByRole('button', { name: new RegExp(`\\b${value} ?×`) }).first();

export const valuesOn = async (api: Api) =>
  (await api.list('platelets')).map(({ value }) => value).sort((a, b) => a - b);
