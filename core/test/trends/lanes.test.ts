import { dosesAtCounts, drawChart, laneTable, plateletChart, withDosesBefore } from '../../src/trends';
import { sixYears, TODAY } from '../diaries';
import { count, daily, diaryOf, MARCH, plan, taken } from '../summary/diary';

function chartOf(given, options = {}) {
  const records = diaryOf(given);
  const doses = [...records.doses, ...records.doses];
  return plateletChart(
    { ...records, doses },
    { range: MARCH, today: '2027-04-10', reference: 30, ...options },
  );
}
const rowsOf = (given) =>
  laneTable(chartOf(given).lanes).rows.map(
    ([what, when]) => `${what.split('\n')[1]}: ${when.replaceAll(' Mar 2027', '')}`,
  );
const wordsOn = (chart, width = 348) => drawChart(chart, width).labels.map(({ text }) => text);
const notTaken = (day, status, fields = {}) => taken(day, undefined, { status, unit: undefined, ...fields });
const WEEKLY = plan({ scheduleType: 'weekly', dose: undefined });

describe('steps', () => {
  test('with no logs, a change is a new planned step and a pause is a gap', () => {
    const changes = [{ ...daily(25), from: '2027-03-20' }];
    const pauses = [{ from: '2027-03-10', until: '2027-03-12' }];
    expect(rowsOf({ plans: [plan({ startDate: '2026-05-01', changes, pauses })] })).toEqual([
      '50 mg planned: 1 to 9',
      '50 mg planned: 13 to 19',
      '25 mg planned: 20 to 31',
    ]);
  });

  test('a weekly amount set on the day stands until the next dose, and a missed week is a gap', () => {
    const doses = [
      taken('2027-03-01', 250),
      taken('2027-03-08', 250),
      notTaken('2027-03-15', 'missed'),
      taken('2027-03-22', 375),
      taken('2027-03-29', 300),
    ];
    expect(rowsOf({ plans: [WEEKLY], doses })).toEqual([
      '250 mg taken: 1 to 14',
      'Dose missed: 15',
      '375 mg taken: 22 to 28',
      '300 mg taken: 29 to 31',
    ]);
    expect(wordsOn(chartOf({ plans: [WEEKLY], doses }))).toEqual(
      expect.arrayContaining(['Eltrombopag, mg', '250', '375', '300', 'Missed']),
    );
  });

  test('the amount taken wins over the plan’s, in whatever order the logs come', () => {
    const doses = [taken('2027-03-03', 25), taken('2027-03-01', 50), taken('2027-03-02', 50)];
    expect(rowsOf({ plans: [plan({ endDate: '2027-03-05' })], doses })).toEqual([
      '50 mg taken: 1 to 2',
      '25 mg taken: 3',
      '50 mg planned: 4 to 5',
    ]);
  });

  test('one missed dose of two in a day does not break the step', () => {
    const evening = { scheduledTime: '20:00' };
    const doses = [
      taken('2027-03-01', 50),
      notTaken('2027-03-02', 'missed'),
      taken('2027-03-02', 50, evening),
    ];
    expect(rowsOf({ plans: [plan({ times: ['08:00', '20:00'], endDate: '2027-03-02' })], doses })).toEqual([
      '50 mg taken: 1 to 2',
      'Dose missed: 2',
    ]);
  });

  test('a weekly dose from before the range reaches into it', () => {
    const plans = [{ ...WEEKLY, startDate: '2027-02-26', endDate: '2027-03-04' }];
    expect(rowsOf({ plans, doses: [taken('2027-02-26', 250)] })).toEqual(['250 mg taken: 1 to 4']);
  });

  test('the logs are read from far enough back for a dose given every 12 weeks', () => {
    const { plans } = diaryOf({ plans: [plan({ scheduleType: 'everyNDays', intervalDays: 84 })] });
    expect(withDosesBefore(MARCH, plans).from).toBe('2026-12-07');
  });

  test('every romiplostim dose of the six-year diary lies on a step of its own amount', () => {
    const { records } = sixYears();
    const { lanes } = plateletChart(records, {
      range: { from: '2020-11-01', to: TODAY },
      today: TODAY,
      reference: 30,
    });
    const { bars } = lanes.find(({ label }) => label === 'Romiplostim');
    const given = records.doses.filter(({ status }) => status === 'taken');
    const stepOf = ({ at }) => bars.find(({ from, to }) => from <= at.slice(0, 10) && at.slice(0, 10) <= to);
    expect(given.length).toBeGreaterThan(45);
    expect(given.map(stepOf)).toMatchObject(given.map(({ amount }) => ({ state: 'taken', amount })));
  });
});

