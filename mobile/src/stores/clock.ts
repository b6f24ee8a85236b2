import { localDay } from '@symptom-diary/core/time';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { timeZone } from '../services/timeZone';

interface ClockState {
  now: Date;
  today: string;
  isZoneStale: boolean;
}

const MINUTE_MS = 60_000;

function readClock(): ClockState {
  const now = new Date();
  return { now, today: localDay(now), isZoneStale: timeZone.isStale() };
}

export const useClock = create<ClockState>(readClock);

/** Ticks on each minute and on return to the foreground. Returns how to stop it. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function tick(): void {
    clearTimeout(timer);
    useClock.setState(readClock());
    wait();
  }
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
  wait();
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

export function adoptNewTimeZone(): Promise<void> {
  return timeZone.refresh();
}
