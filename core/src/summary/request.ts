import type { DoseLog } from '../dosing';
import { bleedDays } from '../entries';
import {
  checkWith,
  recordDays,
  refusal,
  shareExportSchema,
  whenOf,
  type Checked,
  type Collection,
  type FieldsOf,
  type ProfileFields,
  type RecordOf,
  type RecordsByCollection,
} from '../records';
import { addDays, momentOf, overlaps, type DayRange } from '../time';
import type { Paper } from './paper';

/** Plans and their dose logs share one section. `background` is the one source of what lies outside the range. */
export type SummarySection = Exclude<Collection, 'plans' | 'doses' | 'exports'> | 'treatments' | 'background';

export const SUMMARY_SECTIONS: Record<SummarySection, string> = {
  platelets: 'Platelet counts',
  treatments: 'Treatments',
  bleeds: 'Bleeds',
  pastTreatments: 'Past treatments',
  events: 'Events',
  bruises: 'Bruises',
  petechiae: 'Petechiae',
  wellbeing: 'Fatigue & mood',
  appointments: 'Appointments',
  activity: 'Activity',
  background: 'Background',
};

export interface SummaryOptions {
  /** A4 unless given. */
  paper?: Paper;
  /** Adds the tables of every entry. Off unless given. */
  appendix?: boolean;
  /** With `false`, the entries' notes are left out of the pages and the CSV. */
  notes?: boolean;
  /** Printed as given, and `''` is none. Unless given, Background brings the next haematology appointment's notes. */
  questions?: string;
}

export interface SummaryRequest extends SummaryOptions {
  range: DayRange;
  sections: readonly SummarySection[];
  today: string;
  profile: ProfileFields;
  /** Present when the device may not hold everything, and says why. */
  caveat?: string;
  /**
   * Every plan, and the records of the other types that reach into the range. Background needs every count, event, past
   * treatment and coming appointment, each plan's last dose, and the doses before `lastCounts`. More does no harm.
   */
  records: Omit<RecordsByCollection, 'exports'>;
  /** The logs that answer the range's doses, whenever they were made. */
  scheduledLogs: readonly DoseLog[];
}

/** The record that is kept of a shared summary, or why the choice cannot make one. */
export function checkSummaryChoice(
  range: DayRange,
  sections: readonly SummarySection[],
  today: string,
): Checked<FieldsOf<'exports'>> {
  // Days ahead can hold appointments, but a mistyped year would chart an open-ended plan for centuries.
  if (range.to > addDays(today, 366))
    return refusal({ rangeEnd: 'Last day can be at most a year from today.' });
  const [rangeStart, rangeEnd] = [range.from || undefined, range.to || undefined];
  return checkWith(shareExportSchema, { rangeStart, rangeEnd, sections });
}

export function has({ sections }: SummaryRequest, section: SummarySection): boolean {
  return sections.includes(section);
}

/** Those that share a day with the range, oldest first. */
export function entriesOf<C extends Exclude<Collection, 'exports'>>(
  request: SummaryRequest,
  collection: C,
  range = request.range,
): RecordOf<C>[] {
  const daysOf = (record: RecordOf<C>): DayRange =>
    collection === 'bleeds'
      ? bleedDays(record as RecordOf<'bleeds'>, request.today)
      : recordDays(collection, record);
  return (request.records[collection] as RecordOf<C>[])
    .filter((record) => overlaps(daysOf(record), range))
    .map((record) => ({ record, moment: momentOf(whenOf(collection, record)) }))
    .sort((a, b) => a.moment - b.moment)
    .map(({ record }) => record);
}
