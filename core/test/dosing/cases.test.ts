// The worked cases of docs/treatments.md, by their numbers there.
import {
  calendarDays,
  changeFrom,
  correctStep,
  countDoses,
  describeRegimen,
  doseInstant,
  dueDoses,
  FIRST_DAY,
  localMoment,
  logForDose,
  nearerEarlierDose,
  newPlanDraft,
  parseAmount,
  parseOptionalAmount,
  pausePlan,
  planFromDraft,
  planReminders,
  planStatus,
  taperFrom,
  ALL_DAYS,
} from '../../src';
import {
  daysOf,
  dosesOf,
  extraLog,
  inZone,
  JUNE,
  makeLog,
  makePlan,
  oneDay,
  PLAN_ID,
  regimen,
  valid,
} from './support';

const states = (plan, logs, range, today) => dueDoses(plan, logs, range, today).map(({ state }) => state);
const ringing = (plan, logs, now) =>
  planReminders({ plans: [plan], logs, appointments: [] }, now).map(
    ({ target }: any) => `${target.date} ${target.time}`,
  );

function instantsInZone(zone, plan, days) {
  return inZone(
    zone,
    (core, { plan, days }) =>
      days.map((range) =>
        core.dueDoses(plan, [], range, range.from).map((dose) => core.doseInstant(dose.date, dose.time)),
      ),
    { plan, days },
  );
}

test('case 1: a dose logged after midnight answers its own day, not the next', () => {
  const plan = makePlan({ times: ['23:00'] });
  const now = localMoment('2026-06-10', '00:20');
  const [ninth] = dosesOf(plan, oneDay('2026-06-09'));
  const logs = [logForDose(PLAN_ID, ninth, 'taken', now)];

  expect(dueDoses(plan, logs, { from: '2026-06-09', to: '2026-06-10' }, '2026-06-10')).toMatchObject([
    { state: 'taken', log: { at: expect.stringMatching(/^2026-06-10T00:20/) } },
    { state: 'due' },
  ]);
  expect(ringing(plan, logs, now)[0]).toBe('2026-06-10 23:00');
});

test('case 2: a tick answers its own row, however near the next dose is', () => {
  const plan = makePlan({ times: ['08:30', '12:30'] });
  const now = localMoment('2026-06-09', '11:19');
  const [morning, midday] = dosesOf(plan, oneDay('2026-06-09'));

  expect(nearerEarlierDose(plan, [], morning, now)).toBeUndefined();
  const logs = [logForDose(PLAN_ID, morning, 'taken', now)];
  expect(states(plan, logs, oneDay(midday.date), midday.date)).toEqual(['taken', 'due']);
});

test('case 3: a day with no log is not logged, never missed, and filling one in touches no other', () => {
  const plan = makePlan();
  const range = { from: '2026-06-07', to: '2026-06-08' };

  expect(states(plan, [], range, '2026-06-09')).toEqual(['notLogged', 'notLogged']);
  expect(states(plan, [makeLog('2026-06-07')], range, '2026-06-09')).toEqual(['taken', 'notLogged']);
  expect(countDoses(plan, [], range, '2026-06-09')).toMatchObject({ notLogged: 2, missed: 0 });
});

test('case 4: a rhythm keeps its clock time across a clock change', () => {
  const plan = makePlan({ scheduleType: 'everyNDays', intervalDays: 2, startDate: '2025-03-08' });
  expect(instantsInZone('America/New_York', plan, [{ from: '2025-03-08', to: '2025-03-10' }])).toEqual([
    ['2025-03-08T13:00:00.000Z', '2025-03-10T12:00:00.000Z'],
  ]);
});

test("case 5: a clock change's gap and its overlap each hold one dose", () => {
  const plan = makePlan({ times: ['02:30'], startDate: '2024-01-01' });
  expect(instantsInZone('Europe/Berlin', plan, [oneDay('2024-03-31'), oneDay('2024-10-27')])).toEqual([
    ['2024-03-31T01:30:00.000Z'],
    ['2024-10-27T00:30:00.000Z'],
  ]);
});

test('case 6: a change from a date leaves earlier days and their logs as they were', () => {
  const logs = [1, 2, 3, 4, 5].map((day) => makeLog(`2026-06-0${day}`));
  const plan = valid(changeFrom(makePlan(), { regimen: regimen({ dose: 25 }), from: '2026-06-06' }));
  const days = calendarDays(plan, logs, JUNE, '2026-06-06', FIRST_DAY);

  expect(days.slice(0, 7).flatMap(({ amounts }) => amounts)).toEqual([50, 50, 50, 50, 50, 25, 25]);
  expect(days[4].doses).toMatchObject([{ dose: 50, log: { amount: 50 } }]);
  expect(countDoses(plan, logs, ALL_DAYS, '2026-06-06').taken).toBe(5);
});

