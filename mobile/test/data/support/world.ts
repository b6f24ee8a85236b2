import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../../../server/test/support/testServer';
import { createApi } from '@/data/api';
import { Phone } from './phone';

export const DAY_MS = 86_400_000;

/** One real server for the file, and fresh phones and a fresh address for each test. */
export function setUpWorld(startServer = startTestServer) {
  let phones = [];
  const world = {
    server: undefined,
    serverAheadMs: 0,
    email: '',
    async phone(email = world.email) {
      const phone = await new Phone(world.server).launch();
      phones.push(phone);
      return email ? phone.signIn(email) : phone;
    },
    async onServer(collection, email = world.email) {
      const { token } = await world.server.signIn(email);
      const request = { method: 'GET', path: `/${collection}`, query: { limit: 1000 }, token };
      return (await createApi(world.server.url)(request)).data.items;
    },
    async reset() {
      await Promise.all(phones.map((phone) => phone.accountManager.standDown()));
      phones = [];
      world.serverAheadMs = 0;
      world.email = `${randomUUID()}@example.org`;
    },
  };
  beforeAll(async () => {
    world.server = await startServer({ now: () => new Date(Date.now() + world.serverAheadMs) });
    await world.reset();
  });
  afterEach(() => world.reset());
  afterAll(() => world.server.close());
  return world;
}

/** Brings the phones online one after the other, until all have heard everything. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones])
    await Object.assign(phone, { isOffline: false, losesAnswers: false }).sync();
}

export const count = (value, day = '2024-03-10') => ({
  takenAt: `${day}T09:00:00+01:00`,
  value,
  source: 'lab',
});

export const plan = (dose = 50) => ({
  medicationCode: 'prednisolone-oral',
  dose,
  unit: 'mg',
  route: 'oral',
  scheduleType: 'daily',
  times: ['08:00'],
  startDate: '2024-01-01',
});

export const log = (planId, day = '2024-03-10', more = {}) => ({
  planId,
  at: `${day}T08:05:00+01:00`,
  status: 'taken',
  amount: 50,
  unit: 'mg',
  scheduledDate: day,
  scheduledTime: '08:00',
  ...more,
});

export const values = (records) => records.map(({ value }) => value);
