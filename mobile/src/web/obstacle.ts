/** What keeps this browser from running the app. `public/obstacle.js` has the words for each. */
export function findObstacle(): 'insecure' | 'storage' | 'outdated' | undefined {
  // First, because an insecure page is also denied Web Locks.
  if (!window.isSecureContext) return 'insecure';
  // eslint-disable-next-line no-restricted-properties -- Nothing is stored here.
  if (!window.indexedDB) return 'storage';
  // The newest features that the app uses.
  const needs = [navigator.locks, AbortSignal.timeout, Array.prototype.findLast];
  return needs.every(Boolean) ? undefined : 'outdated';
}
