import fc from 'fast-check';
import { addDays } from '../../src/time';
import { drawChart, plateletChart } from '../../src/trends';
import { textWidth } from '../../src/trends/shapes';
import { count, diaryOf, MARCH } from '../summary/diary';

const chartOf = (records, options = {}) =>
  plateletChart(records, { range: MARCH, today: MARCH.to, reference: 30, ...options });
const everyOtherDay = (values) => values.map((value, at) => count(addDays(MARCH.from, at * 2), value));
const wordsOn = ({ labels }) => labels.map(({ text }) => text);
const startsOf = (d) => [...d.matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
const dotsOf = ({ paths }) =>
  startsOf(paths.find(({ ink, strokeWidth }) => ink === 'platelets' && !strokeWidth).d);

describe('the scale', () => {
  const platelets = everyOtherDay([8, 31, 12, 19, 25, 780, 14, 22, 9, 28, 17, 20]);

  test('keeps low counts apart beside one of 780, and says that it is a log scale', () => {
    const drawing = drawChart(chartOf({ platelets }), 324);
    const [eight, thirtyOne] = dotsOf(drawing);
    expect(eight.y - thirtyOne.y).toBeGreaterThan(35);
    expect(wordsOn(drawing)).toContain('×10⁹/L, log scale above 10');
  });

  test('is linear when asked, or when the counts lie close', () => {
    expect(wordsOn(drawChart(chartOf({ platelets }, { scale: 'linear' }), 324))).toContain('×10⁹/L');
    expect(chartOf({ platelets: everyOtherDay([6, 11, 38]) }).panels[0].scale).toBe('linear');
  });
});

test('the lowest and the latest are always labelled, inside the drawing and clear of all other words', () => {
  const values = fc.oneof(fc.nat(12), fc.nat(2000));
  const readings = fc.array(fc.tuple(fc.nat(364), values), { minLength: 2, maxLength: 60 });
  const looks = fc.record({ scale: fc.constantFrom('linear', 'log'), overview: fc.boolean() });
  const range = { from: addDays(MARCH.to, -364), to: MARCH.to };
  const leftOf = ({ x, text, anchor }) => x - textWidth(text) * { start: 0, middle: 0.5, end: 1 }[anchor];
  const rightOf = (label) => leftOf(label) + textWidth(label.text);
  fc.assert(
    fc.property(readings, looks, fc.integer({ min: 250, max: 740 }), (pairs, look, width) => {
      const platelets = pairs
        .sort(([a], [b]) => a - b)
        .map(([day, value]) => count(addDays(range.from, day), value));
      const { labels } = drawChart(chartOf({ platelets }, { range, ...look }), width);
      for (const text of [`Lowest ${Math.min(...pairs.map(([, value]) => value))}`, `${pairs.at(-1)[1]}`]) {
        const label = labels.find((each) => each.strong && each.text === text);
        const meets = (other) =>
          leftOf(other) < rightOf(label) && leftOf(label) < rightOf(other) && Math.abs(other.y - label.y) < 9;
        expect(labels.filter(meets)).toEqual([label]);
        expect(rightOf(label)).toBeLessThanOrEqual(width);
      }
    }),
    { seed: 15, numRuns: 300 },
  );
});

test('two equal counts of one day have a dot and a row each', () => {
  const chart = chartOf({ platelets: [count('2027-03-10', 12), count('2027-03-10', 12)] });
  const [first, second] = dotsOf(drawChart(chart, 324));
  expect(second.x - first.x).toBeGreaterThan(5);
  expect(new Set(chart.rowsAt).size).toBe(2);
});

test('the line stops at a long gap', () => {
  const platelets = ['2026-05-01', '2026-05-08', '2027-03-01', '2027-03-08'].map((day) => count(day, 40));
  const drawing = drawChart(chartOf({ platelets }, { range: { from: '2026-04-01', to: MARCH.to } }), 324);
  const line = drawing.paths.find(({ ink, strokeWidth }) => ink === 'platelets' && strokeWidth);
  expect(line.d.replace(/[^ML]/g, '')).toBe('MLML');
  expect(wordsOn(drawing)).toContain('No count for over 6 weeks');
});

test('ten years of daily counts are thinned to the width, and keep every dip', () => {
  const range = { from: addDays(MARCH.to, -3649), to: MARCH.to };
  const platelets = Array.from({ length: 3650 }, (_, day) =>
    count(addDays(range.from, day), day % 100 === 50 ? 4 : 60 + (day % 17)),
  );
  const dots = dotsOf(drawChart(chartOf({ platelets }, { range }), 324));
  const floor = Math.max(...dots.map(({ y }) => y));
  expect(dots.length).toBeLessThan(3 * 324);
  expect(dots.filter(({ y }) => y === floor)).toHaveLength(36);
});

describe('bleeds and events', () => {
  const chart = chartOf(
    diaryOf({
      platelets: [count('2027-03-03', 9)],
      bleeds: [
        {
          occurredAt: '2027-02-26T08:00:00Z',
          type: 'menstrualHeavy',
          severity: 'moderate',
          lastDay: '2027-03-06',
        },
        { occurredAt: '2027-03-25T08:00:00Z', type: 'nose', severity: 'mild', durationMin: 20 },
      ],
      events: [
        { type: 'splenectomy', date: '2027-03' },
        { type: 'clearDay', date: '2027-03-28' },
      ],
    }),
  );

  test('are read out with the counts of their days, and have rows of their own', () => {
    const period = 'Bleed: Heavy period · Moderate · 9 days';
    expect(chart.table.rows.map((cells, row) => [...cells, ...chart.table.details(row)])).toEqual([
      ['26 Feb 2027', '', period],
      ['3 Mar 2027', '9 ×10⁹/L', period, 'Splenectomy (March 2027)'],
      ['March 2027', '', 'Splenectomy (March 2027)'],
      [
        '25 Mar 2027',
        '',
        'Bleed: Nose · Mild · 20 min',
        'Splenectomy (March 2027)',
        'Last count 9, on 3 Mar 2027',
      ],
    ]);
  });

  test('are drawn with their lengths, and a month covers the whole month', () => {
    const drawing = drawChart(chart, 740);
    expect(wordsOn(drawing)).toEqual(expect.arrayContaining(['9 days', '20 min', 'Splenectomy']));
    expect(drawing.paths.find(({ ink }) => ink === 'events').d).toMatch(/^M34 \S+h702v/);
  });
});
