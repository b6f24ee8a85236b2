import type { Checked, FieldMessages } from '@symptom-diary/core/records';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  useWatch,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from './hookForm';
import { useConventionsKey } from '@/stores/conventions';
import { logFailure } from '@/stores/failures';
import { messageOf } from '../toast';
import { useDraft } from './useDraft';

/**
 * What the untouched fields hold. An object is read once, as the form opens. A function runs on every render, so that
 * they follow what the user has chosen, such as a date. A touched field always wins over its result.
 */
export type Untouched<Values> = Values | ((touched: Partial<Values>) => Values);

interface CheckedFormOptions<Values, Output> {
  defaultValues: Untouched<Values>;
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
  /** All that the form holds, as plain JSON. Setting part of a field, such as `times.0.time`, touches all of it. */
  touched: Partial<Values>;
  /** Spread it on a field. */
  field: <Name extends FieldPath<Values>>(name: Name) => Binding<FieldPathValue<Values, Name>>;
  set: <Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>) => void;
  /** Makes fields untouched again, where an answer has no meaning for the new subject. */
  forget: (...names: (keyof Values)[]) => void;
  /** Brings the errors up to date after a change to something that is kept outside the form. */
  recheck: () => void;
}

// Core's paths hold dots, which react-hook-form would read as nesting, so they travel as one error's `types`.
const REFUSAL = 'refusal';

/** A form's part of its draft. */
interface Shown<Values> {
  values: Values;
  touched: string[];
}

/** A field that would now open on something else, such as a later time, counts as touched and stays as it was shown. */
function touchedToShow<Values extends FieldValues>(
  { values, touched }: Shown<Values>,
  valuesFrom: (touched: Partial<Values>) => Values,
): Partial<Values> {
  const pick = (names: string[]): Partial<Values> =>
    Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
  const derived = valuesFrom(pick(touched));
  return pick([...touched, ...Object.keys(derived).filter((name) => differ(derived[name], values[name]))]);
}

function differ(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) !== JSON.stringify(other);
}

export function useCheckedForm<Values extends FieldValues, Output>(
  options: CheckedFormOptions<Values, Output>,
): CheckedForm<Values> {
  useConventionsKey();
  const [opening] = useState(() => options.defaultValues);

  function valuesFrom(touched: Partial<Values>): Values {
    const { defaultValues } = options;
    return {
      ...(typeof defaultValues === 'function' ? defaultValues(touched) : (opening as Values)),
      ...touched,
    };
  }

  const { draft } = useDraft();
  const [touchedAtFirst] = useState(() => {
    const shown = draft?.restored?.parts.form?.value as Shown<Values> | undefined;
    return shown ? touchedToShow(shown, valuesFrom) : {};
  });

  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm<
    FieldValues,
    unknown,
    Output
  >({
    defaultValues: { touched: touchedAtFirst },
    shouldFocusError: false,
    resolver: (held) => {
      const checked = options.check(valuesFrom(held.touched));
      if (checked.ok) return { values: checked.value, errors: {} };
      return { values: {}, errors: { [REFUSAL]: { type: 'check', types: checked.fields } } as FieldErrors };
    },
  });
  const touched: Partial<Values> = useWatch({ control }).touched;
  const values = valuesFrom(touched);
  const pristine = valuesFrom({});
  useEffect(() => draft?.hold('form', { values, touched: Object.keys(touched) } satisfies Shown<Values>));
  const [outcome, setOutcome] = useState<{ busy?: boolean; finished?: boolean; failure?: string }>({});
  // State would be too late for a second tap within the same frame.
  const locked = useRef(false);
  const messages = (formState.errors[REFUSAL]?.types ?? {}) as FieldMessages;

  async function finishWith(action: () => Promise<boolean | void>): Promise<void> {
    if (locked.current) return;
    locked.current = true;
    setOutcome({ busy: true });
    try {
      const finished = (await (draft ? draft.endWith(action) : action())) !== false;
      locked.current = finished;
      setOutcome({ finished });
    } catch (error) {
      logFailure('Submitting a form', error);
      locked.current = false;
      setOutcome({ failure: messageOf(error) });
    }
  }

  async function checkAndSave(): Promise<boolean | void> {
    let passed: { output: Output } | undefined;
    await handleSubmit((output) => (passed = { output }))();
    if (!passed) return false;
    const saved = await options.save(passed.output);
    // The answer to a question may have changed a field.
    if (saved === false) await trigger();
    return saved;
  }

  function recheck(): void {
    if (formState.isSubmitted) void trigger();
  }

  const set: CheckedForm<Values>['set'] = (name, value) => {
    const before = getValues('touched');
    const [field = name] = name.split('.');
    setValue('touched', { ...before, [field]: valuesFrom(before)[field] });
    setValue<string>(`touched.${name}`, value);
    recheck();
  };

  function forget(...names: (keyof Values)[]): void {
    const kept = Object.entries(getValues('touched')).filter(([name]) => !names.includes(name));
    setValue('touched', Object.fromEntries(kept));
    recheck();
  }

  return {
    values,
    touched,
    messages,
    set,
    forget,
    recheck,
    field: (name) => ({
      value: get(values, name),
      onChange: (value) => set(name, value),
      error: Object.entries(messages).find(([path]) => `${path}.`.startsWith(`${name}.`))?.[1],
    }),
    failure: outcome.failure,
    dirty: Object.keys(touched).some((name) => differ(values[name], pristine[name])),
    busy: outcome.busy ?? false,
    finished: outcome.finished ?? false,
    attempts: formState.submitCount,
    submit: () => void finishWith(checkAndSave),
    finishWith: (action) => void finishWith(action),
  };
}
