import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTextScale } from '@/hooks/textScale';
import { useColors, useScheme } from '@/hooks/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, keyof FieldProps<string>> {
  unit?: string;
  icon?: IconName;
  /** For the one value that a form is about. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, onChange, error, hint, style, unit, icon, large, onFocus, onBlur, ...input } = props;
  const styles = useFieldStyles();
  const colors = useColors();
  const { isCrowded } = useTextScale();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[styles.box, focused && !error && styles.focused, !!error && styles.refused]}>
        {icon && <Icon name={icon} size={20} tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.quiet}
          selectionColor={colors.gold}
          keyboardAppearance={scheme}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, large && !isCrowded && styles.large, input.multiline && styles.multiline]}
        />
        {!!unit && <Text tone="quiet">{unit}</Text>}
      </View>
    </Field>
  );
}

/** Holds the text as typed, so that the form can say what is wrong with it. */
export function NumberField({ decimal, ...field }: TextFieldProps & { decimal?: boolean }): ReactElement {
  return <TextField inputMode={decimal ? 'decimal' : 'numeric'} autoComplete="off" {...field} />;
}
