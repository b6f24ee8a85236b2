import { field } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

const COUNT_FROM = field.NOTE_LIMIT * 0.8;

/** It has no `maxLength`, which would silently cut a pasted note short. */
export function NoteField({
  label = 'Note',
  ...note
}: Omit<FieldProps<string>, 'label'> & { label?: string; placeholder?: string }): ReactElement {
  const length = [...note.value].length;
  const hint = length < COUNT_FROM ? undefined : `${length} of ${field.NOTE_LIMIT} characters`;
  return <TextField multiline label={label} placeholder="Optional" hint={hint} {...note} />;
}
