import { logLabel, logsOfDose, numberRepeats } from '@symptom-diary/core/dosing';
import { countOf, localDay } from '@symptom-diary/core/time';
import { useDoseLogs, usePlans, type Entry } from '@/hooks/records';
import { applyEdits, readDoseLogs } from '@/stores/diary';
import { choose, type Question } from '@/components/common/questions';
import { showUndoable } from '@/components/common/showUndoable';
import { showToast } from '@/components/common/toast';
import type { Dose } from './types';
import { useLogsAnswering } from './loggedMeanwhile';
import { isOwnFreshTick } from './ownTicks';

type Plan = Entry<'plans'>;
type Log = Entry<'doses'>;

function quote(plan: Plan | undefined, log: Log): string {
  return `“${logLabel(log, plan, localDay(new Date()))}”`;
}

/** `before` is what the dose had when the question was asked. */
function removalQuestion(plan: Plan, logs: Log[], before: Log[]): Question<Log> {
  if (logs.length > 1) {
    const labels = numberRepeats(logs.map((log) => quote(plan, log)));
    return {
      title: 'Remove a log?',
      message:
        'This dose has more than one log, perhaps from two devices. All are kept unless you remove one.',
      choices: logs.map((value, index) => ({
        key: value.id,
        label: `Remove ${labels[index]}`,
        variant: 'danger',
        value,
      })),
      cancelLabel: 'Keep all',
    };
  }
  const [log] = logs;
  if (!log || before.some(({ id }) => id !== log.id)) {
    return {
      title: 'Already removed',
      message: `A log of this dose was removed on another device. ${log ? `One is left: ${quote(plan, log)}.` : 'It now has none.'}`,
      choices: [],
      cancelLabel: 'Close',
    };
  }
  return {
    title: 'Remove this log?',
    message: quote(plan, log),
    choices: [{ label: 'Remove', variant: 'danger', value: log }],
  };
}

async function remove(logs: Log[]): Promise<void> {
  if (logs.length === 0) return showToast({ message: 'Already removed' });
  const applied = await applyEdits(logs.map((log) => ({ collection: 'doses', id: log.id, opened: log })));
  showUndoable(`${logs.length > 1 ? `${logs.length} logs` : 'Log'} removed`, applied, {
    label: 'Put back',
    done: 'Put back',
  });
}

export async function undoDose(plan: Plan, dose: Dose): Promise<void> {
  const before = logsOfDose(dose);
  if (before.length === 1 && before.every(isOwnFreshTick)) return remove(before);
  const log = await choose(function useQuestion(): Question<Log> {
    return removalQuestion(plan, useLogsAnswering(plan, dose) ?? before, before);
  });
  if (log) await remove([log]);
}

/** Takes back these logs of a day's doses together, as they now stand. */
export async function undoLogs(date: string, ids: string[]): Promise<void> {
  const day = { from: date, to: date };
  const isMeant = ({ id }: Log): boolean => ids.includes(id);
  const before = (await readDoseLogs(day)).filter(isMeant);
  if (before.every(isOwnFreshTick)) return remove(before);
  const chosen = await choose(function useQuestion(): Question<Log[]> {
    const plans = usePlans();
    const logs = useDoseLogs(day)?.filter(isMeant) ?? before;
    return {
      title: `Remove ${countOf(logs.length, 'log')}?`,
      message: logs
        .map((log) =>
          quote(
            plans.find(({ id }) => id === log.planId),
            log,
          ),
        )
        .join('\n'),
      choices: [{ label: 'Remove', variant: 'danger', value: logs }],
    };
  });
  if (chosen) await remove(chosen);
}
