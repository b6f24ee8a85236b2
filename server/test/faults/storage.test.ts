import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { DATABASE_FILE } from '../../src/db/open';
import { clientFor } from '../support/client';
import { samples } from '../support/samples';
import { startTestServer } from '../support/testServer';

let dataDir, server, call;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'diary-storage-'));
  server = await startTestServer({ dataDir });
  await server.catchUp();
  ({ call } = await clientFor(server, 'sam@example.com'));
});
afterEach(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

const save = () => call('POST', '/platelets', samples('x'.repeat(400)).platelets);

test('a full SQLite database gives 503, loses nothing and recovers', async () => {
  // At its page limit SQLite fails with SQLITE_FULL in mid-transaction, whereas a failed write comes at the commit.
  const limitPages = (count) =>
    sql.raw(`pragma max_page_count = ${count}`).execute(server.context.database.reader);
  await limitPages(1);
  const answers = [];
  do answers.push(await save());
  while (answers.at(-1).status === 201 && answers.length < 150);
  expect(answers.at(-1)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await limitPages(1_000_000);
  expect((await save()).status).toBe(201);
  expect((await call('GET', '/platelets')).body.items).toHaveLength(answers.length);
});

test('a lost SQLite file gives 503 and recovers', async () => {
  const [file, elsewhere] = [join(dataDir, DATABASE_FILE), join(dataDir, 'moved')];
  await save();
  renameSync(file, elsewhere);
  const during = [(await save()).status, (await call('GET', '/health')).status];
  renameSync(elsewhere, file);
  expect(during).toEqual([503, 503]);
  expect((await save()).status).toBe(201);
  expect((await call('GET', '/platelets')).body.items).toHaveLength(2);
});
