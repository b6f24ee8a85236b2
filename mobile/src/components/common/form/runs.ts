// A run is several new entries typed one after another, each in a fresh form.
import { useState } from 'react';
import { goBack } from '@/hooks/navigation';
import type { FormScreenProps } from './FormScreen';
import type { FormStatus } from './useCheckedForm';
import { useDraftState } from './useDraft';

export interface Run<Values> {
  /** How many have been saved. As the form's key, it gives each its own id and values. */
  saved: number;
  last?: Values;
  carryOn: (last: Values) => void;
}

export function useRun<Values>(): Run<Values> {
  const [run, setRun] = useDraftState<Omit<Run<Values>, 'carryOn'>>('run', { saved: 0 });
  return { ...run, carryOn: (last) => setRun({ saved: run.saved + 1, last }) };
}

/** What gives a form's screen "Save and add another", unless it edits an entry. */
export function useRunButtons<Values, Form extends FormStatus & { values: Values; entry?: object }>(
  form: Form,
  run: Run<Values>,
): Pick<FormScreenProps, 'saveLabel' | 'otherSave' | 'onFinished'> & { form: Form } {
  const [carriesOn, setCarriesOn] = useState(false);
  if (form.entry) return { form };

  function save(andAnother: boolean): void {
    setCarriesOn(andAnother);
    form.submit();
  }

  const isOver = run.saved > 0 && !form.dirty;
  return {
    form: { ...form, submit: isOver ? goBack : () => save(false) },
    saveLabel: isOver ? 'Done' : undefined,
    otherSave: { label: 'Save and add another', onPress: () => save(true) },
    onFinished: carriesOn ? () => run.carryOn(form.values) : goBack,
  };
}
