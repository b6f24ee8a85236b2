import type { Checked, FieldMessages } from '@symptom-diary/core/records';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { logFailure } from '@/stores/failures';
import { messageOf } from '../toast';

interface CheckedFormOptions<Values, Output> {
  defaultValues: Values;
  /** One of core's checks, run on what was typed. */
  check: (values: Values) => Checked<Output>;
  /** Resolves false if the user backed out of a question, and rejects with a message fit to show. */
  save: (output: Output) => Promise<boolean | void>;
}

/** What `FormScreen` needs of a form, whatever its fields. */
export interface FormStatus {
  messages: FieldMessages;
  /** Why the last save or deletion failed. */
  failure?: string;
  dirty: boolean;
  busy: boolean;
  /** The form has done its job, and its screen can close. */
  finished: boolean;
  attempts: number;
  submit: () => void;
  /** Runs another way of ending the form, such as deleting, with the same guards as saving. */
  finishWith: (action: () => Promise<boolean | void>) => void;
}

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface CheckedForm<Values extends FieldValues> extends FormStatus {
  values: Values;
  /** Spread it on a field. */
  field: <Name extends FieldPath<Values>>(name: Name) => Binding<FieldPathValue<Values, Name>>;
  set: <Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>) => void;
  reset: UseFormReturn<Values>['reset'];
  /** Brings the errors up to date after a change to something that is kept outside the form. */
  recheck: () => void;
}

// Core's paths hold dots, which react-hook-form would read as nesting, so they travel as one error's `types`.
const REFUSAL = 'refusal';

export function useCheckedForm<Values extends FieldValues, Output>(
  options: CheckedFormOptions<Values, Output>,
): CheckedForm<Values> {
  const { control, formState, handleSubmit, reset, setValue, trigger } = useForm<Values, unknown, Output>({
    defaultValues: options.defaultValues as DefaultValues<Values>,
    shouldFocusError: false,
    resolver: (typed) => {
      const checked = options.check(typed);
      if (checked.ok) return { values: checked.value, errors: {} };
      return {
        values: {},
        errors: { [REFUSAL]: { type: 'check', types: checked.fields } } as unknown as FieldErrors<Values>,
      };
    },
  });
  const values = useWatch({ control }) as Values;
  const [outcome, setOutcome] = useState<{ busy?: boolean; finished?: boolean; failure?: string }>({});
  // State would be too late for a second tap within the same frame.
  const locked = useRef(false);
  const messages = (formState.errors[REFUSAL]?.types ?? {}) as FieldMessages;

  async function finishWith(action: () => Promise<boolean | void>): Promise<void> {
    if (locked.current) return;
    locked.current = true;
    setOutcome({ busy: true });
    try {
      const finished = (await action()) !== false;
      locked.current = finished;
      setOutcome({ finished });
    } catch (error) {
      logFailure('Submitting a form', error);
      locked.current = false;
      setOutcome({ failure: messageOf(error) });
    }
  }

  async function checkAndSave(): Promise<boolean | void> {
    let saved: boolean | void = false;
    await handleSubmit(async (output) => {
      saved = await options.save(output);
    })();
    return saved;
  }

  function recheck(): void {
    if (formState.isSubmitted) void trigger();
  }

  const set: CheckedForm<Values>['set'] = (name, value) => {
    setValue(name, value, { shouldDirty: true });
    recheck();
  };

  return {
    values,
    messages,
    set,
    reset,
    recheck,
    field: (name) => ({
      value: get(values, name),
      onChange: (value) => set(name, value),
      error: Object.entries(messages).find(([path]) => `${path}.`.startsWith(`${name}.`))?.[1],
    }),
    failure: outcome.failure,
    dirty: formState.isDirty,
    busy: outcome.busy ?? false,
    finished: outcome.finished ?? false,
    attempts: formState.submitCount,
    submit: () => void finishWith(checkAndSave),
    finishWith: (action) => void finishWith(action),
  };
}
