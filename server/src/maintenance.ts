import type { Deletions } from './account/deletions';
import { deleteExpiredCodes } from './auth/codes';
import { deleteExpiredCounts } from './auth/counts';
import type { Context } from './context';
import { logFailure } from './log';

const MAINTENANCE_MS = 30_000;

export interface Maintenance {
  /** Runs a round now, after any that is under way. Never rejects: what fails is tried again next time. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** The work that no request asks for: at start-up, and then on a timer. */
export function startMaintenance(context: Context, deletions: Deletions): Maintenance {
  let round = runRound(true);
  let timer: NodeJS.Timeout | undefined;

  async function runRound(isStartUp: boolean): Promise<void> {
    const report = (task: string) => (error: unknown) => logFailure(context.log, task, error);
    await deletions.resume(isStartUp).catch(report('Finishing a deletion'));
    await context.database
      .write(async (db) => {
        const nowMs = context.now().getTime();
        await deleteExpiredCounts(db, { nowMs });
        await deleteExpiredCodes(db, { nowMs });
      })
      .catch(report('Removing expired codes'));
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
