import type { ReactElement } from 'react';
import type { FieldProps } from '@/components/common/fields/Field';
import { TextField } from '@/components/common/fields/TextField';
import { Pill } from '@/components/common/Pill';
import { Inline, Stack } from '@/components/common/Stack';

const USUAL_REASONS = ['Course finished', 'Did not work', 'Stopped working', 'Side effects'];

/** Free text. The usual reasons take one tap, and are offered only where they would replace nothing typed. */
export function EndReasonField(reason: Omit<FieldProps<string>, 'label'>): ReactElement {
  const { value, onChange } = reason;
  return (
    <Stack gap="sm">
      <TextField label="Why it stopped" placeholder="Optional" {...reason} />
      {(!value || USUAL_REASONS.includes(value)) && (
        <Inline role="radiogroup" aria-label="Usual reasons">
          {USUAL_REASONS.map((usual) => (
            <Pill
              key={usual}
              role="radio"
              label={usual}
              selected={usual === value}
              onPress={() => onChange(usual)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
