export const PLAN_ID = '00000000-0000-4000-8000-000000000001';
export const DAY = '2024-03-31';
const at = `${DAY}T23:30:00-04:00`;

/** A valid record of each type, with `text` in its free text. The dose log needs the plan at `PLAN_ID`. */
export function samples(text = 'text') {
  return {
    platelets: { takenAt: at, value: 25, source: 'lab', note: text },
    bruises: { occurredAt: at, count: 2, size: 'small', areas: ['arms'], note: text },
    petechiae: { occurredAt: at, extent: 'few', areas: ['legs'], note: text },
    bleeds: { occurredAt: at, type: 'nose', durationMin: 5, severity: 'mild', note: text },
    wellbeing: { date: DAY, fatigue: 3, mood: 4, note: text },
    plans: {
      customName: text,
      dose: 5,
      unit: 'mg',
      route: 'oral',
      scheduleType: 'daily',
      times: ['08:00'],
      startDate: DAY,
    },
    doses: { planId: PLAN_ID, at, status: 'taken', amount: 5, unit: 'mg', note: text },
    appointments: { at, type: 'gp', place: text, notes: text },
    events: { type: 'hospitalStay', date: DAY, title: text, note: text },
    pastTreatments: { customName: text, date: DAY, doseCount: 4, outcome: text, endReason: text },
    activity: { date: DAY, steps: 4000 },
    exports: { rangeStart: DAY, rangeEnd: DAY, sections: [text] },
  };
}
