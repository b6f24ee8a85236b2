import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { clientFor } from '../support/client';
import { administer } from '../support/postgres';
import { PLAN_ID, samples } from '../support/samples';
import { commandUnderTest } from '../support/serverProcess';
import { storeDiary } from '../support/storeDiary';
import { startTestServer } from '../support/testServer';
import { readTables, tracesInFiles } from '../support/traces';
import { until } from '../support/until';

const command = commandUnderTest();
const EMAIL = 'leaver@example.com';
const HOUR_MS = 3_600_000;

describe("SQLite's files", () => {
  let server, dataDir, file, aheadMs;
  beforeEach(async () => {
    aheadMs = 0;
    dataDir = mkdtempSync(join(command.folder, 'files-'));
    file = join(dataDir, 'diary.sqlite');
    server = await startTestServer({ dataDir, now: () => new Date(Date.now() + aheadMs) });
    await server.catchUp();
  });
  afterEach(() => server.close());

  const add = async ({ call }, note) => (await call('POST', '/platelets', samples(note).platelets)).body.id;
  const isCopying = () => statSync(`${file}-rewrite`, { throwIfNoEntry: false })?.size > 0;

  test('lose deleted and overwritten text within the hour', async () => {
    const sam = await clientFor(server, EMAIL);
    await sam.call('PUT', '/profile', { displayName: 'OLDNAME' });
    await sam.call('PUT', `/plans/${PLAN_ID}`, samples('OLDPLAN').plans);
    await sam.call('POST', '/doses', samples('OLDPLAN').doses);
    const [deleted, edited] = [await add(sam, 'DELETED'), await add(sam, 'EDITED')];
    await server.catchUp();
    for (const [text, method, path, body] of [
      ['DELETED', 'DELETE', `/platelets/${deleted}`],
      ['EDITED', 'PUT', `/platelets/${edited}`, samples().platelets],
      ['OLDPLAN', 'DELETE', `/plans/${PLAN_ID}`],
      ['OLDNAME', 'PUT', '/profile', { displayName: 'Sam' }],
    ] as const) {
      expect(tracesInFiles(dataDir, [text])).toEqual([text]);
      await sam.call(method, path, body);
      aheadMs += HOUR_MS;
      await server.catchUp();
      expect(tracesInFiles(dataDir, [text])).toEqual([]);
    }
    const { ino, mode } = statSync(file);
    expect(mode & 0o777).toBe(0o600);
    await add(sam, 'new');
    aheadMs += HOUR_MS;
    await server.catchUp();
    expect(statSync(file).ino).toBe(ino);
  });

  test('keep every write that is answered during a rewrite', async () => {
    const sam = await clientFor(server, EMAIL);
    await storeDiary(server.context, sam.profile.id, 365);
    const { cursor } = (await sam.call('GET', '/changes?limit=1')).body;
    const { counter } = (await readTables(server.context)).accounts[0];
    let isDone = false;
    const scrub = server.context.database.scrub().finally(() => (isDone = true));
    const expected = [];
    while (!isDone) {
      const [edited, deleted] = await Promise.all([add(sam, 'first'), add(sam, 'first')]);
      await sam.call('PUT', `/platelets/${edited}`, samples('second').platelets);
      await sam.call('DELETE', `/platelets/${deleted}`);
      expected.push({ id: edited, note: 'second' }, { id: deleted, deleted: true });
    }
    await scrub;
    const { body } = await sam.call('GET', `/changes?cursor=${cursor.replace(/\d+$/, counter)}`);
    expect(body.items).toMatchObject(expected);
  });

  test('are rewritten again for an entry deleted during a rewrite', async () => {
    const sam = await clientFor(server, EMAIL);
    const late = await add(sam, 'LATETEXT');
    await sam.call('DELETE', `/platelets/${await add(sam, 'early')}`);
    const round = server.catchUp();
    while (!existsSync(`${file}-rewrite`)) await nextTurn();
    await sam.call('DELETE', `/platelets/${late}`);
    await round;
    expect((await readTables(server.context)).server_state[0].scrub_owed).toBe(1);
    aheadMs += HOUR_MS;
    await server.catchUp();
    expect(tracesInFiles(dataDir, ['LATETEXT'])).toEqual([]);
  });

  test('are not replaced under another reader, and are once it has gone', async () => {
    const sam = await clientFor(server, EMAIL);
    await sam.call('DELETE', `/platelets/${await add(sam, 'DELETED')}`);
    const reader = new Sqlite(file, { readonly: true });
    const count = reader.prepare('select count(*) from records').pluck();
    await server.catchUp();
    expect(server.output.join()).toContain('SQLITE_BUSY');
    expect(existsSync(`${file}-rewrite`)).toBe(false);
    await add(sam, 'kept');
    expect(count.get()).toBe(2);
    reader.close();
    await server.catchUp();
    expect(tracesInFiles(dataDir, ['DELETED', 'kept'])).toEqual(['kept']);
  });

  test.each(['during the copy', 'after the swap'])(
    'lose nothing but the deleted account to a kill %s',
    async (step) => {
      const [leaver, stayer] = [await clientFor(server, EMAIL), await clientFor(server, 'kim@example.com')];
      await add(leaver, 'LEAVERTEXT');
      await storeDiary(server.context, (await server.signIn('old@example.com')).profile.id, 1500);
      await server.close();
      const { ino } = statSync(file);
      const doomed = await command.start({ DATA_DIR: dataDir });
      const saved = [];
      const writing = (async () => {
        for (;;) saved.push((await doomed.as(stayer.token).save()).body.id);
      })().catch(() => undefined);
      await doomed.as(leaver.token).call('DELETE', '/account');
      while (statSync(file).ino === ino && !(step === 'during the copy' && isCopying())) await nextTurn();
      await doomed.stop('SIGKILL');
      await writing;

      const next = await command.start({ DATA_DIR: dataDir });
      expect((await next.as(stayer.token).saved()).map(({ id }) => id)).toEqual(
        expect.arrayContaining(saved),
      );
      await next.stop('SIGTERM');
      expect(readdirSync(dataDir).join()).not.toContain('rewrite');
      expect(tracesInFiles(dataDir, [EMAIL, 'LEAVERTEXT', leaver.profile.id])).toEqual([]);
    },
  );

  test('are said to be outgrown past a million records, once a day', async () => {
    await server.signIn(EMAIL);
    async function warningsAt(row_count, hours) {
      await server.context.database.write((db) => db.updateTable('accounts').set({ row_count }).execute());
      aheadMs += hours * HOUR_MS;
      await server.catchUp();
      return server.output.filter((line) => line.includes('outgrown SQLite')).length;
    }
    expect(await warningsAt(1_000_000, 24)).toBe(0);
    expect(await warningsAt(1_000_001, 24)).toBe(1);
    expect(await warningsAt(1_000_002, 1)).toBe(1);
  });
});

