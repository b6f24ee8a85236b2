import { count, plan, setUpWorld, syncAll } from './support/world';

const world = setUpWorld();

/** Two phones that have the same record and have gone offline. */
async function apart(collection, fields) {
  const [first, second] = [await world.phone(), await world.phone()];
  const { id } = await first.save(collection, fields);
  await syncAll(first, second);
  first.isOffline = second.isOffline = true;
  const edit = async (phone, change) => {
    const current = await phone.diary.read(collection, (view) => view.one(collection, id));
    // Far enough apart that the order is beyond the error in each phone's idea of the server's clock.
    await new Promise((resolve) => setTimeout(resolve, 100));
    await phone.save(collection, { ...current, ...change }, id);
  };
  return { first, second, id, edit };
}

test('a pause added on a stale phone does not put a reduced dose back up', async () => {
  const { first, second, edit } = await apart('plans', plan(50));
  await edit(first, { dose: 25 });
  await edit(second, { pauses: [{ from: '2024-05-01' }] });
  await syncAll(first, second);
  for (const phone of [first, second]) {
    expect(await phone.list('plans')).toMatchObject([{ dose: 25, pauses: [{ from: '2024-05-01' }] }]);
    expect(phone.status.conflicts).toBe(0);
  }
});

test('the later change to a field stands, though the other phone has since changed another field', async () => {
  const { first, second, edit } = await apart('platelets', count(1));
  await edit(first, { value: 2 });
  await edit(second, { value: 3 });
  await edit(first, { note: 'Fasting' });
  await syncAll(first, second);
  expect(await world.onServer('platelets')).toMatchObject([{ value: 3, note: 'Fasting' }]);

  await second.launch();
  const [conflict] = second.diary.conflicts.all();
  expect(conflict).toMatchObject({ kept: { value: 3 }, other: { value: 2 } });
  await edit(second, { source: 'clinic' });
  await second.diary.takeOtherVersion(conflict);
  await second.sync();
  expect(await world.onServer('platelets')).toMatchObject([{ value: 2, note: 'Fasting', source: 'clinic' }]);
  expect((await second.launch()).status.conflicts).toBe(0);
});

test('a form that was open while another phone’s edit arrived changes only what was typed in it', async () => {
  const { first, second, id, edit } = await apart('platelets', count(1));
  const [opened] = await second.list('platelets');
  await edit(first, { value: 2 });
  await syncAll(first, second);
  await second.diary.save('platelets', { ...opened, note: 'Fasting' }, id, opened);
  await second.sync();
  expect(await world.onServer('platelets')).toMatchObject([{ value: 2, note: 'Fasting' }]);
});

describe('a write that landed with its answer lost', () => {
  async function landed() {
    const phones = await apart('plans', plan(50));
    Object.assign(phones.first, { isOffline: false, losesAnswers: true });
    await phones.edit(phones.first, { dose: 25 });
    await phones.first.sync();
    phones.first.isOffline = true;
    expect(await world.onServer('plans')).toMatchObject([{ dose: 25 }]);
    return phones;
  }

  test('can be edited back by the same phone', async () => {
    const { first, edit } = await landed();
    await edit(first, { dose: 50 });
    await syncAll(first);
    expect(await world.onServer('plans')).toMatchObject([{ dose: 50 }]);
    expect(first.status.conflicts).toBe(0);
  });

  test('is not made again after another phone has edited it back', async () => {
    const { first, second, edit } = await landed();
    await syncAll(second);
    await edit(second, { dose: 50 });
    await syncAll(second, first);
    expect(await world.onServer('plans')).toMatchObject([{ dose: 50 }]);
  });
});
