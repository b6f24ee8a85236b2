import { startTestServer } from '../../../server/test/support/testServer';
import { loggedFailures } from '@/data/failureLog';
import { answer, until } from './support/phone';
import { count, DAY_MS, setUpWorld, values } from './support/world';

const world = setUpWorld();
let home;
let empty;

beforeAll(async () => {
  home = world.server;
  empty = await startTestServer();
});
afterEach(() => void (world.server = home));
afterAll(() => empty.close());

const onServer = async (email?) => values(await world.onServer('platelets', email)).sort();
const keysOf = (phone, id) => phone.disk.keysLike(new RegExp(id));

async function moveTo(server, phone) {
  world.server = phone.server = server;
  await phone.launch();
  phone.isOffline = false;
  await phone.sync();
  await until(() => phone.state.phase === 'signedOut');
}

/** Count 1 is synced and count 2 unsent when the server comes back with no data. */
async function holdingPhone() {
  world.server = home;
  const phone = await world.phone();
  const { id } = phone.accountManager.account;
  await phone.diary.saveProfile({ plateletReference: 50 });
  await phone.accountManager.setPreferences({ appearance: 'light' });
  await phone.save('platelets', count(1));
  await phone.sync();
  phone.isOffline = true;
  await phone.save('platelets', count(2));
  phone.traces.add('reminder');
  await moveTo(empty, phone);
  return { phone, id };
}

async function deleteElsewhere() {
  await (await world.phone()).accountManager.requestDeletion();
}

describe('a 401', () => {
  test('holds the whole copy unseen, with its reminders, and shows only part of the address', async () => {
    const { phone, id } = await holdingPhone();
    await phone.launch();
    expect(phone.reasons).toEqual(['expired']);
    expect(phone.accountManager.session).toBeUndefined();
    expect(phone.accountManager.held.list()).toEqual([
      { id, address: `${world.email.slice(0, 2)}•••@example.org` },
    ]);
    expect(await phone.accountManager.held.count(id)).toBeUndefined();

    phone.isOffline = true;
    await phone.accountManager.signIn(await home.signIn(world.email));
    expect(phone.state.phase).toBe('signedIn');
    expect(values(await phone.list('platelets'))).toEqual([1, 2]);
    expect(phone.accountManager.account.preferences).toEqual({ appearance: 'light' });
    expect([...phone.traces]).toEqual(['reminder']);
  });

  test('for an expired token holds unsent writes until that account signs in again', async () => {
    const phone = await world.phone();
    world.serverAheadMs = 91 * DAY_MS;
    await phone.save('platelets', count(2));
    await until(() => phone.state.phase === 'signedOut');
    await phone.launch();
    await phone.signIn(world.email);
    expect(await onServer()).toEqual([2]);
  });
});

test('another address cannot see, restore or remove the copy, and does not get its reminders', async () => {
  const { phone, id } = await holdingPhone();
  const kept = keysOf(phone, id);
  for (const leave of ['signOut', 'requestDeletion']) {
    await phone.signIn(`other-${world.email}`);
    expect(phone.state.phase).toBe('signedIn');
    expect([...phone.accountManager.held.list(), ...phone.traces]).toEqual([]);
    expect(await phone.accountManager.held.restore(id)).toBe(false);
    await phone.accountManager.held.remove(id);
    expect(await phone.list('platelets')).toEqual([]);
    expect(await onServer(`other-${world.email}`)).toEqual([]);
    await phone.accountManager[leave]();
    expect(keysOf(phone, id)).toEqual(kept);
  }
});

test('removing the copy leaves nothing', async () => {
  const { phone, id } = await holdingPhone();
  await phone.accountManager.held.remove(id);
  expect(phone.state).toEqual({ phase: 'signedOut', signOutReasons: [] });
  expect(phone.leftovers).toEqual([]);
});

