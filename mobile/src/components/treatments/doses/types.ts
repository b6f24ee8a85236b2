import type { DoseGroup, DueDose } from '@symptom-diary/core/dosing';
import type { Entry } from '@/hooks/records';

export type Dose = DueDose<Entry<'doses'>>;
export type Group = DoseGroup<Entry<'plans'>, Entry<'doses'>>;
