import type { Context } from '../context';
import { selectState } from '../db/epoch';
import { query } from '../db/query';

// A scrub copies the whole database, so deletions that come close together share one.
const ACCOUNT_GAP_MS = 10 * 60_000;
const ENTRY_GAP_MS = 60 * 60_000;

export const oweScrub = query((db) =>
  db.updateTable('server_state').set((eb) => ({ scrub_owed: eb('scrub_owed', '+', 1) })),
);

/** What was deleted during the scrub stays owed. */
const noteScrub = query((db, { cleared, startMs }: { cleared: number; startMs: number }) =>
  db
    .updateTable('server_state')
    .set((eb) => ({ scrub_owed: eb('scrub_owed', '-', cleared), scrubbed_ms: startMs })),
);

/** Decides when deleted and overwritten text is cleared from the database's files. */
export class Scrubs {
  private lastTurn: Promise<void> = Promise.resolve();
  private accountsWaiting = 0;
  private accountsClearedMs = -Infinity;

  constructor(private readonly context: Context) {}

  noteErasedAccount(): void {
    this.accountsWaiting++;
  }

  /** After a restart an owed scrub does not wait, since it may be an account's. */
  runIfDue(isStartUp = false): Promise<void> {
    const turn = this.lastTurn.then(() => this.takeTurn(isStartUp));
    this.lastTurn = turn.catch(() => void (isStartUp && this.noteErasedAccount()));
    return turn;
  }

  private async takeTurn(isStartUp: boolean): Promise<void> {
    const { database, now } = this.context;
    const accounts = this.accountsWaiting;
    const [state] = await selectState(database.reader);
    if (!state?.scrub_owed) return;
    const startMs = now().getTime();
    // A clock that was set back must not put a scrub off.
    const isPast = (lastMs: number, gapMs: number): boolean => Math.abs(startMs - lastMs) >= gapMs;
    const isAccountDue = accounts > 0 && isPast(this.accountsClearedMs, ACCOUNT_GAP_MS);
    if (!isStartUp && !isAccountDue && !isPast(state.scrubbed_ms, ENTRY_GAP_MS)) return;

    await database.scrub();
    await database.write((db) => noteScrub(db, { cleared: state.scrub_owed, startMs }));
    this.accountsWaiting -= accounts;
    if (accounts > 0) this.accountsClearedMs = startMs;
  }
}
