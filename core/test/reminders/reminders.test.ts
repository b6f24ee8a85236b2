import { localMoment, planReminders, toInstant } from '../../src';
import { inZone, makeLog, makePlan } from '../dosing/support';

const now = localMoment('2026-06-10', '09:00');
const planned = (sources) => planReminders({ plans: [], logs: [], appointments: [], ...sources }, now);
const appointment = (day, time, reminder) => ({
  id: `${day} ${time}`,
  at: toInstant(localMoment(day, time)),
  type: 'haematology',
  place: 'Ward 4',
  reminder,
});

test('a dose that has passed or has a log has no reminder', () => {
  const plans = [makePlan({ times: ['08:00', '20:00'], endDate: '2026-06-11' })];
  expect(
    planned({ plans, logs: [makeLog('2026-06-11', '08:00', { status: 'skipped' })] }).map(({ at }) => at),
  ).toEqual([+localMoment('2026-06-10', '20:00'), +localMoment('2026-06-11', '20:00')]);
});

test('paused and as-needed plans have none', () => {
  expect(
    planned({
      plans: [
        makePlan({ pauses: [{ from: '2026-06-10' }] }),
        makePlan({ scheduleType: 'asNeeded', times: [] }),
      ],
    }),
  ).toEqual([]);
});

test('the words name no medicine or clinic, and never say to take anything', () => {
  const reminders = planned({
    plans: [makePlan({ endDate: '2026-06-11' })],
    appointments: [appointment('2026-06-12', '14:30', 'd1')],
  });
  expect(reminders.map(({ title, body }) => `${title}: ${body}`)).toEqual([
    'Diary reminder: Check your diary for 08:00.',
    'Appointment reminder: Tomorrow at 14:30. The details are in your diary.',
  ]);
});

test('an appointment rings only if asked to, and only while that moment is ahead', () => {
  const appointments = [
    appointment('2026-06-10', '09:30', 'h1'),
    appointment('2026-06-10', '11:00', 'h1'),
    appointment('2026-06-12', '11:00', 'none'),
  ];
  expect(planned({ appointments }).map(({ at }) => at)).toEqual([+localMoment('2026-06-10', '10:00')]);
});

test('a day before keeps the clock time across a clock change', () => {
  const at = inZone('Europe/Berlin', (core) => {
    const appointments = [{ id: 'a', at: '2024-03-31T10:00:00+02:00', reminder: 'd1' }];
    return new Date(core.planReminders({ plans: [], logs: [], appointments }, new Date('2024-03-01'))[0].at);
  });
  expect(at).toBe('2024-03-30T09:00:00.000Z');
});

describe('five medicines twice a day', () => {
  const plans = [...'abcde'].map((id) => ({ ...makePlan({ times: ['08:00', '23:45'] }), id }));

  test('ring once for each time, for 30 days', () => {
    const reminders = planned({ plans });
    expect(new Set(reminders.map(({ at }) => at)).size).toBe(60);
    expect(reminders[0].target).toEqual({ kind: 'dose', date: '2026-06-10', time: '23:45' });
    expect(reminders[59].at).toBe(+localMoment('2026-07-10', '08:00'));
  });

  test('last 27 days with repeats, and say when they stop', () => {
    expect(planned({ plans, repeats: true }).slice(59)).toMatchObject([
      { at: +localMoment('2026-07-07', '08:00'), body: expect.stringContaining('Reminders stop') },
    ]);
  });

  test('keep a repeat across midnight until the last of them is logged', () => {
    const nextWith = (logged) => {
      const logs = [...logged].map((planId) => makeLog('2026-06-09', '23:45', { planId }));
      return planReminders(
        { plans, logs, appointments: [], repeats: true },
        localMoment('2026-06-10', '00:05'),
      )[0].at;
    };
    expect(nextWith('abcd')).toBe(+localMoment('2026-06-10', '00:15'));
    expect(nextWith('abcde')).toBe(+localMoment('2026-06-10', '08:00'));
  });
});

test('the check-in rings daily, not on a day that has one, and says when it stops', () => {
  const daily = (isDoneToday) => planned({ checkIn: { time: '19:00', isDoneToday } });
  expect(daily(false).slice(0, 2)).toMatchObject([
    {
      at: +localMoment('2026-06-10', '19:00'),
      title: 'Diary reminder',
      body: 'A moment for today’s check-in.',
    },
    { at: +localMoment('2026-06-11', '19:00') },
  ]);
  expect(daily(true)[0].at).toBe(+localMoment('2026-06-11', '19:00'));
  expect(daily(true)).toHaveLength(60);
  expect(daily(true).at(-1).body).toContain('Reminders stop here');
});
