import {
  alreadyLogged,
  doseDraft,
  EXTRA,
  likelyDose,
  localMoment,
  logFromDraft,
  occasionsFor,
  rivalOccasions,
  toInstant,
} from '../../src';
import { extraLog, makeLog, makePlan, regimen } from './support';

const TODAY = '2026-06-10';
const YESTERDAY = '2026-06-09';

const at = (day, time) => toInstant(localMoment(day, time));

/** The form at `time` today, after the user has touched these fields. */
function fill(plan, touched = {}, { time = '09:00', ...opened }: any = {}): any {
  const now = localMoment(TODAY, time);
  const opening = { day: TODAY, now, logs: opened.edited ? [opened.edited] : [], planId: plan.id, ...opened };
  const draft = doseDraft([plan], opening, touched);
  return { draft, ...logFromDraft(draft, plan, now, opened.edited) };
}

describe('the dose form', () => {
  const plan = makePlan();
  const now = localMoment(TODAY, '09:00');
  const logged = (typed) => fill(plan, typed);

  test("opens on today's dose at the planned amount, with no site chosen", () => {
    expect(logged({}).value).toMatchObject({
      scheduledDate: TODAY,
      scheduledTime: '08:00',
      amount: 50,
      unit: 'mg',
      injectionSite: undefined,
    });
  });

  test("picks no dose once today's is taken, and says when it was", () => {
    const logs = [makeLog(TODAY, '08:00', { at: `${TODAY}T08:12:00+01:00` })];
    expect(likelyDose(plan, logs, now)).toBeUndefined();
    expect(alreadyLogged(plan, logs, TODAY, TODAY, '')).toBe(
      'The 08:00 dose is already logged as taken today at 08:12.',
    );
    expect(Object.keys(logged({ occasion: '' }).fields)).toEqual(['occasion']);
  });

  test('keeps no amount for a dose not taken, and no schedule for an extra one', () => {
    expect(logged({ status: 'missed', amount: 'x' }).value.amount).toBeUndefined();
    expect(logged({ occasion: EXTRA, amount: '5' }).value.scheduledDate).toBeUndefined();
  });

  test('refuses an ambiguous amount and a future time together', () => {
    expect(Object.keys(logged({ amount: '1.000', at: '2026-06-12T08:00:00Z' }).fields).sort()).toEqual([
      'amount',
      'at',
    ]);
  });

  test('saves an edited log as it was, whatever the plan has become', () => {
    const { id, ...log } = makeLog('2026-06-02', '20:00', {
      amount: 1.125,
      unit: 'g',
      injectionSite: 'Left thigh',
      note: 'Late',
    });
    expect(fill(plan, {}, { edited: { id, ...log } }).value).toEqual(log);
  });
});

describe('untouched fields', () => {
  const stepped = makePlan({ dose: 60, changes: [{ ...regimen({ dose: 40 }), from: TODAY }] });
  const nightly = makePlan({ times: ['23:00'] });

  test('follow the chosen dose, and touched ones stay', () => {
    const occasion = `${YESTERDAY} 08:00`;
    expect(fill(stepped).value).toMatchObject({ at: at(TODAY, '09:00'), amount: 40 });
    expect(fill(stepped, { occasion }).value).toMatchObject({ at: at(YESTERDAY, '08:00'), amount: 60 });
    expect(fill(stepped, { occasion, amount: '40', at: at(TODAY, '01:00') }).value).toMatchObject({
      at: at(TODAY, '01:00'),
      amount: 40,
    });
  });

  test.each([
    ['00:20', at(TODAY, '00:20')],
    ['09:00', at(YESTERDAY, '23:00')],
  ])("date last night's dose alike from its row and from Add, at %s", (time, expected) => {
    const occasion = `${YESTERDAY} 23:00`;
    expect(fill(nightly, {}, { time, day: YESTERDAY, occasion }).value.at).toBe(expected);
    expect(fill(nightly, { occasion }, { time }).value.at).toBe(expected);
  });

  test('follow the status', () => {
    const missed = makeLog(YESTERDAY, '08:00', { status: 'missed', amount: undefined, unit: undefined });
    const edit = (touched) => fill(stepped, touched, { edited: missed, day: YESTERDAY }).value;
    expect(edit({ status: 'taken' })).toMatchObject({ amount: 60, unit: 'mg' });
    expect(edit({ occasion: '2026-06-08 08:00' }).at).toBe(at('2026-06-08', '08:00'));
    expect(fill(stepped, { status: 'missed' }).value.at).toBe(at(TODAY, '08:00'));
  });

  test("keep a taken log's own time and amount when it is given to another dose", () => {
    const edited = makeLog(TODAY, '08:00', { amount: 45, at: at(TODAY, '08:05') });
    expect(fill(stepped, { occasion: `${YESTERDAY} 08:00` }, { edited }).value).toMatchObject({
      at: edited.at,
      amount: 45,
    });
  });

  test('follow the date for a medicine taken as needed', () => {
    const asNeeded = { scheduleType: 'asNeeded', times: [] };
    const plan = makePlan({ ...asNeeded, changes: [{ ...regimen({ ...asNeeded, dose: 25 }), from: TODAY }] });
    expect(fill(plan).value.amount).toBe(25);
    expect(fill(plan, { at: at(YESTERDAY, '10:00') }).value.amount).toBe(50);
  });
});

