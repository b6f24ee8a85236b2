import { useEffect } from 'react';
import type { ReminderAccess } from '@/services/reminders/types';
import { checkReminderAccess, requestReminderAccess, useReminderState } from '@/stores/reminders';
import { showFailure } from './toast';

const REASONS: Partial<Record<ReminderAccess, string>> = {
  unsupported: 'Reminders ring only in the phone app.',
  denied: "Notifications are turned off for this app. You can allow them in your phone's settings.",
};

interface ReminderPermission {
  access?: ReminderAccess;
  /** Why reminder options are disabled. Absent while they can be used. */
  disabledReason?: string;
  /** Shows the system's prompt if it is needed. Resolves whether reminders can ring. */
  request: () => Promise<boolean>;
}

export function useReminderAccess(): ReminderPermission {
  const access = useReminderState((state) => state.access);
  useEffect(() => {
    if (!access) checkReminderAccess().catch(showFailure);
  }, [access]);
  return { access, disabledReason: access && REASONS[access], request: requestReminderAccess };
}