test('case 7: a log follows its dose when the time is corrected', () => {
  const logs = [makeLog('2026-06-09', '20:00')];
  const step = { regimen: regimen({ times: ['08:00', '21:00'] }), from: '2026-06-01' };
  const plan = valid(correctStep(makePlan({ times: ['08:00', '20:00'] }), 0, step));

  expect(dueDoses(plan, logs, oneDay('2026-06-09'), '2026-06-09')).toMatchObject([
    { time: '08:00', state: 'due' },
    { time: '21:00', state: 'taken' },
  ]);
  const reminders = ringing(plan, logs, localMoment('2026-06-09', '19:00'));
  expect(reminders.slice(0, 2)).toEqual(['2026-06-10 08:00', '2026-06-10 21:00']);
  expect(reminders.join()).not.toContain('20:00');
});

test('case 8: nothing is due before the anchor', () => {
  const rhythm = { scheduleType: 'everyNDays', intervalDays: 3 };
  const range = { from: '2026-06-01', to: '2026-06-10' };
  const changed = makePlan({
    startDate: '2026-05-01',
    changes: [{ ...regimen(rhythm), from: '2026-06-01', anchor: '2026-06-07' }],
  });

  expect(daysOf(makePlan({ ...rhythm, startDate: '2026-06-07' }), range)).toEqual(['06-07', '06-10']);
  expect(daysOf(changed, range)).toEqual(['06-07', '06-10']);
});

test('case 9: neither a late log nor a new amount moves the rhythm', () => {
  const weekly = { scheduleType: 'weekly' };
  const plan = valid(
    changeFrom(makePlan(weekly), { regimen: regimen({ ...weekly, dose: 75 }), from: '2026-06-10' }),
  );
  const logs = [makeLog('2026-06-08', '08:00', { at: '2026-06-09T10:00:00+00:00' })];

  expect(dueDoses(plan, logs, { from: '2026-06-08', to: '2026-06-21' }, '2026-06-10')).toMatchObject([
    { date: '2026-06-08', dose: 50, state: 'taken' },
    { date: '2026-06-15', dose: 75, state: 'upcoming' },
  ]);
});

test('case 10: amounts that differ by weekday are one plan', () => {
  const plan = makePlan({ dose: 20, amounts: [1, 3, 5].map((weekday) => ({ weekday, dose: 40 })) });

  expect(
    dosesOf(plan)
      .slice(0, 7)
      .map(({ dose }) => dose),
  ).toEqual([40, 20, 40, 20, 40, 20, 20]);
  expect(describeRegimen(plan, '2026-06-01')).toBe(
    '20 mg daily at 08:00, but 40 mg on Monday, Wednesday and Friday',
  );
});

test('case 11: days on and off repeat until the end date', () => {
  expect(daysOf(makePlan({ cycle: { onDays: 4, offDays: 10 }, endDate: '2026-07-02' })).join(' ')).toBe(
    '06-01 06-02 06-03 06-04 06-15 06-16 06-17 06-18 06-29 06-30 07-01 07-02',
  );
});

test('case 12: a taper is rows of amount and days, and the plan ends with the last', () => {
  const amounts = [60, 40, 30, 20, 10, 5];
  const checked: any = planFromDraft(
    {
      ...newPlanDraft('2026-06-01'),
      medicine: { medicationCode: 'prednisolone-oral' },
      unit: 'mg',
      route: 'oral',
      pattern: 'taper',
      taper: amounts.map((dose) => ({ dose: `${dose}`, days: '7' })),
    },
    { kind: 'new' },
  );

  expect(dosesOf(checked.value).map(({ dose }) => dose)).toEqual(
    amounts.flatMap((dose) => Array(7).fill(dose)),
  );
  expect(planStatus(checked.value, '2026-07-12')).toBe('active');
  expect(planStatus(checked.value, '2026-07-13')).toBe('ended');
});

