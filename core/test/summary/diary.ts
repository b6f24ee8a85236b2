// Small diaries for the tests of charts, summaries and exports. Every amount is made up.
import Papa from 'papaparse';
import { COLLECTIONS, RECORD_TYPES } from '../../src/records';
import { buildSummary, SUMMARY_SECTIONS } from '../../src/summary';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };
export const AWKWARD_NOTES = [
  'one, two; three',
  'she said "fine"',
  'first line\nsecond line',
  'café 😀',
  '<script>alert(1)</script>',
  '=1+1',
  '=HYPERLINK("x")\nand a second line',
];

const STAMPS = { createdAt: '2026-01-01T00:00:00Z', updatedAt: '2026-01-02T00:00:00Z', version: 1 };
export const PROFILE = {
  id: 'account',
  email: 'zoe@example.org',
  displayName: 'Zoë',
  plateletReference: 30,
  ...STAMPS,
};
const PLAN_ID = '00000000-0000-4000-8000-000000000001';

export const daily = (dose) => ({ dose, unit: 'mg', route: 'oral', scheduleType: 'daily', times: ['08:00'] });
export const plan = (fields = {}) => ({
  id: PLAN_ID,
  customName: 'Eltrombopag',
  startDate: '2027-03-01',
  ...daily(50),
  ...fields,
});
export const count = (takenAt, value, note?) => ({ takenAt, value, source: 'lab', note });
export const taken = (day, amount, fields = {}) => ({
  planId: PLAN_ID,
  at: `${day}T08:05:00+00:00`,
  status: 'taken',
  amount,
  unit: 'mg',
  scheduledDate: day,
  scheduledTime: '08:00',
  ...fields,
});

/** Every record passes through its real schema, so no test rests on a record that the app would refuse. */
export function diaryOf(given): any {
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [
      collection,
      (given[collection] ?? []).map((fields, index) => ({
        ...RECORD_TYPES[collection].schema().parse(fields),
        id: fields.id ?? `${collection}-${index}`,
        ...STAMPS,
      })),
    ]),
  );
}

export function requestOf(given, choice = {}): any {
  const records = diaryOf(given);
  const sections = Object.keys(SUMMARY_SECTIONS);
  return {
    range: MARCH,
    sections,
    today: '2027-04-10',
    profile: PROFILE,
    records,
    scheduledLogs: records.doses,
    ...choice,
  };
}

export const IN_RANGE_ONLY = {
  sections: Object.keys(SUMMARY_SECTIONS).filter((name) => name !== 'background'),
};

export function blocksOf(pages): any[] {
  return pages.flatMap(({ bands }) => bands.flat());
}

/** Of the first table with that title, in the appendix if need be. */
export function rowsOf(request, title): string[][] {
  const blocks = blocksOf(buildSummary({ ...request, appendix: true }).pages);
  const rows = blocks.find((block) => block.title === title && block.table)?.table.rows ?? [];
  return rows.map((row) => row.map((cell) => cell.replaceAll('\u00A0', ' ')));
}

export function readCsv(text): any[] {
  const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true, delimiter: ',' });
  expect(errors).toEqual([]);
  return data;
}
