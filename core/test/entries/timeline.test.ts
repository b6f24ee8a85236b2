import { describeEntry, timeline } from '../../src/entries';

const at = '2027-03-31T08:00:00+01:00';

test.each<[any, any, string, string]>([
  ['platelets', { value: 0, source: 'clinic' }, 'Platelet count', '0 ×10⁹/L · Clinic'],
  ['bruises', { count: 1, size: 'small', areas: [] }, '1 bruise', 'Small'],
  [
    'bruises',
    { count: 3, size: 'large', areas: ['arms', 'legs'] },
    '3 bruises',
    'Largest: large · Arms, Legs',
  ],
  ['petechiae', { extent: 'few', areas: ['torso'] }, 'Petechiae', 'Few · Torso'],
  ['bleeds', { type: 'nose', severity: 'mild', durationMin: 0 }, 'Bleed', 'Nose · Mild · Under a minute'],
  ['bleeds', { type: 'gum', severity: 'severe', durationMin: 75 }, 'Bleed', 'Gum · Severe · 1 h 15 min'],
  ['bleeds', { type: 'eye', severity: 'mild', durationMin: 120 }, 'Bleed', 'Eye · Mild · 2 h'],
  ['wellbeing', { fatigue: 7, mood: 1 }, 'Fatigue & mood', 'Fatigue 7 of 10 · Mood very low'],
  ['appointments', { at, type: 'gp', place: 'Room 2' }, 'GP appointment', 'Room 2'],
  ['appointments', { at, type: 'other' }, 'Appointment', ''],
])('%s %j in words', (collection, fields, title, detail) =>
  expect(describeEntry(collection, fields)).toMatchObject({ title, detail }),
);

test('the timeline runs newest first, with the whole-day entry at the head of its day', () => {
  const items = timeline({
    platelets: [{ id: 'morning', takenAt: at }],
    bleeds: [
      { id: 'day before', occurredAt: '2027-03-30T23:00:00+01:00' },
      { id: 'evening', occurredAt: '2027-03-31T20:00:00+01:00' },
    ],
    wellbeing: [{ id: 'whole day', date: '2027-03-31' }],
  } as any);
  expect(items.map(({ record }) => record.id)).toEqual(['whole day', 'evening', 'morning', 'day before']);
});

test('each entry keeps its own day and clock time, even where a flight reverses their order', () => {
  const items = timeline({
    bruises: [{ occurredAt: '2027-04-01T06:00:00+13:00' }, { occurredAt: '2027-03-31T23:30:00+05:45' }],
  } as any);
  expect(items.map(({ day, time }) => `${day} ${time}`)).toEqual(['2027-04-01 06:00', '2027-03-31 23:30']);
});
