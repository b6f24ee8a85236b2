// The browser, which has no health platform. Phones use the files beside this one.
import type { ActivityService } from './types';

export const activity: ActivityService = {
  wording: {
    about: 'Steps and active minutes are read from the phone on which you connect them.',
    nothingRead: 'No activity was found.',
    absent: 'A browser cannot read activity. Connect in the phone app, and it will appear here too.',
  },
  requestAccess: async () => 'absent',
  readDays: async () => [],
  erase: async () => {},
};
