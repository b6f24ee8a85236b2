import { EMAIL, expect, readStorage, test } from './support';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test.beforeEach(async ({ page }) => {
  await page.goto('/app/');
  await field(page, 'Email').fill(EMAIL);
  await press(page, 'Send code');
  await field(page, 'Code').waitFor();
});

test('the code field outlasts a restart, and the first code outlasts "Send it again"', async ({
  page,
  server,
}) => {
  const first = server.direct().codeFor(EMAIL);
  await page.reload();
  await press(page, 'Send it again');
  await expect(page.getByText('Look for the newest email')).toBeVisible();
  await field(page, 'Code').fill(first);
  await press(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Start my diary' })).toBeVisible();
  await expect.poll(async () => JSON.stringify(await readStorage(page))).not.toContain('awaitedCode');
});

test('"Change address" offers the address to correct, and takes it off the device', async ({ page }) => {
  await page.reload();
  await press(page, 'Change address');
  await expect(field(page, 'Email')).toHaveValue(EMAIL);
  expect((await readStorage(page)).indexed).toEqual({});
});

test('the address is forgotten once its code has run out', async ({ page }) => {
  await page.clock.setFixedTime(Date.now() + 10 * 60_000);
  await page.reload();
  await expect(field(page, 'Email')).toHaveValue('');
  await expect.poll(async () => (await readStorage(page)).indexed).toEqual({});
});
