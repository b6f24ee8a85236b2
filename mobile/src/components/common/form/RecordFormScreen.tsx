import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { RECORD_TYPES, whenOf, type Collection } from '@symptom-diary/core/records';
import { dayOf, formatPartialDate } from '@symptom-diary/core/time';
import { type ReactElement } from 'react';
import type { Entry } from '@/hooks/records';
import { applyEdits } from '@/stores/diary';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { confirm } from '../questions';
import { showUndoable } from '../showUndoable';
import { FailedNotice } from './FailedNotice';
import { FormScreen, type FormScreenProps } from './FormScreen';
import type { FormStatus } from './useCheckedForm';

interface RecordFormScreenProps extends FormScreenProps {
  form: FormStatus & {
    collection: Collection;
    entry?: Entry<Collection>;
    /** The entry as it stood when the form opened. */
    base: Entry<Collection> | null;
  };
  /** False where deleting is offered elsewhere. */
  deletable?: boolean;
}

/** The same route with no record named is the empty form. */
function AddInsteadButton(): ReactElement {
  const navigation = useNavigation();
  const { name } = useRoute();
  return (
    <Button
      compact
      variant="secondary"
      label="Add a new one instead"
      onPress={() => navigation.dispatch(StackActions.replace(name))}
    />
  );
}

/**
 * A form for one record. `title` is for adding one: on an existing record the screen says that it edits, and offers
 * Delete. A refused record says why.
 */
export function RecordFormScreen({
  deletable = true,
  title,
  children,
  ...screen
}: RecordFormScreenProps): ReactElement {
  const { collection, entry, base, finishWith } = screen.form;
  const { one, addressedBy } = RECORD_TYPES[collection];
  const savedDay = base && formatPartialDate(dayOf(whenOf(collection, base)));

  async function remove(id: string): Promise<boolean> {
    const sure = await confirm({
      title: `Delete this ${one}?`,
      message: `The entry for ${savedDay} will be removed from your diary on every device.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return false;
    const applied = await applyEdits([{ collection, id, opened: base ?? undefined }]);
    showUndoable('Deleted', applied, { label: 'Undo', done: 'Put back' });
    return true;
  }

  return (
    <FormScreen {...screen} title={base ? `Edit ${one}` : title}>
      <FailedNotice collection={collection} entry={entry} run={finishWith} />
      {base && (
        <Notice icon="create-outline" message={`You are changing the ${one} saved for ${savedDay}.`}>
          {addressedBy === 'id' && <AddInsteadButton />}
        </Notice>
      )}
      {children}
      {entry && base && deletable && (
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
