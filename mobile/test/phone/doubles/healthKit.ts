// react-native-health's native module, after RCTAppleHealthKit+Queries.m.
import dayjs from 'dayjs';

const MINUTE_MS = 60_000;

function aggregate(store, permission, defaultUnit, options, callback) {
  const { startDate, endDate, period = 60, unit = defaultUnit } = options;
  if (!/\.\d{3}(Z|[+-]\d\d:?\d\d)$/.test(startDate))
    return callback({ message: 'startDate is required in options' });

  // A refused read looks exactly like no data.
  const readable = store.asked.includes(permission) && store.allowed.includes(permission);
  const start = Date.parse(startDate);
  const width = period * MINUTE_MS;
  const totals = new Map();
  for (const { at, value } of readable ? (store.samples[permission] ?? []) : []) {
    if (+at < start || +at > Date.parse(endDate)) continue;
    const bucket = start + Math.floor((at - start) / width) * width;
    totals.set(bucket, (totals.get(bucket) ?? 0) + (unit === 'minute' ? value / 60 : value));
  }

  const local = (time) => dayjs(time).format('YYYY-MM-DDTHH:mm:ss.SSSZZ');
  const newestFirst = [...totals].sort(([a], [b]) => b - a);
  callback(
    null,
    newestFirst.map(([bucket, value]) => ({
      value,
      startDate: local(bucket),
      endDate: local(bucket + width),
      // The phone and the watch both saw these steps; only `value` merges them.
      metadata: ['iPhone', 'Watch'].map((sourceName) => ({ sourceName, quantity: value })),
    })),
  );
}

/** A class, because the New Architecture keeps a module's methods on its prototype. */
class HealthKit {
  available = true;
  /** What the user ticks in the prompt. */
  allowed = [];
  asked = [];
  askedToWrite = [];
  /** By permission: `{ at: Date, value }`, in steps, seconds or metres. */
  samples = {};

  reset() {
    Object.assign(this, new HealthKit());
  }
  isAvailable(callback) {
    callback(null, this.available);
  }
  initHealthKit({ permissions }, callback) {
    if (!this.available) return callback({ message: 'HealthKit data is not available' });
    this.asked = permissions.read;
    this.askedToWrite = permissions.write;
    callback(null, true);
  }
  getDailyStepCountSamples(options, callback) {
    aggregate(this, 'StepCount', 'count', options, callback);
  }
  getAppleExerciseTime(options, callback) {
    aggregate(this, 'AppleExerciseTime', 'second', options, callback);
  }
  getDailyDistanceWalkingRunningSamples(options, callback) {
    aggregate(this, 'DistanceWalkingRunning', 'meter', options, callback);
  }
}

export const healthKit = new HealthKit();
