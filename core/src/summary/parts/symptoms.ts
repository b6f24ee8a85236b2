import { earliestDay, latestDay } from '../../dosing';
import { bleedDays, describeBleedLength } from '../../entries';
import { groupBy } from '../../groupBy';
import { BLEED_SEVERITIES, BLEED_TYPES, EVENT_TYPES, PETECHIAE_EXTENTS, type RecordOf } from '../../records';
import { countOf, dayOf, daysBetween, daysIn, formatDay } from '../../time';
import type { Part } from '../layout/part';
import { tablePart } from '../layout/table';
import { entriesOf, has, type SummaryRequest, type SummarySection } from '../request';
import { NONE_IN_RANGE, sentences, shortDates } from './wording';

type Bleed = RecordOf<'bleeds'>;

const SEVERITIES = Object.keys(BLEED_SEVERITIES);
const EXTENTS = Object.keys(PETECHIAE_EXTENTS);
const NONE = 'None recorded';

function minutesOf(bleed: Bleed, today: string): number {
  const { from, to } = bleedDays(bleed, today);
  return bleed.durationMin ?? daysBetween(from, to) * 1440;
}

function describeSeverities(bleeds: Bleed[]): string {
  const tallies = [...groupBy(bleeds, ({ severity }) => severity)].map(
    ([severity, own]) => `${own.length} ${severity}`,
  );
  return `${tallies.join(', ')}, as rated by the patient or a carer.`;
}

/** By the severity entered, then those still going, then the longest, then the latest. */
export function bleedsPart(request: SummaryRequest): Part | undefined {
  if (!has(request, 'bleeds')) return undefined;
  const bleeds = entriesOf(request, 'bleeds')
    .reverse()
    .sort(
      (a, b) =>
        SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
        Number(!!b.ongoing) - Number(!!a.ongoing) ||
        minutesOf(b, request.today) - minutesOf(a, request.today),
    );
  return tablePart({
    title: bleeds.length > 1 ? 'Bleeds, worst first' : 'Bleeds',
    laterTitle: 'Bleeds, continued',
    caption: bleeds.length > 0 ? describeSeverities(bleeds) : NONE_IN_RANGE,
    noun: 'bleed',
    pace: 1.5,
    columns: ['Type', 'Severity', 'Began', 'Length'],
    rows: bleeds.map((bleed) => [
      BLEED_TYPES[bleed.type],
      BLEED_SEVERITIES[bleed.severity],
      formatDay(dayOf(bleed.occurredAt)),
      describeBleedLength(bleed)?.replace(/, until .*/, '') ?? 'Not known',
    ]),
    isListed: true,
  });
}

/** The last of the highest. */
function highest<Entry>(entries: Entry[], valueOf: (entry: Entry) => number): Entry {
  return entries.reduce((most, entry) => (valueOf(entry) >= valueOf(most) ? entry : most));
}

function describeSkin<Entry extends { occurredAt: string }>(
  entries: Entry[],
  valueOf: (entry: Entry) => number,
  describe: (entry: Entry) => string,
): string {
  const latest = entries.at(-1);
  if (!latest) return NONE;
  const dated = (entry: Entry): string => `${describe(entry)} on ${formatDay(dayOf(entry.occurredAt))}`;
  if (entries.length === 1) return `1 entry: ${dated(latest)}`;
  const most = highest(entries, valueOf);
  return most === latest
    ? `${entries.length} entries. Most, and latest: ${dated(latest)}`
    : `${entries.length} entries. Most: ${dated(most)}\nLatest: ${dated(latest)}`;
}

function describeClearDays(request: SummaryRequest): string {
  const { from, to } = request.range;
  const days = entriesOf(request, 'events')
    .filter(({ type }) => type === 'clearDay')
    .flatMap(({ date, endDate = date }) =>
      daysIn({ from: latestDay(date, from), to: earliestDay(endDate, to) }),
    )
    .sort();
  const latest = days.at(-1);
  return latest ? `${countOf(new Set(days).size, 'day')}. Latest: ${formatDay(latest)}` : '';
}

function describeHospital(request: SummaryRequest): string {
  const visits = entriesOf(request, 'events')
    .filter(({ type }) => type === 'hospitalStay' || type === 'emergencyVisit')
    .reverse()
    .map(
      ({ type, date, endDate, title }) =>
        `${EVENT_TYPES[type]}, ${shortDates(date, endDate)}${title ? `: ${title}` : ''}`,
    );
  return sentences(visits.length > 1 && `${visits.length} times`, ...visits) || NONE;
}

function describeFatigue(request: SummaryRequest): string {
  const days = entriesOf(request, 'wellbeing');
  const latest = days.at(-1);
  if (!latest) return NONE;
  const last = `${latest.fatigue} of 10 on ${formatDay(latest.date)}`;
  if (days.length === 1) return last;
  const ends = new Set([-1, 1].map((sign) => highest(days, ({ fatigue }) => sign * fatigue).fatigue));
  return `${[...ends].join(' to ')} on ${days.length} days. Latest: ${last}`;
}

export function symptomsPart(request: SummaryRequest): Part | undefined {
  const lines: [SummarySection, label: string, words: string][] = [
    ['events', 'Hospital', describeHospital(request)],
    [
      'bruises',
      'Bruises',
      describeSkin(
        entriesOf(request, 'bruises'),
        ({ count }) => count,
        ({ count, size }) => `${count} (${count > 1 && size !== 'small' ? 'up to ' : ''}${size})`,
      ),
    ],
    [
      'petechiae',
      'Petechiae',
      describeSkin(
        entriesOf(request, 'petechiae'),
        ({ extent }) => EXTENTS.indexOf(extent),
        ({ extent }) => extent,
      ),
    ],
    ['events', 'Marked clear', describeClearDays(request)],
    ['wellbeing', 'Fatigue', describeFatigue(request)],
  ];
  const rows = lines.flatMap(([section, label, words]) =>
    has(request, section) && words ? [[label, words]] : [],
  );
  if (rows.length === 0) return undefined;
  return tablePart({
    title: 'Also in this range',
    noun: 'line on symptoms or visits',
    nouns: 'lines on symptoms or visits',
    columns: ['', ''],
    rows,
    leastRows: rows.length,
    pace: 2,
    isListed: true,
  });
}
