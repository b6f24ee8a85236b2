import { RECORD_TYPES } from '@symptom-diary/core/records';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivitySync } from '@/components/trends/activity/ActivitySync';
import { ReminderScheduler } from '@/components/treatments/reminders/ReminderScheduler';

const AFTER_FIRST_SCREEN_MS = 300;

/** What runs unseen while someone is signed in. It starts late, so that its modules stay off the launch path. */
export function BackgroundWork(): ReactElement | null {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      // Built now, so that the first tick does not wait for it.
      RECORD_TYPES.doses.schema();
      setStarted(true);
    }, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!started) return null;
  return (
    <>
      <ReminderScheduler />
      <ActivitySync />
    </>
  );
}
