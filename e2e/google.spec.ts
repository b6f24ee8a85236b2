// Google's script and keys are stand-ins of our own, so this shows the app's side and the page's policy, not Google's.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, keptForOffline, test } from './support';

const GOOGLE = 'https://accounts.google.com';
const SCRIPT = `${GOOGLE}/gsi/client`;
const CLIENT_ID = 'diary.apps.googleusercontent.com';

const scriptGiving = (credential) => `
  let options;
  window.google = { accounts: { id: {
    initialize: (given) => (options = given),
    renderButton(parent) {
      const onclick = () => options.client_id === '${CLIENT_ID}' && options.callback({ credential: '${credential}' });
      parent.append(Object.assign(document.createElement('button'), { textContent: 'Continue with Google', onclick }));
    },
  } } };`;

test('without a client id there is no button, and Google is not called', async ({ page, server }) => {
  await Promise.all([page.waitForResponse(`${server.url}/health`), page.goto('/app/')]);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Google/ })).toHaveCount(0);
});

test.describe('with a client id that was set after the first visit', () => {
  test.use({ standInOrigins: [GOOGLE] });

  test('the kept page is replaced as in any upgrade, with no hard reload', async ({
    page,
    context,
    server,
    problems,
  }) => {
    await context.route(SCRIPT, (route) =>
      route.fulfill({ contentType: 'text/javascript', body: scriptGiving('') }),
    );
    await page.goto('/app/');
    await keptForOffline(page);
    await server.restart({ env: { GOOGLE_CLIENT_IDS: CLIENT_ID } });

    await page.goto('/app/');
    await expect(page.getByText('A new version of the app is ready.')).toBeVisible();
    // The earlier policy, which refuses Google's script, holds until the page is replaced.
    expect(problems.splice(0).filter((problem) => !problem.includes(GOOGLE))).toEqual([]);
    await page.getByRole('button', { name: 'Reload' }).click();
    await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  });
});

test.describe('with a client id', () => {
  test.use({ standInOrigins: [GOOGLE], serverOptions: { env: { GOOGLE_CLIENT_IDS: CLIENT_ID } } });

  test('Google’s button signs in', async ({ page, context, server }) => {
    const { exportJWK, generateKeyPair, SignJWT } = await import('jose');
    const { publicKey, privateKey } = await generateKeyPair('RS256');
    const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(publicKey)), kid: 'test' }] });
    const keys = createServer((_request, response) => response.end(keySet)).unref();
    await once(keys.listen(0, '127.0.0.1'), 'listening');
    await server.restart({ googleKeysUrl: `http://127.0.0.1:${(keys.address() as AddressInfo).port}` });

    const idToken = await new SignJWT({
      iss: GOOGLE,
      aud: CLIENT_ID,
      sub: '1',
      email: 'ada@gmail.com',
      email_verified: true,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'test' })
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);
    await context.route(SCRIPT, (route) =>
      route.fulfill({ contentType: 'text/javascript', body: scriptGiving(idToken) }),
    );

    await page.goto('/app/');
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    await expect(page.getByRole('button', { name: 'Start my diary' })).toBeVisible();
    keys.close();
  });

  test('if Google’s script is blocked, the page says so and the emailed code still works', async ({
    page,
    context,
    signIn,
  }) => {
    await context.route(SCRIPT, (route) => route.abort());
    await page.goto('/app/');
    await expect(page.getByText('Google sign-in is not available just now.')).toBeVisible();
    await signIn(page);
    await expect(page.getByRole('button', { name: 'Start my diary' })).toBeVisible();
  });
});
