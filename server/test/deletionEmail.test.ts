import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startTestServer } from './support/testServer';
import { tablesHolding } from './support/traces';

const EMAIL = 'leaver@example.com';
let smtp, server, inbox, isRefusing, deleteAccount;
beforeEach(async () => {
  inbox = [];
  isRefusing = false;
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) => done(isRefusing ? new Error(`No mailbox ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject, text }) => {
        inbox.push({ to, subject, text });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'diary@example.com' },
  });
  const post = (url, body) => server.app.inject({ method: 'POST', url, body });
  await post('/auth/email-code', { email: EMAIL });
  const [code] = /\d{6}/.exec(inbox.pop().text);
  const { token } = (await post('/auth/email-code/verify', { email: EMAIL, code })).json();
  const headers = { authorization: `Bearer ${token}` };
  deleteAccount = async () =>
    (await server.app.inject({ method: 'DELETE', url: '/account', headers })).statusCode;
});
afterEach(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

test('one email says that the diary is deleted, however often that is asked', async () => {
  expect(await Promise.all([deleteAccount(), deleteAccount()])).toEqual([204, 204]);
  expect(await deleteAccount()).toBe(204);
  await server.catchUp();
  expect(inbox).toEqual([
    { to: [EMAIL], subject: 'Your diary has been deleted', text: expect.stringContaining('been deleted') },
  ]);
  expect(inbox[0].text).not.toMatch(/\bITP\b|platelet|symptom/i);
});

test('a refused email does not stop the deletion, and the address is neither kept nor logged', async () => {
  isRefusing = true;
  expect(await deleteAccount()).toBe(204);
  await server.catchUp();
  expect(server.output.join()).toContain('Sending a deletion notice');
  expect(server.output.join()).not.toContain(EMAIL);
  expect(await tablesHolding(server.context, [EMAIL])).toEqual([]);
});
