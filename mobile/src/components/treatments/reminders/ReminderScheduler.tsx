import { planReminders, type ReminderTarget } from '@symptom-diary/core/reminders';
import { addDays, LAST_DAY } from '@symptom-diary/core/time';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useTimeZoneChanged, useToday } from '@/hooks/clock';
import { useDoseLogs, usePlans, useRecord, useRecords } from '@/hooks/records';
import { useSyncStatus } from '@/hooks/sync';
import { whenIdle } from '@/services/idle';
import { reminders } from '@/services/reminders';
import { useAccount } from '@/stores/account';
import { pullNow } from '@/stores/diary';
import { logFailure } from '@/stores/failures';
import { usePreferences } from '@/stores/preferences';
import { checkReminderAccess, noteRebuild } from '@/stores/reminders';
import { showFailure } from '@/components/common/toast';
import { doseGroupHref, doseHref } from '../doses/links';
import { useReminderAccess } from '@/components/common/useReminderAccess';

function openTarget(target: ReminderTarget): void {
  // Another phone may have logged the dose since this one last synced.
  void pullNow();
  // Pushed, so that a form which is open for another dose keeps what was typed in it.
  if (target.kind === 'dose')
    router.push(target.planId ? doseHref(target.planId, target) : doseGroupHref(target));
  else if (target.kind === 'checkIn') router.navigate('/check-in');
  else router.push({ pathname: '/log/appointment', params: { id: target.id, day: target.day } });
}

/** Counts returns to the foreground. The user may have been in the phone's settings, so access is read again. */
function useVisits(): number {
  const [visits, setVisits] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setVisits((count) => count + 1);
      checkReminderAccess().catch(showFailure);
    });
    return () => subscription.remove();
  }, []);
  return visits;
}

function Scheduler(): null {
  const [schedule] = useState(() => reminders.open());
  const { access } = useReminderAccess();
  const visits = useVisits();
  const armedOnVisit = useRef<number>(undefined);
  const today = useToday();
  const plans = usePlans();
  // A repeat can fall after midnight.
  const logs = useDoseLogs({ from: addDays(today, -1), to: LAST_DAY });
  // An appointment's own day can be behind this phone's after a flight.
  const appointments = useRecords('appointments', { from: addDays(today, -1), to: LAST_DAY });
  const forDoses = usePreferences((preferences) => preferences.doseReminders);
  const repeats = usePreferences((preferences) => preferences.repeatReminders);
  const forAppointments = usePreferences((preferences) => preferences.appointmentReminders);
  const checkInTime = usePreferences((preferences) => preferences.checkInReminder && preferences.checkInTime);
  const isDoneToday = !!useRecord('wellbeing', today, today);
  const dosesReady = useSyncStatus((status) => status.dosesReady);
  const isZoneStale = useTimeZoneChanged();

  useEffect(() => reminders.onTap(openTarget), []);

  useEffect(() => {
    if (!access || !logs || !appointments || !dosesReady || isZoneStale) return;
    let isCurrent = true;
    void whenIdle().then(() => {
      if (!isCurrent) return;
      const sources = {
        logs,
        repeats,
        plans: forDoses ? plans : [],
        appointments: forAppointments ? appointments : [],
        checkIn: checkInTime ? { time: checkInTime, isDoneToday } : undefined,
      };
      const wanted = access === 'granted' ? planReminders(sources, new Date()) : [];
      const afresh = armedOnVisit.current !== visits;
      armedOnVisit.current = visits;
      schedule.replace(wanted, afresh).then(
        () => noteRebuild(false),
        (error) => {
          logFailure('Scheduling reminders', error);
          noteRebuild(true);
        },
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [
    schedule,
    access,
    visits,
    today,
    plans,
    logs,
    appointments,
    forDoses,
    repeats,
    forAppointments,
    checkInTime,
    isDoneToday,
    dosesReady,
    isZoneStale,
  ]);

  return null;
}

/** Keeps the phone's reminders in step with the diary, and opens what a tapped one is about. */
export function ReminderScheduler(): ReactElement | null {
  const isSignedIn = useAccount(({ phase }) => phase === 'signedIn');
  return reminders.isSupported && isSignedIn ? <Scheduler /> : null;
}
