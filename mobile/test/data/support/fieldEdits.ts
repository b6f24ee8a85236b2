// Edits of single fields, each with a value that no other edit has, and what must hold of them in the end.
import { addDays, daysBetween } from '@symptom-diary/core/time';
import { count, log, plan } from './world';

const PLAN_ID = '00000000-0000-4000-8000-000000000020';
const FIRST_PAUSE = '2024-02-01';

const number = (name) => ({ set: (mark) => ({ [name]: mark }), marksIn: (fields) => [fields[name]] });
const text = (name) => ({ set: (mark) => ({ [name]: `${mark}` }), marksIn: (fields) => [+fields[name]] });
const pause = {
  set(mark, { pauses = [] }) {
    const from = addDays(FIRST_PAUSE, mark * 2);
    return { pauses: [...pauses, { from, until: from }] };
  },
  marksIn: ({ pauses = [] }) => pauses.map(({ from }) => daysBetween(FIRST_PAUSE, from) / 2),
};

const UNMARKED = 999;

// prettier-ignore
export const SUBJECTS = [
  { collection: 'platelets', id: '00000000-0000-4000-8000-000000000010', first: count(UNMARKED), fields: [number('value'), text('note')] },
  { collection: 'wellbeing', id: '2024-03-10', first: { date: '2024-03-10', fatigue: 1, mood: 1 }, fields: [text('note')] },
  { collection: 'plans', id: PLAN_ID, first: plan(UNMARKED), fields: [number('dose'), pause] },
  { collection: 'doses', id: '00000000-0000-4000-8000-000000000030', first: log(PLAN_ID, '2024-03-10', { amount: UNMARKED }), fields: [number('amount'), text('note')] },
  { collection: 'profile', id: 'profile', first: { plateletReference: UNMARKED }, fields: [number('plateletReference'), text('displayName')] },
];

export function marksIn(subject, record) {
  return record
    ? subject.fields.flatMap((field) => field.marksIn(record)).filter((mark) => mark < UNMARKED)
    : [];
}

export function shownOn({ diary }, { collection, id }) {
  return collection === 'profile'
    ? diary.profile
    : diary.read(collection, (view) => view.one(collection, id));
}

export function saveOn({ diary }, { collection, id }, fields, opened) {
  return collection === 'profile'
    ? diary.saveProfile(fields, opened)
    : diary.save(collection, fields, id, opened);
}

/** What the users did to one record. */
export class History {
  written = new Set();
  /** Seen by someone who then typed another value in its place. */
  replaced = new Set();
  /** What each person who deleted the record saw in it. */
  deletions = [];

  noteEdit(before, after, mark) {
    this.written.add(mark);
    for (const seen of before) if (!after.includes(seen)) this.replaced.add(seen);
  }

  /** `standing` is null for a record that is gone. `offered` are in a version that some phone shows beside it. */
  faults(standing, offered) {
    const accountedFor = [...(standing ?? []), ...offered, ...this.replaced, ...this.deletions.flat()];
    const lost = [...this.written].filter((mark) => !accountedFor.includes(mark));
    // An edit that outlives a deletion brings back the whole record as its phone knew it.
    const undone =
      this.deletions.length > 0 ? [] : (standing ?? []).filter((mark) => this.replaced.has(mark));
    const isRevived =
      !!standing && this.deletions.some((seen) => [...this.written].every((mark) => seen.includes(mark)));
    return { lost, undone, isRevived };
  }
}
