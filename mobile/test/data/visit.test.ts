import { maskAddress } from '@/data/account/held';
import { until } from './support/phone';
import { count, DAY_MS, setUpWorld } from './support/world';

const world = setUpWorld();

async function visit(phone, email = world.email) {
  await phone.accountManager.visit(await phone.server.signIn(email));
  await phone.sync();
}

async function visitingPhone() {
  const phone = await world.phone();
  await phone.save('platelets', count(25));
  await phone.sync();
  await phone.accountManager.signOut();
  await until(() => phone.leftovers.length === 0);
  await visit(phone);
  return phone;
}

async function holdingPhone() {
  const phone = await world.phone();
  world.serverAheadMs = 91 * DAY_MS;
  await phone.save('platelets', count(25));
  await until(() => phone.state.phase === 'signedOut');
  phone.traces.add('reminder');
  return phone;
}

test('a visit has the whole diary and stores none of it', async () => {
  const phone = await visitingPhone();
  expect(await phone.list('platelets')).toHaveLength(1);
  expect(phone.leftovers).toEqual([]);
  expect((await phone.launch()).reasons).toEqual([]);
});

test('leaving ends its session on the server', async () => {
  const phone = await visitingPhone();
  const headers = { authorization: `Bearer ${phone.accountManager.session.token}` };
  await phone.accountManager.signOut();
  await until(async () => (await phone.server.app.inject({ url: '/profile', headers })).statusCode === 401);
  expect(phone.leftovers).toEqual([]);
});

test('a deletion that fails is retried from memory', async () => {
  const phone = await visitingPhone();
  phone.isOffline = true;
  await phone.accountManager.requestDeletion();
  expect(phone.state).toMatchObject({ phase: 'deleting', problem: expect.any(String) });
  expect(phone.leftovers).toEqual([]);
  phone.isOffline = false;
  await phone.accountManager.retryDeletion();
  expect(phone.state.signOutReasons).toEqual([{ is: 'deleted', address: maskAddress(world.email) }]);
  expect(await world.onServer('platelets')).toEqual([]);
});

test('a deletion that the server turns away is not promised for later', async () => {
  const phone = await visitingPhone();
  world.serverAheadMs = 91 * DAY_MS;
  await phone.accountManager.requestDeletion();
  expect(phone.reasons).toEqual(['deletionDropped']);
});

test("another person's held diary and reminders outlast it, and each notice names its own account", async () => {
  const phone = await holdingPhone();
  const held = phone.leftovers;
  await visit(phone, 'visitor@example.org');
  await phone.accountManager.requestDeletion();
  expect(phone.leftovers).toEqual(held);
  expect(phone.state.signOutReasons).toEqual([
    { is: 'deleted', address: 'vi•••@example.org' },
    { is: 'expired', address: maskAddress(world.email) },
  ]);

  await phone.signIn('third@example.org');
  await phone.accountManager.signOut();
  expect(phone.state.signOutReasons).toEqual([{ is: 'expired', address: maskAddress(world.email) }]);
});

test('the held copy of the deleted account goes too', async () => {
  const phone = await holdingPhone();
  await visit(phone);
  await phone.accountManager.requestDeletion();
  expect(phone.state.signOutReasons).toEqual([{ is: 'deleted', address: maskAddress(world.email) }]);
  expect(phone.leftovers).toEqual([]);
});

test('a deletion that was typed before the sign-in ran out goes ahead', async () => {
  const phone = await world.phone();
  world.serverAheadMs = 91 * DAY_MS;
  await phone.accountManager.requestDeletion();
  await visit(phone);
  await until(() => phone.state.phase === 'signedOut');
  expect(phone.reasons).toEqual(['deleted']);
  expect(phone.leftovers).toEqual([]);
});
