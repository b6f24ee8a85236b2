import { administer, freshDatabaseUrl } from '../support/postgres';
import { clientFor } from '../support/client';
import { samples } from '../support/samples';
import { commandUnderTest } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';
import { until } from '../support/until';

const CHANGED = { status: 200, body: { changed: true } };
const UNCHANGED = { status: 200, body: { changed: false } };

let server, call, token, profile, cursor;
async function start(env = {}) {
  // Longer than any test may take, so that only a wake-up can end a wait.
  server = await startTestServer({ env, limits: { longestWaitMs: 600_000 } });
  ({ call, token, profile } = await clientFor(server, 'sam@example.com'));
  ({ cursor } = (await call('GET', '/changes')).body);
}
afterEach(() => server.close());

const save = (as = call) => as('POST', '/platelets', samples().platelets);
const held = () => server.context.waiters.countFor(profile.id);

async function wait(signal?) {
  const headers = { authorization: `Bearer ${token}` };
  const answer = await fetch(`${server.url}/changes/wait?cursor=${cursor}`, { headers, signal });
  return { status: answer.status, body: await answer.json() };
}

/** What a request that is already held answers after `act`. */
async function answerAfter(act) {
  const answer = wait();
  await until(held);
  await act();
  return answer;
}

describe('on one server', () => {
  beforeEach(() => start());

  test.each([
    ['POST', '/platelets', samples().platelets],
    ['DELETE', '/wellbeing/2024-01-01', undefined],
    ['PUT', '/profile', {}],
    ['POST', '/changes', { writes: [{ collection: 'wellbeing', id: '2024-01-01' }] }],
  ])('%s %s ends a wait, and a later one at that cursor is answered at once', async (method, url, body) => {
    expect(await answerAfter(() => call(method, url, body))).toEqual(CHANGED);
    expect(await wait()).toEqual(CHANGED);
  });

  test("another account's write does not end a wait, but a shutdown does", async () => {
    const other = await clientFor(server, 'other@example.com');
    expect(await answerAfter(() => save(other.call).then(server.close))).toEqual(UNCHANGED);
  });

  test('a wait ends when its time is up', async () => {
    server.context.settings.limits.longestWaitMs = 20;
    expect(await wait()).toEqual(UNCHANGED);
  });

  test('a cursor that the server never gave is refused', async () => {
    cursor += '0';
    expect((await wait()).body.code).toBe('cursor_stale');
    cursor = 'soon';
    expect((await wait()).body.code).toBe('bad_cursor');
    expect(held()).toBe(0);
  });

  test('a commit between the check and the wait is not missed', async () => {
    const hasChanged = jest.fn(async () => true).mockImplementationOnce(() => save().then(() => false));
    expect(await server.context.waiters.wait(profile.id, hasChanged, new Promise(() => undefined))).toBe(
      true,
    );
  });

  test('an account may hold more waits than there are connections, up to a bound, and leaving frees one', async () => {
    const { waitsPerAccount } = server.context.settings.limits;
    const leaving = new AbortController();
    const left = wait(leaving.signal).catch(({ name }) => name);
    const answers = Array.from({ length: waitsPerAccount - 1 }, () => wait());
    await until(() => held() === waitsPerAccount);
    expect((await wait()).body.code).toBe('rate_limited');
    leaving.abort();
    expect(await left).toBe('AbortError');
    await until(() => held() === answers.length);
    await save();
    expect(await Promise.all(answers)).toEqual(answers.map(() => CHANGED));
    expect(held()).toBe(0);
  });

  test("a deletion's start and its end are each heard", async () => {
    // The deletion is held after the write that marks it.
    const { database } = server.context;
    await server.catchUp();
    const { write } = database;
    let resume, deleting;
    const resumed = new Promise((resolve) => (resume = resolve));
    database.write = jest.fn((work) => resumed.then(() => write(work))).mockImplementationOnce(write);

    expect(await answerAfter(() => void (deleting = call('DELETE', '/account')))).toEqual(CHANGED);
    expect((await wait()).body.code).toBe('deletion_pending');
    cursor = '';
    expect(await answerAfter(resume)).toEqual(CHANGED);
    expect((await wait()).body.code).toBe('account_deleted');
    expect((await deleting).status).toBe(204);
  });
});

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('with another server process on the same PostgreSQL database', () => {
  const command = commandUnderTest();
  const LISTENERS = "from pg_stat_activity where datname = $1 and query like 'listen %'";
  let name, other;
  beforeEach(async () => {
    const env = { DATABASE_URL: await freshDatabaseUrl() };
    name = new URL(env.DATABASE_URL).pathname.slice(1);
    await start(env);
    other = await command.start(env);
  });

  test('its write ends a wait, and it still stops cleanly', async () => {
    expect(await answerAfter(other.as(token).save)).toEqual(CHANGED);
    expect(await other.stop('SIGTERM')).toEqual([0, null]);
  });

  test('its deletion ends a wait', async () => {
    expect(await answerAfter(() => other.as(token).call('DELETE', '/account'))).toEqual(CHANGED);
  });

  test('a write made while the listener was cut off is heard once it is back, and so is the next', async () => {
    await until(async () => (await administer(`select pid ${LISTENERS}`, [name])).length === 2);
    const answer = await answerAfter(async () => {
      await administer(`alter database ${name} allow_connections false`);
      await administer(`select pg_terminate_backend(pid, 60000) ${LISTENERS}`, [name]);
      expect((await other.as(token).save()).status).toBe(201);
      await until(() => server.output.filter((line) => /between servers failed/.test(line)).length > 1);
      expect(held()).toBe(1);
      await administer(`alter database ${name} allow_connections true`);
    });
    expect(answer).toEqual(CHANGED);
    ({ cursor } = (await call('GET', '/changes')).body);
    expect(await answerAfter(other.as(token).save)).toEqual(CHANGED);
  });
});
