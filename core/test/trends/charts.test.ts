import fc from 'fast-check';
import { addDays } from '../../src/time';
import {
  activityChart,
  drawChart,
  laneTable,
  nearestRow,
  plateletChart,
  treatmentLanes,
  wellbeingChart,
} from '../../src/trends';
import { count, daily, diaryOf, MARCH, plan, taken } from '../summary/diary';

const WIDTH = 348;
const platelets = (readings, lanes = [], range = MARCH) => plateletChart(readings, 30, lanes, range);
const lineOf = (drawing) => drawing.paths.find(({ ink, strokeWidth }) => ink === 'data' && strokeWidth)?.d;
const shapesOf = (drawing, wanted) =>
  drawing.paths
    .filter(({ ink, strokeWidth }) => ink === wanted && !strokeWidth)
    .flatMap(({ d }) => d.match(/M[^M]*/g));

function lanesOf(given) {
  const { plans, doses } = diaryOf(given);
  return treatmentLanes(plans, [...doses, ...doses], MARCH, '2027-04-10');
}

describe('geometry', () => {
  test('one point is a dot with no line', () => {
    const drawing = drawChart(platelets([count('2027-03-10T09:00:00Z', 25)]), WIDTH);
    expect(lineOf(drawing)).toBeUndefined();
    expect(shapesOf(drawing, 'data')).toHaveLength(1);
  });

  test('counts sit on a true time axis, and a tap finds the nearest', () => {
    const readings = ['30', '02', '03'].map((day) => count(`2027-03-${day}T12:00:00Z`, +day));
    const drawing = drawChart(platelets(readings), WIDTH);
    expect(drawing.rowsX).toEqual([49, 59, 329]);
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

  test('a treatment bar begins where its first day does on the platelet axis', () => {
    const lanes = lanesOf({ plans: [plan({ startDate: '2027-03-11' })] });
    const drawing = drawChart(platelets([count('2027-03-11T00:00:00Z', 9)], lanes), WIDTH);
    const cornerRadius = 3;
    expect(shapesOf(drawing, 'period')[0]).toMatch(new RegExp(`^M${drawing.rowsX[0] + cornerRadius} `));
  });

  test('a day without an entry breaks the line', () => {
    const days = ['01', '02', '04', '06', '07'].map((day) => ({
      date: `2027-03-${day}`,
      fatigue: 5,
      mood: 3,
    }));
    expect(lineOf(drawChart(wellbeingChart(days, MARCH), WIDTH)).replace(/[^ML]/g, '')).toBe('MLML');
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
        expect(paths.length).toBeLessThan(8);
        expect(labels.length).toBeLessThan(65);
        expect(paths.map(({ d }) => d).join()).not.toMatch(/NaN|Infinity/);
        expect(labels.filter(({ x, y }) => !(x >= 0 && x <= width && y > 0 && y <= height))).toEqual([]);
        expect(rowsX.filter((x) => !(x >= 0 && x <= width))).toEqual([]);
      }),
      { seed: 2, numRuns: 150 },
    );
  });
});

describe('treatment lanes', () => {
  test('a change is a new bar and a pause is a gap', () => {
    const changes = [{ ...daily(25), from: '2027-03-20' }];
    const pauses = [{ from: '2027-03-10', until: '2027-03-12' }];
    expect(laneTable(lanesOf({ plans: [plan({ startDate: '2026-05-01', changes, pauses })] })).rows).toEqual([
      ['Eltrombopag\n50 mg', '1 Mar 2027 to 9 Mar 2027'],
      ['Eltrombopag\n50 mg', '13 Mar 2027 to 19 Mar 2027'],
      ['Eltrombopag\n25 mg', '20 Mar 2027 to 31 Mar 2027'],
    ]);
  });

  test('as-needed doses are marks, and only when taken', () => {
    const unscheduled = { scheduledDate: undefined, scheduledTime: undefined };
    const doses = [taken('2027-03-04', 500, unscheduled), taken('2027-04-01', 500, unscheduled)];
    expect(lanesOf({ plans: [plan({ scheduleType: 'asNeeded', times: [] })], doses })).toEqual([
      { label: 'Eltrombopag', bars: [], marks: [{ day: '2027-03-04', state: 'taken', label: '500 mg' }] },
    ]);
  });

  test('an infusion is marked on the day it was given, openly if it has no log, and not at all if skipped', () => {
    const infusions = plan({ form: 'infusion', scheduleType: 'weekly', endDate: '2027-03-15' });
    const doses = [
      taken('2027-03-01', 700, { at: '2027-03-02T10:00:00Z' }),
      taken('2027-03-15', undefined, { status: 'skipped', unit: undefined }),
    ];
    const [{ bars, marks }] = lanesOf({ plans: [infusions], doses });
    expect(bars).toEqual([]);
    expect(marks.map(({ day, state }) => [day, state])).toEqual([
      ['2027-03-02', 'taken'],
      ['2027-03-08', 'notLogged'],
    ]);
  });

  test('a one-off infusion given on a later day than planned is still marked', () => {
    const oneOff = plan({ scheduleType: 'oneOffInfusion', startDate: '2027-02-28' });
    const doses = [taken('2027-02-28', 70, { at: '2027-03-01T10:00:00Z' })];
    expect(lanesOf({ plans: [oneOff], doses })[0].marks).toMatchObject([
      { day: '2027-03-01', state: 'taken' },
    ]);
  });

  test('courses of one medicine share a lane unless they overlap', () => {
    const course = (id, startDate, endDate) => plan({ id, startDate, endDate });
    const plans = [
      course('a', '2027-03-01', '2027-03-05'),
      course('b', '2027-03-10', '2027-03-20'),
      course('c', '2027-03-15', '2027-03-25'),
    ];
    expect(lanesOf({ plans }).map(({ bars }) => bars.length)).toEqual([2, 1]);
  });
});
