import { formatPerMicrolitre, typedCount } from '@symptom-diary/core/entries';
import { PLATELET_LIMIT, PLATELET_UNIT } from '@symptom-diary/core/records';
import type { ComponentProps, ReactElement } from 'react';
import { NumberField } from '@/components/common/fields/TextField';

/** Shows its unit and, as it is typed, the same count per µL, which is how many labs report it. */
export function PlateletCountField(field: ComponentProps<typeof NumberField>): ReactElement {
  const { value = NaN, below } = typedCount(field.value);
  const hint =
    value <= PLATELET_LIMIT
      ? `${below ? 'Less than' : 'The same as'} ${formatPerMicrolitre(value)}`
      : `A result of ${formatPerMicrolitre(25)} is entered as 25.`;
  return <NumberField unit={PLATELET_UNIT} hint={hint} {...field} />;
}
