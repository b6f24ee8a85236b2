// The fields of a plan and of a dose log. Their schemas, which add the rules between fields, are in treatmentRules.
import * as z from './zod';
import { DOSE_STATUSES, INFUSION_LOCATIONS, MEDICINE_FORMS, PLAN_STATUSES, SCHEDULE_TYPES } from './choices';
import {
  amount,
  choice,
  clockTime,
  day,
  group,
  instant,
  list,
  note,
  optional,
  optionalText,
  text,
  uuid,
  wholeNumber,
} from './fields';

export const MOST_TIMES = 12;

const weekday = wholeNumber('Weekday', 1, 7);

function sorted<T>(): z.core.$ZodCheck<T[]> {
  return z.overwrite<T[]>((items) => (Array.isArray(items) ? [...items].sort() : items));
}

const regimenFields = {
  dose: optional(amount('Amount')),
  unit: text('Unit'),
  route: text('Route'),
  scheduleType: choice('Schedule', SCHEDULE_TYPES),
  times: z._default(list('Times', clockTime('Time'), MOST_TIMES).check(sorted()), []),
  intervalDays: optional(wholeNumber('Days between doses', 2, 366)),
  weekdays: optional(list('Weekdays', weekday, 7).check(sorted())),
  cycle: optional(
    group('Days on and off', {
      onDays: wholeNumber('Days on', 1, 366),
      offDays: wholeNumber('Days off', 1, 366),
    }),
  ),
  alternateDose: optional(amount('Amount on alternate days')),
  amounts: optional(
    list(
      'Different amounts',
      group('A different amount', {
        weekday: optional(weekday),
        time: optional(clockTime('Time')),
        dose: amount('Amount'),
      }),
      84,
    ),
  ),
};

export const planShape = group('A treatment plan', {
  ...regimenFields,
  medicationCode: optionalText('Medication code'),
  customName: optionalText('Medicine name'),
  form: optional(choice('Form', MEDICINE_FORMS)),
  chemblId: optionalText('ChEMBL id'),
  startDate: day('Start date'),
  endDate: optional(day('End date')),
  stopDate: optional(day('Last day')),
  status: z._default(choice('Status', PLAN_STATUSES), 'active'),
  endedAt: optional(instant('Time ended')),
  endReason: note('Why it stopped'),
  note: note(),
  changes: optional(
    list(
      'Changes',
      group('A change', {
        ...regimenFields,
        from: day('Date of change'),
        anchor: optional(day('Next dose on')),
      }),
      500,
    ),
  ),
  pauses: optional(
    list(
      'Pauses',
      group('A pause', {
        from: day('First paused day'),
        until: optional(day('Last paused day')),
        shifts: optional(z.boolean('Shifts must be true or false.')),
      }),
      500,
    ),
  ),
});

export const doseShape = group('A dose log', {
  planId: uuid('Treatment'),
  at: instant(),
  status: choice('Status', DOSE_STATUSES),
  amount: optional(amount('Amount')),
  unit: optionalText('Unit'),
  scheduledDate: optional(day('Scheduled date')),
  scheduledTime: optional(clockTime('Scheduled time')),
  injectionSite: optionalText('Injection site'),
  infusionLocation: optional(choice('Infusion location', INFUSION_LOCATIONS)),
  note: note(),
});

export type Regimen = z.output<z.ZodMiniObject<typeof regimenFields>>;
export type PlanFields = z.output<typeof planShape>;
export type PlanPause = NonNullable<PlanFields['pauses']>[number];
export type DoseLogFields = z.output<typeof doseShape>;
