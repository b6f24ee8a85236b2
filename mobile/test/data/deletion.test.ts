import { SERVER_TIME_HEADER } from '@symptom-diary/core/api';
import { answer, until } from './support/phone';
import { count, DAY_MS, setUpWorld } from './support/world';

const world = setUpWorld();

async function phoneInUse() {
  const phone = await world.phone();
  await phone.save('platelets', count(25));
  await phone.accountManager.setPreferences({ appearance: 'light' });
  await phone.sync();
  phone.traces = new Set(['reminder', 'exported file']);
  phone.disk.values.set('kept-by-a-later-feature', 'private');
  return phone;
}

const claimedDeletion = (phone) =>
  phone.states.some(({ signOutReasons }) => signOutReasons?.some(({ is }) => is === 'deleted'));
const deleteRequests = (phone) => phone.requests.filter((request) => request === 'DELETE /account');

async function expectForgotten(phone) {
  await until(() => phone.state.phase === 'signedOut');
  expect(phone.reasons).toEqual(['deleted']);
  expect(phone.leftovers).toEqual([]);
  expect(await world.onServer('platelets')).toEqual([]);
}

test('a double tap sends one request, after the request is on disk and the reminders are cancelled', async () => {
  const phone = await phoneInUse();
  const seen = [];
  phone.intercept = (_request, send) => {
    seen.push({ stored: phone.disk.values.get('accounts'), traces: [...phone.traces] });
    return send();
  };
  await Promise.all([phone.accountManager.requestDeletion(), phone.accountManager.requestDeletion()]);
  expect(seen).toEqual([{ stored: expect.stringContaining('deletionTyped'), traces: ['exported file'] }]);
  await expectForgotten(phone);
});

test.each([
  ['a 500', answer(500, { code: 'internal', message: 'The server failed.' })],
  ['a 204 from something that is not the server', answer(204, '')],
])('after %s the request stands through a restart, and nothing says deleted', async (_name, response) => {
  const phone = await phoneInUse();
  phone.intercept = () => ({ ...response });
  await phone.accountManager.requestDeletion();
  expect(phone.state).toEqual({ phase: 'deleting', problem: expect.any(String) });
  await phone.launch();
  expect(phone.state.phase).toBe('deleting');
  expect(phone.accountManager.account.deletionRequestedAt).toEqual(expect.any(String));
  expect(await phone.list('platelets')).toHaveLength(1);
  expect(claimedDeletion(phone)).toBe(false);

  phone.intercept = undefined;
  await phone.accountManager.retryDeletion();
  await expectForgotten(phone);
});

test('a request made offline finishes by itself, and unsent entries are never sent', async () => {
  const phone = await phoneInUse();
  phone.isOffline = true;
  await phone.save('platelets', count(30));
  await phone.accountManager.requestDeletion();
  phone.requests = [];
  phone.isOffline = false;
  await expectForgotten(phone);
  expect(phone.requests).toEqual(['DELETE /account']);
});

test('the answer is lost, and the retry is told the truth', async () => {
  const phone = await phoneInUse();
  phone.losesAnswers = true;
  await phone.accountManager.requestDeletion();
  expect(claimedDeletion(phone)).toBe(false);
  phone.losesAnswers = false;
  await expectForgotten(phone);
  expect(deleteRequests(phone).length).toBeGreaterThan(1);
});

describe.each([
  ['a deletion', (accountManager) => accountManager.requestDeletion(), 0],
  ['a sign-out', (accountManager) => accountManager.signOut(), 1],
])('%s', (_name, begin, leftOnServer) => {
  test('killed after any change to the disk is finished by the next launch', async () => {
    let changes = 0;
    for (let wasKilled = true; wasKilled;) {
      await world.reset();
      const phone = await phoneInUse();
      phone.disk.changesLeft = ++changes;
      await begin(phone.accountManager);
      wasKilled = phone.disk.isKilled;
      await phone.launch();
      await phone.sync();
      expect({ changes, phase: phone.state.phase, left: phone.leftovers }).toEqual({
        changes,
        phase: 'signedOut',
        left: [],
      });
      expect(await world.onServer('platelets')).toHaveLength(leftOnServer);
    }
    expect(changes).toBeGreaterThan(5);
  });
});

