import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { TestServerOptions } from '../../server/test/support/testServer';
import { apiFor, type Api } from './api';
import { startDiaryServer, type DiaryServer } from './server';
import { paceClicks } from './taps';
import { watch } from './watch';

export { expect };
export { apiFor } from './api';
export { readStorage } from './storage';

export const EMAIL = 'ada@example.org';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** Other origins that a page may call. The test must answer for them with `route`. */
  standInOrigins: string[];
  server: DiaryServer;
  /** What will fail the test when it ends. A test that expects an entry takes it out. */
  problems: string[];
  /** `EMAIL`'s account, onboarded. */
  api: Api;
  /** Goes through the Welcome screen, and resolves once it has been left. */
  signIn(page: Page, email?: string): Promise<void>;
  /** `page`, signed in to `api`'s account and showing Today. */
  diary: Page;
  /** A blank page with storage of its own: a second device. */
  anotherBrowser(options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  standInOrigins: [[], { option: true }],

  async server({ serverOptions }, use) {
    const server = await startDiaryServer(serverOptions);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(`${server.url}/app/`),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async problems({}, use) {
    const problems: string[] = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  async context({ context, server, standInOrigins, problems }, use) {
    await watch(context, [server.url, ...standInOrigins], problems);
    await paceClicks(context);
    await use(context);
  },

  api: async ({ server }, use) => use(await apiFor(server, EMAIL)),

  signIn: ({ server }, use) =>
    use(async (page, email = EMAIL) => {
      if (!page.url().startsWith(server.url)) await page.goto('/app/');
      const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
      await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
      await page.getByRole('button', { name: 'Send code' }).click();
      await codeField.waitFor();
      await codeField.fill(server.direct().codeFor(email));
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await expect(codeField).toBeHidden();
    }),

  async diary({ page, api: _onboardedAccount, signIn }, use) {
    await signIn(page);
    await expect(page.getByRole('button', { name: 'Add', exact: true })).toBeVisible();
    await use(page);
  },

  async anotherBrowser({ browser, server, baseURL, standInOrigins, problems }, use) {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      await watch(context, [server.url, ...standInOrigins], problems);
      await paceClicks(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Resolves once the page can be reloaded with no network. */
export async function keptForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
