import { formatPerMicrolitre, typedCount } from '@symptom-diary/core/entries';
import { plainDigits } from '@symptom-diary/core/numbers';
import { formatCount } from '@symptom-diary/core/records';
import type { ReactElement } from 'react';
import type { FieldProps } from '@/components/common/fields/Field';
import { Pill } from '@/components/common/Pill';
import { Inline } from '@/components/common/Stack';

/** Both change the typed text, so the field always shows the count that will be saved. */
export function CountKeys({
  value: text,
  onChange,
}: Pick<FieldProps<string>, 'value' | 'onChange'>): ReactElement {
  const { value, below = text.trimStart().startsWith('<') } = typedCount(text);
  const toggled = below ? plainDigits(text).replace(/^\D+/, '') : `<${text.trimStart()}`;
  return (
    <Inline>
      <Pill role="checkbox" label="Less than (<)" selected={below} onPress={() => onChange(toggled)} />
      {value === 1000 && (
        <Pill
          icon="swap-horizontal"
          label={`Use 1, for ${formatPerMicrolitre(1)}`}
          onPress={() => onChange(formatCount({ value: 1, below }))}
        />
      )}
    </Inline>
  );
}
