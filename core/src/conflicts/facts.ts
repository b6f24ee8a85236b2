// All that a person entered in a record, as labelled lines.
import { describeStep, endOf, formatAmount, stepsOf, type TreatmentPlan } from '../dosing';
import { describeBleedLength } from '../entries';
import { RECORD_COLUMNS, type Columns } from '../export/columns';
import { planName } from '../medications';
import type { Target } from '../merge';
import {
  APPOINTMENT_REMINDERS,
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  diagnosisDate,
  DOSE_STATUSES,
  EVENT_TYPES,
  formatCount,
  INFUSION_LOCATIONS,
  MEDICINE_FORMS,
  MOODS,
  PLAN_STATUSES,
  PLATELET_SOURCES,
  PLATELET_UNIT,
  whenOf,
  type Collection,
  type Contact,
  type DoseLogFields,
  type FieldsOf,
  type PlanFields,
  type ProfileFields,
} from '../records';
import {
  formatDay,
  formatInstant,
  formatPartialDate,
  formatPartialDates,
  formatTime,
  formatWhen,
} from '../time';

/** Text by label, in the order to show. */
export type Facts = Record<string, string | undefined>;

type Describer<Fields> = (fields: Fields, plans: readonly TreatmentPlan[]) => Facts;

function exportedFacts(collection: Collection, fields: object): Facts {
  const columns = Object.entries(RECORD_COLUMNS[collection] as Columns<object>);
  const { Note, ...facts } = Object.fromEntries(
    columns.map(([heading, cell]) => [heading, String(cell(fields) ?? '') || undefined]),
  );
  return { ...facts, When: formatWhen(whenOf(collection, fields)), Note };
}

function describeContact(contact: Contact | undefined): string | undefined {
  return contact && [contact.name, contact.phone].filter(Boolean).join(', ');
}

function profileFacts(profile: ProfileFields): Facts {
  const diagnosed = diagnosisDate(profile);
  return {
    Name: profile.displayName,
    'Date of birth': profile.birthDate && formatDay(profile.birthDate),
    Diagnosed: diagnosed && formatPartialDate(diagnosed),
    'Reference value': `${profile.plateletReference} ${PLATELET_UNIT}`,
    Allergies: profile.allergies,
    'Other conditions': profile.otherConditions,
    'Care team': describeContact(profile.careTeam),
    'Emergency contact': describeContact(profile.emergencyContact),
    'Care team’s instructions': profile.careInstructions,
  };
}

function planFacts(plan: PlanFields): Facts {
  const steps = stepsOf(plan).map((step) => {
    const anchor = plan.changes?.[step.index - 1]?.anchor && step.anchor;
    return [
      step.index === 0 ? 'From the start' : `From ${formatDay(step.from)}`,
      `${describeStep(step)} (${step.regimen.route})${anchor ? `, next dose on ${formatDay(anchor)}` : ''}`,
    ];
  });
  const pauses = (plan.pauses ?? []).map(({ from, until, shifts }) => [
    `Pause from ${formatDay(from)}`,
    `Until ${until ? formatDay(until) : 'resumed'}${shifts ? ', shifting what follows' : ''}`,
  ]);
  const end = endOf({ ...plan, status: 'active' });
  return {
    Medicine: planName(plan),
    Form: plan.form && MEDICINE_FORMS[plan.form],
    'Start date': formatDay(plan.startDate),
    ...Object.fromEntries([...steps, ...pauses]),
    'Last day': end && formatDay(end),
    Status: plan.endedAt ? `Ended ${formatInstant(plan.endedAt)}` : PLAN_STATUSES[plan.status],
    'Why it stopped': plan.endReason,
    Note: plan.note,
  };
}

function doseFacts(log: DoseLogFields, plans: readonly TreatmentPlan[]): Facts {
  const plan = plans.find(({ id }) => id === log.planId);
  return {
    Medicine: plan && planName(plan),
    Dose: log.scheduledDate
      ? `Due ${formatDay(log.scheduledDate)}, ${formatTime(log.scheduledTime ?? '')}`
      : 'Not scheduled',
    Status: DOSE_STATUSES[log.status],
    Amount: log.amount === undefined ? undefined : formatAmount(log.amount, log.unit),
    When: formatInstant(log.at),
    'Injection site': log.injectionSite,
    'Infusion location': log.infusionLocation && INFUSION_LOCATIONS[log.infusionLocation],
    Note: log.note,
  };
}

/** A type that is not listed is described by its columns in the CSV. */
const DESCRIBERS: { [C in Collection]?: Describer<FieldsOf<C>> } = {
  platelets: ({ value, below, takenAt, source, note }) => ({
    Count: `${formatCount({ value, below })} ${PLATELET_UNIT}`,
    When: formatWhen(takenAt),
    Source: PLATELET_SOURCES[source],
    Note: note,
  }),
  bleeds: (bleed) => ({
    Severity: BLEED_SEVERITIES[bleed.severity],
    Type: BLEED_TYPES[bleed.type],
    Duration: describeBleedLength(bleed) ?? 'Not known',
    When: formatInstant(bleed.occurredAt),
    Note: bleed.note,
  }),
  wellbeing: ({ fatigue, mood, note }) => ({
    Fatigue: `${fatigue} of 10`,
    Mood: MOODS[mood - 1],
    Note: note,
  }),
  plans: planFacts,
  doses: doseFacts,
  appointments: ({ type, at, place, reminder, notes }) => ({
    Type: APPOINTMENT_TYPES[type],
    When: formatInstant(at),
    Place: place,
    Reminder: APPOINTMENT_REMINDERS[reminder],
    Notes: notes,
  }),
  events: ({ type, title, date, endDate, note }) => ({
    Type: EVENT_TYPES[type],
    Title: title,
    When: formatPartialDates(date, endDate),
    Note: note,
  }),
  pastTreatments: (course) => ({
    Medicine: planName(course),
    When: formatPartialDates(course.date, course.endDate),
    'Number of doses': course.doseCount?.toString(),
    'What happened': course.outcome,
    'Why it stopped': course.endReason,
  }),
  // Nobody types these, so they never clash.
  activity: () => ({}),
  exports: () => ({}),
};

export function factsOf(target: Target, fields: object, plans: readonly TreatmentPlan[]): Facts {
  if (target === 'profile') return profileFacts(fields as ProfileFields);
  const describe = DESCRIBERS[target] as Describer<object> | undefined;
  return describe ? describe(fields, plans) : exportedFacts(target, fields);
}
