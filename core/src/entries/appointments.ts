import type { FieldsOf } from '../records';
import { addDays, dayOf, localMoment, timeOf, toInstant } from '../time';

type Appointment = FieldsOf<'appointments'>;

export const MOST_WEEKLY_APPOINTMENTS = 52;

/** Whether it is for talking to a clinician, so that a summary is worth bringing. */
export function isConsultation({ type }: Appointment): boolean {
  return type !== 'labDraw' && type !== 'infusion';
}

/**
 * The days that a visit's summary covers: from the haematology visit before it, if there was one, to the visit or to
 * today. A visit on the last day is passed over, since it would leave one day to report on.
 */
export function daysBeforeVisit(
  visit: Appointment,
  appointments: readonly Appointment[],
  today: string,
): { from?: string; to: string } {
  const to = dayOf(visit.at) < today ? dayOf(visit.at) : today;
  const earlier = appointments.filter(({ type, at }) => type === 'haematology' && dayOf(at) < to);
  return {
    from: earlier
      .map(({ at }) => dayOf(at))
      .sort()
      .pop(),
    to,
  };
}

/** The first and its repeats, which keep their time on the clock when the clocks change. */
export function repeatWeekly(first: Appointment, count: number): Appointment[] {
  return Array.from({ length: count }, (_, week) => ({
    ...first,
    at: week === 0 ? first.at : toInstant(localMoment(addDays(dayOf(first.at), week * 7), timeOf(first.at))),
  }));
}
