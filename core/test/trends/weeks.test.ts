import dayjs from 'dayjs';
import isoWeekPlugin from 'dayjs/plugin/isoWeek';
import fc from 'fast-check';
import { addDays } from '../../src/time';
import { rangeOfSpan, rangeSince, stepsBackTo, symptomChart, weekStart, wholeWeeks } from '../../src/trends';

dayjs.extend(isoWeekPlugin);

const at = (...instants) => instants.map((occurredAt) => ({ occurredAt }));

test('ISO weeks agree with dayjs', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 20_000 }), (offset) => {
      const day = dayjs(`${addDays('1996-01-01', offset)}T12:00`);
      expect(weekStart(day.format('YYYY-MM-DD'))).toBe(day.startOf('isoWeek').format('YYYY-MM-DD'));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('entries count in the ISO week of their own day, across the new year and in any zone', () => {
  const bruises = at(
    '2026-12-28T00:00:00+13:00',
    '2027-01-01T12:00:00Z',
    '2027-01-03T23:30:00-05:00',
    '2027-01-04T06:00:00+13:00',
  );
  const chart = symptomChart(
    { bruises, bleeds: at('2027-01-04T00:10:00+05:45') },
    { from: '2026-12-28', to: '2027-01-04' },
  );
  expect(chart.table).toEqual({
    columns: ['Week from', 'Bruise entries', 'Bleed entries'],
    rows: [
      ['28 Dec 2026', '3', '0'],
      ['4 Jan 2027', '1', '1'],
    ],
  });
});

test('days outside the range count only when it is widened to whole weeks', () => {
  const bleeds = at('2026-12-28T09:00:00Z', '2026-12-31T09:00:00Z');
  const range = { from: '2026-12-30', to: '2027-01-02' };
  expect(symptomChart({ bleeds }, range).table.rows[0][1]).toBe('1');
  expect(symptomChart({ bleeds }, wholeWeeks(range)).table.rows[0][1]).toBe('2');
});

test.each([
  ['twoWeeks', '2027-01-06', '2026-12-24'],
  ['threeMonths', '2027-01-06', '2026-10-07'],
  ['threeMonths', '2027-05-31', '2027-03-01'],
  ['twelveMonths', '2028-02-29', '2027-03-01'],
] as const)('%s up to %s begin on %s', (span, today, from) => {
  expect(rangeOfSpan(span, today)).toEqual({ from, to: today });
});

test('stepping back leaves out no day and repeats none, and every day has its step', () => {
  const spans = fc.constantFrom(...(['twoWeeks', 'threeMonths', 'twelveMonths'] as const));
  fc.assert(
    fc.property(spans, fc.nat(1500), fc.nat(40), (span, offset, steps) => {
      const today = addDays('2027-01-01', offset);
      const { from, to } = rangeOfSpan(span, today, steps);
      expect(addDays(rangeOfSpan(span, today, steps + 1).to, 1)).toBe(from);
      expect([from, to].map((day) => stepsBackTo(day, span, today))).toEqual([steps, steps]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('All runs from the first day, and is two weeks in a new diary', () => {
  expect(rangeSince('2020-11-03', '2027-01-06')).toEqual({ from: '2020-11-03', to: '2027-01-06' });
  expect(rangeSince('2027-01-06', '2027-01-06')).toEqual({ from: '2026-12-24', to: '2027-01-06' });
});
