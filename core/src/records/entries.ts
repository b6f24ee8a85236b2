import * as z from './zod';
import { dayOf } from '../time';
import {
  APPOINTMENT_REMINDERS,
  APPOINTMENT_TYPES,
  BLEED_SEVERITIES,
  BLEED_TYPES,
  BODY_AREAS,
  BRUISE_SIZES,
  PETECHIAE_EXTENTS,
  PLATELET_LIMIT,
  PLATELET_SOURCES,
} from './choices';
import {
  choice,
  day,
  flag,
  group,
  instant,
  instantOrDay,
  list,
  note,
  optional,
  optionalText,
  text,
  wholeNumber,
} from './fields';
import { broken, obeying } from './rules';

const areas = z._default(
  list('Body areas', choice('Body area', BODY_AREAS), 5).check(
    z.refine((chosen) => new Set(chosen).size === chosen.length, 'Body areas cannot repeat.'),
  ),
  [],
);

export const plateletSchema = group('A platelet count', {
  takenAt: instantOrDay(),
  value: wholeNumber('Platelet count', 0, PLATELET_LIMIT),
  below: flag('Below'),
  source: choice('Source', PLATELET_SOURCES),
  note: note(),
  // Shared by the counts of one import, so that any device can undo it.
  importedAt: optional(instant('Time of import')),
  // The row that it came from, so that a corrected count is not imported again.
  importedAs: optionalText('Imported row'),
}).check(
  obeying(({ value, below }) =>
    broken([[!!below && value === 0, 'value', 'A count cannot be less than 0.']]),
  ),
);

export const bruiseSchema = group('A bruise entry', {
  occurredAt: instant(),
  count: wholeNumber('Number of bruises', 1, 50),
  size: choice('Largest size', BRUISE_SIZES),
  areas,
  note: note(),
});

export const petechiaeSchema = group('A petechiae entry', {
  occurredAt: instant(),
  extent: choice('Extent', PETECHIAE_EXTENTS),
  areas,
  note: note(),
});

export const bleedSchema = group('A bleed', {
  occurredAt: instant(),
  type: choice('Type', BLEED_TYPES),
  durationMin: optional(wholeNumber('Duration in minutes', 0, 1440)),
  ongoing: flag('Ongoing'),
  lastDay: optional(day('Last day')),
  severity: choice('Severity', BLEED_SEVERITIES),
  note: note(),
}).check(
  obeying(({ occurredAt, durationMin, ongoing, lastDay }) => {
    const lengths = [durationMin, ongoing, lastDay].filter((given) => given !== undefined);
    return broken([
      [
        lengths.length > 1,
        lastDay ? 'lastDay' : 'ongoing',
        'A bleed has minutes, has a last day or is still going. Give only one.',
      ],
      [!!lastDay && lastDay < dayOf(occurredAt), 'lastDay', 'Last day cannot be before the bleed began.'],
    ]);
  }),
);

export const wellbeingSchema = group('A fatigue and mood entry', {
  date: day('Date'),
  fatigue: wholeNumber('Fatigue', 0, 10),
  mood: wholeNumber('Mood', 1, 5),
  note: note(),
});

export const appointmentSchema = group('An appointment', {
  at: instant(),
  type: choice('Type', APPOINTMENT_TYPES),
  place: optionalText('Place'),
  notes: note('Notes'),
  reminder: z._default(choice('Reminder', APPOINTMENT_REMINDERS), 'none'),
  notificationId: optionalText('Notification id'),
});

export const activitySchema = group('An activity day', {
  date: day('Date'),
  steps: wholeNumber('Steps', 0, 1_000_000),
  // Absent on a phone that counts steps but not exercise. The day that clocks go back has 25 hours.
  activeMinutes: optional(wholeNumber('Active minutes', 0, 1500)),
  distanceM: optional(wholeNumber('Distance in metres', 0, 1_000_000)),
  syncedAt: optional(instant('Time of reading')),
});

export const shareExportSchema = group('A shared summary', {
  rangeStart: day('First day'),
  rangeEnd: day('Last day'),
  sections: list('Sections', text('Section'), 20).check(z.minLength(1, 'Choose at least one section.')),
}).check(
  z.refine(({ rangeStart, rangeEnd }) => rangeStart <= rangeEnd, {
    path: ['rangeEnd'],
    error: 'Last day cannot be before the first day.',
  }),
);
