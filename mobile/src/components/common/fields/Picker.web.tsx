import { LAST_DAY } from '@symptom-diary/core/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TYPE } from '@/constants/typography';
import { useColors, useScheme } from '@/hooks/theme';
import { useFieldStyles } from './Field';
import type { PickerProps } from './pickerValue';

export function Picker({ mode, label, value, onChange, refused }: PickerProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && !refused && styles.focused, refused && styles.refused]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={refused}
        // Without it the year takes six digits.
        max={mode === 'date' ? LAST_DAY : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 48,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
          fontFamily: TYPE.body.fontFamily,
          fontSize: TYPE.body.fontSize,
        }}
      />
    </View>
  );
}
