import { describeBleedLength } from '../entries';
import { RECORD_COLUMNS, type Columns } from '../export/columns';
import { PLATELET_UNIT, spansDays, whenOf, type FieldsOf } from '../records';
import { formatPartialDates, formatWhen } from '../time';
import type { Table } from '../trends';
import { entriesOf, SUMMARY_SECTIONS, type SummaryRequest, type SummarySection } from './request';

const WITH_OWN_TABLE = ['treatments', 'wellbeing', 'activity', 'background'] as const;

export type ListedSection = Exclude<SummarySection, (typeof WITH_OWN_TABLE)[number]>;

/** The sections that are printed as a plain list of their entries. */
export const LISTED_SECTIONS = Object.keys(SUMMARY_SECTIONS).filter((section): section is ListedSection =>
  WITH_OWN_TABLE.every((other) => other !== section),
);

const NOT_ON_PAPER = [
  'Platelet unit',
  'Reminder',
  'Medication code',
  'Duration (minutes)',
  'Still going',
  'Until',
];
const PAPER_HEADINGS: Record<string, string> = { 'Platelet count': `Count, ${PLATELET_UNIT}` };

/** In words, what the CSV spreads over several columns. */
const PAPER_COLUMNS: { [C in ListedSection]?: Columns<FieldsOf<C>> } = {
  bleeds: { Duration: (bleed) => describeBleedLength(bleed) ?? 'Not known' },
};

function describeWhen(collection: ListedSection, entry: object): string {
  const when = whenOf(collection, entry);
  return spansDays(collection)
    ? formatPartialDates(when, (entry as { endDate?: string }).endDate)
    : formatWhen(when);
}

/** The CSV's columns, less those that would only fill the page. */
export function entryTable<C extends ListedSection>(request: SummaryRequest, collection: C): Table {
  const { Note, ...exported }: Columns<FieldsOf<C>> = RECORD_COLUMNS[collection];
  const all: Columns<FieldsOf<C>> = { ...exported, ...PAPER_COLUMNS[collection], ...(Note && { Note }) };
  const columns = Object.entries(all).filter(([heading]) => !NOT_ON_PAPER.includes(heading));
  return {
    columns: [
      spansDays(collection) ? 'When' : 'Date and time',
      ...columns.map(([heading]) => PAPER_HEADINGS[heading] ?? heading),
    ],
    rows: entriesOf(request, collection).map((entry) => [
      describeWhen(collection, entry),
      ...columns.map(([, cell]) => String(cell(entry) ?? '')),
    ]),
  };
}

/** Takes the chart's own table, which has a row for each of these days in the same order. */
export function withWellbeingNotes(request: SummaryRequest, { columns, rows }: Table): Table {
  const days = entriesOf(request, 'wellbeing');
  return { columns: [...columns, 'Note'], rows: rows.map((row, index) => [...row, days[index]?.note ?? '']) };
}
