import { SCHEMA_HEADER, SCHEMA_VERSION } from '@symptom-diary/core/api';
import { addDays } from '@symptom-diary/core/time';
import { createApi } from '@/data/api';
import { loggedFailures } from '@/data/failureLog';
import { answer, until } from './support/phone';
import { count, log, plan, setUpWorld, values } from './support/world';

const world = setUpWorld();
/** Spoils each write to a collection on its way, so that the server refuses it. */
const refuse = (collection) => (request, send) => {
  if (request.method === 'post') {
    const spoil = (write) => (write.collection === collection ? { ...write, fields: {} } : write);
    request.data = JSON.stringify({ writes: JSON.parse(request.data).writes.map(spoil) });
  }
  return send();
};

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
    const byVersion = (await world.onServer('platelets')).sort((a, b) => a.version - b.version);
    expect(byVersion.map(({ id }) => id)).toEqual(saved.map(({ id }) => id));
    expect(phone.requests.filter((request) => request === 'POST /changes')).toHaveLength(1);
    expect((await phone.list('platelets')).filter(({ sync }) => sync)).toEqual([]);
    expect(await world.onServer('platelets')).toHaveLength(3);
  });

  test('a save that the disk refuses is reported and not shown', async () => {
    const phone = await world.phone();
    phone.disk.isFull = true;
    await expect(phone.save('platelets', count(25))).rejects.toThrow('not saved');
    expect(await phone.list('platelets')).toEqual([]);
  });

  test('on a full disk every write is still sent, and stays on disk until its answer can be stored', async () => {
    const phone = await world.phone();
    phone.isOffline = true;
    const { id } = await phone.save('plans', plan());
    await phone.save('doses', log(id));
    await phone.launch();
    Object.assign(phone, { isOffline: false }).disk.isFull = true;
    await phone.sync();
    expect(await world.onServer('doses')).toHaveLength(1);
    expect(phone.status).toMatchObject({ online: true, trouble: 'storage' });
    expect(phone.disk.keysLike(/outbox/)).toHaveLength(2);

    phone.disk.isFull = false;
    await until(() => !phone.status.trouble);
    await phone.launch();
    expect(await phone.list('doses')).toEqual(await world.onServer('doses'));
    expect(phone.status.unsent).toBe(0);
  });

  test('5,000 writes go in batches, cost the disk little, and do not hold up a pull', async () => {
    const [phone, other] = [await world.phone(), await world.phone()];
    phone.isOffline = true;
    phone.accountManager.session.sync.stop();
    for (let at = 0; at < 5000; at++)
      await phone.save('platelets', count(at % 999, addDays('2020-01-01', at >> 4)));
    const { id } = await other.save('plans', plan());
    await other.sync();

    await phone.launch();
    const hadPlan = [];
    phone.intercept = (request, send) => {
      if (request.method === 'post') hadPlan.push(!!phone.diary.cache.find('plans', id));
      return send();
    };
    Object.assign(phone, { isOffline: false }).disk.charactersWritten = 0;
    await phone.sync();
    expect(phone.status.unsent).toBe(0);
    expect(hadPlan).toHaveLength(10);
    expect(hadPlan.indexOf(true)).toBeLessThanOrEqual(1);
    expect(phone.disk.charactersWritten).toBeLessThan(5_000_000);
    expect(await (await world.phone()).list('platelets')).toHaveLength(5000);
  });

  test.each([
    ['a 503', answer(503, { code: 'unavailable', message: 'Disk full.' })],
    ['a 429', answer(429, { code: 'rate_limited', message: 'Slow down.' })],
    ['a 408', answer(408, { code: 'invalid', message: 'Too slow.' })],
    ['a Wi-Fi login page', answer(200, '<html>Log in</html>')],
    ['a proxy’s 403 page', answer(403, '<html>Blocked</html>')],
    ['a gateway’s 409', answer(409, { code: 'Conflict', message: 'Try again.' })],
    ['a gateway’s 404', answer(404, { code: 'not_found', message: 'No route.' })],
    ['a gateway’s 401 with a code of ours', answer(401, { code: 'account_deleted', message: 'Gone.' })],
    ['a gateway’s 200', answer(200, { results: [] })],
    [
      'a foreign code under our header',
      answer(409, { code: 'Conflict', message: '' }, { 'x-diary-time': 1 }),
    ],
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
    phone.intercept = refuse('platelets');
    const [fixed, discarded] = [
      await phone.save('platelets', count(1)),
      await phone.save('platelets', count(2)),
    ];
    await phone.save('plans', plan());
    await phone.sync();
    expect(await phone.list('platelets')).toMatchObject([
      { sync: 'failed', syncMessage: expect.stringContaining('is required') },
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
    phone.intercept = refuse('plans');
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

describe('apps of different ages', () => {
  test('one that is too old is told to update, and sends its writes afterwards', async () => {
    const phone = await world.phone();
    phone.intercept = (request, send) => {
      request.headers.set(SCHEMA_HEADER, SCHEMA_VERSION - 1);
      return send();
    };
    await phone.save('platelets', count(25));
    await phone.sync();
    expect(phone.status).toMatchObject({ blocked: 'update_required', online: true, unsent: 1, failed: 0 });
    phone.intercept = undefined;
    await phone.sync();
    expect(phone.status).toMatchObject({ blocked: undefined, unsent: 0 });
  });

  test('an upgraded one fetches the collection that it skipped', async () => {
    const phone = await world.phone();
    await phone.save('platelets', count(25));
    await phone.sync();
    const [indexKey] = phone.disk.keysLike(/cache\/index/);
    const index = JSON.parse(phone.disk.values.get(indexKey));
    phone.disk.values.set(
      indexKey,
      JSON.stringify({ ...index, months: {}, schemaVersion: SCHEMA_VERSION - 1 }),
    );
    phone.disk.values.delete(phone.disk.keysLike(/platelets/)[0]);
    await phone.launch();
    await phone.sync();
    expect(values(await phone.list('platelets'))).toEqual([25]);
  });
});

test('a fault in the app’s own code is logged, and not blamed on the line or the disk', async () => {
  const phone = await world.phone();
  phone.intercept = async (_request, send) => ({ ...(await send()), data: {} });
  await phone.sync();
  expect(phone.status).toMatchObject({ online: true, trouble: 'bug' });
  expect(loggedFailures()[0]).toMatchObject({ task: 'Syncing', kinds: ['TypeError'] });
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
