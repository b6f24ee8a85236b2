import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { makeCertificate } from '../support/certificate';
import { startTestServer } from '../support/testServer';

const PAGE = '<!doctype html><title>Diary</title>';
const folder = mkdtempSync(join(tmpdir(), 'diary-https-'));
const { cert, certFile, keyFile } = makeCertificate(folder, '127.0.0.1');
let server;

beforeAll(async () => {
  const webDir = join(folder, 'app');
  mkdirSync(webDir);
  writeFileSync(join(webDir, 'index.html'), PAGE);
  server = await startTestServer({ env: { TLS_CERT: certFile, TLS_KEY: keyFile }, webDir });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function visit(path) {
  const [answer] = await once(get(server.url + path, { ca: cert, agent: false }), 'response');
  return { status: answer.statusCode, headers: answer.headers, body: await text(answer) };
}

test.each([
  ['/health', 200],
  ['/app/', 200],
  ['/', 302],
  ['/%ff', 400],
  ['/changes', 401],
  ['/nothing', 404],
  ['/app/missing.js', 404],
])('%s answers %d over HTTPS, with HSTS', async (path, status) => {
  const headers = { 'strict-transport-security': 'max-age=31536000', 'x-content-type-options': 'nosniff' };
  expect(await visit(path)).toMatchObject({ status, headers });
});

test.each(['/app/', '/app/settings/delete'])(
  '%s has a policy that allows only its own server',
  async (path) => {
    const { body, headers } = await visit(path);
    expect(body).toBe(PAGE);
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "connect-src 'self'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers['content-security-policy']).not.toMatch(/https?:|\*|unsafe-eval/);
  },
);

test('the HTTPS port does not answer plain HTTP', async () => {
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
});
