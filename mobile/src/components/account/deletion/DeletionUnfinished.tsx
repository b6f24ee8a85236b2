import { formatInstant, toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DataExport } from '@/components/share/DataExport';
import { deletionPageAddress, retryDeletion, useAccount } from '@/stores/account';

/** Takes the diary's place from the moment of the request until the server has confirmed it. */
export function DeletionUnfinished(): ReactElement {
  const { problem, isAsking, deletionRequestedAt, deletionReceived } = useAccount();
  const retry = <Button label="Retry" icon="refresh" busy={isAsking} onPress={() => void retryDeletion()} />;
  return (
    <Screen variant="tab" title="Deletion not finished" footer={retry}>
      {problem ? (
        <Notice tone="danger" message={problem} />
      ) : (
        <Notice icon="hourglass-outline" message="Waiting for the server to answer…" />
      )}
      <Card title="Your request">
        {!!deletionRequestedAt && (
          <Text variant="strong">Asked on {formatInstant(toInstant(new Date(deletionRequestedAt)))}</Text>
        )}
        <Text tone="quiet">
          {deletionReceived
            ? 'The server has your request and will finish it by itself. This device is cleared as soon as the server confirms.'
            : `The app keeps trying by itself. Keep it installed, and open it when you are online. You can also ask from any browser, at ${deletionPageAddress}`}
        </Text>
        <Text tone="quiet">The request cannot be cancelled, because it may already have arrived.</Text>
      </Card>
      <DataExport title="Export what is on this device" />
    </Screen>
  );
}
