import { keepFailuresIn } from '../data/failureLog';
import { thisPlatform } from '../data/thisPlatform';
import { useAccount } from './accountManager';

export { logFailure, loggedFailures, onFailuresChange, type Failure } from '../data/failureLog';

/** A wipe or a visit keeps the log off the disk until the next sign-in or launch. Only the tab in use writes it. */
export function keepFailureLog(): void {
  void keepFailuresIn(thisPlatform.store);
  useAccount.subscribe(({ phase, isVisit }, previous) => {
    if (phase === previous.phase) return;
    if (phase === 'otherTab' || isVisit) void keepFailuresIn(undefined);
    if (phase === 'signedIn') void keepFailuresIn(thisPlatform.store);
  });
}
