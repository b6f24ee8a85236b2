import { startApp } from './src/stores/account';
import { followDeviceConventions } from './src/stores/conventions';
import { keepFailureLog } from './src/stores/failures';
import { logUncaughtErrors } from './src/stores/uncaught';
import { loadFonts } from './src/web/loadFonts';
import { findObstacle } from './src/web/obstacle';
import { keepAppForOfflineUse } from './src/web/offline';
import { keepStorageOnceSignedIn } from './src/web/persistence';

// Not at the script's top level, which V8 parses again if a stack trace is taken there.
queueMicrotask(() => {
  // `public/obstacle.js` reads this, and takes its absence for an app that did not start.
  const page = document.documentElement.dataset;
  const obstacle = findObstacle();
  if (obstacle) return void (page.obstacle = obstacle);
  keepFailureLog();
  logUncaughtErrors();
  followDeviceConventions();
  // The browser fetches the fonts and opens the diary while the router starts.
  loadFonts();
  void startApp();
  require('expo-router/entry');
  page.obstacle = 'none';
  keepAppForOfflineUse();
  keepStorageOnceSignedIn();
});
