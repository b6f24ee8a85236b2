// For iOS. Android and the browser have files of their own.
import DateTimePicker from '@react-native-community/datetimepicker';
import { conventions } from '@symptom-diary/core/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScheme } from '@/hooks/theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { PickerButton } from './PickerButton';
import { pickedValue, PICKER_ZONE, pickerMoment, type PickerProps } from './pickerValue';

/** In English like the rest of the app, with the device's clock and order of day and month. */
function wheelLocale({ mode }: PickerProps): string {
  const { hour12, monthFirst } = conventions();
  return (mode === 'time' ? hour12 : monthFirst) ? 'en-US' : 'en-GB';
}

export function Picker(props: PickerProps): ReactElement {
  const scheme = useScheme();
  const [draft, setDraft] = useState<Date>();
  const close = (): void => setDraft(undefined);
  return (
    <>
      <PickerButton {...props} onOpen={() => setDraft(pickerMoment(props))} />
      {draft && (
        <Dialog title={props.label} onClose={close}>
          <DateTimePicker
            testID="wheel"
            mode={props.mode}
            display="spinner"
            locale={wheelLocale(props)}
            timeZoneName={PICKER_ZONE}
            themeVariant={scheme}
            value={draft}
            onChange={(_event, moment) => moment && setDraft(moment)}
            style={styles.wheel}
          />
          <Button
            label="Done"
            onPress={() => {
              props.onChange(pickedValue(props, draft));
              close();
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
