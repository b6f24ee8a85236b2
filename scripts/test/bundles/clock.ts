import { setImmediate as nextTurn } from 'node:timers/promises';

const FRAME_MS = 16;

/** The app's timers run only when a test lets time pass, so a slow machine changes nothing. `Date` is real. */
export function createClock(onError: (error: unknown) => void) {
  const timers = new Map<number, { at: number; task: () => void; every?: number }>();
  const pending = new Set<Promise<unknown>>();
  let now = 0;
  let lastId = 0;

  function after(ms: number, task: () => void, every?: number) {
    timers.set(++lastId, { at: now + (ms || 0), task, every });
    return lastId;
  }

  function attempt(task: () => void) {
    try {
      task();
    } catch (error) {
      onError(error);
    }
  }

  async function advance(ms: number) {
    const end = now + ms;
    for (;;) {
      await nextTurn();
      await Promise.all(pending);
      const [due] = [...timers].filter(([, { at }]) => at <= end).sort(([, a], [, b]) => a.at - b.at);
      if (!due) break;
      const [id, timer] = due;
      now = Math.max(now, timer.at);
      if (timer.every) timer.at = now + timer.every;
      else timers.delete(id);
      attempt(timer.task);
    }
    now = end;
  }

  const cancel = (id: number) => void timers.delete(id);

  return {
    after,
    cancel,
    advance,
    queueMicrotask: (task: () => void) => queueMicrotask(() => attempt(task)),
    /** Time stands still until this real work is done. */
    waitFor(work: Promise<unknown>) {
      pending.add(work);
      void work.then(() => pending.delete(work));
    },
    globals: {
      setTimeout: (task, ms, ...args) => after(ms, () => task(...args)),
      setInterval: (task, ms) => after(ms, task, ms || 1),
      requestAnimationFrame: (task) => after(FRAME_MS, () => task(now)),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => now,
    },
  };
}
