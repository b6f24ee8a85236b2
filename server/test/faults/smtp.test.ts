// The server runs as a process, since Node reads NODE_EXTRA_CA_CERTS only as it starts.
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { makeCertificate } from '../support/certificate';
import { clientFor } from '../support/client';
import { askToMove } from '../support/emailChange';
import { MAIL_FROM, startMailServer } from '../support/mailServer';
import { commandUnderTest } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';
import { until } from '../support/until';

// This address reaches the mail server on loopback, yet is held to the rules for a remote host.
const HOST = '0.0.0.0';
const USER = 'diary@example.com';
const PASSWORD = 'p@ss/w:rd #100%';
const EMAIL = 'patient@example.com';

const command = commandUnderTest();
const { cert, key, certFile } = makeCertificate(command.folder, HOST);
let mail, passwordsSeen;
afterEach(() => mail.close());

async function start(
  scheme,
  { host = HOST, password = PASSWORD, isTrusted = true, smtp = {}, env = {} } = {},
) {
  passwordsSeen = [];
  mail = await startMailServer({
    cert,
    key,
    secure: scheme === 'smtps',
    onAuth({ username, password }, _, done) {
      passwordsSeen.push(password);
      if (username === USER && password === PASSWORD) return done(null, { user: username });
      done(new Error(`No user ${username} with ${password}`));
    },
    ...smtp,
  });
  return command.start({
    SMTP_URL: `${scheme}://${encodeURIComponent(USER)}:${encodeURIComponent(password)}@${host}:${mail.port}`,
    MAIL_FROM,
    NODE_EXTRA_CA_CERTS: isTrusted ? certFile : undefined,
    ...env,
  });
}

async function expectFailure(server, reason: RegExp) {
  expect(await server.askForCode(EMAIL)).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
  await server.printed(/^Sending a sign-in code failed/);
  expect(server.output.join()).toMatch(reason);
  expect(server.output.join()).not.toMatch(/example\.com|p@ss|p%40ss|mistyped/);
  expect(mail.inbox).toEqual([]);
}

/** A database with a change of address that is overdue, and whose new address has an account by now. */
async function folderWithBlockedChange() {
  const dataDir = mkdtempSync(join(command.folder, 'data-'));
  const earlier = await startTestServer({ dataDir, now: () => new Date(Date.now() - 8 * 86_400_000) });
  await askToMove(earlier, await clientFor(earlier, 'early@example.com'), 'taken@example.com');
  await earlier.signIn('taken@example.com');
  await earlier.close();
  return dataDir;
}

describe.each([
  ['smtps', 'smtps'],
  ['STARTTLS', 'smtp'],
])('with %s', (_, scheme) => {
  test('the code is sent encrypted, with a password, and signs in', async () => {
    const server = await start(scheme);
    expect((await server.askForCode(EMAIL)).status).toBe(204);
    expect(mail.inbox).toMatchObject([{ to: [EMAIL], secure: true, user: USER }]);
    expect((await server.verify(EMAIL, mail.lastCode())).status).toBe(200);
  });

  test('every kind of email is sent encrypted, with a password, and names no condition or address', async () => {
    const NEW = 'new@example.com';
    const server = await start(scheme, { env: { DATA_DIR: await folderWithBlockedChange() } });
    await until(() => mail.inbox.length === 1);
    await server.askForCode(EMAIL);
    const { call } = server.as((await server.verify(EMAIL, mail.lastCode())).body.token);
    await call('POST', '/account/email-change/codes', { email: NEW });
    await call('POST', '/account/email-change', { email: NEW, code: mail.lastCode(NEW) });
    await call('DELETE', '/account/email-change');
    await call('POST', '/account/email-change/codes', { email: NEW });
    await call('POST', '/account/email-change', {
      email: NEW,
      code: mail.lastCode(NEW),
      currentCode: mail.lastCode(EMAIL),
    });
    await call('DELETE', '/account');
    await until(() => mail.inbox.length === 12);

    const subjectsTo = (address) =>
      mail.inbox.filter(({ to }) => to[0] === address).map(({ subject }) => subject);
    expect(subjectsTo('taken@example.com')).toEqual(['Your diary could not move to this address']);
    expect(subjectsTo(EMAIL)).toEqual([
      'Your sign-in code',
      'Your code for your current address',
      'Your sign-in address is about to change',
      'The change of address is cancelled',
      'Your code for your current address',
      'Your sign-in address has changed',
    ]);
    expect(subjectsTo(NEW)).toEqual([
      'Your code for your new address',
      'The change of address is cancelled',
      'Your code for your new address',
      'Your diary now uses this address',
      'Your diary has been deleted',
    ]);
    for (const { secure, user, subject, text } of mail.inbox) {
      expect({ secure, user }).toEqual({ secure: true, user: USER });
      expect(subject + text).not.toMatch(/\bITP\b|platelet|symptom|@/i);
    }
  });

  test('a wrong password is named in the log', async () => {
    await expectFailure(await start(scheme, { password: 'mistyped' }), /user name or password in SMTP_URL/);
  });

  test('an untrusted certificate is named in the log, and gets no password', async () => {
    await expectFailure(await start(scheme, { isTrusted: false }), /self.signed certificate/);
    expect(passwordsSeen).toEqual([]);
  });
});

test("another host's certificate is named in the log, and gets no password", async () => {
  await expectFailure(await start('smtps', { host: '127.0.0.1' }), /does not match certificate/);
  expect(passwordsSeen).toEqual([]);
});

test('a remote host without STARTTLS gets no password', async () => {
  const smtp = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };
  await expectFailure(await start('smtp', { smtp }), /did not start TLS/);
  expect(passwordsSeen).toEqual([]);
});

test('STARTTLS is not used on loopback, and the log shows that the mail server wants it', async () => {
  await expectFailure(await start('smtp', { host: '127.0.0.1' }), /EAUTH 538/);
});
