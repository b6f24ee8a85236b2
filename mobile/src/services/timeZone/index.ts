import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import type { TimeZoneService } from './types';

// Hermes reads the zone once, and keeps it until the app restarts.
const zoneAtLaunch = getCalendars()[0].timeZone;

export const timeZone: TimeZoneService = {
  isStale: () => getCalendars()[0].timeZone !== zoneAtLaunch,
  refresh: () => reloadAppAsync('The time zone changed'),
};
