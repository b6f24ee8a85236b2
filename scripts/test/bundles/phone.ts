// Runs a release bundle in Node over stand-ins for the native side, and uses it as a person would.
import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { APP_CONFIG_FILE, bundleFile } from '../../lib/phoneBundles.cjs';
import { createDevice, type Device, type Platform } from './device';
import { expoGlobal } from './expoModules';
import { connection, reactNativeModules, SAFE_AREA } from './reactNativeModules';
import { createViews, routeFileOf, textOf, type View } from './views';

/** Both are on the app's clock, and take no real time. */
const STEP_MS = 500;
const PATIENCE_MS = 20_000;

const WARNING_LEVEL = 2;
/** In characters. React's component stacks run to pages. */
const LONGEST_ERROR = 1000;

type Name = string | RegExp;

export function loadBundle(platform: Platform) {
  const filename = bundleFile(platform);
  return {
    platform,
    script: new vm.Script(readFileSync(filename, 'utf8'), { filename }),
    appConfig: readFileSync(APP_CONFIG_FILE, 'utf8'),
    /** The route files that have been in sight, on any phone that ran this bundle. */
    visited: new Set<string>(),
  };
}

function isNamed(view: View, name: Name) {
  const label = view.props.accessibilityLabel ?? textOf(view);
  return typeof name === 'string' ? label === name : name.test(label);
}

export class Phone {
  readonly device: Device;
  readonly views = createViews();
  /** What the app gave Hermes to call on an unhandled rejection. A real one fails the test through Jest. */
  rejectionTracker: { onUnhandled(id: number, error: unknown): void };
  private readonly measured = new Set<number>();
  private presses = 0;
  private hasBeenOffline = false;

  constructor(
    private readonly bundle: ReturnType<typeof loadBundle>,
    serverUrl: string,
  ) {
    this.device = createDevice(bundle.platform, serverUrl);
  }

  async launch() {
    const { device } = this;
    Object.assign(device.app, device.clock.globals, {
      global: device.app,
      TextEncoder,
      HermesInternal: {
        hasPromise: () => true,
        enablePromiseRejectionTracker: (tracker) => (this.rejectionTracker = tracker),
      },
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeLoggingHook: (message, level) => level >= WARNING_LEVEL && device.errors.push(message),
      nativeFabricUIManager: this.views.uiManager,
      nativeModuleProxy: {
        ...reactNativeModules(device),
        ExceptionsManager: {
          reportException: ({ isFatal, message }) =>
            device.errors.push(`${isFatal ? 'Fatal' : 'Reported'}: ${message}`),
        },
      },
      expo: expoGlobal(device, this.bundle.appConfig),
    });
    this.bundle.script.runInContext(device.app);
    device.app.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    await this.settle();
  }

  /** Resolves to the app launched afresh, on what this run stored. */
  async relaunch() {
    const { serverUrl, storage, keychain, errors, refusals } = this.device;
    const next = new Phone(this.bundle, serverUrl);
    storage.forEach((value, key) => next.device.storage.set(key, value));
    keychain.forEach((value, key) => next.device.keychain.set(key, value));
    next.device.errors.push(...errors, ...refusals);
    next.device.isOnline = this.device.isOnline;
    next.hasBeenOffline = this.hasBeenOffline;
    await next.launch();
    return next;
  }

  /** Lets half a second pass. */
  async settle() {
    await this.device.clock.advance(STEP_MS);
    for (const view of this.views.inSight()) {
      if (this.measured.has(view.tag)) continue;
      this.measured.add(view.tag);
      if (view.name === 'RCTText') this.bundle.visited.add(routeFileOf(view));
      if (view.name === 'RNCSafeAreaProvider') this.views.send(view, 'topInsetsChange', SAFE_AREA);
      // Any size will do to make a chart draw.
      if (view.props.onLayout) this.views.send(view, 'topLayout', { layout: SAFE_AREA.frame });
    }
  }

  /** Lets time pass until `check` stops throwing, and resolves to its result. */
  async eventually<T>(check: () => T | Promise<T>): Promise<T> {
    for (let waited = 0; ; waited += STEP_MS) {
      try {
        return await check();
      } catch (error) {
        if (waited >= PATIENCE_MS) throw error;
      }
      await this.settle();
    }
  }

  sees(text: Name) {
    return this.eventually(() => expect(this.views.text()).toMatch(text));
  }

  /** The last match, since a dialog comes after what it covers. */
  find(kind: RegExp, name: Name = /(?:)/, isWanted = (_view: View) => true) {
    return this.eventually(() => {
      const views = this.views.inSight();
      const view = views.findLast((each) => kind.test(each.name) && isWanted(each) && isNamed(each, name));
      if (!view) throw new Error(`No ${kind} is named ${name}. The screen says: ${this.views.text()}`);
      return view;
    });
  }

  async press(...names: Name[]) {
    for (const name of names) {
      const view = await this.find(/^RCTView$/, name, ({ props }) => props.accessible);
      // Every touch is at one point, so they are a second apart, or the app would take them for a double tap.
      const touch = { identifier: 0, pageX: 1, pageY: 1, timestamp: ++this.presses * 1000, target: view.tag };
      this.views.send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
      this.views.send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
      await this.settle();
    }
  }

  async type(label: Name, text: string) {
    this.views.send(await this.find(/TextInput/, label), 'topChange', { text, eventCount: 1 });
    await this.settle();
  }

  async switchOn(label: Name) {
    this.views.send(await this.find(/Switch/, label), 'topChange', { value: true });
    await this.settle();
  }

  async pickDayBefore(label: Name) {
    await this.press(label);
    if (this.device.platform === 'android') return;
    const wheel = await this.find(/DateTimePicker/);
    this.views.send(wheel, 'topChange', { timestamp: wheel.props.date - 86_400_000, utcOffset: 0 });
    await this.settle();
    await this.press('Done');
  }

  /** Follows a link into the app. */
  open(path: string) {
    return this.hear('url', { url: `${JSON.parse(this.bundle.appConfig).scheme}:/${path}` });
  }

  moveTo(state: 'active' | 'background') {
    return this.hear('appStateDidChange', { app_state: state });
  }

  setOnline(isOnline: boolean) {
    this.device.isOnline = isOnline;
    this.hasBeenOffline ||= !isOnline;
    return this.hear('netInfo.networkStatusDidChange', connection(this.device));
  }

  async tapReminder(request: object) {
    this.device.app.expo.modules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { date: Date.now(), request },
    });
    await this.settle();
  }

  /** What has gone wrong since the last call, including what the app caught and put in its problem log. */
  takeProblems() {
    const { errors, refusals, storage } = this.device;
    const logged = JSON.parse(storage.get('failures') ?? '[]');
    storage.delete('failures');
    return [
      ...errors.splice(0).map((error) => error.slice(0, LONGEST_ERROR)),
      ...refusals.splice(0),
      ...logged
        .filter(({ kinds }) => !(this.hasBeenOffline && kinds[0] === 'ApiError no_answer'))
        .map(({ task, kinds }) => `Logged: ${task} (${kinds})`),
    ];
  }

  private async hear(event: string, detail: object) {
    this.device.emit(event, detail);
    await this.settle();
  }
}
