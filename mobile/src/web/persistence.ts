import { whenIdle } from '../services/idle';
import { useAccount } from '../stores/accountManager';
import { logFailure } from '../stores/failures';

/** Asks the browser not to clear the diary to make room. Firefox asks the user, so it waits until there is a diary. */
export function keepStorageOnceSignedIn(): void {
  const stop = useAccount.subscribe(({ phase, isVisit }) => {
    if (phase !== 'signedIn' || isVisit) return;
    stop();
    whenIdle()
      .then(() => navigator.storage.persist())
      .catch((error) => logFailure('Asking for persistent storage', error));
  });
}
