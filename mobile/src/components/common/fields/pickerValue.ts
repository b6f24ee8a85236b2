import { localDay, localMoment, timeOf, toInstant } from '@symptom-diary/core/time';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, and empty when there is none. */
  value: string;
  onChange: (value: string) => void;
  refused: boolean;
}

// A time alone is shown on a day with no clock change, where every time exists.
const PLAIN_DAY = '2001-01-15';

/** Where a phone's picker starts. */
export function pickerMoment({ mode, value }: PickerProps): Date {
  if (!value) return new Date();
  return mode === 'date' ? localMoment(value, '12:00') : localMoment(PLAIN_DAY, value);
}

export function pickedValue({ mode }: PickerProps, moment: Date): string {
  return mode === 'date' ? localDay(moment) : timeOf(toInstant(moment));
}
