import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { announce, fromRoot } from './run.mjs';

/** Every file at or under a path from the project's root. */
export function filesUnder(relativePath) {
  const stats = statSync(fromRoot(relativePath), { throwIfNoEntry: false });
  if (!stats) return [];
  if (stats.isFile()) return [relativePath];
  return readdirSync(fromRoot(relativePath))
    .sort()
    .flatMap((name) => filesUnder(path.join(relativePath, name)));
}

function fingerprint(inputs, settings) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(fromRoot(file)));
  return hash.digest('hex');
}

/** Runs `make` unless `output` exists and was made from these same inputs and settings. */
export async function whenStale({ name, title, inputs, settings = [], output }, make) {
  const stamp = fromRoot('.cache/stamps', name);
  const current = fingerprint(inputs, settings);
  if (existsSync(fromRoot(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  announce(title);
  // An interrupted run must not pass for a finished one.
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}
