import { logFailure } from '../../data/failureLog';
import type { TabLock } from './types';

// After a reload, the page that was here can hold the lock a moment longer.
const LOCK_WAIT_MS = 1500;

let isHeld = false;

export const tabLock: TabLock = {
  claim: ({ takeOver, onLost }) =>
    new Promise((resolve) => {
      if (isHeld) return resolve(true);
      const options = takeOver ? { steal: true } : { signal: AbortSignal.timeout(LOCK_WAIT_MS) };
      navigator.locks
        .request('diary', options, () => {
          isHeld = true;
          resolve(true);
          return new Promise(() => {});
        })
        .catch((error) => {
          if (!isHeld) {
            logFailure('Claiming this tab', error);
            return resolve(false);
          }
          isHeld = false;
          onLost();
        });
    }),
};