describe('the same address with another account', () => {
  test('is asked first, and a double tap restores entries, profile and settings once', async () => {
    const { phone, id } = await holdingPhone();
    await phone.signIn(world.email);
    expect(phone.state).toEqual({ phase: 'offering', offeredId: id });
    expect(await phone.accountManager.held.count(id)).toMatchObject({ platelets: 2, doses: 0 });
    expect(await onServer()).toEqual([]);

    await Promise.all([phone.accountManager.held.restore(id), phone.accountManager.held.restore(id)]);
    await phone.sync();
    expect(phone.state.phase).toBe('signedIn');
    expect(await onServer()).toEqual([1, 2]);
    expect((await world.phone()).diary.profile.plateletReference).toBe(50);
    expect(phone.accountManager.account.preferences).toEqual({ appearance: 'light' });
    expect([...keysOf(phone, id), ...phone.traces]).toEqual(['reminder']);
  });

  test('loses nothing when killed after any change to the disk', async () => {
    let changes = 0;
    for (let wasOffered = true; wasOffered; changes++) {
      await world.reset();
      const { phone, id } = await holdingPhone();
      await phone.signIn(world.email);
      phone.disk.changesLeft = changes;
      await phone.accountManager.held.restore(id).catch(() => {});
      wasOffered = phone.disk.values.get('accounts').includes(id);
      await phone.launch();
      if (phone.state.phase === 'offering') await phone.accountManager.held.restore(id);
      await phone.sync();
      expect({ changes, sent: await onServer(), left: keysOf(phone, id) }).toEqual({
        changes,
        sent: [1, 2],
        left: [],
      });
      expect(phone.diary.profile.plateletReference).toBe(50);
      expect(phone.accountManager.account.preferences).toEqual({ appearance: 'light' });
    }
    expect(changes).toBeGreaterThan(5);
  });

  test('keeps the copy, and says why, when the disk is full', async () => {
    const { phone, id } = await holdingPhone();
    await phone.signIn(world.email);
    phone.disk.isFull = true;
    await expect(phone.accountManager.held.restore(id)).rejects.toThrow('may be full');
    phone.disk.isFull = false;
    await phone.launch();
    expect(await phone.accountManager.held.count(id)).toMatchObject({ platelets: 2 });
  });

  test.each(['restore', 'putOff'])(
    'ends with every entry if the server flips back after %s',
    async (choice) => {
      const { phone, id } = await holdingPhone();
      await phone.signIn(world.email);
      const second = phone.accountManager.account.id;
      await phone.accountManager.held[choice](id);
      expect((await phone.launch()).state.phase).toBe('signedIn');
      await phone.save('platelets', count(3));
      await phone.sync();

      await moveTo(home, phone);
      await phone.signIn(world.email);
      expect(phone.accountManager.account.id).toBe(id);
      expect(phone.state.offeredId).toBe(second);
      await phone.accountManager.held.restore(second);
      await phone.sync();
      expect(await onServer()).toEqual([1, 2, 3]);
      expect(phone.diary.profile.plateletReference).toBe(50);
      expect(phone.accountManager.held.list()).toEqual([]);
    },
  );

  test('is offered nothing until our server has answered, and then not a deleted diary', async () => {
    const { phone, id } = await holdingPhone();
    await moveTo(home, phone);
    await deleteElsewhere();
    phone.intercept = (request, send) =>
      request.url === '/profile' ? answer(401, { code: 'Unauthorized', message: 'Log in.' }) : send();
    await phone.signIn(world.email);
    await expect(phone.accountManager.held.count(id)).rejects.toThrow();
    await expect(phone.accountManager.held.restore(id)).rejects.toThrow();
    await phone.accountManager.held.putOff(id);
    await phone.save('platelets', count(3));

    phone.intercept = undefined;
    expect(await phone.accountManager.held.restore(id)).toBe(false);
    await phone.sync();
    expect(phone.state).toEqual({ phase: 'signedIn' });
    expect([...keysOf(phone, id), ...phone.traces]).toEqual(['reminder']);
    expect(await onServer()).toEqual([3]);
  });

  test.each(['here', 'elsewhere'])(
    'takes the copy and its unsent writes along when deleted %s',
    async (where) => {
      const { phone, id } = await holdingPhone();
      await phone.signIn(world.email);
      await phone.accountManager.held.putOff(id);
      await (where === 'here' ? phone.accountManager.requestDeletion() : deleteElsewhere());
      await phone.sync();
      await until(() => phone.reasons?.includes('deleted'));
      expect(phone.leftovers).toEqual([]);
    },
  );

  test('stays held when the older account turns out to be deleted', async () => {
    const { phone, id } = await holdingPhone();
    await phone.signIn(world.email);
    const second = phone.accountManager.account.id;
    await moveTo(home, phone);
    await deleteElsewhere();
    await phone.sync();
    expect(phone.accountManager.held.list()).toMatchObject([{ id: second }]);
    expect(phone.reasons).toEqual(['expired']);
    expect([...keysOf(phone, id), ...phone.traces]).toEqual(['reminder']);
  });

  test('is neither deleted nor offered the copy if deletion was typed for that', async () => {
    const phone = await world.phone();
    const { id } = phone.accountManager.account;
    await phone.save('platelets', count(1));
    phone.isOffline = true;
    await phone.accountManager.requestDeletion();
    await moveTo(empty, phone);
    await phone.signIn(world.email);
    expect(phone.accountManager.held.list()).toEqual([]);
    expect(await phone.accountManager.held.restore(id)).toBe(false);
    expect(phone.state.phase).toBe('signedIn');
  });
});

test('writes held by format 1, with no address, are offered to nobody and can be removed', async () => {
  const phone = await world.phone('');
  phone.disk.values.set(
    'accounts',
    JSON.stringify({ format: 1, accounts: [{ id: 'old', status: 'lapsed' }] }),
  );
  const stamps = { createdAt: '2024-03-10T09:00:00.000Z', updatedAt: '2024-03-10T09:00:00.000Z' };
  const write = { collection: 'platelets', id: 'one', order: 1, fields: count(1), ...stamps };
  phone.disk.values.set('diary/old/outbox/platelets/one', JSON.stringify(write));
  await phone.launch();
  await phone.signIn(world.email);
  expect(phone.accountManager.held.list()).toEqual([]);
  await phone.accountManager.requestDeletion();
  expect(phone.accountManager.held.list()).toEqual([{ id: 'old' }]);
  await phone.accountManager.held.remove('old');
  expect(phone.leftovers).toEqual([]);
});

test('a failure that is not the storage’s is logged, and not blamed on it', async () => {
  const phone = await world.phone();
  jest.spyOn(phone.traces, 'clear').mockImplementationOnce(() => {
    throw new TypeError('A fault');
  });
  await phone.accountManager.signOut();
  expect(phone.state.problem).toContain('fault in the app');
  expect(loggedFailures()).toContainEqual(expect.objectContaining({ kinds: ['TypeError'] }));
  phone.disk.isLocked = true;
  expect((await phone.launch()).state.problem).toContain('storage');
});
