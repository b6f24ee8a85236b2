import { formatTime } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { TitleButton } from '@/components/common/TitleButton';
import { showFailure, showToast } from '@/components/common/toast';
import { useReminderAccess } from '@/components/common/useReminderAccess';

/** Draws nothing once the reminder is on, or where it could not ring. */
export function CheckInReminderOffer(): ReactElement | null {
  const { access, disabledReason, request } = useReminderAccess();
  const isOn = usePreferences(({ checkInReminder }) => checkInReminder);
  const time = usePreferences(({ checkInTime }) => checkInTime);
  if (isOn || !access || disabledReason) return null;

  async function turnOn(): Promise<void> {
    if (!(await request())) return;
    await setPreferences({ checkInReminder: true });
    showToast({ message: `Daily at ${formatTime(time)}. Change it in Settings.` });
  }

  return <TitleButton label="Remind me daily" onPress={() => void turnOn().catch(showFailure)} />;
}
