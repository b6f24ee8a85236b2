/** So that a device that is never idle still gets on with the work. */
const LONGEST_WAIT_MS = 1000;

/** Resolves once touches have been handled and the screen has been drawn. */
export function whenIdle(): Promise<void> {
  return new Promise((resolve) => {
    // Safari has no idle callbacks, so there it is just after the next frame.
    if (typeof requestIdleCallback === 'undefined') requestAnimationFrame(() => setTimeout(resolve));
    else requestIdleCallback(() => resolve(), { timeout: LONGEST_WAIT_MS });
  });
}
