// What `npm test` runs. Each stage resolves to { passed, failed } or to { skipped: reason }.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { buildAll, buildPhones } from './build.mjs';
import { writeRouteTypes } from './routeTypes.mjs';
import { EXPO_ENV, fromRoot, succeeds, tool } from './run.mjs';

const ZONES = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland', 'Asia/Kathmandu', 'America/Santiago'];

const REPORT = fromRoot('.cache/test-report.json');

export const sum = (results) => ({
  passed: results.reduce((total, { passed = 0 }) => total + passed, 0),
  failed: results.reduce((total, { failed = 0 }) => total + failed, 0),
});

async function runEach(items, stageFor) {
  const results = [];
  for (const item of items) results.push(await stageFor(item));
  return sum(results);
}

async function check(commandLine, env) {
  return (await succeeds(commandLine, { env })) ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
}

async function counted(commandLine, env, countsIn) {
  mkdirSync(fromRoot('.cache'), { recursive: true });
  rmSync(REPORT, { force: true });
  const ok = await succeeds(commandLine, { env: { ...EXPO_ENV, ...env } });
  const { passed = 0, failed = 0 } = existsSync(REPORT)
    ? countsIn(JSON.parse(readFileSync(REPORT, 'utf8')))
    : {};
  // A runner that crashes has failed, whatever its report says.
  return { passed, failed: ok ? failed : Math.max(failed, 1) };
}

function jest(projects, env = {}) {
  const workers = `--maxWorkers=${Math.min(availableParallelism(), 4)}`;
  return counted(
    [...tool('jest'), '--ci', workers, '--json', `--outputFile=${REPORT}`, '--selectProjects', ...projects],
    { TEST_DATABASE_URL: undefined, ...env },
    (report) => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

async function lint() {
  const findCycles = [...tool('dependency-cruiser', 'depcruise'), 'core/src', 'server/src', 'mobile/src'];
  return sum([
    await check([...tool('eslint'), '--max-warnings=0', '.']),
    await check(tool('knip')),
    await runEach(['web', 'ios', 'android'], (PLATFORM) => check(findCycles, { PLATFORM })),
  ]);
}

async function types() {
  writeRouteTypes();
  return runEach(['core', 'server', 'mobile', 'bench'], (project) =>
    check([...tool('typescript', 'tsc'), '-p', project]),
  );
}

async function postgres() {
  const { TEST_DATABASE_URL } = process.env;
  if (!TEST_DATABASE_URL) {
    return {
      skipped: 'Set TEST_DATABASE_URL to a PostgreSQL database that the tests may fill, or run .ci/run.',
    };
  }
  return jest(['server'], { TEST_DATABASE_URL });
}

async function browser() {
  const { findChromium } = await import('./chromium.cjs');
  if (!findChromium()) {
    return {
      skipped: 'No browser was found. Install Chromium (apt-get install chromium) or set CHROMIUM_PATH.',
    };
  }
  await buildAll();
  return counted(
    [...tool('@playwright/test', 'playwright'), 'test', '--reporter=list,json'],
    { TEST_DATABASE_URL: undefined, PLAYWRIGHT_JSON_OUTPUT_NAME: REPORT },
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
  );
}

export const STAGES = {
  lint,
  format: () => check([...tool('prettier'), '--check', '.']),
  types,
  unit: () => jest(['core', 'server', 'device']),
  zones: () =>
    runEach(ZONES, (TZ) => {
      console.log(`In ${TZ}`);
      return jest(['core'], { TZ });
    }),
  postgres,
  components: () => jest(['ios', 'android']),
  browser,
  phones: () => buildPhones().then(() => jest(['phones'])),
  bundles: () => buildPhones().then(() => jest(['bundles'])),
  install: () => jest(['packages', 'install']),
};
