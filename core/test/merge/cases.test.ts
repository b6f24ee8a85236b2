import { merge, sameFields, toRevision } from '../../src/merge';
import { planInput, regimen } from '../dosing/support';
import { bothEdit, COUNT, DAY, edited, LOG, made, minute, NOW } from './support';

const PLAN = planInput({ status: 'active' });
const pauses = [{ from: '2026-06-12', until: '2026-06-14' }];
const ENDED = { status: 'ended', endDate: '2026-06-10', endedAt: minute(10) };
const step = (from, dose) => regimen({ from, dose });

describe('edits to different parts', () => {
  test.each([
    ['a reduced dose and a pause', 'plans', PLAN, { dose: 25 }, { pauses }],
    ['a new step and a pause', 'plans', PLAN, { changes: [step('2026-06-11', 25)] }, { pauses }],
    ['an ending and a correction', 'plans', PLAN, ENDED, { times: ['09:00'] }],
    ['a corrected count and a note', 'platelets', COUNT, { value: 25 }, { note: 'Fasting' }],
    ['a corrected amount and a note', 'doses', LOG, { amount: 25 }, { note: 'With food' }],
    [
      'a reference value and a name',
      'profile',
      { plateletReference: 30 },
      { plateletReference: 50 },
      { displayName: 'Ada' },
    ],
    ['a field that no table names and a note', 'platelets', COUNT, { lab: 'North' }, { note: 'Fasting' }],
  ])('%s both stand, whichever is later', (_, target, fields, one, another) => {
    for (const at of [5, 20]) {
      const { merged, clash } = bothEdit(target, fields, one, another, at);
      expect(merged.fields).toEqual({ ...fields, ...one, ...another });
      expect(clash).toBeUndefined();
    }
  });

  test('steps merge by date, and overlapping pauses are joined', () => {
    const { merged, clash } = bothEdit(
      'plans',
      { ...PLAN, changes: [step('2026-06-05', 40)] },
      { changes: [step('2026-06-20', 10)], pauses },
      {
        changes: [step('2026-06-05', 40), step('2026-06-15', 20)],
        pauses: [{ from: '2026-06-13', until: '2026-06-18' }],
      },
    );
    expect(merged.fields.changes).toEqual([step('2026-06-15', 20), step('2026-06-20', 10)]);
    expect(merged.fields.pauses).toEqual([{ from: '2026-06-12', until: '2026-06-18' }]);
    expect(clash).toBeUndefined();
  });

  test('shifting the last day does not revive an ended plan', () => {
    const { merged } = bothEdit('plans', { ...PLAN, endDate: '2026-07-01' }, ENDED, {
      endDate: '2026-07-04',
    });
    expect(merged.fields).toMatchObject({ status: 'ended', endedAt: ENDED.endedAt });
  });

  test('onboarding on a second device keeps the profile', () => {
    const stamps = {
      id: 'a',
      email: 'a@example.org',
      createdAt: minute(0),
      updatedAt: minute(0),
      version: 1,
    };
    const base = toRevision('profile', { ...stamps, plateletReference: 30 });
    const entered = { displayName: 'Ada', diagnosisYear: 2020, plateletReference: 50 };
    const theirs = edited('profile', base, { ...entered, onboardedAt: minute(1) }, 1);
    const mine = edited('profile', base, { onboardedAt: minute(2) }, 2);
    const { merged, clash } = merge('profile', { base, mine, theirs, now: NOW });
    expect(merged.fields).toEqual({ ...entered, onboardedAt: minute(2) });
    expect(clash).toBeUndefined();
  });
});

