import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASES, operatorUnderTest } from '../support/operator';
import { freshDatabaseUrl } from '../support/postgres';
import { PLAN_ID, samples } from '../support/samples';
import { tablesHolding, tracesInFiles } from '../support/traces';

const operator = operatorUnderTest();
let host, sam, gone, traces;

const call = (token, ...request) => host.server.as(token).call(...request);
const refusalOf = async (token) => (await call(token, 'GET', '/profile')).body.code;

async function install(database) {
  host = await operator.install(database);
  sam = await host.addDiary('sam@example.com', 'a note');
  gone = await host.addDiary('gone@example.com', 'a private note');
  traces = ['gone@example.com', 'a private note', (await call(gone, 'GET', '/profile')).body.id];
}

async function expectStillDeleted() {
  expect([await refusalOf(gone), await refusalOf(sam)]).toEqual(['account_deleted', undefined]);
  await host.stop();
  expect(tracesInFiles(host.env.DATA_DIR, traces)).toEqual([]);
  expect(await host.inspect((database) => tablesHolding({ database }, traces))).toEqual([]);
}

async function loseDatabase() {
  await host.stop();
  if (host.env.DATABASE_URL) host.env.DATABASE_URL = await freshDatabaseUrl();
  else writeFileSync(host.sqliteFile, 'ruined '.repeat(1000));
}

describe.each(DATABASES)('on %s', (database) => {
  beforeEach(() => install(database));

  test('a restore brings back no deleted account, plan, log or entry', async () => {
    host.backUp();
    await call(gone, 'DELETE', '/account');
    await call(sam, 'POST', '/doses', samples().doses);
    await call(sam, 'DELETE', `/plans/${PLAN_ID}`);
    await host.server.as(sam).save();
    for (const { id } of await host.server.as(sam).saved()) await call(sam, 'DELETE', `/platelets/${id}`);
    const diary = async () => new Set((await host.changes(sam)).items.map(({ version, ...item }) => item));
    const before = await diary();
    expect([...before].filter(({ deleted }) => deleted)).toHaveLength(5);

    await host.stop();
    rmSync(host.record);
    expect(await host.restore()).toContain('still stand');
    expect(await diary()).toEqual(before);
    const versions = (await host.changes(sam)).items.map(({ version }) => version);
    expect(new Set(versions).size).toBe(versions.length);
    expect((await call(sam, 'POST', '/doses', samples().doses)).body.code).toBe('plan_deleted');
    await expectStillDeleted();
  });

  test('sign-outs, later sign-ins and used codes stay as they are', async () => {
    const lost = await host.signInAgain('sam@example.com');
    await host.stop();
    await host.start();
    await host.server.askForCode('sam@example.com');
    const code = await host.server.codeFor('sam@example.com');
    host.backUp();
    const later = (await host.server.verify('sam@example.com', code)).body.token;
    await call(sam, 'POST', '/auth/sign-out');
    await call(later, 'POST', '/auth/sign-out-others');
    await host.restore();
    expect(await Promise.all([sam, lost, later].map(refusalOf))).toEqual([
      'unauthorized',
      'session_revoked',
      undefined,
    ]);
    expect((await host.server.verify('sam@example.com', code)).body.token).toBeUndefined();
  });

  test('changed addresses stay changed, and a cancelled change stays cancelled', async () => {
    const update = (email, columns) =>
      host.inspect(({ reader }) =>
        reader.updateTable('accounts').set(columns).where('email', '=', email).execute(),
      );
    const holdingThief = () => host.inspect((database) => tablesHolding({ database }, ['thief@example.com']));
    await host.stop();
    await update('sam@example.com', { next_email: 'thief@example.com', next_email_due_ms: 1 });
    host.backUp();
    await update('sam@example.com', { email: 'new@example.com', next_email: null, next_email_due_ms: null });
    await update('gone@example.com', { email: 'sam@example.com' });
    await host.restore();
    expect((await call(sam, 'GET', '/profile')).body.email).toBe('new@example.com');
    expect((await call(gone, 'GET', '/profile')).body.email).toBe('sam@example.com');
    expect(await holdingThief()).toEqual([]);
    await loseDatabase();
    await host.restore();
    expect(await holdingThief()).toEqual([]);
  });

  test('a deletion that was only requested is finished', async () => {
    host.backUp();
    await host.stop();
    await host.inspect(({ reader }) =>
      reader
        .updateTable('accounts')
        .set({ deletion_requested_at: new Date().toISOString() })
        .where('email', '=', 'gone@example.com')
        .execute(),
    );
    await host.restore();
    await expectStillDeleted();
  });

  test('an account of which only the tokens were recorded, as by version 1.0.0, stays deleted', async () => {
    host.backUp();
    await call(gone, 'DELETE', '/account');
    await host.stop();
    rmSync(host.record);
    await host.inspect(({ reader }) => reader.deleteFrom('deleted_accounts').execute());
    await host.restore();
    await expectStillDeleted();
  });

  test('an account stays deleted when the database is lost, and its later devices are told', async () => {
    host.backUp();
    const later = await host.signInAgain('gone@example.com');
    await call(gone, 'DELETE', '/account');
    await host.server.stop('SIGKILL');
    await loseDatabase();
    await host.restore();
    expect(await refusalOf(later)).toBe('account_deleted');
    await expectStillDeleted();
  });

  test('with the record lost too, the command says what follows', async () => {
    host.backUp();
    await loseDatabase();
    rmSync(host.record);
    expect(await host.restore()).toContain('any account deleted since the backup is back');
  });
});

