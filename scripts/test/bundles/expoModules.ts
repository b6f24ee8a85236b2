// Stand-ins for the native halves of Expo's modules. A call to a method that is not here fails the test.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { PHONE_BUNDLES } from '../../lib/phoneBundles.cjs';
import type { Device } from './device';

/** These must exist, but the app calls nothing on them. */
const UNCALLED = `ExpoBackgroundNotificationTasksModule ExpoBadgeModule ExpoGlassEffect ExpoHead
  ExpoNotificationCategoriesModule ExpoNotificationChannelGroupManager ExpoNotificationsHandlerModule
  ExpoPushTokenManager ExpoTopicSubscriptionModule`.split(/\s+/);

const done = async () => {};

class EventEmitter {
  private subscriptions = new Set<{ event: string; listener: (detail: unknown) => void }>();

  addListener(event, listener) {
    const subscription = { event, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(event, detail) {
    for (const each of [...this.subscriptions]) if (each.event === event) each.listener(detail);
  }
}

function fileModules(device: Device) {
  const { files, shared, mailed } = device;
  const within = (uri: string) => [...files.keys()].filter((file) => file.startsWith(uri));
  const read = (uri: string) => ({ uri, text: files.get(uri) });

  class Path {
    constructor(public uri: string) {}
    get exists() {
      return within(this.uri).length > 0;
    }
    validatePath() {}
    create() {}
    write(bytes) {
      files.set(this.uri, Buffer.from(bytes).toString());
    }
    async text() {
      return files.get(this.uri) ?? readFileSync(new URL(this.uri), 'utf8');
    }
    async bytes() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return new device.app.Uint8Array(device.chosen.content);
    }
    delete() {
      for (const file of within(this.uri)) files.delete(file);
    }
    move(to: Path) {
      files.set(to.uri, files.get(this.uri));
      this.delete();
    }
  }

  return {
    FileSystem: { FileSystemFile: Path, FileSystemDirectory: Path, cacheDirectory: 'file:///cache/' },
    // The export names each asset by its hash.
    ExpoAsset: { downloadAsync: async (_uri, hash) => pathToFileURL(`${PHONE_BUNDLES}/assets/${hash}`).href },
    ExpoDocumentPicker: {
      async getDocumentAsync({ copyToCacheDirectory }) {
        if (!device.chosen) return { canceled: true, assets: null };
        const { name, content } = device.chosen;
        // iOS hands over a copy, and Android the user's own document.
        const handed = `${device.platform === 'ios' ? 'file:///tmp/Inbox' : 'content://documents'}/${name}`;
        const uri = copyToCacheDirectory ? `file:///cache/DocumentPicker/${name}` : handed;
        files.set(handed, name).set(uri, name);
        return { canceled: false, assets: [{ uri, name, size: content.length }] };
      },
    },
    ExpoPrint: {
      async printToFileAsync({ html }) {
        const uri = `file:///cache/Print/${randomUUID()}.pdf`;
        files.set(uri, html);
        return { uri };
      },
    },
    ExpoSharing: { shareAsync: async (uri) => void shared.push(read(uri)) },
    ExpoMailComposer: {
      isAvailableAsync: async () => true,
      composeAsync: async ({ attachments }) => void mailed.push(...attachments.map(read)),
    },
  };
}

function notificationModules({ reminders }: Device) {
  let permission = { status: 'undetermined', granted: false, canAskAgain: true };
  return {
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async () => null,
      setNotificationChannelAsync: done,
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => permission,
      requestPermissionsAsync: async () => (permission = { ...permission, status: 'granted', granted: true }),
    },
    ExpoNotificationPresenter: { dismissAllNotificationsAsync: done },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, clearLastNotificationResponse() {} },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [...reminders.values()],
      async scheduleNotificationAsync(identifier, content, trigger) {
        reminders.set(identifier, { identifier, content, trigger });
        return identifier;
      },
      cancelScheduledNotificationAsync: async (identifier) => void reminders.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => reminders.clear(),
    },
  };
}

/** The `expo` global, which Expo's native core installs. */
export function expoGlobal(device: Device, appConfig: string) {
  const { keychain } = device;
  const modules = {
    ...Object.fromEntries(UNCALLED.map((name) => [name, {}])),
    ExponentConstants: { manifest: appConfig, executionEnvironment: 'bare' },
    ExpoCrypto: { randomUUID: () => randomUUID() },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoHaptics: { notificationAsync: done },
    ExpoImage: { Image: class {} },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: {
      getCalendars: () => [
        {
          timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
          uses24hourClock: true,
          firstWeekday: 2,
        },
      ],
      getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
    },
    ExpoRouter: { Material3Color() {}, Material3DynamicColor() {} },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
    },
    ExpoSplashScreen: {
      preventAutoHideAsync: done,
      internalPreventAutoHideAsync: done,
      internalMaybeHideAsync: done,
      hide: () => void (device.showsSplash = false),
    },
    ExpoSystemUI: { setBackgroundColorAsync: done },
    ...fileModules(device),
    ...notificationModules(device),
  };
  return {
    modules: Object.fromEntries(
      Object.entries(modules).map(([name, module]) => [
        name,
        Object.assign(new EventEmitter(), module, { __expo_module_name__: name }),
      ]),
    ),
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: () => randomUUID(),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
