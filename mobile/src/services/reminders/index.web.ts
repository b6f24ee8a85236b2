import type { ReminderService } from './types';

// A browser can grant the permission, but cannot show anything at a set time once the page is closed.
export const reminders: ReminderService = {
  isSupported: false,
  access: async () => 'unsupported',
  requestAccess: async () => 'unsupported',
  open: () => ({ replace: async () => {} }),
  onTap: () => () => {},
  erase: async () => {},
};
