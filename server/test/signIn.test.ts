import { MAIL_FROM, startMailServer } from './support/mailServer';
import { startTestServer } from './support/testServer';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let server, mail;
let nowMs = Date.parse('2026-06-01T12:00:00Z');

beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({
    now: () => new Date(nowMs),
    relaxedLimits: false,
    env: mail.env,
  });
});
afterAll(async () => {
  await server.close();
  await mail.close();
});
beforeEach(() => {
  mail.inbox = [];
  mail.isRefusing = false;
  // Every hourly count expires.
  nowMs += DAY;
});

async function call(options) {
  const answer = await server.app.inject({ method: 'POST', ...options });
  return {
    status: answer.statusCode,
    retryAfter: answer.headers['retry-after'],
    ...(answer.body && answer.json()),
  };
}
const ask = (email) => call({ url: '/auth/email-code', body: { email } });
const verify = (email, code, more = {}) =>
  call({ url: '/auth/email-code/verify', body: { email, code, ...more } });
const withToken = (token, method = 'GET', url = '/profile') =>
  call({ method, url, headers: { authorization: `Bearer ${token}` } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email) {
  expect((await ask(email)).status).toBe(204);
  return mail.lastCode();
}
const signIn = async (email, more?) => verify(email, await mailedCode(email), more);

test('the emailed code signs in, and neither the email nor the log gives anything away', async () => {
  const { token } = await signIn('first@example.com');
  expect(await withToken(token)).toMatchObject({ status: 200, email: 'first@example.com' });
  expect(mail.inbox).toMatchObject([{ to: ['first@example.com'], from: MAIL_FROM }]);
  expect(mail.inbox[0].subject + mail.inbox[0].text).not.toMatch(/\bITP\b|platelet|thrombo/i);
  expect(server.output.join()).not.toContain('first@');
  expect(await ask('first@example.com')).toEqual(await ask('unknown@example.com'));
});

test('case, stray spaces and Arabic digits reach the same account', async () => {
  const { profile } = await signIn('case@example.com');
  const code = await mailedCode(' Case@Example.COM ');
  const arabic = code.slice(3).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]);
  const pasted = ` ${code.slice(0, 3)} ${arabic}\n`;
  expect(await verify('CASE@example.com', pasted)).toMatchObject({ status: 200, profile });
});

test.each(['', 'name', 'name@host', 'a@example.com, b@example.com', 'a@example.com\nb', 5, null])(
  '%j is not an address',
  async (email) => {
    expect(await ask(email)).toMatchObject({ status: 400, fields: { email: expect.any(String) } });
    expect(mail.inbox).toEqual([]);
  },
);

test('a code works once, even when sent twice at the same moment', async () => {
  const code = await mailedCode('once@example.com');
  const answers = await Promise.all([1, 2].map(() => verify('once@example.com', code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code works only for its own address', async () => {
  const code = await mailedCode('mine@example.com');
  expect((await verify('yours@example.com', code)).status).toBe(400);
});

test('a slow first code still works after another is sent, and using it ends both', async () => {
  const earlier = await mailedCode('twice@example.com');
  const later = await mailedCode('twice@example.com');
  expect((await verify('twice@example.com', earlier)).status).toBe(200);
  expect((await verify('twice@example.com', later)).status).toBe(400);
});

test.each([
  [10 * MINUTE - 1, 200],
  [10 * MINUTE, 400],
])('%i ms after it was sent, a code gets %i', async (age, status) => {
  const code = await mailedCode('age@example.com');
  nowMs += age;
  expect((await verify('age@example.com', code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries, the right code gets %i', async (tries, status) => {
  const code = await mailedCode('tries@example.com');
  // A code that is too short is a slip, and costs no try.
  expect((await verify('tries@example.com', '123')).fields.code).toMatch(/6 digits/);
  for (let done = 0; done < tries; done++) {
    expect((await verify('tries@example.com', otherThan(code))).fields.code).toMatch(/not right/);
  }
  expect((await verify('tries@example.com', code)).status).toBe(status);
});

test("after a stranger has used up an address's 5 short codes, its owner is emailed a long one", async () => {
  for (let sent = 0; sent < 5; sent++) expect(await mailedCode('often@example.com')).toMatch(/^\d{6}$/);
  nowMs += 20 * MINUTE;
  const code = await mailedCode('OFTEN@example.com');
  expect(code).toMatch(/^\d{4} \d{4} \d{4} \d{4}$/);
  expect((await verify('often@example.com', code)).status).toBe(200);
});

test("mail that cannot be sent is reported, and uses none of the address's codes", async () => {
  mail.isRefusing = true;
  for (let asked = 0; asked < 6; asked++) {
    expect(await ask('bounce@example.com')).toMatchObject({ status: 502, code: 'mail_failed' });
  }
  expect(server.output.join()).not.toContain('bounce@');
  mail.isRefusing = false;
  expect((await signIn('bounce@example.com')).status).toBe(200);
});

test('signing out ends that session alone', async () => {
  const phone = await signIn('out@example.com');
  const browser = await signIn('out@example.com');
  expect((await withToken(phone.token, 'POST', '/auth/sign-out')).status).toBe(204);
  expect(await withToken(phone.token)).toMatchObject({ status: 401, code: 'unauthorized' });
  expect((await withToken(browser.token)).status).toBe(200);
});

test('a session expires after 90 days without use', async () => {
  const used = await signIn('expiry@example.com');
  const idle = await signIn('expiry@example.com');
  nowMs += 90 * DAY;
  // Use is noted in the background, so watch for that write.
  const writes = jest.spyOn(server.context.database, 'write');
  expect((await withToken(used.token)).status).toBe(200);
  await Promise.all(writes.mock.results.map(({ value }) => value));
  writes.mockRestore();
  nowMs += 1;
  expect(await withToken(idle.token)).toMatchObject({ status: 401, code: 'session_expired' });
  expect((await withToken(used.token)).status).toBe(200);
});

test('createAccount: false admits a known address and makes no account for another', async () => {
  const existingOnly = { createAccount: false };
  for (let asked = 0; asked < 2; asked++) {
    expect(await signIn('later@example.com', existingOnly)).toMatchObject({ status: 404, code: 'not_found' });
  }
  const { profile } = await signIn('later@example.com');
  expect(await signIn('later@example.com', existingOnly)).toMatchObject({ status: 200, profile });
});
