import {
  calendarDays,
  describeComing,
  describeDoseState,
  describePlan,
  describePosition,
  doseAgenda,
  drawChart,
  dueDoses,
  laneTable,
  logLabel,
  numberRepeats,
  plateletChart,
  summaryCsv,
} from '../../src';
import { timelineRows, wholeTimeline } from '../../src/export/rows';
import { readCsv, requestOf, rowsOf } from '../summary/diary';
import { makeLog, makePlan, oneDay, regimen } from './support';

const TODAY = '2027-02-10';
const SPRING = { from: '2027-02-01', to: '2027-03-31' };
const FROM = ['2027-02-15', '2027-02-22', '2027-03-01', '2027-03-08'];

const course = ([dose, ...later]: number[], fields = {}) =>
  makePlan({
    dose,
    startDate: '2027-02-08',
    changes: later.map((amount, at) => regimen({ dose: amount, from: FROM[at] })),
    ...fields,
  });
const taper = (fields = {}) => course([60, 40, 20, 10, 5], { endDate: '2027-03-14', ...fields });

function requestFor(plan) {
  const request = requestOf({}, { range: SPRING });
  return { ...request, records: { ...request.records, plans: [plan] } };
}
const summaryRow = (plan) => rowsOf(requestFor(plan), 'Treatments in this range')[0];

describe('a plan that varies says so', () => {
  test.each([
    ['2026-12-30', 'Taper, 60 to 5 mg; at first 60 mg until 14 Feb 2027'],
    [TODAY, 'Taper, 60 to 5 mg; now 60 mg until 14 Feb'],
    ['2027-02-15', 'Taper, 60 to 5 mg; now 40 mg until 21 Feb'],
    ['2027-03-14', 'Taper, 60 to 5 mg; now 5 mg until 14 Mar'],
    ['2027-03-15', 'Taper, 60 to 5 mg'],
  ])('the taper on %s', (day, words) => expect(describePlan(taper(), day)).toBe(words));

  test('a taper that ended early claims no step that it never reached', () => {
    const plan = taper({ status: 'ended', endedAt: '2027-02-23T12:00:00Z' });
    expect(describePlan(plan, '2027-04-01')).toBe('Taper, 60 to 20 mg');
    expect(describePosition(plan, '2027-04-01')).toBe('ended on 20 mg daily at 08:00');
    expect(timelineRows([wholeTimeline(plan)])[0].rows.slice(2, 4)).toMatchObject([
      { Regimen: '20 mg daily at 08:00' },
      { Regimen: '10 mg daily at 08:00 (the plan ended before this)' },
    ]);
  });

  test.each([
    [{ dose: 50 }, '50 mg daily at 08:00'],
    [{ dose: 75 }, 'Amounts vary between 50 and 75 mg; now 75 mg daily at 08:00 since 15 Feb'],
    [{ dose: 25 }, 'Amounts vary between 25 and 50 mg; now 25 mg daily at 08:00 since 15 Feb'],
    [{ dose: 1, unit: 'g' }, 'Amounts vary; now 1 g daily at 08:00 since 15 Feb'],
    [{ times: ['08:00', '20:00'] }, 'Schedule varies; now 50 mg daily at 08:00 and 20:00 since 15 Feb'],
  ])('50 mg changed to %j', (change, words) => {
    const plan = course([50], { changes: [regimen({ ...change, from: FROM[0] })] });
    expect(describePlan(plan, '2027-03-01')).toBe(words);
  });

  test('the next change and the next pause are announced', () => {
    expect(describeComing(course([50]), TODAY)).toEqual([]);
    expect(describeComing(taper(), TODAY)).toEqual(['From 15 Feb: 40 mg daily at 08:00']);
    const paused = taper({ pauses: [{ from: '2027-02-12', until: '2027-02-16' }] });
    const resumes = 'Resumes 17 Feb: 40 mg daily at 08:00';
    expect(describePlan(paused, TODAY)).toBe('Taper, 60 to 5 mg; now 60 mg until 11 Feb');
    expect(describeComing(paused, TODAY)).toEqual(['Pauses from 12 Feb until 16 Feb', resumes]);
    expect(describePlan(paused, '2027-02-12')).toBe('Taper, 60 to 5 mg; now paused');
    expect(describeComing(paused, '2027-02-12')).toEqual([resumes]);
    expect(summaryRow(paused)[1]).toContain('15 Feb 2027: 40 mg daily at 08:00 (paused on this day)');
  });

  test('a pause that shifts the taper moves its dates, and one with no end leaves it a taper', () => {
    const shifted = taper({ pauses: [{ from: TODAY, until: '2027-02-16', shifts: true }] });
    expect(describeComing(shifted, TODAY)).toEqual(['Resumes 17 Feb: 60 mg daily at 08:00']);
    expect(describePlan(shifted, '2027-02-17')).toBe('Taper, 60 to 5 mg; now 60 mg until 21 Feb');
    const onHold = taper({ pauses: [{ from: TODAY, shifts: true }] });
    expect(describePlan(onHold, '2027-06-01')).toBe('Taper, 60 to 5 mg; now paused');
  });

  test('the CSV gives each amount its own dates', () => {
    const rows = readCsv(summaryCsv(requestFor(taper())));
    expect(rows.map(({ Amount, Until }) => `${Amount} ${Until.slice(5)}`).join()).toBe(
      '60 02-14,40 02-21,20 02-28,10 03-07,5 03-14',
    );
  });
});

