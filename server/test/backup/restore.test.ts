import { randomBytes } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import released from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import { DATABASES, operatorUnderTest } from '../support/operator';
import { freshDatabaseUrl } from '../support/postgres';
import { tracesInFiles } from '../support/traces';

const operator = operatorUnderTest();
const fixture = (name: string) => join(__dirname, '../fixtures', name);
const RELEASED_FILE = fixture('format-1.sqlite');

describe.each(DATABASES)('on %s', (database) => {
  let host, sam;
  beforeEach(async () => {
    host = await operator.install(database);
    sam = await host.addDiary('sam@example.com', 'Zoë said "ça va" \\ 😀\u2028fine');
  });

  test('a backup taken during writes is owner-only and restores one moment', async () => {
    const { cursor } = await host.changes(sam);
    const backup = host.launch('backup', host.file);
    while (backup.child.exitCode === null) await host.server.as(sam).save();
    expect(await backup.exited).toEqual([0, null]);
    expect(backup.output).toEqual(expect.arrayContaining(['Copying: 100%', 'Checking: 100%']));
    expect(statSync(host.file).mode & 0o777).toBe(0o600);
    await host.server.as(sam).save();
    const before = (await host.changes(sam)).items;

    await host.restore();
    const after = await host.changes(sam);
    expect(after.items).toEqual(before.slice(0, after.items.length));
    expect(after.cursor).toMatch(RegExp(`\\.${after.items.at(-1).version}$`));
    expect((await host.changes(sam, cursor)).code).toBe('cursor_stale');
    expect((await host.server.as(sam).save()).status).toBe(201);
  });

  test('a bad file changes nothing', async () => {
    host.backUp();
    await host.server.as(sam).save();
    const before = await host.changes(sam);
    await host.stop();
    const good = readFileSync(host.file);
    const edited = (from, to) => gzipSync(gunzipSync(good).toString().replace(from, to));
    const cases: [Buffer | string, string][] = [
      ['', 'is empty'],
      [good.subarray(0, 12), 'cut short'],
      [good.subarray(0, -1), 'cut short'],
      [Buffer.from(good).fill(7, 400, 410), 'damaged'],
      [edited(/[^\n]*\n$/, ''), 'cut short'],
      [readFileSync(RELEASED_FILE).subarray(0, -100), 'cut short'],
      ['a shopping list', 'not a symptom-diary backup'],
      [gzipSync('a shopping list'), 'not a symptom-diary backup'],
      [new Sqlite(':memory:').exec('create table accounts (id)').serialize(), 'no symptom-diary database'],
      [edited(/"migration":"[^"]+"/, '"migration":"999-later"'), 'newer version'],
      [edited(':1,', ':2,'), 'newer version'],
      ['PGDMP', 'pg_restore'],
    ];
    for (const [bytes, message] of cases) {
      writeFileSync(host.file, bytes);
      expect(host.run('restore', host.file)).toEqual([1, expect.stringContaining(message)]);
    }
    await host.start();
    expect(await host.changes(sam)).toEqual(before);
  });

  test('a restore is refused under a live server, and not after a killed one', async () => {
    host.backUp();
    await host.server.as(sam).save();
    expect(host.run('restore', host.file)).toEqual([1, expect.stringContaining('Stop every server')]);
    expect(await host.server.as(sam).saved()).toHaveLength(2);
    await host.server.stop('SIGKILL');
    await host.restore();
    expect(await host.server.as(sam).saved()).toHaveLength(1);
  });

  test('a killed restore leaves the old diary or the new, and no deleted text', async () => {
    const gone = await host.addDiary('gone@example.com', 'a private note');
    host.backUp();
    const backedUp = (await host.changes(sam)).items;
    await host.server.as(gone).call('DELETE', '/account');
    await host.server.as(sam).save();
    const current = (await host.changes(sam)).items;
    for (const step of [/^Checking/, /^Carrying/, /^Restoring/]) {
      await host.stop();
      const restore = host.launch('restore', host.file);
      await restore.printed(step);
      await restore.stop('SIGKILL');
      expect(tracesInFiles(host.dataDir, ['gone@example.com', 'a private note'])).toEqual([]);
      await host.start();
      expect([current, backedUp]).toContainEqual((await host.changes(sam)).items);
    }
    await host.restore();
    expect((await host.changes(sam)).items).toEqual(backedUp);
  });

  test.each([
    ['a SQLite file copied from version 1.0.0', RELEASED_FILE, released],
    ['a SQLite file copied from version 1.1.0', fixture('format-2.sqlite'), format2.changes],
    ['a backup made by version 1.1.0', fixture('backup-format-1.gz'), format2.changes],
  ])('%s restores whole', async (_, file, { items }) => {
    copyFileSync(file, host.file);
    await host.restore();
    expect((await host.changes(await host.server.signIn('keeper@example.com'))).items).toMatchObject(items);
    expect(readFileSync(host.file).equals(readFileSync(file))).toBe(true);
  });
});

(process.env.TEST_DATABASE_URL ? test : test.skip)(
  'a diary moves to PostgreSQL after a rehearsal, and back, with its devices signed in',
  async () => {
    const host = await operator.install('SQLite');
    const postgres = await freshDatabaseUrl();
    const first = await host.addDiary('sam@example.com', 'a note');
    const moveTo = (url) => {
      host.backUp();
      host.env.DATABASE_URL = url;
      return host.restore();
    };
    expect(await moveTo(postgres)).toContain('diary.sqlite is not in use');
    await host.stop();
    host.env.DATABASE_URL = undefined;
    await host.start();
    const second = await host.server.signIn();
    await host.server.as(second).save();
    const { items } = await host.changes(first);

    for (const url of [postgres, undefined]) {
      await moveTo(url);
      for (const token of [first, second]) expect((await host.changes(token)).items).toEqual(items);
      if (url) rmSync(host.sqliteFile);
    }
  },
);

test('a backup never replaces a file, lands in DATA_DIR or comes from no database', async () => {
  const host = await operator.install('SQLite');
  const link = join(mkdtempSync(join(operator.folder, 'link-')), 'data');
  symlinkSync(host.dataDir, link, 'junction');
  expect(host.run('backup', join(link, 'copy'))).toEqual([1, expect.stringContaining('outside DATA_DIR')]);
  expect(host.run('backup')).toEqual([1, expect.stringContaining('Name one file')]);
  host.backUp();
  expect(host.run('backup', host.file)).toEqual([1, expect.stringContaining('already exists')]);
  await host.stop();
  rmSync(host.file);
  writeFileSync(host.sqliteFile, '');
  expect(host.run('backup', host.file)).toEqual([1, expect.stringContaining('no symptom-diary database')]);
  expect([host.file, `${host.file}.partial`].filter(existsSync)).toEqual([]);
});

test('`restored` refuses a file that is empty, cut short or not a database', async () => {
  const host = await operator.install('SQLite');
  await host.stop();
  for (const bytes of [Buffer.alloc(0), readFileSync(host.sqliteFile).subarray(0, 8192), randomBytes(8192)]) {
    writeFileSync(host.sqliteFile, bytes);
    expect(host.run('restored')).toEqual([1, expect.stringContaining(host.sqliteFile)]);
    expect(readFileSync(host.sqliteFile).equals(bytes)).toBe(true);
  }
});

test('a server removes what a killed restore left, before any account can be deleted', async () => {
  const host = await operator.install('SQLite');
  await host.stop();
  copyFileSync(host.sqliteFile, join(host.dataDir, 'restoring.sqlite'));
  await host.start();
  expect(readdirSync(host.dataDir)).not.toContain('restoring.sqlite');
});
