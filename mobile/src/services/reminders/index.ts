import type { Reminder, ReminderTarget } from '@symptom-diary/core/reminders';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { logFailure } from '../../data/failureLog';
import { createSerialQueue } from '../../data/serialQueue';
import { storage } from '../storage';
import type { ReminderAccess, ReminderService } from './types';

const CHANNEL = 'reminders';
const LAUNCH_TAP_KEY = 'reminder-launch-tap';
const FIRST_ANDROID_WITH_ALARM_SETTING = 31;

const serially = createSerialQueue();
let erasures = 0;
/** What this run of the app has set. Android's own list is no proof: it outlives alarms lost to a force stop. */
const armed = new Map<string, string>();

/** Android lets the user turn off the channel alone, and then still reports the permission as granted. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function accessOf(permission: Notifications.NotificationPermissionsStatus): Promise<ReminderAccess> {
  if (permission.status === 'granted') return (await isChannelOff()) ? 'denied' : 'granted';
  // Android 13 says "denied" before it has ever asked. With notifications turned off it can also say `granted`,
  // and asking then shows no prompt.
  return permission.canAskAgain && !permission.granted ? 'notAsked' : 'denied';
}

/** Android reports the tap that started the process again after each reload, as for a new time zone. */
async function isNewLaunchTap({ notification }: Notifications.NotificationResponse): Promise<boolean> {
  const tap = `${notification.request.identifier} ${notification.date}`;
  const [handled] = await storage.read([LAUNCH_TAP_KEY]);
  if (handled === tap) return false;
  await storage.write([[LAUNCH_TAP_KEY, tap]]);
  return true;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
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
      replace: (wanted, afresh) => serially(() => replace(wanted, afresh, () => erasures !== openedAt)),
    };
  },

  onTap(listener) {
    let isListening = true;
    function report(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      if (isListening) listener(response.notification.request.content.data as ReminderTarget);
    }
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) {
      void serially(() => isNewLaunchTap(launchTap))
        // A full disk must not keep a reminder from opening.
        .catch((error) => {
          logFailure('Opening a reminder', error);
          return true;
        })
        .then((isNew) => isNew && report(launchTap));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => {
      isListening = false;
      subscription.remove();
    };
  },

  openAlarmSettings: hasAlarmSetting
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,

  erase() {
    erasures++;
    return serially(async () => {
      armed.clear();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
      await storage.remove([LAUNCH_TAP_KEY]);
    });
  },
};
