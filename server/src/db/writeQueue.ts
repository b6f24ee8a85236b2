import { CompiledQuery } from 'kysely';
import { DatabaseFailure, execute, type Db } from './query';

const [BEGIN, COMMIT, ROLLBACK, SAVEPOINT, RELEASE, UNDO] = [
  CompiledQuery.raw('begin immediate'),
  CompiledQuery.raw('commit'),
  CompiledQuery.raw('rollback'),
  CompiledQuery.raw('savepoint write'),
  CompiledQuery.raw('release write'),
  CompiledQuery.raw('rollback to write'),
];

interface Write {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * SQLite's one writer. Writes that arrive in the same turn of the event loop share a transaction, and so one
 * flush to disk. Each has a savepoint of its own, and none is answered before the commit.
 */
export class WriteQueue {
  private waiting: Write[] = [];
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Db,
    /** Throws if a commit would not last. */
    private readonly checkStorage: () => void,
  ) {}

  write<T>(work: (db: Db) => Promise<T>): Promise<T> {
    if (this.waiting.length === 0) setImmediate(() => void this.alone(() => this.commitWaiting()));
    return new Promise((resolve, reject) => this.waiting.push({ work, resolve, reject }));
  }

  /** Runs `task` while no write does. */
  alone<T>(task: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(task);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async commitWaiting(): Promise<void> {
    const writes = this.waiting;
    this.waiting = [];
    try {
      const answers = await this.db.connection().execute((db) => this.transact(db, writes));
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of writes) write.reject(error);
    }
  }

  private async transact(db: Db, writes: Write[]): Promise<(() => void)[]> {
    this.checkStorage();
    await execute(db, BEGIN);
    try {
      const answers = [];
      for (const write of writes) answers.push(await attempt(db, write));
      await execute(db, COMMIT);
      return answers;
    } catch (error) {
      // After some failures, such as a full disk, SQLite has already rolled back.
      await execute(db, ROLLBACK).catch(() => undefined);
      throw error;
    }
  }
}

/** Returns what to tell the caller after the commit. */
async function attempt(db: Db, write: Write): Promise<() => void> {
  await execute(db, SAVEPOINT);
  let answer: () => void;
  try {
    const result = await write.work(db);
    answer = () => write.resolve(result);
  } catch (error) {
    if (error instanceof DatabaseFailure) throw error;
    await execute(db, UNDO);
    answer = () => write.reject(error);
  }
  await execute(db, RELEASE);
  return answer;
}