describe('a SQLite file', () => {
  beforeEach(() => install('SQLite'));

  test.each([true, false])(
    'put back by hand revives no account or lost device (`restored` run: %s)',
    async (isTold) => {
      const lost = await host.signInAgain('sam@example.com');
      new Sqlite(host.sqliteFile).exec(`vacuum into '${host.file}'`).close();
      await call(gone, 'DELETE', '/account');
      await call(sam, 'POST', '/auth/sign-out-others');
      await host.stop();
      copyFileSync(host.file, host.sqliteFile);
      if (isTold) {
        expect(host.run('restored')).toEqual([0, expect.stringContaining('stay deleted')]);
        expect(tracesInFiles(host.dataDir, traces)).toEqual([]);
      }
      await host.start();
      expect(await refusalOf(lost)).toBe('session_revoked');
      await expectStillDeleted();
    },
  );

  test('with ruined records still gives up its sign-outs', async () => {
    host.backUp();
    await call(sam, 'POST', '/auth/sign-out');
    await host.stop();
    const connection = new Sqlite(host.sqliteFile);
    const page = connection
      .prepare("select rootpage from sqlite_schema where name = 'records'")
      .pluck()
      .get();
    connection.close();
    writeFileSync(host.sqliteFile, readFileSync(host.sqliteFile).fill(255, (+page - 1) * 4096, +page * 4096));
    expect(await host.restore()).toContain('no earlier database to read in full');
    expect(await refusalOf(sam)).toBe('unauthorized');
    expect(await host.server.as(gone).saved()).toHaveLength(1);
  });
});

(process.env.TEST_DATABASE_URL ? test : test.skip)(
  "each server on PostgreSQL records the others' deletions",
  async () => {
    await install('PostgreSQL');
    host.backUp();
    const other = await operator.start({
      ...host.env,
      DATA_DIR: mkdtempSync(join(operator.folder, 'other-')),
    });
    await other.as(gone).call('DELETE', '/account');
    await host.stop();
    expect(host.run('restore', host.file)).toEqual([1, expect.stringContaining('Stop every server')]);
    await loseDatabase();
    await host.restore();
    await expectStillDeleted();
  },
);

(process.env.TEST_DATABASE_URL ? test : test.skip)(
  'an account deleted after a move to PostgreSQL leaves the old SQLite file too',
  async () => {
    await install('SQLite');
    host.backUp();
    host.env.DATABASE_URL = await freshDatabaseUrl();
    await host.restore();
    await call(gone, 'DELETE', '/account');
    // A start runs the maintenance at once.
    await host.stop();
    await host.start();
    await expectStillDeleted();
    expect(tracesInFiles(host.dataDir, ['a note'])).not.toEqual([]);
  },
);
