import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
  type AggregateResult,
} from 'react-native-health-connect';
import { lastDays, readByDay, type Bucket } from './readings';
import type { ActivityService } from './types';

const RECORD_TYPES = ['Steps', 'ExerciseSession', 'Distance'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

async function isReady(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** A grant can be partial, and can be withdrawn at any time. */
async function isReadable(type: RecordType): Promise<boolean> {
  const granted = await getGrantedPermissions();
  return granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === type);
}

async function dailyTotals<T extends RecordType>(
  recordType: T,
  count: number,
  valueOf: (result: AggregateResult<T>) => number,
): Promise<Bucket[]> {
  if (!(await isReadable(recordType))) return [];
  const { start, end } = lastDays(count);
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: { operator: 'between', startTime: start, endTime: end },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A day that no app wrote to comes back as 0, which would erase what another phone recorded.
  return days
    .map(({ startTime, result }) => ({
      start: startTime,
      value: valueOf(result),
      origins: result.dataOrigins,
    }))
    .filter(({ value, origins }) => value > 0 || origins.length > 0);
}

export const activity = {
  wording: {
    about:
      'This reads steps, distance and workouts from Health Connect. Active minutes count recorded workouts only.',
    nothingRead:
      'No steps were found for the last 30 days. In Health Connect, open App permissions, then Symptom Diary, and allow Steps.',
    absent:
      'Health Connect is missing or out of date. Install or update it from Google Play, then connect again.',
  },

  async requestAccess() {
    if (!(await isReady())) return 'absent';
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    return (await isReadable('Steps')) ? 'granted' : 'denied';
  },

  async readDays(count) {
    if (!(await isReady())) return [];
    const totals = {
      steps: () => dailyTotals('Steps', count, (day) => day.COUNT_TOTAL),
      activeMinutes: () =>
        dailyTotals('ExerciseSession', count, (day) => day.EXERCISE_DURATION_TOTAL.inSeconds / 60),
      distanceM: () => dailyTotals('Distance', count, (day) => day.DISTANCE.inMeters),
    };
    return readByDay((figure) => totals[figure]());
  },

  // Nothing is kept here. Revoking waits for a restart, and would then undo a reconnection made in between.
  erase: async () => {},
} satisfies ActivityService;
