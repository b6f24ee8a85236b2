import { RECORD_TYPES, type Collection } from '@symptom-diary/core/records';
import { useState, type ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { deleteRecord } from '@/stores/diary';
import { Button } from '../Button';
import { confirm } from '../questions';
import { showSaved } from '../toast';
import { FailedNotice } from './FailedNotice';
import { FormScreen, type FormScreenProps } from './FormScreen';
import type { FormStatus } from './useCheckedForm';

interface RecordFormScreenProps extends FormScreenProps {
  form: FormStatus & {
    collection: Collection;
    entry?: Entry<Collection>;
    /** Absent: the entry as it stood when the form opened. */
    base?: Entry<Collection> | null;
  };
  /** False where deleting is offered elsewhere. */
  deletable?: boolean;
}

/** A form for one record. An existing record can be deleted, and a refused one says why. */
export function RecordFormScreen({
  deletable = true,
  children,
  ...screen
}: RecordFormScreenProps): ReactElement {
  const [opened] = useState(screen.form.entry);
  const { collection, entry, base = opened, finishWith } = screen.form;

  async function remove(id: string): Promise<boolean> {
    const sure = await confirm({
      title: `Delete this ${RECORD_TYPES[collection].one}?`,
      message: 'It will be removed from your diary on every device.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return false;
    await deleteRecord(collection, id, base ?? undefined);
    showSaved('Deleted');
    return true;
  }

  return (
    <FormScreen {...screen}>
      <FailedNotice collection={collection} entry={entry} run={finishWith} />
      {children}
      {entry && deletable && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => finishWith(() => remove(entry.id))}
        />
      )}
    </FormScreen>
  );
}
