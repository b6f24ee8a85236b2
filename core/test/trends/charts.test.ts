import fc from 'fast-check';
import { addDays } from '../../src/time';
import { activityChart, drawChart, nearestRow, plateletChart } from '../../src/trends';
import { count, MARCH, plan } from '../summary/diary';

const WIDTH = 348;
const platelets = (readings, plans = [], range = MARCH) =>
  plateletChart({ platelets: readings, plans }, { range, today: range.to, reference: 30 });
const lineOf = (drawing) =>
  drawing.paths.find(({ ink, strokeWidth }) => ink === 'platelets' && strokeWidth)?.d;
const shapesOf = (drawing, wanted) =>
  drawing.paths
    .filter(({ ink, strokeWidth }) => ink === wanted && !strokeWidth)
    .flatMap(({ d }) => d.match(/M[^M]*/g));

describe('geometry', () => {
  test('one point is a dot with no line', () => {
    const drawing = drawChart(platelets([count('2027-03-10T09:00:00Z', 25)]), WIDTH);
    expect(lineOf(drawing)).toBeUndefined();
    expect(shapesOf(drawing, 'platelets')).toHaveLength(1);
  });

  test('counts sit on a true time axis, and a tap finds the nearest', () => {
    const readings = ['30', '02', '03'].map((day) => count(`2027-03-${day}T12:00:00Z`, +day));
    const drawing = drawChart(platelets(readings), WIDTH);
    expect(drawing.rowsX.map(Math.round)).toEqual([49, 59, 324]);
    expect([0, 57, 190, 200].map((x) => nearestRow(drawing, x))).toEqual([0, 1, 1, 2]);
  });

  test('a count at the reference value lies on the reference line', () => {
    const drawing = drawChart(
      platelets([count('2027-03-02T12:00:00Z', 30), count('2027-03-09T12:00:00Z', 412)]),
      WIDTH,
    );
    const yOf = (d) => d.match(/^M\S+ ([\d.]+)/)[1];
    expect(yOf(lineOf(drawing))).toBe(yOf(drawing.paths.find(({ dash }) => dash).d));
  });

  test('a treatment begins where its first day does on the platelet axis', () => {
    const plans = [plan({ startDate: '2027-03-11' })];
    const { paths, rowsX } = drawChart(platelets([count('2027-03-11T00:00:00Z', 9)], plans), WIDTH);
    expect(paths.find(({ ink }) => ink === 'doses').d).toMatch(new RegExp(`^M${rowsX[0]} `));
  });

  test('unknown active minutes are a gap, not a zero', () => {
    const chart = activityChart(
      [
        { date: '2027-03-01', steps: 12480 },
        { date: '2027-03-02', steps: 0, activeMinutes: 0 },
      ],
      MARCH,
    );
    expect(chart.panels.map(({ points }) => points.length)).toEqual([2, 1]);
    expect(chart.table.rows.map((row) => row.slice(1, 3))).toEqual([
      ['12,480', ''],
      ['0', '0'],
    ]);
  });

  test('any range and any counts give a handful of shapes, all inside the drawing', () => {
    const readings = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 0, max: 2000 })), {
      maxLength: 400,
      size: 'max',
    });
    const lengths = fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 46_000 }));
    fc.assert(
      fc.property(lengths, readings, fc.integer({ min: 250, max: 740 }), (days, pairs, width) => {
        const range = { from: addDays('2027-03-31', 1 - days), to: '2027-03-31' };
        const counts = pairs.map(([day, value]) =>
          count(`${addDays(range.from, day % days)}T23:59:00Z`, value),
        );
        const { paths, labels, height, rowsX } = drawChart(platelets(counts, [], range), width);
        expect(paths.length).toBeLessThan(10);
        expect(labels.length).toBeLessThan(65);
        expect(paths.map(({ d }) => d).join()).not.toMatch(/NaN|Infinity/);
        expect(labels.filter(({ x, y }) => !(x >= 0 && x <= width && y > 0 && y <= height))).toEqual([]);
        expect(rowsX.filter((x) => !(x >= 0 && x <= width))).toEqual([]);
      }),
      { seed: 2, numRuns: 150 },
    );
  });
});
