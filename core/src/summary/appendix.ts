// The tables of every entry in the range.
import { describeBleedLength } from '../entries';
import { RECORD_COLUMNS, type Columns } from '../export/columns';
import { PLATELET_UNIT, spansDays, whenOf, type FieldsOf } from '../records';
import { formatPartialDates, formatWhen } from '../time';
import { withoutEmptyColumns, type Table } from '../trends';
import { doseTable } from './doseRuns';
import type { Part } from './layout/part';
import { tablePart } from './layout/table';
import { entriesOf, SUMMARY_SECTIONS, type SummaryRequest, type SummarySection } from './request';

type ListedSection = Exclude<SummarySection, 'treatments' | 'background'>;

const NOT_ON_PAPER = [
  'Platelet unit',
  'Reminder',
  'Medication code',
  'Duration (minutes)',
  'Still going',
  'Until',
  'Read at',
];
const PAPER_HEADINGS: Record<string, string> = { 'Platelet count': `Count, ${PLATELET_UNIT}` };

/** In words, what the CSV spreads over several columns. */
const PAPER_COLUMNS: { [C in ListedSection]?: Columns<FieldsOf<C>> } = {
  bleeds: { Length: (bleed) => describeBleedLength(bleed) ?? 'Not known' },
};

function describeWhen(collection: ListedSection, entry: object): string {
  const when = whenOf(collection, entry);
  return spansDays(collection)
    ? formatPartialDates(when, (entry as { endDate?: string }).endDate)
    : formatWhen(when);
}

/** The CSV's columns, less those that would only fill the page. */
function entryTable<C extends ListedSection>(request: SummaryRequest, collection: C): Table {
  const { Note, ...exported }: Columns<FieldsOf<C>> = RECORD_COLUMNS[collection];
  const all: Columns<FieldsOf<C>> = { ...exported, ...PAPER_COLUMNS[collection], ...(Note && { Note }) };
  const columns = Object.entries(all).filter(([heading]) => !NOT_ON_PAPER.includes(heading));
  return {
    columns: ['When', ...columns.map(([heading]) => PAPER_HEADINGS[heading] ?? heading)],
    rows: entriesOf(request, collection).map((entry) => [
      describeWhen(collection, entry),
      ...columns.map(([, cell]) => String(cell(entry) ?? '')),
    ]),
  };
}

export function entryParts(request: SummaryRequest): Part[] {
  return (Object.keys(SUMMARY_SECTIONS) as SummarySection[]).flatMap((section) => {
    if (section === 'background') return [];
    const [title, table] =
      section === 'treatments'
        ? ['Dose log', doseTable(request)]
        : [SUMMARY_SECTIONS[section], entryTable(request, section)];
    return table.rows.length > 0 ? tablePart({ title, noun: 'row', ...withoutEmptyColumns(table) }) : [];
  });
}
