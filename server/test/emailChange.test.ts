import { clientFor } from './support/client';
import { askForCodes, askToMove } from './support/emailChange';
import { startMailServer } from './support/mailServer';
import { startTestServer } from './support/testServer';
import { tablesHolding } from './support/traces';
import { signInWithGoogle } from '../src/auth/signIn';

const [OLD, NEW] = ['old@example.com', 'new@example.com'];
const PATH = '/account/email-change';
const WEEK_MS = 7 * 86_400_000;

let server, nowMs, phone, tablet;
beforeEach(async () => {
  nowMs = Date.now();
  server = await startTestServer({ now: () => new Date(nowMs) });
  phone = await clientFor(server, OLD);
  tablet = await clientFor(server, OLD);
});
afterEach(() => server.close());

const another = (code) => String((+code + 1) % 1e6).padStart(6, '0');

async function profileAfter(ms, client = phone) {
  nowMs += ms;
  await server.catchUp();
  return (await client.call('GET', '/profile')).body;
}

test('with both codes the change is immediate, and only the new address opens the diary', async () => {
  const answer = await askToMove(server, phone, ' New@Example.com ', { withBothCodes: true });
  expect(answer).toMatchObject({ status: 200, body: { email: NEW } });
  expect((await profileAfter(0, tablet)).email).toBe(NEW);
  expect(await tablesHolding(server.context, [OLD])).toEqual([]);
  expect((await server.signIn(NEW)).profile.id).toBe(phone.profile.id);
  expect((await server.signIn(OLD)).profile.id).not.toBe(phone.profile.id);
});

test('a linked Google account no longer opens it', async () => {
  const viaGoogle = () => signInWithGoogle(server.context, { sub: '42', email: OLD }, false);
  expect((await viaGoogle()).profile.id).toBe(phone.profile.id);
  await askToMove(server, phone, NEW, { withBothCodes: true });
  await expect(viaGoogle()).rejects.toMatchObject({ code: 'not_found' });
});

test.each(['code', 'currentCode'])('a wrong %s changes nothing, and both codes still work', async (name) => {
  const codes = await askForCodes(server, phone, NEW);
  const refused = await phone.call('POST', PATH, { ...codes, [name]: another(codes[name]) });
  expect(Object.keys(refused.body.fields)).toEqual([name]);
  expect(await profileAfter(0)).toEqual(phone.profile);
  expect((await phone.call('POST', PATH, codes)).body.email).toBe(NEW);
});

test('the current address’s code cannot be guessed at leisure', async () => {
  const codes = await askForCodes(server, phone, NEW);
  for (let tries = 0; tries < 5; tries++)
    await phone.call('POST', PATH, { ...codes, currentCode: another(codes.currentCode) });
  expect((await phone.call('POST', PATH, codes)).status).toBe(400);
});

test('a code for the change does not sign in', async () => {
  const { currentCode } = await askForCodes(server, phone, NEW);
  expect(
    (await phone.call('POST', '/auth/email-code/verify', { email: OLD, code: currentCode })).status,
  ).toBe(400);
});

test('with one code it waits seven days, which asking again does not lengthen', async () => {
  const { cursor } = (await tablet.call('GET', '/changes')).body;
  const emailChange = { email: NEW, dueAt: new Date(nowMs + WEEK_MS).toISOString() };
  await askToMove(server, phone, NEW);
  expect((await tablet.call('GET', `/changes?cursor=${cursor}`)).body.items).toMatchObject([{ emailChange }]);
  expect((await profileAfter(WEEK_MS - 1)).email).toBe(OLD);
  expect((await askToMove(server, phone, NEW)).body.emailChange).toEqual(emailChange);
  const moved = await profileAfter(1);
  expect([moved.email, moved.emailChange]).toEqual([NEW, undefined]);
});

test('another address starts the wait afresh', async () => {
  await askToMove(server, phone, NEW);
  nowMs += WEEK_MS - 1;
  await askToMove(server, phone, 'borrower@example.com');
  expect((await profileAfter(WEEK_MS - 1)).email).toBe(OLD);
});

test.each([
  ['another device cancels', () => tablet.call('DELETE', PATH)],
  ['the device that asked signs the others out', () => phone.call('POST', '/auth/sign-out-others')],
  ['the device that asked is signed out by another', () => tablet.call('POST', '/auth/sign-out-others')],
])('it never happens if %s', async (_, stop) => {
  await askToMove(server, phone, NEW);
  await stop();
  await profileAfter(WEEK_MS);
  const { profile } = await server.signIn(OLD);
  expect([profile.id, profile.emailChange]).toEqual([phone.profile.id, undefined]);
});

test('of two devices that sign each other out at once, one stays', async () => {
  const answers = await Promise.all([phone, tablet].map(({ call }) => call('POST', '/auth/sign-out-others')));
  expect(answers.map(({ status, body }) => body?.code ?? status).sort()).toEqual([204, 'session_revoked']);
});

test('only its reader learns that the new address has a diary', async () => {
  await server.signIn(NEW);
  const codes = await askForCodes(server, phone, NEW);
  const guess = await phone.call('POST', PATH, { ...codes, code: another(codes.code) });
  expect(guess.body.message).toContain('not right');
  expect((await phone.call('POST', PATH, codes)).body.message).toContain('already has a diary');
});

test('a diary made at the new address during the wait holds the change up until it is deleted', async () => {
  await askToMove(server, phone, NEW);
  const early = await clientFor(server, NEW);
  expect(await profileAfter(WEEK_MS)).toMatchObject({ email: OLD, emailChange: { blocked: true } });
  await early.call('DELETE', '/account');
  expect((await profileAfter(0)).email).toBe(NEW);
});

test('a deletion during the wait leaves neither address', async () => {
  await askToMove(server, phone, NEW);
  await tablet.call('DELETE', '/account');
  expect((await profileAfter(WEEK_MS)).code).toBe('account_deleted');
  expect(await tablesHolding(server.context, [OLD, NEW])).toEqual([]);
});

test('a mailbox that no longer exists does not stop the change', async () => {
  const mail = await startMailServer();
  await server.close();
  server = await startTestServer({ env: mail.env, now: () => new Date(nowMs) });
  const post = (url, body, headers = {}) => server.app.inject({ method: 'POST', url, body, headers });
  await post('/auth/email-code', { email: OLD });
  const { token } = (await post('/auth/email-code/verify', { email: OLD, code: mail.lastCode() })).json();
  const headers = { authorization: `Bearer ${token}` };
  mail.closedMailboxes.push(OLD);
  const sent = await post(`${PATH}/codes`, { email: NEW }, headers);
  await post(PATH, { email: NEW, code: mail.lastCode() }, headers);
  nowMs += WEEK_MS;
  await server.catchUp();
  await mail.close();
  expect(sent.json()).toEqual({ email: NEW, sentToCurrent: false });
  expect((await server.app.inject({ url: '/profile', headers })).json().email).toBe(NEW);
  expect(server.output.join()).not.toContain('example.com');
});
