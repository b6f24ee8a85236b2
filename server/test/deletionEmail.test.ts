import { startMailServer } from './support/mailServer';
import { startTestServer } from './support/testServer';
import { tablesHolding } from './support/traces';

const EMAIL = 'leaver@example.com';
let mail, server, deleteAccount;
beforeEach(async () => {
  mail = await startMailServer();
  server = await startTestServer({ env: mail.env });
  const post = (url, body) => server.app.inject({ method: 'POST', url, body });
  await post('/auth/email-code', { email: EMAIL });
  const code = mail.lastCode();
  mail.inbox = [];
  const { token } = (await post('/auth/email-code/verify', { email: EMAIL, code })).json();
  const headers = { authorization: `Bearer ${token}` };
  deleteAccount = async () =>
    (await server.app.inject({ method: 'DELETE', url: '/account', headers })).statusCode;
});
afterEach(async () => {
  await server.close();
  await mail.close();
});

test('one email says that the diary is deleted, however often that is asked', async () => {
  expect(await Promise.all([deleteAccount(), deleteAccount()])).toEqual([204, 204]);
  expect(await deleteAccount()).toBe(204);
  await server.catchUp();
  expect(mail.inbox).toMatchObject([
    { to: [EMAIL], subject: 'Your diary has been deleted', text: expect.stringContaining('been deleted') },
  ]);
  expect(mail.inbox[0].text).not.toMatch(/\bITP\b|platelet|symptom/i);
});

test('a refused email does not stop the deletion, and the address is neither kept nor logged', async () => {
  mail.isRefusing = true;
  expect(await deleteAccount()).toBe(204);
  await server.catchUp();
  expect(server.output.join()).toContain('Sending a deletion notice');
  expect(server.output.join()).not.toContain(EMAIL);
  expect(await tablesHolding(server.context, [EMAIL])).toEqual([]);
});
