import {
  formatPerMicrolitre,
  PLATELET_CONFIRM_ABOVE,
  plateletCountProblem,
  typedCount,
} from '@symptom-diary/core/entries';
import { formatCount, PLATELET_SOURCES, PLATELET_UNIT, type FieldsOf } from '@symptom-diary/core/records';
import { dayOf, formatWhen, timeOf, toInstant } from '@symptom-diary/core/time';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useIsForHistory } from '@/hooks/navigation';
import type { Entry } from '@/hooks/records';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { RecordFormScreen } from '@/components/common/form/RecordFormScreen';
import { useRun, useRunButtons, type Run } from '@/components/common/form/runs';
import { useRecordForm } from '@/components/common/form/useRecordForm';
import { Notice } from '@/components/common/Notice';
import { confirm } from '@/components/common/questions';
import { Stack } from '@/components/common/Stack';
import { useDraftState } from '@/components/common/form/useDraft';
import { CountKeys } from './CountKeys';
import { ENTRY_KINDS } from './kinds';
import { PlateletCountField } from './PlateletCountField';

type CountValues = Pick<FieldsOf<'platelets'>, 'takenAt' | 'source'> & { value: string; note: string };

interface PlateletFormProps {
  entry?: Entry<'platelets'>;
}

function describeSaved({ value: text, takenAt }: CountValues): string {
  const { value = 0, below } = typedCount(text);
  return `Saved ${formatCount({ value, below })} for ${formatWhen(takenAt)}.`;
}

function OneCountForm({ entry, run }: PlateletFormProps & { run: Run<CountValues> }): ReactElement {
  const atFirst = useIsForHistory() ? '' : toInstant(new Date());
  const [opening] = useDraftState(
    'opening',
    () => entry?.takenAt ?? (run.last ? dayOf(run.last.takenAt) : atFirst),
  );
  const countInput = useRef<TextInput>(null);

  async function confirmIfHigh({ value }: FieldsOf<'platelets'>): Promise<boolean> {
    if (value <= PLATELET_CONFIRM_ABOVE || value === entry?.value) return true;
    return confirm({
      title: `Save a count of ${value}?`,
      message: `${value} ${PLATELET_UNIT} is ${formatPerMicrolitre(value)}. Check that this matches your result.`,
      confirmLabel: `Save ${value}`,
    });
  }

  // The date carries over, so that the picker opens near the next one, and is easily left as it is.
  async function confirmIfRepeated({ takenAt }: FieldsOf<'platelets'>): Promise<boolean> {
    if (!run.last || takenAt !== opening) return true;
    return confirm({
      title: `Another count for ${formatWhen(takenAt)}?`,
      message: 'The count that you just saved has the same date.',
      confirmLabel: 'Save it too',
      cancelLabel: 'Change the date',
    });
  }

  const form = useRecordForm<'platelets', CountValues>({
    collection: 'platelets',
    entry,
    defaultValues: {
      value: entry ? formatCount(entry) : '',
      takenAt: opening,
      source: entry?.source ?? run.last?.source ?? 'lab',
      note: entry?.note ?? '',
    },
    // An edited count is the user's own, and stays if its import is undone.
    toFields: (values) => ({
      ...values,
      importedAt: undefined,
      below: undefined,
      ...typedCount(values.value),
    }),
    refuse: ({ value }) => ({ value: plateletCountProblem(value) }),
    beforeSave: async (count) => (await confirmIfRepeated(count)) && confirmIfHigh(count),
    savedMessage: 'Count saved',
  });
  const buttons = useRunButtons(form, run);

  function changeWhen(when: string): void {
    // The time on the clock now says nothing about a test on another day.
    const isGuess = !entry && timeOf(when) === timeOf(opening) && dayOf(when) !== dayOf(form.values.takenAt);
    form.set('takenAt', isGuess ? dayOf(when) : when);
  }

  function pressKey(text: string): void {
    form.set('value', text);
    countInput.current?.focus();
  }

  return (
    <RecordFormScreen {...buttons} title={ENTRY_KINDS.platelets.name}>
      {run.last && <Notice icon="save-outline" message={`${describeSaved(run.last)} ${run.saved} so far.`} />}
      <Stack gap="sm">
        <PlateletCountField
          large
          ref={countInput}
          label="Platelet count"
          autoFocus={!entry}
          onSubmitEditing={run.last ? buttons.otherSave?.onPress : buttons.form.submit}
          {...form.field('value')}
        />
        <CountKeys value={form.values.value} onChange={pressKey} />
      </Stack>
      <DateTimeField
        optionalTime
        hint="The time is optional."
        {...form.field('takenAt')}
        onChange={changeWhen}
      />
      <ChoiceField label="Source" options={PLATELET_SOURCES} {...form.field('source')} />
      <NoteField {...form.field('note')} />
    </RecordFormScreen>
  );
}

export function PlateletForm({ entry }: PlateletFormProps): ReactElement {
  const run = useRun<CountValues>();
  return <OneCountForm key={run.saved} entry={entry} run={run} />;
}
