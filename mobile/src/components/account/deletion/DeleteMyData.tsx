import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DataExport } from '@/components/share/DataExport';
import { useHeldCopies } from '@/stores/heldCopies';
import { ConfirmDeletion } from './ConfirmDeletion';
import { WhatGoes } from './WhatGoes';

export function DeleteMyData(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasHeldCopy = useHeldCopies().length > 0;
  const begin = (
    <Button
      variant="danger"
      icon="trash-outline"
      label="Delete my data"
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen title="Delete my data" footer={begin}>
      <WhatGoes />
      {hasHeldCopy && (
        <Notice message="The earlier diary that this device holds for your address goes too. To export it, restore it first in Settings." />
      )}
      <Card title="What this cannot reach">
        <Text tone="quiet">
          Files that you have already shared, printed or downloaded, and the activity in your phone’s own
          health app.
        </Text>
        <Text tone="quiet">Your other devices clear themselves the next time they connect.</Text>
      </Card>
      <DataExport title="Export my data first" />
      {isConfirming && <ConfirmDeletion onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
