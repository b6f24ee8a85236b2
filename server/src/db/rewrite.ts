import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { DatabaseFailure } from './query';
import type { SqliteFile } from './sqliteFile';
import { copyTouchedRows, startNoting, stopNoting } from './touchedRows';
import type { WriteQueue } from './writeQueue';

// Text, so that the bundled server stays one file.
const WORKER = `
  const { driverPath, path, copy } = require('node:worker_threads').workerData;
  const db = new (require(driverPath))(path, { readonly: true });
  try {
    db.pragma('synchronous = FULL');
    db.pragma('cache_size = -2000');
    db.prepare('VACUUM INTO ?').run(copy);
  } finally {
    db.close();
  }
`;

const copyOf = (path: string): string => `${path}-rewrite`;

/** Removes what an interrupted rewrite of the database at `path` left. */
export async function discardRewrite(path: string): Promise<void> {
  for (const suffix of ['-journal', '-wal', '-shm', '']) await rm(copyOf(path) + suffix, { force: true });
}

/**
 * Replaces the file and its log with a copy of the live rows. `secure_delete` is not enough: it misses the stale
 * copies that page splits leave in live pages. Another thread makes the copy while writes go on, and they wait
 * only while the rows written meanwhile are carried over.
 */
export async function rewrite(file: SqliteFile, queue: WriteQueue, driverPath: string): Promise<void> {
  const { path, connection } = file;
  const copy = copyOf(path);
  const readForeignWrites = (): unknown => connection.pragma('data_version', { simple: true });
  try {
    await discardRewrite(path);
    await writeFile(copy, '', { mode: 0o600 });
    const foreignWrites = await queue.alone(async () => {
      startNoting(connection);
      return readForeignWrites();
    });
    const workerData = { driverPath, path, copy };
    await once(new Worker(WORKER, { eval: true, execArgv: [], workerData }), 'exit');
    await queue.alone(async () => {
      copyTouchedRows(connection, copy);
      // Only this connection's writes are noted.
      if (readForeignWrites() !== foreignWrites) throw new DatabaseFailure({ code: 'ANOTHER_WRITER' });
      file.replaceWith(copy);
    });
  } catch (cause) {
    await discardRewrite(path).finally(() => queue.alone(async () => stopNoting(file.connection)));
    throw new DatabaseFailure(cause);
  }
}
