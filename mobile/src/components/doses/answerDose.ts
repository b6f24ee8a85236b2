// What the tick, the cross and undo do on a dose's row.
import {
  describeDoseLog,
  describeOccasionOf,
  describeWhen,
  DOSE_STATES,
  doseInstant,
  logForDose,
  logsOfDose,
  nearerEarlierDose,
  needsForm,
  recentDays,
  untakenMoment,
  type DoseLog,
  type DueDose,
  type PlannedDose,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { localDay } from '@symptom-diary/core/time';
import type { Entry } from '@/hooks/records';
import { deleteRecord, readDoseLogs, saveRecord } from '@/stores/diary';
import { choose, confirm } from '../common/questions';
import { showFailure, showSaved } from '../common/toast';
import { openDose } from './links';

type Plan = Entry<'plans'>;
export type Dose = DueDose<Entry<'doses'>>;

/** Past this, taking a log back is deleting history, and asks first. */
const FRESH_MS = 5 * 60_000;

async function record(plan: Plan, dose: PlannedDose, status: DoseLog['status'], at: Date): Promise<void> {
  const { id } = await saveRecord('doses', logForDose(plan.id, dose, status, at));
  showSaved(`Logged as ${status}`, {
    label: 'Undo',
    onPress: () => void deleteRecord('doses', id).catch(showFailure),
  });
}

async function takeEarlier(plan: Plan, dose: PlannedDose, today: string): Promise<void> {
  if (needsForm(plan, dose)) return openDose(plan.id, dose);
  const when = await choose({
    title: 'When was it taken?',
    message: `${planName(plan)} · ${describeOccasionOf(dose, today)}`,
    choices: [
      { label: 'At the scheduled time', value: 'scheduled' },
      { label: 'Just now', value: 'now' },
      { label: 'Another time', value: 'other' },
    ],
  });
  if (when === 'other') openDose(plan.id, dose);
  else if (when)
    await record(plan, dose, 'taken', when === 'now' ? new Date() : doseInstant(dose.date, dose.time));
}

export async function takeDose(plan: Plan, ticked: PlannedDose): Promise<void> {
  const today = localDay(new Date());
  if (ticked.date < today) return takeEarlier(plan, ticked, today);
  const earlier = nearerEarlierDose(plan, await readDoseLogs(recentDays(today)), ticked, new Date());
  const dose = earlier
    ? await choose({
        title: 'Which dose was it?',
        message: `An earlier dose of ${planName(plan)} is not logged.`,
        choices: [earlier, ticked].map((value) => ({ label: describeOccasionOf(value, today), value })),
      })
    : ticked;
  if (!dose) return;
  if (needsForm(plan, dose)) openDose(plan.id, dose);
  else await record(plan, dose, 'taken', new Date());
}

export async function passOverDose(plan: Plan, dose: PlannedDose): Promise<void> {
  const status = await choose({
    title: 'Not taken',
    message: `${planName(plan)} · ${describeOccasionOf(dose, localDay(new Date()))}`,
    choices: (['missed', 'skipped'] as const).map((value) => ({ label: DOSE_STATES[value], value })),
  });
  if (status) await record(plan, dose, status, untakenMoment(dose, new Date()));
}

async function logToRemove(plan: Plan, dose: Dose): Promise<Entry<'doses'> | undefined> {
  const { log, otherLogs } = dose;
  if (otherLogs) {
    const today = localDay(new Date());
    return choose({
      title: 'Remove a log?',
      message:
        'This dose has more than one log, perhaps from two devices. All are kept unless you remove one.',
      choices: logsOfDose(dose).map((value) => ({
        label: `Remove “${DOSE_STATES[value.status]} ${describeWhen(value.at, today)}”`,
        variant: 'danger',
        value,
      })),
      cancelLabel: 'Keep all',
    });
  }
  if (!log || Date.now() - Date.parse(log.createdAt) < FRESH_MS) return log;
  const { title, detail } = describeDoseLog(log, plan);
  const question = {
    title: 'Remove this log?',
    message: `${title}: ${detail}`,
    confirmLabel: 'Remove',
    destructive: true,
  };
  return (await confirm(question)) ? log : undefined;
}

export async function undoDose(plan: Plan, dose: Dose): Promise<void> {
  const log = await logToRemove(plan, dose);
  if (!log) return;
  await deleteRecord('doses', log.id);
  showSaved('Log removed');
}
