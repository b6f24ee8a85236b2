import { daysBeforeVisit } from '../../src/entries';

const on = (day, type = 'haematology'): any => ({ at: `${day}T10:00:00Z`, type });
const ALL = [
  on('2026-09-03'),
  on('2026-06-01'),
  on('2026-11-20', 'labDraw'),
  on('2026-12-09'),
  on('2027-03-01'),
];

test.each([
  ['a blood test is no visit', '2026-12-09', '2026-12-01', { from: '2026-09-03', to: '2026-12-01' }],
  ['nor is one still to come', '2027-03-01', '2026-12-01', { from: '2026-09-03', to: '2026-12-01' }],
  ['nor the visit itself, on its day', '2026-12-09', '2026-12-09', { from: '2026-09-03', to: '2026-12-09' }],
  ['a past visit ends its own range', '2026-09-03', '2026-12-01', { from: '2026-06-01', to: '2026-09-03' }],
  ['the first has no visit before it', '2026-06-01', '2026-12-01', { to: '2026-06-01' }],
])('since the last haematology visit: %s', (_, day, today, days) => {
  expect(daysBeforeVisit(on(day), ALL, today)).toEqual(days);
});
