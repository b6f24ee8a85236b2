import { randomUUID } from 'node:crypto';
import { COLLECTIONS, RECORD_TYPES } from '@symptom-diary/core/records';
import { clientFor } from './support/client';
import { DAY, PLAN_ID, samples } from './support/samples';
import { startTestServer } from './support/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test.each(COLLECTIONS)('a second account cannot read, change, delete or detect %s', async (collection) => {
  const owner = await clientFor(server, `owner-${collection}@example.com`);
  const other = await clientFor(server, `other-${collection}@example.com`);
  const id = RECORD_TYPES[collection].addressedBy === 'date' ? DAY : randomUUID();
  const path = `/${collection}/${id}`;
  const look = () => Promise.all([path, `/${collection}`, '/changes'].map((url) => other.call('GET', url)));
  for (const client of [owner, other]) await client.call('PUT', `/plans/${PLAN_ID}`, samples().plans);

  const before = await look();
  const stored = await owner.call('PUT', path, samples('private')[collection]);
  expect(stored.status).toBe(200);
  expect(await look()).toEqual(before);
  expect(before[0].status).toBe(404);

  const older = { ...samples('mine')[collection], id, updatedAt: '2020-01-01T00:00:00Z' };
  expect(await other.call('POST', `/${collection}`, older)).toMatchObject({ status: 201, body: older });
  expect((await other.call('PUT', path, samples('mine')[collection])).status).toBe(200);
  expect((await other.call('DELETE', path)).status).toBe(204);
  expect(await owner.call('GET', path)).toEqual(stored);
});

test("a log for someone else's plan is refused like one for no plan", async () => {
  const owner = await clientFor(server, 'owner@example.com');
  const other = await clientFor(server, 'other@example.com');
  const unknown = await other.call('POST', '/doses', samples().doses);
  await owner.call('PUT', `/plans/${PLAN_ID}`, samples().plans);
  expect(await other.call('POST', '/doses', samples().doses)).toEqual(unknown);
  expect(unknown).toMatchObject({ status: 400, body: { fields: { planId: expect.any(String) } } });
});
