// Which reminders a phone should hold. Their words name no medicine and no condition: a lock screen is public.
import { doseInstant, nextDoses, type DoseLog, type TreatmentPlan } from '../dosing';
import type { FieldsOf } from '../records';
import { addDays, dayOf, formatNearDay, localDay, localMoment, timeOf, toInstant } from '../time';

/** iOS keeps 64 pending notifications and drops the rest. */
const MOST_REMINDERS = 60;
// Without places of their own, a few days of frequent doses would crowd out next week's appointment.
const PLACES_FOR_APPOINTMENTS = 10;
// iOS rejects a moment that has passed by the time it is scheduled.
const LEAD_MS = 5_000;
const HOUR_MS = 3_600_000;

export type ReminderTarget =
  | { kind: 'dose'; planId: string; date: string; time: string }
  | { kind: 'appointment'; id: string; day: string };

export interface Reminder {
  /** Made from the record, so every rebuild gives a reminder the same one. */
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

type Appointment = FieldsOf<'appointments'> & { id: string };

export interface ReminderSources {
  plans: readonly (TreatmentPlan & { id: string })[];
  /** Those that answer doses from today on. */
  logs: readonly DoseLog[];
  appointments: readonly Appointment[];
}

function doseReminders({ plans, logs }: ReminderSources, now: Date): Reminder[] {
  const today = localDay(now);
  const earliest = now.getTime() + LEAD_MS;
  return plans.flatMap((plan) =>
    nextDoses(
      plan,
      logs,
      today,
      MOST_REMINDERS + 1,
      (dose) => +doseInstant(dose.date, dose.time) > earliest,
    ).map(({ date, time }): Reminder => ({
      id: `dose-${plan.id}-${date}-${time}`,
      at: doseInstant(date, time).getTime(),
      title: 'Diary reminder',
      body: `Check your diary for ${time}.`,
      target: { kind: 'dose', planId: plan.id, date, time },
    })),
  );
}

function appointmentReminder({ id, at, reminder }: Appointment): Reminder {
  const here = toInstant(new Date(at));
  // The day before keeps the clock time, also across a clock change.
  const ringsAt =
    reminder === 'h1'
      ? new Date(Date.parse(at) - HOUR_MS)
      : localMoment(addDays(dayOf(here), -1), timeOf(here));
  return {
    id: `appointment-${id}`,
    at: ringsAt.getTime(),
    title: 'Appointment reminder',
    // Android may deliver an hour late, so the text gives the time and not how long is left.
    body: `${formatNearDay(dayOf(here), localDay(ringsAt))} at ${timeOf(here)}. The details are in your diary.`,
    target: { kind: 'appointment', id, day: dayOf(at) },
  };
}

function soonestFirst(a: Reminder, b: Reminder): number {
  return a.at - b.at || (a.id < b.id ? -1 : 1);
}

/** Soonest first. When more are to come than a phone can hold, the last before the gap says so. */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  const appointments = sources.appointments
    .filter(({ reminder }) => reminder !== 'none')
    .map(appointmentReminder)
    .filter(({ at }) => at > now.getTime() + LEAD_MS)
    .sort(soonestFirst);
  const assured = appointments.splice(0, PLACES_FOR_APPOINTMENTS);
  const others = [...appointments, ...doseReminders(sources, now)].sort(soonestFirst);
  const kept = others.slice(0, MOST_REMINDERS - assured.length);
  const last = kept.at(-1);
  if (last && kept.length < others.length) last.body += ' Reminders stop here unless you open the app.';
  return [...assured, ...kept].sort(soonestFirst);
}
