import { closeSync, fsyncSync, openSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';

function flush(path: string, flags: string): void {
  const descriptor = openSync(path, flags);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Returns once the file and its name would survive a power cut. */
export function flushFile(file: string): void {
  flush(file, 'r+');
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') flush(dirname(file), 'r');
}

/** After a crash, `target` is either what it was or the whole of `file`. */
export function moveIntoPlace(file: string, target: string): void {
  flushFile(file);
  renameSync(file, target);
  flushFile(target);
}