test.each(['live', 'expired'])(
  'a second phone with unsent writes (%s token) wipes itself, and the new account stays empty',
  async (token) => {
    const second = await phoneInUse();
    if (token === 'expired') world.serverAheadMs = 91 * DAY_MS;
    else second.isOffline = true;
    await second.save('platelets', count(30));
    await until(() => token === 'live' || second.state.phase === 'signedOut');

    const first = await world.phone();
    await first.accountManager.requestDeletion();
    await first.signIn(world.email);
    second.isOffline = false;
    await second.launch();
    await second.sync();
    await expectForgotten(second);
  },
);

test('an answer that comes after the wipe refills nothing', async () => {
  const phone = await phoneInUse();
  let deliver;
  phone.intercept = async (request, send) => {
    const response = await send();
    if (request.method === 'post') await new Promise((resolve) => (deliver = resolve));
    return response;
  };
  await phone.save('platelets', count(30));
  const syncing = phone.sync();
  await until(() => deliver);
  await phone.accountManager.requestDeletion();
  deliver();
  await syncing;
  await expectForgotten(phone);
});

test('an expired token proves nothing, and the request resumes for that account alone', async () => {
  const phone = await phoneInUse();
  world.serverAheadMs = 91 * DAY_MS;
  await phone.accountManager.requestDeletion();
  expect(phone.reasons).toEqual(['deletionUnconfirmed']);

  await phone.signIn(`other-${world.email}`);
  await phone.save('platelets', count(40));
  await phone.sync();
  expect(phone.state.phase).toBe('signedIn');
  await phone.accountManager.signOut();
  expect(claimedDeletion(phone)).toBe(false);
  expect(await world.onServer('platelets')).toHaveLength(1);

  await phone.signIn(world.email);
  await expectForgotten(phone);
  expect(await world.onServer('platelets', `other-${world.email}`)).toHaveLength(1);
});

test('a token that the server does not know deletes nothing and claims nothing', async () => {
  const phone = await phoneInUse();
  phone.disk.secret = JSON.stringify({ [phone.accountManager.account.id]: 'not-a-token' });
  await phone.launch();
  await phone.accountManager.requestDeletion();
  expect(phone.reasons).toEqual(['deletionUnconfirmed']);
  expect(await world.onServer('platelets')).toHaveLength(1);
});

describe('a device that hears of a deletion', () => {
  async function hearingPhone() {
    const phone = await phoneInUse();
    phone.intercept = async (request, send) => {
      if (request.url !== '/profile')
        return answer(
          409,
          { code: 'deletion_pending', message: 'This account is being deleted.' },
          { [SERVER_TIME_HEADER]: String(Date.now()) },
        );
      const response = await send();
      const profile = { ...JSON.parse(response.data), deletionRequestedAt: new Date().toISOString() };
      return { ...response, data: JSON.stringify(profile) };
    };
    await phone.sync();
    await until(() => phone.state.phase === 'deleting');
    return phone;
  }

  test('only asks, also after a restart, until the server says that it is done', async () => {
    const phone = await hearingPhone();
    await phone.launch();
    await phone.accountManager.retryDeletion();
    expect(phone.state).toEqual({ phase: 'deleting' });
    expect(await world.onServer('platelets')).toHaveLength(1);

    await (await world.phone()).accountManager.requestDeletion();
    await expectForgotten(phone);
    expect(deleteRequests(phone)).toEqual([]);
  });

  test('goes back to a working diary if the profile shows none', async () => {
    const phone = await hearingPhone();
    phone.intercept = undefined;
    await until(() => phone.state.phase === 'signedIn');
    await phone.save('platelets', count(30));
    await phone.sync();
    expect(await world.onServer('platelets')).toHaveLength(2);
    expect(deleteRequests(phone)).toEqual([]);
  });
});
