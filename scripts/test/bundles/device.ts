import vm from 'node:vm';
import { createClock } from './clock';

export type Platform = 'ios' | 'android';

/** What the native stand-ins share, and what a test may look at afterwards. */
export function createDevice(platform: Platform, serverUrl: string) {
  // Only the language's own globals, as in Hermes: none of Node's or a browser's.
  const app: any = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  const errors: string[] = [];
  return {
    platform,
    serverUrl,
    /** The app's global object. */
    app,
    errors,
    /** Requests that the server refused. */
    refusals: [] as string[],
    clock: createClock((error: any) => errors.push(`Uncaught: ${error?.stack ?? error}`)),
    emit: (event: string, detail: unknown) => app.__rctDeviceEventEmitter.emit(event, detail),
    isOnline: true,
    showsSplash: true,
    stepsToday: 4321,
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    /** Text by address. A PDF holds the HTML that it was made from. */
    files: new Map<string, string>(),
    /** What the user chooses in the file picker. Without it, they cancel. */
    chosen: undefined as { name: string; content: Uint8Array } | undefined,
    reminders: new Map<string, any>(),
    /** The files given to the share sheet, and to the mail composer. */
    shared: [] as { uri: string; text?: string }[],
    mailed: [] as { uri: string; text?: string }[],
  };
}

export type Device = ReturnType<typeof createDevice>;
