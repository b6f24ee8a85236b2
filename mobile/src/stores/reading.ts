import { Backoff } from '../data/backoff';
import { logFailure } from '../data/failureLog';
import { accountStore } from './accountStore';
import { accountManager } from './accountManager';

/** A long read may give up once `signal` is aborted. */
export type Read<T> = (signal: AbortSignal) => Promise<T>;

/** The reads that a screen is waiting for, and whose last try failed. */
export const useFailingReads = accountStore<{ reads: AbortSignal[] }>(() => ({ reads: [] }));

/** Tries until there is an answer or the diary is closed. Returns how to stop it. */
export function keepReading<T>(read: Read<T>, onAnswer?: (answer: T) => void): () => void {
  const { session } = accountManager;
  const backoff = new Backoff();
  const control = new AbortController();
  const { signal } = control;

  function markFailing(isFailing: boolean): void {
    const { reads } = useFailingReads.getState();
    if (reads.includes(signal) === isFailing) return;
    useFailingReads.setState({
      reads: isFailing ? [...reads, signal] : reads.filter((other) => other !== signal),
    });
  }

  async function attempt(): Promise<void> {
    try {
      const answer = await read(signal);
      markFailing(false);
      if (!signal.aborted) onAnswer?.(answer);
    } catch (error) {
      if (signal.aborted || !session || accountManager.session !== session) return;
      logFailure('Reading for a screen', error);
      markFailing(true);
      backoff.schedule(() => void attempt());
    }
  }

  void attempt();
  return () => {
    control.abort();
    backoff.cancel();
    markFailing(false);
  };
}
