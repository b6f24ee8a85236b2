// Calendars are shared, and show on lock screens. The type, place and notes can each name a condition, so all stay out.
import type { FieldsOf } from '@symptom-diary/core/records';
import { ICalAlarmType, ICalCalendar, ICalCalendarMethod, ICalEventClass } from 'ical-generator';

type Appointment = Pick<FieldsOf<'appointments'>, 'at' | 'reminder'> & { id: string };

const SECONDS_BEFORE = { h1: 3600, d1: 86_400 };
const LENGTH_MS = 3_600_000;
const SEQUENCE_START = Date.UTC(2025, 0);

export function calendarFile(appointments: Appointment[], now: Date): string {
  return new ICalCalendar({
    prodId: { company: 'Diary', product: 'Appointments', language: 'EN' },
    method: ICalCalendarMethod.PUBLISH,
    events: appointments.map(({ id, at, reminder }) => ({
      // A calendar replaces its event with one of the same id and a higher sequence number.
      id,
      sequence: Math.max(0, Math.floor((now.getTime() - SEQUENCE_START) / 1000)),
      stamp: now,
      start: new Date(at),
      end: new Date(Date.parse(at) + LENGTH_MS),
      summary: 'Appointment',
      description: 'The details are in your diary.',
      class: ICalEventClass.PRIVATE,
      alarms: reminder === 'none' ? [] : [{ type: ICalAlarmType.display, trigger: SECONDS_BEFORE[reminder] }],
    })),
  })
    .toString()
    .concat('\r\n');
}
