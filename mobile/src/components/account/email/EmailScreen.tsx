import { EMAIL_CHANGE_DAYS } from '@symptom-diary/core/api';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/hooks/profile';
import { requestEmailChangeCodes } from '@/stores/accountAccess';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/fields/TextField';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { EmailCodesForm } from './EmailCodesForm';
import { useRequest } from './useRequest';
import { WaitingChangeNotice } from './WaitingChangeNotice';

/** Codes older than this have long run out, so the screen opens at its start. */
const RESUME_MS = 3_600_000;

/** Stored, because a phone may close the app while its user fetches the emails. */
async function sendCodes(email: string): Promise<void> {
  await setPreferences({ emailCodes: { ...(await requestEmailChangeCodes(email)), sentMs: Date.now() } });
}

function NewAddressForm(): ReactElement {
  const [email, setEmail] = useState('');
  const { busy, fields, failure, attempt } = useRequest('email');
  const submit = (): void => attempt(() => sendCodes(email));
  return (
    <Stack>
      <TextField
        label="New email address"
        hint={`We email a code to both addresses. Without the old one’s code, the change takes ${EMAIL_CHANGE_DAYS} days.`}
        value={email}
        onChange={setEmail}
        error={fields?.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {!!failure && <Notice tone="danger" message={failure} />}
      <Button label="Send codes" busy={busy} onPress={submit} />
      <Notice
        tone="quiet"
        message="Your devices stay signed in. The old address and any linked Google account will no longer open this diary."
      />
    </Stack>
  );
}

export function EmailScreen(): ReactElement {
  const { email, emailChange } = useProfile();
  const sent = usePreferences(({ emailCodes }) => emailCodes);
  const [openedMs] = useState(Date.now);
  return (
    <Screen title="Email address">
      <Stack>
        <Row icon="mail-outline" title="You sign in with" detail={email} />
        {emailChange && <WaitingChangeNotice change={emailChange} />}
        {sent && sent.email !== email && openedMs - sent.sentMs < RESUME_MS ? (
          <EmailCodesForm sent={sent} sendAgain={() => sendCodes(sent.email)} />
        ) : (
          <NewAddressForm />
        )}
      </Stack>
    </Screen>
  );
}
