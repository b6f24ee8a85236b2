import { execFileSync } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ensureInstalled } from './install.mjs';
import { APP_CONFIG_FILE, PHONE_API_URL, PHONE_BUNDLES } from './phoneBundles.cjs';
import { EXPO_ENV, fromRoot, run, tool } from './run.mjs';
import { filesUnder, whenStale } from './stale.mjs';

const BASE_PATH = '/app';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'core/src', 'scripts/lib/build.mjs'];

const APP_INPUTS = [
  'package.json',
  'index.ts',
  'index.web.ts',
  'app',
  'src',
  'assets',
  'public',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'metro',
].map((name) => `mobile/${name}`);

async function precompress(file) {
  const bytes = await readFile(file);
  const quality = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, quality));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** Not in the page's template, because live reload serves these files from another path. */
async function linkPublicFiles() {
  const page = fromRoot('dist/app/index.html');
  const tags = `<link rel="manifest" href="${BASE_PATH}/manifest.webmanifest" />
<link rel="apple-touch-icon" href="${BASE_PATH}/icon-180.png" />
<script src="${BASE_PATH}/obstacle.js" async></script>`;
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags}</head>`));
}

/** The worker keeps the app's own files, and nothing from the API, so that the page opens offline. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: fromRoot('dist/app'),
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,txt,webmanifest}'],
    // The default would leave out fonts that come from packages.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: 'index.html',
    swDest: fromRoot('dist/app/sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A page loads all its code as it starts, so a new version can take over at once.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function exportApp() {
  await rm(fromRoot('dist/app'), { recursive: true, force: true });
  await run([...tool('expo'), 'export', '--platform', 'web', '--output-dir', fromRoot('dist/app')], {
    cwd: fromRoot('mobile'),
    // The browser build always talks to the server that serves it.
    env: { ...EXPO_ENV, WEB_BASE_PATH: BASE_PATH, EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1' },
  });
  await linkPublicFiles();
  await writeServiceWorker();
  const compressible = filesUnder('dist/app').filter((file) => /\.(js|css|html|ttf|txt)$/.test(file));
  await Promise.all(compressible.map((file) => precompress(fromRoot(file))));
}

/** The JavaScript that a release build hands to Hermes's compiler, which is not minified. */
async function exportPhones() {
  const cwd = fromRoot('mobile');
  const env = { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: PHONE_API_URL, EXPO_NO_DOTENV: '1' };
  const [node, expo] = tool('expo');
  const flags = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', PHONE_BUNDLES];
  await run([node, expo, 'export', '-p', 'ios', '-p', 'android', ...flags], { cwd, env });
  const config = execFileSync(node, [expo, 'config', '--json', '--type', 'public'], { cwd, env });
  await writeFile(APP_CONFIG_FILE, config);
}

async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(await readFile(fromRoot('package.json'), 'utf8'));
  await rm(fromRoot('dist/server'), { recursive: true, force: true });
  await build({
    entryPoints: [fromRoot('server/src/cli.ts')],
    outfile: fromRoot('dist/server/cli.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
  await writeFile(fromRoot('dist/server/package.json'), '{ "type": "module" }\n');
}

export function buildApp() {
  return whenStale(
    {
      name: 'app',
      title: 'Building the app for the browser (about a minute the first time)',
      inputs: [...SHARED_INPUTS, ...APP_INPUTS],
      output: 'dist/app/sw.js',
    },
    exportApp,
  );
}

export function buildPhones() {
  return whenStale(
    {
      name: 'phones',
      title: 'Bundling the app for both phones',
      inputs: [...SHARED_INPUTS, ...APP_INPUTS, 'scripts/lib/phoneBundles.cjs'],
      output: '.cache/phone-bundles',
    },
    exportPhones,
  );
}

export function buildServer() {
  return whenStale(
    {
      name: 'server',
      title: 'Building the server',
      inputs: [...SHARED_INPUTS, 'server/src'],
      output: 'dist/server/cli.js',
    },
    bundleServer,
  );
}

export async function buildAll() {
  await ensureInstalled();
  await buildApp();
  await buildServer();
}
