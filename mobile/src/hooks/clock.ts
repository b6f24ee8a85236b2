import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { adoptNewTimeZone, runClock, useClock } from '../stores/clock';

export function useToday(): string {
  return useClock(({ today }) => today);
}

/** Changes once a minute. To stamp an entry, take `new Date()` instead. */
export function useNow(): Date {
  return useClock(({ now }) => now);
}

/** True while the phone is in a new zone and the app's clock is still in the old one. */
export function useTimeZoneChanged(): boolean {
  return useClock(({ isZoneStale }) => isZoneStale);
}

/** Keeps the clock running, and restarts into a new time zone as soon as no form could lose its text. */
export function useRunningClock(): void {
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const isZoneStale = useTimeZoneChanged();
  useEffect(() => runClock(), []);
  useEffect(() => {
    if (isZoneStale && isOnTab) void adoptNewTimeZone();
  }, [isZoneStale, isOnTab]);
}
