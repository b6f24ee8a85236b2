import { reminders } from '../services/reminders';
import type { ReminderAccess } from '../services/reminders/types';
import { accountStore } from './accountStore';

interface ReminderState {
  /** Absent until the system has been asked. */
  access?: ReminderAccess;
  /** The last rebuild failed, so the phone may hold too few reminders. */
  hasFailed: boolean;
}

export const useReminderState = accountStore<ReminderState>(() => ({
  access: reminders.isSupported ? undefined : 'unsupported',
  hasFailed: false,
}));

export async function checkReminderAccess(): Promise<void> {
  useReminderState.setState({ access: await reminders.access() });
}

export async function requestReminderAccess(): Promise<boolean> {
  const access = await reminders.requestAccess();
  useReminderState.setState({ access });
  return access === 'granted';
}

export function noteRebuild(hasFailed: boolean): void {
  useReminderState.setState({ hasFailed });
}
