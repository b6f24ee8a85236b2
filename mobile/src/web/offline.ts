// The service worker, which keeps the app's files and fetches those of a new version.
import { whenIdle } from '../services/idle';
import { logFailure } from '../stores/failures';
import { useNewVersion } from '../stores/newVersion';

const CHECK_EVERY_MS = 30 * 60_000;

let registration: ServiceWorkerRegistration | undefined;

/** Resolves once a reload would run the newest version that could be fetched. Does nothing on a phone. */
export async function fetchNewVersion(): Promise<void> {
  if (!registration || !navigator.onLine) return;
  await registration.update().catch((error) => logFailure('Checking for a new version', error));
  const worker = registration.installing ?? registration.waiting;
  while (worker && worker.state !== 'activated' && worker.state !== 'redundant') {
    await new Promise((changed) => worker.addEventListener('statechange', changed, { once: true }));
  }
}

export function keepAppForOfflineUse(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  // The first worker of all brings the version that is already running.
  let hadWorker = !!serviceWorker.controller;
  serviceWorker.addEventListener('controllerchange', () => {
    useNewVersion.setState({ isReady: hadWorker });
    hadWorker = true;
  });

  async function register(): Promise<void> {
    try {
      registration = await serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`);
      // After a hard reload there is a worker, though it does not control the page.
      hadWorker ||= registration.active?.state === 'activated';
    } catch (error) {
      // Without the worker the app still runs; it only needs the network to open.
      logFailure('Keeping the app for offline use', error);
    }
  }
  window.addEventListener('load', () => void whenIdle().then(register));

  const checkIfInFront = (): void => void (document.hidden || fetchNewVersion());
  document.addEventListener('visibilitychange', checkIfInFront);
  setInterval(checkIfInFront, CHECK_EVERY_MS);
}
