import { createApi } from '@/data/api';
import { answer, until } from './support/phone';
import { count, DAY_MS, log, plan, setUpWorld, values } from './support/world';

const world = setUpWorld();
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
