import { logFailure } from '../data/failureLog';

export function logUncaughtErrors(): void {
  window.addEventListener('error', ({ error }) => logFailure('Uncaught error', error));
  window.addEventListener('unhandledrejection', ({ reason }) => logFailure('Unhandled rejection', reason));
}
