import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CHECKPOINT_HEADER, NO_CHECKPOINT, SCHEMA_HEADER, SCHEMA_VERSION } from '@symptom-diary/core/api';
import { newEpoch, setEpoch } from '../../src/db/epoch';
import { DATABASE_FILE } from '../../src/db/open';
import {
  addCheckpoint,
  KEPT_CHECKPOINTS,
  lastCheckpoint,
  VERSIONS_PER_PRUNING,
} from '../../src/sync/checkpoints';
import { clientFor } from '../support/client';
import { PLAN_ID, samples } from '../support/samples';
import { startTestServer } from '../support/testServer';
import { readTables } from '../support/traces';

const DEV_ORIGIN = 'http://localhost:8081';
const DIARY_CALLS = [
  ['GET', '/changes'],
  ['GET', '/changes/wait'],
  ['POST', '/changes', { writes: [{ collection: 'plans', id: PLAN_ID, fields: samples().plans }] }],
  ['GET', '/plans'],
  ['GET', `/plans/${PLAN_ID}`],
  ['POST', '/platelets', samples().platelets],
  ['DELETE', `/plans/${PLAN_ID}`],
  ['PUT', '/profile', {}],
];

let server, call;
async function start(options = {}) {
  server = await startTestServer({ devOrigins: [DEV_ORIGIN], ...options });
  ({ call } = await clientFor(server, 'sam@example.com'));
}
beforeEach(() => start());
afterEach(() => server.close());

const look = (checkpoint = NO_CHECKPOINT) =>
  call('GET', '/changes', undefined, { [CHECKPOINT_HEADER]: checkpoint });
const save = (checkpoint = NO_CHECKPOINT) =>
  call('POST', '/platelets', samples().platelets, { [CHECKPOINT_HEADER]: checkpoint });

/** The distinct error codes of all the calls, where `undefined` is success. */
async function codesWith(headers) {
  const codes = new Set();
  for (const [method, url, body] of DIARY_CALLS)
    codes.add((await call(method, url, body, headers)).body?.code);
  return [...codes];
}

describe('checkpoints', () => {
  test('a caller that asks is given the point after its call, and earlier points stay valid', async () => {
    const { checkpoint: first } = await look();
    expect(first).toMatch(/^1\.\w+$/);
    const { checkpoint: second } = await save(first);
    expect(second).toMatch(/^2\.\w+$/);
    expect(await look(first)).toMatchObject({ status: 200, checkpoint: second });
    expect(await call('GET', '/changes')).not.toHaveProperty('checkpoint');
  });

  test("nonsense, or another account's, is refused before anything is done", async () => {
    const { checkpoint } = await look();
    ({ call } = await clientFor(server, 'other@example.com'));
    const before = await look();
    for (const wrong of [checkpoint, '', '1.', `${'9'.repeat(30)}.a`]) {
      expect(await codesWith({ [CHECKPOINT_HEADER]: wrong })).toEqual(['cursor_stale']);
    }
    expect(await look(checkpoint)).not.toHaveProperty('checkpoint');
    expect(await look()).toEqual(before);
  });

  test('none outlives a change of epoch', async () => {
    const { checkpoint } = await save();
    await server.context.database.write((db) => setEpoch(db, { epoch: newEpoch() }));
    expect((await look(checkpoint)).body.code).toBe('cursor_stale');
    expect((await save((await look()).checkpoint)).status).toBe(201);
  });

  test('a file copied back without `restored` is noticed, even once another device has written further', async () => {
    const dataDir = mkdtempSync(join(tmpdir(), 'diary-'));
    async function copyWhileStopped(from, to) {
      await server.close();
      copyFileSync(join(dataDir, from), join(dataDir, to));
      await start({ dataDir });
    }
    await server.close();
    await start({ dataDir });
    const backedUp = await save();
    await copyWhileStopped(DATABASE_FILE, 'backup');
    const lost = await save(backedUp.checkpoint);
    await copyWhileStopped('backup', DATABASE_FILE);

    for (const version of [lost.body.version, lost.body.version + 1, lost.body.version + 2]) {
      expect((await save(lost.checkpoint)).body.code).toBe('cursor_stale');
      expect((await save(backedUp.checkpoint)).body.version).toBe(version);
    }
    await server.close();
    rmSync(dataDir, { recursive: true });
  });

  test("only an account's latest are kept", async () => {
    const quiet = { call, checkpoint: (await look()).checkpoint };
    const busy = await clientFor(server, 'busy@example.com');
    const { database } = server.context;
    call = busy.call;
    const { checkpoint: first } = await look();
    await database.write(async (db) => {
      for (let version = 2; version <= KEPT_CHECKPOINTS + VERSIONS_PER_PRUNING; version++) {
        await addCheckpoint(db, busy.profile.id, version - 1, version);
      }
    });
    expect((await readTables(server.context)).checkpoints.length).toBe(KEPT_CHECKPOINTS + 1);
    expect((await look(first)).body.code).toBe('cursor_stale');
    const oldest = await lastCheckpoint(database.reader, busy.profile.id, VERSIONS_PER_PRUNING + 1);
    expect((await look(String(oldest))).status).toBe(200);
    call = quiet.call;
    expect((await look(quiet.checkpoint)).status).toBe(200);
  });
});

test('an app of another age is refused whatever touches records, and nothing is stored', async () => {
  const before = await look();
  expect(await codesWith({ [SCHEMA_HEADER]: SCHEMA_VERSION - 1 })).toEqual(['update_required']);
  expect(await codesWith({ [SCHEMA_HEADER]: SCHEMA_VERSION + 1 })).toEqual(['server_outdated']);
  expect(await codesWith({ [SCHEMA_HEADER]: 'new' })).toEqual(['invalid']);
  expect(await look()).toEqual(before);
  expect(await codesWith({ [SCHEMA_HEADER]: SCHEMA_VERSION })).toEqual([undefined]);
  expect((await call('GET', '/profile', undefined, { [SCHEMA_HEADER]: 1 })).status).toBe(200);
});

test.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
])('neither header stands in the way of %s %s', async (method, url) => {
  expect(
    (await call(method, url, undefined, { [SCHEMA_HEADER]: 1, [CHECKPOINT_HEADER]: '9.a' })).status,
  ).toBe(204);
});

test('a development origin may send both headers and read the checkpoint', async () => {
  const asked = `${CHECKPOINT_HEADER},${SCHEMA_HEADER}`;
  const { headers } = await server.app.inject({
    method: 'OPTIONS',
    url: '/changes',
    headers: {
      origin: DEV_ORIGIN,
      'access-control-request-method': 'POST',
      'access-control-request-headers': asked,
    },
  });
  expect(headers['access-control-allow-headers']).toBe(asked);
  expect(headers['access-control-expose-headers']).toContain(CHECKPOINT_HEADER);
});

test('the OpenAPI document has the sync calls and their headers', async () => {
  const { paths } = (await call('GET', '/openapi.json')).body;
  expect(paths['/changes/wait'].get.parameters.map(({ name }) => name)).toEqual([
    'cursor',
    SCHEMA_HEADER,
    CHECKPOINT_HEADER,
  ]);
  const { writes } = paths['/changes'].post.requestBody.content['application/json'].schema.properties;
  expect(writes).toMatchObject({ maxItems: 500, items: { required: ['collection', 'id'] } });
});
