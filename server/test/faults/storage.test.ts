import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import { DATABASE_FILE } from '../../src/db/open';
import { clientFor } from '../support/client';
import { freshDatabaseUrl } from '../support/postgres';
import { samples } from '../support/samples';
import { startTestServer } from '../support/testServer';

let dataDir, servers;
beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'diary-storage-'));
  servers = [];
});
afterEach(async () => {
  for (const server of servers) await server.close();
  rmSync(dataDir, { recursive: true });
});

async function start(databaseUrl?: string, limits = {}) {
  const server = await startTestServer({ dataDir, env: { DATABASE_URL: databaseUrl }, limits });
  servers.push(server);
  await server.catchUp();
  const { call } = await clientFor(server, 'sam@example.com');
  return { ...server, call, save: () => call('POST', '/platelets', samples('x'.repeat(400)).platelets) };
}

async function setReachable(databaseUrl, isReachable) {
  if (!databaseUrl) {
    const paths = [join(dataDir, DATABASE_FILE), join(dataDir, 'moved')];
    return isReachable ? renameSync(paths[1], paths[0]) : renameSync(paths[0], paths[1]);
  }
  const name = new URL(databaseUrl).pathname.slice(1);
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`alter database ${name} allow_connections ${isReachable}`);
  const cut = 'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1';
  if (!isReachable) await admin.query(cut, [name]);
  await admin.end();
}

test('a full SQLite database gives 503, loses nothing and recovers', async () => {
  const { context, call, save } = await start();
  // At its page limit SQLite fails with SQLITE_FULL, as it does on a full disk.
  const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(context.database.reader);
  await limitPages(1);
  const answers = [];
  do answers.push(await save());
  while (answers.at(-1).status === 201 && answers.length < 150);
  expect(answers.at(-1)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await limitPages(1_000_000);
  expect((await save()).status).toBe(201);
  expect((await call('GET', '/platelets')).body.items).toHaveLength(answers.length);
});

test('a lost database gives 503 and recovers', async () => {
  const databaseUrl = await freshDatabaseUrl();
  const { call, save } = await start(databaseUrl);
  await save();
  await setReachable(databaseUrl, false);
  const during = [(await save()).status, (await call('GET', '/health')).status];
  await setReachable(databaseUrl, true);
  expect(during).toEqual([503, 503]);
  expect((await save()).status).toBe(201);
  expect((await call('GET', '/platelets')).body.items).toHaveLength(2);
});

test('two servers on one database miss no change', async () => {
  const databaseUrl = await freshDatabaseUrl();
  const pair = [await start(databaseUrl), await start(databaseUrl)];
  const written = [];
  let isWriting = true;
  // Two SQLite connections in one process would block each other, so there the writes take turns.
  const writers = Array.from({ length: databaseUrl ? 6 : 1 }, async () => {
    for (let turn = 0; turn < 20; turn++) written.push((await pair[turn % 2].save()).body.id);
  });
  const writing = Promise.all(writers).finally(() => (isWriting = false));
  const seen = [];
  for (let turn = 0, cursor = '', isLast = false; !isLast; turn++) {
    const wasWriting = isWriting;
    await new Promise(setImmediate);
    const { body } = await pair[turn % 2].call('GET', `/changes?limit=7&cursor=${cursor}`);
    seen.push(...body.items.filter((item) => item.collection === 'platelets').map((item) => item.id));
    cursor = body.cursor;
    isLast = !wasWriting && !body.more;
  }
  await writing;
  expect(seen.sort()).toEqual(written.sort());
});

test('two servers on one database share the sign-in limits', async () => {
  const databaseUrl = await freshDatabaseUrl();
  const limits = { codesPerAddress: 3 };
  const pair = [await start(databaseUrl, limits), await start(databaseUrl, limits)];
  const statuses = [];
  for (const { call } of [...pair, ...pair, ...pair]) {
    statuses.push((await call('POST', '/auth/email-code', { email: 'kim@example.com' })).status);
  }
  expect(statuses).toEqual([204, 204, 204, 429, 429, 429]);
});
