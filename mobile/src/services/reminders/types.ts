import type { Reminder, ReminderTarget } from '@symptom-diary/core/reminders';

export type ReminderAccess = 'granted' | 'notAsked' | 'denied' | 'unsupported';

export interface ReminderSchedule {
  /** Makes these the device's only reminders. `afresh` also sets again those that seem to be in place. */
  replace(reminders: Reminder[], afresh: boolean): Promise<void>;
}

export interface ReminderService {
  isSupported: boolean;
  access(): Promise<ReminderAccess>;
  requestAccess(): Promise<ReminderAccess>;
  /** The schedule does nothing once `erase` has been called, so a late rebuild cannot bring reminders back. */
  open(): ReminderSchedule;
  /** Also reports the tap that started the app. Returns how to stop listening. */
  onTap(listener: (target: ReminderTarget) => void): () => void;
  /** Only where the system can deliver late unless the user allows exact alarms. */
  openAlarmSettings?(): Promise<void>;
  erase(): Promise<void>;
}
