import { weekdayName } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { MultiChoiceField } from '@/components/common/fields/ChoiceField';
import type { FieldProps } from '@/components/common/fields/Field';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => [weekday, weekdayName(weekday).slice(0, 3)] as const);

export function WeekdayField(props: FieldProps<number[]>): ReactElement {
  return <MultiChoiceField options={WEEKDAYS} {...props} />;
}
