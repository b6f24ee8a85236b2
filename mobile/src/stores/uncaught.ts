import { failuresStored, logFailure } from '../data/failureLog';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

export function logUncaughtErrors(): void {
  const handOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logFailure('Uncaught error', error);
    // React Native's own handler ends the app.
    void failuresStored().then(() => handOn(error, isFatal));
  });
  // Hermes has one tracker, which in development is React Native's.
  if (__DEV__) return;
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logFailure('Unhandled rejection', error),
  });
}
