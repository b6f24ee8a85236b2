import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');

export const MINUTES = 60_000;

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'symptom-diary-'));

/** The environment of a fresh terminal, without what npm and Jest add for their own children. */
export function plainEnv(extra = {}) {
  const added = /^(npm_(command|package_|lifecycle_|config_(local_)?prefix)|NODE_ENV$|JEST_)/;
  const kept = Object.entries(process.env).filter(([name]) => !added.test(name));
  return { ...Object.fromEntries(kept), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...extra };
}

export async function output(cwd, [command, ...args], env = {}) {
  const { stdout } = await promisify(execFile)(command, args, { cwd, env: plainEnv(env), maxBuffer: 1e8 });
  return stdout.trim();
}

/** Makes `folder` a git repository that holds the project as it now stands, uncommitted changes included. */
export async function snapshotInto(folder) {
  const git = (...args) =>
    output(folder, ['git', '-c', 'user.name=Test', '-c', 'user.email=test@example.org', ...args]);
  await git('init', '--quiet');
  await git(`--work-tree=${ROOT}`, 'add', '--all');
  await git('commit', '--quiet', '--no-gpg-sign', '--message=Snapshot');
  await git('reset', '--quiet', '--hard');
}
