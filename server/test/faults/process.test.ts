import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';
import { buildSync } from 'esbuild';
import { freshDatabaseUrl } from '../support/postgres';
import { samples } from '../support/samples';
import { startTestServer } from '../support/testServer';

const ROOT = join(__dirname, '../../..');
const folder = mkdtempSync(join(tmpdir(), 'diary-process-'));
const cli = join(folder, 'cli.mjs');
const body = JSON.stringify(samples().platelets);
let env, headers, child, exited, url;

beforeAll(async () => {
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  buildSync({
    entryPoints: [join(ROOT, 'server/src/cli.ts')],
    outfile: cli,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3', 'pg', '@fastify/swagger', '@fastify/static'],
    // The bundled CommonJS packages need a require of their own.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  env = { PORT: '0', DATA_DIR: join(folder, 'data'), DATABASE_URL: await freshDatabaseUrl() };
  const server = await startTestServer({ dataDir: env.DATA_DIR, env });
  const { token } = await server.signIn('sam@example.com');
  headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  await server.close();
});
afterEach(() => stop('SIGKILL'));
afterAll(() => rmSync(folder, { recursive: true }));

async function start() {
  child = spawn(process.execPath, [cli], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) return;
  }
  throw new Error('The server did not start.');
}

function stop(signal) {
  child.kill(signal);
  return exited;
}

const call = async (path, init = {}) => (await fetch(url + path, { headers, ...init })).json();

test('every acknowledged write survives 50 kills under load', async () => {
  const acknowledged = [];
  for (let round = 0; round < 50; round++) {
    await start();
    const killAt = acknowledged.length + 1 + (round % 10);
    const writer = async () => {
      while (!child.killed) {
        const record = await call('/platelets', { method: 'POST', body }).catch(() => undefined);
        if (!record) return;
        if (acknowledged.push(record) === killAt) child.kill('SIGKILL');
      }
    };
    await Promise.all(Array.from({ length: 4 }, writer));
    await stop('SIGKILL');
  }
  await start();
  expect(acknowledged.length).toBeGreaterThanOrEqual(275);
  expect((await call('/platelets?limit=1000')).items).toEqual(expect.arrayContaining(acknowledged));
}, 300_000);

test('SIGTERM lets a request in flight finish', async () => {
  await start();
  const slow = request(`${url}/platelets`, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(slow, 'continue');
  child.kill('SIGTERM');
  while (await call('/health').catch(() => false)) await pause(10);
  const [answer] = await once(slow.end(body), 'response');
  expect(answer.resume().statusCode).toBe(201);
  expect(await exited).toEqual([0, null]);
});

test('the restored command makes old cursors stale', async () => {
  await start();
  const before = await call('/changes');
  expect((await call(`/changes?cursor=${before.cursor}`)).items).toEqual([]);
  await stop('SIGTERM');
  execFileSync(process.execPath, [cli, 'restored'], { env });
  await start();
  expect((await call(`/changes?cursor=${before.cursor}`)).code).toBe('cursor_stale');
  expect((await call('/changes')).items).toEqual(before.items);
});
