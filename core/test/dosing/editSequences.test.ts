// Random sequences of edits, made through the screens' drafts and checked against a model that knows nothing of
// steps or anchors: a list of the days still to be taken, and the pauses that they are dealt around.
import fc from 'fast-check';
import {
  addDays,
  daysBetween,
  endPlanNow,
  localMoment,
  removePause,
  removeStep,
  stepOn,
  stepsOf,
} from '../../src';
import { submitChange, submitCorrection, submitDates, submitNew } from './screens';
import { dosesOf } from './support';

const START = '2027-02-08';
const dayAt = (offset) => addDays(START, offset);
const due = (plan) =>
  dosesOf(plan, { from: START, to: dayAt(600) }).map(
    ({ date, time, dose, unit }) => `${date} ${time} ${dose} ${unit}`,
  );

const pauseAt = (model, offset) => model.pauses.find(({ from, until }) => from <= offset && offset <= until);

/** The calendar offset of each of the model's days. */
function offsetsOf(model): number[] {
  let offset = -1;
  return model.days.map(() => {
    do offset += 1;
    while (pauseAt(model, offset)?.shifts);
    return offset;
  });
}

const expected = (model) =>
  offsetsOf(model).flatMap((offset, at) => {
    const { time, dose } = model.days[at];
    return pauseAt(model, offset) || at % model.every !== 0
      ? []
      : `${dayAt(offset)} ${time} ${dose} ${model.unit}`;
  });

function saved(checked) {
  expect(checked.fields).toBeUndefined();
  return checked.value;
}

const pick = (items, n) => items[n % items.length];
const choiceOf = ({ shifts }) => (shifts ? 'shift' : 'keep');
const storedPause = (plan, { from }) => plan.pauses.find((pause) => pause.from === dayAt(from));
const without = (model, pause) => ({ ...model, pauses: model.pauses.filter((other) => other !== pause) });
const withPause = (model, pause) => ({ ...model, pauses: [...model.pauses, pause] });
const isFree = (model, { from, until }) =>
  model.pauses.every((other) => other.until < from || other.from > until);
const shownPauses = (model) => model.pauses.filter(({ from }) => from <= offsetsOf(model).at(-1)!);

/** The places in the model of a step's first day and of the day after its last. */
function placesOf(model, { from, nextFrom }) {
  const before = (day) => offsetsOf(model).filter((offset) => offset < daysBetween(START, day)).length;
  return [before(from), nextFrom ? before(nextFrom) : model.days.length];
}

