import { findCode } from '../server/test/support/testServer';
import { field, press } from './steps';
import { EMAIL, expect, readStorage, test } from './support';

const NEW = 'ada.king@example.net';
const codeFor = (server, email) => findCode(server.direct().output, email, 'Email change');

async function enterNewCode(page, server) {
  await page.goto('settings');
  await press(page, /^Change email address/);
  await field(page, 'New email address').fill(NEW);
  await press(page, 'Send codes');
  await field(page, 'Code from the new address').waitFor();
  await page.reload();
  await field(page, 'Code from the new address').fill(codeFor(server, NEW));
}

test('both codes change the address at once, across a restart', async ({ diary, server }) => {
  await enterNewCode(diary, server);
  await field(diary, 'Code from the current address').fill(codeFor(server, EMAIL));
  await press(diary, 'Change address');
  await expect(diary.getByText('Email address changed')).toBeVisible();
  await expect(diary.getByText(NEW, { exact: true }).filter({ visible: true })).toBeVisible();
});

test('another device sees a waiting change, cancels it and erases the borrowed one', async ({
  diary: borrowed,
  server,
  anotherBrowser,
  signIn,
}) => {
  const owner = await anotherBrowser();
  await signIn(owner);
  await enterNewCode(borrowed, server);
  await press(borrowed, 'Change address');
  await press(borrowed, 'Start the wait');

  await expect(owner.getByText(`Your sign-in address changes to ${NEW} on`)).toBeVisible();
  await press(owner, 'Review');
  await press(owner, 'Cancel the change');
  await expect(owner.getByText('Change cancelled')).toBeVisible();
  await expect(borrowed.getByText('A change is waiting')).toBeHidden();

  await owner.goto('settings');
  await press(owner, /^Sign out other devices/);
  await expect(owner.getByRole('dialog')).toContainText('has not been sent yet is erased too');
  await press(owner, 'Sign them out');
  await expect(borrowed.getByText('Signed out from another device')).toBeVisible();
  expect(JSON.stringify(await readStorage(borrowed))).not.toMatch(/diary\/|example\.|session-tokens/);
});
