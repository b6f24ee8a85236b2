import { APPOINTMENT_REMINDERS } from '@symptom-diary/core/records';
import { dayOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { calendarFile } from '@/web/calendarFile';
import { prepareDownload } from '@/web/download';
import { Button } from '@/components/common/Button';
import { choose } from '@/components/common/questions';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showFailure, showToast } from '@/components/common/toast';
import type { CalendarButtonProps, SavedAppointment } from './saved';

function askForAlarm(): Promise<SavedAppointment['reminder'] | undefined> {
  return choose({
    title: 'When should your calendar remind you?',
    choices: [
      { label: APPOINTMENT_REMINDERS.d1, value: 'd1' },
      { label: APPOINTMENT_REMINDERS.h1, value: 'h1' },
      { label: 'No alarm', value: 'none' },
    ],
  });
}

/** Several are the weeks of one new appointment, so they share its reminder. */
async function addToCalendar(appointments: SavedAppointment[]): Promise<void> {
  const first = appointments[0]!;
  const reminder = first.reminder === 'none' ? await askForAlarm() : first.reminder;
  if (!reminder) return;
  const text = calendarFile(
    appointments.map(({ id, at }) => ({ id, at, reminder })),
    new Date(),
  );
  await prepareDownload(`appointment-${dayOf(first.at)}.ics`, 'text/calendar', text)();
  showToast({ message: 'Open the file to add it to your calendar' });
}

export function CalendarButton({ isSaved, closeThen }: CalendarButtonProps): ReactElement {
  return (
    <Stack gap="sm">
      <Button
        compact
        variant="secondary"
        icon="calendar-outline"
        label={isSaved ? 'Add to calendar' : 'Save and add to calendar'}
        onPress={() => closeThen((saved) => void addToCalendar(saved).catch(showFailure))}
      />
      <Text variant="detail" tone="quiet">
        Your calendar can remind you. It gets only the time and the word “Appointment”.
      </Text>
    </Stack>
  );
}
