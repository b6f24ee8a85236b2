// What each kind of row puts in which column. Kinds that use the same heading share a column.
import { describeStep, doseLogDay, endOf, stepOn, type Step, type TreatmentPlan } from '../dosing';
import { planName } from '../medications';
import {
  APPOINTMENT_REMINDERS,
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  BODY_AREAS,
  BRUISE_SIZES,
  DOSE_STATUSES,
  EVENT_TYPES,
  formatCount,
  INFUSION_LOCATIONS,
  MEDICINE_FORMS,
  PETECHIAE_EXTENTS,
  PLAN_STATUSES,
  PLATELET_SOURCES,
  PLATELET_UNIT,
  SCHEDULE_TYPES,
  type Collection,
  type FieldsOf,
  type PlanPause,
  type Profile,
} from '../records';
import { inStandardWording } from '../time';

export type Cell = string | number | undefined;

/** `plan` is the plan that the row belongs to, if any. */
export type Columns<Subject> = Record<string, (subject: Subject, plan?: TreatmentPlan) => Cell>;

function describeAreas({ areas }: Pick<FieldsOf<'bruises'>, 'areas'>): string {
  return areas.map((area) => BODY_AREAS[area]).join(', ');
}

const treatment: Columns<unknown> = { Treatment: (_, plan) => plan && planName(plan) };

export const RECORD_COLUMNS: { [C in Collection]: Columns<FieldsOf<C>> } = {
  platelets: {
    'Platelet count': formatCount,
    'Platelet unit': () => PLATELET_UNIT,
    Source: ({ source }) => PLATELET_SOURCES[source],
    Note: ({ note }) => note,
  },
  bruises: {
    'Number of bruises': ({ count }) => count,
    'Largest size': ({ size }) => BRUISE_SIZES[size],
    'Body areas': describeAreas,
    Note: ({ note }) => note,
  },
  petechiae: {
    Extent: ({ extent }) => PETECHIAE_EXTENTS[extent],
    'Body areas': describeAreas,
    Note: ({ note }) => note,
  },
  bleeds: {
    Type: ({ type }) => BLEED_TYPES[type],
    'Duration (minutes)': ({ durationMin }) => durationMin,
    'Still going': ({ ongoing }) => ongoing && 'Yes',
    Until: ({ lastDay }) => lastDay,
    Severity: ({ severity }) => BLEED_SEVERITIES[severity],
    Note: ({ note }) => note,
  },
  wellbeing: {
    'Fatigue (0 to 10)': ({ fatigue }) => fatigue,
    'Mood (1 to 5)': ({ mood }) => mood,
    Note: ({ note }) => note,
  },
  // Its regimens and pauses have rows of their own.
  plans: {
    ...treatment,
    Status: ({ status }) => PLAN_STATUSES[status],
    Until: endOf,
    'Ended at': ({ endedAt }) => endedAt,
    Form: ({ form }) => form && MEDICINE_FORMS[form],
    'Medication code': ({ medicationCode }) => medicationCode,
    'ChEMBL id': ({ chemblId }) => chemblId,
    'Why it stopped': ({ endReason }) => endReason,
    Note: ({ note }) => note,
  },
  doses: {
    ...treatment,
    Status: ({ status }) => DOSE_STATUSES[status],
    Amount: ({ amount }) => amount,
    Unit: (log, plan) =>
      log.unit ?? (log.amount !== undefined && plan ? stepOn(plan, doseLogDay(log)).regimen.unit : undefined),
    'Scheduled date': ({ scheduledDate }) => scheduledDate,
    'Scheduled time': ({ scheduledTime }) => scheduledTime,
    'Injection site': ({ injectionSite }) => injectionSite,
    'Infusion location': ({ infusionLocation }) => infusionLocation && INFUSION_LOCATIONS[infusionLocation],
    Note: ({ note }) => note,
  },
  appointments: {
    Type: ({ type }) => APPOINTMENT_TYPES[type],
    Place: ({ place }) => place,
    Reminder: ({ reminder }) => APPOINTMENT_REMINDERS[reminder],
    Note: ({ notes }) => notes,
  },
  events: {
    Type: ({ type }) => EVENT_TYPES[type],
    Title: ({ title }) => title,
    Until: ({ endDate }) => endDate,
    Note: ({ note }) => note,
  },
  pastTreatments: {
    Treatment: planName,
    Until: ({ endDate }) => endDate,
    'Number of doses': ({ doseCount }) => doseCount,
    'What happened': ({ outcome }) => outcome,
    'Why it stopped': ({ endReason }) => endReason,
    'Medication code': ({ medicationCode }) => medicationCode,
  },
  activity: {
    Steps: ({ steps }) => steps,
    'Active minutes': ({ activeMinutes }) => activeMinutes,
    'Distance (metres)': ({ distanceM }) => distanceM,
    'Read at': ({ syncedAt }) => syncedAt,
  },
  exports: {
    'Summary from': ({ rangeStart }) => rangeStart,
    Until: ({ rangeEnd }) => rangeEnd,
    Sections: ({ sections }) => sections.join(', '),
  },
};

export const REGIMEN_COLUMNS: Columns<Step & { until?: string }> = {
  ...treatment,
  Amount: ({ regimen }) => regimen.dose,
  Unit: ({ regimen }) => regimen.unit,
  Route: ({ regimen }) => regimen.route,
  Schedule: ({ regimen }) => SCHEDULE_TYPES[regimen.scheduleType],
  Regimen: (step) =>
    inStandardWording(() => describeStep(step)) +
    (step.until && step.until < step.from ? ' (the plan ended before this)' : ''),
  'Days counted from': ({ anchor }) => anchor,
  Until: ({ until }) => until,
};

export const PAUSE_COLUMNS: Columns<PlanPause> = { ...treatment, Until: ({ until }) => until };

export const PROFILE_COLUMNS: Columns<Profile> = {
  Name: ({ displayName }) => displayName,
  Email: ({ email }) => email,
  'Year of diagnosis': ({ diagnosisYear }) => diagnosisYear,
  [`Reference value (${PLATELET_UNIT})`]: ({ plateletReference }) => plateletReference,
  'Onboarded at': ({ onboardedAt }) => onboardedAt,
  'Month of diagnosis': ({ diagnosisMonth }) => diagnosisMonth,
  'Date of birth': ({ birthDate }) => birthDate,
  Allergies: ({ allergies }) => allergies,
  'Other conditions': ({ otherConditions }) => otherConditions,
  'Care team': ({ careTeam }) => careTeam?.name,
  'Care team phone': ({ careTeam }) => careTeam?.phone,
  'Emergency contact': ({ emergencyContact }) => emergencyContact?.name,
  'Emergency contact phone': ({ emergencyContact }) => emergencyContact?.phone,
  'Care team instructions': ({ careInstructions }) => careInstructions,
};
