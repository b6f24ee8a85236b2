// What page 1 must tell a haematologist, and what becomes of whatever it has no room for.
import { buildSummary, summaryHtml } from '../../src/summary';
import { describeAge, describeTimeSince } from '../../src/time';
import { sixYears, twentySeconds, watchedChild } from '../diaries';
import { blocksOf, daily, IN_RANGE_ONLY, plan, requestOf, rowsOf, taken } from './diary';
import { fullestDiary, requestFor } from './requests';

const PAPERS = ['A4', 'Letter'];
const byTitle = (page) => Object.fromEntries(blocksOf([page]).map((block) => [block.title, block]));
const column = (block, index) => block.table.rows.map((row) => row[index]);

describe.each(PAPERS)('on %s', (paper) => {
  test('page 1 of six years has the seven parts in order, and each is whole', () => {
    const diary = sixYears();
    const summary = buildSummary(requestFor(diary, { paper }));
    expect(summary).toMatchObject({
      facts: [
        { lead: 'Age 38', detail: 'born 14 Mar 1988' },
        { lead: 'Diagnosed in November 2020', detail: 'about 6 years ago' },
      ],
      splenectomy: 'Splenectomy, 2023',
    });
    const page = byTitle(summary.pages[0]);
    expect(Object.keys(page)).toEqual([
      '',
      'Current treatment',
      'Platelets',
      'This range',
      'Whole course',
      'Last 8 counts, with doses',
      'Earlier treatments',
      'Bleeds, worst first',
      'Also in this range',
      'Patient’s questions',
    ]);
    expect(Object.values(page).filter(({ aside }) => aside)).toEqual([]);

    const [before, last] = diary.records.doses.slice(-2);
    expect(page['Current treatment'].table.rows).toEqual([
      [
        'Romiplostim',
        `${last.amount} ${last.unit} on 8 Dec 2026`,
        expect.stringContaining('every Tuesday'),
        '13 taken',
      ],
    ]);
    expect(page['Last 8 counts, with doses'].table.rows[7]).toEqual([
      '8 Dec 2026',
      String(diary.records.platelets.at(-1).value),
      `${before.amount} ${before.unit}, 7 days before`,
    ]);
    expect(page['Earlier treatments'].table.rows).toEqual(
      expect.arrayContaining([
        ['Prednisone', 'Nov 2020 to Feb 2021', 'Side effects'],
        ['Rituximab', 'May 2021', 'Course finished'],
        ['Dexamethasone', 'Mar 2021, Dec 2022', 'Did not work (Dec 2022); Course finished (Mar 2021)'],
      ]),
    );
    expect(page['Patient’s questions'].table.rows.flat()).toHaveLength(4);
    expect(summary.pages[0].foot).toMatch(/^On page 2: .*Each earlier course/);
  });

  test('page 1 of a watched child shows the bruises falling and the emergency visit', () => {
    const summary = buildSummary(requestFor(watchedChild(), { paper }));
    const page = byTitle(summary.pages[0]);
    expect(summary.facts[0].lead).toBe('Age 5');
    expect(summary.splenectomy).toBeUndefined();
    expect(page['Current treatment'].caption).toBe('None recorded.');
    expect(page['Bruises & petechiae']).toHaveProperty('chart');
    expect(Object.fromEntries(page['Also in this range'].table.rows)).toMatchObject({
      Hospital: expect.stringContaining('Emergency visit, 14 Nov 2026'),
      Bruises: expect.stringMatching(/Most: 24.*large.*Latest: 2.*small/s),
    });
  });

  test('five tablets all show, the one for ITP first', () => {
    const page = byTitle(buildSummary(requestFor(twentySeconds(), { paper })).pages[0]);
    expect(column(page['Current treatment'], 0)).toHaveLength(5);
    expect(column(page['Current treatment'], 0)[0]).toBe('Eltrombopag');
    expect(page['This range'].chart.lanes.map(({ label }) => label)).toContain('Eltrombopag');
    expect(page['Whole course'].drawing.labels.map(({ text }) => text)).not.toContain('Planned, no log');
  });

  test('the fullest diary keeps every part on page 1, and each says what it leaves out', () => {
    const request = requestFor(fullestDiary(), { paper });
    const { pages } = buildSummary(request);
    const page = byTitle(pages[0]);
    expect(pages).toHaveLength(2);
    expect(Object.keys(page).filter((title) => title !== 'Whole course')).toHaveLength(9);
    expect(page['Current treatment'].caption).toContain('Eltrombopag');
    expect(page['Last 8 counts, with doses'].table.rows).toHaveLength(8);
    expect(page['Bleeds, worst first'].aside).toMatch(/^\d+ of 100, see page 2$/);
    expect(column(page['Bleeds, worst first'], 1)[0]).toBe('Severe');
    expect(pages[1].foot).toMatch(/^Left out or shortened: .*\d+ bleeds/);
    for (const { table, aside } of blocksOf(pages)) {
      if (table?.rows.flat().some((cell) => cell.endsWith('…'))) expect(aside).toBeTruthy();
    }
    const html = summaryHtml(buildSummary(request));
    expect(html).toContain(request.profile.allergies);
    expect(html).not.toMatch(/Methyl(?!prednisolone)\w*…<\/td>/);
  });
});

