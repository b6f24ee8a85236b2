import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CODE_MINUTES } from '@symptom-diary/core/api';
import { CODE_RULES, issueCode, redeemCode } from '../src/auth/codes';
import { WINDOW_MS } from '../src/auth/counts';
import { startTestServer } from './support/testServer';

const EMAIL = 'owner@example.com';
const HOUR = 3_600_000;

let server;
let nowMs = Date.parse('2026-06-01T12:00:00Z');

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(nowMs), relaxedLimits: false });
});
afterAll(() => server.close());
beforeEach(() => {
  server.output.length = 0;
  nowMs += WINDOW_MS.missesPerAddress;
});

const post = (url, body) => server.app.inject({ method: 'POST', url, body });
const verify = async (code) => (await post('/auth/email-code/verify', { email: EMAIL, code })).statusCode;

async function newestCode() {
  expect((await post('/auth/email-code', { email: EMAIL })).statusCode).toBe(204);
  return server.codeFor(EMAIL).replaceAll(' ', '');
}

async function guess(times, digits = 6) {
  const wrong = [...'0123456789']
    .map((digit) => digit.repeat(digits))
    .find((code) => !server.output.join().includes(code));
  for (let done = 0; done < times; done++) expect(await verify(wrong)).toBe(400);
}

test("a stranger on the owner's network who spoils a short code cannot spoil the next", async () => {
  const spoiled = await newestCode();
  await guess(5);
  expect(await verify(spoiled)).toBe(400);
  const code = await newestCode();
  for (let asked = 0; asked < 40; asked++) await newestCode();
  await guess(60);
  await guess(60, 16);
  expect(await verify(code)).toBe(200);
});

test('an hour of asking sends 35 emails, and the newest always has 8 minutes left', async () => {
  for (let asked = 0; asked < 10; asked++) await newestCode();
  for (let minute = 1; minute < 60; minute++) {
    nowMs += 60_000;
    await newestCode();
  }
  expect(server.output).toHaveLength(35);
  nowMs += 8 * 60_000;
  expect(await verify(server.codeFor(EMAIL))).toBe(200);
  expect(await verify(await newestCode())).toBe(200);
});

test.each([
  [3, 200],
  [4, 400],
])(
  'a wrong try counts against each of 5 short codes, so after %i the right one gets %i',
  async (tries, status) => {
    for (let asked = 0; asked < 5; asked++) await newestCode();
    await guess(tries);
    expect(await verify(server.codeFor(EMAIL))).toBe(status);
  },
);

test('after 5 misses, codes stay long for the day, whoever signs in meanwhile', async () => {
  await newestCode();
  await guess(5);
  expect(await verify(await newestCode())).toBe(200);
  nowMs += 23 * HOUR;
  expect(await newestCode()).toHaveLength(16);
  nowMs += HOUR;
  expect(await newestCode()).toHaveLength(6);
});

test('a network is sent 500 codes an hour', async () => {
  const ask = (person) => post('/auth/email-code', { email: `patient${person}@example.com` });
  for (let person = 0; person < 500; person++) expect((await ask(person)).statusCode).toBe(204);
  nowMs += HOUR / 3;
  const refused = await ask(500);
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '2400']);
  expect(refused.json().message).toMatch(/500 codes an hour.*40 minutes/);
});

test.each(['oldAddress', 'newAddress'])(
  'a code for %s signs nobody in, nor the other way round',
  async (purpose) => {
    const { context } = server;
    const redeem = (code) =>
      context.database.write((db) => redeemCode(context, db, { purpose, email: EMAIL, code }));
    const deliver = jest.fn();
    await issueCode(context, { purpose, email: EMAIL, network: 'here', deliver });
    const [[code]] = deliver.mock.calls;
    expect(await verify(code)).toBe(400);
    expect(await redeem(code)).toBeUndefined();
    expect(await redeem(await newestCode())).toBeInstanceOf(Error);
  },
);

test('the documented odds follow from the limits, and beat 25 tries an hour at 6 digits', () => {
  const { shortDigits, longDigits, mostMisses, longCodeGapMs } = CODE_RULES;
  expect(WINDOW_MS.missesPerAddress).toBe(24 * HOUR);
  const short = mostMisses / 10 ** shortDigits;
  const longCodesAtOnce = (CODE_MINUTES * 60_000) / longCodeGapMs;
  const long = (10_000 * 86_400 * longCodesAtOnce) / 10 ** longDigits;
  const inAYear = 1 - (1 - short - long) ** 365;
  expect(short + long).toBeLessThan(25 / 10 ** 6);

  const docs = readFileSync(path.resolve(__dirname, '../../docs/api.md'), 'utf8');
  for (const chance of [short, long, inAYear]) {
    expect(docs).toContain(`1 in ${(1 / chance).toLocaleString('en', { maximumSignificantDigits: 2 })} `);
  }
});
