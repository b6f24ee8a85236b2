import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { showFailure } from '../toast';
import { PickerButton } from './PickerButton';
import { pickedValue, PICKER_ZONE, pickerMoment, type PickerProps } from './pickerValue';

export function Picker(props: PickerProps): ReactElement {
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: pickerMoment(props),
      is24Hour: true,
      timeZoneName: PICKER_ZONE,
      // Without this, a dialog that cannot open says nothing.
      onError: showFailure,
      onChange: (event, moment) => {
        if (event.type === 'set' && moment) props.onChange(pickedValue(props, moment));
      },
    });
  return <PickerButton {...props} onOpen={open} />;
}
