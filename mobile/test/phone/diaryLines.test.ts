import { doseHeadline, timeline } from '@symptom-diary/core/entries';
import { diaryLines } from '@/components/diary/diaryLines';

const today = '2024-03-10';
const times = ['06:00', '10:00', '14:00', '18:00'];
const plan = {
  id: 'plan',
  customName: 'Iron',
  dose: 50,
  unit: 'mg',
  route: 'oral',
  scheduleType: 'daily',
  times,
  startDate: '2024-03-01',
  status: 'active',
};
const logs = times.map((time) => ({
  id: time,
  planId: 'plan',
  at: `${today}T${time}:00+09:00`,
  scheduledDate: today,
  scheduledTime: time,
  status: 'taken',
  amount: 50,
  unit: 'mg',
}));
const [first, ...others] = logs;

const rowsOf = (records, opened = []) =>
  diaryLines(timeline(records), { today, plans: [plan], opened, toggle() {} } as any).map(
    (line: any) => line.fold?.title ?? line.item.record.id,
  );

test('three doses fold and open, and two do not fold', () => {
  expect(rowsOf({ doses: others })).toEqual(['3 doses taken as planned']);
  expect(rowsOf({ doses: others }, [today]).slice(1)).toEqual(['18:00', '14:00', '10:00']);
  expect(rowsOf({ doses: logs.slice(2) })).toEqual(['18:00', '14:00']);
});

test.each([
  { status: 'missed' },
  { status: 'skipped' },
  { amount: 25 },
  { unit: 'mcg' },
  { note: 'Felt sick' },
  { sync: 'pending' },
  { sync: 'failed' },
  { scheduledDate: undefined, scheduledTime: undefined },
  { scheduledDate: '2024-03-09' },
  { at: `${today}T13:00:00+09:00` },
])('a dose with %j keeps its own row', (change) =>
  expect(rowsOf({ doses: [{ ...first, ...change }, ...others] })).toEqual([
    '3 doses taken as planned',
    '06:00',
  ]),
);

test('a dose logged twice shows both logs', () =>
  expect(rowsOf({ doses: [...logs, { ...first, id: 'again' }] })).toEqual([
    '3 doses taken as planned',
    '06:00',
    'again',
  ]));

test('only later days’ appointments are ahead', () => {
  const appointments = [today, '2024-03-11', '2024-05-01'].map((id) => ({ id, at: `${id}T23:00:00Z` }));
  const bruises = [{ id: 'before the flight', occurredAt: '2024-03-11T01:00:00+13:00' }];
  expect(rowsOf({ appointments, bruises })).toEqual(['2 appointments ahead', 'before the flight', today]);
});

test('a dose’s row leads with its amount, or with its not being taken', () => {
  const titleOf = (log) => doseHeadline(log, plan as any).title;
  expect(titleOf(first)).toMatch(/^Iron 50\smg$/);
  expect(titleOf({ ...first, status: 'missed', amount: undefined })).toBe('Missed: Iron');
});
