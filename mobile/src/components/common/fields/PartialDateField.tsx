import { typedMonth, typedWholeNumber } from '@symptom-diary/core/entries';
import { formatPartialDate, isDay, isPartialDate } from '@symptom-diary/core/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { textSize } from '@/constants/fonts';
import { Segmented } from '../Segmented';
import { Inline } from '../Stack';
import { PickerLine } from './DateFields';
import { Field, type FieldProps } from './Field';
import { NumberField } from './TextField';

const PRECISIONS = { day: 'Exact day', rough: 'Month or year' } as const;
type Precision = keyof typeof PRECISIONS;

interface Typed {
  precision: Precision;
  day: string;
  month: string;
  year: string;
}

interface PartialDateFieldProps extends FieldProps<string> {
  /** What an empty field asks for first. */
  precision?: Precision;
  /** Adds a button that empties an exact day. */
  clearable?: boolean;
}

function toTyped(date: string, precision: Precision): Typed {
  if (isDay(date)) return { precision: 'day', day: date, month: '', year: '' };
  const [year = '', month = ''] = date.split('-');
  return { precision: date ? 'rough' : precision, day: '', month: month.replace(/^0/, ''), year };
}

/** What cannot be read is passed on as it is, so that the form refuses it. */
function toDate({ precision, day, month, year }: Typed): string {
  if (precision === 'day') return day;
  const yearText = String(typedWholeNumber(year) ?? '');
  const number = typedMonth(month);
  return number === undefined ? yearText : `${yearText}-${String(number).padStart(2, '0')}`;
}

/** `2021`, `2021-05` or `2021-05-03`, or empty. */
export function PartialDateField(props: PartialDateFieldProps): ReactElement {
  const { value, onChange, precision = 'rough', clearable, hint, ...frame } = props;
  const { label } = frame;
  const [held, setHeld] = useState<Typed>();
  const typed = held && toDate(held) === value ? held : toTyped(value, precision);
  const isRough = typed.precision === 'rough';
  // The schema's message is about the stored form, which nobody types here.
  const error =
    frame.error && isRough && value && !isPartialDate(value)
      ? `${label} needs a year of four digits. A month is from 1 to 12.`
      : frame.error;

  function change(part: Partial<Typed>): void {
    const next = { ...typed, ...part };
    setHeld(next);
    onChange(toDate(next));
  }

  return (
    <Field
      {...frame}
      error={error}
      hint={isRough && isPartialDate(value) ? `Shown as ${formatPartialDate(value)}` : hint}
    >
      <Segmented
        label={`${label}, how exact`}
        options={PRECISIONS}
        value={typed.precision}
        onChange={(chosen) => change({ precision: chosen })}
      />
      {isRough ? (
        <Inline>
          <NumberField
            label="Year"
            aria-label={`${label}, year`}
            placeholder="YYYY"
            value={typed.year}
            onChange={(year) => change({ year })}
            style={styles.half}
          />
          <NumberField
            label="Month, if known"
            aria-label={`${label}, month, if known`}
            placeholder="1 to 12"
            value={typed.month}
            onChange={(month) => change({ month })}
            style={styles.half}
          />
        </Inline>
      ) : (
        <PickerLine
          mode="date"
          label={label}
          clearable={clearable}
          refused={!!frame.error}
          value={typed.day}
          onChange={(day) => change({ day })}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(120) } });
