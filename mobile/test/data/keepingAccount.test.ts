import { clientFor } from '../../../server/test/support/client';
import { askToMove } from '../../../server/test/support/emailChange';
import { answer, until } from './support/phone';
import { count, DAY_MS, setUpWorld, values } from './support/world';

const world = setUpWorld();
const elsewhere = () => clientFor(world.server, world.email);
const signOutOthers = async () => (await elsewhere()).call('POST', '/auth/sign-out-others');
const move = async (options?) => askToMove(world.server, await elsewhere(), `new-${world.email}`, options);

async function works(token) {
  const headers = { authorization: `Bearer ${token}` };
  return (await world.server.app.inject({ url: '/profile', headers })).statusCode === 200;
}

async function offlinePhoneWithUnsentCount() {
  const phone = await world.phone();
  phone.isOffline = true;
  await phone.save('platelets', count(30));
  phone.traces.add('reminder');
  return phone;
}

const reconnect = (phone) => Object.assign(phone, { isOffline: false }).sync();

async function expire(phone) {
  world.serverAheadMs = 91 * DAY_MS;
  await reconnect(phone);
  await until(() => phone.state.phase === 'signedOut');
}

test.each([
  ['in use', async () => {}],
  ['holding an expired copy', expire],
  ['on which DELETE was typed offline', (phone) => phone.accountManager.requestDeletion()],
])('a lost phone %s erases itself at its next contact, and harms nothing', async (_, prepare) => {
  const phone = await offlinePhoneWithUnsentCount();
  const { id } = phone.diary.profile;
  await prepare(phone);
  await signOutOthers();
  await reconnect(phone);
  await until(() => phone.state.signOutReasons?.[0]?.is === 'revoked');
  expect(phone.leftovers).toEqual([]);
  expect((await elsewhere()).profile.id).toBe(id);
  expect(await world.onServer('platelets')).toEqual([]);
});

test('a gateway that says the same erases nothing', async () => {
  const phone = await offlinePhoneWithUnsentCount();
  phone.intercept = () => answer(401, { code: 'session_revoked', message: 'Signed out' });
  await reconnect(phone);
  expect(values(await phone.list('platelets'))).toEqual([30]);
});

test('a late answer about a revoked token leaves a new sign-in alone', async () => {
  const phone = await offlinePhoneWithUnsentCount();
  await expire(phone);
  await signOutOthers();
  phone.intercept = async (_, send) => {
    phone.intercept = undefined;
    await phone.signIn(world.email);
    return send();
  };
  await phone.sync();
  expect(phone.state.phase).toBe('signedIn');
  expect(values(await phone.list('platelets'))).toEqual([30]);
});

test('a sign-out made offline revokes its token after a restart, and then leaves nothing', async () => {
  const phone = await offlinePhoneWithUnsentCount();
  const { token, accountId } = phone.accountManager.session;
  await phone.accountManager.signOut();
  await (await phone.launch()).sync();
  expect(phone.leftovers).toEqual(['secret']);
  expect(phone.disk.secret).not.toContain(accountId);
  expect(await works(token)).toBe(true);
  await reconnect(phone);
  expect(await works(token)).toBe(false);
  expect(phone.leftovers).toEqual([]);
});

test('it outlasts a gateway’s 401 and a new sign-in, which it leaves alone', async () => {
  const phone = await world.phone();
  const { token } = phone.accountManager.session;
  phone.intercept = ({ url }, send) =>
    url === '/auth/sign-out' ? answer(401, { code: 'unauthorized' }) : send();
  await phone.accountManager.signOut();
  await phone.signIn(world.email);
  await phone.launch();
  phone.intercept = undefined;
  await phone.sync();
  expect([await works(token), await works(phone.accountManager.session.token)]).toEqual([false, true]);
});

test('a waiting change shows beside an unsent profile edit, and the two do not clash', async () => {
  const phone = await world.phone();
  phone.intercept = ({ method }, send) => (method === 'post' ? answer(502, '') : send());
  await phone.diary.saveProfile({ displayName: 'Sam' });
  await move();
  await phone.sync();
  const expected = { displayName: 'Sam', emailChange: { email: `new-${world.email}` } };
  expect(phone.diary.profile).toMatchObject(expected);
  phone.intercept = undefined;
  await phone.sync();
  expect(phone.status).toMatchObject({ unsent: 0, conflicts: 0 });
  expect((await elsewhere()).profile).toMatchObject(expected);
});

test('a device stores the new address, by which its copy would be offered', async () => {
  const phone = await world.phone();
  await move({ withBothCodes: true });
  await phone.sync();
  await phone.launch();
  expect(phone.accountManager.account.profile.email).toBe(`new-${world.email}`);
});

test('a held copy follows its account, and not the next owner of its old address', async () => {
  const phone = await offlinePhoneWithUnsentCount();
  const { id } = phone.diary.profile;
  await expire(phone);
  await move({ withBothCodes: true });

  await phone.signIn(world.email);
  expect(await phone.accountManager.held.restore(id)).toBe(false);
  expect([phone.state.phase, await phone.list('platelets')]).toEqual(['signedIn', []]);
  await phone.accountManager.requestDeletion();

  await phone.signIn(`new-${world.email}`);
  expect(values(await world.onServer('platelets', `new-${world.email}`))).toEqual([30]);
});
