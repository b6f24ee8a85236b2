import { dayOf, FIRST_DAY, localMoment, timeOf, toInstant } from '@symptom-diary/core/time';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { textSize } from '@/constants/fonts';
import { IconButton } from '../Button';
import { useDraftState } from '../form/useDraft';
import { Inline } from '../Stack';
import { Field, type FieldProps } from './Field';
import { Picker } from './Picker';
import type { PickerProps } from './pickerValue';

interface PickerFieldProps extends FieldProps<string> {
  /** Adds a button that empties the field. */
  clearable?: boolean;
}

export function PickerLine({ clearable, ...picker }: PickerProps & { clearable?: boolean }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <Picker {...picker} />
      </View>
      {clearable && !!picker.value && (
        <IconButton
          icon="close-circle"
          tone="quiet"
          label={`Clear ${picker.label}`}
          onPress={() => picker.onChange('')}
        />
      )}
    </View>
  );
}

function PickerField(props: PickerFieldProps & Pick<PickerProps, 'mode'>): ReactElement {
  const { label, error, hint, style, ...picker } = props;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <PickerLine {...picker} label={label} refused={!!error} />
    </Field>
  );
}

/** `YYYY-MM-DD`, or empty. */
export function DateField(props: PickerFieldProps): ReactElement {
  return <PickerField mode="date" {...props} />;
}

/** `HH:mm`, or empty. */
export function TimeField(props: PickerFieldProps): ReactElement {
  return <PickerField mode="time" {...props} />;
}

function instantAt(day: string, time: string): string {
  if (!day || !time) return '';
  // `Date` would read a half-typed year such as 0027 as 1927. Left as it is, the check refuses it.
  return day < FIRST_DAY ? `${day}T${time}:00Z` : toInstant(localMoment(day, time));
}

interface DateTimeFieldProps extends Omit<FieldProps<string>, 'label'> {
  label?: string;
  /** The date to start from when there is no value, so that only the time is asked for. */
  day?: string;
  /** The time can be cleared, which leaves a plain day. */
  optionalTime?: boolean;
}

/** An instant, shown as its own clock stood. It takes this device's offset only when the date or time is changed. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label = 'Date and time', day: firstDay = '', optionalTime, value, onChange, ...frame } = props;
  // While one half is blank there is no instant, and the other half must not be lost.
  const [typed, setTyped] = useDraftState(`halves of ${label}`, { day: firstDay, time: '' });
  const shown = value ? { day: dayOf(value), time: timeOf(value) } : typed;

  function change(half: Partial<typeof typed>): void {
    const next = { ...shown, ...half };
    if (next.day === shown.day && next.time === shown.time) return;
    setTyped(next);
    onChange(optionalTime && !next.time ? next.day : instantAt(next.day, next.time));
  }

  const refused = !!frame.error;
  return (
    <Field label={label} {...frame}>
      <Inline>
        <View style={styles.day}>
          <Picker
            mode="date"
            label="Date"
            value={shown.day}
            refused={refused}
            onChange={(day) => change({ day })}
          />
        </View>
        <View style={[styles.time, optionalTime && styles.clearableTime]}>
          <PickerLine
            clearable={optionalTime}
            mode="time"
            label="Time"
            value={shown.time}
            refused={refused}
            onChange={(time) => change({ time })}
          />
        </View>
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  day: { flexGrow: 3, flexShrink: 1, flexBasis: textSize(164) },
  time: { flexGrow: 2, flexShrink: 1, flexBasis: textSize(136) },
  clearableTime: { flexBasis: textSize(180) },
});
