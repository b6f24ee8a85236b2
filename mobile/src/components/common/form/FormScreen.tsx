import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/hooks/navigation';
import { Button } from '../Button';
import { ReportError } from '../fields/Field';
import { Notice } from '../Notice';
import { Screen, type ScreenProps } from '../Screen';
import { RestoredNotice } from './RestoredNotice';
import type { FormStatus } from './useCheckedForm';
import { useErrorsInView } from './useErrorsInView';
import { useLeaveGuard } from './useLeaveGuard';

export interface FormScreenProps extends Pick<
  ScreenProps,
  'variant' | 'title' | 'action' | 'onBack' | 'children'
> {
  form: FormStatus;
  saveLabel?: string;
  /** A second way of saving, above the main one. */
  otherSave?: { label: string; onPress: () => void };
  /** Stays in view above the Save button, also with the keyboard open, so keep it to a few lines. */
  besideSave?: ReactNode;
  /** Where to go once saved. Back, unless given. */
  onFinished?: () => void;
}

export function FormScreen(props: FormScreenProps): ReactElement {
  const { form, saveLabel = 'Save', otherSave, besideSave, onFinished = goBack, children, ...screen } = props;
  const { scrollRef, contentRef, report, shownMessages } = useErrorsInView(form.attempts);
  useLeaveGuard(form.dirty && !form.finished);

  // An effect, so that the guard above has been lifted by then.
  const leave = useEffectEvent(onFinished);
  useEffect(() => {
    if (form.finished) leave();
  }, [form.finished]);

  // A refusal whose field is not on screen must still be seen.
  const unplaced = Object.values(form.messages).find((message) => !shownMessages.includes(message));
  const problem = form.failure ?? (shownMessages.length === 0 ? unplaced : undefined);

  return (
    <Screen
      {...screen}
      scrollRef={scrollRef}
      footer={
        <>
          {besideSave}
          {!!problem && <Notice tone="danger" message={problem} />}
          {otherSave && <Button compact variant="secondary" {...otherSave} />}
          <Button label={saveLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.fields}>
        <RestoredNotice />
        <ReportError value={report}>{children}</ReportError>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 20 } });
