/** What the phone knows of one local day. A figure that it does not know is left out, never 0. */
export interface ActivityReading {
  date: string;
  steps?: number;
  activeMinutes?: number;
  distanceM?: number;
}

/** `asked`: iOS never tells an app whether reading was allowed. `absent`: there is no health platform here. */
export type ActivityAccess = 'asked' | 'granted' | 'denied' | 'absent';

export interface ActivityService {
  /** What to tell the user, in this platform's terms. */
  wording: { about: string; nothingRead: string; absent: string };
  requestAccess(): Promise<ActivityAccess>;
  /** Today and the days before it, oldest first. Empty when access has been withdrawn. */
  readDays(count: number): Promise<ActivityReading[]>;
  erase(): Promise<void>;
}
