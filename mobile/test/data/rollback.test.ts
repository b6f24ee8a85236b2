import { startMovableServer } from './support/movableServer';
import { count, log, plan, setUpWorld, syncAll, values } from './support/world';

const world = setUpWorld(startMovableServer);

const saveCounts = async (phone, ...counts) => {
  for (const value of counts) await phone.save('platelets', count(value, `2024-03-${10 + value}`));
  await phone.sync();
};

test('entries saved after a backup and during the outage all reach the restored server', async () => {
  const phone = await world.phone();
  const backup = world.server.backUp();
  await saveCounts(phone, 1, 2, 3);
  phone.isOffline = true;
  await saveCounts(phone, 4, 5, 6);
  await world.server.restartOn(backup);
  await syncAll(phone);
  expect(values(await world.onServer('platelets'))).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a rollback is noticed although another phone has since written past this one’s cursor', async () => {
  const [first, second] = [await world.phone(), await world.phone()];
  const backup = world.server.backUp();
  await saveCounts(first, 1, 2);
  await world.server.restartOn(backup);
  await saveCounts(second, 3, 4, 5);
  await syncAll(first, second);
  for (const phone of [first, second]) expect(values(await phone.list('platelets'))).toEqual([1, 2, 3, 4, 5]);
});

test('edits, deletions and the profile are sent again, by a phone that only heard of them too', async () => {
  const [first, second] = [await world.phone(), await world.phone()];
  await saveCounts(first, 1, 2);
  const { id: planId } = await first.save('plans', plan());
  await first.save('doses', log(planId));
  await first.sync();
  const backup = world.server.backUp();

  const [edited, deleted] = await first.list('platelets');
  await first.save('platelets', count(10), edited.id);
  await first.diary.delete('platelets', deleted.id);
  await first.diary.delete('plans', planId);
  await first.diary.saveProfile({ displayName: 'Zoë' });
  await syncAll(first, second);
  await world.server.restartOn(backup);
  await (await second.launch()).sync();

  const third = await world.phone();
  expect(values(await third.list('platelets'))).toEqual([10]);
  expect([...(await third.list('plans')), ...(await world.onServer('doses'))]).toEqual([]);
  expect(third.diary.profile.displayName).toBe('Zoë');
  expect(second.status).toMatchObject({ unsent: 0, conflicts: 0, notice: undefined });
});
