import { clearDayId, marksClear } from '@symptom-diary/core/entries';
import { createSerialQueue } from '../data/serialQueue';
import { currentSession } from './accountManager';
import { applyEdits, readRecords, type AppliedEdit } from './diary';
import { setPreferences, usePreferences } from './preferences';

export type CheckInAnswer = { fatigue: number } | { mood: number };

// A quick second tap must find what the first one stored.
const serially = createSerialQueue();

/** One answer waits on this device for the other. Resolves to the edit once both are saved. */
export function answerCheckIn(date: string, answer: CheckInAnswer): Promise<AppliedEdit[] | undefined> {
  return serially(async () => {
    const { halfCheckIn } = usePreferences.getState();
    const given = { ...(halfCheckIn?.date === date ? halfCheckIn : { date }), ...answer };
    if (given.fatigue === undefined || given.mood === undefined) {
      await setPreferences({ halfCheckIn: given });
      return undefined;
    }
    const [opened = null] = await readRecords('wellbeing', { from: date, to: date });
    const fields = { ...given, note: opened?.note };
    const applied = await applyEdits([{ collection: 'wellbeing', id: date, fields, opened }]);
    await setPreferences({ halfCheckIn: undefined });
    return applied;
  });
}

export function markDayClear(date: string): Promise<AppliedEdit[]> {
  return serially(async () => {
    const events = await readRecords('events');
    if (events.some((event) => marksClear(event, date))) return [];
    const id = clearDayId(currentSession().diary.profile.id, date, events);
    return applyEdits([{ collection: 'events', id, fields: { type: 'clearDay', date } }]);
  });
}