test('with the appendix, every text that the pages cut short is there in full', () => {
  const request = requestFor(fullestDiary(), { appendix: true });
  const html = summaryHtml(buildSummary(request));
  const { bleeds, events, plans, pastTreatments, appointments } = request.records;
  const texts = [
    request.profile.otherConditions,
    ...[...bleeds, ...events, ...plans].flatMap(({ note }) => note ?? []),
    ...pastTreatments.map(({ outcome }) => outcome),
    ...appointments.flatMap(({ notes }) => notes.trim().split('\n')),
  ];
  expect(texts.filter((text) => !html.includes(text))).toEqual([]);
});

test('without Background, nothing from outside the range is printed', () => {
  const outside =
    /1988|Diagnosed|Sulfa|Low iron|Splenectomy|Rituximab|780<|Whole course|vaccines|\b202[0-4]\b/;
  const htmlOf = (choice) => summaryHtml(buildSummary(requestFor(sixYears(), { appendix: true, ...choice })));
  expect(htmlOf({})).toMatch(outside);
  expect(htmlOf(IN_RANGE_ONLY)).not.toMatch(outside);
});

test('Background names a splenectomy even when the other events are left out', () => {
  const summary = buildSummary(requestFor(sixYears(), { sections: ['platelets', 'background'] }));
  expect(summary.splenectomy).toBe('Splenectomy, 2023');
  expect(summaryHtml(summary)).not.toMatch(/Hospital|Romiplostim|Rituximab/);
  expect(summary.provenance).toContain('Some sections were left out.');
});

test('questions that are given take the place of the next visit’s', () => {
  const asked = (questions) =>
    rowsOf(requestFor(watchedChild(), { questions }), 'Patient’s questions').flat();
  expect(asked(undefined)).toEqual(['1. When can he go back to PE?', '2. What should the school watch for?']);
  expect(asked(' Can he swim? \r\n\n')).toEqual(['Can he swim?']);
  expect(asked('1) Swimming\n2) Flying')).toEqual(['1) Swimming', '2) Flying']);
  expect(asked('')).toEqual([]);
});

test('a past range gives today’s treatment with Background, and that of its last day without', () => {
  const diary = {
    plans: [plan({ changes: [{ ...daily(75), from: '2027-04-05' }] })],
    doses: [taken('2027-03-31', 50), taken('2027-04-09', 75)],
  };
  expect(rowsOf(requestOf(diary), 'Current treatment')[0][1]).toBe('75 mg on 9 Apr 2027');
  expect(rowsOf(requestOf(diary, IN_RANGE_ONLY), 'Treatment on 31 Mar 2027')[0].slice(1, 3)).toEqual([
    '50 mg on 31 Mar 2027',
    '50 mg daily at 08:00',
  ]);
});

test('an age turns on the birthday, and a time since diagnosis is no more exact than its date', () => {
  const ages = ['2020-03-10', '2020-03-11', '2026-01-10', '2027-03-01'].map((born) =>
    describeAge(born, '2027-03-10'),
  );
  expect(ages).toEqual(['7', '6', '14 months', 'under 1 month']);
  const times = ['2027-03', '2027-01', '2021-02', '2026', '2019'].map((date) =>
    describeTimeSince(date, '2027-03-10'),
  );
  expect(times).toEqual([
    'this month',
    '1 to 2 months ago',
    'about 6 years ago',
    'last year',
    'about 8 years ago',
  ]);
});
