// How each part of a diary is entered through the screens.
import { planName } from '@symptom-diary/core/medications';
import {
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  EVENT_TYPES,
  type FieldsOf,
  type ProfileFields,
} from '@symptom-diary/core/records';
import { dayOf, formatLongDay, monthOf, timeOf } from '@symptom-diary/core/time';
import { TODAY } from '../../core/test/diaries';
import type { User } from './counter';

function roughly(label: string, date?: string) {
  const [year, month] = date?.split('-') ?? [];
  return { [`${label}, year`]: year, [`${label}, month, if known`]: month };
}

async function inOneRun<Item>(user: User, items: Item[], enter: (item: Item) => Promise<void>) {
  for (const item of items) {
    await enter(item);
    await user.press(item === items.at(-1) ? 'Save' : 'Save and add another');
  }
}

async function chooseMedicine(user: User, name: string) {
  await user.fill({ Medicine: name });
  await user.press(new RegExp(`^${name} ${name === 'Dexamethasone' ? 'Oral' : ''}`));
}

export async function enterDetails(user: User, profile: ProfileFields) {
  await user.press(/^About you/);
  await user.fill({
    'Month of diagnosis': profile.diagnosisMonth,
    'Date of birth': profile.birthDate,
    Allergies: profile.allergies,
    'Other conditions': profile.otherConditions,
    'Care team’s name': profile.careTeam?.name,
    'Care team’s phone': profile.careTeam?.phone,
    'Care team’s instructions': profile.careInstructions,
    'Emergency contact’s name': profile.emergencyContact?.name,
    'Emergency contact’s phone': profile.emergencyContact?.phone,
  });
  await user.press('Save');
}

export async function enterPastTreatments(user: User, courses: FieldsOf<'pastTreatments'>[]) {
  await user.press(/^Past treatments/);
  await inOneRun(user, courses, async (course) => {
    await chooseMedicine(user, planName(course));
    await user.fill({
      ...roughly('Date', course.date),
      ...roughly('End date', course.endDate),
      'Number of doses': course.doseCount,
      'What happened': course.outcome,
    });
    if (course.endReason) await user.choose(course.endReason);
  });
}

export async function enterEvents(user: User, events: FieldsOf<'events'>[]) {
  await user.press(/^Events/);
  await inOneRun(user, events, async ({ type, date, title, note }) => {
    await user.choose(EVENT_TYPES[type]);
    await user.fill({ ...roughly('Date', date), Title: title, Note: note });
  });
}

export async function enterWeeklyPlan(user: User, plan: FieldsOf<'plans'>) {
  await user.openTab('Treatments');
  await user.press('Add a treatment');
  await chooseMedicine(user, planName(plan));
  await user.choose('Weekly');
  await user.press('More schedule options');
  await user.choose('Set on the day');
  await user.fill({ Time: plan.times[0], 'Start date': plan.startDate, Note: plan.note });
  await user.press('Save');
}

/** On the plan's calendar, going back from today. */
export async function enterDoses(user: User, name: string, doses: FieldsOf<'doses'>[]) {
  await user.press(new RegExp(`^${name} .* every `));
  let shown = monthOf(TODAY);
  for (const { at, amount } of [...doses].reverse()) {
    if (monthOf(at) < shown) await user.press('Previous month');
    shown = monthOf(at);
    await user.press(new RegExp(`^${formatLongDay(dayOf(at))}`));
    await user.press(new RegExp(`^${name} Amount set on the day`));
    await user.fill({ Amount: amount });
    await user.press('Save');
  }
  await user.press('Back');
}

export async function enterPeriod(user: User, { severity, type, occurredAt, lastDay }: FieldsOf<'bleeds'>) {
  await user.press('Add');
  await user.press('Bleed');
  await user.choose(BLEED_SEVERITIES[severity]);
  await user.choose(BLEED_TYPES[type]);
  await user.choose('Days');
  await user.fill({ Date: dayOf(occurredAt), Time: timeOf(occurredAt), 'Last day': lastDay });
  await user.press('Save');
}

export async function enterAppointment(
  user: User,
  { type, at, place, notes }: FieldsOf<'appointments'>,
  weeks?: number,
) {
  await user.press('Add');
  await user.press('Appointment');
  await user.choose(APPOINTMENT_TYPES[type]);
  if (weeks) await user.switchOn('Repeat weekly');
  await user.fill({
    Date: dayOf(at),
    Time: timeOf(at),
    'Number of weeks': weeks,
    Place: place,
    Notes: notes,
  });
  await user.press('Save');
}
