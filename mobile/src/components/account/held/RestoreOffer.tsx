import type { ReactElement } from 'react';
import { useProfile } from '@/hooks/profile';
import { putOffHeldCopy } from '@/stores/heldCopies';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { RestoreCard } from './RestoreCard';

/** Comes before onboarding and the diary when the address has signed in to another account than the copy's. */
export function RestoreOffer({ id }: { id: string }): ReactElement {
  const { email } = useProfile();
  return (
    <Screen variant="plain" title="Restore your diary?">
      <Text>
        This device holds a diary for {email}, but the server now has a different account for that address. It
        may have lost its data or been set up again.
      </Text>
      <RestoreCard key={id} id={id}>
        <Button variant="plain" label="Not now" onPress={() => void putOffHeldCopy(id)} />
      </RestoreCard>
      <Text tone="quiet">Until you restore it, the diary stays held here. You will find it in Settings.</Text>
    </Screen>
  );
}
