import { describeAreas } from '../export/columns';
import {
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  BRUISE_SIZES,
  PETECHIAE_EXTENTS,
  PLATELET_SOURCES,
  PLATELET_UNIT,
  whenOf,
  type RecordOf,
} from '../records';
import { formatInstant } from '../time';
import type { Table } from '../trends';
import { entriesOf, type SummaryRequest } from './request';

type Timed = 'platelets' | 'bleeds' | 'bruises' | 'petechiae' | 'appointments';

const CELLS: { [C in Timed]: Record<string, (entry: RecordOf<C>) => string | number | undefined> } = {
  platelets: {
    [`Count, ${PLATELET_UNIT}`]: ({ value }) => value,
    Source: ({ source }) => PLATELET_SOURCES[source],
    Note: ({ note }) => note,
  },
  bleeds: {
    Type: ({ type }) => BLEED_TYPES[type],
    Severity: ({ severity }) => BLEED_SEVERITIES[severity],
    Duration: ({ durationMin }) => `${durationMin} min`,
    Note: ({ note }) => note,
  },
  bruises: {
    Bruises: ({ count }) => count,
    'Largest size': ({ size }) => BRUISE_SIZES[size],
    'Body areas': describeAreas,
    Note: ({ note }) => note,
  },
  petechiae: {
    Extent: ({ extent }) => PETECHIAE_EXTENTS[extent],
    'Body areas': describeAreas,
    Note: ({ note }) => note,
  },
  appointments: {
    Type: ({ type }) => APPOINTMENT_TYPES[type],
    Place: ({ place }) => place,
    Note: ({ notes }) => notes,
  },
};

export function entryTable<C extends Timed>(request: SummaryRequest, collection: C): Table {
  const cells = Object.values<(entry: RecordOf<C>) => string | number | undefined>(CELLS[collection]);
  return {
    columns: ['Date and time', ...Object.keys(CELLS[collection])],
    rows: entriesOf(request, collection).map((entry) => [
      formatInstant(whenOf(collection, entry)),
      ...cells.map((cell) => String(cell(entry) ?? '')),
    ]),
  };
}

/** Takes the chart's own table, which has a row for each of these days in the same order. */
export function withWellbeingNotes(request: SummaryRequest, { columns, rows }: Table): Table {
  const days = entriesOf(request, 'wellbeing');
  return { columns: [...columns, 'Note'], rows: rows.map((row, index) => [...row, days[index]?.note ?? '']) };
}
