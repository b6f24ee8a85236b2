import { randomUUID } from 'node:crypto';
import { count, log, plan, setUpWorld, syncAll } from './support/world';

const world = setUpWorld();

const adding = (collection, fields) => ({ collection, id: randomUUID(), fields });
const removing = (collection) => (entry) => ({ collection, id: entry.id, opened: entry });
const counts = (length) => Array.from({ length }, (_, at) => adding('platelets', count(at + 1)));

test('a batch is one write to the disk and one change to the screens, and so is its undoing', async () => {
  const phone = await world.phone();
  const { options } = phone.diary;
  jest.spyOn(options, 'onWork').mockImplementation(() => {});
  const spies = [jest.spyOn(options.store, 'write'), jest.spyOn(options, 'onChange')];

  const applied = await phone.diary.apply(counts(300));
  expect(await phone.list('platelets')).toHaveLength(300);
  expect(spies.map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  await phone.diary.undo(applied);
  expect(await phone.list('platelets')).toEqual([]);
  expect(spies.map(({ mock }) => mock.calls.length)).toEqual([2, 2]);
});

test('nothing of a batch is saved if one record is refused or named twice, or the disk is full', async () => {
  const phone = await world.phone();
  const good = counts(2);
  await expect(phone.diary.apply([...good, adding('platelets', count(-1))])).rejects.toThrow();
  await expect(phone.diary.apply([...good, good[0]])).rejects.toThrow(/twice/);
  phone.disk.isFull = true;
  await expect(phone.diary.apply(good)).rejects.toThrow(/storage may be full/);
  expect(await phone.list('platelets')).toEqual([]);
});

test('deletions that have synced are put back whole, on every device', async () => {
  const phone = await world.phone();
  const { id } = await phone.save('plans', plan());
  await phone.diary.apply(
    ['2024-03-01', '2024-04-01'].map((day) => adding('doses', log(id, day, { note: day }))),
  );
  await phone.sync();
  const removed = await phone.diary.apply((await phone.list('doses')).map(removing('doses')));
  await phone.sync();
  await phone.diary.undo(removed);
  await phone.sync();
  const other = await world.phone();
  expect(await other.list('doses')).toMatchObject([{ note: '2024-03-01' }, { note: '2024-04-01' }]);
  expect(phone.diary.conflicts.all()).toEqual([]);
});

const at = '2024-03-10T08:00:00+01:00';

test.each([
  ['platelets', count(25)],
  ['bruises', { occurredAt: at, count: 2, size: 'small', areas: ['legs'] }],
  ['petechiae', { occurredAt: at, extent: 'few', areas: [] }],
  ['bleeds', { occurredAt: at, type: 'nose', severity: 'mild', ongoing: true }],
  ['wellbeing', { date: '2024-03-10', fatigue: 0, mood: 2, note: 'Bad night' }],
  ['appointments', { at, type: 'gp', reminder: 'd1' }],
  ['events', { type: 'splenectomy', date: '2023' }],
  ['pastTreatments', { customName: 'Danazol', date: '2021-05' }],
])('undoing a deletion from %s that both devices know of restores it on both', async (collection, fields) => {
  const [phone, other] = [await world.phone(), await world.phone()];
  await phone.diary.apply([adding(collection, fields)]);
  await syncAll(phone, other);
  const removed = await phone.diary.apply((await phone.list(collection)).map(removing(collection)));
  await syncAll(phone, other);
  expect(await other.list(collection)).toEqual([]);
  await phone.diary.undo(removed);
  await syncAll(phone, other);
  for (const device of [phone, other]) {
    expect(await device.list(collection)).toMatchObject([{ ...fields, id: removed[0].id }]);
    expect(device.diary.conflicts.all()).toEqual([]);
  }
});

test('undoing leaves a record that another device has edited since', async () => {
  const phone = await world.phone();
  const applied = await phone.diary.apply(counts(3));
  await phone.sync();
  const other = await world.phone();
  await other.save('platelets', { ...count(1), note: 'Repeat test' }, applied[0].id);
  await other.sync();
  await phone.sync();
  expect((await phone.diary.undo(applied)).changedSince).toEqual([applied[0]]);
  expect(await phone.list('platelets')).toMatchObject([{ note: 'Repeat test' }]);
});

test('removing both logs of a dose at once is not taken for two carers removing one each', async () => {
  const phone = await world.phone();
  const { id } = await phone.save('plans', plan());
  await phone.diary.apply([1, 2].map(() => adding('doses', log(id, '2024-03-31'))));
  await phone.sync();
  await phone.diary.apply((await phone.list('doses')).map(removing('doses')));
  await phone.sync();
  expect(phone.diary.conflicts.all()).toEqual([]);
});
