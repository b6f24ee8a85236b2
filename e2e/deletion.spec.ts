import { apiFor, EMAIL, expect, keptForOffline, readStorage, test } from './support';

const COUNT = { takenAt: '2024-03-10T09:00:00+01:00', value: 25, source: 'lab', note: 'private note' };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const unfinished = (page) => page.getByRole('heading', { name: 'Deletion not finished' });
const signOutReason = (page) => page.getByText('Your data is deleted');
const deleteRequests = (server) => server.requests.filter((line) => line === 'DELETE /account');

async function openDeletion(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Delete my data/ }).click();
  await expect(page.getByText('1 platelet count', { exact: true })).toBeVisible();
}

async function type(page, text) {
  await button(page, 'Delete my data').last().click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(text);
}

async function confirm(page) {
  await type(page, 'DELETE');
  await button(page, 'Delete everything').click();
}

async function expectStillAsking(page) {
  await expect(unfinished(page)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(page.getByText(/deleted/i)).toHaveCount(0);
  expect(JSON.stringify((await readStorage(page)).indexed)).toContain('deletionRequestedAt');
}

async function expectForgotten(page) {
  await expect(signOutReason(page)).toBeVisible();
  const { cachedUrls, ...stored } = await readStorage(page);
  expect(stored).toEqual({ local: {}, session: {}, cookies: '', indexed: {} });
  expect(cachedUrls.filter((url) => !new URL(url).pathname.startsWith('/app/'))).toEqual([]);
}

test.describe('in the app', () => {
  test.beforeEach(async ({ api, page, signIn }) => {
    await api.create('platelets', COUNT);
    await signIn(page);
    await openDeletion(page);
  });

  test('acceptance 11: typing DELETE deletes the account and signs out, and signing in again shows an empty app', async ({
    page,
    server,
    signIn,
  }) => {
    await type(page, 'delet');
    await button(page, 'Delete everything').click();
    await expect(page.getByText('That is not the word DELETE')).toBeVisible();
    expect(deleteRequests(server)).toEqual([]);

    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('  delete ');
    await button(page, 'Delete everything').evaluate((element) => [element.click(), element.click()]);
    await expectForgotten(page);
    expect(deleteRequests(server)).toHaveLength(1);

    await signIn(page);
    await button(page, 'Start my diary').click();
    await expect(page.getByText('No count yet')).toBeVisible();
  });

  test('after a 500, Retry is offered, also after a restart', async ({ page, server }) => {
    const mend = server.faults.fail('DELETE /account', {
      status: 500,
      code: 'internal',
      message: 'The server failed.',
    });
    await confirm(page);
    await expect(page.getByText('The server failed.')).toBeVisible();
    await page.reload();
    await expectStillAsking(page);

    const download = page.waitForEvent('download');
    await button(page, 'Export JSON').click();
    expect(String((await (await (await download).createReadStream()).toArray()).join(''))).toContain(
      COUNT.note,
    );

    const asked = deleteRequests(server).length;
    await button(page, 'Retry').click();
    await expect.poll(() => deleteRequests(server).length).toBeGreaterThan(asked);
    mend();
    await page.reload();
    await expectForgotten(page);
  });

  test('a silent server is given up on after 15 s, and asked again', async ({ page, server }) => {
    const mend = server.faults.silence('DELETE /account');
    await confirm(page);
    await expect(page.getByText('did not answer within 15 seconds')).toBeVisible({ timeout: 40_000 });
    await expectStillAsking(page);
    mend();
    await page.reload();
    await expectForgotten(page);
  });

  test('asked in airplane mode, it finishes by itself on reconnection', async ({ page, api }) => {
    await keptForOffline(page);
    await page.context().setOffline(true);
    await confirm(page);
    await expect(page.getByText('could not be reached')).toBeVisible();
    await page.reload();
    await expectStillAsking(page);
    await page.context().setOffline(false);
    await expectForgotten(page);
    await expect(api.list('platelets')).rejects.toThrow('account_deleted');
  });

  test('the other device shows the deletion by itself, and never asks for it', async ({
    page,
    server,
    anotherBrowser,
    signIn,
  }) => {
    const second = await anotherBrowser();
    await signIn(second);
    await second.getByRole('tab', { name: 'Treatments' }).click();
    await confirm(page);
    await expectForgotten(page);
    await expectForgotten(second);
    expect(deleteRequests(server)).toHaveLength(1);
  });

  test('news of a deletion is shown, and withdrawn if the profile has none', async ({ page, server }) => {
    const mend = server.faults.fail('', { status: 409, code: 'deletion_pending' });
    await page.goto('/app/');
    await expect(page.getByText('being deleted from another device')).toBeVisible();
    mend();
    await expect(button(page, 'Add')).toBeVisible();
    expect(deleteRequests(server)).toEqual([]);
  });

  test('the answer is lost, and the retry wipes the device', async ({ page, server }) => {
    server.faults.loseAnswer('DELETE /account', { times: 1 });
    await confirm(page);
    await expectForgotten(page);
    expect(deleteRequests(server)).toHaveLength(2);
  });
});

for (const token of ['live', 'expired']) {
  test(`a second device with an unsent entry (${token} token) wipes itself`, async ({ diary, server }) => {
    const mend = server.faults.fail('POST /changes');
    await diary.getByRole('button', { name: /No count yet/ }).click();
    await diary.getByRole('textbox', { name: /Platelet count/ }).fill('31');
    await button(diary, 'Save').click();
    await expect(diary.getByText('Pending').first()).toBeVisible();
    if (token === 'expired') {
      await server.restart({ now: () => new Date(Date.now() + 91 * 86_400_000) });
      mend();
      await diary.reload();
      await expect(diary.getByText(/^The sign-in for \w+•••@\S+ has run out/)).toBeVisible();
    }
    expect(Object.keys((await readStorage(diary)).indexed).join()).toContain('outbox');

    await diary.goto('about:blank');
    await (await apiFor(server, EMAIL)).call('DELETE', '/account');
    const newAccount = await apiFor(server, EMAIL);
    mend();
    await diary.goto('/app/');
    await expectForgotten(diary);
    expect(await newAccount.list('platelets')).toEqual([]);
  });
}

test('/delete-account deletes one account after another, without the app or onboarding', async ({
  page,
  server,
  signIn,
}) => {
  await page.goto('/delete-account');
  const headings = await page.evaluateHandle(() => {
    const seen = new Set();
    const note = () =>
      document.querySelectorAll('[role=heading]').forEach(({ textContent }) => seen.add(textContent));
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return seen;
  });
  for (const name of ['first', 'second']) {
    const email = `${name}@example.org`;
    const { profile } = await server.direct().signIn(email);
    await signIn(page, email);
    await confirm(page);
    await expectForgotten(page);
    await expect(page.getByText(/•••/)).toContainText(`${name.slice(0, 2)}•••@example.org`);
    expect((await server.direct().signIn(email)).profile.id).not.toBe(profile.id);
  }
  const seen = await headings.evaluate((all) => [...all]);
  expect(seen).toContain('Deleting your data');
  expect(seen).not.toContain('Deletion not finished');
});

for (const [way, leave] of Object.entries({
  'its arrow': (page) => button(page, 'Back').last().click(),
  "the browser's Back": (page) => page.goBack(),
})) {
  test(`/delete-account stores nothing, and leaving by ${way} signs out`, async ({
    api,
    page,
    server,
    signIn,
  }) => {
    await api.create('platelets', COUNT);
    await page.goto('/privacy');
    await page.getByRole('button', { name: /Delete an account/ }).click();
    await signIn(page);
    await expect(page.getByText('1 platelet count', { exact: true })).toBeVisible();
    expect((await readStorage(page)).indexed).toEqual({});

    await leave(page);
    await expect.poll(() => server.requests).toContain('POST /auth/sign-out');
    await page.getByRole('button', { name: /Delete an account/ }).click();
    await expect(page.getByRole('textbox', { name: 'Email', exact: true })).toHaveValue('');
    expect((await readStorage(page)).indexed).toEqual({});
  });
}

test('/delete-account makes no account for an address that has none', async ({ page, server }) => {
  await page.goto('/delete-account');
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(EMAIL);
  await button(page, 'Send code').click();
  const code = page.getByRole('textbox', { name: 'Code', exact: true });
  await code.waitFor();
  await code.fill(server.direct().codeFor(EMAIL));
  const answer = page.waitForResponse(/verify/);
  await button(page, 'Sign in').click();
  expect((await answer).status()).toBe(404);
  await expect(page.getByText((await (await answer).json()).message)).toBeVisible();
  expect((await readStorage(page)).indexed).toEqual({});
});

test('the privacy page opens signed out', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'What deletion does' })).toBeVisible();
});

test('a second tab waits, and can take the diary over', async ({ diary }) => {
  const second = await diary.context().newPage();
  await second.goto('/app/');
  await button(second, 'Use it here').click();
  await expect(button(second, 'Add')).toBeVisible();
  await expect(diary.getByText('Your diary is open in another tab')).toBeVisible();
});
