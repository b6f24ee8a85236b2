import { checkLogAgainstPlan, checkRecord, presentAnywhere } from '../../src';
import { makeLog, makePlan, planInput, regimen } from './support';

const present = presentAnywhere(new Date('2026-06-10T12:00:00Z'));
const check = (collection, input): any => checkRecord(collection, input, present);

test.each([
  ['an end before the start', { endDate: '2026-05-31' }, 'endDate', /before the start/],
  ['a repeated time', { times: ['08:00', '20:00', '08:00'] }, 'times', /08:00 is repeated/],
  ['no time', { times: [] }, 'times', /at least one time/],
  ['a time that is none', { times: ['8am'] }, 'times.0', /not a real time/],
  ['times that are no list', { times: '08:00' }, 'times', /must be a list/],
  ['times when as needed', { scheduleType: 'asNeeded' }, 'times', /no times/],
  ['an interval of 0', { scheduleType: 'everyNDays', intervalDays: 0 }, 'intervalDays', /from 2 to 366/],
  ['no interval', { scheduleType: 'everyNDays' }, 'intervalDays', /required/],
  ['an interval when daily', { intervalDays: 3 }, 'intervalDays', /only for/],
  ['no weekday', { scheduleType: 'weekly', weekdays: [] }, 'weekdays', /at least one/],
  [
    'an unknown code',
    { medicationCode: 'aspirin-oral' },
    'medicationCode',
    /"aspirin-oral" is not in the list/,
  ],
  ['both a code and a name', { customName: 'Other' }, 'customName', /not both/],
  [
    'neither a code nor a name',
    { medicationCode: null, customName: ' ' },
    'medicationCode',
    /Choose a medicine/,
  ],
  ['an amount as text', { dose: '1,000' }, 'dose', /must be a number/],
  [
    'alternation with days off',
    { alternateDose: 5, cycle: { onDays: 1, offDays: 1 } },
    'alternateDose',
    /cannot also have/,
  ],
  [
    'an amount for a time that the plan lacks',
    { amounts: [{ time: '09:00', dose: 5 }] },
    'amounts.0.time',
    /not one of the times/,
  ],
  ['an amount for no day or time', { amounts: [{ dose: 5 }] }, 'amounts.0', /weekday or a time/],
  [
    'a change on the start date',
    { changes: [{ ...regimen(), from: '2026-06-01' }] },
    'changes.0.from',
    /after the start/,
  ],
  [
    'changes out of order',
    { changes: ['2026-06-09', '2026-06-05'].map((from) => ({ ...regimen(), from })) },
    'changes.1.from',
    /date order/,
  ],
  [
    'a new rhythm with no anchor',
    { changes: [{ ...regimen({ scheduleType: 'weekly' }), from: '2026-06-05' }] },
    'changes.0.anchor',
    /next dose/,
  ],
  [
    'a repeated time in a change',
    { changes: [{ ...regimen({ times: ['08:00', '08:00'] }), from: '2026-06-05' }] },
    'changes.0.times',
    /repeated/,
  ],
  [
    'a pause that ends before it begins',
    { pauses: [{ from: '2026-06-05', until: '2026-06-04' }] },
    'pauses.0.until',
    /before the first/,
  ],
])('a plan with %s is refused, and the message names the cause', (_name, fields, path, cause) => {
  expect(check('plans', planInput(fields)).fields).toEqual({ [path]: expect.stringMatching(cause) });
});

test.each([[null], ['plan'], [[]], [{ changes: [null], amounts: 3 }]])(
  '%j is refused as a plan and as a log',
  (input) => {
    expect(check('plans', input).ok).toBe(false);
    expect(check('doses', input).ok).toBe(false);
  },
);

test('times are sorted, not refused', () => {
  expect(check('plans', planInput({ times: ['20:00', '08:00'] })).value.times).toEqual(['08:00', '20:00']);
});

test("a plan's dates may lie ahead", () => {
  expect(check('plans', planInput({ startDate: '2027-01-01', endDate: '2027-02-01' })).ok).toBe(true);
});

test('a log in the future is refused, but one for a dose still to come is not', () => {
  expect(check('doses', makeLog('2026-06-11')).fields).toEqual({ at: expect.stringMatching(/future/) });
  expect(check('doses', makeLog('2026-06-11', '08:00', { at: '2026-06-10T11:00:00Z' })).ok).toBe(true);
});

test('a log names both the date and the time of its dose, or neither', () => {
  expect(Object.keys(check('doses', makeLog('2026-06-09', '08:00', { scheduledTime: null })).fields)).toEqual(
    ['scheduledTime'],
  );
});

test("a log for a plan that is not the account's is refused", () => {
  expect(checkLogAgainstPlan(makeLog('2026-06-09'), undefined)).toMatchObject({
    fields: { planId: expect.stringMatching(/not one of your plans/) },
  });
});

test('where the amount is set on the day, a taken log needs one and a missed log does not', () => {
  const plan = makePlan({ dose: undefined });
  const log = makeLog('2026-06-09', '08:00', { amount: undefined });
  expect(checkLogAgainstPlan(log, plan)).toMatchObject({
    fields: { amount: expect.stringMatching(/required/) },
  });
  expect(checkLogAgainstPlan({ ...log, status: 'missed' }, plan).ok).toBe(true);
});
