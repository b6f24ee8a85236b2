import {
  changeDraft,
  correctionDraft,
  localMoment,
  medicineDefaults,
  newPlanDraft,
  endPlanNow,
  overlappingPlans,
  planFromDraft,
  planQuestions,
  planStatus,
  startAgainDraft,
  stepsOf,
  taperFrom,
} from '../../src';
import { submitDates } from './screens';
import { daysOf, dosesOf, JUNE, makePlan, oneDay, regimen, valid } from './support';

const TODAY = '2026-06-10';
const taper = valid(
  taperFrom(
    makePlan(),
    { regimen: regimen(), from: '2026-06-01' },
    [60, 40, 20].map((dose) => ({ dose, days: 7 })),
  ),
);

const outline = (plan) =>
  [
    ...stepsOf(plan).map(({ from, regimen }) => `${from.slice(5)} ${regimen.dose}`),
    `to ${plan.endDate?.slice(5)}`,
  ].join(', ');
const added = (typed): any =>
  planFromDraft(
    { ...newPlanDraft(TODAY), ...medicineDefaults({ medicationCode: 'eltrombopag-oral' }), ...typed },
    { kind: 'new' },
  );
const changed = (plan, typed): any =>
  planFromDraft({ ...changeDraft(plan, TODAY, false), ...typed }, { kind: 'change', plan });
const corrected = (plan, index, typed): any =>
  planFromDraft({ ...correctionDraft(plan, index), ...typed }, { kind: 'correction', plan, index });
const dated = (action, plan, typed, today = TODAY): any => submitDates(action, plan, today, typed);
const timesOf = (...times) => times.map((time, key) => ({ key, time }));

describe('a new plan', () => {
  test('needs only a medicine and an amount, and the amount starts empty', () => {
    expect(added({}).fields).toEqual({ dose: 'Amount is required.' });
    expect(added({ dose: ' 12,5 ' }).value).toMatchObject({
      dose: 12.5,
      unit: 'mg',
      route: 'oral',
      startDate: TODAY,
    });
  });

  test('names every field at fault in one go', () => {
    expect(added({ dose: '1,000', times: timesOf('08:00', '08:00'), endDate: '2026-06-01' }).fields).toEqual({
      dose: expect.stringMatching(/could mean/),
      times: expect.stringMatching(/repeated/),
      endDate: expect.stringMatching(/before the start/),
    });
    expect(added({ dose: '5', scheduleType: 'everyNDays', intervalDays: '0', from: '' }).fields).toEqual({
      intervalDays: expect.stringMatching(/from 2 to 366/),
      from: expect.stringMatching(/Start date/),
    });
  });

  test('leaves out what was typed for another kind of schedule', () => {
    const { value } = added({
      dose: '5',
      scheduleType: 'asNeeded',
      intervalDays: 'x',
      hasCycle: true,
      pattern: 'alternate',
    });
    expect(value).toMatchObject({
      times: [],
      intervalDays: undefined,
      cycle: undefined,
      alternateDose: undefined,
    });
  });

  test("carries on at a taper's last amount when that has no days", () => {
    expect(
      outline(
        added({
          pattern: 'taper',
          taper: [
            { dose: '10', days: '3' },
            { dose: '5', days: '' },
          ],
        }).value,
      ),
    ).toBe('06-10 10, 06-13 5, to undefined');
    expect(
      Object.keys(
        added({
          pattern: 'taper',
          taper: [
            { dose: '10', days: '' },
            { dose: '', days: '2' },
          ],
        }).fields,
      ),
    ).toEqual(['taper.0.days', 'taper.1.dose']);
  });

  test('started again has the old schedule and no amount', () => {
    expect(startAgainDraft(makePlan({ times: ['21:00'] }), TODAY)).toMatchObject({
      dose: '',
      from: TODAY,
      times: timesOf('21:00'),
    });
  });

  test('overlaps another for the same medicine only where they share a day', () => {
    const others = [
      { ...makePlan({ endDate: '2026-06-09' }), id: 'over' },
      { ...makePlan({ medicationCode: undefined, customName: 'PREDNISOLONE', endDate: TODAY }), id: 'typed' },
      { ...makePlan({ medicationCode: 'prednisone-oral' }), id: 'other' },
    ];
    expect(overlappingPlans(makePlan({ startDate: TODAY }), others).map(({ id }) => id)).toEqual(['typed']);
  });
});

