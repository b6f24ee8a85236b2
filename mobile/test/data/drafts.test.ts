import { count, setUpWorld } from './support/world';

const world = setUpWorld();

const parts = (note) => ({ note: { value: note } });
const draftsOf = (phone) => phone.accountManager.session.drafts;
const afterLaunch = async (phone) => draftsOf(await phone.launch()).find('form')?.parts;

async function phoneWithDraft() {
  const phone = await world.phone();
  await draftsOf(phone).keep('form', parts('typed'));
  return phone;
}

test('quick typing shares a write, and the last of it is found after a launch', async () => {
  const phone = await world.phone();
  const write = jest.spyOn(phone.diary.options.store, 'write');
  await Promise.all(['a', 'ab', 'abc'].map((note) => draftsOf(phone).keep('form', parts(note))));
  expect(write).toHaveBeenCalledTimes(1);
  expect(await afterLaunch(phone)).toEqual(parts('abc'));
});

test.each([
  ['cut short', (text) => text.slice(0, -3)],
  ['in a later format', (text) => JSON.stringify({ ...JSON.parse(text), format: 99 })],
  [
    'over 30 days old',
    (text) => JSON.stringify({ ...JSON.parse(text), storedMs: Date.now() - 31 * 86_400_000 }),
  ],
])('a draft that is %s is removed', async (_, spoil) => {
  const phone = await phoneWithDraft();
  const [key] = phone.disk.keysLike(/drafts/);
  phone.disk.values.set(key, spoil(phone.disk.values.get(key)));
  expect(await afterLaunch(phone)).toBeUndefined();
  await phone.sync();
  expect(phone.disk.keysLike(/drafts/)).toEqual([]);
});

test('a save that the disk refuses leaves the draft', async () => {
  const phone = await phoneWithDraft();
  phone.disk.isFull = true;
  await expect(
    draftsOf(phone).whileSaving('form', () => phone.save('platelets', count(9))),
  ).rejects.toThrow();
  phone.disk.isFull = false;
  expect(await afterLaunch(phone)).toEqual(parts('typed'));
});

test('a form that is still open at sign-out cannot store its draft for the next account', async () => {
  const phone = await phoneWithDraft();
  const drafts = draftsOf(phone);
  await phone.accountManager.signOut();
  await phone.signIn('another@example.org');
  await drafts.keep('form', parts('late'));
  expect(phone.disk.keysLike(/drafts/)).toEqual([]);
  expect(draftsOf(phone).find('form')).toBeUndefined();
});