describe('marks', () => {
  test('as-needed doses are marks, and only when taken', () => {
    const unscheduled = { scheduledDate: undefined, scheduledTime: undefined };
    const doses = [taken('2027-03-04', 500, unscheduled), taken('2027-04-01', 500, unscheduled)];
    expect(chartOf({ plans: [plan({ scheduleType: 'asNeeded', times: [] })], doses }).lanes).toMatchObject([
      { bars: [], marks: [{ day: '2027-03-04', state: 'taken', label: '500 mg' }] },
    ]);
  });

  test('an infusion is marked on the day it was given, or else on the day it was due', () => {
    const plans = [plan({ form: 'infusion', scheduleType: 'weekly', endDate: '2027-03-22' })];
    const doses = [
      taken('2027-03-01', 700, { at: '2027-03-02T10:00:00Z' }),
      notTaken('2027-03-15', 'skipped'),
      notTaken('2027-03-22', 'missed', { at: '2027-04-02T10:00:00Z' }),
    ];
    expect(rowsOf({ plans, doses })).toEqual([
      '700 mg taken: 2',
      '50 mg not logged: 8',
      'Dose skipped: 15',
      'Dose missed: 22',
    ]);
    expect(wordsOn(chartOf({ plans, doses }))).toEqual(
      expect.arrayContaining(['Missed', 'Skipped', 'Not logged']),
    );
  });

  test('infusions of different amounts each show theirs', () => {
    const plans = [plan({ form: 'infusion', scheduleType: 'weekly', endDate: '2027-03-08' })];
    const doses = [taken('2027-03-01', 700), taken('2027-03-08', 650)];
    expect(wordsOn(chartOf({ plans, doses }))).toEqual(expect.arrayContaining(['700 mg', '650 mg']));
  });

  test('a one-off infusion given on a later day than planned is still marked', () => {
    const oneOff = plan({ scheduleType: 'oneOffInfusion', startDate: '2027-02-28' });
    const doses = [taken('2027-02-28', 70, { at: '2027-03-01T10:00:00Z' })];
    expect(rowsOf({ plans: [oneOff], doses })).toEqual(['70 mg taken: 1']);
  });
});

describe('lanes', () => {
  test('courses of one medicine share a lane unless they overlap', () => {
    const course = (id, startDate, endDate) => plan({ id, startDate, endDate });
    const plans = [
      course('a', '2027-03-01', '2027-03-05'),
      course('b', '2027-03-10', '2027-03-20'),
      course('c', '2027-03-15', '2027-03-25'),
    ];
    expect(chartOf({ plans }).lanes.map(({ bars }) => bars.length)).toEqual([2, 1]);
  });

  test('a past treatment keeps its dates as they were given', () => {
    expect(rowsOf({ pastTreatments: [{ customName: 'Rituximab', date: '2027', doseCount: 4 }] })).toEqual([
      '4 doses: 2027',
    ]);
  });

  const withOmeprazole = {
    platelets: [count('2027-03-10', 40)],
    plans: [
      plan({ id: 'a', customName: undefined, medicationCode: 'omeprazole-oral' }),
      plan({ endDate: '2027-03-20' }),
    ],
  };

  test('a cap leaves out a supportive medicine first, and says so', () => {
    const chart = chartOf(withOmeprazole, { mostLanes: 1 });
    expect(chart.lanes.map(({ label }) => label)).toEqual(['Eltrombopag']);
    expect(wordsOn(chart)).toContain('Not drawn: Omeprazole');
  });

  test('a hidden medicine leaves the lanes and the readout, and can still be chosen', () => {
    const { medicines } = chartOf(withOmeprazole);
    const chart = chartOf(withOmeprazole, { hiddenLanes: [medicines[0].id] });
    expect(wordsOn(chart).join()).not.toContain('Omeprazole');
    expect(chart.table.details(0)).toEqual(['Eltrombopag 50 mg planned']);
    expect(chart.medicines).toEqual(medicines);
  });
});

describe('the doses at the time of a count', () => {
  const at = (when, given) => dosesAtCounts(diaryOf(given))(when).map(({ detail }) => detail);

  test('are those before it, and not the one that was set from it', () => {
    const given = { plans: [WEEKLY], doses: [taken('2027-03-01', 250), taken('2027-03-08', 375)] };
    expect(at('2027-03-01', given)).toEqual([]);
    expect(at('2027-03-08', given)).toEqual(['250 mg, 7 days before']);
    expect(at('2027-03-08T07:00:00Z', given)).toEqual(['250 mg, 7 days before']);
    expect(at('2027-03-08T15:00:00Z', given)).toEqual(['375 mg, the same day']);
  });

  test('follow the plan once logging has stopped, and say so', () => {
    const plans = [
      plan({ changes: [{ ...daily(25), from: '2027-03-05' }], pauses: [{ from: '2027-04-05' }] }),
    ];
    const given = { plans, doses: [taken('2027-03-01', 50)] };
    expect(at('2027-03-02', given)).toEqual(['50 mg']);
    expect(at('2027-03-10', given)).toEqual(['25 mg planned']);
    expect(at('2027-04-06', given)).toEqual(['paused']);
  });

  test('leave out an ended course after four weeks', () => {
    const given = { plans: [plan({ endDate: '2027-03-01' })], doses: [taken('2027-03-01', 50)] };
    expect(at('2027-03-29', given)).toEqual(['50 mg, 28 days before']);
    expect(at('2027-03-30', given)).toEqual([]);
  });
});
