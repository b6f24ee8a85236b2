// An installation as its operator handles it: real processes, a data folder and a backup file.
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DELETION_RECORD } from '../../src/account/deletionRecord';
import { DATABASE_FILE, openDatabase } from '../../src/db/open';
import { freshDatabaseUrl } from './postgres';
import { PLAN_ID, samples } from './samples';
import { commandUnderTest } from './serverProcess';

export const DATABASES = process.env.TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** Call at the top of a test file. */
export function operatorUnderTest() {
  jest.setTimeout(120_000);
  const command = commandUnderTest();

  async function install(database: string) {
    const folder = mkdtempSync(join(command.folder, 'host-'));
    const dataDir = join(folder, 'data');
    const env = {
      DATA_DIR: dataDir,
      DATABASE_URL: database === 'SQLite' ? undefined : await freshDatabaseUrl(),
    };
    const host = {
      env,
      dataDir,
      file: join(folder, 'backup'),
      sqliteFile: join(dataDir, DATABASE_FILE),
      record: join(dataDir, DELETION_RECORD),
      server: await command.start(env),
      start: async () => void (host.server = await command.start(env)),
      stop: () => host.server.stop('SIGTERM'),
      launch: (...args: string[]) => command.begin(args, env),

      /** The exit code, with the error or else the output. */
      run(...args: string[]) {
        const { status, stdout, stderr } = command.run(args, env);
        return [status, stderr || stdout];
      },

      backUp() {
        rmSync(host.file, { force: true });
        expect(host.run('backup', host.file)).toEqual([0, expect.stringContaining('Done.')]);
      },

      /** Stops the server, restores and starts again. Answers the command's output. */
      async restore() {
        await host.stop();
        const result = host.run('restore', host.file);
        expect(result).toEqual([0, expect.stringContaining('Done.')]);
        await host.start();
        return result[1];
      },

      async addDiary(email: string, text: string) {
        const token = await host.server.signIn(email);
        const { call } = host.server.as(token);
        await call('PUT', `/plans/${PLAN_ID}`, samples().plans);
        for (const name of ['doses', 'platelets']) {
          expect((await call('POST', `/${name}`, samples(text)[name])).status).toBe(201);
        }
        return token;
      },

      signInAgain(email: string) {
        // Or the earlier code would be read.
        host.server.output.length = 0;
        return host.server.signIn(email);
      },

      changes: async (token: string, cursor = '') =>
        (await host.server.as(token).call('GET', `/changes?cursor=${cursor}`)).body,

      async inspect(work) {
        const opened = await openDatabase(
          { dataDir, databaseUrl: env.DATABASE_URL },
          require.resolve('better-sqlite3'),
        );
        return work(opened).finally(() => opened.close());
      },
    };
    return host;
  }

  return { ...command, install };
}
