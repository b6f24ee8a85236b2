import { doseInstant, type PlannedDose } from '@symptom-diary/core/dosing';
import { toInstant } from '@symptom-diary/core/time';
import type { ComponentProps, ReactElement } from 'react';
import { DateTimeField } from '@/components/common/fields/DateFields';
import { Pill } from '@/components/common/Pill';
import { Inline, Stack } from '@/components/common/Stack';

interface DoseTimeFieldProps extends ComponentProps<typeof DateTimeField> {
  due?: Pick<PlannedDose, 'date' | 'time'>;
}

export function DoseTimeField({ due, ...field }: DoseTimeFieldProps): ReactElement {
  const scheduled = due && doseInstant(due.date, due.time);
  return (
    <Stack>
      <DateTimeField {...field} />
      <Inline>
        {scheduled && scheduled <= new Date() && (
          <Pill
            icon="calendar-outline"
            label="At the scheduled time"
            onPress={() => field.onChange(toInstant(scheduled))}
          />
        )}
        <Pill icon="time-outline" label="Just now" onPress={() => field.onChange(toInstant(new Date()))} />
      </Inline>
    </Stack>
  );
}
