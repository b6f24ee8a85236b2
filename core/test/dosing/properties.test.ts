import fc from 'fast-check';
import { RRule } from 'rrule';
import {
  addCounts,
  addDays,
  ALL_DAYS,
  amountAsTyped,
  changeFrom,
  correctionDraft,
  correctStep,
  countDoses,
  doseInstant,
  dueDoses,
  endPlanNow,
  extraLogs,
  isWithin,
  localDay,
  localMoment,
  logsOfDose,
  parseAmount,
  pausePlan,
  planFromDraft,
  removeStep,
  sharesRhythm,
  stepsOf,
  treatmentPeriods,
} from '../../src';
import { submitDates } from './screens';
import { dosesOf, makeLog, makePlan, regimen, valid, YEAR } from './support';

const holds = (property) => fc.assert(property, { seed: 20260601, numRuns: 150 });

const between = (min, max) => fc.integer({ min, max });
const day = between(0, 200).map((offset) => addDays('2026-03-01', offset));
const times = fc.subarray(['00:00', '02:30', '08:00', '12:30', '20:00', '23:59'], {
  minLength: 1,
  maxLength: 3,
});
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const dose = between(1, 100);

const plainRhythm = fc.oneof(
  fc.constant({ scheduleType: 'daily' }),
  fc.record({ scheduleType: fc.constant('weekly'), weekdays: fc.option(weekdays, { nil: undefined }) }),
  fc.record({ scheduleType: fc.constant('everyNDays'), intervalDays: between(2, 40) }),
);
const rhythm = fc.oneof(
  { arbitrary: plainRhythm, weight: 4 },
  fc.record({ cycle: fc.record({ onDays: between(1, 6), offDays: between(1, 20) }) }),
  fc.record({ alternateDose: dose }),
  fc.record({
    amounts: fc.array(fc.record({ weekday: between(1, 7), dose }), { minLength: 1, maxLength: 3 }),
  }),
  fc.constant({ scheduleType: 'asNeeded', times: [] }),
  fc.constant({ scheduleType: 'oneOffInfusion' }),
);
const anyRegimen = fc
  .tuple(dose, times, rhythm)
  .map(([dose, times, rest]) => regimen({ dose, times, ...rest }));

const anyPlan = fc
  .record({
    first: anyRegimen,
    startDate: day,
    steps: fc.array(fc.tuple(anyRegimen, between(1, 30), between(0, 5)), { maxLength: 4 }),
    pauses: fc.array(fc.tuple(day, between(0, 20)), { maxLength: 2 }),
    length: fc.option(between(0, 200), { nil: undefined }),
  })
  .map(({ first, startDate, steps, pauses, length }) => {
    let from = startDate;
    const changes = steps.map(([step, gap, wait], index) => {
      from = addDays(from, gap);
      return {
        ...step,
        from,
        anchor: sharesRhythm(steps[index - 1]?.[0] ?? first, step) ? undefined : addDays(from, wait),
      };
    });
    return makePlan({
      ...first,
      startDate,
      changes,
      pauses: pauses.map(([from, days]) => ({ from, until: addDays(from, days) })),
      endDate: length === undefined ? undefined : addDays(startDate, length),
    });
  });

/** Logs on the plan's own doses, some of them twice. */
const planWithLogs = fc
  .tuple(
    anyPlan,
    fc.array(fc.tuple(fc.nat(), fc.constantFrom('taken', 'missed', 'skipped')), { maxLength: 25 }),
  )
  .map(([plan, picks]) => {
    const doses = dosesOf(plan).slice(0, 60);
    const logs = picks.slice(0, doses.length).map(([pick, status]) => {
      const { date, time } = doses[pick % doses.length];
      return makeLog(date, time, { status });
    });
    return { plan, logs };
  });

const later = fc.constantFrom('keep', 'drop', 'shift');
const laterSteps = (choice, after): any => ({ choice, to: addDays(after, 9) });
const notBefore = (a, b) => (a > b ? a : b);

test('plain schedules agree with an independent recurrence library', () => {
  const utc = (date) => new Date(`${date}T00:00:00Z`);
  holds(
    fc.property(plainRhythm, day, between(0, 400), day, (rhythm: any, startDate, length, from) => {
      const endDate = addDays(startDate, length);
      const range = { from, to: addDays(from, 300) };
      const rule = new RRule({
        freq: rhythm.scheduleType === 'weekly' ? RRule.WEEKLY : RRule.DAILY,
        interval: rhythm.intervalDays ?? 1,
        byweekday: rhythm.weekdays?.map((weekday) => weekday - 1),
        dtstart: utc(startDate),
        until: utc(endDate),
      });
      const expected = rule
        .between(utc(range.from), utc(range.to), true)
        .map((date) => date.toISOString().slice(0, 10));
      expect(dosesOf(makePlan({ ...rhythm, startDate, endDate }), range).map(({ date }) => date)).toEqual(
        expected,
      );
    }),
  );
});

