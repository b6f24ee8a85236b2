import { cardHtml } from '@symptom-diary/core/card';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useMedicalCard } from '@/hooks/card';
import { linkTo } from '@/hooks/navigation';
import { useSyncStatus } from '@/hooks/sync';
import { files } from '@/services/files';
import { localPaper } from '@/services/files/paper';
import { ExportJobStatus } from '../ExportJobStatus';
import { useExportJob } from '../useExportJob';
import { Fact } from './Fact';

export function MedicalCardScreen(): ReactElement {
  const { card, isRead } = useMedicalCard();
  const hasArrived = useSyncStatus(({ complete }) => complete);
  const { job, run, ...status } = useExportJob<'pdf'>();
  const { name, age, condition, about, facts, caveat } = card;

  const print = (): Promise<boolean> =>
    run('pdf', async (beginStep) => {
      await beginStep('Making the card…');
      return files.prepareShare({ name: card.fileName, format: 'pdf', text: cardHtml(card, localPaper()) });
    });

  return (
    <Screen
      title="Medical card"
      footer={
        <>
          <ExportJobStatus {...status} />
          <Button
            icon="print-outline"
            label={files.hasShareSheet ? 'Print or share' : 'Print or save PDF'}
            busy={!!job}
            disabled={!isRead}
            onPress={() => void print()}
          />
        </>
      }
    >
      {/* Being offline is usual in a hospital, so only a diary that has not arrived goes before the facts. */}
      {!!caveat && !hasArrived && <Notice message={caveat} />}
      <Card aria-label="Medical card">
        <Stack gap="xs">
          {!!name && <Text variant="title">{name}</Text>}
          {!!age && <Text>{age}</Text>}
          <Text variant="strong" role="heading" aria-level={2}>
            {condition}
          </Text>
          <Text variant="detail" tone="quiet">
            {about}
          </Text>
        </Stack>
        {facts.map((fact) => (
          <Fact key={fact.topic} fact={fact} />
        ))}
        {!isRead && <Skeleton />}
      </Card>
      {!!caveat && hasArrived && <Notice tone="quiet" message={caveat} />}
      <Text variant="detail" tone="quiet" centred>
        {card.provenance}
      </Text>
      <Row
        icon="create-outline"
        title="Edit the details"
        detail="Name, date of birth, allergies, contacts and your care team’s instructions"
        onPress={linkTo('/settings/profile')}
      />
    </Screen>
  );
}
