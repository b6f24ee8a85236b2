import { formatPerMicrolitre, typedWholeNumber } from '@symptom-diary/core/entries';
import { PLATELET_LIMIT, PLATELET_UNIT } from '@symptom-diary/core/records';
import type { ComponentProps, ReactElement } from 'react';
import { NumberField } from '@/components/common/fields/TextField';

/** Shows its unit and, as it is typed, the same count per µL, which is how many labs report it. */
export function PlateletCountField(field: ComponentProps<typeof NumberField>): ReactElement {
  const count = typedWholeNumber(field.value) ?? NaN;
  const hint =
    count <= PLATELET_LIMIT
      ? `The same as ${formatPerMicrolitre(count)}`
      : `A result of ${formatPerMicrolitre(25)} is entered as 25.`;
  return <NumberField unit={PLATELET_UNIT} hint={hint} {...field} />;
}
