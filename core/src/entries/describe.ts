import {
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  BODY_AREAS,
  BRUISE_SIZES,
  MOODS,
  PETECHIAE_EXTENTS,
  PLATELET_SOURCES,
  PLATELET_UNIT,
  type FieldsOf,
} from '../records';
import { countOf } from '../time';
import type { EntryCollection } from './timeline';

export interface EntryWords {
  title: string;
  detail: string;
  note?: string;
}

/** Dose logs are described by `describeDoseLog`, which needs their plan. */
type DescribedCollection = Exclude<EntryCollection, 'doses'>;

function joined(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function areaNames(areas: (keyof typeof BODY_AREAS)[]): string {
  return areas.map((area) => BODY_AREAS[area]).join(', ');
}

function duration(minutes: number): string {
  if (minutes === 0) return 'Under a minute';
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

const DESCRIBERS: { [C in DescribedCollection]: (fields: FieldsOf<C>) => EntryWords } = {
  platelets: ({ value, source, note }) => ({
    title: 'Platelet count',
    detail: joined(`${value} ${PLATELET_UNIT}`, PLATELET_SOURCES[source]),
    note,
  }),
  bruises: ({ count, size, areas, note }) => ({
    title: countOf(count, 'bruise'),
    detail: joined(
      count === 1 ? BRUISE_SIZES[size] : `Largest: ${BRUISE_SIZES[size].toLowerCase()}`,
      areaNames(areas),
    ),
    note,
  }),
  petechiae: ({ extent, areas, note }) => ({
    title: 'Petechiae',
    detail: joined(PETECHIAE_EXTENTS[extent], areaNames(areas)),
    note,
  }),
  bleeds: ({ type, severity, durationMin, note }) => ({
    title: 'Bleed',
    detail: joined(BLEED_TYPES[type], BLEED_SEVERITIES[severity], duration(durationMin)),
    note,
  }),
  wellbeing: ({ fatigue, mood, note }) => ({
    title: 'Fatigue & mood',
    detail: joined(`Fatigue ${fatigue} of 10`, `Mood ${MOODS[mood - 1]?.toLowerCase()}`),
    note,
  }),
  appointments: ({ type, place, notes }) => ({
    title: type === 'other' ? 'Appointment' : `${APPOINTMENT_TYPES[type]} appointment`,
    detail: place ?? '',
    note: notes,
  }),
};

export function describeEntry<C extends DescribedCollection>(collection: C, fields: FieldsOf<C>): EntryWords {
  return DESCRIBERS[collection](fields);
}
