import type { EmailChange } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import { useProfile } from '@/hooks/profile';
import { cancelEmailChange } from '@/stores/accountAccess';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Stack } from '@/components/common/Stack';
import { showSaved } from '@/components/common/toast';
import { useRequest } from './useRequest';
import { describeEmailChange } from './waitingChange';

export function WaitingChangeNotice({ change }: { change: EmailChange }): ReactElement {
  const { email } = useProfile();
  const { busy, failure, attempt } = useRequest();
  const meanwhile = change.blocked
    ? 'Sign in to that diary on another device and delete it, and the change goes ahead.'
    : `Until then, sign in with ${email}.`;

  async function cancel(): Promise<void> {
    const profile = await cancelEmailChange();
    showSaved(
      profile.email === email ? 'Change cancelled' : `Too late: your address is now ${profile.email}`,
    );
  }

  return (
    <Stack>
      <Notice
        icon="time-outline"
        title="A change is waiting"
        message={`${describeEmailChange(change)} ${meanwhile} If you did not ask for this, cancel it and sign out other devices in Settings.`}
      />
      {!!failure && <Notice tone="danger" message={failure} />}
      <Button variant="secondary" label="Cancel the change" busy={busy} onPress={() => attempt(cancel)} />
    </Stack>
  );
}
