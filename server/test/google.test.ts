import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { startLocalService } from './support/localService';
import { startTestServer } from './support/testServer';

const NOW = new Date('2026-06-01T12:00:00Z');
const SECONDS = NOW.getTime() / 1000;
const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  exp: SECONDS + 3600,
  sub: 'first',
  email: 'first@gmail.com',
  email_verified: true,
};
const env = { GOOGLE_CLIENT_IDS: 'web-client, ios-client' };

let server, keySet, keys;
beforeAll(async () => {
  keys = await generateKeyPair('RS256');
  const published = JSON.stringify({ keys: [{ ...(await exportJWK(keys.publicKey)), kid: 'current' }] });
  keySet = await startLocalService(({ url }, response) =>
    response.writeHead(url === '/' ? 200 : 500).end(published),
  );
  server = await startTestServer({ env, googleKeysUrl: keySet.url, now: () => NOW });
});
afterAll(async () => {
  await server.close();
  await keySet.close();
});

const tokenWith = (claims = {}, key = keys.privateKey, kid = 'current') =>
  new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader({ alg: 'RS256', kid }).sign(key);

async function present(idToken, { to = server, createAccount = true } = {}) {
  const body = { idToken: await idToken, createAccount };
  const answer = await to.app.inject({ method: 'POST', url: '/auth/google', body });
  return { status: answer.statusCode, ...answer.json() };
}

test.each([{}, { aud: 'ios-client' }, { iss: 'accounts.google.com' }])(
  'a good token with %j signs in',
  async (claims) => {
    const { token } = await present(tokenWith(claims));
    const profile = await server.app.inject({
      url: '/profile',
      headers: { authorization: `Bearer ${token}` },
    });
    expect(profile.json().email).toBe('first@gmail.com');
  },
);

test.each([
  ['for another app', () => tokenWith({ aud: 'other-client' })],
  ['from another issuer', () => tokenWith({ iss: 'https://example.com' })],
  ['that has expired', () => tokenWith({ exp: SECONDS - 1 })],
  ['with no expiry', () => tokenWith({ exp: undefined })],
  ['with no subject', () => tokenWith({ sub: undefined })],
  ['signed with another key', async () => tokenWith({}, (await generateKeyPair('RS256')).privateKey)],
  ['that names an unknown key', () => tokenWith({}, keys.privateKey, 'unknown')],
  ['with no signature', () => new UnsecuredJWT(CLAIMS).encode()],
  ['that is plain text', () => 'text'],
])('a token %s is refused', async (_, make) => {
  expect(await present(make())).toMatchObject({ status: 401, code: 'unauthorized' });
});

test.each([
  { email: 'held@example.com' },
  { email: 'held@example.com', hd: 'example.com', email_verified: false },
  { email: 'held@notgmail.com' },
  { email: undefined },
])('Google does not vouch for %j, so a code is asked for', async (claims) => {
  await server.signIn('held@example.com');
  expect(await present(tokenWith({ sub: 'unvouched', ...claims }))).toMatchObject({
    status: 403,
    code: 'email_code_required',
  });
});

test('a vouched address joins its account, which then follows the subject and not the address', async () => {
  const { profile } = await server.signIn('work@example.com');
  const joined = await present(tokenWith({ sub: 'work', email: 'Work@Example.com', hd: 'example.com' }));
  const renamed = await present(tokenWith({ sub: 'work', email: 'renamed@example.org' }));
  expect([joined.profile, renamed.profile]).toEqual([profile, profile]);
});

test('createAccount: false makes no account', async () => {
  const token = tokenWith({ sub: 'new', email: 'new@gmail.com' });
  expect((await present(token, { createAccount: false })).status).toBe(404);
  const { profile } = await present(token);
  expect(await present(token, { createAccount: false })).toMatchObject({ status: 200, profile });
});

test.each([
  ["Google's keys cannot be fetched", env, 'unavailable'],
  ['no client id is set', {}, 'email_code_required'],
])('when %s, an emailed code is suggested', async (_, env, code) => {
  const to = await startTestServer({ env, googleKeysUrl: `${keySet.url}/failing`, now: () => NOW });
  const answer = await present(tokenWith(), { to }).finally(() => to.close());
  expect(answer).toMatchObject({ code, message: expect.stringContaining('emailed code') });
});

test('the same Google account signs in again to a new id, not onboarded', async () => {
  const claims = { sub: 'leaver', email: 'leaver@gmail.com' };
  const { token, profile } = await present(tokenWith(claims));
  const headers = { authorization: `Bearer ${token}` };
  const body = { onboardedAt: NOW.toISOString() };
  expect((await server.app.inject({ method: 'PUT', url: '/profile', headers, body })).statusCode).toBe(200);
  expect((await server.app.inject({ method: 'DELETE', url: '/account', headers })).statusCode).toBe(204);

  const again = await present(tokenWith(claims));
  expect(again.profile.id).not.toBe(profile.id);
  expect(again.profile.onboardedAt).toBeUndefined();
});
