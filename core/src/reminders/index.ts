// Which reminders a phone should hold. Their words name no medicine and no condition: a lock screen is public.
import { doseInstant, nextDoses, occasionOf, type DoseLog, type TreatmentPlan } from '../dosing';
import { groupBy } from '../groupBy';
import { MOST_TIMES, type FieldsOf } from '../records';
import { addDays, dayOf, formatNearDay, formatTime, localDay, localMoment, timeOf, toInstant } from '../time';

/** iOS keeps 64 pending notifications and drops the rest. */
const MOST_REMINDERS = 60;
// Without places of their own, a few days of frequent doses would crowd out next week's appointment.
const PLACES_FOR_APPOINTMENTS = 10;
// Logging a dose rebuilds the reminders, so only the next few need a repeat. One for each would halve how long they last.
const PLACES_FOR_REPEATS = 6;
export const REPEAT_MINUTES = 30;
const REPEAT_MS = REPEAT_MINUTES * 60_000;
// iOS rejects a moment that has passed by the time it is scheduled.
const LEAD_MS = 5_000;
const HOUR_MS = 3_600_000;

/** A dose's target names its plan only if no other is unlogged at that time. */
export type ReminderTarget =
  | { kind: 'dose'; planId?: string; date: string; time: string }
  | { kind: 'appointment'; id: string; day: string }
  | { kind: 'checkIn' };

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
  /** Those that answer doses from yesterday on. */
  logs: readonly DoseLog[];
  appointments: readonly Appointment[];
  /** Whether a time rings once more while one of its doses has no log. */
  repeats?: boolean;
  /** Absent while the check-in's reminder is off. */
  checkIn?: { time: string; isDoneToday: boolean };
}

/** One for each time after `sinceMs` that has a dose with no log, soonest first. */
function doseReminders({ plans, logs }: ReminderSources, sinceMs: number): Reminder[] {
  const unlogged = plans.flatMap((plan) =>
    nextDoses(
      plan,
      logs,
      localDay(new Date(sinceMs)),
      // More than fit, even if the first few have rung already.
      MOST_REMINDERS + MOST_TIMES + 1,
      (dose) => +doseInstant(dose.date, dose.time) > sinceMs,
    ).map(({ date, time }) => ({ planId: plan.id, date, time })),
  );
  return Array.from(groupBy(unlogged, occasionOf).values(), (doses): Reminder => {
    const { planId, date, time } = doses[0]!;
    return {
      id: `dose-${date}-${time}`,
      at: doseInstant(date, time).getTime(),
      title: 'Diary reminder',
      body: `Check your diary for ${formatTime(time)}.`,
      target: { kind: 'dose', date, time, ...(doses.length === 1 && { planId }) },
    };
  }).sort(soonestFirst);
}

/** None falls on a moment that rings anyway. */
function repeatsOf(doses: Reminder[]): Reminder[] {
  const ringing = new Set(doses.map(({ at }) => at));
  return doses
    .map((first) => ({
      ...first,
      id: `${first.id}-repeat`,
      at: first.at + REPEAT_MS,
      title: 'Second diary reminder',
    }))
    .filter(({ at }) => !ringing.has(at));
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
    body: `${formatNearDay(dayOf(here), localDay(ringsAt))} at ${formatTime(here)}. The details are in your diary.`,
    target: { kind: 'appointment', id, day: dayOf(at) },
  };
}

/** More days than fit, so that the last one kept says that they stop. */
function checkInReminders({ checkIn }: ReminderSources, today: string): Reminder[] {
  if (!checkIn) return [];
  return Array.from({ length: MOST_REMINDERS + 2 }, (_, index) => {
    const day = addDays(today, index + Number(checkIn.isDoneToday));
    return {
      id: `check-in-${day}`,
      at: localMoment(day, checkIn.time).getTime(),
      title: 'Diary reminder',
      body: 'A moment for today’s check-in.',
      target: { kind: 'checkIn' },
    };
  });
}

function soonestFirst(a: Reminder, b: Reminder): number {
  return a.at - b.at || (a.id < b.id ? -1 : 1);
}

/** Soonest first. When more are to come than a phone can hold, the last before the gap says so. */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  const earliest = now.getTime() + LEAD_MS;
  const isAhead = ({ at }: Reminder): boolean => at > earliest;
  const appointments = sources.appointments
    .filter(({ reminder }) => reminder !== 'none')
    .map(appointmentReminder)
    .filter(isAhead)
    .sort(soonestFirst);
  const assured = appointments.splice(0, PLACES_FOR_APPOINTMENTS);
  const doses = doseReminders(sources, earliest - REPEAT_MS);
  const checkIns = checkInReminders(sources, localDay(now));
  const others = [...appointments, ...doses, ...checkIns].filter(isAhead).sort(soonestFirst);
  const places = MOST_REMINDERS - assured.length;
  const repeats = sources.repeats
    ? repeatsOf(doses).slice(0, Math.max(PLACES_FOR_REPEATS, places - others.length))
    : [];
  const kept = others.slice(0, places - repeats.length);
  const last = kept.at(-1);
  if (last && kept.length < others.length) last.body += ' Reminders stop here unless you open the app.';
  return [...assured, ...kept, ...repeats].sort(soonestFirst);
}
