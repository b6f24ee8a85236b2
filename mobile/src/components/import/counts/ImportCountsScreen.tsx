import {
  MOST_FILE_BYTES,
  planCounts,
  readCounts,
  type CountsAnswers,
  type CountsReading,
} from '@symptom-diary/core/import';
import { ALL_DAYS, countOf } from '@symptom-diary/core/time';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/fields/TextField';
import { useLeaveGuard } from '@/components/common/form/useLeaveGuard';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { goBack } from '@/hooks/navigation';
import { useProfile } from '@/hooks/profile';
import { useRecords } from '@/hooks/records';
import { usePullOnOpening, useSyncCaveat } from '@/hooks/sync';
import { RestoredNotice } from '@/components/common/form/RestoredNotice';
import { useDraft, useDraftState } from '@/components/common/form/useDraft';
import { ImportProgress } from '../ImportProgress';
import { useImportJob, type Source } from '../useImportJob';
import { confirmHighCounts, saveCounts, undoImport } from './actions';
import { CountsPreview } from './CountsPreview';
import { ColumnsQuestion, COUNT_UNITS, CountsQuestion, DATE_ORDERS } from './CountsQuestion';
import { PastImports } from './PastImports';
import type { Count } from './wording';

interface Draft {
  source: Source;
  answers: CountsAnswers;
  reading: CountsReading;
  /** The user has asked for other columns than those that were found. */
  isChoosingColumns?: boolean;
}

function describeAnswers({ dateOrder, unit }: CountsAnswers): string {
  return [dateOrder && DATE_ORDERS[dateOrder], unit && COUNT_UNITS[unit]].filter(Boolean).join(' · ');
}

export function ImportCountsScreen(): ReactElement {
  const { run, pickFile, dismissFailure, ...status } = useImportJob();
  const [pasted, setPasted] = useDraftState('pasted', '');
  const { draft: pastedDraft } = useDraft();
  const [draft, setDraft] = useState<Draft>();
  const [justImported, setJustImported] = useState<string>();
  const accountId = useProfile().id;
  const diary = useRecords('platelets', ALL_DAYS);
  const caveat = useSyncCaveat();
  const plan = useMemo(() => draft && diary && planCounts(draft.reading, diary), [draft, diary]);
  usePullOnOpening();
  useLeaveGuard(pasted.trim() !== '');

  const read = (source: Source, answers: CountsAnswers = {}): Promise<void> =>
    run('Reading', async (onProgress) => {
      setDraft({ source, answers, reading: await readCounts(source.bytes, answers, { onProgress }) });
    });

  async function save(added: Count[]): Promise<void> {
    const confirmed = await confirmHighCounts(added);
    if (confirmed.length === 0) return;
    await run('Saving', async () => {
      const store = (): Promise<void> => saveCounts(confirmed, diary ?? [], accountId).then(setJustImported);
      await (pastedDraft?.endWith(store) ?? store());
      setPasted('');
      setDraft(undefined);
    });
  }

  function startAgain(): void {
    dismissFailure();
    setDraft(undefined);
    setJustImported(undefined);
  }

  // The key opens each step scrolled to its top.
  const step = (key: string, content: ReactNode, action?: ReactNode): ReactElement => (
    <Screen
      key={key}
      title="Import counts"
      onBack={draft && startAgain}
      footer={
        (action ?? status.progress ?? status.failure) && (
          <>
            <ImportProgress {...status} />
            {action}
          </>
        )
      }
    >
      {draft && (
        <Row
          title={draft.source.name}
          detail={describeAnswers(draft.answers)}
          trailing={<Button compact variant="plain" label="Start again" onPress={startAgain} />}
        />
      )}
      {content}
    </Screen>
  );

  const imports = diary && (
    <PastImports
      diary={diary}
      onUndo={(past) => void run('Removing', () => undoImport(past).then(startAgain))}
    />
  );

  // Not once the toast has undone it.
  if (justImported && diary?.some(({ importedAt }) => importedAt === justImported)) {
    return step(
      'done',
      <>
        <Notice
          tone="done"
          title="Imported"
          message="The counts are in your diary. If they look wrong on Trends, come back here to undo the import."
        />
        {imports}
        <Button variant="secondary" label="Import more" onPress={startAgain} />
      </>,
      <Button label="Done" onPress={goBack} />,
    );
  }

  if (!draft) {
    return step(
      'source',
      <>
        {pasted !== '' && <RestoredNotice />}
        <Card title="From a file">
          <Text variant="detail" tone="quiet">
            A CSV, TSV or Excel (.xlsx) file with dates and counts. You check them before they are saved.
          </Text>
          <Button
            label="Choose a file"
            onPress={() => void pickFile(MOST_FILE_BYTES).then((file) => file && read(file))}
          />
        </Card>
        <TextField
          multiline
          numberOfLines={5}
          autoCapitalize="none"
          autoCorrect={false}
          label="Or paste rows"
          hint="A date and a count on each line, from a spreadsheet or a results page."
          value={pasted}
          onChange={setPasted}
        />
        <Button
          variant="secondary"
          label="Read pasted rows"
          disabled={pasted.trim() === ''}
          onPress={() => void read({ name: 'Pasted rows', bytes: new TextEncoder().encode(pasted) })}
        />
        {imports}
      </>,
    );
  }

  const { source, answers, reading } = draft;
  // The earlier answers were about the other columns, so they are dropped.
  if (draft.isChoosingColumns)
    return step(
      'columns',
      <ColumnsQuestion reading={reading} onAnswer={(answer) => void read(source, answer)} />,
    );
  if (reading.questions[0]) {
    return step(
      reading.questions[0],
      <CountsQuestion
        reading={reading}
        onAnswer={(answer) => void read(source, { ...answers, ...answer })}
      />,
    );
  }

  const added = plan?.added ?? [];
  return step(
    'preview',
    <>
      {!!caveat && added.length > 0 && <Notice tone="quiet" message={caveat} />}
      {plan && <CountsPreview plan={plan} skipped={reading.skipped} />}
      {reading.columns.length > 2 && (
        <Button
          compact
          variant="plain"
          label="Choose other columns"
          onPress={() => setDraft({ ...draft, isChoosingColumns: true })}
        />
      )}
    </>,
    added.length > 0 ? (
      <Button
        label={`Import ${countOf(added.length, 'count')}`}
        busy={!!status.progress}
        onPress={() => void save(added)}
      />
    ) : undefined,
  );
}
