import { unescape } from 'html-escaper';
import { buildSummary, checkSummaryChoice, summaryCsv, summaryHtml } from '../../src/summary';
import { daysIn } from '../../src/time';
import {
  AWKWARD_NOTES,
  blocksOf,
  count,
  daily,
  IN_RANGE_ONLY,
  MARCH,
  plan,
  PROFILE,
  readCsv,
  requestOf,
  rowsOf,
  taken,
} from './diary';

const htmlOf = (request) => summaryHtml(buildSummary(request));

/** One entry of each section on each day, with a number or a note that says which. */
function everySection(days) {
  const each = (make) => days.map((day) => make(day, `${day}T10:00:00Z`));
  return {
    plans: [plan({ startDate: '2027-01-01' })],
    platelets: each((day, at) => count(at, 40, `note-platelets-${day}`)),
    doses: each((day) => taken(day, 50, { note: `note-treatments-${day}` })),
    bleeds: each((day, occurredAt) => ({
      occurredAt,
      type: 'gum',
      durationMin: 1,
      severity: 'mild',
      note: `note-bleeds-${day}`,
    })),
    bruises: each((day, occurredAt) => ({
      occurredAt,
      count: 1,
      size: 'small',
      note: `note-bruises-${day}`,
    })),
    petechiae: each((day, occurredAt) => ({ occurredAt, extent: 'few', note: `note-petechiae-${day}` })),
    wellbeing: each((date) => ({ date, fatigue: 1, mood: 1, note: `note-wellbeing-${date}` })),
    appointments: each((day, at) => ({ at, type: 'gp', notes: `note-appointments-${day}` })),
    events: each((date) => ({ date, type: 'injury', note: `note-events-${date}` })),
    pastTreatments: each((date) => ({ date, customName: 'IVIG', outcome: `note-pastTreatments-${date}` })),
    activity: each((date) => ({ date, steps: 1, activeMinutes: date === '2027-03-15' ? 1315 : 1499 })),
  };
}

test.each(IN_RANGE_ONLY.sections)(
  'with only %s chosen, the files hold nothing of other sections or days',
  (section) => {
    const request = requestOf(everySection(['2027-02-28', '2027-03-15', '2027-04-01']), {
      sections: [section],
      appendix: true,
    });
    for (const text of [htmlOf(request), summaryCsv(request)]) {
      expect([...new Set(text.match(/note-\w+-2027-\d\d-\d\d|\b1315\b|\b1499\b/g))]).toEqual([
        section === 'activity' ? '1315' : `note-${section}-2027-03-15`,
      ]);
      expect(text.includes('Eltrombopag')).toBe(section === 'treatments');
      expect(text.includes('×10⁹/L')).toBe(section === 'platelets');
    }
  },
);

test('notes can be left out of the pages, the appendix and the CSV, which keeps every row', () => {
  const request = requestOf(everySection(['2027-03-15']), { appendix: true });
  const without = { ...request, notes: false };
  expect(htmlOf(without) + summaryCsv(without)).not.toContain('note-');
  expect(htmlOf(without)).toContain('Notes were left out.');
  expect(readCsv(summaryCsv(without))).toHaveLength(readCsv(summaryCsv(request)).length);
});

test('a run of identical doses is one row, which a gap, a change or a note ends', () => {
  const doses = daysIn(MARCH).flatMap((day, index) => [
    ...(index === 9 ? [] : [taken(day, index < 20 ? 50 : 25, index === 25 && { note: 'Late' })]),
    taken(day, 10, { at: `${day}T20:00:00Z`, scheduledTime: '20:00' }),
  ]);
  const request = requestOf({ plans: [plan({ times: ['08:00', '20:00'] })], doses });
  expect(
    rowsOf(request, 'Dose log').map(([when, number, , , amount]) => `${when}: ${number} × ${amount}`),
  ).toEqual([
    '1 Mar 2027 to 9 Mar 2027: 9 × 50 mg',
    '1 Mar 2027 to 31 Mar 2027: 31 × 10 mg',
    '11 Mar 2027 to 20 Mar 2027: 10 × 50 mg',
    '21 Mar 2027 to 25 Mar 2027: 5 × 25 mg',
    '26 Mar 2027, 08:05: 1 × 25 mg',
    '27 Mar 2027 to 31 Mar 2027: 5 × 25 mg',
  ]);
  expect(readCsv(summaryCsv(request)).filter((row) => row.Record === 'Dose log')).toHaveLength(61);
  expect(htmlOf(request)).not.toContain('Dose log');
});

test('the first page gives the name, the range, who entered it, and the latest and lowest counts', () => {
  const platelets = [
    count('2027-03-20T09:00:00Z', 61),
    count('2027-03-05T09:00:00Z', 8),
    count('2027-03-12T09:00:00Z', 140),
    count('2027-04-02T09:00:00Z', 2),
  ];
  const summary = buildSummary(requestOf({ platelets }));
  expect(summary).toMatchObject({ name: 'Zoë', range: '1 Mar 2027 to 31 Mar 2027' });
  expect(summary.provenance).toContain('entered by the patient');
  expect(
    blocksOf(summary.pages)
      .flatMap(({ figures = [] }) => figures)
      .map(({ label, value, detail }) => [label, value, detail]),
  ).toEqual([
    ['Latest in range', '61', '20 Mar 2027'],
    ['Lowest in range', '8', '5 Mar 2027'],
    ['Highest in range', '140', '12 Mar 2027'],
  ]);
});

