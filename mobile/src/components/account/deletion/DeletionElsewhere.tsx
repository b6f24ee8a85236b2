import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DataExport } from '@/components/share/DataExport';
import { retryDeletion, useAccount } from '@/stores/account';

/** Takes the diary's place while the server deletes the account at another device's request. */
export function DeletionElsewhere(): ReactElement {
  const { problem, isAsking } = useAccount();
  return (
    <Screen variant="plain" title="Deletion under way">
      <Text>
        This account is being deleted from another device. This device is cleared as soon as the server
        confirms.
      </Text>
      {problem ? (
        <Notice tone="danger" message={problem}>
          <Button
            compact
            variant="secondary"
            label="Check again"
            busy={isAsking}
            onPress={() => void retryDeletion()}
          />
        </Notice>
      ) : (
        <Notice icon="hourglass-outline" message="Waiting for the server to finish…" />
      )}
      <DataExport title="Export what is on this device" />
    </Screen>
  );
}
