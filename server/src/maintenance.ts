import type { Deletions } from './account/deletions';
import { finishDueEmailChanges } from './account/emailChange';
import { deleteExpiredCodes } from './auth/codes';
import { deleteExpiredCounts } from './auth/counts';
import { unusedSqliteEraser } from './backup/unusedSqlite';
import type { Context } from './context';
import { warnIfOutgrown } from './db/capacity';
import { logFailure } from './log';

const MAINTENANCE_MS = 30_000;
const SIZE_CHECK_MS = 86_400_000;

export interface Maintenance {
  /** Runs a round now, after any that is under way. Never rejects: what fails is tried again next time. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** The work that no request asks for: at start-up, and then on a timer. */
export function startMaintenance(
  context: Context,
  deletions: Deletions,
  sqliteDriverPath: string,
): Maintenance {
  const eraseFromUnusedSqlite = unusedSqliteEraser(context, sqliteDriverPath);
  let sizeCheckedMs = -Infinity;
  let round = runRound(true);
  let timer: NodeJS.Timeout | undefined;

  async function checkSizeIfDue(): Promise<void> {
    const nowMs = context.now().getTime();
    if (nowMs - sizeCheckedMs < SIZE_CHECK_MS) return;
    await warnIfOutgrown(context.database.reader, context.log);
    sizeCheckedMs = nowMs;
  }

  async function runRound(isStartUp: boolean): Promise<void> {
    const report = (task: string) => (error: unknown) => logFailure(context.log, task, error);
    await deletions.resume(isStartUp).catch(report('Finishing a deletion'));
    await eraseFromUnusedSqlite().catch(report('Erasing from the unused SQLite file'));
    await finishDueEmailChanges(context).catch(report('Changing an email address'));
    await context.database
      .write(async (db) => {
        const nowMs = context.now().getTime();
        await deleteExpiredCounts(db, { nowMs });
        await deleteExpiredCodes(db, { nowMs });
      })
      .catch(report('Removing expired codes'));
    await checkSizeIfDue().catch(report('Counting the records'));
    clearTimeout(timer);
    timer = setTimeout(() => void run(), MAINTENANCE_MS).unref();
  }

  function run(): Promise<void> {
    round = round.then(() => runRound(false));
    return round;
  }

  return {
    run,
    async stop() {
      clearTimeout(timer);
      await round;
      clearTimeout(timer);
    },
  };
}
