import { createHmac, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { dataFile } from '../db/open';
import type { Settings } from '../settings';

/** Stands in for an address or a code, which are too easy to guess for a plain hash to hide them. */
export type KeyedHash = (...parts: string[]) => string;

function loadSecret(dataDir: string | undefined): string {
  const fresh = randomBytes(32).toString('base64url');
  if (!dataDir) return fresh;
  const file = dataFile(dataDir, 'secret');
  const stored = existsSync(file) && readFileSync(file, 'utf8');
  if (stored) return stored;
  writeFileSync(file, fresh, { mode: 0o600 });
  return fresh;
}

export function createKeyedHash({ secret, dataDir }: Settings): KeyedHash {
  const key = secret ?? loadSecret(dataDir);
  return (...parts) => createHmac('sha256', key).update(parts.join('\n')).digest('base64url');
}
