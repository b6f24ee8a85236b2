import { dayOf, timeOf, toInstant } from '@symptom-diary/core/time';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, and empty when there is none. */
  value: string;
  onChange: (value: string) => void;
  refused: boolean;
}

/**
 * The native pickers are set to this zone, in which they only carry a day and a clock time. Hermes and the phone
 * disagree about local time after a flight, and for past dates wherever the standard offset has since changed.
 */
export const PICKER_ZONE = 'UTC';

export function pickerMoment({ mode, value }: PickerProps): Date {
  const now = toInstant(new Date());
  const day = mode === 'date' && value ? value : dayOf(now);
  const time = mode === 'time' ? value || timeOf(now) : '12:00';
  return new Date(`${day}T${time}:00Z`);
}

export function pickedValue({ mode }: PickerProps, moment: Date): string {
  return (mode === 'date' ? dayOf : timeOf)(moment.toISOString());
}
