import type { ReactElement } from 'react';
import { optionPairs, type Options } from '../options';
import { Pill } from '../Pill';
import { Inline } from '../Stack';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Value extends string | number> extends Omit<FieldProps<Value>, 'value'> {
  options: Options<Value>;
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
}

/** Pills of which one is chosen. */
export function ChoiceField<Value extends string | number>(props: ChoiceFieldProps<Value>): ReactElement {
  const { options, value, onChange, disabled, ...frame } = props;
  return (
    <Field {...frame}>
      <Inline role="radiogroup" aria-label={frame.label}>
        {optionPairs(options).map(([option, label]) => (
          <Pill
            key={option}
            role="radio"
            label={label}
            selected={option === value}
            disabled={disabled}
            onPress={() => onChange(option)}
          />
        ))}
      </Inline>
    </Field>
  );
}

/** Pills of which any number are chosen. The result keeps the options' order. */
export function MultiChoiceField<Value extends string | number>(
  props: FieldProps<Value[]> & { options: Options<Value> },
): ReactElement {
  const { options, value, onChange, ...frame } = props;
  const pairs = optionPairs(options);
  const toggle = (toggled: Value): void =>
    onChange(
      pairs.map(([option]) => option).filter((option) => value.includes(option) !== (option === toggled)),
    );
  return (
    <Field {...frame}>
      <Inline role="group" aria-label={frame.label}>
        {pairs.map(([option, label]) => (
          <Pill
            key={option}
            role="checkbox"
            label={label}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Inline>
    </Field>
  );
}
