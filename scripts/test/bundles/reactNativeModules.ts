// Stand-ins for the native halves of React Native and of the libraries that are not Expo's.
import { version as reactNativeVersion } from 'react-native/package.json';
import type { Device } from './device';
import { networking } from './network';
import { ignoringTheRest } from './views';

const WINDOW = { width: 400, height: 880, scale: 1, fontScale: 1, densityDpi: 160 };
const DAY_MS = 86_400_000;
const HEALTH_CONNECT_AVAILABLE = 3;

export const SAFE_AREA = {
  insets: { top: 48, bottom: 24, left: 0, right: 0 },
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
};

/** These must exist, but the app needs no answer from them. */
const SILENT = `AccessibilityInfo AccessibilityManager DeviceEventManager FileReaderModule ImageLoader
  KeyboardObserver ModalManager NativeAnimatedModule NativeAnimatedTurboModule NativeReactNativeFeatureFlagsCxx
  RNCMaterialDatePicker RNCMaterialTimePicker RNSModule RNSVGRenderableModule RNSVGSvgViewModule
  SettingsManager SoundManager WebSocketModule DevSettings DevMenu LogBox`.split(/\s+/);

const constants = (values: object) => ({ getConstants: () => values });

const dayBeforePicker = {
  open: async ({ value }) => ({ action: 'dateSetAction', timestamp: value - DAY_MS, utcOffset: 0 }),
};

/** A method whose last argument is a callback for an error and a result. */
const callingBack =
  ({ clock }: Device, answer: (argument: any) => unknown) =>
  (...args) => {
    const result = answer(args[0]);
    clock.after(1, () => args.at(-1)(null, result));
  };

function asyncStorage(device: Device) {
  const { storage } = device;
  return {
    getAllKeys: callingBack(device, () => [...storage.keys()]),
    multiGet: callingBack(device, (keys) => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: callingBack(device, (pairs) => pairs.forEach(([key, value]) => storage.set(key, value))),
    multiRemove: callingBack(device, (keys) => keys.forEach((key) => storage.delete(key))),
  };
}

function health(device: Device) {
  const samples = (value: () => number) =>
    callingBack(device, () => [{ startDate: new Date().toISOString(), value: value() }]);
  let granted = [];
  return {
    AppleHealthKit: {
      isAvailable: callingBack(device, () => true),
      initHealthKit: callingBack(device, () => true),
      getDailyStepCountSamples: samples(() => device.stepsToday),
      getAppleExerciseTime: samples(() => 10),
      getDailyDistanceWalkingRunningSamples: samples(() => 900),
    },
    HealthConnect: {
      getSdkStatus: async () => HEALTH_CONNECT_AVAILABLE,
      initialize: async () => true,
      requestPermission: async (asked) => (granted = asked),
      getGrantedPermissions: async () => granted,
      aggregateGroupByPeriod: async () => [
        {
          startTime: new Date().toISOString(),
          result: {
            COUNT_TOTAL: device.stepsToday,
            EXERCISE_DURATION_TOTAL: { inSeconds: 600 },
            DISTANCE: { inMeters: 900 },
            dataOrigins: ['org.example.steps'],
          },
        },
      ],
    },
  };
}

/** There is no UI thread, so worklets are accepted and never run. */
function reanimated({ app }: Device) {
  const installing = (globals: object) => ({ installTurboModule: () => !!Object.assign(app, globals) });
  return {
    WorkletsModule: installing({
      __workletsModuleProxy: ignoringTheRest({ executeOnUIRuntimeSync: () => 0 }, () => ignoringTheRest({})),
    }),
    ReanimatedModule: installing({ __reanimatedModuleProxy: ignoringTheRest({}) }),
  };
}

export function reactNativeModules(device: Device) {
  const { clock } = device;
  const [major, minor, patch] = reactNativeVersion.split('.').map(Number);
  const modules = {
    ...Object.fromEntries(SILENT.map((name) => [name, {}])),
    PlatformConstants: constants({
      reactNativeVersion: { major, minor, patch },
      Version: 35,
      osVersion: '26.0',
      systemName: 'iOS',
      interfaceIdiom: 'phone',
    }),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW }, isEdgeToEdge: true }),
    SourceCode: constants({ scriptURL: 'assets://index.bundle' }),
    AppState: constants({ initialAppState: 'active' }),
    StatusBarManager: constants({ HEIGHT: SAFE_AREA.insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
    Appearance: { getColorScheme: () => 'dark' },
    NativeDOMCxx: { linkRootNode: () => ({}) },
    NativeMicrotasksCxx: { queueMicrotask: clock.queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task) =>
        clock.after(1, () => task({ didTimeout: false, timeRemaining: () => 50 })),
      cancelIdleCallback: clock.cancel,
    },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    Networking: networking(device),
    RNCNetInfo: { getCurrentState: async () => connection(device) },
    RNCAsyncStorage: asyncStorage(device),
    RNGoogleSignin: { hasPreviousSignIn: () => false },
    // Android's dialog, in which the user always picks the day before.
    RNCDatePicker: dayBeforePicker,
    RNCTimePicker: dayBeforePicker,
    ...health(device),
    ...reanimated(device),
  };
  return Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [name, ignoringTheRest({ ...constants({}), ...module })]),
  );
}

export function connection({ isOnline }: Device) {
  return { type: isOnline ? 'wifi' : 'none', isConnected: isOnline, details: {} };
}
