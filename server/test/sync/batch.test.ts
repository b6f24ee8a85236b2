import { randomUUID } from 'node:crypto';
import { COLLECTIONS, RECORD_TYPES } from '@symptom-diary/core/records';
import { clientFor } from '../support/client';
import { DAY, PLAN_ID, samples } from '../support/samples';
import { startTestServer } from '../support/testServer';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const ms = (minutes) => NOW + minutes * 60_000;
const at = (minutes) => new Date(ms(minutes)).toISOString();

let server, call, profile, aheadMin;
beforeAll(async () => {
  aheadMin = 0;
  server = await startTestServer({ now: () => new Date(ms(aheadMin)), limits: { rowsPerAccount: 500 } });
});
beforeEach(async () => {
  aheadMin = 0;
  ({ call, profile } = await clientFor(server, `${randomUUID()}@example.com`));
});
afterAll(() => server.close());

const send = async (writes, deviceTime?) =>
  (await call('POST', '/changes', { writes, deviceTime })).body.results;
const one = async (write, deviceTime?) => (await send([write], deviceTime))[0];
const verdict = ({ outcome, error }) => error?.code ?? outcome;
const baseOf = ({ version, updatedAt }) => ({ version, updatedAt });
const records = async () => (await call('GET', '/changes')).body.items.slice(1);
const count = (change = {}) => ({
  collection: 'platelets',
  id: randomUUID(),
  fields: { ...samples().platelets, ...change },
  base: null,
});
const PLAN = { collection: 'plans', id: PLAN_ID, fields: samples().plans, base: null };
const dose = () => ({ collection: 'doses', id: randomUUID(), fields: samples().doses, base: null });

test('every type is stored in order, and a repeat is told what stands', async () => {
  const writes = COLLECTIONS.map((collection) => ({
    collection,
    id: RECORD_TYPES[collection].addressedBy === 'date' ? DAY : PLAN_ID,
    fields: samples()[collection],
    base: null,
  }));
  const first = await send(writes);
  const stored = await records();
  expect(stored).toMatchObject(writes.map(({ collection, fields }) => ({ collection, ...fields })));
  expect(first).toEqual(stored.map((standing) => ({ outcome: 'stored', standing })));
  expect(await send(writes)).toEqual(stored.map((standing) => ({ outcome: 'stale', standing })));
});

test('a write is stored only on its base, whatever its stamp', async () => {
  const write = count();
  const { standing } = await one(write);
  const base = baseOf(standing);
  for (const wrong of [
    { ...base, version: 9 },
    { ...base, updatedAt: at(-1) },
  ]) {
    expect(await one({ ...write, base: wrong, updatedAt: at(1) })).toEqual({ outcome: 'stale', standing });
    expect(await one({ ...write, base: wrong, fields: undefined })).toEqual({ outcome: 'stale', standing });
  }
  expect(await one({ ...count(), base })).toEqual({ outcome: 'stale', standing: null });

  const stamps = { createdAt: at(-90), updatedAt: at(-30), changedAt: { rest: ms(-90), value: ms(-30) } };
  const rivals = await Promise.all([1, 2, 3].map(() => one({ ...write, ...stamps, base })));
  expect(rivals.map(verdict).sort()).toEqual(['stale', 'stale', 'stored']);
  expect((await call('GET', '/platelets')).body.items).toMatchObject([stamps]);

  const next = await one({
    ...write,
    base: baseOf(rivals[0].standing),
    createdAt: at(-5),
    updatedAt: at(60),
  });
  expect(next.standing).toMatchObject({ createdAt: at(-90), updatedAt: at(0) });
  expect(next.standing).not.toHaveProperty('changedAt');
});

test("a batch neither shows nor touches another account's record", async () => {
  const write = count();
  const { standing } = await one(write);
  const other = await clientFor(server, 'other@example.com');
  const { body } = await other.call('POST', '/changes', { writes: [{ ...write, base: baseOf(standing) }] });
  expect(body.results).toEqual([{ outcome: 'stale', standing: null }]);
  expect(await records()).toEqual([standing]);
});

test('with no base the last write wins, and the server works out which parts changed', async () => {
  const write = { ...count(), base: undefined };
  await one({ ...write, updatedAt: at(-30) });
  expect(verdict(await one({ ...write, updatedAt: at(-40) }))).toBe('stale');
  expect(verdict(await one({ ...write, updatedAt: at(10) }))).toBe('clock_ahead');
  const fields = { ...write.fields, value: 30 };
  await call('PUT', `/platelets/${write.id}`, { ...fields, updatedAt: at(-20), changedAt: { rest: 1 } });
  const { standing } = await one({ ...write, fields: { ...fields, note: 'new' }, updatedAt: at(-10) });
  expect(standing.changedAt).toEqual({ rest: ms(-30), value: ms(-20), note: ms(-10) });
});