test('a plan changed from 50 mg to 25 mg still shows 50 mg for earlier doses', () => {
  const request = requestOf({
    plans: [plan({ endDate: '2027-03-05', changes: [{ ...daily(25), from: '2027-03-03' }] })],
    doses: [
      taken('2027-03-01', 50),
      taken('2027-03-02', 50),
      taken('2027-03-03', 25),
      taken('2027-03-04', undefined, { status: 'missed', unit: undefined }),
    ],
  });
  expect(rowsOf(request, 'Treatments in this range')).toEqual([
    [
      'Eltrombopag, oral\nLast day 5 Mar 2027',
      '1 Mar 2027: 50 mg daily at 08:00\n3 Mar 2027: 25 mg daily at 08:00',
      '50 mg × 2, 25 mg × 1',
      '3 taken, 1 missed, 1 not logged',
    ],
  ]);
  expect(rowsOf(request, 'Dose log').map((row) => row[4])).toEqual(['50 mg', '25 mg', '']);
  const logs = readCsv(summaryCsv(request)).filter((row) => row.Record === 'Dose log');
  expect(logs.map((row) => row.Amount + row.Unit)).toEqual(['50mg', '50mg', '25mg', '']);
});

test('a treatment begun before the range shows the regimen then in force, and nothing from before or after', () => {
  const changes = [
    { ...daily(222), from: '2027-02-01' },
    { ...daily(333), from: '2027-04-05' },
  ];
  const pauses = [
    { from: '2027-01-10', until: '2027-01-12' },
    { from: '2027-03-30', until: '2027-04-03' },
  ];
  const ended = plan({ id: 'old', customName: 'Danazol', startDate: '2026-01-01', endDate: '2027-02-28' });
  const request = requestOf({
    plans: [plan({ ...daily(111), startDate: '2026-06-01', changes, pauses }), ended],
  });
  expect(rowsOf(request, 'Treatments in this range').map((row) => row.slice(0, 2))).toEqual([
    ['Eltrombopag, oral\nStarted 1 Jun 2026', '1 Feb 2027: 222 mg daily at 08:00\n30 Mar 2027: Paused'],
  ]);
  expect(summaryCsv(request)).not.toMatch(/111|333|2027-04|2027-01|Danazol/);
});

describe('an entry belongs to its own day', () => {
  const lateDose = (day, at) => taken(day, 50, { at, scheduledTime: '23:00' });
  const plans = [plan({ startDate: '2027-03-31', times: ['23:00'] })];
  const APRIL = { from: '2027-04-01', to: '2027-04-30' };

  test('a dose at 23:30 on 31 March in New York is in March', () => {
    const diary = { plans, doses: [lateDose('2027-03-31', '2027-03-31T23:30:00-04:00')] };
    expect(rowsOf(requestOf(diary), 'Dose log')[0][0]).toBe('31 Mar 2027, 23:30');
    expect(readCsv(summaryCsv(requestOf(diary))).at(-1)).toMatchObject({
      Date: '2027-03-31',
      Time: '23:30',
      'Time zone': 'UTC-04:00',
      'Scheduled date': '2027-03-31',
      'Scheduled time': '23:00',
    });
    expect(rowsOf(requestOf(diary, { range: APRIL }), 'Dose log')).toEqual([]);
  });

  test('a 31 March dose taken after midnight is listed in April, and does not read as not logged in March', () => {
    const diary = { plans, doses: [lateDose('2027-03-31', '2027-04-01T00:20:00-04:00')] };
    expect(rowsOf(requestOf(diary), 'Current treatment')[0].at(-1)).toBe('1 taken');
    expect(rowsOf(requestOf(diary), 'Dose log')).toEqual([]);
    expect(rowsOf(requestOf(diary, { range: APRIL }), 'Dose log')[0]).toContain('31 Mar, 23:00');
  });
});

test.each(AWKWARD_NOTES)('%j stays text in the pages and in the CSV', (text) => {
  const request = requestOf(
    {
      platelets: [count('2027-03-05T09:00:00Z', 8, text)],
      plans: [plan({ customName: text, unit: text, route: text })],
    },
    { profile: { ...PROFILE, displayName: text } },
  );
  const html = htmlOf(request);
  expect(html).not.toContain('<script');
  expect([...html.matchAll(/<td[^>]*>([^<]*)<\/td>/g)].map(([, cell]) => unescape(cell))).toContain(text);

  const [reading, regimen] = readCsv(summaryCsv(request));
  const expected = text.startsWith('=') ? `'${text}` : text;
  expect([reading.Note, regimen.Treatment, regimen.Unit, regimen.Route]).toEqual(Array(4).fill(expected));
});

test('an empty range says so under each heading, and its CSV still has the headings', () => {
  const request = requestOf({}, { sections: ['platelets'] });
  expect(blocksOf(buildSummary(request).pages)).toMatchObject([
    { title: 'Platelet counts', caption: 'None recorded in this range.' },
  ]);
  expect(summaryCsv(request)).toBe(
    '\uFEFFRecord,Date,Time,Time zone,Platelet count,Platelet unit,Source,Note\r\n',
  );
});

test.each([
  [{ from: '2027-03-31', to: '2027-03-01' }, ['bleeds'], 'Last day cannot be before the first day.'],
  [{ ...MARCH, from: '' }, ['bleeds'], 'First day is required.'],
  [{ ...MARCH, from: '0027-03-01' }, ['bleeds'], 'First day cannot be before 1900.'],
  [{ ...MARCH, to: '9027-03-01' }, ['bleeds'], 'Last day can be at most a year from today.'],
  [MARCH, [], 'Choose at least one section.'],
])('the choice %j, %j is refused', (range, sections, message) => {
  expect(checkSummaryChoice(range, sections as any, '2027-04-10')).toMatchObject({ ok: false, message });
});