/** Each gives the plan and the model after it, and the plan once it is taken back. Nothing, where it does not apply. */
const EDITS = {
  pause(plan, model, { n, length, shifts }) {
    const from = pick(offsetsOf(model), n);
    const pause = { from, until: from + length - 1, shifts };
    if (!isFree(model, pause)) return undefined;
    const next = saved(
      submitDates('pause', plan, dayAt(from), { second: dayAt(pause.until), laterChoice: choiceOf(pause) }),
    );
    return [next, withPause(model, pause), removePause(next, storedPause(next, pause))];
  },
  pauseThenResume(plan, model, { n, length, shifts }) {
    const from = pick(offsetsOf(model), n);
    if (!isFree(model, { from, until: Infinity })) return undefined;
    const open = saved(submitDates('pause', plan, dayAt(from)));
    const next = saved(
      submitDates('resume', open, dayAt(from + length), { laterChoice: choiceOf({ shifts }) }),
    );
    return [
      next,
      withPause(model, { from, until: from + length - 1, shifts }),
      saved(submitDates('resume', open, dayAt(from))),
    ];
  },
  editPause(plan, model, { n, length, shifts }) {
    const old = pick(shownPauses(model), n);
    const pause = old && { from: old.from, until: old.from + length - 1, shifts };
    if (!old || !isFree(without(model, old), pause)) return undefined;
    const edit = (from, to) =>
      saved(
        submitDates(
          'pause',
          from,
          START,
          { second: dayAt(to.until), laterChoice: choiceOf(to) },
          storedPause(from, old),
        ),
      );
    const next = edit(plan, pause);
    return [next, withPause(without(model, old), pause), edit(next, old)];
  },
  resumeEarly(plan, model, { n, length }) {
    const old = pick(shownPauses(model), n);
    if (!old || old.from + length > old.until) return undefined;
    const next = saved(submitDates('resume', plan, dayAt(old.from + length)));
    return [next, withPause(without(model, old), { ...old, until: old.from + length - 1 })];
  },
  removePause(plan, model, { n }) {
    const old = pick(shownPauses(model), n);
    return old && [removePause(plan, storedPause(plan, old)), without(model, old)];
  },
  endThenReopen(plan, model, { n, length, shifts: isNow }) {
    const offsets = offsetsOf(model).slice(0, -1);
    const last = pick(offsets, n);
    const gap = { from: last + 1, until: last + length, shifts: true };
    if (!isFree(model, { ...gap, from: last })) return undefined;
    const ended = isNow
      ? endPlanNow(plan, localMoment(dayAt(last), '23:30'))
      : saved(submitDates('end', plan, dayAt(last)));
    const reopened = (offset) => saved(submitDates('reopen', ended, dayAt(offset), { laterChoice: 'shift' }));
    return [reopened(gap.until + 1), withPause(model, gap), reopened(last)];
  },
  changeTime(plan, model, { n, length }) {
    const at = n % model.days.length;
    const time = `${10 + length}:00`;
    const from = dayAt(offsetsOf(model)[at]);
    const next = saved(submitChange(plan, START, { from, times: [{ key: 0, time }], laterChoice: 'keep' }));
    const days = model.days.map((day, place) =>
      place >= at && day.time === model.days[at].time ? { ...day, time } : day,
    );
    return [next, { ...model, days }];
  },
  changeAmount(plan, model, { n, length: dose }) {
    const at = n % model.days.length;
    const from = dayAt(offsetsOf(model)[at]);
    const [first, end] = placesOf(model, stepOn(plan, from) as any);
    const next = saved(submitChange(plan, START, { from, dose: String(dose), laterChoice: 'keep' }));
    const days = model.days.map((day, place) => (place >= at && place < end ? { ...day, dose } : day));
    return [next, { ...model, days }, at > first ? removeStep(next, stepOn(next, from).index) : undefined];
  },
  moveStep(plan, model, { n, length }) {
    const step = pick(stepsOf(plan).slice(1), n);
    const [at] = placesOf(model, step);
    const moved = {
      ...model,
      days: [...model.days.slice(0, at), ...Array(length).fill(model.days[at - 1]), ...model.days.slice(at)],
    };
    const move = (from, to) => saved(submitCorrection(from, step.index, { from: to, laterChoice: 'shift' }));
    const next = move(plan, dayAt(offsetsOf(moved)[at + length]));
    return [next, moved, move(next, step.from)];
  },
  correctUnit(plan, model, { n }) {
    const { index } = pick(stepsOf(plan), n);
    const unit = model.unit === 'mg' ? 'mcg' : 'mg';
    const next = saved(submitCorrection(plan, index, { unit }));
    return [next, { ...model, unit }, saved(submitCorrection(next, 0, { unit: model.unit }))];
  },
};

const anyRows = fc.array(
  fc.record({ dose: fc.integer({ min: 1, max: 80 }), days: fc.integer({ min: 1, max: 9 }) }),
  { minLength: 2, maxLength: 5 },
);
const anyEdit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  n: fc.nat(200),
  length: fc.integer({ min: 1, max: 9 }),
  shifts: fc.boolean(),
});

test('an edit changes only what it names, a shift conserves the days at each amount, and taking it back restores the doses', () => {
  const made = new Set();
  fc.assert(
    fc.property(
      anyRows,
      fc.constantFrom(1, 1, 2, 3),
      fc.array(anyEdit, { minLength: 4, maxLength: 12 }),
      (rows, every, edits) => {
        let plan = saved(
          submitNew(START, {
            medicine: { medicationCode: 'prednisolone-oral' },
            pattern: 'taper',
            taper: rows.map(({ dose, days }) => ({ dose: String(dose), days: String(days) })),
            ...(every > 1 && { scheduleType: 'everyNDays', intervalDays: String(every) }),
          }),
        );
        let model = {
          every,
          unit: 'mg',
          pauses: [],
          days: rows.flatMap(({ dose, days }) => Array(days).fill({ dose, time: '08:00' })),
        };
        for (const edit of edits) {
          const [next, nextModel, undone] = EDITS[edit.name](plan, model, edit) ?? [];
          if (!next) continue;
          made.add(edit.name);
          expect(due(next)).toEqual(expected(nextModel));
          expect(due(undone ?? plan)).toEqual(expected(model));
          [plan, model] = [next, nextModel];
        }
      },
    ),
    { seed: 12, numRuns: 100 },
  );
  expect(made).toEqual(new Set(Object.keys(EDITS)));
});
