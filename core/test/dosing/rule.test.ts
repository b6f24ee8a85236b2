import {
  ALL_DAYS,
  answerableDoses,
  calendarDays,
  countDoses,
  describeDoseLog,
  describePlanDates,
  describeRegimen,
  doseAgenda,
  dueDoses,
  earlierUnlogged,
  endPlanNow,
  extraLogs,
  localMoment,
  nearerEarlierDose,
  nextDoses,
  planStatus,
  treatmentPeriods,
} from '../../src';
import { daysOf, dosesOf, extraLog, JUNE, makeLog, makePlan, oneDay, regimen, valid } from './support';

const TODAY = '2026-06-10';
const named = (doses) => doses.map(({ date, time }) => `${date.slice(5)} ${time}`);

describe('due doses', () => {
  test('with no log a dose is not logged before today, due today and upcoming after', () => {
    expect(dueDoses(makePlan(), [], { from: '2026-06-09', to: '2026-06-11' }, TODAY)).toEqual([
      { date: '2026-06-09', time: '08:00', dose: 50, unit: 'mg', state: 'notLogged' },
      { date: TODAY, time: '08:00', dose: 50, unit: 'mg', state: 'due' },
      { date: '2026-06-11', time: '08:00', dose: 50, unit: 'mg', state: 'upcoming' },
    ]);
  });

  test("another plan's log and an extra dose answer nothing", () => {
    const logs = [makeLog(TODAY, '08:00', { planId: 'another' }), extraLog(`${TODAY}T08:00:00Z`)];
    expect(dueDoses(makePlan(), logs, oneDay(TODAY), TODAY)[0].state).toBe('due');
  });

  test('of two logs that are not taken, the latest written answers', () => {
    const logs = [
      makeLog(TODAY, '08:00', { status: 'skipped', updatedAt: `${TODAY}T09:00:00-04:00` }),
      makeLog(TODAY, '08:00', { status: 'missed', updatedAt: `${TODAY}T12:00:00+00:00` }),
    ];
    expect(dueDoses(makePlan(), logs, oneDay(TODAY), TODAY)[0].state).toBe('skipped');
  });

  test('a log whose time was removed never displaces an exact one, and becomes an extra dose', () => {
    const logs = [makeLog(TODAY, '20:00'), makeLog(TODAY, '08:00', { status: 'skipped' })];
    expect(dueDoses(makePlan(), logs, oneDay(TODAY), TODAY)).toMatchObject([{ state: 'skipped' }]);
    expect(extraLogs(makePlan(), logs)).toEqual([logs[0]]);
    expect(describeDoseLog(logs[0], makePlan(), logs)).toEqual({
      title: 'Prednisolone',
      detail: 'Taken · 50 mg · Extra dose',
    });
  });

  test('alternating amounts start with the first on the anchor', () => {
    expect(
      dosesOf(makePlan({ dose: 10, alternateDose: 5 }))
        .slice(0, 4)
        .map(({ dose }) => dose),
    ).toEqual([10, 5, 10, 5]);
  });

  test('of the different amounts the first match wins', () => {
    const amounts = [
      { weekday: 1, time: '20:00', dose: 1 },
      { time: '20:00', dose: 2 },
      { weekday: 1, dose: 3 },
    ];
    expect(
      dosesOf(makePlan({ times: ['08:00', '20:00'], amounts }))
        .slice(0, 4)
        .map(({ dose }) => dose),
    ).toEqual([3, 1, 50, 2]);
  });

  test('a one-off infusion is due once, and the plan ends that day', () => {
    const plan = makePlan({ scheduleType: 'oneOffInfusion' });
    expect(daysOf(plan, ALL_DAYS)).toEqual(['06-01']);
    expect([planStatus(plan, '2026-06-01'), planStatus(plan, '2026-06-02')]).toEqual(['active', 'ended']);
  });

  test('after "End now" later doses that day are not due, unless they were logged ahead', () => {
    const plan = valid(
      endPlanNow(makePlan({ times: ['08:00', '20:00', '22:00'] }), localMoment(TODAY, '13:00')),
    );
    const logs = [makeLog(TODAY, '20:00')];
    expect(dueDoses(plan, logs, { from: TODAY, to: JUNE.to }, TODAY)).toMatchObject([
      { time: '08:00', state: 'due' },
      { time: '20:00', state: 'taken' },
    ]);
    expect(extraLogs(plan, logs)).toEqual([]);
    expect(planStatus(plan, TODAY)).toBe('ended');
  });

  test('a plan ended before it started has no doses', () => {
    const plan = valid(endPlanNow(makePlan(), localMoment('2026-05-20', '13:00')));
    expect(daysOf(plan)).toEqual([]);
    expect(describePlanDates(plan, TODAY)).toBe('Ended before it started');
  });

  test('a plan ended by its status alone has no doses after that write', () => {
    expect(daysOf({ ...makePlan({ status: 'ended' }), updatedAt: '2026-06-02T10:00:00Z' })).toEqual([
      '06-01',
      '06-02',
    ]);
  });
});

