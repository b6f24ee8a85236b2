import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { useSlipCheck } from './slips';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it fits a thumb, shows that it is pressed or disabled, and ignores a slip. */
export function Touchable({ style, disabled, onPress, ...rest }: TouchableProps): ReactElement {
  const isSlip = useSlipCheck(rest['aria-label']);
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={(event) => !isSlip(event) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
