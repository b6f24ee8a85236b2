// The questions behind a plan's buttons.
import { endPlanNow, stepOn } from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import { countOf } from '@symptom-diary/core/time';
import { useCallback } from 'react';
import { useLiveRead } from '@/hooks/liveRead';
import type { Entry } from '@/hooks/records';
import { isSyncing, useSyncStatus } from '@/hooks/sync';
import { deleteRecord, pullNow, readRecords, saveRecord } from '@/stores/diary';
import { choose, confirm, type Confirmation } from '@/components/common/questions';
import { showFailure, showSaved } from '@/components/common/toast';
import { openChange, openCorrection, openDates } from '../links';

type Plan = Entry<'plans'>;

// Long enough for a pull on a poor connection, and short of the 15 s that a dead one takes to fail.
const PULL_PATIENCE_MS = 5_000;

export async function askHowToEdit(plan: Plan, today: string): Promise<void> {
  const kind = await choose({
    title: 'What kind of edit is it?',
    message:
      'A change leaves earlier days as they were. A correction mends something that was entered wrongly.',
    choices: [
      { label: 'A change from a date', value: 'change' },
      { label: 'A correction', value: 'correction' },
    ],
  });
  if (kind === 'change') openChange(plan.id);
  if (kind === 'correction') openCorrection(plan.id, stepOn(plan, today).index);
}

export async function askToEnd(plan: Plan): Promise<void> {
  const when = await choose({
    title: `End ${planName(plan)}?`,
    message: 'It moves to your past treatments, with all of its logs.',
    choices: [
      { label: 'End now', value: 'now' },
      { label: 'Choose the last day', value: 'day' },
    ],
  });
  if (when === 'day') openDates(plan.id, 'end');
  if (when !== 'now') return;
  const ended = await saveRecord('plans', endPlanNow(plan, new Date()), plan.id, plan);
  const undone = { ...ended, status: plan.status, endedAt: plan.endedAt };
  showSaved('Treatment ended', {
    label: 'Undo',
    onPress: () => void saveRecord('plans', undone, plan.id, ended).catch(showFailure),
  });
}

function useDeletionWarning(plan: Plan): string {
  const isUpToDate = useSyncStatus((status) => status.complete && isSyncing(status) && !status.slow);
  const describe = useCallback(async () => {
    const count = (await readRecords('doses')).filter(({ planId }) => planId === plan.id).length;
    if (isUpToDate)
      return count === 0 ? 'It has no logs.' : `Its ${countOf(count, 'log')} will be deleted too.`;
    return `All of its logs will be deleted too. This device holds ${count}, but could not sync just now, so there may be more.`;
  }, [plan.id, isUpToDate]);
  return useLiveRead(['doses'], describe) ?? 'All of its logs will be deleted too. Counting them…';
}

/** Counts over the whole history, after fetching what other devices have logged. Resolves whether it was deleted. */
export async function askToDelete(plan: Plan): Promise<boolean> {
  await Promise.race([pullNow(), new Promise((resolve) => setTimeout(resolve, PULL_PATIENCE_MS))]);
  const sure = await confirm(function useQuestion(): Confirmation {
    const message = `${useDeletionWarning(plan)} This cannot be undone.`;
    return { title: `Delete ${planName(plan)}?`, message, confirmLabel: 'Delete', destructive: true };
  });
  if (!sure) return false;
  await deleteRecord('plans', plan.id, plan);
  showSaved('Treatment deleted');
  return true;
}
