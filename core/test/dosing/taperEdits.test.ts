import {
  describePlan,
  endOf,
  endPlanNow,
  lastDayOf,
  localMoment,
  planChanges,
  planPhase,
  removePause,
  startAgainDraft,
  stepOn,
  treatmentPeriods,
} from '../../src';
import { withParts } from '../../src/merge/parts';
import { submitChange, submitCorrection, submitDates, submitNew } from './screens';
import { daysOf, dosesOf, makePlan } from './support';

const TODAY = '2027-02-10';
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const medicine = { medicationCode: 'prednisolone-oral' };
const rows = [60, 40, 20, 10, 5].map((dose) => ({ dose: String(dose), days: '7' }));
const taper = submitNew('2027-02-08', { medicine, pattern: 'taper', taper: rows }).value;
const paused = submitDates('pause', taper, TODAY, { second: '2027-02-16', laterChoice: 'shift' }).value;
const ended = endPlanNow(taper, localMoment(TODAY, '13:00'));

const amounts = (plan) => dosesOf(plan, YEAR).map(({ dose }) => dose);
const outline = (plan) =>
  treatmentPeriods(plan, YEAR).map(({ from, to, label }) => `${from.slice(5)} ${to.slice(5)} ${label}`);
const effects = (before, after) =>
  planChanges(before, after).map((change) => Object.values(change).join(' | '));

describe('a pause that shifts', () => {
  test.each([
    ['as entered', () => paused, '2027-03-21'],
    ['removed', () => removePause(paused, paused.pauses[0]), '2027-03-14'],
    ['resumed early', () => submitDates('resume', paused, '2027-02-12').value, '2027-03-16'],
    [
      'extended',
      () => submitDates('pause', paused, TODAY, { second: '2027-02-19' }, paused.pauses[0]).value,
      '2027-03-24',
    ],
    [
      'entered again, longer',
      () => submitDates('pause', paused, TODAY, { second: '2027-02-19', laterChoice: 'shift' }).value,
      '2027-03-24',
    ],
    [
      'entered on two devices for different days',
      () =>
        withParts(
          'plans',
          paused,
          submitDates('pause', taper, '2027-02-11', { second: '2027-02-18', laterChoice: 'shift' }).value,
          ['pauses.2027-02-11'],
        ),
      '2027-03-23',
    ],
  ])('leaves 7 days at each amount: %s', (_, edit, last) => {
    expect(amounts(edit())).toEqual(amounts(taper));
    expect([lastDayOf(edit()), endOf(edit())]).toEqual([last, last]);
  });

  test('with no end never ends the plan or moves it on', () => {
    const { value } = submitDates('pause', taper, TODAY);
    expect([planPhase(value, YEAR.to), stepOn(value, YEAR.to).regimen.dose]).toEqual(['paused', 60]);
    expect(describePlan(value, YEAR.to)).toBe('Taper, 60 to 5 mg; now paused');
    expect(lastDayOf(submitDates('end', value, '2027-04-01').value)).toBe('2027-04-01');
  });

  test('is refused outside the plan', () => {
    expect(submitDates('pause', taper, '2027-03-15').fields.first).toMatch(/after the last day, 14 Mar/);
    expect(submitDates('pause', taper, TODAY, { first: '2027-02-01' }).fields.first).toMatch(
      /before the start/,
    );
  });
});

describe('reopening', () => {
  test.each([
    ['End now', ended],
    ['a chosen last day', submitDates('end', taper, TODAY).value],
  ])('after %s returns to the planned end', (_, plan) => {
    expect(lastDayOf(plan)).toBe(TODAY);
    expect(outline(submitDates('reopen', plan, '2027-02-11').value)).toEqual(outline(taper));
    const later = (laterChoice?) => submitDates('reopen', plan, '2027-04-01', { laterChoice });
    expect(Object.keys(later().fields)).toEqual(['laterChoice']);
    expect(later('keep').fields.laterChoice).toMatch(/ended on 14 Mar/);
    expect(amounts(later('shift').value)).toEqual(amounts(taper));
  });
});

