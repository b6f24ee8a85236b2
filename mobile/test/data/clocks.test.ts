import { toInstant } from '@symptom-diary/core/time';
import { until } from './support/phone';
import { count, DAY_MS, plan, setUpWorld, syncAll, values } from './support/world';

const world = setUpWorld();
const HOUR_MS = 3_600_000;

const countTakenNow = (phone) => ({
  ...count(25),
  takenAt: toInstant(new Date(Date.now() + phone.clockAheadMs)),
});

test('a server that ran an hour fast for one write takes the next ones at once', async () => {
  const phone = await world.phone();
  world.serverAheadMs = HOUR_MS;
  await phone.sync();
  const { id } = await phone.save('platelets', count(1));
  await phone.sync();

  world.serverAheadMs = 0;
  phone.requests = [];
  await phone.save('platelets', count(2), id);
  await phone.save('platelets', count(3, '2024-03-11'));
  await phone.sync();
  expect(values(await world.onServer('platelets'))).toEqual([2, 3]);
  expect(phone.requests.length).toBeLessThan(6);
});

test('what a phone ten minutes fast logs as now syncs, and the clock is named', async () => {
  const phone = await world.phone();
  phone.clockAheadMs = 600_000;
  await phone.save('platelets', countTakenNow(phone));
  await phone.sync();
  expect(phone.status).toMatchObject({ unsent: 0, clockAheadMin: 10 });
});

test('an entry dated by a clock that is far ahead waits, lets others by, and syncs by itself in time', async () => {
  const phone = await world.phone();
  phone.clockAheadMs = 5 * HOUR_MS;
  await phone.save('platelets', countTakenNow(phone));
  await phone.save('platelets', count(1));
  await phone.sync();
  expect(phone.status).toMatchObject({ unsent: 1, early: 1, failed: 0, online: true });
  expect(phone.requests.filter((request) => request === 'POST /changes').length).toBeLessThan(4);
  world.serverAheadMs = 5 * HOUR_MS;
  await until(() => phone.status.unsent === 0);
  expect(values(await world.onServer('platelets'))).toEqual([1, 25]);
});

describe.each([
  ['four minutes', 240_000],
  ['a day', DAY_MS],
])('after a jump of %s while offline, an older edit loses to a newer', (_name, jumpMs) => {
  test.each([
    ['as it is', () => {}],
    ['after a restart', (phone) => phone.launch()],
    [
      'after the clock is put right and the app restarted',
      (phone) => Object.assign(phone, { clockAheadMs: 0 }).launch(),
    ],
  ])('%s', async (_when, meanwhile) => {
    const [older, newer] = [await world.phone(), await world.phone()];
    const { id } = await older.save('platelets', count(1));
    await syncAll(older, newer);
    Object.assign(older, { isOffline: true, clockAheadMs: jumpMs });
    await older.save('platelets', count(2), id);
    await meanwhile(older);
    await new Promise((resolve) => setTimeout(resolve, 100));
    await newer.save('platelets', count(3), id);
    await syncAll(newer, older);
    expect(values(await world.onServer('platelets'))).toEqual([3]);
  });
});

test('a plan made offline and edited 60 days later keeps the day that it was made', async () => {
  const phone = await world.phone();
  phone.isOffline = true;
  await phone.launch();
  const made = await phone.save('plans', plan(50));
  phone.clockAheadMs = world.serverAheadMs = 60 * DAY_MS;
  await phone.launch();
  await phone.save('plans', plan(25), made.id);
  await syncAll(phone);
  const [stored] = await world.onServer('plans');
  expect(Math.abs(Date.parse(stored.createdAt) - Date.parse(made.createdAt))).toBeLessThan(60_000);
  expect(stored.dose).toBe(25);
});
