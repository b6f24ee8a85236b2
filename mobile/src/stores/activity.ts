import type { FieldsOf } from '@symptom-diary/core/records';
import { toInstant } from '@symptom-diary/core/time';
import { activity } from '../services/activity';
import { FIGURES } from '../services/activity/readings';
import type { ActivityReading } from '../services/activity/types';
import { accountStore } from './accountStore';
import { currentSession, useDiaryStore } from './accountManager';
import { readRecords, saveRecord } from './diary';
import { logFailure } from './failures';
import { setPreferences, usePreferences } from './preferences';

const DAYS_READ = 30;

const DENIED = 'Access to steps was not allowed, so nothing was read.';
const READ_FAILED = 'This phone’s activity could not be read or saved. Try connecting again.';

interface ActivityState {
  connecting: boolean;
  /** Why there is no activity, in words for the user. */
  problem?: string;
}

export const useActivity = accountStore<ActivityState>(() => ({ connecting: false }));

export const ABOUT_ACTIVITY = activity.wording.about;

/** The days to save. A figure that the phone does not know keeps its stored value. */
function changedDays(readings: ActivityReading[], stored: ActivityReading[]): FieldsOf<'activity'>[] {
  return readings.flatMap((reading) => {
    const before = stored.find(({ date }) => date === reading.date);
    const { date, steps, activeMinutes, distanceM } = { ...before, ...reading };
    const day = { date, activeMinutes, distanceM, steps };
    if (steps === undefined || FIGURES.every((figure) => day[figure] === before?.[figure])) return [];
    return [{ ...day, steps, syncedAt: toInstant(new Date()) }];
  });
}

/** Resolves to the problem, if there is one. */
async function readAndSave(): Promise<string | undefined> {
  const session = currentSession();
  const readings = await activity.readDays(DAYS_READ);
  // iOS hides a refusal, so a month without steps is the only sign of one.
  if (!readings.some(({ steps }) => steps !== undefined)) return activity.wording.nothingRead;
  // Until the first sync ends, the stored days are not all here to compare with.
  if (!useDiaryStore.getState().status.complete) return undefined;

  const stored = await readRecords('activity', { from: readings[0]!.date, to: readings.at(-1)!.date });
  for (const day of changedDays(readings, stored)) {
    // The phone may have been disconnected, or handed to another account, during the read.
    if (currentSession() !== session || !usePreferences.getState().activityConnected) break;
    await saveRecord('activity', day, day.date);
  }
  return undefined;
}

let running: Promise<void> | undefined;

/** Saves the last 30 days where they differ from the diary's. Never rejects. */
export function syncActivity(): Promise<void> {
  running ??= readAndSave()
    .catch((error) => {
      logFailure('Syncing activity', error);
      return READ_FAILED;
    })
    .then((problem) => {
      running = undefined;
      if (usePreferences.getState().activityConnected) useActivity.setState({ problem });
    });
  return running;
}

export async function connectActivity(): Promise<void> {
  useActivity.setState({ connecting: true, problem: undefined });
  try {
    const access = await activity.requestAccess();
    if (access === 'absent' || access === 'denied') {
      useActivity.setState({ problem: access === 'absent' ? activity.wording.absent : DENIED });
      return;
    }
    await setPreferences({ activityConnected: true });
    await syncActivity();
  } catch (error) {
    logFailure('Connecting activity', error);
    useActivity.setState({ problem: READ_FAILED });
  } finally {
    useActivity.setState({ connecting: false });
  }
}

export async function disconnectActivity(): Promise<void> {
  await setPreferences({ activityConnected: false });
  useActivity.setState({ problem: undefined });
}
