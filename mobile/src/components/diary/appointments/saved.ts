import type { FieldsOf } from '@symptom-diary/core/records';

export type SavedAppointment = FieldsOf<'appointments'> & { id: string };

export type AfterSaving = (saved: SavedAppointment[]) => void;

export interface CalendarButtonProps {
  isSaved: boolean;
  /** Saves what was typed and closes the form first. */
  closeThen: (next: AfterSaving) => void;
}
