import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { BATCH_LIMIT_KIB } from '@symptom-diary/core/api';
import { COLLECTIONS } from '@symptom-diary/core/records';
import { BODY_LIMIT_KIB } from '../../src/http/errors';
import { DAY, PLAN_ID, samples } from '../support/samples';
import { startTestServer } from '../support/testServer';

const RUNS = { seed: 1, numRuns: 15 };
const OTHER_ID = randomUUID();
const DEPTH = 30_000;
const ENDS_SESSION = ['/account', '/auth/sign-out'];
const EMAIL = 'fuzz@example.com';

const rawValue = fc.oneof(
  fc.json({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }).map((text) => JSON.stringify(text)),
  fc.constantFrom(
    '"a\\u0000b"',
    '"\\ud800"',
    '1e999',
    '"0000-00-00"',
    '"2024-02-30T25:00:00+99:99"',
    '{"toString":1,"valueOf":1,"length":1}',
    '{"__proto__":{"a":1}}',
    `"${'x'.repeat(100_000)}"`,
    '['.repeat(DEPTH) + ']'.repeat(DEPTH),
    `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
  ),
);
const malformed = fc.oneof(
  rawValue,
  rawValue.map((json) => json.slice(0, -1)),
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
);
const urlText = fc.oneof(
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
  fc.constantFrom('%', '%00', '%ff', '-1', '1e99', '2024-02-30', 'x'.repeat(5000), DAY, OTHER_ID),
);

let server;
let token;
const routes = [];

beforeAll(async () => {
  server = await startTestServer({
    configure(app) {
      app.addHook('onRoute', ({ method, url }) => void (method !== 'HEAD' && routes.push({ method, url })));
    },
  });
  ({ token } = await server.signIn(EMAIL));
});
afterAll(() => server.close());

function send(method, url, body?, bearer = token) {
  const headers = { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' };
  return server.app.inject({ method, url, body, headers });
}

async function sendToRoute({ method, url }, { address = OTHER_ID, query = '', body = undefined }) {
  const session = ENDS_SESSION.includes(url) ? await server.signIn('leaver@example.com') : { token };
  const answer = await send(method, url.replace(/:\w+/, address) + query, body, session.token);
  await server.catchUp();
  return answer;
}

/** A 502 is right for the lookup, whose service no test can reach. */
function expectHandled(answer) {
  expect([200, 201, 204, 400, 401, 403, 404, 413, 502]).toContain(answer.statusCode);
  if (answer.statusCode < 400) return;
  expect(answer.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

const routesWithBodies = () => routes.filter(({ method }) => method !== 'GET');

test('every route handles malformed and deeply nested bodies', async () => {
  expect(routesWithBodies().length).toBeGreaterThan(COLLECTIONS.length * 3);
  for (const route of routesWithBodies()) {
    const property = fc.asyncProperty(malformed, async (body) =>
      expectHandled(await sendToRoute(route, { body })),
    );
    await fc.assert(property, RUNS);
  }
});

test('every route refuses an oversized body', async () => {
  for (const route of routesWithBodies()) {
    const limitKib = route.url === '/changes' ? BATCH_LIMIT_KIB : BODY_LIMIT_KIB;
    const body = JSON.stringify({ note: 'x'.repeat(limitKib * 1024) });
    expect((await sendToRoute(route, { body })).json().code).toBe('too_large');
  }
});

test('every route handles bad addresses and queries', async () => {
  const names = fc.constantFrom('cursor', 'limit', 'from', 'to', 'updatedAt', 'q', '__proto__');
  const queries = fc
    .array(fc.tuple(names, urlText), { maxLength: 3 })
    .map((pairs) => `?${pairs.map((pair) => pair.join('=')).join('&')}`);
  for (const route of routes) {
    const property = fc.asyncProperty(urlText, queries, async (address, query) =>
      expectHandled(await sendToRoute(route, { address, query, body: '{}' })),
    );
    await fc.assert(property, RUNS);
  }
});

test.each([
  ...Object.entries(samples()).map(([collection, sample]) => ['POST', `/${collection}`, sample]),
  ['PUT', '/profile', { displayName: 'Sam' }],
  ['POST', '/auth/email-code', { email: EMAIL }],
  ['POST', '/auth/email-code/verify', { email: EMAIL, code: '000000', createAccount: true }],
  ['POST', '/auth/google', { idToken: 'a.b.c' }],
])('%s %s handles any value in one field of a good body', async (method, url, sample) => {
  await send('PUT', `/plans/${PLAN_ID}`, samples().plans);
  const names = fc.constantFrom(...Object.keys(sample), 'id', 'updatedAt');
  const property = fc.asyncProperty(names, rawValue, async (name, value) => {
    const body = JSON.stringify({ ...(sample as object), [name]: '@' }).replace('"@"', () => value);
    expectHandled(await send(method, url, body));
  });
  await fc.assert(property, { ...RUNS, numRuns: 100 });
});

test.each(['changes', ...COLLECTIONS])('/%s names a bad cursor', async (path) => {
  const cursors = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.stringMatching(/^[0-9a-f]{12}\.\d{16,30}$/),
    fc.stringMatching(/^2024-01-01_\d{16,30}_[0-9a-f]{12}$/),
  );
  const property = fc.asyncProperty(cursors, async (cursor) => {
    const answer = await send('GET', `/${path}?cursor=${encodeURIComponent(cursor)}`);
    expect([answer.statusCode, answer.json().code]).toEqual([400, 'bad_cursor']);
  });
  await fc.assert(property, RUNS);
});
