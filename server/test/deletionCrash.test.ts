import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Deletions } from '../src/account/deletions';
import { addApi, createApp } from '../src/app';
import { openDatabase } from '../src/db/open';
import { freshDatabaseUrl } from './support/postgres';
import { samples } from './support/samples';
import { storeDiary } from './support/storeDiary';
import { startTestServer } from './support/testServer';
import { readTables, tablesHolding, tracesInFiles } from './support/traces';

const EMAIL = 'leaver@example.com';
let cleanUps;
beforeEach(() => {
  cleanUps = [];
});
afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function deleteUntilKilled(step, env, headers) {
  const child = fork(require.resolve('./support/doomedServer'), [step], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...env },
  });
  cleanUps.push(() => child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  const status = await fetch(`${url}/account`, { method: 'DELETE', headers }).then(
    (answer) => answer.status,
    () => undefined,
  );
  expect(await exit).toEqual([null, 'SIGKILL']);
  return status;
}

/** What the crash left, seen through an API without the maintenance that would finish the deletion. */
async function inspect(closedContext, headers) {
  const database = await openDatabase(closedContext.settings, require.resolve('better-sqlite3'));
  const context = { ...closedContext, database };
  const app = createApp(context);
  try {
    await addApi(app, context, new Deletions(context));
    const write = await app.inject({ method: 'POST', url: '/platelets', body: samples().platelets, headers });
    const pull = await app.inject({ url: '/changes', headers });
    return { codes: [write.json().code, pull.json().code], tables: await readTables(context) };
  } finally {
    await app.close();
    await database.close();
  }
}

test.each([
  ['after the mark', 'deletion_pending', 'all'],
  ['during the erase', 'deletion_pending', 'some'],
  ['before the scrub', 'account_deleted', 'none'],
])('killed %s, the account stays locked and the next start finishes', async (step, code, left) => {
  const DATABASE_URL = await freshDatabaseUrl();
  const dataDir = DATABASE_URL ? undefined : mkdtempSync(join(tmpdir(), 'diary-'));
  if (dataDir) cleanUps.push(() => rmSync(dataDir, { recursive: true }));
  async function start() {
    const server = await startTestServer({ dataDir, env: { DATABASE_URL } });
    cleanUps.push(() => server.close());
    return server;
  }
  const first = await start();
  const { token, profile } = await first.signIn(EMAIL);
  const headers = { authorization: `Bearer ${token}` };
  const stored = await storeDiary(first.context, profile.id, 365);
  await first.close();

  const status = await deleteUntilKilled(step, { DATA_DIR: dataDir, DATABASE_URL }, headers);
  // The scrub follows the answer, which may or may not have left by then.
  expect(left === 'none' ? [204, undefined] : [undefined]).toContain(status);
  const { codes, tables } = await inspect(first.context, headers);
  expect(codes).toEqual([code, code]);
  expect({ [stored]: 'all', 0: 'none' }[tables.records.length] ?? 'some').toBe(left);
  expect(tables.server_state[0].scrub_owed).toBe(left === 'none' ? 1 : 0);

  const next = await start();
  // Only watched: a call, or `catchUp`, would do the work that the start must do alone.
  const isScrubbed = async () => {
    const state = await next.context.database.reader.selectFrom('server_state').selectAll().execute();
    return state[0].scrubbed_ms > 0;
  };
  while (!(await isScrubbed())) await new Promise((resolve) => setTimeout(resolve, 50));
  const traces = [EMAIL, profile.id];
  expect(await tablesHolding(next.context, traces)).toEqual([]);
  if (dataDir) expect(tracesInFiles(dataDir, traces)).toEqual([]);
  expect((await next.app.inject({ method: 'DELETE', url: '/account', headers })).statusCode).toBe(204);
});
