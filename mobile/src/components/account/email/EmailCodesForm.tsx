import { EMAIL_CHANGE_DAYS, type EmailCodesAnswer } from '@symptom-diary/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/hooks/profile';
import { changeEmail } from '@/stores/accountAccess';
import { setPreferences } from '@/stores/preferences';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/fields/TextField';
import { Notice } from '@/components/common/Notice';
import { confirm } from '@/components/common/questions';
import { Inline, Stack } from '@/components/common/Stack';
import { showSaved, showToast } from '@/components/common/toast';
import { useRequest } from './useRequest';

interface EmailCodesFormProps {
  sent: EmailCodesAnswer;
  sendAgain(): Promise<void>;
}

const close = (): Promise<void> => setPreferences({ emailCodes: undefined });

export function EmailCodesForm({ sent, sendAgain }: EmailCodesFormProps): ReactElement {
  const { email, sentToCurrent } = sent;
  const current = useProfile().email;
  const [code, setCode] = useState('');
  const [currentCode, setCurrentCode] = useState('');
  const { busy, fields, failure, attempt } = useRequest('code', 'currentCode');

  const agreesToWait = (): Promise<boolean> =>
    confirm({
      title: `Change after ${EMAIL_CHANGE_DAYS} days?`,
      message: `Without a code from ${current}, the change waits. We tell that address, and any signed-in device can cancel it. Stay signed in here until then.`,
      confirmLabel: 'Start the wait',
      cancelLabel: 'Go back',
    });

  async function submit(): Promise<void> {
    if (code.trim() && !currentCode.trim() && !(await agreesToWait())) return;
    attempt(async () => {
      const profile = await changeEmail({ email, code, currentCode: currentCode.trim() || undefined });
      showSaved(profile.emailChange ? 'The wait has started' : 'Email address changed');
      await close();
    });
  }

  async function resend(): Promise<void> {
    await sendAgain();
    showToast({ message: 'New codes are on their way' });
  }

  return (
    <Stack>
      <TextField
        autoFocus
        label="Code from the new address"
        hint={`Sent to ${email}.`}
        value={code}
        onChange={setCode}
        error={fields?.code}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <TextField
        label="Code from the current address"
        hint={`${sentToCurrent ? 'Sent' : 'No code could be sent'} to ${current}. If you have lost that mailbox, leave this empty, and the change waits ${EMAIL_CHANGE_DAYS} days.`}
        value={currentCode}
        onChange={setCurrentCode}
        error={fields?.currentCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {!!failure && <Notice tone="danger" message={failure} />}
      <Button label="Change address" busy={busy} onPress={() => void submit()} />
      <Inline style={styles.links}>
        <Button compact variant="plain" label="Send them again" onPress={() => attempt(resend)} />
        <Button compact variant="plain" label="Start again" onPress={() => attempt(close)} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-around' } });
