import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clientFor } from './support/client';
import { PLAN_ID, samples } from './support/samples';
import { startTestServer } from './support/testServer';
import { readTables, tablesHolding, tracesInFiles } from './support/traces';

const HAS_FILES = !process.env.TEST_DATABASE_URL;
const EMAIL = 'leaver@example.com';
let server, dataDir, aheadMs;
beforeEach(async () => {
  aheadMs = 0;
  dataDir = mkdtempSync(join(tmpdir(), 'diary-'));
  const storage = HAS_FILES ? { dataDir } : {};
  server = await startTestServer({ ...storage, now: () => new Date(Date.now() + aheadMs) });
});
afterEach(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

test('no table or file holds anything of a deleted account, and another account is unchanged', async () => {
  const leaver = await clientFor(server, EMAIL);
  const stayer = await clientFor(server, 'stayer@example.com');
  async function fill({ call }, mark) {
    await call('PUT', '/profile', { displayName: mark });
    await call('PUT', `/plans/${PLAN_ID}`, samples(mark).plans);
    for (const [name, fields] of Object.entries(samples(mark))) await call('POST', `/${name}`, fields);
    const paths = Array.from({ length: HAS_FILES ? 1200 : 120 }, () => `/platelets/${randomUUID()}`);
    const put = (path, length) => call('PUT', path, samples(mark.padEnd(length, '.')).platelets);
    await Promise.all(paths.map((path, index) => put(path, index % 200)));
    await Promise.all(
      paths.map((path, index) => (index % 3 ? put(path, index % 500) : call('DELETE', path))),
    );
  }
  await Promise.all([fill(leaver, 'LEAVERTEXT'), fill(stayer, 'STAYERTEXT')]);
  const traces = ['LEAVERTEXT', EMAIL, leaver.profile.id];
  const kept = await stayer.call('GET', '/changes');
  expect(await tablesHolding(server.context, traces)).toEqual([
    'accounts',
    'checkpoints',
    'records',
    'sessions',
  ]);
  if (HAS_FILES) expect(tracesInFiles(dataDir, traces)).toEqual(traces);

  expect((await leaver.call('DELETE', '/account')).status).toBe(204);
  expect(await tablesHolding(server.context, traces)).toEqual([]);
  await server.catchUp();
  if (HAS_FILES) expect(tracesInFiles(dataDir, traces)).toEqual([]);
  expect(await stayer.call('GET', '/changes')).toEqual(kept);
});

test('the same address signs in again to a new, empty account', async () => {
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

test('an expired token deletes nothing, but is told once the account is gone', async () => {
  const expired = await clientFor(server, EMAIL);
  aheadMs = 91 * 86_400_000;
  expect((await expired.call('DELETE', '/account')).body.code).toBe('session_expired');
  const fresh = await clientFor(server, EMAIL);
  expect(fresh.profile).toEqual(expired.profile);
  expect((await fresh.call('DELETE', '/account')).status).toBe(204);
  expect((await expired.call('GET', '/profile')).body.code).toBe('account_deleted');
});

// A new table fails this test until it is listed here, given a row below, and emptied by the deletion.
test('every table in the catalogue is covered by deletion', async () => {
  const leaver = await clientFor(server, EMAIL);
  await leaver.call('POST', '/platelets', samples().platelets);
  await leaver.call('POST', '/auth/email-code', { email: EMAIL });
  const countRows = async () =>
    Object.fromEntries(
      Object.entries(await readTables(server.context)).map(([name, rows]) => [name, rows.length]),
    );
  const before = await countRows();
  await leaver.call('DELETE', '/account');
  const after = await countRows();

  expect(Object.fromEntries(Object.keys(after).map((name) => [name, [before[name], after[name]]]))).toEqual({
    accounts: [1, 0],
    checkpoints: [2, 0],
    records: [1, 0],
    sessions: [1, 0],
    sign_in_codes: [1, 0],
    // The address's counts go. The network's is tied to no account, and expires within the hour.
    rate_counts: [3, 1],
    deleted_accounts: [0, 1],
    deleted_tokens: [0, 1],
    revoked_tokens: [0, 0],
    server_state: [1, 1],
  });
});
