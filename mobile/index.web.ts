import 'expo-router/entry';

/** Long enough for the first screen to be drawn before the worker starts to fill its cache. */
const REGISTER_AFTER_MS = 1000;

function keepAppForOfflineUse(): void {
  // Without the worker the app still runs; it only needs the network to open.
  navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(console.warn);
}

if (!__DEV__ && 'serviceWorker' in navigator) {
  window.addEventListener('load', () => setTimeout(keepAppForOfflineUse, REGISTER_AFTER_MS));
}
