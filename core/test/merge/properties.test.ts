import fc from 'fast-check';
import { addDays, changeFrom, correctStep, endPlanNow, pausePlan, planSchema, removeStep } from '../../src';
import { merge, revise } from '../../src/merge';
import { differingParts, toParts } from '../../src/merge/parts';
import { planInput, regimen } from '../dosing/support';
import { DAY, edited, made, minute, NOW } from './support';

const RUNS = { seed: 10, numRuns: 500 };
const day = fc.nat(12).map((days) => addDays('2026-06-01', days));
const at = fc.integer({ min: 1, max: 800 });
const anyRegimen = fc
  .tuple(fc.constantFrom(10, 25, 50), fc.constantFrom({}, { scheduleType: 'everyNDays', intervalDays: 3 }))
  .map(([dose, schedule]) => regimen({ dose, ...schedule }));

const planEdit = fc.oneof(
  fc.record({ regimen: anyRegimen, from: day }).map((step) => (plan) => changeFrom(plan, step)),
  fc.record({ regimen: anyRegimen, from: day }).map((step) => (plan) => correctStep(plan, 0, step)),
  day.map((from) => (plan) => pausePlan(plan, { from, until: addDays(from, 3) })),
  day.map((endDate) => (plan) => ({ ...plan, endDate })),
  fc.constant((plan) => removeStep(plan, 1)),
  fc.constant((plan) => endPlanNow(plan, new Date(NOW))),
);
const planEdits = fc.array(fc.tuple(planEdit, at), { maxLength: 3 });

function afterEdits(start, edits) {
  return edits.reduce((before, [edit, when]) => {
    const { success, data } = planSchema.safeParse(edit(before.fields));
    return success ? revise('plans', before, data, minute(when)) : before;
  }, start);
}

const planSides = fc.tuple(planEdits, planEdits, planEdits).map(([shared, mine, theirs]) => {
  const base = afterEdits(made('plans', planSchema.parse(planInput())), shared);
  return { base, mine: afterEdits(base, mine), theirs: afterEdits(base, theirs), now: NOW };
});

const forAnyPlans = (check) =>
  fc.assert(
    fc.property(planSides, (sides) => void check(merge('plans', sides), sides)),
    RUNS,
  );
const changes = (before, after) => differingParts(toParts('plans', before), toParts('plans', after));

test('both versions pass the schema', () => {
  forAnyPlans(({ merged, clash }) => {
    expect(planSchema.safeParse(merged.fields).error).toBeUndefined();
    expect(planSchema.safeParse(clash?.other ?? merged.fields).error).toBeUndefined();
  });
});

test('a part that nobody changed is unchanged', () => {
  forAnyPlans(({ merged }, { base, mine, theirs }) => {
    const changed = [...changes(base.fields, mine.fields), ...changes(base.fields, theirs.fields)];
    expect(changed).toEqual(expect.arrayContaining(changes(base.fields, merged.fields)));
  });
});

test('an edit that does not stand is reported, unless it is a pause that was joined', () => {
  forAnyPlans(({ merged, clash }, { base, mine, theirs }) => {
    const lost = [mine, theirs].flatMap(({ fields }) =>
      changes(base.fields, fields).filter((part) => changes(fields, merged.fields).includes(part)),
    );
    expect(clash ? [] : lost.filter((part) => !part.startsWith('pauses.'))).toEqual([]);
  });
});

test('merging again adds nothing', () => {
  forAnyPlans(({ merged }, sides) =>
    expect(merge('plans', { ...sides, theirs: merged }).merged).toBe(merged),
  );
});

test('a note that was typed stands, or a clash holds it', () => {
  const change = (note) => fc.record({ fatigue: fc.nat(10), note: fc.constant(note) }, { requiredKeys: [] });
  const side = (note) => fc.tuple(fc.option(change(note)), at);
  fc.assert(
    fc.property(fc.boolean(), side('mine'), side('theirs'), (isShared, ...edits) => {
      const base = isShared ? made('wellbeing', { ...DAY, note: 'old' }) : undefined;
      const [mine, theirs] = edits.map(([edit, when]) =>
        base ? edited('wellbeing', base, edit, when) : made('wellbeing', { ...DAY, ...edit }, when),
      );
      const { merged, clash } = merge('wellbeing', { base, mine, theirs, now: NOW });
      const notes = (...versions) =>
        versions.map((fields) => fields?.note).filter((note) => note && note !== 'old');
      expect(notes(merged.fields, clash?.other)).toEqual(
        expect.arrayContaining(notes(mine.fields, theirs.fields)),
      );
    }),
    { ...RUNS, examples: [[false, [{ note: 'mine' }, 1], [{ note: 'theirs' }, 1]]] },
  );
});