(process.env.TEST_DATABASE_URL ? describe : describe.skip)("PostgreSQL's statistics", () => {
  let env, client;
  beforeEach(async () => {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create role ${name} login password 'owner'`);
    await administer(`create database ${name} owner ${name}`);
    const owner = { username: name, password: 'owner', pathname: name };
    env = {
      DATABASE_URL: Object.assign(new URL(process.env.TEST_DATABASE_URL), owner).href,
      SECRET: 's'.repeat(32),
    };
    client = new pg.Client(env.DATABASE_URL);
    await client.connect();
  });
  afterEach(() => client.end());

  async function readStatistics() {
    const text =
      "select pg_stats::text from pg_stats where schemaname = 'public' and tablename not like 'kysely%'";
    return (await client.query(text)).rows.map((row) => row.pg_stats).join();
  }

  test('hold no column, and lose what an earlier version let in', async () => {
    const server = await command.start(env);
    for (const email of [EMAIL, 'kim@example.com']) {
      await server.as(await server.signIn(email)).call('POST', '/platelets', samples('NOTETEXT').platelets);
    }
    await server.stop('SIGTERM');
    await client.query('analyze');
    expect(await readStatistics()).toBe('');

    await client.query(`
      alter table accounts alter email set statistics -1, add later text default 'LATERTEXT';
      alter table records alter fields set statistics -1, alter account_id set statistics -1, alter day set statistics -1;
      analyze`);
    for (const text of [EMAIL, 'NOTETEXT', 'LATERTEXT']) expect(await readStatistics()).toContain(text);
    await Promise.all([command.start(env), command.start(env)]);
    expect(await readStatistics()).toBe('');
    await client.query('analyze');
    expect(await readStatistics()).toBe('');
  });

  test('when stale, do not make the deletion of a plan read its logs over and over', async () => {
    const LOGS = 1000;
    const server = await command.start(env);
    const { call } = server.as(await server.signIn());
    await call('PUT', `/plans/${PLAN_ID}`, samples().plans);
    await call('POST', '/doses', samples().doses);
    await client.query(`
      alter table records set (autovacuum_enabled = off);
      analyze;
      insert into records (account_id, collection, id, version, created_at, updated_at, plan_id, fields)
      select account_id, collection, gen_random_uuid(), -n, created_at, updated_at, plan_id, fields
      from records, generate_series(2, ${LOGS}) n where collection = 'doses'`);
    expect((await call('DELETE', `/plans/${PLAN_ID}`)).status).toBeLessThan(300);
    await server.stop('SIGTERM');
    const readCounts = async () =>
      (await client.query("select * from pg_stat_user_tables where relname = 'records'")).rows[0];
    await until(async () => (await readCounts()).n_tup_upd > LOGS);
    const { seq_tup_read, idx_tup_fetch } = await readCounts();
    expect(+seq_tup_read + +idx_tup_fetch).toBeLessThan(5 * LOGS);
  });
});
