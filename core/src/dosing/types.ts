import type { DoseLogFields, PlanFields, Stamps } from '../records';

/** A saved plan, or one that a form is still making. */
export type TreatmentPlan = PlanFields & Partial<Stamps>;
export type DoseLog = DoseLogFields & Partial<Stamps>;

export type DoseState = 'upcoming' | 'due' | 'notLogged' | DoseLog['status'];

export interface PlannedDose {
  date: string;
  time: string;
  /** Absent when the amount is set on the day. */
  dose?: number;
  unit: string;
}

export interface DueDose<Log extends DoseLog = DoseLog> extends PlannedDose {
  state: DoseState;
  log?: Log;
  /** Further logs of the same dose, when it was logged more than once. */
  otherLogs?: Log[];
}
