import { until } from './support/phone';
import { count, setUpWorld, values } from './support/world';

const world = setUpWorld();
const VALUES = [1, 2, 3, 4, 5, 6, 7, 8];

/** A new phone that is given two changes a page. `onPage` runs before the phone has each answer. */
async function newPhone(onPage = async (_phone, _number) => {}) {
  const phone = await world.phone('');
  let pages = 0;
  phone.intercept = async (request, send) => {
    if (request.url !== '/changes' || request.method !== 'get') return send();
    request.params.limit = 2;
    const answer = await send();
    await onPage(phone, ++pages);
    return answer;
  };
  return phone;
}

/** Each in a month of its own, and too old to come with the recent entries. */
async function fillAccount() {
  const first = await world.phone();
  const saved = [];
  for (const value of VALUES) saved.push(await first.save('platelets', count(value, `2020-0${value}-10`)));
  await first.sync();
  return saved;
}

test('an edit made during a first sync is sent before its end, and no page fetched earlier undoes it', async () => {
  const saved = await fillAccount();
  const phone = await newPhone(async (phone, number) => {
    if (number === 2) await phone.save('platelets', count(50, '2020-05-10'), saved[4].id);
  });
  await phone.signIn(world.email);

  expect(values(await phone.list('platelets'))).toEqual([1, 2, 3, 4, 50, 6, 7, 8]);
  expect(phone.status).toMatchObject({ complete: true, unsent: 0, progress: 1 });
  const afterEdit = phone.requests.slice(phone.requests.indexOf('POST /changes'));
  expect(afterEdit.filter((request) => request === 'GET /changes').length).toBeGreaterThan(1);
});

test('a page that fails leaves the sync unfinished, and the next try goes on from the pages stored', async () => {
  await fillAccount();
  let pages = 0;
  const phone = await newPhone(async (_phone, number) => {
    pages = number;
    if (number === 3) throw new Error('Network Error');
  });
  await phone.accountManager.signIn(await world.server.signIn(world.email));
  await until(() => !phone.status.online);
  expect(phone.status.complete).toBe(false);

  await phone.sync();
  expect(values(await phone.list('platelets'))).toEqual(VALUES);
  // Five pages, the one that failed, and two that find nothing new.
  expect(pages).toBeLessThanOrEqual(8);
});

test('killed at any write of a first sync, the phone finishes it after a launch and finds no bucket missing', async () => {
  await fillAccount();
  const signedIn = await world.server.signIn(world.email);
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills++) {
    const phone = await newPhone();
    phone.isOffline = true;
    await phone.accountManager.signIn(signedIn);
    phone.disk.changesLeft = kills;
    phone.disk.writeMs = 20;
    phone.isOffline = false;
    await phone.sync();
    wasKilled = phone.disk.isKilled;

    phone.disk.writeMs = 0;
    await phone.launch();
    await phone.list('platelets');
    expect(phone.diary.cache.losses).toBe(0);
    await phone.sync();
    expect(values(await phone.list('platelets'))).toEqual(VALUES);
  }
  expect(kills).toBeGreaterThan(VALUES.length);
});
