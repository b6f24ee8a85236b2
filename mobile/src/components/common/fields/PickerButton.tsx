import { formatDay, formatTime } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useConventionsKey } from '@/stores/conventions';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './Field';
import type { PickerProps } from './pickerValue';

export function PickerButton({
  mode,
  label,
  value,
  refused,
  onOpen,
}: PickerProps & { onOpen: () => void }): ReactElement {
  useConventionsKey();
  const field = useFieldStyles();
  const words = value ? (mode === 'date' ? formatDay : formatTime)(value) : 'Choose';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={words}
      style={[field.box, refused && field.refused]}
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
    >
      <Text tone={value ? 'normal' : 'quiet'} style={styles.words}>
        {words}
      </Text>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
