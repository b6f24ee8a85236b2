import { weekdayName, weekdaysInOrder } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { MultiChoiceField } from '@/components/common/fields/ChoiceField';
import type { FieldProps } from '@/components/common/fields/Field';

export function WeekdayField(props: FieldProps<number[]>): ReactElement {
  const options = weekdaysInOrder().map((weekday) => [weekday, weekdayName(weekday).slice(0, 3)] as const);
  return <MultiChoiceField options={options} {...props} />;
}
