import { activity } from './activity';
import { files } from './files';
import { google } from './google';
import { reminders } from './reminders';

export interface Erasable {
  /** Removes all that the service left on the device. Safe to repeat. */
  erase(): Promise<void>;
}

/** By folder name, every service that can leave something of the user's outside the app's own storage. */
export function erasableServices(): Record<string, Erasable> {
  return { activity, files, google, reminders };
}