test('the profile is written on its base too', async () => {
  const changedAt = { rest: 0, displayName: ms(-1) };
  const write = {
    collection: 'profile',
    id: 'profile',
    fields: { displayName: 'Sam' },
    base: baseOf(profile),
    changedAt,
  };
  const results = await send([write, write]);
  const { body } = await call('GET', '/profile');
  expect(body).toMatchObject({ displayName: 'Sam', changedAt });
  const standing = { collection: 'profile', ...body };
  expect(results).toEqual([
    { outcome: 'stored', standing },
    { outcome: 'stale', standing },
  ]);
  const put = await call('PUT', '/profile', { displayName: 'Sam', plateletReference: 40, updatedAt: at(1) });
  expect(put.body.changedAt).toEqual({ ...changedAt, plateletReference: ms(1) });
});

test('a bad write is refused alone, with its cause', async () => {
  const manyParts = Object.fromEntries(Array.from({ length: 5001 }, (_, part) => [part, 1]));
  const faults = [
    ['body', null],
    ['collection', { ...count(), collection: 'constructor' }],
    ['id', { ...count(), id: 'a\u0000"' }],
    ['date', { collection: 'wellbeing', id: '2024-01-01', fields: samples().wellbeing }],
    ['fields', { ...count(), fields: null }],
    ['fields', { collection: 'profile', id: 'profile' }],
    ['value', count({ value: -1, takenAt: at(600) })],
    ['createdAt', { ...count(), createdAt: 'yesterday' }],
    ['changedAt.note', { ...count(), changedAt: { note: 'noon' } }],
    ['changedAt', { ...count(), changedAt: manyParts }],
    ['base.version', { ...count(), base: { version: 1e30, updatedAt: at(0) } }],
    ['planId', dose()],
  ];
  const results = await send([count(), ...faults.map(([, write]) => write), count({ note: 'a\u0000b' })]);
  expect(results.slice(1, -1).map(({ error }) => [error.code, ...Object.keys(error.fields)])).toEqual(
    faults.map(([name]) => ['invalid', name]),
  );
  expect(await records()).toMatchObject([{ version: 2 }, { version: 3, note: 'a\u0000b' }]);
});

test('a batch holds 500 writes and 1 MiB, and a full account still takes edits', async () => {
  const writes = Array.from({ length: 500 }, () => count({ note: 'n'.repeat(500) }));
  expect((await call('POST', '/changes', { writes: [...writes, count()] })).body.message).toMatch(/500/);
  const huge = await call('POST', '/changes', { writes: [count({ note: 'n'.repeat(2 ** 20) })] });
  expect(huge.body).toEqual({ code: 'too_large', message: 'A request can be at most 1024 KiB.' });
  const [{ standing }] = await send(writes);
  const more = await send([count(), { ...writes[0], base: baseOf(standing) }]);
  expect(more.map(verdict)).toEqual(['account_full', 'stored']);
});

test("a plan's deletion needs its base, takes its logs along, and is final within the batch", async () => {
  const log = dose();
  const [plan, logged] = await send([PLAN, log]);
  const edit = { ...PLAN, base: baseOf(plan.standing) };
  const deletion = { ...edit, fields: undefined };
  const results = await send([
    { ...deletion, base: null },
    dose(),
    deletion,
    dose(),
    { ...log, base: baseOf(logged.standing) },
    deletion,
    edit,
    count(),
  ]);
  expect(results.map(verdict).join()).toBe(
    'stale,stored,stored,plan_deleted,plan_deleted,stale,stale,stored',
  );
  const tombstone = results[2].standing;
  expect(results[5].standing).toEqual(tombstone);
  expect(verdict(await one({ ...edit, base: baseOf(tombstone) }))).toBe('plan_deleted');
  expect(await records()).toMatchObject([
    ...[5, 6, 7].map((version) => ({ version, deleted: true })),
    { version: 8 },
  ]);
});

test("an entry is dated by the device's clock, up to two hours ahead", async () => {
  expect(verdict(await one(count({ takenAt: at(10) }), ms(10)))).toBe('stored');
  expect(verdict(await one(count({ takenAt: at(0) }), ms(-600)))).toBe('stored');
  expect(verdict(await one(count({ takenAt: at(10) })))).toBe('clock_ahead');
  const early = count({ takenAt: at(180) });
  expect(verdict(await one(early, ms(180)))).toBe('clock_ahead');
  aheadMin = 60;
  expect(verdict(await one(early, ms(240)))).toBe('stored');
});

test('what a server stamped while an hour fast beats nothing once its clock is corrected', async () => {
  aheadMin = 60;
  const writes = Array.from({ length: 5 }, () => count());
  const [{ standing }] = await send(writes);
  await call('PUT', '/profile', { displayName: 'Before' });
  aheadMin = 0;

  const fields = { ...samples().platelets, value: 99 };
  const updatedAt = at(0);
  await send([
    { ...writes[0], fields, updatedAt, base: baseOf(standing) },
    { ...writes[1], fields, updatedAt, base: undefined },
  ]);
  await call('PUT', `/platelets/${writes[2].id}`, { ...fields, updatedAt });
  await call('PUT', `/platelets/${writes[3].id}`, fields);
  await call('DELETE', `/platelets/${writes[4].id}?updatedAt=${updatedAt}`);
  await call('PUT', '/profile', { displayName: 'After', updatedAt });
  expect((await call('GET', '/changes')).body.items).toMatchObject([
    ...Array(4).fill({ value: 99, createdAt: updatedAt, updatedAt }),
    { deleted: true, updatedAt },
    { displayName: 'After', updatedAt },
  ]);
});
