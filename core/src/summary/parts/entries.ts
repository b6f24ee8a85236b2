// Page 2's lists of entries, the latest first.
import { describeDoseLog } from '../../dosing';
import { describeEntry } from '../../entries';
import { APPOINTMENT_TYPES, EVENT_TYPES, whenOf } from '../../records';
import { ALL_DAYS, dayOf, formatDay, formatInstant, momentOf } from '../../time';
import { withoutEmptyColumns } from '../../trends';
import type { Part } from '../layout/part';
import { laterTablePart, type TableSpec } from '../layout/table';
import { entriesOf, type SummaryRequest } from '../request';
import { sentences, shortDates } from './wording';

function listPart({ columns, rows, ...spec }: TableSpec): Part | undefined {
  if (rows.length === 0) return undefined;
  return laterTablePart({ ...spec, ...withoutEmptyColumns({ columns, rows: rows.reverse() }) });
}

/** With Background, those of the whole course. */
export function eventsPart(request: SummaryRequest): Part | undefined {
  return listPart({
    title: 'Events',
    noun: 'event',
    columns: ['Event', 'When', 'Details'],
    rows: entriesOf(request, 'events', ALL_DAYS)
      .filter(({ type }) => type !== 'clearDay')
      .map(({ type, date, endDate, title, note }) => [
        EVENT_TYPES[type],
        shortDates(date, endDate),
        sentences(title, note),
      ]),
    pace: 2,
  });
}

export function appointmentsPart(request: SummaryRequest): Part | undefined {
  return listPart({
    title: 'Appointments',
    noun: 'appointment',
    columns: ['Type', 'When', 'Details'],
    rows: entriesOf(request, 'appointments').map(({ type, at, place, notes }) => [
      APPOINTMENT_TYPES[type],
      formatInstant(at),
      sentences(place, notes),
    ]),
    isListed: true,
    pace: 0.5,
  });
}

/** Events, plans and appointments have theirs in their own rows. */
export function notesPart(request: SummaryRequest): Part | undefined {
  const ofEntries = (['platelets', 'bleeds', 'bruises', 'petechiae', 'wellbeing'] as const).flatMap(
    (collection) =>
      entriesOf(request, collection)
        .filter(({ note }) => note)
        .map((entry) => ({ ...describeEntry(collection, entry), when: whenOf(collection, entry) })),
  );
  const ofDoses = entriesOf(request, 'doses')
    .filter(({ note }) => note)
    .map((log) => ({
      ...describeDoseLog(
        log,
        request.records.plans.find(({ id }) => id === log.planId),
      ),
      note: log.note,
      when: log.at,
    }));
  return listPart({
    title: 'Notes',
    noun: 'note',
    columns: ['Date', 'Entry', 'Note'],
    rows: [...ofEntries, ...ofDoses]
      .sort((a, b) => momentOf(a.when) - momentOf(b.when))
      .map(({ when, title, detail, note = '' }) => [formatDay(dayOf(when)), `${title} · ${detail}`, note]),
    isListed: true,
  });
}
