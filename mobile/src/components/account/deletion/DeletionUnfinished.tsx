import { formatInstant, toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DataExport } from '@/components/share/DataExport';
import { deletionPageAddress, retryDeletion, useAccount } from '@/stores/account';

function whatNext(isReceived?: boolean, isVisit?: boolean): string {
  if (isReceived)
    return 'The server has your request and will finish it by itself. This device is cleared as soon as the server confirms.';
  return isVisit
    ? 'This page keeps trying while it is open. If you close it first, come back and ask again.'
    : `The app keeps trying by itself. Keep it installed, and open it when you are online. You can also ask from any browser, at ${deletionPageAddress}`;
}

/** Takes the diary's place from the moment of the request until the server has confirmed it. */
export function DeletionUnfinished(): ReactElement {
  const { problem, isAsking, deletionRequestedAt, deletionReceived, isVisit } = useAccount();
  if (!problem) {
    return (
      <Screen variant="plain" title="Deleting your data">
        <Notice icon="hourglass-outline" message="Waiting for the server to answer…" />
      </Screen>
    );
  }
  const retry = <Button label="Retry" icon="refresh" busy={isAsking} onPress={() => void retryDeletion()} />;
  return (
    <Screen variant="plain" title="Deletion not finished" footer={retry}>
      <Notice tone="danger" message={problem} />
      <Card title="Your request">
        {!!deletionRequestedAt && (
          <Text variant="strong">Asked on {formatInstant(toInstant(new Date(deletionRequestedAt)))}</Text>
        )}
        <Text tone="quiet">{whatNext(deletionReceived, isVisit)}</Text>
        <Text tone="quiet">The request cannot be cancelled, because it may already have arrived.</Text>
      </Card>
      <DataExport title="Export what is on this device" />
    </Screen>
  );
}
