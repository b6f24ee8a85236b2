import { RECORD_COLUMNS } from '../export/columns';
import { PLATELET_UNIT, whenOf } from '../records';
import { formatInstant } from '../time';
import type { Table } from '../trends';
import { entriesOf, SUMMARY_SECTIONS, type SummaryRequest, type SummarySection } from './request';

const WITH_OWN_TABLE = ['treatments', 'wellbeing', 'activity'] as const;

export type ListedSection = Exclude<SummarySection, (typeof WITH_OWN_TABLE)[number]>;

/** The sections that are printed as a plain list of their entries. */
export const LISTED_SECTIONS = Object.keys(SUMMARY_SECTIONS).filter((section): section is ListedSection =>
  WITH_OWN_TABLE.every((other) => other !== section),
);

const NOT_ON_PAPER = ['Platelet unit', 'Reminder'];
const PAPER_HEADINGS: Record<string, string> = { 'Platelet count': `Count, ${PLATELET_UNIT}` };

/** The CSV's columns, less those that would only fill the page. */
export function entryTable<C extends ListedSection>(request: SummaryRequest, collection: C): Table {
  const columns = Object.entries(RECORD_COLUMNS[collection]).filter(
    ([heading]) => !NOT_ON_PAPER.includes(heading),
  );
  return {
    columns: ['Date and time', ...columns.map(([heading]) => PAPER_HEADINGS[heading] ?? heading)],
    rows: entriesOf(request, collection).map((entry) => [
      formatInstant(whenOf(collection, entry)),
      ...columns.map(([, cell]) => String(cell(entry) ?? '')),
    ]),
  };
}

/** Takes the chart's own table, which has a row for each of these days in the same order. */
export function withWellbeingNotes(request: SummaryRequest, { columns, rows }: Table): Table {
  const days = entriesOf(request, 'wellbeing');
  return { columns: [...columns, 'Note'], rows: rows.map((row, index) => [...row, days[index]?.note ?? '']) };
}
