import { dueDoses } from '@symptom-diary/core';
import { addDays, localDay } from '@symptom-diary/core/time';
import { createApi } from '@/data/api';
import { dismissNotices } from '@/data/sync/status';
import { answer, until } from './support/phone';
import { count, DAY_MS, log, plan, setUpWorld } from './support/world';

const world = setUpWorld();
const values = (records) => records.map(({ value }) => value);
const refuse = (path) => (request, send) =>
  request.url.startsWith(path) && request.method === 'put'
    ? answer(400, { code: 'invalid', message: 'Not today.' })
    : send();

describe('the outbox', () => {
  test('a write made offline is pending, survives a restart, and is sent in order', async () => {
    const phone = await world.phone();
    phone.isOffline = true;
    const saved = [
      await phone.save('platelets', count(3)),
      await phone.save('platelets', count(1)),
      await phone.save('platelets', count(2)),
    ];
    await phone.launch();
    expect((await phone.list('platelets')).map(({ sync }) => sync)).toEqual([
      'pending',
      'pending',
      'pending',
    ]);

    phone.isOffline = false;
    phone.requests = [];
    await phone.sync();
    expect(phone.requests.slice(0, 3)).toEqual(saved.map(({ id }) => `PUT /platelets/${id}`));
    expect((await phone.list('platelets')).filter(({ sync }) => sync)).toEqual([]);
    expect(await world.onServer('platelets')).toHaveLength(3);
  });

  test('a save that the disk refuses is reported and not shown', async () => {
    const phone = await world.phone();
    phone.disk.isFull = true;
    await expect(phone.save('platelets', count(25))).rejects.toThrow('not saved');
    expect(await phone.list('platelets')).toEqual([]);
  });

  test('an answer that the disk refuses leaves the write in the outbox', async () => {
    const phone = await world.phone();
    await phone.save('platelets', count(25));
    phone.disk.isFull = true;
    await phone.sync();
    expect(phone.status.unsent).toBe(1);
    phone.disk.isFull = false;
    await phone.sync();
    await phone.launch();
    expect(await phone.list('platelets')).toMatchObject([{ value: 25, version: expect.any(Number) }]);
    expect(phone.status.unsent).toBe(0);
  });

  test.each([
    ['a 503', answer(503, { code: 'unavailable', message: 'Disk full.' })],
    ['a 429', answer(429, { code: 'rate_limited', message: 'Slow down.' })],
    ['a 408', answer(408, { code: 'invalid', message: 'Too slow.' })],
    ['a Wi-Fi login page', answer(200, '<html>Log in</html>')],
    ['a proxy’s 403 page', answer(403, '<html>Blocked</html>')],
    ['a stranger’s 401', answer(401, '<html>Log in</html>')],
  ])('%s is tried again with no help', async (_name, response) => {
    const phone = await world.phone();
    phone.intercept = () => ({ ...response });
    await phone.save('platelets', count(25));
    await until(() => !phone.status.online);
    expect(phone.status).toMatchObject({ unsent: 1, failed: 0 });
    phone.intercept = undefined;
    await until(() => phone.status.unsent === 0);
    expect(values(await world.onServer('platelets'))).toEqual([25]);
  });

  test('an edit made while the first write is out is not lost', async () => {
    const phone = await world.phone();
    const { id } = await phone.save('platelets', count(25));
    phone.intercept = async (_request, send) => {
      phone.intercept = undefined;
      await phone.save('platelets', count(26), id);
      return send();
    };
    await phone.sync();
    expect(values(await world.onServer('platelets'))).toEqual([26]);
  });

  test('a refused entry is marked with the server’s message, the queue moves on, and it can be fixed or discarded', async () => {
    const phone = await world.phone();
    phone.intercept = refuse('/platelets');
    const [fixed, discarded] = [
      await phone.save('platelets', count(1)),
      await phone.save('platelets', count(2)),
    ];
    await phone.save('plans', plan());
    await phone.sync();
    expect(await phone.list('platelets')).toMatchObject([
      { sync: 'failed', syncMessage: 'Not today.' },
      { sync: 'failed' },
    ]);
    expect(await world.onServer('plans')).toHaveLength(1);

    phone.intercept = undefined;
    await phone.save('platelets', count(10), fixed.id);
    await phone.diary.discard('platelets', discarded.id);
    await phone.sync();
    expect(values(await world.onServer('platelets'))).toEqual([10]);
    expect(phone.status.unsent).toBe(0);
  });

  test('logs wait behind their failed plan', async () => {
    const phone = await world.phone();
    phone.intercept = refuse('/plans');
    const { id } = await phone.save('plans', plan());
    await phone.save('doses', log(id));
    await phone.sync();
    expect(await phone.list('doses')).toMatchObject([{ sync: 'pending' }]);

    phone.intercept = undefined;
    await phone.diary.retry('plans', id);
    await phone.sync();
    expect(await world.onServer('doses')).toHaveLength(1);
  });
});

describe('two devices', () => {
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
});

describe('a 401', () => {
  async function lapseWithUnsentWrite() {
    const phone = await world.phone();
    await phone.save('platelets', count(1));
    await phone.sync();
    world.serverAheadMs = 91 * DAY_MS;
    await phone.save('platelets', count(2, '2024-03-11'));
    await until(() => phone.state.phase === 'signedOut');
    return phone;
  }

  test('clears the cache, and holds unsent writes until that account signs in again', async () => {
    const phone = await lapseWithUnsentWrite();
    expect(phone.state.farewell).toBe('expired');
    expect(phone.disk.keysLike(/cache/)).toEqual([]);
    await phone.launch();
    await phone.signIn(world.email);
    expect(values(await world.onServer('platelets'))).toEqual([1, 2]);
  });

  test('never shows or sends the held writes to another account, and they outlast its sign-out', async () => {
    const phone = await lapseWithUnsentWrite();
    await phone.signIn(`other-${world.email}`);
    expect(await phone.list('platelets')).toEqual([]);
    expect(await world.onServer('platelets', `other-${world.email}`)).toEqual([]);
    await phone.device.signOut();
    await phone.signIn(world.email);
    expect(values(await phone.list('platelets'))).toEqual([1, 2]);
  });
});

describe('the line', () => {
  afterEach(() => jest.useRealTimers());

  test('a silent server shows a spinner after 1 s and is given up on at 15 s', async () => {
    const phone = await world.phone();
    jest.useFakeTimers();
    phone.intercept = (request) =>
      new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
    await phone.save('platelets', count(25));
    await jest.advanceTimersByTimeAsync(999);
    expect(phone.status.slow).toBe(false);
    await jest.advanceTimersByTimeAsync(14_000);
    expect(phone.status).toMatchObject({ slow: true, online: true });
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.status).toMatchObject({ slow: false, online: false, unsent: 1 });
  });

  test.each(['http://diary.example', 'http://localhost.diary.example', 'http://127.0.0.1@diary.example', ''])(
    'nothing is sent to “%s”',
    async (address) => {
      const adapter = jest.fn();
      await expect(createApi(address, adapter)({ method: 'GET', path: '/health' })).rejects.toThrow(
        'https://',
      );
      expect(adapter).not.toHaveBeenCalled();
    },
  );
});
