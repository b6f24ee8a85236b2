import dayjs from 'dayjs';
import isoWeekPlugin from 'dayjs/plugin/isoWeek';
import fc from 'fast-check';
import { addDays } from '../../src/time';
import { isoWeek, rangeOfSpan, symptomChart, wholeWeeks } from '../../src/trends';

dayjs.extend(isoWeekPlugin);

const at = (...instants) => instants.map((occurredAt) => ({ occurredAt }));

test('2026-12-28 to 2027-01-03 is week 53 of 2026, and 2027-01-04 begins week 1', () => {
  expect(['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'].map(isoWeek)).toEqual([
    '2026-W52',
    '2026-W53',
    '2026-W53',
    '2027-W01',
  ]);
});

test('week numbers agree with dayjs', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 20_000 }), (offset) => {
      const day = dayjs(`${addDays('1996-01-01', offset)}T12:00`);
      expect(isoWeek(day.format('YYYY-MM-DD'))).toBe(
        `${day.isoWeekYear()}-W${String(day.isoWeek()).padStart(2, '0')}`,
      );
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
    columns: ['Week from', 'Bruises', 'Bleeds'],
    rows: [
      ['28 Dec 2026 (W53)', '3', '0'],
      ['4 Jan 2027 (W01)', '1', '1'],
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
