import { readSettings, StartError } from '../src/settings';

const mail = { SMTP_URL: 'smtps://mail.example.com', MAIL_FROM: 'Diary <diary@example.com>' };

test('with nothing set, or blanks, the server stays on loopback', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    smtp: undefined,
    trustProxy: undefined,
  });
  expect(readSettings({ HOST: '', PORT: ' ', SMTP_URL: '' })).toEqual(readSettings({}));
});

test('stray spaces are ignored', () => {
  expect(readSettings({ PORT: ' 9000 ', GOOGLE_CLIENT_IDS: ' web , ios,' })).toMatchObject({
    port: 9000,
    googleClientIds: ['web', 'ios'],
  });
});

test.each([
  ['HOST', 'http://localhost'],
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://localhost/diary'],
  ['SECRET', 'short'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'diary'],
  ['TRUST_PROXY', 'yes please'],
  ['GOOGLE_CLIENT_IDS', '["web"]'],
  ['CHEMBL_URL', 'example.com'],
  ['REQUESTS_PER_MINUTE', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(StartError);
  expect(() => readSettings({ [name]: value })).toThrow(`${name} must be`);
});

test.each(['pass#word', '12/34', 'what?', '100%'])('the bare SMTP password %s is refused', (password) => {
  const read = (text) => readSettings({ ...mail, SMTP_URL: `smtps://diary:${text}@mail.example.com` });
  expect(() => read(password)).toThrow('SMTP_URL must be percent-encoded');
  expect(read(encodeURIComponent(password)).smtp).toBeDefined();
});

test('every wrong setting is named at once, without its value', () => {
  const read = () => readSettings({ PORT: 'x', DATABASE_URL: 'mysql://user:password@localhost' });
  expect(read).toThrow(/PORT must.*\nDATABASE_URL must/);
  expect(read).not.toThrow('password');
});

test.each([
  [{ SMTP_URL: mail.SMTP_URL }, 'Set MAIL_FROM'],
  [{ TLS_CERT: 'cert.pem' }, 'Set both TLS_CERT and TLS_KEY'],
  [{ TRUST_PROXY: 'true' }, 'Set SMTP_URL'],
])('%j says what else to set', (env, advice) => {
  expect(() => readSettings(env)).toThrow(advice);
});

test.each([`${__filename}.missing`, __filename])(
  'a certificate that is missing or not PEM is named (%#)',
  (file) => {
    expect(() => readSettings({ TLS_CERT: file, TLS_KEY: file })).toThrow('TLS_CERT and TLS_KEY must be');
  },
);

test.each(['127.0.0.1', '127.0.0.2', '::1', 'LOCALHOST'])('plain HTTP is allowed on %s', (HOST) => {
  expect(readSettings({ HOST })).toMatchObject({ host: HOST, tls: undefined });
});

test.each(['0.0.0.0', '::', '192.0.2.1', 'localhost.example.com', '127.0.0.1.example.com'])(
  '%s needs both encryption and email',
  (HOST) => {
    expect(() => readSettings({ HOST, ...mail })).toThrow('Set TLS_CERT and TLS_KEY, or TRUST_PROXY');
    expect(() => readSettings({ HOST, TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' })).toThrow('Set SMTP_URL');
    expect(readSettings({ HOST, ...mail, TRUST_PROXY: '192.0.2.0/24' }).trustProxy).toEqual(['192.0.2.0/24']);
  },
);

test('only a loopback page can be a development origin', () => {
  expect(readSettings({}, ['http://localhost:8081/']).devOrigins).toEqual(['http://localhost:8081']);
  expect(() => readSettings({}, ['https://example.com'])).toThrow('--dev-origin');
});
