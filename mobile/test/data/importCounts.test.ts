import { importedRecords, pastImports, planCounts } from '@symptom-diary/core/import';
import { toStamp } from '@symptom-diary/core/time';
import { count, setUpWorld, syncAll, values } from './support/world';

const world = setUpWorld();

const FILE = [
  { date: '2024-03-01', value: 5, below: true },
  { date: '2024-03-10', time: '08:00', value: 25 },
  { date: '2024-03-10', time: '20:00', value: 25 },
] as const;

const preview = async (phone, file: any = FILE) =>
  planCounts({ counts: file, rows: file.map((_, at) => at + 2) }, await phone.list('platelets'));

async function bringIn(phone, file: any = FILE) {
  const importedAt = toStamp(new Date());
  const { added } = await preview(phone, file);
  const accountId = phone.diary.profile.id;
  const records = importedRecords(added, await phone.list('platelets'), { accountId, importedAt });
  return phone.diary.apply(records.map((record) => ({ collection: 'platelets', ...record, opened: null })));
}

test('two devices that import one file before they sync leave one of each count, and no clash', async () => {
  const phones = [await world.phone(), await world.phone()];
  for (const phone of phones) phone.isOffline = true;
  for (const phone of phones) expect(await bringIn(phone)).toHaveLength(3);
  await syncAll(...phones);
  expect(await world.onServer('platelets')).toHaveLength(3);
  for (const phone of [...phones, await world.phone()]) {
    expect([await bringIn(phone), phone.diary.conflicts.all()]).toEqual([[], []]);
    expect(pastImports(await phone.list('platelets'))).toHaveLength(1);
  }
});

test('an import that was undone can be made again, once, also after a restart', async () => {
  const phone = await world.phone();
  const applied = await bringIn(phone);
  await phone.sync();
  await phone.diary.undo(applied);
  await phone.sync();
  await phone.launch();
  expect([(await bringIn(phone)).length, (await bringIn(phone)).length]).toEqual([3, 0]);
  await phone.sync();
  expect(await world.onServer('platelets')).toHaveLength(3);
  expect(phone.diary.conflicts.all()).toEqual([]);
});

test('a count typed by hand stands for one of the file’s on its day, whatever its time or "<"', async () => {
  const phone = await world.phone();
  await phone.save('platelets', count(5, '2024-03-01'));
  await phone.save('platelets', { ...count(25), takenAt: '2024-03-10T20:00:00-04:00' });
  const { added, held, differing } = await preview(phone);
  expect(added.map(({ takenAt }) => takenAt.slice(0, 16))).toEqual(['2024-03-10T08:00']);
  expect([values(held), differing]).toEqual([[5, 25], []]);
});

test('a corrected count does not come back, a repeated row counts once, and another value is pointed out', async () => {
  const phone = await world.phone();
  const [first] = await bringIn(phone);
  const { importedAs } = (await phone.list('platelets')).find(({ id }) => id === first.id);
  await phone.save('platelets', { ...count(50, '2024-02-01'), importedAs }, first.id);
  const { added, repeated, differing } = await preview(phone, [
    ...FILE,
    FILE[1],
    { date: '2024-02-01', value: 51 },
  ]);
  expect([added, repeated, differing].map(values)).toEqual([[51], [25], [51]]);
  expect(repeated[0].row).toBe(5);
});

test('the id, which a deletion leaves, tells nothing of the value, and a second value takes no count’s place', async () => {
  const phone = await world.phone();
  const only = (value) => [{ date: '2024-03-01', value }];
  const undone = await bringIn(phone, only(7));
  await phone.diary.undo(undone);
  const [other] = await bringIn(phone, only(80));
  expect(other.id).toBe(undone[0].id);

  await bringIn(phone, only(7));
  await phone.sync();
  expect(values(await world.onServer('platelets')).sort()).toEqual([7, 80]);
});