describe('a change from a date', () => {
  test('is offered from tomorrow once today has a log', () => {
    expect([false, true].map((hasLog) => changeDraft(makePlan(), TODAY, hasLog).from)).toEqual([
      TODAY,
      '2026-06-11',
    ]);
  });

  test('must say what becomes of later steps', () => {
    expect(Object.keys(changed(taper, { dose: '50' }).fields)).toEqual(['laterChoice']);
  });

  test.each([
    [{ laterChoice: 'keep' }, '06-01 60, 06-08 40, 06-10 50, 06-15 20, to 06-21'],
    [{ laterChoice: 'shift', laterDate: '2026-06-17' }, '06-01 60, 06-08 40, 06-10 50, 06-17 20, to 06-23'],
    [{ laterChoice: 'drop' }, '06-01 60, 06-08 40, 06-10 50, to undefined'],
    [{ laterChoice: 'keep', from: '2026-06-08' }, '06-01 60, 06-08 50, 06-15 20, to 06-21'],
    [
      {
        pattern: 'taper',
        taper: [
          { dose: '30', days: '2' },
          { dose: '15', days: '2' },
        ],
      },
      '06-01 60, 06-08 40, 06-10 30, 06-12 15, to 06-13',
    ],
  ])('with %j gives %s', (typed, expected) => {
    expect(outline(changed(taper, { dose: '50', ...typed }).value)).toBe(expected);
  });

  test('cannot shift the next step to before itself, or lie outside the plan', () => {
    expect(Object.keys(changed(taper, { laterChoice: 'shift', laterDate: TODAY }).fields)).toEqual([
      'laterDate',
    ]);
    expect(changed(taper, { from: '2026-07-01' }).fields.from).toMatch(/after the last day/);
    expect(changed(taper, { from: '2026-05-01' }).fields.from).toMatch(/before the start/);
  });

  test('of rhythm asks for the next dose, and counts from it', () => {
    const plan = makePlan();
    const typed: any = { scheduleType: 'everyNDays', intervalDays: '10', anchor: '2026-06-12' };
    expect(
      planQuestions({ ...changeDraft(plan, TODAY, false), ...typed }, { kind: 'change', plan }).rhythm,
    ).toBe('new');
    expect(daysOf(changed(plan, typed).value, { from: '2026-06-09', to: JUNE.to })).toEqual([
      '06-09',
      '06-12',
      '06-22',
    ]);
  });

  test('of time can be carried to the later steps, and never to earlier ones', () => {
    const timesBy = (carry) =>
      stepsOf(changed(taper, { times: timesOf('09:00'), laterChoice: 'keep', carry }).value).map(
        ({ regimen }) => regimen.times[0],
      );
    expect(timesBy(true)).toEqual(['08:00', '08:00', '09:00', '09:00']);
    expect(timesBy(false)).toEqual(['08:00', '08:00', '09:00', '08:00']);
  });
});

describe('a correction', () => {
  test('of a time takes its different amount along', () => {
    const plan = makePlan({ times: ['08:00', '20:00'], amounts: [{ time: '20:00', dose: 25 }] });
    expect(corrected(plan, 0, { times: timesOf('08:00', '21:00') }).value.amounts).toEqual([
      { time: '21:00', dose: 25 },
    ]);
    expect(corrected(plan, 0, { times: timesOf('08:00') }).fields).toEqual({
      'exceptions.0': expect.stringMatching(/removed/),
    });
  });

  test("of a taper's start can move the whole taper", () => {
    expect(outline(corrected(taper, 0, { from: '2026-06-03', laterChoice: 'shift' }).value)).toBe(
      '06-03 60, 06-10 40, 06-17 20, to 06-23',
    );
  });

  test('cannot put a step before the one that it follows', () => {
    expect(corrected(taper, 2, { from: '2026-06-05', laterChoice: 'keep' }).fields).toEqual({
      from: expect.stringMatching(/date order/),
    });
  });

  test('of an ended plan leaves it ended', () => {
    const ended = valid(endPlanNow(makePlan(), localMoment(TODAY, '13:00')));
    expect(corrected(ended, 0, { dose: '25' }).value).toMatchObject({
      dose: 25,
      status: 'ended',
      endedAt: ended.endedAt,
    });
  });
});

describe('pausing, resuming and reopening', () => {
  const paused = dated('pause', taper, {}).value;
  const resumed = (laterChoice, today = '2026-06-17') =>
    dated('resume', paused, { laterChoice }, today).value;

  test('a resume that shifts the later steps gives each its full days', () => {
    const amounts = (plan) => dosesOf(plan).map(({ dose }) => dose);
    expect(amounts(resumed('shift'))).toEqual(amounts(taper));
    expect(amounts(resumed('shift', '2026-07-20'))).toEqual(amounts(taper));
  });

  test('one that keeps them joins the taper where it has got to, and one that drops them stays at the paused amount', () => {
    const first = (plan) => dosesOf(plan, oneDay('2026-06-17'))[0].dose;
    expect([first(resumed('keep')), first(resumed('drop'))]).toEqual([20, 40]);
    expect(resumed('drop').endDate).toBeUndefined();
  });

  test('a resume on the first paused day takes the pause away', () => {
    expect(dated('resume', paused, {}).value).toEqual(dated('end', taper, { first: taper.endDate }).value);
  });

  test('reopening makes the days since the end a pause, so none is "not logged"', () => {
    const { value } = dated('reopen', valid(endPlanNow(makePlan(), localMoment('2026-06-03', '13:00'))), {});
    expect(planStatus(value, TODAY)).toBe('active');
    expect(daysOf(value, { from: JUNE.from, to: TODAY })).toEqual(['06-01', '06-02', '06-03', '06-10']);
  });

  test('a last day before the start, or a pause that runs backwards, is refused', () => {
    expect(dated('end', makePlan(), { first: '2026-05-01' }).fields.first).toMatch(/before the start/);
    expect(dated('pause', makePlan(), { second: '2026-06-09' }).fields.second).toMatch(/cannot be before/);
  });
});
