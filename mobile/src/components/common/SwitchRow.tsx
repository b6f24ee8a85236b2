import { useRef, type ReactElement } from 'react';
import { Platform, Switch, View, type GestureResponderEvent } from 'react-native';
import { useColors } from '@/hooks/theme';
import { Row, type RowProps } from './Row';
import { useSlipCheck } from './slips';

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB = '#FFFFFF';
// react-native-web has a prop of its own for the thumb when on, and draws a smaller switch than a phone.
const webLook = Platform.OS === 'web' && { activeThumbColor: THUMB, style: { height: 24, width: 48 } };

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const isSlip = useSlipCheck();
  // A switch's change does not say where or when it was touched.
  const hasSlipped = useRef(false);

  function noteTouch(event: GestureResponderEvent): boolean {
    hasSlipped.current = isSlip(event);
    return false;
  }

  function change(isOn: boolean): void {
    if (!hasSlipped.current) onChange(isOn);
    hasSlipped.current = false;
  }

  return (
    <Row
      {...row}
      trailing={
        <View onStartShouldSetResponderCapture={noteTouch} hitSlop={10}>
          <Switch
            // On phones, Switch ignores aria-label.
            accessibilityLabel={row.title}
            value={value}
            onValueChange={change}
            disabled={disabled}
            hitSlop={10}
            trackColor={{ false: colors.outline, true: colors.gold }}
            thumbColor={THUMB}
            {...webLook}
          />
        </View>
      }
    />
  );
}