describe('an extra dose', () => {
  const plan = makePlan();

  test.each([
    ['amount', { amount: '' }],
    ['status', { status: 'missed' }],
    ['status', { status: 'skipped' }],
    ['at', { at: at('2026-05-31', '23:59') }],
  ])('is refused for its %s: %j', (field, touched) => {
    expect(Object.keys(fill(plan, { occasion: EXTRA, amount: '5', ...touched }).fields)).toEqual([field]);
  });

  test('on an earlier day is given no time of its own accord', () => {
    expect(Object.keys(fill(plan, { amount: '5' }, { day: YESTERDAY, occasion: EXTRA }).fields)).toEqual([
      'at',
    ]);
  });

  test('that was stored with such faults still takes a note, but no new fault', () => {
    const edited = extraLog(at('2026-05-20', '10:00'), {
      status: 'missed',
      amount: undefined,
      unit: undefined,
    });
    expect(fill(plan, { note: 'Away' }, { edited }).ok).toBe(true);
    const { fields } = fill(plan, { status: 'taken', at: at('2016-05-20', '10:00') }, { edited });
    expect(Object.keys(fields).sort()).toEqual(['amount', 'at']);
  });
});

describe('a date that does not fit the chosen dose', () => {
  const daily = makePlan();
  const twice = makePlan({ times: ['08:00', '20:00'] });
  const nightly = makePlan({ times: ['23:00'] });
  const weekly = makePlan({ scheduleType: 'weekly', weekdays: [1] });

  test('is refused when it is more than a month off', () => {
    expect(fill(daily, { at: at('2016-06-10', '09:00') }).fields.at).toMatch(
      /more than 31 days from the dose due on 10 Jun 2026/,
    );
  });

  test("puts that day's doses on offer", () => {
    const query = { day: TODAY, today: TODAY, typedDay: '2026-06-03', chosen: '' };
    expect(occasionsFor(daily, [], query)[0].value).toBe('2026-06-03 08:00');
  });

  test('is not invited by offering a dose that is months away', () => {
    const query = { day: TODAY, today: TODAY, typedDay: TODAY, chosen: '' };
    expect(occasionsFor(makePlan({ startDate: '2026-12-01' }), [], query)).toMatchObject([{ value: EXTRA }]);
  });

  // prettier-ignore
  test.each([
    ['the day before',                     daily,   '10 08:00', '09 09:00', false, [],                   ['Yesterday, 08:00']],
    ['late on the day before',             daily,   '10 08:00', '09 22:00', true,  [],                   ['Yesterday, 08:00']],
    ['a day that is logged',               daily,   '10 08:00', '09 09:00', false, [makeLog(YESTERDAY)], ['Extra dose']],
    ['a day with two doses',               twice,   '10 08:00', '09 09:00', true,  [],                   ['Yesterday, 08:00', 'Yesterday, 20:00']],
    ['the morning, for a guessed evening', twice,   '10 20:00', '10 08:10', true,  [],                   ['Today, 08:00']],
    ['the morning, for a named evening',   twice,   '10 20:00', '10 08:10', false, [],                   []],
    ['just after midnight',                nightly, '09 23:00', '10 00:20', true,  [],                   []],
    ['a weekly dose, one day late',        weekly,  '08 08:00', '09 10:00', false, [],                   []],
  ])('%s', (_, plan, due, taken, isGuess, logs, labels) => {
    const [date, time] = `2026-06-${due}`.split(' ');
    const [takenDay, takenTime] = `2026-06-${taken}`.split(' ');
    const choice = { dose: { date, time, unit: 'mg' }, at: at(takenDay, takenTime), isGuess };
    expect(rivalOccasions(plan, logs, choice, TODAY).map(({ label }) => label)).toEqual(labels);
  });
});
