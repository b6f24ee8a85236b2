import { REPEAT_MINUTES } from '@symptom-diary/core/reminders';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { reminders } from '@/services/reminders';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useReminderState } from '@/stores/reminders';
import { Button } from '@/components/common/Button';
import { TimeField } from '@/components/common/fields/DateFields';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { showFailure } from '@/components/common/toast';
import { useReminderAccess } from '@/components/common/useReminderAccess';

const KINDS = {
  doseReminders: { title: 'Dose reminders', detail: 'At each planned time', icon: 'notifications-outline' },
  repeatReminders: {
    title: 'Remind once more',
    detail: `After ${REPEAT_MINUTES} minutes, if a dose is not logged`,
    icon: 'time-outline',
  },
  appointmentReminders: {
    title: 'Appointment reminders',
    detail: 'As set on each one',
    icon: 'calendar-outline',
  },
  checkInReminder: {
    title: 'Check-in reminder',
    detail: 'Daily, unless you have checked in',
    icon: 'happy-outline',
  },
} as const;

function ReminderSwitch({ kind }: { kind: keyof typeof KINDS }): ReactElement {
  const { access, disabledReason, request } = useReminderAccess();
  const isWanted = usePreferences((preferences) => preferences[kind]);

  async function turn(on: boolean): Promise<void> {
    if (!on || (await request())) await setPreferences({ [kind]: on });
  }

  return (
    <SwitchRow
      {...KINDS[kind]}
      value={isWanted && access === 'granted'}
      disabled={!!disabledReason}
      onChange={(on) => void turn(on).catch(showFailure)}
    />
  );
}

export function DoseReminderSwitches(): ReactElement {
  const { access } = useReminderAccess();
  const isWanted = usePreferences((preferences) => preferences.doseReminders);
  return (
    <>
      <ReminderSwitch kind="doseReminders" />
      {isWanted && access === 'granted' && <ReminderSwitch kind="repeatReminders" />}
    </>
  );
}

function CheckInTimeField(): ReactElement {
  const [time, setTime] = useState(() => usePreferences.getState().checkInTime);

  function change(checkInTime: string): void {
    setTime(checkInTime);
    if (checkInTime) setPreferences({ checkInTime }).catch(showFailure);
  }

  return <TimeField label="Check-in time" value={time} onChange={change} />;
}

/** Why reminders cannot ring, if they cannot. */
export function ReminderTrouble(): ReactElement | null {
  const { access, disabledReason } = useReminderAccess();
  const hasFailed = useReminderState((state) => state.hasFailed);
  if (disabledReason) {
    return (
      <Notice icon="notifications-off-outline" message={disabledReason}>
        {access === 'denied' && (
          <Button
            compact
            variant="secondary"
            label="Open settings"
            onPress={() => void Linking.openSettings().catch(showFailure)}
          />
        )}
      </Notice>
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      tone="danger"
      message="Your phone would not set some reminders. The app tries again each time you open it."
    />
  );
}

/** Rows for a section of Settings. They apply to this device only. */
export function ReminderSettings(): ReactElement {
  const { access, disabledReason } = useReminderAccess();
  const checksIn = usePreferences(({ checkInReminder }) => checkInReminder);
  const { openAlarmSettings } = reminders;
  if (access === 'unsupported') {
    return (
      <Text variant="detail" tone="quiet">
        {disabledReason}
      </Text>
    );
  }
  return (
    <Stack gap="sm">
      <DoseReminderSwitches />
      <ReminderSwitch kind="appointmentReminders" />
      <ReminderSwitch kind="checkInReminder" />
      {checksIn && access === 'granted' && <CheckInTimeField />}
      <ReminderTrouble />
      {access === 'granted' && openAlarmSettings && (
        <Row
          icon="alarm-outline"
          title="Alarms & reminders"
          detail="Unless you allow this, Android can deliver a reminder an hour or more late."
          onPress={() => void openAlarmSettings().catch(showFailure)}
        />
      )}
    </Stack>
  );
}
