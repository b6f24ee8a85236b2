// The same cases run against HealthKit under the iOS preset, and against Health Connect under the Android one.
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { activity } from '@/services/activity';
import { healthConnect } from './doubles/healthConnect';
import { healthKit } from './doubles/healthKit';

const ios = Platform.OS === 'ios';
const health = ios ? healthKit : healthConnect;
const [STEPS, EXERCISE, DISTANCE] = ios
  ? ['StepCount', 'AppleExerciseTime', 'DistanceWalkingRunning']
  : ['Steps', 'ExerciseSession', 'Distance'];

const sample = (localTime, value) => ({ at: new Date(localTime), value });

async function connectWith(samples, allowed = [STEPS, EXERCISE, DISTANCE]) {
  Object.assign(health, { samples, allowed });
  return activity.requestAccess();
}

beforeEach(() => {
  health.reset();
  jest.useFakeTimers({ now: new Date('2027-04-10T15:30') });
});
afterEach(() => jest.useRealTimers());

test('asks to read steps, exercise and distance, and to write nothing', async () => {
  await connectWith({});
  if (ios) expect([healthKit.asked, healthKit.askedToWrite]).toEqual([[STEPS, EXERCISE, DISTANCE], []]);
  else
    expect(health.asked).toEqual(
      [STEPS, EXERCISE, DISTANCE].map((recordType) => ({ accessType: 'read', recordType })),
    );
});

test('adds up each local day, in whole steps, minutes and metres', async () => {
  await connectWith({
    [STEPS]: [
      sample('2027-04-09T00:10', 100.4),
      sample('2027-04-09T23:50', 200.4),
      sample('2027-04-10T00:05', 7),
    ],
    [EXERCISE]: [sample('2027-04-09T08:00', 620), sample('2027-04-09T18:00', 620)],
    [DISTANCE]: [sample('2027-04-09T08:00', 1234.6)],
  });
  expect(await activity.readDays(30)).toStrictEqual([
    { date: '2027-04-09', steps: 301, activeMinutes: 21, distanceM: 1235 },
    { date: '2027-04-10', steps: 7 },
  ]);
});

test('reads today and the 29 days before, and leaves out days with no data', async () => {
  await connectWith({
    [STEPS]: [sample('2027-03-11T23:59', 1), sample('2027-03-12T00:00', 2), sample('2027-04-10T15:00', 3)],
  });
  expect(await activity.readDays(30)).toEqual([
    { date: '2027-03-12', steps: 2 },
    { date: '2027-04-10', steps: 3 },
  ]);
});

test('reads what a partial grant allows', async () => {
  await connectWith(
    { [STEPS]: [sample('2027-04-09T08:00', 50)], [EXERCISE]: [sample('2027-04-09T08:00', 600)] },
    [STEPS],
  );
  expect(await activity.readDays(30)).toStrictEqual([{ date: '2027-04-09', steps: 50 }]);
});

test('a refusal yields no days rather than zeros, and only Android admits to it', async () => {
  expect(await connectWith({ [STEPS]: [sample('2027-04-09T08:00', 50)] }, [])).toBe(ios ? 'asked' : 'denied');
  expect(await activity.readDays(30)).toEqual([]);
});

test('reads nothing once access is withdrawn', async () => {
  await connectWith({ [STEPS]: [sample('2027-04-09T08:00', 50)] });
  health.allowed = [];
  expect(await activity.readDays(30)).toEqual([]);
});

test('says when the phone has no usable health platform', async () => {
  healthKit.available = false;
  healthConnect.status = 2;
  expect(await activity.requestAccess()).toBe('absent');
  expect(await activity.readDays(30)).toEqual([]);
});

test('the double offers only methods that the native module exports', () => {
  const [file, exported] = ios
    ? ['react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m', (name) => `RCT_EXPORT_METHOD(${name}:`]
    : [
        'react-native-health-connect/android/src/main/java/dev/matinzd/healthconnect/HealthConnectModule.kt',
        (name) => `fun ${name}(`,
      ];
  const source = readFileSync(`${__dirname}/../../../node_modules/${file}`, 'utf8');
  const methods = Object.getOwnPropertyNames(Object.getPrototypeOf(health));
  expect(methods.filter((name) => !source.includes(exported(name)))).toEqual(['constructor', 'reset']);
});