describe('clashes', () => {
  test.each([
    [20, 26, 25, true],
    [10, 25, 26, false],
    [5, 25, 26, false],
    [9000, 25, 26, false],
  ])('with mine at minute %d, %d stands and %d is offered', (at, kept, other, keptIsMine) => {
    const { clash } = bothEdit('platelets', COUNT, { value: 25 }, { value: 26, note: 'Fasting' }, at);
    expect(clash).toEqual({
      kept: { ...COUNT, value: kept, note: 'Fasting' },
      other: { ...COUNT, value: other, note: 'Fasting' },
      keptIsMine,
    });
  });

  test('an amount never takes the other side’s unit or schedule', () => {
    expect(bothEdit('doses', LOG, { amount: 25 }, { unit: 'g' }).merged.fields).toEqual({
      ...LOG,
      unit: 'g',
    });
    const times = ['08:00', '20:00'];
    expect(bothEdit('plans', PLAN, { dose: 100 }, { times }).clash).toMatchObject({
      kept: { dose: 50, times },
      other: { dose: 100, times: ['08:00'] },
    });
  });

  test('of two edits that are unsound together, the earlier gives up only what it must', () => {
    const { clash } = bothEdit(
      'plans',
      PLAN,
      { endDate: '2026-06-03', dose: 25 },
      { startDate: '2026-06-05' },
    );
    expect(clash.kept).toEqual({ ...PLAN, dose: 25, startDate: '2026-06-05' });
    expect(clash.other).toEqual({ ...PLAN, dose: 25, endDate: '2026-06-03' });
  });

  test('two devices each make the day’s entry, and no note is lost', () => {
    const theirs = made('wellbeing', { ...DAY, note: 'Slept badly' }, 1);
    const clashOf = (change) =>
      merge('wellbeing', { mine: made('wellbeing', { ...DAY, ...change }, 2), theirs, now: NOW }).clash;
    expect(clashOf({ fatigue: 8 })).toMatchObject({
      kept: { fatigue: 8, note: 'Slept badly' },
      other: { fatigue: 3 },
    });
    expect(clashOf({ note: 'Dizzy' })).toMatchObject({
      kept: { note: 'Dizzy' },
      other: { note: 'Slept badly' },
    });
  });
});

describe('deletions', () => {
  const noted = { ...COUNT, note: 'Fasting' };

  test.each([
    [null, noted, 20, { kept: noted, keptIsMine: true }],
    [null, noted, 5, { other: noted, keptIsMine: false }],
    [noted, null, 20, { other: noted, keptIsMine: true }],
    [noted, null, 5, { kept: noted, keptIsMine: false }],
    [null, null, 20, undefined],
  ])('against an edit, the later stands (%#)', (theirs, mine, at, expected: any) => {
    const { merged, clash } = bothEdit('platelets', COUNT, theirs, mine, at);
    expect(clash).toEqual(expected);
    expect(merged.fields).toEqual(expected?.kept);
  });

  test('a plan’s is final', () => {
    const { merged, theirs, clash } = bothEdit('plans', PLAN, null, { dose: 25 });
    expect(merged).toBe(theirs);
    expect(clash.other.dose).toBe(25);
  });

  test('the day’s entry can be made again after one', () => {
    const theirs = edited('wellbeing', made('wellbeing', DAY), null, 1);
    const { merged, clash } = merge('wellbeing', { mine: made('wellbeing', DAY, 2), theirs, now: NOW });
    expect([merged.fields, clash]).toEqual([DAY, undefined]);
  });
});

describe('history', () => {
  const base = made('platelets', COUNT);
  const corrected = edited('platelets', base, { value: 25 }, 1);

  test('a write that landed with its answer lost can be edited back', () => {
    const mine = edited('platelets', corrected, { value: 250 }, 2);
    const { merged, clash } = merge('platelets', {
      base,
      mine,
      theirs: corrected,
      earlier: [corrected],
      now: NOW,
    });
    expect([merged.fields, clash]).toEqual([COUNT, undefined]);
  });

  test('a server that went back in time undoes nothing', () => {
    const mine = edited('platelets', corrected, { note: 'Fasting' }, 2);
    for (const known of [corrected, undefined]) {
      const { merged, clash } = merge('platelets', { base: known, mine, theirs: base, now: NOW });
      expect([merged.fields, clash]).toEqual([mine.fields, undefined]);
    }
  });

  test('an edit made after the clock jumped back is still the later', () => {
    const again = edited('platelets', corrected, { value: 26 }, -600);
    expect(again.changedAt.value).toBe(corrected.changedAt.value + 1);
    expect(again.createdAt).toBe(base.createdAt);
  });
});

test('sameFields ignores key order and undefined, and nothing else', () => {
  expect(sameFields({ a: 1, b: [{ c: 2, d: undefined }] }, { b: [{ c: 2 }], a: 1, e: undefined })).toBe(true);
  expect(sameFields({ a: [1] }, { a: [1, 2] })).toBe(false);
  expect(sameFields({ a: [] }, { a: {} })).toBe(false);
  expect(sameFields({}, { a: 0 })).toBe(false);
  expect(sameFields({}, undefined)).toBe(false);
});
