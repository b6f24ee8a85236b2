import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { conventions } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { showFailure } from '../toast';
import { PickerButton } from './PickerButton';
import { pickedValue, PICKER_ZONE, pickerMoment, type PickerProps } from './pickerValue';

export function Picker(props: PickerProps): ReactElement {
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: pickerMoment(props),
      is24Hour: !conventions().hour12,
      // The library counts from 0 for Sunday.
      firstDayOfWeek: (conventions().firstWeekday % 7) as AndroidNativeProps['firstDayOfWeek'],
      timeZoneName: PICKER_ZONE,
      // Without this, a dialog that cannot open says nothing.
      onError: showFailure,
      onChange: (event, moment) => {
        if (event.type === 'set' && moment) props.onChange(pickedValue(props, moment));
      },
    });
  return <PickerButton {...props} onOpen={open} />;
}
