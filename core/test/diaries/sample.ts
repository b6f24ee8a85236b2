// What the three sample diaries share.
import type { ProfileFields, RecordsByCollection } from '../../src/records';
import { addDays } from '../../src/time';

/** A Wednesday. Nothing has been logged on it yet. */
export const TODAY = '2026-12-09';

export interface SampleDiary {
  profile: ProfileFields;
  records: RecordsByCollection;
  timeZone: string;
  /** The morning of `TODAY` in that zone. Set the browser's and the server's clocks to it. */
  now: string;
}

export const daysAgo = (days: number): string => addDays(TODAY, -days);

/** Makes instants with the offset that the zone has on each day. */
export function clockIn(timeZone: string): (day: string, time: string) => string {
  const zoneName = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (day, time) => {
    const offset = zoneName.format(new Date(`${day}T12:00:00Z`)).split('GMT')[1];
    return `${day}T${time}:00${offset || '+00:00'}`;
  };
}