describe('case 13: a pause lies over the rhythm', () => {
  test('its days have no doses, and the rhythm carries on after it', () => {
    const plan = valid(
      pausePlan(makePlan({ scheduleType: 'everyNDays', intervalDays: 14 }), {
        from: '2026-06-10',
        until: '2026-06-19',
      }),
    );

    expect(daysOf(plan, JUNE)).toEqual(['06-01', '06-29']);
    expect(countDoses(plan, [], { from: '2026-06-10', to: '2026-06-19' }, '2026-06-30').notLogged).toBe(0);
  });

  test('a paused taper stays paused past its next step', () => {
    const taper = taperFrom(makePlan(), { regimen: regimen(), from: '2026-06-01' }, [
      { dose: 60, days: 7 },
      { dose: 40, days: 7 },
    ]);
    expect(daysOf(valid(pausePlan(taper, { from: '2026-06-04' })))).toEqual(['06-01', '06-02', '06-03']);
  });
});

describe('case 14: two logs of one dose are both kept', () => {
  test('the taken one answers it, although the other was written later', () => {
    const taken = makeLog('2026-06-09', '08:00', { updatedAt: '2026-06-09T08:00:00Z' });
    const missed = makeLog('2026-06-09', '08:00', { status: 'missed', updatedAt: '2026-06-09T12:00:00Z' });

    for (const logs of [
      [taken, missed],
      [missed, taken],
    ]) {
      expect(dueDoses(makePlan(), logs, oneDay('2026-06-09'), '2026-06-09')).toMatchObject([
        { state: 'taken', log: taken, otherLogs: [missed] },
      ]);
      expect(countDoses(makePlan(), logs, JUNE, '2026-06-09')).toMatchObject({
        taken: 1,
        missed: 0,
        loggedTwice: 1,
      });
    }
  });

  test('two as-needed doses five minutes apart are two', () => {
    const logs = [extraLog('2026-06-09T10:00:00Z'), extraLog('2026-06-09T10:05:00Z')];
    expect(
      countDoses(makePlan({ scheduleType: 'asNeeded', times: [] }), logs, JUNE, '2026-06-09'),
    ).toMatchObject({ taken: 2, loggedTwice: 0 });
  });
});

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['.5', 0.5],
  [' 25 ', 25],
  ['0.125', 0.125],
  ['1000.5', 1000.5],
])('case 15: an amount typed as "%s" is %d', (typed, value) =>
  expect(parseAmount(typed)).toEqual({ ok: true, value }),
);

describe('case 16: an amount that could be misread is refused, with the reason', () => {
  test.each([
    ['1,000', /could mean 1000 or 1\./],
    ['1.000', /could mean/],
    ['1/2', /fraction/],
    ['½', /fraction/],
    ['1e3', /digits only/],
    ['-1', /more than 0/],
    ['0', /more than 0/],
    ['5mg', /unit has its own field/],
    ['1 000', /no spaces or thousands separators/],
    ['1,000.5', /no spaces or thousands separators/],
    ['', /required/],
  ])('"%s"', (typed, reason) =>
    expect(parseAmount(typed)).toEqual({ ok: false, message: expect.stringMatching(reason) }),
  );

  test('a blank optional amount is absent, not 0', () => {
    expect(parseOptionalAmount('  ')).toEqual({ ok: true, value: undefined });
  });
});

test('case 18: the soonest 60 reminders at most are planned, appointments among them, and alike each time', () => {
  const times = ['06:00', '10:00', '14:00', '18:00', '22:00'];
  const plans = ['a', 'b', 'c'].map((id) => ({ ...makePlan({ times }), id }));
  const appointments: any = [{ id: 'clinic', at: '2026-06-25T10:00:00Z', type: 'gp', reminder: 'h1' }];
  const plan = () => planReminders({ plans, logs: [], appointments }, localMoment('2026-06-09', '05:00'));
  const reminders = plan();

  expect(reminders).toHaveLength(60);
  expect(reminders[0].at).toBe(+doseInstant('2026-06-09', '06:00'));
  expect(reminders[58]).toMatchObject({
    at: +doseInstant('2026-06-20', '18:00'),
    body: expect.stringContaining('unless you open the app'),
  });
  expect(reminders[59].id).toBe('appointment-clinic');
  expect(plan()).toEqual(reminders);
});

test("case 19: every 10 days agrees with RFC 5545's example", () => {
  const plan = makePlan({
    scheduleType: 'everyNDays',
    intervalDays: 10,
    startDate: '1997-09-02',
    endDate: '1997-10-12',
  });
  expect(daysOf(plan, ALL_DAYS)).toEqual(['09-02', '09-12', '09-22', '10-02', '10-12']);
});
