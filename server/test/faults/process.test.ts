import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { freshDatabaseUrl } from '../support/postgres';
import { samples } from '../support/samples';
import { commandUnderTest } from '../support/serverProcess';

const command = commandUnderTest();
let env, server, token, client;

async function start() {
  server = await command.start(env);
  token ??= await server.signIn();
  client = server.as(token);
}

beforeEach(async () => {
  env = { DATABASE_URL: await freshDatabaseUrl() };
  token = undefined;
  await start();
});

test('every acknowledged write survives 50 kills under load', async () => {
  const acknowledged = [];
  for (let round = 0; round < 50; round++) {
    const killAt = acknowledged.length + 1 + (round % 10);
    const writer = async () => {
      while (!server.child.killed) {
        const answer = await client.save().catch(() => undefined);
        if (!answer) return;
        if (acknowledged.push(answer.body) === killAt) server.child.kill('SIGKILL');
      }
    };
    await Promise.all(Array.from({ length: 4 }, writer));
    await server.stop('SIGKILL');
    await start();
  }
  expect(acknowledged.length).toBeGreaterThanOrEqual(275);
  expect(await client.saved()).toEqual(expect.arrayContaining(acknowledged));
}, 300_000);

test('SIGTERM lets a request in flight finish', async () => {
  const slow = request(`${server.url}/platelets`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  server.child.kill('SIGTERM');
  while (await client.call('GET', '/health').catch(() => false)) await pause(10);
  const [answer] = await once(slow.end(JSON.stringify(samples().platelets)), 'response');
  expect(answer.resume().statusCode).toBe(201);
  expect(await server.exited).toEqual([0, null]);
});

test('the restored command makes old cursors stale', async () => {
  const changes = async (cursor = '') => (await client.call('GET', `/changes?cursor=${cursor}`)).body;
  await client.save();
  const before = await changes();
  expect((await changes(before.cursor)).items).toEqual([]);
  await server.stop('SIGTERM');
  expect(command.run(['restored'], env).status).toBe(0);
  await start();
  expect((await changes(before.cursor)).code).toBe('cursor_stale');
  expect((await changes()).items).toEqual(before.items);
});
