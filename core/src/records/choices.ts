// Each fixed choice with its words. Schemas take the keys; forms, lists and exports take the labels.

export const PLATELET_UNIT = '×10⁹/L';
export const PLATELET_LIMIT = 2000;
export const DEFAULT_PLATELET_REFERENCE = 30;

export const PLATELET_SOURCES = { lab: 'Lab', clinic: 'Clinic', other: 'Other' } as const;
export const BRUISE_SIZES = { small: 'Small', medium: 'Medium', large: 'Large' } as const;
export const BODY_AREAS = {
  head: 'Head',
  arms: 'Arms',
  legs: 'Legs',
  torso: 'Torso',
  other: 'Other',
} as const;
export const PETECHIAE_EXTENTS = { few: 'Few', moderate: 'Moderate', widespread: 'Widespread' } as const;
export const BLEED_TYPES = {
  nose: 'Nose',
  gum: 'Gum',
  mouthBlister: 'Mouth blister',
  menstrualHeavy: 'Heavy period',
  urine: 'Urine',
  stool: 'Stool',
  eye: 'Eye',
  other: 'Other',
} as const;
export const BLEED_SEVERITIES = { mild: 'Mild', moderate: 'Moderate', severe: 'Severe' } as const;
export const MOODS = ['Very low', 'Low', 'Okay', 'Good', 'Very good'] as const;
export const APPOINTMENT_TYPES = {
  haematology: 'Haematology',
  gp: 'GP',
  labDraw: 'Lab draw',
  infusion: 'Infusion',
  other: 'Other',
} as const;
export const APPOINTMENT_REMINDERS = { none: 'None', h1: '1 hour before', d1: '1 day before' } as const;
export const EVENT_TYPES = {
  splenectomy: 'Splenectomy',
  hospitalStay: 'Hospital stay',
  emergencyVisit: 'Emergency visit',
  infection: 'Infection',
  vaccination: 'Vaccination',
  surgery: 'Surgery or dental work',
  injury: 'Injury',
  pregnancy: 'Pregnancy',
  clearDay: 'No bruising or bleeding',
  note: 'Plain note',
} as const;

export const MEDICINE_FORMS = { oral: 'Oral', injection: 'Injection', infusion: 'Infusion' } as const;
export const SCHEDULE_TYPES = {
  daily: 'Daily',
  weekly: 'Weekly',
  everyNDays: 'Every few days',
  asNeeded: 'As needed',
  oneOffInfusion: 'One-off infusion',
} as const;
export const PLAN_STATUSES = { active: 'Active', ended: 'Ended' } as const;
export const DOSE_STATUSES = { taken: 'Taken', missed: 'Missed', skipped: 'Skipped' } as const;
export const INFUSION_LOCATIONS = { clinic: 'Clinic', home: 'Home' } as const;
