import { setTimeout as pause } from 'node:timers/promises';

/** The test's own time-out ends the wait. */
export async function until(holds: () => unknown) {
  while (!(await holds())) await pause(10, undefined, { ref: false });
}
