// What "Mark taken", "Mark all taken" and the cross do. One dose is handled as a group of one.
import {
  describeOccasionOf,
  DOSE_STATES,
  doseInstant,
  groupByTime,
  logForDose,
  nearerEarlierDose,
  needsForm,
  recentDays,
  untakenMoment,
  type DoseLog,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { countOf, localDay } from '@symptom-diary/core/time';
import type { Entry } from '@/hooks/records';
import { applyEdits, newId, readDoseLogs } from '@/stores/diary';
import { choose, type Question } from '@/components/common/questions';
import { showFailure, showSaved, showToast } from '@/components/common/toast';
import { confirmIfEarly } from './confirmIfEarly';
import { openDose, openGroupTime } from './links';
import { confirmSecondLog, logsAnswering, useLoggedWarning } from './loggedMeanwhile';
import { noteTicks } from './ownTicks';
import type { Dose, Group } from './types';
import { undoLogs } from './undoDose';

type Plan = Entry<'plans'>;
/** One or more doses that share a date and a time. */
type Lines = Group['lines'];

function namesOf(lines: Lines): string {
  return lines.map(({ plan }) => planName(plan)).join(', ');
}

/** Leaves out what another device has logged meanwhile. A single dose is logged again if the user says so. */
async function stillToLog(lines: Lines): Promise<Lines> {
  const { date } = lines[0]!.dose;
  const logs = await readDoseLogs({ from: date, to: date });
  const rivals = lines.map(({ plan, dose }) => logsAnswering(plan, dose, logs)[0]);
  if (lines.length === 1 && rivals[0] && (await confirmSecondLog(rivals[0]))) return lines;
  return lines.filter((_, at) => !rivals[at]);
}

async function record(lines: Lines, status: DoseLog['status'], at: Date): Promise<void> {
  const logs = lines.map((line) => ({ line, fields: logForDose(line.plan.id, line.dose, status, at) }));
  if (!(await confirmIfEarly(logs))) return;
  const open = await stillToLog(lines);
  if (open.length === 0) return showToast({ message: 'Already logged' });
  const applied = await applyEdits(
    logs
      .filter(({ line }) => open.includes(line))
      .map(({ fields }) => ({ collection: 'doses', id: newId(), fields })),
  );
  noteTicks(applied);
  const ids = applied.map(({ id }) => id);
  showSaved(`${lines.length > 1 ? `${countOf(ids.length, 'dose')} logged` : 'Logged'} as ${status}`, {
    label: 'Undo',
    onPress: () => void undoLogs(lines[0]!.dose.date, ids).catch(showFailure),
  });
}

async function takeEarlier(lines: Lines, today: string): Promise<void> {
  const { plan, dose } = lines[0]!;
  if (needsForm(plan, dose)) return openDose(plan.id, dose);
  const when = await choose(function useQuestion(): Question<'scheduled' | 'now' | 'other'> {
    return {
      title: lines.length > 1 ? 'When were they taken?' : 'When was it taken?',
      message: `${namesOf(lines)} · ${describeOccasionOf(dose, today)}`,
      warning: useLoggedWarning(lines),
      choices: [
        { label: 'At the scheduled time', value: 'scheduled' },
        { label: 'Just now', value: 'now' },
        { label: 'Another time', value: 'other' },
      ],
    };
  });
  const planIds = lines.map((line) => line.plan.id);
  if (when === 'other') return lines.length > 1 ? openGroupTime(dose, planIds) : openDose(plan.id, dose);
  if (when) await record(lines, 'taken', when === 'now' ? new Date() : doseInstant(dose.date, dose.time));
}

/** Asks only if an earlier dose with no log lies nearer to now. */
async function whichAreMeant(ticked: Lines, today: string): Promise<Lines | undefined> {
  const logs = await readDoseLogs(recentDays(today));
  const earlier = ticked.flatMap(({ plan, dose: own }) => {
    const dose = nearerEarlierDose(plan, logs, own, new Date());
    return dose ? { plan, dose } : [];
  });
  if (earlier.length === 0) return ticked;
  const offered = [...groupByTime(earlier).map(({ lines }) => lines), ticked];
  return choose(function useQuestion(): Question<Lines> {
    const warning = useLoggedWarning(offered.flat());
    return {
      title: ticked.length > 1 ? 'Which doses were they?' : 'Which dose was it?',
      message: warning ? namesOf(ticked) : `An earlier dose of ${namesOf(earlier)} is not logged.`,
      warning,
      choices: offered.map((value) => ({
        label: `${describeOccasionOf(value[0]!.dose, today)}${value.length < ticked.length ? ` · only ${namesOf(value)}` : ''}`,
        value,
      })),
    };
  });
}

async function take(ticked: Lines): Promise<void> {
  const today = localDay(new Date());
  if (ticked[0]!.dose.date < today) return takeEarlier(ticked, today);
  const meant = await whichAreMeant(ticked, today);
  if (!meant) return;
  const tickable = meant.filter(({ plan, dose }) => !needsForm(plan, dose));
  if (tickable.length > 0) await record(tickable, 'taken', new Date());
  else openDose(meant[0]!.plan.id, meant[0]!.dose);
}

export function takeDose(plan: Plan, dose: Dose): Promise<void> {
  return take([{ plan, dose }]);
}

export function takeGroup({ tickable }: Group): Promise<void> {
  return take(tickable);
}

export async function passOverDose(plan: Plan, dose: Dose): Promise<void> {
  const lines = [{ plan, dose }];
  const status = await choose(function useQuestion(): Question<DoseLog['status']> {
    return {
      title: 'Not taken',
      message: `${planName(plan)} · ${describeOccasionOf(dose, localDay(new Date()))}`,
      warning: useLoggedWarning(lines),
      choices: (['missed', 'skipped'] as const).map((value) => ({ label: DOSE_STATES[value], value })),
    };
  });
  if (status) await record(lines, status, untakenMoment(dose, new Date()));
}
