import { logLabel, logsOfDose, numberRepeats } from '@symptom-diary/core/dosing';
import { localDay } from '@symptom-diary/core/time';
import type { Entry } from '@/hooks/records';
import { deleteRecord } from '@/stores/diary';
import { choose, type Question } from '@/components/common/questions';
import { showSaved } from '@/components/common/toast';
import type { Dose } from './answerDose';
import { useLogsAnswering } from './loggedMeanwhile';

type Plan = Entry<'plans'>;
type Log = Entry<'doses'>;

/** Past this, taking a log back is deleting history, and asks first. */
const FRESH_MS = 5 * 60_000;

function quote(plan: Plan, log: Log): string {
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

export async function undoDose(plan: Plan, dose: Dose): Promise<void> {
  const before = logsOfDose(dose);
  const isFresh = dose.log && !dose.otherLogs && Date.now() - Date.parse(dose.log.createdAt) < FRESH_MS;
  const log = isFresh
    ? dose.log
    : await choose(function useQuestion(): Question<Log> {
        return removalQuestion(plan, useLogsAnswering(plan, dose) ?? before, before);
      });
  if (!log) return;
  await deleteRecord('doses', log.id, log);
  showSaved('Log removed');
}
