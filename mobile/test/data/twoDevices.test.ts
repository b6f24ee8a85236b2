import { dueDoses } from '@symptom-diary/core';
import { addDays, localDay } from '@symptom-diary/core/time';
import { dismissNotices } from '@/data/sync/status';
import { answer } from './support/phone';
import { count, DAY_MS, log, plan, setUpWorld, values } from './support/world';

const world = setUpWorld();

test('the last write wins, whichever arrives first', async () => {
  const [first, second] = [await world.phone(), await world.phone()];
  const { id } = await first.save('platelets', count(1));
  await first.sync();
  await second.sync();
  first.isOffline = true;
  await first.save('platelets', count(2), id);
  second.clockAheadMs = 1000;
  await second.save('platelets', count(3, '2023-11-02'), id);
  await second.sync();
  first.isOffline = false;
  await first.sync();
  expect(values(await first.list('platelets'))).toEqual([3]);
  expect(values(await world.onServer('platelets'))).toEqual([3]);
});

test.each([
  ['ahead', 400 * DAY_MS],
  ['behind', -DAY_MS],
])('a clock that is far %s neither blocks nor loses a write', async (_name, skew) => {
  const [right, wrong] = [await world.phone(), await world.phone()];
  const { id } = await right.save('platelets', count(1));
  await right.sync();
  await wrong.sync();
  wrong.clockAheadMs = skew;
  await wrong.save('platelets', count(2), id);
  await wrong.sync();
  await right.sync();
  expect(values(await right.list('platelets'))).toEqual([2]);
  await right.save('platelets', count(3), id);
  await right.sync();
  expect(values(await world.onServer('platelets'))).toEqual([3]);
});

test('dosing case 14: a retry after a lost answer makes one log, and a second phone’s log is kept beside it', async () => {
  const first = await world.phone();
  const { id: planId } = await first.save('plans', plan());
  await first.sync();
  const second = await world.phone();
  second.isOffline = true;
  first.losesAnswers = true;
  await first.save('doses', log(planId));
  await first.sync();
  first.losesAnswers = false;
  await first.sync();
  expect(await world.onServer('doses')).toHaveLength(1);

  await second.save('doses', log(planId, '2024-03-10', { status: 'missed', amount: undefined }));
  second.isOffline = false;
  await second.sync();
  const logs = await second.list('doses');
  const day = { from: '2024-03-10', to: '2024-03-10' };
  expect(logs).toHaveLength(2);
  expect(dueDoses((await second.list('plans'))[0], logs, day, '2024-03-11')).toMatchObject([
    { state: 'taken' },
  ]);
});

test('dosing case 17: a deleted plan stays gone, the offline phone is told, and its other writes arrive', async () => {
  const first = await world.phone();
  const { id: planId } = await first.save('plans', plan());
  const earlier = await first.save('doses', log(planId));
  await first.sync();
  const second = await world.phone();
  second.isOffline = true;
  await first.diary.delete('plans', planId);
  expect(await first.list('doses')).toEqual([]);
  await first.sync();

  await second.save('plans', plan(25), planId);
  await second.save('doses', log(planId, '2024-03-10', { note: 'edited' }), earlier.id);
  await second.save('doses', log(planId, '2024-03-11'));
  await second.save('platelets', count(25));
  second.isOffline = false;
  await second.sync();
  await first.sync();
  for (const phone of [first, second]) {
    expect([...(await phone.list('plans')), ...(await phone.list('doses'))]).toEqual([]);
    expect(values(await phone.list('platelets'))).toEqual([25]);
  }
  await second.launch();
  expect(second.status.notice).toContain('3 unsent changes');
  await dismissNotices(second.diary);
  expect(second.status.notice).toBeUndefined();
  expect(first.status.notice).toBeUndefined();
});

test('a new device has the plans and recent logs before it is ready to show doses', async () => {
  const first = await world.phone();
  const { id: planId } = await first.save('plans', plan());
  const yesterday = addDays(localDay(new Date()), -2);
  await first.save('doses', log(planId));
  await first.save('doses', log(planId, yesterday));
  await first.sync();

  const second = await world.phone('');
  second.intercept = (request, send) =>
    request.url === '/changes' ? Promise.reject(new Error('Network Error')) : send();
  await second.signIn(world.email);
  expect(second.status).toMatchObject({ dosesReady: true, complete: false });
  expect(await second.list('doses')).toMatchObject([{ scheduledDate: yesterday }]);
});

test('what a restored server has lost is sent again', async () => {
  const phone = await world.phone();
  const { id } = await phone.save('platelets', count(1));
  await phone.sync();
  const neverStored = (request) =>
    answer(
      200,
      {
        ...JSON.parse(request.data),
        id: request.url.split('/')[2],
        createdAt: '2024-03-10T09:00:00Z',
        version: 99,
      },
      { 'x-diary-time': Date.now() },
    );
  phone.intercept = (request, send) => (request.method === 'put' ? neverStored(request) : send());
  await phone.save('platelets', count(2), id);
  await phone.save('platelets', count(3, '2024-04-01'));
  await phone.sync();
  expect(values(await world.onServer('platelets'))).toEqual([1]);

  phone.intercept = () => {
    phone.intercept = undefined;
    return answer(400, { code: 'cursor_stale', message: 'The server was restored.' });
  };
  await phone.sync();
  expect(values(await world.onServer('platelets'))).toEqual([2, 3]);
  expect(values(await phone.list('platelets'))).toEqual([2, 3]);
});