test('splitting a range changes neither its doses nor its counts', () => {
  holds(
    fc.property(planWithLogs, day, day, ({ plan, logs }, cut, today) => {
      const halves = [
        { from: YEAR.from, to: cut },
        { from: addDays(cut, 1), to: YEAR.to },
      ];
      expect(halves.flatMap((half) => dueDoses(plan, logs, half, today))).toEqual(
        dueDoses(plan, logs, YEAR, today),
      );
      expect(halves.map((half) => countDoses(plan, logs, half, today)).reduce(addCounts)).toEqual(
        countDoses(plan, logs, YEAR, today),
      );
    }),
  );
});

test('a change from a date alters no earlier day', () => {
  holds(
    fc.property(
      planWithLogs,
      anyRegimen,
      day,
      later,
      fc.boolean(),
      ({ plan, logs }, regimen, chosen, choice, carry) => {
        const from = notBefore(chosen, plan.startDate);
        fc.pre(!plan.endDate || from <= plan.endDate);
        const changed = valid(changeFrom(plan, { regimen, from }, laterSteps(choice, from), carry));
        const earlier = { from: YEAR.from, to: addDays(from, -1) };
        expect(dueDoses(changed, logs, earlier, from)).toEqual(dueDoses(plan, logs, earlier, from));
      },
    ),
  );
});

test('no edit loses a log: each answers one dose or is an extra', () => {
  const edits = {
    change: (plan, regimen, from) => changeFrom(plan, { regimen, from: notBefore(from, plan.startDate) }),
    correct: (plan, regimen) => correctStep(plan, 0, { regimen, from: plan.startDate }, true),
    removeStep: (plan) => removeStep(plan, 1),
    pause: (plan, _, from) => pausePlan(plan, { from }),
    resume: (plan, _, from) => submitDates('resume', plan, from, { laterChoice: 'shift' }).value ?? plan,
    end: (plan, _, from) => endPlanNow(plan, localMoment(from, '10:00')),
    reopen: (plan, _, from) => submitDates('reopen', plan, from, { laterChoice: 'shift' }).value ?? plan,
  };
  const edit = fc.tuple(fc.constantFrom(...Object.keys(edits)), anyRegimen, day);
  holds(
    fc.property(planWithLogs, fc.array(edit, { minLength: 1, maxLength: 4 }), ({ plan, logs }, sequence) => {
      const untouched = structuredClone(logs);
      const edited = sequence.reduce(
        (current, [name, regimen, from]) => valid(edits[name](current, regimen, from)),
        plan,
      );
      const answers = dueDoses(edited, logs, { from: YEAR.from, to: '2032-12-31' }, '2026-06-01').flatMap(
        logsOfDose,
      );
      const ids = (some) => some.map(({ id }) => id).sort();

      expect(ids([...answers, ...extraLogs(edited, logs)])).toEqual(ids(logs));
      expect(logs).toEqual(untouched);
    }),
  );
});

test('saving a correction with nothing altered keeps every dose', () => {
  holds(
    fc.property(anyPlan, fc.nat(), (plan, pick) => {
      const index = pick % stepsOf(plan).length;
      const checked: any = planFromDraft(correctionDraft(plan, index), { kind: 'correction', plan, index });
      expect(checked).toMatchObject({ ok: true });
      expect(dosesOf(checked.value)).toEqual(dosesOf(plan));
    }),
  );
});

test('every dose lies in a treatment period', () => {
  holds(
    fc.property(anyPlan, (plan) => {
      const periods = treatmentPeriods(plan, YEAR);
      expect(dosesOf(plan).filter(({ date }) => !periods.some((period) => isWithin(date, period)))).toEqual(
        [],
      );
    }),
  );
});

test("a dose's instant is on its own day in this zone, also where the clocks change at midnight", () => {
  const plan = makePlan({
    startDate: YEAR.from,
    endDate: YEAR.to,
    times: ['00:00', '00:30', '02:30', '23:30'],
  });
  const doses = dosesOf(plan, ALL_DAYS);
  expect(doses).toHaveLength(365 * 4);
  expect(doses.filter(({ date, time }) => localDay(doseInstant(date, time)) !== date)).toEqual([]);
});

test('an amount shown in a field is read back as itself', () => {
  holds(
    fc.property(between(1, 5_000_000), (thousandths) => {
      const value = thousandths / 1000;
      expect(parseAmount(amountAsTyped(value))).toEqual({ ok: true, value });
    }),
  );
});
