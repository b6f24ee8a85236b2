import { toRevision } from '@symptom-diary/core/merge';
import { count, plan, setUpWorld, syncAll } from './support/world';

const world = setUpWorld();

const bleed = { occurredAt: '2024-03-01T08:00:00Z', type: 'menstrualHeavy', severity: 'mild', ongoing: true };
const stay = { type: 'hospitalStay', date: '2021' };
const course = { customName: 'Rituximab', date: '2021-05' };

/** What both phones and the server hold after each phone has made its edit offline, the second one later. */
async function afterBothEdit(collection, fields, ...edits) {
  const phones = [await world.phone(), await world.phone()];
  const { id } = await phones[0].save(collection, fields);
  await syncAll(...phones);
  for (const [at, phone] of phones.entries()) {
    phone.isOffline = true;
    // Far enough apart that the order is beyond the error in each phone's idea of the server's clock.
    await new Promise((resolve) => setTimeout(resolve, 100));
    await phone.save(collection, { ...fields, ...edits[at] }, id);
  }
  await syncAll(...phones);
  const copies = await Promise.all([
    world.onServer(collection),
    ...phones.map((phone) => phone.list(collection)),
  ]);
  return {
    copies: copies.map(([record]) => toRevision(collection, record).fields),
    conflicts: phones[1].status.conflicts,
  };
}

test.each([
  ['platelets', count(5), { below: true }, { takenAt: '2024-03-10' }],
  ['bleeds', bleed, { ongoing: undefined, lastDay: '2024-03-09' }, { severity: 'severe' }],
  ['events', stay, { date: '2021-05', endDate: '2021-06' }, { title: 'Transfusion' }],
  ['pastTreatments', course, { doseCount: 4 }, { endReason: 'Course finished' }],
  ['plans', { ...plan(), status: 'active' }, { note: 'With food' }, { endReason: 'No sleep' }],
])('%s: edits of different parts both stand', async (collection, fields, first, second) => {
  expect(await afterBothEdit(collection, fields, first, second)).toEqual({
    copies: Array(3).fill({ ...fields, ...first, ...second }),
    conflicts: 0,
  });
});

test.each([
  ['platelets', count(5), { below: true }, { value: 50 }],
  ['bleeds', bleed, { ongoing: undefined, lastDay: '2024-03-09' }, { ongoing: undefined, durationMin: 30 }],
  ['events', stay, { endDate: '2021-06' }, { date: '2019' }],
  ['pastTreatments', course, { endDate: '2021-06' }, { date: '2019' }],
])('%s: fields that belong together are never mixed', async (collection, fields, first, second) => {
  expect(await afterBothEdit(collection, fields, first, second)).toEqual({
    copies: Array(3).fill({ ...fields, ...second }),
    conflicts: 1,
  });
});

test('two phones each add to the profile, and neither undoes the other', async () => {
  const [first, second] = [await world.phone(), await world.phone()];
  first.isOffline = second.isOffline = true;
  const one = { diagnosisYear: 2020, diagnosisMonth: 11, careTeam: { name: 'Clinic 4' } };
  const other = { birthDate: '1990-02-01', allergies: 'Penicillin' };
  await first.diary.saveProfile(one);
  await second.diary.saveProfile(other);
  await syncAll(first, second);
  for (const phone of [first, second]) expect(phone.diary.profile).toMatchObject({ ...one, ...other });
});
