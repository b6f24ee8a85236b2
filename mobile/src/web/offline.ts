/** Long enough for the first screen to be drawn before the worker starts to fill its cache. */
const REGISTER_AFTER_MS = 1000;

function registerWorker(): void {
  // Without the worker the app still runs; it only needs the network to open.
  navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(console.warn);
}

export function keepAppForOfflineUse(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => setTimeout(registerWorker, REGISTER_AFTER_MS));
}
