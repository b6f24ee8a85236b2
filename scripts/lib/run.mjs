// Nothing here may import a package: these scripts run before the first install.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...parts) => path.join(ROOT, ...parts);

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The command line for an installed package's program, by its script, which needs no shell on Windows. */
export function tool(packageName, bin = packageName) {
  const require = createRequire(fromRoot('package.json'));
  const manifest = fromRoot('node_modules', packageName, 'package.json');
  const declared = require(manifest).bin;
  return [process.execPath, path.join(path.dirname(manifest), declared[bin] ?? declared)];
}

export const npm = () => (process.env.npm_execpath ? [process.execPath, process.env.npm_execpath] : ['npm']);

export function launch([command, ...args], { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  return spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio });
}

export async function succeeds(commandLine, options) {
  const [code] = await once(launch(commandLine, options), 'close');
  return code === 0;
}

export async function run(commandLine, options) {
  if (!(await succeeds(commandLine, options))) throw new Error(`This failed: ${commandLine.join(' ')}`);
}

export function announce(step) {
  console.log(`\n▸ ${step}`);
}
