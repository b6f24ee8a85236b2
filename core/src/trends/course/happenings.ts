import { bleedDays, describeBleedLength } from '../../entries';
import { BLEED_SEVERITIES, BLEED_TYPES, EVENT_TYPES, recordDays, type FieldsOf } from '../../records';
import { countOf, daysBetween, formatPartialDates, isDay, overlaps, type DayRange } from '../../time';
import type { Happening } from '../chart';

export interface HappeningRecords {
  /** With those of `withDosesBefore(range)`, since a long bleed may have begun before the range. */
  bleeds?: readonly FieldsOf<'bleeds'>[];
  events?: readonly FieldsOf<'events'>[];
}

function bleedHappening(bleed: FieldsOf<'bleeds'>, today: string): Happening {
  const { from, to } = bleedDays(bleed, today);
  const label = bleed.lastDay
    ? countOf(daysBetween(from, to) + 1, 'day')
    : (describeBleedLength(bleed) ?? '');
  const facts = [BLEED_TYPES[bleed.type], BLEED_SEVERITIES[bleed.severity], label].filter(Boolean);
  return { kind: 'bleeds', from, to, when: from, label, words: `Bleed: ${facts.join(' · ')}` };
}

function eventHappening(event: FieldsOf<'events'>): Happening {
  const { type, title, date, endDate = date } = event;
  const label = type === 'note' ? (title ?? 'Note') : EVENT_TYPES[type];
  const isVague = !isDay(date) || !isDay(endDate);
  const name = title && title !== label ? `${label}: ${title}` : label;
  const words = isVague || endDate !== date ? `${name} (${formatPartialDates(date, endDate)})` : name;
  return { kind: 'events', ...recordDays('events', event), when: date, isVague, label, words };
}

/** Bleeds, then events in the order of their types, so that a splenectomy is the first to be given a label. */
export function happeningsIn(records: HappeningRecords, range: DayRange, today: string): Happening[] {
  const types = Object.keys(EVENT_TYPES);
  const events = (records.events ?? [])
    .filter(({ type }) => type !== 'clearDay')
    .sort((a, b) => types.indexOf(a.type) - types.indexOf(b.type));
  return [
    ...(records.bleeds ?? []).map((bleed) => bleedHappening(bleed, today)),
    ...events.map(eventHappening),
  ].filter((happening) => overlaps(happening, range));
}
