import { dueDoses } from '@symptom-diary/core';
import { addDays, localDay } from '@symptom-diary/core/time';
import { dismissNotices } from '@/data/sync/status';
import { until } from './support/phone';
import { count, DAY_MS, log, plan, setUpWorld, syncAll, values } from './support/world';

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
  expect(second.status.notice).toContain('2 unsent changes');
  expect(
    second.diary.conflicts
      .all()
      .map(({ other }) => other.note ?? other.dose)
      .sort(),
  ).toEqual([25, 'edited']);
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

describe('two carers', () => {
  test('a phone in front hears of the other’s change unasked, and one in the background holds no request', async () => {
    const [first, second] = [await world.phone(), await world.phone()];
    const held = [];
    second.intercept = (request, send) => {
      if (request.url === '/changes/wait') held.push(request.signal);
      return send();
    };
    second.accountManager.session.sync.setInFront(true);
    await first.save('platelets', count(25));
    await until(() => held.length === 2);
    expect(values(await second.list('platelets'))).toEqual([25]);
    second.accountManager.session.sync.setInFront(false);
    expect(held.at(-1).aborted).toBe(true);
  });

  async function loggedTwice() {
    const phones = [await world.phone(), await world.phone()];
    const { id } = await phones[0].save('plans', plan());
    const logs = [await phones[0].save('doses', log(id)), await phones[0].save('doses', log(id))];
    for (const phone of phones) await phone.sync();
    return { phones, logs };
  }

  test('who each remove one of two logs are both told, and either can put theirs back', async () => {
    const { phones, logs } = await loggedTwice();
    for (const [at, phone] of phones.entries()) {
      phone.isOffline = true;
      await phone.diary.delete('doses', logs[at].id);
      await phone.launch();
    }
    await syncAll(...phones);
    for (const phone of phones) expect(phone.diary.conflicts.all()).toMatchObject([{ kind: 'bothRemoved' }]);

    await phones[0].diary.takeOtherVersion(phones[0].diary.conflicts.all()[0]);
    await syncAll(...phones);
    expect(await phones[1].list('doses')).toMatchObject([{ id: logs[0].id }]);
    expect(phones.map(({ status }) => status.conflicts)).toEqual([0, 0]);
  });

  test.each([
    [
      'both remove the same log',
      [
        [0, 0],
        [1, 0],
      ],
    ],
    [
      'one of them removes both',
      [
        [0, 0],
        [0, 1],
      ],
    ],
  ])('are told nothing if %s', async (_name, removals) => {
    const { phones, logs } = await loggedTwice();
    for (const phone of phones) phone.isOffline = true;
    for (const [phone, which] of removals) await phones[phone].diary.delete('doses', logs[which].id);
    await syncAll(...phones);
    expect(phones.map(({ status }) => status.conflicts)).toEqual([0, 0]);
  });
});
