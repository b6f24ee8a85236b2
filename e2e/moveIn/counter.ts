import { test, type Page } from '@playwright/test';
import { choose, chooseFile, openTab, press } from '../steps';

/** Drives the page and counts the actions of each part. A tap, a filled field and a chosen file are one each. */
export function countingUser(page: Page) {
  const actions: Record<string, number> = {};
  let current = '';

  function counted<Args extends unknown[]>(action: (page: Page, ...args: Args) => Promise<unknown>) {
    return (...args: Args) => {
      actions[current] = (actions[current] ?? 0) + 1;
      return action(page, ...args);
    };
  }

  const fill = counted((_, label: string, text: string) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')).fill(text),
  );

  return {
    actions,
    part(name: string, body: () => Promise<unknown>) {
      current = name;
      return test.step(name, body);
    },
    press: counted(press),
    choose: counted(choose),
    switchOn: counted((_, name: string) => page.getByRole('switch', { name }).click()),
    openTab: counted(openTab),
    chooseFile: counted(chooseFile),
    /** By label. A field with no value is passed over. */
    async fill(fields: Record<string, string | number | undefined>) {
      for (const [label, value] of Object.entries(fields)) {
        if (value !== undefined) await fill(label, String(value));
      }
    },
  };
}

export type User = ReturnType<typeof countingUser>;
