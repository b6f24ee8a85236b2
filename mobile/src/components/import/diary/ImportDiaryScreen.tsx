import { MOST_EXPORT_BYTES, readDiaryFile, type DiaryFile, type DiaryPlan } from '@symptom-diary/core/import';
import { countOf, formatInstant } from '@symptom-diary/core/time';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { goBack } from '@/hooks/navigation';
import { usePullOnOpening, useSyncCaveat } from '@/hooks/sync';
import { importFullExport, previewFullExport } from '@/stores/diary';
import { ImportProgress } from '../ImportProgress';
import { useImportJob } from '../useImportJob';
import { DiaryPreview } from './DiaryPreview';

interface Draft {
  name: string;
  file: DiaryFile;
  plan: DiaryPlan;
}

/** Undefined if there is nothing to import. */
function describeWork({ added, updated, profile }: DiaryPlan): string | undefined {
  const count = added.length + updated.length;
  return count > 0 ? countOf(count, 'record') : profile && 'the profile';
}

export function ImportDiaryScreen(): ReactElement {
  const { run, pickFile, progress, failure } = useImportJob();
  const [draft, setDraft] = useState<Draft>();
  const [imported, setImported] = useState<number>();
  const caveat = useSyncCaveat();
  const work = draft && describeWork(draft.plan);
  usePullOnOpening();

  async function chooseFile(): Promise<void> {
    const source = await pickFile(MOST_EXPORT_BYTES);
    if (!source) return;
    await run('Reading', async (report) => {
      setDraft(undefined);
      const file = await readDiaryFile(source.bytes, new Date(), report);
      setDraft({ name: source.name, file, plan: await previewFullExport(file) });
    });
  }

  const save = ({ file }: Draft): Promise<void> =>
    run('Importing', async (report) => {
      setImported(await importFullExport(file, report));
      setDraft(undefined);
    });

  if (imported !== undefined) {
    return (
      <Screen title="Import a full export" footer={<Button label="Done" onPress={goBack} />}>
        <Notice
          tone="done"
          title={imported > 0 ? `${countOf(imported, 'record')} imported` : 'Imported'}
          message="It is all on this device, and syncs like any other entry. Keep the file until it has synced."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Import a full export"
      footer={
        <>
          <ImportProgress progress={progress} failure={failure} />
          {work ? (
            <Button label={`Import ${work}`} busy={!!progress} onPress={() => void save(draft)} />
          ) : (
            <Button label="Choose a file" busy={!!progress} onPress={() => void chooseFile()} />
          )}
        </>
      }
    >
      {draft ? (
        <>
          <Row title={draft.name} detail={`Exported on ${formatInstant(draft.file.exportedAt)}`} />
          {!work && <Notice title="Nothing to add" message="Importing this file would change nothing." />}
          {!!work && !!caveat && <Notice tone="quiet" message={caveat} />}
          <DiaryPreview file={draft.file} plan={draft.plan} />
          {!!work && (
            <Button
              compact
              variant="plain"
              label="Choose another file"
              disabled={!!progress}
              onPress={() => void chooseFile()}
            />
          )}
        </>
      ) : (
        <Card title="Move a diary here">
          <Text>In the other diary, open Settings and tap Export JSON. Then choose that file here.</Text>
          <Text variant="detail" tone="quiet">
            It never replaces a newer entry, and importing twice is safe.
          </Text>
        </Card>
      )}
    </Screen>
  );
}
