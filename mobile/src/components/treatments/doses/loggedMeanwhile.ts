// Another device can log a dose while a form or a dialog about it is open here.
import {
  describeWhen,
  dueDoses,
  logsOfDose,
  occasionOf,
  type DoseLog,
  type PlannedDose,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { formatTime, localDay } from '@symptom-diary/core/time';
import { useDoseLogs, type Entry } from '@/hooks/records';
import { confirm } from '@/components/common/questions';

type Plan = Entry<'plans'>;
type Log = Entry<'doses'>;

export function logsAnswering(plan: Plan, dose: PlannedDose, logs: Log[]): Log[] {
  return dueDoses(plan, logs, { from: dose.date, to: dose.date }, dose.date)
    .filter((due) => occasionOf(due) === occasionOf(dose))
    .flatMap(logsOfDose);
}

/** The log that a new one may repeat. An extra or as-needed dose has no `dose`, and may repeat any not `known` before. */
export function rivalLog(
  plan: Plan,
  dose: PlannedDose | undefined,
  logs: Log[],
  known: Log[],
): Log | undefined {
  if (dose) return logsAnswering(plan, dose, logs)[0];
  return logs
    .filter((log) => log.planId === plan.id && !log.scheduledDate && !known.some(({ id }) => id === log.id))
    .pop();
}

export function useLogsAnswering(plan: Plan, dose: PlannedDose): Log[] | undefined {
  const logs = useDoseLogs({ from: dose.date, to: dose.date });
  return logs && logsAnswering(plan, dose, logs);
}

export function describeLogged({ scheduledTime, status, at }: DoseLog): string {
  const dose = scheduledTime ? `The ${formatTime(scheduledTime)} dose` : 'A dose';
  const when = status === 'taken' ? ` ${describeWhen(at, localDay(new Date()))}` : '';
  return `${dose} is already logged as ${status}${when}.`;
}

export function useLoggedWarning(lines: { plan: Plan; dose: PlannedDose }[]): string {
  const days = lines.map(({ dose }) => dose.date).sort();
  const logs = useDoseLogs({ from: days[0]!, to: days.at(-1)! }) ?? [];
  const isOnePlan = lines.every(({ plan }) => plan === lines[0]!.plan);
  return lines
    .flatMap(({ plan, dose }) => {
      const [log] = logsAnswering(plan, dose, logs);
      return log ? `${isOnePlan ? '' : `${planName(plan)}: `}${describeLogged(log)}` : [];
    })
    .join(' ');
}

export function confirmSecondLog(first: DoseLog): Promise<boolean> {
  return confirm({
    title: 'Log it a second time?',
    message: 'Both logs would be kept.',
    warning: describeLogged(first),
    confirmLabel: 'Log it again',
    cancelLabel: 'Do not log it',
    destructive: true,
  });
}