describe('the doses around now', () => {
  const weekly = makePlan({ scheduleType: 'weekly' });

  test('"Earlier, not logged" holds only yesterday for a daily plan', () => {
    expect(named(earlierUnlogged(makePlan(), [], TODAY))).toEqual(['06-09 08:00']);
    expect(earlierUnlogged(makePlan(), [makeLog('2026-06-09')], TODAY)).toEqual([]);
    expect(earlierUnlogged(makePlan({ pauses: [{ from: '2026-06-08' }] }), [], TODAY)).toEqual([]);
  });

  test('and the latest within a week for a plan that skips days', () => {
    expect(named(earlierUnlogged(weekly, [], '2026-06-13'))).toEqual(['06-08 08:00']);
    expect(
      earlierUnlogged(makePlan({ scheduleType: 'everyNDays', intervalDays: 14 }), [], '2026-06-09'),
    ).toEqual([]);
  });

  test("just after midnight, last night's unanswered dose is nearer than tonight's", () => {
    const plan = makePlan({ times: ['23:00'] });
    const [tonight] = dosesOf(plan, oneDay(TODAY));
    const now = localMoment(TODAY, '00:20');
    expect(nearerEarlierDose(plan, [], tonight, now)).toMatchObject({ date: '2026-06-09' });
    expect(nearerEarlierDose(plan, [makeLog('2026-06-09', '23:00')], tonight, now)).toBeUndefined();
  });

  test('a new log may answer an earlier dose or the next', () => {
    expect(named(answerableDoses(weekly, [], TODAY))).toEqual(['06-08 08:00', '06-15 08:00']);
  });

  test('the next dose is found a year ahead, and none while paused with no end', () => {
    expect(nextDoses(makePlan({ scheduleType: 'everyNDays', intervalDays: 366 }), [], TODAY, 1)[0].date).toBe(
      '2027-06-02',
    );
    expect(nextDoses(makePlan({ pauses: [{ from: TODAY }] }), [], TODAY, 1)).toEqual([]);
  });

  test("the day's doses run by time across plans, with as-needed plans apart", () => {
    const plans = [
      makePlan({ times: ['07:00', '20:00'] }),
      { ...makePlan(), id: 'b' },
      { ...makePlan({ scheduleType: 'asNeeded', times: [] }), id: 'c' },
    ];
    const { due, asNeeded } = doseAgenda(plans, [], TODAY);
    expect(due.map(({ dose }) => dose.time)).toEqual(['07:00', '08:00', '20:00']);
    expect(asNeeded).toEqual([plans[2]]);
  });

  test('an ended plan’s last dose is offered for a week, and no longer', () => {
    const plan = makePlan({ scheduleType: 'weekly', endDate: '2026-06-08' });
    const earlierOn = (today) => named(doseAgenda([plan], [], today).earlier.map(({ dose }) => dose));
    expect(earlierOn('2026-06-15')).toEqual(['06-08 08:00']);
    expect(earlierOn('2026-06-16')).toEqual([]);
  });
});

describe('counts and the calendar', () => {
  test('unlogged days from before the plan was entered are counted apart', () => {
    const plan = makePlan({ createdAt: '2026-06-06T10:00:00Z' });
    const logs = [
      makeLog('2026-06-02'),
      makeLog('2026-06-07', '08:00', { status: 'missed' }),
      makeLog('2026-06-11', '08:00', { status: 'skipped' }),
      extraLog('2026-06-08T10:00:00Z'),
    ];
    expect(countDoses(plan, logs, ALL_DAYS, TODAY)).toEqual({
      taken: 2,
      extra: 1,
      missed: 1,
      skipped: 1,
      notLogged: 3,
      beforeDiary: 4,
      loggedTwice: 0,
    });
  });

  test('history that has not arrived does not read as not logged', () => {
    const marks = (logs) =>
      calendarDays(makePlan(), logs, { from: '2026-06-01', to: '2026-06-03' }, TODAY, '2026-06-03').flatMap(
        (day) => day.marks,
      );
    expect(marks([makeLog('2026-06-01')])).toEqual(['taken', 'unsynced', 'notLogged']);
    expect(marks(undefined)).toEqual([]);
  });

  test('treatment periods break at a new amount, a pause and days off', () => {
    const changes = [
      { ...regimen({ dose: 25, scheduleType: 'weekly' }), from: '2026-06-08', anchor: '2026-06-08' },
      {
        ...regimen({ dose: 40, cycle: { onDays: 2, offDays: 5 } }),
        from: '2026-06-22',
        anchor: '2026-06-22',
      },
    ];
    const periods = treatmentPeriods(
      makePlan({ changes, pauses: [{ from: '2026-06-03', until: '2026-06-04' }] }),
      JUNE,
    );
    expect(periods.map(({ from, to, label }) => `${from.slice(8)}-${to.slice(8)} ${label}`)).toEqual([
      '01-02 50 mg',
      '05-07 50 mg',
      '08-21 25 mg',
      '22-23 40 mg',
      '29-30 40 mg',
    ]);
  });
});

test.each([
  [{ times: ['08:00', '20:00'] }, '50 mg daily at 08:00 and 20:00'],
  [{ dose: 1, unit: 'tablets' }, '1 tablet daily at 08:00'],
  [{ dose: 10, alternateDose: 5 }, '10 mg and 5 mg on alternate days at 08:00'],
  [{ cycle: { onDays: 4, offDays: 10 } }, '50 mg daily at 08:00, 4 days on and 10 off'],
  [{ dose: undefined, scheduleType: 'weekly' }, 'Amount set on the day, every Monday at 08:00'],
  [{ scheduleType: 'everyNDays', intervalDays: 14 }, '50 mg every 14 days at 08:00'],
  [{ scheduleType: 'asNeeded', times: [] }, '50 mg as needed'],
  [{ scheduleType: 'oneOffInfusion' }, '50 mg once, on 1 Jun 2026 at 08:00'],
])('%j in words is "%s"', (fields, words) => {
  expect(describeRegimen(makePlan(fields), TODAY)).toBe(words);
});
