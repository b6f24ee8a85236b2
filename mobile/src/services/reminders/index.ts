import type { Reminder, ReminderTarget } from '@symptom-diary/core/reminders';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createTurns } from '../../data/inTurn';
import type { ReminderAccess, ReminderService } from './types';

const CHANNEL = 'reminders';
const FIRST_ANDROID_WITH_ALARM_SETTING = 31;

const inTurn = createTurns();
let erasures = 0;
/** What this run of the app has set. Android's own list is no proof: it outlives alarms lost to a force stop. */
const armed = new Map<string, string>();

// Android 13 says "denied" before it has ever asked, and `granted` can be true with notifications turned off.
function accessOf({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): ReminderAccess {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'notAsked' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function arm(reminder: Reminder): Promise<void> {
  const { id, at, title, body, target } = reminder;
  // iOS rejects a moment that has passed.
  if (at <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  });
  armed.set(id, JSON.stringify(reminder));
}

async function replace(wanted: Reminder[], afresh: boolean, isErased: () => boolean): Promise<void> {
  if (isErased()) return;
  const pending = (await Notifications.getAllScheduledNotificationsAsync()).map(
    ({ identifier }) => identifier,
  );
  // Cancelled first, so that the system's limit is never passed.
  for (const id of pending.filter((held) => !wanted.some((reminder) => reminder.id === held))) {
    await Notifications.cancelScheduledNotificationAsync(id);
    armed.delete(id);
  }
  const unset = wanted.filter(
    (reminder) =>
      afresh || !pending.includes(reminder.id) || armed.get(reminder.id) !== JSON.stringify(reminder),
  );
  if (unset.length > 0) await createChannel();
  for (const reminder of unset) if (!isErased()) await arm(reminder);
}

const hasAlarmSetting = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_WITH_ALARM_SETTING;

export const reminders: ReminderService = {
  isSupported: true,

  access: async () => accessOf(await Notifications.getPermissionsAsync()),

  async requestAccess() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    return accessOf(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  open() {
    const openedAt = erasures;
    // Without a handler nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    return {
      replace: (wanted, afresh) => inTurn(() => replace(wanted, afresh, () => erasures !== openedAt)),
    };
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as ReminderTarget);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  openAlarmSettings: hasAlarmSetting
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,

  erase() {
    erasures++;
    return inTurn(async () => {
      armed.clear();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    });
  },
};
