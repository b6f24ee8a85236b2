import { NativeModules } from 'react-native';
import type { AppleHealthKit, HealthPermission, HealthUnit, HealthValue } from 'react-native-health';
import { lastDays, readByDay } from './readings';
import type { ActivityService } from './types';

// The package's own export copies this module, and the copy has no methods under the New Architecture.
const healthKit = (): AppleHealthKit | undefined => NativeModules.AppleHealthKit;

const SOURCES = {
  steps: { permission: 'StepCount', query: 'getDailyStepCountSamples', unit: 'count' },
  activeMinutes: { permission: 'AppleExerciseTime', query: 'getAppleExerciseTime', unit: 'minute' },
  distanceM: {
    permission: 'DistanceWalkingRunning',
    query: 'getDailyDistanceWalkingRunningSamples',
    unit: 'meter',
  },
} as const;

function answerOf<T>(ask: (callback: (error: unknown, result: T) => void) => void): Promise<T> {
  return new Promise((resolve, reject) =>
    ask((error, result) =>
      error ? reject(new Error('Apple Health did not answer.', { cause: error })) : resolve(result),
    ),
  );
}

export const activity = {
  wording: {
    about: 'This reads steps, exercise minutes and distance from Apple Health on this phone.',
    nothingRead:
      'No steps were found for the last 30 days. In the Health app, open your profile, then Apps, then Symptom Diary, and allow Steps.',
    absent: 'Apple Health is not available on this device.',
  },

  async requestAccess() {
    const kit = healthKit();
    if (!kit || !(await answerOf<boolean>((done) => kit.isAvailable(done)))) return 'absent';
    const read = Object.values(SOURCES).map(({ permission }) => permission as HealthPermission);
    await answerOf((done) => kit.initHealthKit({ permissions: { read, write: [] } }, done));
    return 'asked';
  },

  async readDays(count) {
    const kit = healthKit();
    if (!kit) return [];
    const { start, end } = lastDays(count);
    return readByDay(async (figure) => {
      const { query, unit } = SOURCES[figure];
      // Hourly buckets, the default: buckets of 24 hours would slip off midnight when the clocks change.
      const hours = await answerOf<HealthValue[]>((done) =>
        kit[query]({ startDate: start, endDate: end, unit: unit as HealthUnit }, done),
      );
      return hours.map(({ startDate, value }) => ({ start: startDate, value }));
    });
  },

  // Nothing is kept here, and only the user can withdraw a HealthKit permission.
  erase: async () => {},
} satisfies ActivityService;
