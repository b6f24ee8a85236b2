import { AsyncLocalStorage } from 'node:async_hooks';
import { clientFor } from './support/client';
import { samples } from './support/samples';
import { storeDiary } from './support/storeDiary';
import { startTestServer } from './support/testServer';
import { readTables, tablesHolding } from './support/traces';

const EMAIL = 'leaver@example.com';
let server, onHandler;
beforeEach(async () => {
  onHandler = async () => undefined;
  server = await startTestServer({
    configure: (app) => void app.addHook('preHandler', async (request) => void (await onHandler(request))),
  });
  await server.catchUp();
});
afterEach(() => server.close());

/** Deletes the account, and waits for `between` after each of that call's own transactions. */
function deleteInSteps({ call }, between) {
  const isDeletion = new AsyncLocalStorage();
  const { database } = server.context;
  const { write } = database;
  database.write = async (work) => {
    const result = await write(work);
    if (isDeletion.getStore()) await isDeletion.run(false, between);
    return result;
  };
  return isDeletion.run(true, () => call('DELETE', '/account'));
}

/** Starts calls and holds them just past the check of their token. Answers a function that lets them go. */
async function holdCalls({ call }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const answers = [];
  for (const request of [
    ['POST', '/platelets', samples().platelets],
    ['PUT', '/profile', { displayName: 'Late' }],
    ['DELETE', '/wellbeing/2024-03-31'],
    ['GET', '/changes'],
  ]) {
    await new Promise((arrived) => {
      onHandler = () => {
        arrived(undefined);
        return released;
      };
      answers.push(call(...request));
    });
  }
  onHandler = async () => undefined;
  return async () => {
    release();
    return (await Promise.all(answers)).map(({ body }) => body?.code);
  };
}

test('calls already past the token check are refused, during the erase and after it', async () => {
  const leaver = await clientFor(server, EMAIL);
  await storeDiary(server.context, leaver.profile.id, 180);
  const releaseDuring = await holdCalls(leaver);
  const releaseAfter = await holdCalls(leaver);
  let during;
  const answer = await deleteInSteps(leaver, async () => (during ??= await releaseDuring()));

  expect(answer.status).toBe(204);
  const after = await releaseAfter();
  expect(during).toEqual(Array(4).fill('deletion_pending'));
  expect(after).toEqual(Array(4).fill('account_deleted'));
  expect(await tablesHolding(server.context, [EMAIL, leaver.profile.id])).toEqual([]);
});

test('no row survives writers that race the deletion', async () => {
  const leaver = await clientFor(server, EMAIL);
  const write = () => leaver.call('POST', '/platelets', samples().platelets);
  async function writeUntilRefused() {
    let answer = await write();
    while (answer.status === 201) answer = await write();
    return answer.body.code;
  }
  const writers = Array.from({ length: 8 }, writeUntilRefused);
  expect((await write()).status).toBe(201);
  expect((await leaver.call('DELETE', '/account')).status).toBe(204);
  for (const code of await Promise.all(writers)) expect(code).toMatch(/^(deletion_pending|account_deleted)$/);
  expect(await tablesHolding(server.context, [EMAIL, leaver.profile.id])).toEqual([]);
});

test('ten years go in small steps, between which other people are answered', async () => {
  const leaver = await clientFor(server, EMAIL);
  const stayer = await clientFor(server, 'stayer@example.com');
  const stored = await storeDiary(server.context, leaver.profile.id, 3653);
  expect(stored).toBeGreaterThan(20_000);
  const remaining = [];
  const statuses = new Set();
  // The scrub has its own tests, and would outlast the request.
  server.context.database.scrub = async () => undefined;
  const answer = await deleteInSteps(leaver, async () => {
    statuses.add((await stayer.call('POST', '/platelets', samples().platelets)).status);
    statuses.add((await stayer.call('GET', '/changes')).status);
    const [{ count }] = await server.context.database.reader
      .selectFrom('records')
      .select((eb) => eb.fn.countAll().as('count'))
      .where('account_id', '=', leaver.profile.id)
      .execute();
    remaining.push(count);
  });

  expect(answer.status).toBe(204);
  expect([...statuses]).toEqual([201, 200]);
  const erased = remaining.map((count, step) => (remaining[step - 1] ?? stored) - count);
  expect(Math.max(...erased)).toBeLessThanOrEqual(1000);
  expect(await tablesHolding(server.context, [EMAIL, leaver.profile.id])).toEqual([]);
  expect((await readTables(server.context)).records).toHaveLength(remaining.length);
});
