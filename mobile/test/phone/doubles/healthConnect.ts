// react-native-health-connect's native module, after HealthConnectManager.kt and the React…Record.kt files.
import dayjs from 'dayjs';

const RESULTS = {
  Steps: (total) => ({ COUNT_TOTAL: total }),
  ExerciseSession: (total) => ({ EXERCISE_DURATION_TOTAL: { inSeconds: total } }),
  Distance: (total) => ({ DISTANCE: { inMeters: total, inKilometers: total / 1000 } }),
};

class HealthConnect {
  /** 1 is absent, 2 needs an update, 3 is ready. */
  status = 3;
  initialized = false;
  /** The record types that the user ticks in the prompt. */
  allowed = [];
  asked = [];
  /** By record type: `{ at: Date, value }`, in steps, seconds or metres. */
  samples = {};

  reset() {
    Object.assign(this, new HealthConnect());
  }
  async getSdkStatus() {
    return this.status;
  }
  async initialize() {
    if (this.status !== 3) throw new Error('Service not available');
    return (this.initialized = true);
  }
  async requestPermission(permissions) {
    if (this.initialized) this.asked = permissions;
    return this.getGrantedPermissions();
  }
  async getGrantedPermissions() {
    if (!this.initialized) throw new Error('Health Connect client is not initialized');
    return this.asked.filter(({ recordType }) => this.allowed.includes(recordType));
  }
  async aggregateGroupByPeriod({ recordType, timeRangeFilter: { startTime, endTime }, timeRangeSlicer }) {
    const granted = await this.getGrantedPermissions();
    if (!granted.some((permission) => permission.recordType === recordType))
      throw new Error('SecurityException');
    if (!startTime.endsWith('Z') || timeRangeSlicer.period !== 'DAYS') throw new Error('Unsupported request');

    const groups = [];
    for (
      let start = dayjs(startTime);
      start.isBefore(endTime);
      start = start.add(timeRangeSlicer.length, 'day')
    ) {
      const end = start.add(timeRangeSlicer.length, 'day');
      const inside = (this.samples[recordType] ?? []).filter(({ at }) => at >= +start && at < +end);
      groups.push({
        startTime: start.format('YYYY-MM-DDTHH:mm'),
        endTime: end.format('YYYY-MM-DDTHH:mm'),
        // A day with no data is there too, as 0.
        result: {
          ...RESULTS[recordType](inside.reduce((total, { value }) => total + value, 0)),
          dataOrigins: inside.length > 0 ? ['org.example.pedometer'] : [],
        },
      });
    }
    return groups;
  }
}

export const healthConnect = new HealthConnect();
