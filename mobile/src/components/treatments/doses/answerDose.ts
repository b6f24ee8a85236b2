// What the tick and the cross do on a dose's row.
import {
  describeOccasionOf,
  DOSE_STATES,
  doseInstant,
  logForDose,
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
import { choose, type Question } from '@/components/common/questions';
import { showFailure, showSaved } from '@/components/common/toast';
import { openDose } from './links';
import { confirmSecondLog, logsAnswering, useLoggedWarning } from './loggedMeanwhile';

type Plan = Entry<'plans'>;
export type Dose = DueDose<Entry<'doses'>>;

async function record(plan: Plan, dose: PlannedDose, status: DoseLog['status'], at: Date): Promise<void> {
  const [first] = logsAnswering(plan, dose, await readDoseLogs({ from: dose.date, to: dose.date }));
  if (first && !(await confirmSecondLog(first))) return;
  const log = await saveRecord('doses', logForDose(plan.id, dose, status, at));
  showSaved(`Logged as ${status}`, {
    label: 'Undo',
    onPress: () => void deleteRecord('doses', log.id, log).catch(showFailure),
  });
}

async function takeEarlier(plan: Plan, dose: PlannedDose, today: string): Promise<void> {
  if (needsForm(plan, dose)) return openDose(plan.id, dose);
  const when = await choose(function useQuestion(): Question<'scheduled' | 'now' | 'other'> {
    return {
      title: 'When was it taken?',
      message: `${planName(plan)} · ${describeOccasionOf(dose, today)}`,
      warning: useLoggedWarning(plan, dose),
      choices: [
        { label: 'At the scheduled time', value: 'scheduled' },
        { label: 'Just now', value: 'now' },
        { label: 'Another time', value: 'other' },
      ],
    };
  });
  if (when === 'other') openDose(plan.id, dose);
  else if (when)
    await record(plan, dose, 'taken', when === 'now' ? new Date() : doseInstant(dose.date, dose.time));
}

function askWhichDose(
  plan: Plan,
  earlier: PlannedDose,
  ticked: PlannedDose,
  today: string,
): Promise<PlannedDose | undefined> {
  return choose(function useQuestion(): Question<PlannedDose> {
    const warnings = [useLoggedWarning(plan, earlier), useLoggedWarning(plan, ticked)];
    return {
      title: 'Which dose was it?',
      message: warnings[0] ? planName(plan) : `An earlier dose of ${planName(plan)} is not logged.`,
      warning: warnings.filter(Boolean).join(' '),
      choices: [earlier, ticked].map((value) => ({ label: describeOccasionOf(value, today), value })),
    };
  });
}

export async function takeDose(plan: Plan, ticked: PlannedDose): Promise<void> {
  const today = localDay(new Date());
  if (ticked.date < today) return takeEarlier(plan, ticked, today);
  const earlier = nearerEarlierDose(plan, await readDoseLogs(recentDays(today)), ticked, new Date());
  const dose = earlier ? await askWhichDose(plan, earlier, ticked, today) : ticked;
  if (!dose) return;
  if (needsForm(plan, dose)) openDose(plan.id, dose);
  else await record(plan, dose, 'taken', new Date());
}

export async function passOverDose(plan: Plan, dose: PlannedDose): Promise<void> {
  const status = await choose(function useQuestion(): Question<DoseLog['status']> {
    return {
      title: 'Not taken',
      message: `${planName(plan)} · ${describeOccasionOf(dose, localDay(new Date()))}`,
      warning: useLoggedWarning(plan, dose),
      choices: (['missed', 'skipped'] as const).map((value) => ({ label: DOSE_STATES[value], value })),
    };
  });
  if (status) await record(plan, dose, status, untakenMoment(dose, new Date()));
}
