import { daysBeforeVisit } from '@symptom-diary/core/entries';
import { ALL_DAYS } from '@symptom-diary/core/time';
import { useToday } from './clock';
import { useRecordsOfEach, type Entry } from './records';

export interface Visit extends ReturnType<typeof daysBeforeVisit> {
  appointment: Entry<'appointments'>;
}

/** An appointment with the days that its summary covers. Null when there is no such appointment, or no id. */
export function useVisit(id: string | undefined): Visit | null | undefined {
  const today = useToday();
  const records = useRecordsOfEach(id ? ['appointments'] : [], ALL_DAYS);
  if (!records) return undefined;
  const { appointments = [] } = records;
  const appointment = appointments.find((each) => each.id === id);
  return appointment ? { appointment, ...daysBeforeVisit(appointment, appointments, today) } : null;
}
