import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
export {
  AndroidImportance,
  AndroidNotificationVisibility,
} from 'expo-notifications/build/NotificationChannelManager.types';
export { IosAuthorizationStatus } from 'expo-notifications/build/NotificationPermissions.types';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const centre = {
  /** Or `turnedOff`: Android's permission is held, but the app's notifications are off. */
  permission: 'undetermined',
  /** What the user will choose when asked. */
  answer: 'granted',
  channels: new Map(),
  scheduled: new Map(),
  /** On show in the tray, by identifier. */
  presented: new Map(),
  lastResponse: null,
  /** The tap that started the process, before any listener existed. */
  launchTap: null,
  listeners: new Set<(response) => void>(),

  tap(request, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    centre.lastResponse = { actionIdentifier, notification: { date: Date.now(), request } };
    centre.listeners.forEach((listener) => listener(centre.lastResponse));
  },

  launchByTap(request) {
    centre.tap(request);
    centre.launchTap = centre.lastResponse;
  },

  /** The JavaScript starts afresh in the same process. Android never empties its queue of early taps. */
  reload() {
    centre.lastResponse = Platform.OS === 'android' ? centre.launchTap : null;
  },
};

export async function getPermissionsAsync() {
  const { permission } = centre;
  return {
    // Android has no status for "not asked yet".
    status: Platform.OS === 'android' && permission !== 'granted' ? 'denied' : permission,
    granted: permission === 'granted' || permission === 'turnedOff',
    canAskAgain: permission !== 'denied',
    expires: 'never',
  };
}

export async function requestPermissionsAsync() {
  // Android shows no prompt until a channel exists.
  const prompts = Platform.OS === 'ios' || centre.channels.size > 0;
  if (prompts && centre.permission === 'undetermined') centre.permission = centre.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
  const past = trigger?.type === 'date' && +trigger.date <= Date.now();
  if (past && Platform.OS === 'ios') throw new Error('Failed to schedule notification.');
  const full =
    !centre.scheduled.has(identifier) && centre.scheduled.size >= (Platform.OS === 'ios' ? 64 : 500);
  if (full && Platform.OS === 'android') throw new Error('Maximum limit of concurrent alarms 500 reached');
  // Android drops a past date, and iOS whatever is over its limit, without a word.
  if (!past && !full) centre.scheduled.set(identifier, { identifier, content, trigger });
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];
export const cancelScheduledNotificationAsync = async (identifier) =>
  void centre.scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => centre.scheduled.clear();
export const getPresentedNotificationsAsync = async () =>
  [...centre.presented.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (identifier) => void centre.presented.delete(identifier);
export const dismissAllNotificationsAsync = async () => centre.presented.clear();
export const getNotificationChannelAsync = async (id) => centre.channels.get(id) ?? null;
// Once a channel exists, its settings are the user's.
export const setNotificationChannelAsync = async (id, channel) =>
  void centre.channels.set(id, { enableVibrate: false, ...channel, ...centre.channels.get(id) });
export const deleteNotificationChannelAsync = async (id) => void centre.channels.delete(id);
export const setNotificationCategoryAsync = jest.fn(async () => {});
export const setNotificationHandler = jest.fn();
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => void (centre.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  centre.listeners.add(listener);
  return { remove: () => centre.listeners.delete(listener) };
}