describe('a treatment from before the diary', () => {
  const createdAt = '2027-04-01T09:00:00Z';

  test('is never "0 taken" in the summary', () => {
    expect(summaryRow(taper({ createdAt })).at(-1)).toBe('35 before this diary');
    const asNeeded = course([500], { scheduleType: 'asNeeded', times: [], createdAt });
    expect(rowsOf(requestFor(asNeeded), 'Current treatment')[0].at(-1)).toBe('Began before this diary');
    expect(summaryRow(taper({ createdAt: '2027-02-08T09:00:00Z' })).at(-1)).toBe('0 taken, 35 not logged');
  });

  test('is not called "not logged" on Today or in its rows', () => {
    const plan = taper({ createdAt: `${TODAY}T09:00:00Z` });
    expect(doseAgenda([plan], [], TODAY).earlier).toEqual([]);
    expect(doseAgenda([plan], [], '2027-02-11').earlier).toHaveLength(1);
    const [dose] = dueDoses(plan, [], oneDay('2027-02-09'), TODAY);
    expect(describeDoseState(plan, dose, TODAY)).toBe('Yesterday, 08:00 · before this diary');
  });

  test('has its own mark on the chart', () => {
    const plan = course([1], { unit: 'g/kg', scheduleType: 'oneOffInfusion', createdAt });
    const chart = plateletChart({ plans: [plan] }, { range: SPRING, today: '2027-04-10', reference: 30 });
    expect(drawChart(chart, 280).labels.map(({ text }) => text)).toContain('Before this diary');
    expect(laneTable(chart.lanes).rows).toEqual([['Prednisolone\n1 g/kg before this diary', '8 Feb 2027']]);
  });
});

test('the calendar keeps a day’s amounts apart, and a long name leaves a lane its unit', () => {
  const twice = course([1000], { times: ['08:00', '20:00'], amounts: [{ time: '20:00', dose: 500 }] });
  expect(calendarDays(twice, [], oneDay(TODAY), TODAY, TODAY)[0].amounts).toEqual([1000, 500]);
  const plan = taper({ medicationCode: undefined, customName: 'A very long name '.repeat(4) });
  const { labels } = drawChart(
    plateletChart({ plans: [plan] }, { range: SPRING, today: TODAY, reference: 30 }),
    280,
  );
  const name = labels.findIndex(({ text }) => text.startsWith('A very'));
  expect(labels.slice(name, name + 2).map(({ text }) => text)).toEqual([expect.stringMatching(/…$/), 'mg']);
});

test('no two logs of a dose have the same label', () => {
  const logs = [{}, { amount: 25, note: 'Half' }, {}].map((fields) => makeLog(TODAY, '08:00', fields));
  expect(numberRepeats(logs.map((log) => logLabel(log, taper(), TODAY)))).toEqual([
    'Taken today at 08:00 · Prednisolone 50 mg (1 of 2)',
    'Taken today at 08:00 · Prednisolone 25 mg · Half',
    'Taken today at 08:00 · Prednisolone 50 mg (2 of 2)',
  ]);
});
