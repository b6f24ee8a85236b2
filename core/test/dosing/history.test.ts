import {
  changeDraft,
  correctionDraft,
  datesDraft,
  pastCoursesByMedicine,
  planFromDates,
  planFromDraft,
  startAgainDraft,
} from '../../src/dosing';
import { summaryCsv } from '../../src/summary';
import { diaryOf, plan, readCsv, requestOf, rowsOf } from '../summary/diary';

const TODAY = '2027-04-10';
const NOTES = { note: 'With no dairy', endReason: 'Liver tests' };
const saved = (fields) => diaryOf({ plans: [plan(fields)] }).plans[0];
const ranOut = saved({ endDate: '2027-03-20', ...NOTES });

function afterDates(action, before, typed = {}): any {
  const edit = { action, plan: before };
  return planFromDates({ ...datesDraft(edit, TODAY, false), ...typed }, edit);
}

test('the Past list gathers plans and past treatments under one name, the latest to end first', () => {
  const { plans, pastTreatments } = diaryOf({
    plans: [
      plan({ id: 'running' }),
      plan({ id: 'typed', customName: 'dexamethasone', endDate: '2027-03-04' }),
    ],
    pastTreatments: [
      { id: 'tablets', medicationCode: 'dexamethasone-oral', date: '2021-03' },
      { id: 'long', medicationCode: 'eltrombopag-oral', date: '2019', endDate: '2024' },
      { id: 'drip', medicationCode: 'dexamethasone-infusion', date: '2022' },
      { id: 'once', medicationCode: 'rituximab-infusion', date: '2021-05' },
    ],
  });
  const listed = pastCoursesByMedicine<any, any>(plans, pastTreatments, TODAY);
  expect(listed.map(({ name, courses }) => [name, ...courses.map(({ record }) => record.id)])).toEqual([
    ['Dexamethasone', 'typed', 'drip', 'tablets'],
    ['Eltrombopag', 'long'],
    ['Rituximab', 'once'],
  ]);
});

describe('a plan’s note and reason', () => {
  test('a last day takes a reason, and a long one is refused beside its field', () => {
    expect(afterDates('end', saved({}), { endReason: ' Rash ' }).value.endReason).toBe('Rash');
    expect(Object.keys(afterDates('end', saved({}), { endReason: 'x'.repeat(501) }).fields)).toEqual([
      'endReason',
    ]);
  });

  test.each(['', '2027-05-01'])('Reopen until “%s” clears the reason and keeps the note', (second) => {
    const { note, endReason } = afterDates('reopen', ranOut, { second }).value;
    expect([note, endReason]).toEqual([NOTES.note, undefined]);
  });

  test('a correction keeps the reason, unless it takes the end away', () => {
    const correct = (typed): any =>
      planFromDraft(
        { ...correctionDraft(ranOut, 0), ...typed },
        { kind: 'correction', plan: ranOut, index: 0 },
      );
    expect(correct({ dose: '25', endDate: '2027-03-21' }).value).toMatchObject(NOTES);
    expect(correct({ endDate: '' }).value.endReason).toBeUndefined();
  });

  test('a change keeps the note, and Start again takes neither', () => {
    const running = saved({ note: NOTES.note });
    const change = { ...changeDraft(running, TODAY, false), dose: '75' };
    expect(planFromDraft(change, { kind: 'change', plan: running })).toMatchObject({
      value: { note: NOTES.note },
    });
    const { value }: any = planFromDraft({ ...startAgainDraft(ranOut, TODAY), dose: '25' }, { kind: 'new' });
    expect([value.note, value.endReason]).toEqual([undefined, undefined]);
  });

  test('the summary and its CSV give the reason only if the plan stopped within the range', () => {
    const shown = (to) => {
      const request = requestOf({ plans: [ranOut] }, { range: { from: '2027-03-01', to } });
      const [[, regimen]] = rowsOf(request, 'Treatments in this range');
      const row = readCsv(summaryCsv(request)).find(({ Note }) => Note === NOTES.note);
      return [regimen.split('\n').slice(1), row['Why it stopped']];
    };
    expect(shown('2027-03-31')).toEqual([
      ['Why it stopped: Liver tests', 'Note: With no dairy'],
      'Liver tests',
    ]);
    expect(shown('2027-03-10')).toEqual([['Note: With no dairy'], '']);
  });
});
