import { startApp } from './src/stores/account';
import { loadFonts } from './src/web/loadFonts';
import { keepAppForOfflineUse } from './src/web/offline';

// Not at the script's top level, which V8 parses again if a stack trace is taken there.
queueMicrotask(() => {
  // The browser fetches the fonts and opens the diary while the router starts.
  loadFonts();
  void startApp();
  require('expo-router/entry');
  keepAppForOfflineUse();
});
