import {
  describeRun,
  dosesOn,
  dueHoursAfter,
  groupByTime,
  localMoment,
  logsFromGroupTime,
  runFromDraft,
  toInstant,
} from '../../src';
import { makeLog, makePlan, regimen } from './support';

const TODAY = '2026-06-10';
const now = localMoment(TODAY, '09:00');
const at = (time) => toInstant(localMoment(TODAY, time));
const run = (plan, draft = {}, logs = []): any =>
  runFromDraft({ from: '2026-06-01', to: TODAY, status: 'taken', ...draft }, plan, logs, now);

test('a log is early from two hours before its dose', () => {
  const isEarly = (time) => !!dueHoursAfter(makeLog(TODAY, '08:00', { at: at(time) }));
  expect(['06:00', '06:01', '23:00'].map(isEarly)).toEqual([true, false, false]);
});

test("another time for a group keeps a log's amount and note, and leaves a missed dose missed", () => {
  const planIds = ['a', 'b', 'c'];
  const plans = planIds.map((id) => ({ ...makePlan(), id: makePlan().id.replace(/1$/, id) }));
  const logs = [
    makeLog(TODAY, '08:00', { planId: plans[0].id, amount: 25, note: 'Half' }),
    makeLog(TODAY, '08:00', { planId: plans[1].id, status: 'missed' }),
  ];
  const [group] = groupByTime(dosesOn(plans, logs, TODAY, TODAY));
  const timed = (time): any =>
    logsFromGroupTime({ at: at(time), planIds: plans.map(({ id }) => id) }, group, now);
  expect(timed('07:30').value.map(({ fields }) => fields)).toMatchObject([
    { planId: plans[0].id, at: at('07:30'), amount: 25, note: 'Half' },
    { planId: plans[2].id, at: at('07:30'), amount: 50 },
  ]);
  expect(timed('10:00').fields).toEqual({ at: 'Date and time cannot be in the future.' });
});

describe('filling in a run of days', () => {
  test('follows the amounts, and passes over pauses, logs and doses still to come', () => {
    const times = ['08:00', '20:00'];
    const plan = makePlan({
      times,
      changes: [regimen({ from: '2026-06-08', dose: 40, times })],
      pauses: [{ from: '2026-06-02', until: '2026-06-03' }],
    });
    expect(describeRun(run(plan, {}, [makeLog('2026-06-05')]).value)).toEqual({
      title: '14 doses on 8 days',
      message: 'Each at its scheduled time: 9 of 50 mg, 5 of 40 mg. Left alone: 1 dose already logged.',
    });
  });

  test('invents no amount where it is set on the day', () => {
    const plan = makePlan({ changes: [regimen({ from: '2026-06-08', dose: undefined })] });
    expect(run(plan).value).toMatchObject({ logs: Array(7).fill({ amount: 50 }), withoutAmount: 3 });
    expect(run(plan, { from: '2026-06-08' }).fields.status).toMatch(/set on the day/);
    expect(run(plan, { status: 'missed' }).value.logs).toHaveLength(10);
  });

  test.each([
    [{ from: '' }, /first day/],
    [{ to: '2026-06-11' }, /future/],
    [{ to: '2026-05-31' }, /before the first/],
    [{ from: '2025-01-01', to: '2025-01-31' }, /no doses/],
  ])('refuses %j', (draft, message) => {
    expect(run(makePlan(), draft).message).toMatch(message);
  });
});
