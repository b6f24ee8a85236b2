import type { DoseLog, TreatmentPlan } from '../dosing';
import type { FieldsOf, ProfileFields } from '../records';
import type { PhoneNumber } from './phones';

export interface CardRequest {
  today: string;
  profile: ProfileFields;
  latestCount?: FieldsOf<'platelets'> | null;
  splenectomy?: FieldsOf<'events'> | null;
  plans: readonly TreatmentPlan[];
  /** The recent logs, among which a medicine's last dose is looked for. */
  doses: readonly DoseLog[];
  /** Present when the device may not hold everything, and says why. */
  caveat?: string;
}

export interface CardLine {
  /** What the eye should find first. */
  lead?: string;
  detail?: string;
  /** Takes the detail's place on the wallet card. */
  brief?: string;
  /** For the screen alone, since on paper it would soon be wrong. */
  ago?: string;
  numbers?: PhoneNumber[];
}

export type CardTopic =
  | 'count'
  | 'splenectomy'
  | 'allergies'
  | 'medicines'
  | 'instructions'
  | 'careTeam'
  | 'emergencyContact'
  | 'otherConditions';

export interface CardFact {
  topic: CardTopic;
  label: string;
  lines: CardLine[];
}

export interface MedicalCard {
  name?: string;
  age?: string;
  condition: string;
  /** For a reader who has not heard of it. */
  about: string;
  /** Only what was recorded. */
  facts: CardFact[];
  madeOn: string;
  provenance: string;
  caveat?: string;
  /** It names neither the person nor the condition. */
  fileName: string;
}
