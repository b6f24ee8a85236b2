import { diaryCsv, diaryJson } from '@symptom-diary/core/export';
import { countOf, dayOf, toInstant } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Inline } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { pullForExport, useSyncCaveat } from '@/hooks/sync';
import { files } from '@/services/files';
import { readEverything } from '@/stores/diary';
import { ExportJobStatus } from './ExportJobStatus';
import { useExportJob } from './useExportJob';

const WRITERS = { json: diaryJson, csv: diaryCsv };
type Format = keyof typeof WRITERS;

export function DataExport({ title = 'Export my data' }: { title?: string }): ReactElement {
  const caveat = useSyncCaveat();
  const { job, run, ...status } = useExportJob<Format>();

  const exportAs = (format: Format): Promise<boolean> =>
    run(format, async (beginStep) => {
      await beginStep('Checking for newer entries…');
      const { profile, standardCaveat } = await pullForExport();
      await beginStep('Reading your diary…');
      const records = await readEverything();
      const count = Object.values(records).reduce((sum, list) => sum + list.length, 0);
      await beginStep(`Writing ${countOf(count, 'record')}…`);
      const exportedAt = toInstant(new Date());
      const text = WRITERS[format]({ profile, caveat: standardCaveat, exportedAt, records });
      return files.prepareShare({ name: `diary-export-${dayOf(exportedAt)}`, format, text });
    });

  return (
    <Card title={title}>
      <Text variant="detail" tone="quiet">
        Your whole diary: CSV for a spreadsheet, JSON to move it. Anyone who has the file can read it.
      </Text>
      {!!caveat && <Notice message={caveat} />}
      <Inline>
        {(['csv', 'json'] as const).map((format) => (
          <Button
            key={format}
            compact
            variant="secondary"
            icon={files.hasShareSheet ? 'share-outline' : 'download-outline'}
            label={`Export ${format.toUpperCase()}`}
            busy={job === format}
            onPress={() => void exportAs(format)}
            style={styles.button}
          />
        ))}
      </Inline>
      <ExportJobStatus {...status} />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
