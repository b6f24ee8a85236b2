// npm test [-- stage …]
import { ensureInstalled } from './lib/install.mjs';
import { announce } from './lib/run.mjs';
import { STAGES, sum } from './lib/stages.mjs';

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STAGES, name));
if (unknown) {
  console.error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(', ')}.`);
  process.exit(2);
}

await ensureInstalled();

const names = asked.length > 0 ? asked : Object.keys(STAGES);
const results = [];
for (const [index, name] of names.entries()) {
  announce(`${name} (${index + 1} of ${names.length})`);
  const started = Date.now();
  const result = await STAGES[name]().catch((error) => {
    console.error(error);
    return { failed: 1 };
  });
  if (result.skipped && process.env.CI) result.failed = 1;
  results.push({ name, seconds: Math.round((Date.now() - started) / 1000), ...result });
}

announce('Results');
for (const { name, seconds, passed = 0, failed, skipped } of results) {
  const verdict = failed ? 'FAILED' : skipped ? 'SKIPPED' : 'ok';
  console.log(
    `  ${name.padEnd(11)} ${verdict.padEnd(8)} ${passed} of ${passed + (failed ?? 0)} in ${seconds} s`,
  );
}
for (const { name, skipped } of results.filter((result) => result.skipped)) {
  const rule = '!'.repeat(72);
  console.log(`\n${rule}\nTHE ${name.toUpperCase()} TESTS DID NOT RUN.\n${skipped}\n${rule}`);
}

const { passed, failed } = sum(results);
console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
