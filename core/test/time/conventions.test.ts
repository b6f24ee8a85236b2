import { diaryCsv, diaryJson } from '../../src/export';
import { buildSummary, summaryCsv, summaryNames } from '../../src/summary';
import {
  formatInstant,
  formatLongDay,
  formatNearDay,
  formatPartialDate,
  formatTime,
  setConventions,
  weekdaysInOrder,
} from '../../src/time';
import { sixYears, twentySeconds } from '../diaries';
import { blocksOf } from '../summary/diary';
import { requestFor } from '../summary/requests';
import { AMERICAN, BRITISH } from './conventions';

const plain = (text) => text.replace(/\s/g, ' ');

beforeEach(() => setConventions(AMERICAN));

test('every minute of the day reads as Intl’s 12-hour clock has it', () => {
  const clock = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });
  const moments = Array.from({ length: 1440 }, (_, minute) => new Date(minute * 60_000));
  expect(moments.map((moment) => plain(formatTime(moment.toISOString())))).toEqual(
    moments.map((moment) => plain(clock.format(moment))),
  );
});

test('a time stays on one line, and a date has none', () => {
  expect(['20:00', '2027-03-31', '2021', ''].map(formatTime)).toEqual(['8:00\u00A0PM', '', '', '']);
});

test('the month comes first, in words', () => {
  expect(plain(formatInstant('2027-03-31T23:30:00-04:00'))).toBe('Mar 31, 2027, 11:30 PM');
  expect(formatLongDay('2027-03-01')).toBe('Monday, March 1, 2027');
  expect(formatNearDay('2027-03-31', '2027-01-01')).toBe('Wed, Mar 31');
  expect(['2021', '2021-05', '2021-05-03'].map(formatPartialDate)).toEqual([
    '2021',
    'May 2021',
    'May 3, 2021',
  ]);
});

test('the clock, the order and the week are separate choices', () => {
  setConventions({ hour12: true, monthFirst: false, firstWeekday: 6 });
  expect(plain(formatInstant('2027-03-31T00:05:00Z'))).toBe('31 Mar 2027, 12:05 AM');
  expect(weekdaysInOrder()).toEqual([6, 7, 1, 2, 3, 4, 5]);
});

describe.each([
  ['six years', sixYears()],
  ['five tablets a day', twentySeconds()],
])('%s', (_name, diary) => {
  const request = requestFor(diary, { paper: 'Letter' });
  const inBoth = (read) =>
    [AMERICAN, BRITISH].map((conventions) => {
      setConventions(conventions);
      return read();
    });

  test('CSV, JSON and file names are the same everywhere', () => {
    const whole = { ...request, profile: { ...diary.profile, createdAt: diary.now }, exportedAt: diary.now };
    const [american, british] = inBoth(() => [
      diaryCsv(whole),
      diaryJson(whole),
      summaryCsv(request),
      summaryNames(request.range).fileName,
    ]);
    expect(american).toEqual(british);
    expect(american[0]).toMatch(/ at \d\d:\d\d/);
  });

  test('the longer wording pushes nothing off the summary’s first page', () => {
    const [american, british] = inBoth(() =>
      blocksOf([buildSummary(request).pages[0]]).map(({ title, aside, table }) => [
        title,
        aside,
        table?.rows.length,
      ]),
    );
    expect(american).toEqual(british);
  });
});
