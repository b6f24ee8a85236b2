import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clientFor } from './support/client';
import { PLAN_ID, samples } from './support/samples';
import { startTestServer } from './support/testServer';

const EMAIL = 'leaver@example.com';
let server, dataDir, aheadMs;
beforeEach(async () => {
  aheadMs = 0;
  dataDir = mkdtempSync(join(tmpdir(), 'diary-'));
  const storage = process.env.TEST_DATABASE_URL ? {} : { dataDir };
  server = await startTestServer({ ...storage, now: () => new Date(Date.now() + aheadMs) });
});
afterEach(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

const onSqlite = process.env.TEST_DATABASE_URL ? test.skip : test;

onSqlite(
  'case 1: no file holds anything of a deleted account, and another account is unchanged',
  async () => {
    const leaver = await clientFor(server, EMAIL);
    const stayer = await clientFor(server, 'stayer@example.com');
    async function fill({ call }, mark) {
      await call('PUT', '/profile', { displayName: mark });
      await call('PUT', `/plans/${PLAN_ID}`, samples(mark).plans);
      for (const [name, fields] of Object.entries(samples(mark))) await call('POST', `/${name}`, fields);
      const paths = Array.from({ length: 1200 }, () => `/platelets/${randomUUID()}`);
      const put = (path, length) => call('PUT', path, samples(mark.padEnd(length, '.')).platelets);
      await Promise.all(paths.map((path, index) => put(path, index % 200)));
      await Promise.all(
        paths.map((path, index) => (index % 3 ? put(path, index % 500) : call('DELETE', path))),
      );
    }
    await Promise.all([fill(leaver, 'LEAVERTEXT'), fill(stayer, 'STAYERTEXT')]);
    const traces = ['LEAVERTEXT', EMAIL, leaver.profile.id];
    const found = () => {
      const bytes = Buffer.concat(readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name))));
      return traces.filter((trace) => bytes.includes(trace));
    };
    const kept = await stayer.call('GET', '/changes');
    expect(found()).toEqual(traces);

    expect((await leaver.call('DELETE', '/account')).status).toBe(204);
    await server.catchUp();
    expect(found()).toEqual([]);
    expect(await stayer.call('GET', '/changes')).toEqual(kept);
  },
);

test('case 2: the same address signs in again to a new, empty account', async () => {
  const first = await clientFor(server, EMAIL);
  await first.call('POST', '/platelets', samples().platelets);
  await first.call('DELETE', '/account');
  const second = await clientFor(server, EMAIL);
  expect(second.profile.id).not.toBe(first.profile.id);
  expect((await first.call('DELETE', '/account')).status).toBe(204);
  expect((await second.call('GET', '/changes')).body.items).toEqual([
    { collection: 'profile', ...second.profile },
  ]);
});

test('case 10: a lapsed token deletes nothing, but is told once the account is gone', async () => {
  const lapsed = await clientFor(server, EMAIL);
  aheadMs = 91 * 86_400_000;
  expect((await lapsed.call('DELETE', '/account')).body.code).toBe('session_expired');
  const fresh = await clientFor(server, EMAIL);
  expect(fresh.profile).toEqual(lapsed.profile);
  expect((await fresh.call('DELETE', '/account')).status).toBe(204);
  expect((await lapsed.call('GET', '/profile')).body.code).toBe('account_deleted');
});
