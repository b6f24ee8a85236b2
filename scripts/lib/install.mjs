import { existsSync, readFileSync } from 'node:fs';
import { announce, fromRoot, npm, run } from './run.mjs';

/** Set during our own install, so that the `prepare` script which it triggers does nothing. */
export const INSTALLING = 'SYMPTOM_DIARY_INSTALLING';

// npm writes this last, so an interrupted install does not count.
const RECORD = 'node_modules/.package-lock.json';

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

export async function ensureInstalled() {
  const fresh = !existsSync(fromRoot(RECORD));
  if (!fresh && matchesLock()) return;
  const command = fresh ? ['ci'] : ['install', '--no-save'];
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
