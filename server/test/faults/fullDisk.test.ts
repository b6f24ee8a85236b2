// A limit on file size makes the kernel fail the server's writes as a full disk would, and needs no privileges.
import { execFileSync } from 'node:child_process';
import { commandUnderTest } from '../support/serverProcess';

const command = commandUnderTest();
const onLinux = process.platform === 'linux' ? test : test.skip;

/** Sets the soft limit alone, so that it can be raised again. */
const limitFileSize = ({ child }, bytes) =>
  execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);
const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

/** Writes from several connections until each is refused. Answers the records that were acknowledged. */
async function fillDisk(server, client) {
  // Not a whole number of pages, so the write that fails is torn.
  limitFileSize(server, 500_001);
  const acknowledged = [];
  const writer = async () => {
    let answer;
    while ((answer = await client.save()).status === 201 && acknowledged.length < 900) {
      acknowledged.push(answer.body);
    }
    expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  };
  await Promise.all(Array.from({ length: 4 }, writer));
  expect(acknowledged.length).toBeGreaterThan(0);
  return acknowledged;
}

onLinux('a full disk gives 503, still serves reads, and takes writes once there is room', async () => {
  const server = await command.start();
  const token = await server.signIn();
  const client = server.as(token);
  const acknowledged = await fillDisk(server, client);
  await server.printed(/^POST \/platelets failed: .*SQLITE_IOERR_WRITE/);
  expect(byId(await client.saved())).toEqual(byId(acknowledged));

  limitFileSize(server, 'unlimited');
  const { status, body } = await client.save();
  expect(status).toBe(201);
  await server.stop('SIGKILL');
  expect(byId(await (await command.start()).as(token).saved())).toEqual(byId([...acknowledged, body]));
});

onLinux.each(['SIGKILL', 'SIGTERM'] as const)('%s on a full disk loses nothing', async (signal) => {
  const server = await command.start();
  const token = await server.signIn();
  const acknowledged = await fillDisk(server, server.as(token));
  // Closing copies the log into the database file, which now fails partway too.
  limitFileSize(server, 20_001);
  await server.stop(signal);
  expect(byId(await (await command.start()).as(token).saved())).toEqual(byId(acknowledged));
});

onLinux('a deletion that meets a full disk claims nothing, and succeeds once there is room', async () => {
  const server = await command.start();
  const client = server.as(await server.signIn());
  limitFileSize(server, 0);
  expect((await client.call('DELETE', '/account')).status).toBe(503);
  limitFileSize(server, 'unlimited');
  expect((await client.call('DELETE', '/account')).status).toBe(204);
  expect((await client.call('GET', '/profile')).body.code).toBe('account_deleted');
});
