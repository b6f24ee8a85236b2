// A log does not say which device made it, so this one remembers its own ticks until it is closed.
import { sameFields, toRevision } from '@symptom-diary/core/merge';
import type { Entry } from '@/hooks/records';
import { accountStore } from '@/stores/accountStore';
import type { AppliedEdit } from '@/stores/diary';

/** Past this, taking a log back is deleting history. */
const FRESH_MS = 5 * 60_000;

type Tick = AppliedEdit & { madeAt: number };

const useTicks = accountStore<{ ticks: Tick[] }>(() => ({ ticks: [] }));

function freshTicks(): Tick[] {
  return useTicks.getState().ticks.filter(({ madeAt }) => Date.now() - madeAt < FRESH_MS);
}

export function noteTicks(applied: AppliedEdit[]): void {
  useTicks.setState({
    ticks: [...freshTicks(), ...applied.map((edit) => ({ ...edit, madeAt: Date.now() }))],
  });
}

/** Whether a tap on this device has just made the log, and nobody has changed it. */
export function isOwnFreshTick(log: Entry<'doses'>): boolean {
  return freshTicks().some(
    ({ id, after }) => id === log.id && sameFields(after, toRevision('doses', log).fields),
  );
}
