import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { announce, fromRoot, npm, run } from './run.mjs';

/** Set during our own install, so that the `prepare` script which it triggers does nothing. */
export const INSTALLING = 'SYMPTOM_DIARY_INSTALLING';

// npm writes this last, so an interrupted install does not count.
const RECORD = 'node_modules/.package-lock.json';

// The SQLite driver is compiled for one Node ABI, which changes with each major version.
const ABI_STAMP = fromRoot('node_modules/.node-abi');

const builtForAnotherNode = () =>
  existsSync(ABI_STAMP) && readFileSync(ABI_STAMP, 'utf8') !== process.versions.modules;

const packagesIn = (lockFile) => JSON.parse(readFileSync(fromRoot(lockFile), 'utf8')).packages;

function matchesLock() {
  const installed = packagesIn(RECORD);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([place, wanted]) =>
      !place.includes('node_modules/') ||
      (installed[place]
        ? installed[place].version === wanted.version
        : wanted.optional || wanted.devOptional),
  );
}

async function install(...command) {
  announce('Installing packages (a few minutes the first time: SQLite may have to be compiled)');
  const started = Date.now();
  const heartbeat = setInterval(
    () => console.log(`  still installing, ${Math.round((Date.now() - started) / 1000)} s`),
    15_000,
  );
  try {
    // The flags undo what a surrounding `npm install --global` or `npm pack --dry-run` passes down.
    await run(
      [...npm(), ...command, '--include=dev', '--global=false', '--dry-run=false', '--loglevel=error'],
      {
        env: { [INSTALLING]: '1', JOBS: 'max' },
      },
    );
  } finally {
    clearInterval(heartbeat);
  }
}

export async function ensureInstalled() {
  if (!existsSync(fromRoot(RECORD)) || builtForAnotherNode()) await install('ci');
  else if (!matchesLock()) await install('install', '--no-save');
  // Not rewritten each time: another command could read it half-written, and reinstall.
  if (!existsSync(ABI_STAMP) || builtForAnotherNode()) writeFileSync(ABI_STAMP, process.versions.modules);
}
