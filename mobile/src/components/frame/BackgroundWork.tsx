import { RECORD_TYPES } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { ClearDayKeeper } from '@/components/today/checkIn/ClearDayKeeper';
import { ActivitySync } from '@/components/trends/activity/ActivitySync';
import { ReminderScheduler } from '@/components/treatments/reminders/ReminderScheduler';
import { useWhenIdle } from '@/hooks/idle';

/** What runs unseen while someone is signed in. It starts once the device is idle, to stay off the launch path. */
export function BackgroundWork(): ReactElement | null {
  // The dose schema is built now, so that the first tick does not wait for it.
  const hasStarted = useWhenIdle(RECORD_TYPES.doses.schema);
  if (!hasStarted) return null;
  return (
    <>
      <ReminderScheduler />
      <ActivitySync />
      <ClearDayKeeper />
    </>
  );
}
