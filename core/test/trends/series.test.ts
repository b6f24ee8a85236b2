import { kindColors, KIND_LOOKS } from '../../src/entries';
import { addDays, daysIn } from '../../src/time';
import {
  activityChart,
  drawChart,
  hasEntries,
  rangeOfSpan,
  skinChart,
  symptomChart,
  wellbeingChart,
} from '../../src/trends';
import { watchedChild } from '../diaries';
import { TODAY } from '../diaries/sample';

const WIDTH = 324;
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const bruise = (day, count, size = 'small') => ({
  occurredAt: `${day}T23:30:00-05:00`,
  count,
  size,
  areas: [],
});
const spots = (day, extent) => ({ occurredAt: `${day}T09:00:00Z`, extent, areas: [] });
const clear = (date, endDate?) => ({ type: 'clearDay', date, endDate });
const rated = (date, fatigue = 5) => ({ date, fatigue, mood: 3 });
const shapes = (chart, isWanted) =>
  drawChart(chart, WIDTH)
    .paths.filter(isWanted)
    .flatMap(({ d }) => d.match(/M[^M]*/g));

test('no two kinds share a colour or a shape', () => {
  const outlines = Object.values(KIND_LOOKS).map(({ shape }) => shape);
  for (const looks of [outlines, Object.values(kindColors('dark')), Object.values(kindColors('light'))])
    expect([...new Set(looks)]).toEqual(looks);
});

describe('bruises and petechiae', () => {
  test('the child’s bruises fall from 24 large to 2 small, and then days are clear', () => {
    const { panels, table } = skinChart(watchedChild().records, rangeOfSpan('threeMonths', TODAY));
    const numbers = panels[0].points.map(({ value }) => value);
    expect(numbers).toEqual([...numbers].sort((a, b) => b - a));
    expect([0, 35, 41].map((row) => table.rows[row].slice(1))).toEqual([
      ['24 (largest: large)', 'Widespread', ''],
      ['2 (largest: small)', '', ''],
      ['', '', 'Yes'],
    ]);
  });

  test('a day adds up its bruises, and keeps the largest size and the widest extent', () => {
    const bruises = [bruise('2027-03-02', 3, 'large'), bruise('2027-03-02', 2)];
    const petechiae = [spots('2027-03-02', 'moderate'), spots('2027-03-02', 'few')];
    expect(skinChart({ bruises, petechiae }, MARCH).table.rows).toEqual([
      ['2 Mar 2027', '5 in 2 entries (largest: large)', 'Moderate', ''],
    ]);
  });

  test('a clear day has a ring, a day with no entry has nothing, and an entry outweighs the mark', () => {
    const events = [clear('2027-02-20', '2027-03-03'), { type: 'injury', date: '2027-03-20' }];
    const chart = skinChart({ bruises: [bruise('2027-03-02', 1)], events }, MARCH);
    expect(chart.panels[0].points.map(({ isClear }) => !!isClear)).toEqual([true, false, true]);
    const ringsWithKey = shapes(chart, ({ ink, strokeWidth }) => ink === 'text' && strokeWidth);
    expect(ringsWithKey).toHaveLength(3);
  });

  test('clear days alone make a chart, but not from outside the range', () => {
    expect(hasEntries(skinChart({ bruises: [], events: [clear('2027-03-09')] }, MARCH))).toBe(true);
    expect(hasEntries(skinChart({ bruises: [], events: [clear('2027-02-09')] }, MARCH))).toBe(false);
  });

  test('over a year, a week shows its highest day and says so', () => {
    const bruises = [bruise('2027-03-02', 4), bruise('2027-03-07', 9)];
    const chart = skinChart({ bruises, events: [clear('2027-03-03', '2027-03-04')] }, YEAR);
    expect(chart.panels[0].label).toBe('Bruises, weekly peak');
    expect(chart.table.rows).toEqual([['1 Mar 2027', '9 in a day (largest: small)', '', '2 days']]);
  });
});

describe('fatigue', () => {
  const fatigueOnly = (days, range) => {
    const chart = wellbeingChart(days, range);
    return { ...chart, panels: chart.panels.slice(0, 1) };
  };
  const isSolid = ({ ink, strokeWidth, dash }) => ink === 'wellbeing' && strokeWidth && !dash;

  test('logged on half the days, it is one line', () => {
    const days = daysIn(MARCH).filter((_, index) => index % 4 < 2);
    expect(
      shapes(
        fatigueOnly(
          days.map((day) => rated(day)),
          MARCH,
        ),
        isSolid,
      ),
    ).toHaveLength(1);
  });

  test('two entries months apart keep their own days, and are joined only by dots', () => {
    const chart = fatigueOnly([rated('2027-03-03'), rated('2027-09-09')], YEAR);
    expect(chart.table.rows.map(([date]) => date)).toEqual(['3 Mar 2027', '9 Sep 2027']);
    expect(shapes(chart, isSolid)).toEqual([]);
    expect(shapes(chart, ({ dash }) => dash)).toHaveLength(1);
  });

  test('over a year, a week averages only its recorded days, and every day is still to be had', () => {
    const days = daysIn(MARCH).flatMap((day, index) => (index % 3 ? [] : rated(day, index % 10)));
    expect(wellbeingChart(days, YEAR).table.rows[0]).toEqual(['1 Mar 2027', '3 of 10 (0 to 6)', '3 of 5']);
    expect(wellbeingChart(days, YEAR, { period: 'day' }).table.rows).toHaveLength(days.length);
  });
});

test.each([14, 140, 800, 3653, 36_500])(
  'with an entry on each of %i days, a panel has fewer shapes than the chart has points of width',
  (length) => {
    const range = { from: addDays(MARCH.to, 1 - length), to: MARCH.to };
    const days = daysIn(range);
    const bruises = days.map((day) => bruise(day, 2));
    for (const chart of [
      skinChart({ bruises }, range),
      symptomChart({ bruises }, range),
      wellbeingChart(
        days.map((day) => rated(day)),
        range,
      ),
      activityChart(
        days.map((date) => ({ date, steps: 900 })),
        range,
      ),
    ]) {
      const drawn = shapes({ ...chart, panels: chart.panels.slice(0, 1) }, ({ ink }) => ink !== 'grid');
      expect(drawn.length).toBeLessThan(WIDTH);
      expect(drawn.join()).not.toMatch(/NaN|Infinity|^$/);
    }
  },
);
