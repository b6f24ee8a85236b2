// Nothing is printed more exactly than it was given.
import { describeConflict } from '../../src/conflicts';
import { timeline } from '../../src/entries';
import { buildSummary, summaryCsv, summaryHtml } from '../../src/summary';
import { drawChart, plateletChart } from '../../src/trends';
import { blocksOf, count, diaryOf, MARCH, readCsv, requestOf, rowsOf } from './diary';

const under = (takenAt, value) => ({ ...count(takenAt, value), below: true });
const figuresOf = ({ pages }) => blocksOf(pages).flatMap(({ figures = [] }) => figures);

test('a count of <5 with no time keeps both in the figures, the table, the page and the CSV', () => {
  const request = requestOf({ platelets: [under('2027-03-05', 5), count('2027-03-09T09:00:00Z', 5)] });
  const summary = buildSummary(request);
  expect(figuresOf(summary).map(({ label, value }) => `${label} ${value}`)).toEqual([
    'Latest in range 5',
    'Lowest in range <5',
    'Highest in range 5',
  ]);
  expect(rowsOf(request, 'Platelet counts')[0]).toEqual(['5 Mar 2027', '<5', 'Lab']);
  expect(summaryHtml(summary)).toContain('<b>&lt;5</b>');
  expect(readCsv(summaryCsv(request))[0]).toMatchObject({
    Date: '2027-03-05',
    Time: '',
    'Time zone': '',
    'Platelet count': '<5',
  });
});

test('a count with no time is later than the evening before in California', () => {
  const platelets = [count('2027-03-05', 40), count('2027-03-04T23:00:00-08:00', 20)];
  expect(figuresOf(buildSummary(requestOf({ platelets })))[0].value).toBe('40');
});

test('a chart gives a limit its own mark, label and key', () => {
  const chart = plateletChart(diaryOf({ platelets: [under('2027-03-05', 5)] }), {
    range: MARCH,
    today: MARCH.to,
    reference: 30,
  });
  const { labels, paths } = drawChart(chart, 360);
  expect(chart.table.rows).toEqual([['5 Mar 2027', '<5 ×10⁹/L']]);
  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['<5', 'Less than']));
  expect(paths.map(({ ink }) => ink)).not.toContain('platelets');
});

test('each length of a bleed prints in words', () => {
  const lengths = [{ lastDay: '2027-03-09' }, { ongoing: true }, { durationMin: 90 }, { durationMin: 0 }, {}];
  const bleeds = lengths.map((length) => ({
    occurredAt: '2027-03-01T08:00:00Z',
    type: 'menstrualHeavy',
    severity: 'mild',
    ...length,
  }));
  expect(rowsOf(requestOf({ bleeds }), 'Bleeds').map((row) => row.at(-1))).toEqual([
    '9 days, until 9 Mar 2027',
    'Still going',
    '1 h 30 min',
    'Under a minute',
    'Not known',
  ]);
  expect(rowsOf(requestOf({ bleeds }), 'Bleeds, worst first').map((row) => row.at(-1))).toEqual([
    'Still going',
    '9 days',
    '1 h 30 min',
    'Not known',
    'Under a minute',
  ]);
});

test('a bleed that began before the range and ran into it is in it', () => {
  const bleeds = [{ lastDay: '2027-03-02' }, { lastDay: '2027-02-28' }, { ongoing: true }].map((length) => ({
    occurredAt: '2027-02-24T08:00:00Z',
    type: 'menstrualHeavy',
    severity: 'mild',
    ...length,
  }));
  const request = requestOf({ bleeds }, { sections: ['bleeds'] });
  expect(rowsOf(request, 'Bleeds, worst first').map((row) => row.at(-1))).toEqual(['Still going', '7 days']);
  expect(readCsv(summaryCsv(request))).toHaveLength(2);
});

test('an event is in every summary that it overlaps, dated as it was given', () => {
  const events = [
    { type: 'pregnancy', date: '2026-08', endDate: '2027-04-02' },
    { type: 'splenectomy', date: '2027' },
    { type: 'infection', date: '2027-02' },
  ];
  const request = requestOf({ events }, { sections: ['events'] });
  expect(rowsOf(request, 'Events')).toEqual([
    ['Splenectomy', '2027'],
    ['Pregnancy', 'Aug 2026 to 2 Apr 2027'],
  ]);
  expect(readCsv(summaryCsv(request)).map((row) => row.Date)).toEqual(['2026-08', '2027']);
});

test('in the Diary, a month follows its days and a year its months', () => {
  const events = ['2021', '2020-12-31', '2021-01-01', '2021-01'].map((date) => ({ type: 'note', date }));
  expect(timeline(diaryOf({ events })).map(({ day, roughDate }) => roughDate ?? day)).toEqual([
    '2021-01-01',
    '2021-01',
    '2021',
    '2020-12-31',
  ]);
});

test('a conflict’s card tells <5 from 5, and names a month as a month', () => {
  const words = (collection, kept, other) => describeConflict({ collection, kind: 'clash', kept, other }, []);
  expect(words('platelets', under('2027-03-05', 5), count('2027-03-05', 5))).toMatchObject({
    subject: 'Platelet count, 5 Mar 2027',
    kept: [{ text: '<5 ×10⁹/L' }],
    other: [{ text: '5 ×10⁹/L' }],
  });
  expect(
    words('events', { type: 'injury', date: '2021-05' }, { type: 'injury', date: '2021' }),
  ).toMatchObject({
    subject: 'Event, May 2021',
    other: [{ text: '2021' }],
  });
});
