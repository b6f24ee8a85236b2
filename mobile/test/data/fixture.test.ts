import { toRevision, type Target } from '@symptom-diary/core/merge';
import format1 from './fixtures/format-1.json';
import format2 from './fixtures/format-2.json';
import { Phone } from './support/phone';
import { count, plan, setUpWorld, syncAll } from './support/world';

// Each fixture is what its format wrote. Never regenerate one: add a migration that opens it.
async function openWhole(stored) {
  const phone = new Phone({ url: 'http://127.0.0.1' });
  phone.isOffline = true;
  phone.disk.values = new Map(Object.entries(stored.values));
  phone.disk.secret = stored.secret;
  await phone.launch();

  for (const collection of Object.keys(stored.shown)) {
    expect(stored.shown[collection]).not.toHaveLength(0);
    expect(await phone.list(collection)).toEqual(stored.shown[collection]);
  }
  return phone;
}

test('a store of format 1 opens whole, unsent writes and settings too', async () => {
  const phone = await openWhole(format1);
  expect(phone.status).toMatchObject({ complete: true, unsent: 2, notice: undefined });
  expect(phone.diary.profile).toMatchObject({ displayName: 'Zoë', plateletReference: 50 });
  expect(phone.accountManager.account.preferences).toEqual({ appearance: 'light' });
  await phone.accountManager.standDown();
});

test('a store of format 2 opens whole, with its conflict and an unsent entry, edit and deletion', async () => {
  const phone = await openWhole(format2);
  expect(phone.status).toMatchObject({ complete: true, unsent: 3, conflicts: 1, notice: undefined });
  expect(phone.diary.conflicts.all()).toEqual(format2.conflicts);
  expect(phone.diary.profile).toEqual(format2.profile);
  expect(phone.accountManager.account.preferences).toEqual(format2.preferences);
  await phone.accountManager.standDown();
});

describe('what format 1 left unfinished', () => {
  const world = setUpWorld();

  function backToFormat1({ disk }, account = {}) {
    const { accounts } = JSON.parse(disk.values.get('accounts'));
    disk.values.set('accounts', JSON.stringify({ format: 1, accounts: [{ ...accounts[0], ...account }] }));
  }

  async function upgradeWithUnsent(phone, write) {
    phone.disk.values.set(
      `diary/${phone.accountManager.account.id}/outbox/${write.collection}/${write.id}`,
      JSON.stringify({ ...write, updatedAt: new Date(), order: 1 }),
    );
    backToFormat1(phone);
    await (await phone.launch()).sync();
  }

  test.each([
    ['platelets', count(5), { below: true }, { note: 'Fasting' }, { below: true }],
    ['platelets', count(5), { below: true }, { value: 7 }, {}],
    ['plans', { ...plan(), status: 'active' }, { note: 'With food' }, { dose: 25 }, { note: 'With food' }],
  ])(
    'an unsent edit of %s keeps later fields, unless it changed their part (%#)',
    async (collection, known, later, edit, kept) => {
      const phone = await world.phone();
      const { id, createdAt } = await phone.save(collection, { ...known, ...later });
      await phone.sync();
      await upgradeWithUnsent(phone, { collection, id, createdAt, fields: { ...known, ...edit } });
      const [standing] = await world.onServer(collection);
      expect(toRevision(collection as Target, standing).fields).toEqual({ ...known, ...edit, ...kept });
    },
  );

  test('an unsent edit, failed or not, is merged and undoes nothing', async () => {
    const [phone, other] = [await world.phone(), await world.phone()];
    const { id, createdAt } = await phone.save('platelets', count(1));
    await syncAll(phone, other);
    await other.save('platelets', count(2), id);
    await other.sync();

    const fields = { ...count(1), note: 'Fasting' };
    await upgradeWithUnsent(phone, { collection: 'platelets', id, fields, createdAt, refusal: 'No.' });
    expect(await world.onServer('platelets')).toMatchObject([{ value: 2, note: 'Fasting' }]);
  });

  test('a deletion that it had only heard of is not carried out', async () => {
    const phone = await world.phone();
    backToFormat1(phone, { deletionRequestedAt: new Date(), deletionReceived: true });
    await (await phone.launch()).sync();
    expect(phone.requests).not.toContain('DELETE /account');
    expect(phone.state.phase).toBe('signedIn');
  });

  test('a deletion that was typed is', async () => {
    const phone = await world.phone();
    backToFormat1(phone, { deletionRequestedAt: new Date(), deletionReceived: false });
    await (await phone.launch()).sync();
    expect(phone.requests).toContain('DELETE /account');
  });
});
