import { APPOINTMENT_REMINDERS } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { usePreferences } from '@/stores/preferences';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import type { FieldProps } from '@/components/common/fields/Field';
import { showFailure } from '@/components/common/toast';
import { useReminderAccess } from '@/components/common/useReminderAccess';

type Reminder = keyof typeof APPOINTMENT_REMINDERS;

export function ReminderField({ onChange, ...field }: FieldProps<Reminder>): ReactElement {
  const { disabledReason, request } = useReminderAccess();
  const isSwitchedOn = usePreferences(({ appointmentReminders }) => appointmentReminders);
  const switchedOff = isSwitchedOn
    ? undefined
    : 'Appointment reminders are turned off in Settings on this device.';

  async function choose(reminder: Reminder): Promise<void> {
    if (reminder === 'none' || (await request())) onChange(reminder);
  }

  return (
    <ChoiceField
      {...field}
      options={APPOINTMENT_REMINDERS}
      disabled={!!disabledReason}
      hint={disabledReason ?? switchedOff}
      onChange={(reminder) => void choose(reminder).catch(showFailure)}
    />
  );
}