describe('a correction', () => {
  test('that moves the last step asks about the end date', () => {
    const moved = (from, laterChoice?) => submitCorrection(taper, 4, { from, laterChoice });
    expect(moved('2027-03-10').fields).toEqual({ laterChoice: 'Choose what happens to the end date.' });
    expect(outline(moved('2027-03-20', 'shift').value).at(-1)).toBe('03-20 03-26 5 mg');
    expect(moved('2027-03-20', 'keep').fields.from).toMatch(/after the last day/);
  });

  test('of the unit mends every step, while a change of unit leaves later amounts in theirs', () => {
    const units = ({ value }) => [
      ...new Set(dosesOf(value, { from: '2027-02-15', to: YEAR.to }).map(({ unit }) => unit)),
    ];
    expect(units(submitCorrection(taper, 0, { unit: 'mcg' }))).toEqual(['mcg']);
    expect(
      units(submitChange(taper, TODAY, { dose: '1', unit: 'g', route: 'intravenous', laterChoice: 'keep' })),
    ).toEqual(['mg']);
  });

  test('of the medicine asks for the unit where the two differ', () => {
    const to = (medicationCode) => submitCorrection(taper, 0, { medicine: { medicationCode } });
    expect(Object.keys(to('romiplostim-injection').fields)).toEqual(['unit']);
    expect(to('prednisone-oral').value.unit).toBe('mg');
  });
});

describe('untouched fields', () => {
  test('of a change follow the step in force on its date', () => {
    const { value } = submitChange(taper, TODAY, {
      from: '2027-03-01',
      times: [{ key: 0, time: '09:00' }],
      laterChoice: 'keep',
    });
    expect(outline(value)).toEqual(outline(taper));
    expect(stepOn(value, '2027-03-01').regimen).toMatchObject({ dose: 10, times: ['09:00'] });
  });

  test('of a weekly plan follow "Next dose on", which is refused on a weekday that is not ticked', () => {
    const moved = (weekdays) =>
      submitChange(makePlan({ scheduleType: 'weekly', weekdays, startDate: '2027-02-08' }), TODAY, {
        anchor: '2027-02-17',
      });
    expect(daysOf(moved([1]).value, YEAR).slice(0, 3)).toEqual(['02-08', '02-17', '02-24']);
    expect(moved([1, 4]).fields.anchor).toMatch(/is a Wednesday/);
  });

  test('make a typed medicine given once an infusion, unless its form was chosen', () => {
    const typed = {
      medicine: { customName: 'Trial drug', form: 'oral' },
      dose: '5',
      scheduleType: 'oneOffInfusion',
    };
    expect(submitNew(TODAY, typed).value).toMatchObject({ form: 'infusion', route: 'intravenous' });
    expect(submitNew(TODAY, { ...typed, form: 'injection' }).value).toMatchObject({
      form: 'injection',
      route: 'subcutaneous',
    });
  });
});

test('a weekly plan with every weekday unticked is refused', () => {
  expect(submitNew(TODAY, { medicine, dose: '5', scheduleType: 'weekly', weekdays: [] }).fields).toEqual({
    weekdays: 'Choose at least one weekday.',
  });
});

test.each(['2027-02-12', '2027-02-25'])('a change moves a one-off infusion to %s', (from) => {
  const plan = makePlan({ scheduleType: 'oneOffInfusion', startDate: '2027-02-20' });
  expect(daysOf(submitChange(plan, TODAY, { from }).value, YEAR)).toEqual([from.slice(5)]);
});

test('starting a taper again keeps its steps, however early it was ended', () => {
  expect(startAgainDraft(ended, TODAY)).toMatchObject({
    pattern: 'taper',
    taper: rows.map(() => ({ dose: '', days: '7' })),
  });
});

describe('what an edit changes', () => {
  test('is nothing for an untouched form', () => {
    expect(effects(paused, submitCorrection(paused, 2, {}).value)).toEqual([]);
  });

  test('gives the last day and each span of days, before and after', () => {
    expect(effects(taper, paused).slice(0, 4)).toEqual([
      'Last day | 14 Mar 2027 | 21 Mar 2027',
      '10 Feb to 14 Feb | 60 mg | Paused',
      '15 Feb to 16 Feb | 40 mg | Paused',
      '17 Feb to 21 Feb | 40 mg | 60 mg',
    ]);
  });

  test('tells of a new time, and of a moved rhythm', () => {
    const plan = makePlan({ scheduleType: 'everyNDays', intervalDays: 7, startDate: '2027-02-08' });
    const after = (touched) => effects(plan, submitChange(plan, TODAY, touched).value);
    expect(after({ times: [{ key: 0, time: '09:00' }] })).toEqual([
      'From 10 Feb 2027 | 50 mg every 7 days at 08:00 | 50 mg every 7 days at 09:00',
    ]);
    expect(after({ anchor: '2027-02-17' })).toEqual([
      '10 Feb to 16 Feb | 50 mg | No doses',
      'From 17 Feb 2027 | 50 mg first on 22 Feb | 50 mg first on 17 Feb',
    ]);
  });
});
