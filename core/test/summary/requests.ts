// Whole diaries as a summary's request, for Jest and for the PDFs that e2e prints.
import { MEDICATIONS } from '../../src/medications';
import { NOTE_LIMIT, TEXT_LIMIT } from '../../src/records/fields';
import { SUMMARY_SECTIONS } from '../../src/summary';
import { daysIn } from '../../src/time';
import { rangeOfSpan } from '../../src/trends';
import { sixYears } from '../diaries';
import { daysAgo, TODAY } from '../diaries/sample';
import { createWriter } from '../diaries/writer';

/** The share screen's defaults. */
export function requestFor({ profile, records }, choice = {}): any {
  const sections = Object.keys(SUMMARY_SECTIONS);
  const range = rangeOfSpan('threeMonths', TODAY);
  return { profile, records, scheduledLogs: records.doses, sections, range, today: TODAY, ...choice };
}

const WORDS = 'Methylprednisolone was mentioned when we went to the WEDNESDAY clinic. ';

/** Every field at its limit, ten current medicines, forty past courses and a hundred bleeds. */
export function fullestDiary(filler = WORDS) {
  const long = (start, limit = NOTE_LIMIT) =>
    `${`${start} ${filler.repeat(limit)}`.slice(0, limit - 8)} THE END`;
  const { add, between, pick, records } = createWriter('fullest');
  const at = (days) => `${daysAgo(days)}T08:00:00Z`;
  const times = (count, write) => Array.from({ length: count }, (_, index) => write(index));
  const medicine = (index) =>
    index % 5 === 4
      ? { customName: long(`Medicine ${index}`, TEXT_LIMIT) }
      : { medicationCode: MEDICATIONS[index].code };

  times(10, (index) => {
    const regimen = {
      unit: 'mg',
      route: 'oral',
      scheduleType: 'daily' as const,
      times: ['08:00', '14:00', '20:00'],
    };
    const changes = times(12, (week) => ({
      ...regimen,
      dose: 120 - week * 7.5,
      from: daysAgo(80 - week * 8),
    }));
    const planId = add('plans', {
      ...medicine(index),
      ...regimen,
      dose: 125,
      changes,
      startDate: daysAgo(200),
      status: 'active',
      note: long('Plan'),
    });
    for (const day of daysIn({ from: daysAgo(60), to: daysAgo(1) })) {
      add('doses', {
        planId,
        at: `${day}T08:00:00Z`,
        status: 'taken',
        amount: between(1, 9) * 12.5,
        unit: 'mg',
        scheduledDate: day,
        scheduledTime: '08:00',
      });
    }
  });
  times(40, (index) =>
    add('pastTreatments', {
      ...medicine(index % 25),
      date: daysAgo(400 + index * 60),
      endDate: daysAgo(380 + index * 60),
      outcome: long(`Course ${index}`),
      endReason: long('Reason'),
    }),
  );
  times(100, (index) => {
    const [occurredAt, date, note] = [at(index % 89), daysAgo(index), long(`Note ${index}`)];
    add('bleeds', {
      occurredAt,
      type: pick(['mouthBlister', 'nose']),
      severity: pick(['mild', 'moderate', 'severe']),
      durationMin: index,
      note,
    });
    add('bruises', { occurredAt, count: between(1, 50), size: 'medium', areas: [], note });
    add('petechiae', { occurredAt, extent: pick(['few', 'widespread']), areas: [], note });
    add('wellbeing', { date, fatigue: between(0, 10), mood: between(1, 5), note });
    add('activity', { date, steps: between(0, 20000), activeMinutes: between(0, 90) });
    add('platelets', { takenAt: at(index * 3), value: between(1, 1200), source: 'lab', note });
  });
  times(20, (index) => {
    const [title, note] = [long('Title', TEXT_LIMIT), long(`Event ${index}`)];
    add('events', {
      type: pick(['hospitalStay', 'emergencyVisit', 'surgery']),
      date: daysAgo(index * 7),
      title,
      note,
    });
    add('appointments', {
      at: at(index * 4 + 1),
      type: 'haematology',
      place: title,
      notes: note,
      reminder: 'none',
    });
  });
  add('events', { type: 'splenectomy', date: '2019-09' });
  add('appointments', {
    at: at(-7),
    type: 'haematology',
    notes: times(25, (index) => `Is this question ${index}?`)
      .join('\n')
      .slice(0, NOTE_LIMIT),
    reminder: 'none',
  });
  const profile = {
    ...sixYears().profile,
    displayName: long('Name', TEXT_LIMIT),
    allergies: long('Allergy'),
    otherConditions: long('Condition'),
  };
  return { profile, records };
}
