import { planName } from '../medications';
import {
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  BODY_AREAS,
  BRUISE_SIZES,
  EVENT_TYPES,
  formatCount,
  MOODS,
  PETECHIAE_EXTENTS,
  PLATELET_SOURCES,
  PLATELET_UNIT,
  type FieldsOf,
} from '../records';
import { countOf, dayOf, daysBetween, formatDay, formatPartialDate, type DayRange } from '../time';
import type { EntryCollection } from './timeline';

export interface EntryWords {
  title: string;
  detail: string;
  note?: string;
}

/** Dose logs are described by `describeDoseLog`, which needs their plan. */
type DescribedCollection = Exclude<EntryCollection, 'doses'> | 'pastTreatments';

export function joined(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function areaNames(areas: (keyof typeof BODY_AREAS)[]): string {
  return areas.map((area) => BODY_AREAS[area]).join(', ');
}

function duration(minutes: number): string {
  if (minutes === 0) return 'Under a minute';
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

/** One that is still going runs to today. */
export function bleedDays({ occurredAt, lastDay, ongoing }: FieldsOf<'bleeds'>, today: string): DayRange {
  const from = dayOf(occurredAt);
  return { from, to: lastDay ?? (ongoing && today > from ? today : from) };
}

/** `5 min`, `9 days, until 9 Mar 2027` or `Still going`. Undefined where it is not known. */
export function describeBleedLength(bleed: FieldsOf<'bleeds'>): string | undefined {
  const { occurredAt, durationMin, ongoing, lastDay } = bleed;
  if (ongoing) return 'Still going';
  if (!lastDay) return durationMin === undefined ? undefined : duration(durationMin);
  const days = daysBetween(dayOf(occurredAt), lastDay) + 1;
  return days === 1 ? 'Stopped the same day' : `${days} days, until ${formatDay(lastDay)}`;
}

const DESCRIBERS: { [C in DescribedCollection]: (fields: FieldsOf<C>) => EntryWords } = {
  platelets: ({ value, below, source, note }) => ({
    title: 'Platelet count',
    detail: joined(`${formatCount({ value, below })} ${PLATELET_UNIT}`, PLATELET_SOURCES[source]),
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
  bleeds: (bleed) => ({
    title: 'Bleed',
    detail: joined(BLEED_TYPES[bleed.type], BLEED_SEVERITIES[bleed.severity], describeBleedLength(bleed)),
    note: bleed.note,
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
  events: ({ type, title, date, endDate = date, note }) => {
    const kind = type === 'note' ? 'Note' : EVENT_TYPES[type];
    const until = endDate === date ? undefined : `Until ${formatPartialDate(endDate)}`;
    return { title: title ?? kind, detail: joined(title && kind, until), note };
  },
  pastTreatments: (course) => ({
    title: planName(course),
    detail: course.doseCount ? countOf(course.doseCount, 'dose') : '',
    note: course.outcome,
  }),
};

export function describeEntry<C extends DescribedCollection>(collection: C, fields: FieldsOf<C>): EntryWords {
  return DESCRIBERS[collection](fields);
}
