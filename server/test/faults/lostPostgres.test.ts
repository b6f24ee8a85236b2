import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { administer, freshDatabaseUrl } from '../support/postgres';
import { commandUnderTest } from '../support/serverProcess';

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('on PostgreSQL', () => {
  const command = commandUnderTest();
  let DATABASE_URL, name;
  beforeEach(async () => {
    DATABASE_URL = await freshDatabaseUrl();
    name = new URL(DATABASE_URL).pathname.slice(1);
  });

  const allowConnections = (isAllowed) => administer(`alter database ${name} allow_connections ${isAllowed}`);
  const CONNECTIONS = 'from pg_stat_activity where datname = $1';

  /** Holds up each write after it has stored its record and before it has raised the account's counter. */
  async function holdWritesHalfway() {
    const holder = new pg.Client(DATABASE_URL).on('error', () => undefined);
    await holder.connect();
    await holder.query('begin; lock table accounts in share mode');
    return holder;
  }

  async function untilWaiting(count) {
    const waiting = () => administer(`select pid ${CONNECTIONS} and wait_event_type = 'Lock'`, [name]);
    while ((await waiting()).length < count) await pause(20);
  }

  test('connections dropped in mid-write give 503 and keep no half of a write, and the server recovers', async () => {
    const client = await command
      .start({ DATABASE_URL })
      .then(async (server) => server.as(await server.signIn()));
    const before = await client.save();
    const holder = await holdWritesHalfway();
    const caught = Promise.all([client.save(), client.save(), client.save()]);
    await untilWaiting(3);
    await allowConnections(false);
    // The holder goes last, or a write could slip through.
    const drop = `select pg_terminate_backend(pid, 60000) ${CONNECTIONS} and pid <> $2`;
    await administer(drop, [name, holder['processID']]);
    await holder.end();

    const during = [client.save(), client.call('GET', '/changes'), client.call('GET', '/health')];
    for (const answer of [...(await caught), ...(await Promise.all(during))]) {
      expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }

    await allowConnections(true);
    const after = await client.save();
    expect(after.body.version).toBe(before.body.version + 1);
    expect((await client.saved()).map(({ id }) => id).sort()).toEqual([before.body.id, after.body.id].sort());
  });

  test('a database that cannot be opened stops the start, and names the setting', async () => {
    await allowConnections(false);
    const { status, stderr } = command.run([], { DATABASE_URL });
    expect(status).toBe(1);
    expect(stderr).toMatch(/DATABASE_URL.*not currently accepting connections/);
  });
});
