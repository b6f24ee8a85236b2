import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useColors } from '@/hooks/theme';
import { Row, type RowProps } from './Row';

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
  return (
    <Row
      {...row}
      trailing={
        <Switch
          // On phones, Switch ignores aria-label.
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={10}
          trackColor={{ false: colors.outline, true: colors.gold }}
          thumbColor={THUMB}
          {...webLook}
        />
      }
    />
  );
}
