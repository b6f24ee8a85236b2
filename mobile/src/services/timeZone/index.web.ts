import type { TimeZoneService } from './types';

// A browser's Date follows the system's zone.
export const timeZone: TimeZoneService = { isStale: () => false, refresh: () => Promise.resolve() };
