import { daysOfMonth } from '@symptom-diary/core/time';
import { MIGRATIONS } from '@/data/account/migrations';
import { Registry } from '@/data/account/registry';
import { dismissNotices } from '@/data/sync/status';
import { count, log, plan, setUpWorld, values } from './support/world';

const world = setUpWorld();

async function phoneWithThreeMonths() {
  const phone = await world.phone();
  for (const month of [1, 2, 3]) await phone.save('platelets', count(month, `2024-0${month}-10`));
  await phone.sync();
  return phone;
}

describe('reading', () => {
  test('the latest count after a launch takes one month from the disk', async () => {
    const phone = await phoneWithThreeMonths();
    phone.disk.keysRead = [];
    await phone.launch();
    expect(await phone.diary.read('platelets', (view) => view.latest('platelets', {}))).toMatchObject({
      value: 3,
    });
    expect(phone.disk.keysRead.filter((key) => key.includes('platelets'))).toHaveLength(1);
  });

  test('the latest count is the latest instant, even when a flight puts it on an earlier day', async () => {
    const phone = await world.phone();
    await phone.save('platelets', { ...count(1), takenAt: '2024-04-01T06:00:00+13:00' });
    await phone.save('platelets', { ...count(2), takenAt: '2024-03-31T20:00:00-10:00' });
    expect(await phone.diary.read('platelets', (view) => view.latest('platelets', {}))).toMatchObject({
      value: 2,
    });
  });

  test('entries are in the order of their instants, even when a flight crosses the turn of a month', async () => {
    const phone = await world.phone();
    await phone.save('platelets', count(4, '2024-04-10'));
    await phone.save('platelets', { ...count(3), takenAt: '2024-03-31T20:00:00-10:00' });
    await phone.save('platelets', { ...count(2), takenAt: '2024-04-01T06:00:00+13:00' });
    await phone.sync();
    await phone.launch();
    await phone.save('platelets', count(1, '2024-03-10'));
    expect((await phone.list('platelets')).map(({ value }) => value)).toEqual([1, 2, 3, 4]);
  });

  test('a dose taken in the month after it was due is in each month once, by the day asked for', async () => {
    const phone = await world.phone();
    const { id } = await phone.save('plans', plan());
    await phone.save('doses', log(id, '2024-03-31', { at: '2024-04-01T00:20:00+02:00' }));
    await phone.sync();
    await phone.launch();
    const countIn = async (month, by) =>
      (await phone.diary.read('doses', (view) => view.within('doses', daysOfMonth(month), by))).length;
    expect([await countIn('2024-03', 'scheduledDay'), await countIn('2024-04', 'scheduledDay')]).toEqual([
      1, 0,
    ]);
    expect([await countIn('2024-03', 'ownDay'), await countIn('2024-04', 'ownDay')]).toEqual([0, 1]);
    expect(await phone.list('doses')).toHaveLength(1);
  });

  test('an entry that another device moved or deleted leaves a month that was not in memory', async () => {
    const phone = await phoneWithThreeMonths();
    const other = await world.phone();
    const [january, february] = await other.list('platelets');
    await other.save('platelets', count(1, '2024-06-01'), january.id);
    await other.diary.delete('platelets', february.id);
    await other.sync();
    await phone.launch();
    await phone.sync();
    await phone.launch();
    expect(values(await phone.list('platelets'))).toEqual([3, 1]);
  });
});

