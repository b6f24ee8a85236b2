const which = require('which');

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The browser named by CHROMIUM_PATH, or else the first one on PATH; undefined if there is none. */
exports.findChromium = () =>
  process.env.CHROMIUM_PATH
    ? which.sync(process.env.CHROMIUM_PATH)
    : NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

/** Keeps the browser itself from calling home while it runs a test. */
exports.QUIET_BROWSER = ['--disable-background-networking', '--disable-component-update', '--disable-quic'];
