import { SCHEMA_VERSION } from '@symptom-diary/core/api';
import { formatInstant, toInstant } from '@symptom-diary/core/time';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { APP_VERSION } from '@/constants/version';
import { files } from '@/services/files';
import type { OutgoingFile } from '@/services/files/types';
import { loggedFailures, onFailuresChange, type Failure } from '@/stores/failures';
import { Button } from '@/components/common/Button';
import { EmptyPrompt } from '@/components/common/EmptyPrompt';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ExportJobStatus } from '@/components/share/ExportJobStatus';
import { useExportJob } from '@/components/share/useExportJob';

function fileOf(failures: Failure[]): OutgoingFile {
  const report = { version: APP_VERSION, schemaVersion: SCHEMA_VERSION, platform: Platform.OS, failures };
  return { name: 'diary-problem-log', format: 'json', text: JSON.stringify(report, null, 2) };
}

function FailureRow({ task, kinds, count, lastAt }: Failure): ReactElement {
  const when = formatInstant(toInstant(new Date(lastAt)));
  return (
    <Row
      title={task.charAt(0).toUpperCase() + task.slice(1)}
      detail={count > 1 ? `${count} times, last on ${when}` : when}
    >
      <Text variant="caption" tone="quiet">
        {kinds.join(', from ')}
      </Text>
    </Row>
  );
}

export function ProblemLogScreen(): ReactElement {
  const failures = useSyncExternalStore(onFailuresChange, loggedFailures);
  const { job, run, ...status } = useExportJob<'log'>();
  const footer = (
    <>
      <ExportJobStatus {...status} />
      <Button
        icon={files.hasShareSheet ? 'share-outline' : 'download-outline'}
        label={files.hasShareSheet ? 'Share the log' : 'Download the log'}
        busy={!!job}
        onPress={() => void run('log', () => files.prepareShare(fileOf(failures)))}
      />
    </>
  );
  return (
    <Screen title="Problem log" footer={footer}>
      <Notice
        tone="quiet"
        title={`App version ${APP_VERSION}`}
        message="For whoever helps you with the app. It holds no health data or address, and is sent only if you share it."
      />
      {failures.length === 0 && <EmptyPrompt icon="checkmark-circle-outline" title="No problems logged" />}
      <Stack>
        {failures.map((failure, index) => (
          <FailureRow key={index} {...failure} />
        ))}
      </Stack>
    </Screen>
  );
}
