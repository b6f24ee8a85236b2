import {
  checkRecord,
  presentOnDevice,
  RECORD_TYPES,
  recordDay,
  refusal,
  type Checked,
  type Collection,
  type FieldMessages,
  type FieldsOf,
} from '@symptom-diary/core/records';
import type { FieldValues } from 'react-hook-form';
import type { Entry } from '@/hooks/records';
import { deleteRecord, newId, saveRecord } from '@/stores/diary';
import { showSaved } from '../toast';
import { useCheckedForm, type CheckedForm, type Untouched } from './useCheckedForm';
import { useDraftState } from './useDraft';

interface RecordFormOptions<C extends Collection, Values> {
  collection: C;
  /** The entry being edited, if any. */
  entry?: Entry<C>;
  /** What the values were filled from, for a form that can move to another record. Null: from none. */
  base?: Entry<C> | null;
  defaultValues: Untouched<Values>;
  /** From what was typed to the record's fields. A field left as empty text counts as absent. */
  toFields?: (values: Values) => object;
  /** Messages about the typed text itself. They take the place of the schema's for the same field. */
  refuse?: (values: Values) => Record<string, string | undefined>;
  /** A last question. Resolve false to stay on the form. */
  beforeSave?: (fields: FieldsOf<C>) => Promise<boolean>;
  /** For values that stand for more than the one record. Return nothing to have it saved as usual. */
  saveInstead?: (fields: FieldsOf<C>, values: Values, id: string) => Promise<void> | undefined;
  savedMessage?: string;
}

export interface RecordForm<C extends Collection, Values extends FieldValues> extends CheckedForm<Values> {
  collection: C;
  entry?: Entry<C>;
  /** The record as it stood when the form opened. Only what differs from it counts as edited. */
  base: Entry<C> | null;
  /** The record's id, fixed when the form opens so that a repeated save is the same record. */
  id: string;
}

function withoutBlanks(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== '' && value !== undefined),
  );
}

export function useRecordForm<C extends Collection, Values extends FieldValues>(
  options: RecordFormOptions<C, Values>,
): RecordForm<C, Values> {
  const { collection, entry, defaultValues, toFields, refuse, beforeSave, savedMessage = 'Saved' } = options;
  const [id] = useDraftState('id', () => entry?.id ?? newId());
  const [opened] = useDraftState('base', entry ?? null);
  const { base = opened } = options;

  function check(values: Values): Checked<FieldsOf<C>> {
    // A field that the form has no control for stays as it was.
    const fields = withoutBlanks({ ...base, ...(toFields?.(values) ?? values) });
    const checked = checkRecord(collection, fields, presentOnDevice(new Date()));
    const typed = withoutBlanks(refuse?.(values) ?? {}) as FieldMessages;
    if (Object.keys(typed).length === 0) return checked;
    return refusal({ ...(checked.ok ? {} : checked.fields), ...typed });
  }

  async function save(fields: FieldsOf<C>): Promise<boolean | void> {
    if (beforeSave && !(await beforeSave(fields))) return false;
    const savingInstead = options.saveInstead?.(fields, form.values, id);
    if (savingInstead) return savingInstead;
    const isByDate = RECORD_TYPES[collection].addressedBy === 'date';
    if (isByDate && base && recordDay(collection, base) !== recordDay(collection, fields)) {
      // The date is its address, so it moves. Written first, so that a failure in between loses nothing.
      await saveRecord(collection, fields);
      await deleteRecord(collection, base.id, base);
    } else {
      await saveRecord(collection, fields, isByDate ? undefined : id, base);
    }
    showSaved(savedMessage);
    return true;
  }

  const form = useCheckedForm({ defaultValues, check, save });
  return { ...form, collection, entry, base, id };
}
