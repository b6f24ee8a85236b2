import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { DatabaseFailure } from './query';

// Text, so that the bundled server stays one file.
const WORKER = `
  const { driverPath, file } = require('node:worker_threads').workerData;
  const db = new (require(driverPath))(file, { fileMustExist: true, timeout: 30000 });
  try {
    db.pragma('synchronous = FULL');
    db.pragma('secure_delete = ON');
    db.exec('VACUUM');
    const [{ busy }] = db.pragma('wal_checkpoint(TRUNCATE)');
    if (busy) throw Object.assign(new Error('A reader holds the log.'), { code: 'SQLITE_BUSY' });
  } finally {
    db.close();
  }
`;

/**
 * Rewrites the file from its live rows and empties the write-ahead log, off the main thread.
 * `secure_delete` is not enough: it misses the stale copies that page splits leave in live pages.
 */
export async function vacuum(file: string, driverPath: string): Promise<void> {
  try {
    await once(new Worker(WORKER, { eval: true, execArgv: [], workerData: { file, driverPath } }), 'exit');
  } catch (cause) {
    throw new DatabaseFailure(cause);
  }
}