describe('damage', () => {
  test.each([
    ['a corrupt bucket', /platelets\/2024-02/, '[{"id":'],
    ['a bucket of the wrong shape', /platelets\/2024-02/, '[null]'],
    ['a missing bucket', /platelets\/2024-02/, undefined],
    ['a corrupt index', /cache\/index/, '{"months":7'],
    ['a missing cache', /cache\//, undefined],
  ])('%s refills from the server', async (_name, pattern, text) => {
    const phone = await phoneWithThreeMonths();
    for (const key of phone.disk.keysLike(pattern)) {
      if (text) phone.disk.values.set(key, text);
      else phone.disk.values.delete(key);
    }
    phone.isOffline = true;
    await phone.launch();
    await phone.list('platelets');
    expect(phone.status.complete).toBe(false);

    phone.isOffline = false;
    await phone.sync();
    await phone.launch();
    expect(values(await phone.list('platelets'))).toEqual([1, 2, 3]);
    expect(phone.status.complete).toBe(true);
  });

  test('offline, a read that fails once is tried again and hides nothing', async () => {
    const phone = await phoneWithThreeMonths();
    phone.isOffline = true;
    let failures = 1;
    phone.disk.failsToRead = (key) => key.includes('platelets') && failures-- > 0;
    await phone.launch();
    expect(values(await phone.list('platelets'))).toEqual([1, 2, 3]);
    expect(phone.status).toMatchObject({ dosesReady: true, complete: true });
  });

  test('offline, a month that cannot be read is an error and not an empty month, and comes back', async () => {
    const phone = await phoneWithThreeMonths();
    phone.isOffline = true;
    phone.disk.failsToRead = (key) => key.includes('platelets');
    await phone.launch();
    await expect(phone.list('platelets')).rejects.toThrow('storage');
    phone.disk.failsToRead = undefined;
    expect(values(await phone.list('platelets'))).toEqual([1, 2, 3]);
  });

  test('online, a month that can never be read is fetched again', async () => {
    const phone = await phoneWithThreeMonths();
    phone.disk.failsToRead = (key) => key.includes('platelets/2024-03');
    await phone.launch();
    await phone.sync();
    expect(values(await phone.list('platelets'))).toEqual([1, 2, 3]);
  });

  test('an unreadable outbox entry is reported and kept, and the others are sent', async () => {
    const phone = await world.phone();
    phone.isOffline = true;
    const { id } = await phone.save('platelets', count(1));
    await phone.save('platelets', count(2));
    phone.disk.values.set(phone.disk.keysLike(new RegExp(id))[0], '{"collec');
    phone.isOffline = false;
    await phone.launch();
    await phone.sync();
    expect(values(await world.onServer('platelets'))).toEqual([2]);
    expect(phone.status.notice).toContain(
      '1 unsent change could not be read on this device (platelet count)',
    );

    await dismissNotices(phone.diary);
    await phone.launch();
    expect(phone.status.notice).toBeUndefined();
    expect([...phone.disk.values.values()]).toContain('{"collec');
  });

  test('a locked keychain signs nobody out', async () => {
    const phone = await phoneWithThreeMonths();
    phone.disk.isLocked = true;
    expect((await phone.launch()).state.phase).toBe('unreadable');
    phone.disk.isLocked = false;
    expect((await phone.launch()).state.phase).toBe('signedIn');
  });

  test('a lost token holds the unsent writes for the next sign-in', async () => {
    const phone = await world.phone();
    phone.isOffline = true;
    await phone.save('platelets', count(1));
    phone.disk.secret = null;
    expect((await phone.launch()).reasons).toEqual(['expired']);
    phone.isOffline = false;
    await phone.signIn(world.email);
    expect(values(await world.onServer('platelets'))).toEqual([1]);
  });

  test('a token that outlived an uninstall is removed', async () => {
    const phone = await world.phone();
    phone.disk.values.clear();
    expect((await phone.launch()).state.phase).toBe('signedOut');
    expect(phone.leftovers).toEqual([]);
  });
});

describe('formats', () => {
  test('each migration runs once and in order, also after one has failed', async () => {
    const { disk } = await world.phone();
    const { store, secrets } = disk.mount();
    const ran = [];
    const step = (name) => async (_store, account) => ran.push(name) && account;
    const second = jest.fn(step('second')).mockRejectedValueOnce(new Error('killed'));
    const migrations = [...MIGRATIONS, step('first'), second];
    await expect(Registry.open(store, secrets, migrations)).rejects.toThrow('killed');
    await Registry.open(store, secrets, migrations);
    await Registry.open(store, secrets, migrations);
    expect(ran).toEqual(['first', 'second']);
  });

  test('a store from a newer version is left untouched', async () => {
    const phone = await phoneWithThreeMonths();
    phone.disk.values.set(
      'accounts',
      JSON.stringify({ ...JSON.parse(phone.disk.values.get('accounts')), format: 999 }),
    );
    const before = new Map(phone.disk.values);
    expect((await phone.launch()).state.problem).toContain('newer version');
    expect(phone.disk.values).toEqual(before);
  });
});
