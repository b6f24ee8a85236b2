// The server runs as a process, since Node reads NODE_EXTRA_CA_CERTS only as it starts.
import { makeCertificate } from '../support/certificate';
import { MAIL_FROM, startMailServer } from '../support/mailServer';
import { commandUnderTest } from '../support/serverProcess';

// This address reaches the mail server on loopback, yet is held to the rules for a remote host.
const HOST = '0.0.0.0';
const USER = 'diary@example.com';
const PASSWORD = 'p@ss/w:rd #100%';
const EMAIL = 'patient@example.com';

const command = commandUnderTest();
const { cert, key, certFile } = makeCertificate(command.folder, HOST);
let mail, passwordsSeen;
afterEach(() => mail.close());

async function start(scheme, { host = HOST, password = PASSWORD, isTrusted = true, smtp = {} } = {}) {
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
  });
}

async function expectFailure(server, reason: RegExp) {
  expect(await server.askForCode(EMAIL)).toMatchObject({ status: 502, body: { code: 'mail_failed' } });
  await server.printed(/^Sending a sign-in code failed/);
  expect(server.output.join()).toMatch(reason);
  expect(server.output.join()).not.toMatch(/example\.com|p@ss|p%40ss|mistyped/);
  expect(mail.inbox).toEqual([]);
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
