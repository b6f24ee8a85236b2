import { BLANK_EXCEPTION } from '@symptom-diary/core/dosing';
import { formatTime } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { NumberField } from '@/components/common/fields/TextField';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { AddRow, FieldRow, SHARE_OF_ROW, without } from './FieldRow';
import type { PlanFormProps } from './types';
import { WeekdayField } from './WeekdayField';

const ANY_TIME = -1;

export function ExceptionRows({ form }: PlanFormProps): ReactElement {
  const { exceptions, times, unit } = form.values;
  const timeOptions = [
    [ANY_TIME, 'Any time'] as const,
    ...times.filter(({ time }) => time).map(({ key, time }) => [key, formatTime(time)] as const),
  ];
  return (
    <Stack>
      {exceptions.map(({ timeKey }, index) => (
        <Card key={index} aria-label={`Different amount ${index + 1}`}>
          <FieldRow
            remove={
              exceptions.length > 1
                ? {
                    label: `Remove different amount ${index + 1}`,
                    onPress: () => form.set('exceptions', without(exceptions, index)),
                  }
                : undefined
            }
          >
            <NumberField
              decimal
              label="Different amount"
              unit={unit}
              style={SHARE_OF_ROW}
              {...form.field(`exceptions.${index}.dose`)}
            />
          </FieldRow>
          <WeekdayField
            label="On"
            {...form.field(`exceptions.${index}.weekdays`)}
            error={form.messages[`exceptions.${index}`]}
          />
          {(times.length > 1 || timeKey !== undefined) && (
            <ChoiceField
              label="At"
              options={timeOptions}
              value={timeKey ?? ANY_TIME}
              onChange={(key) => form.set(`exceptions.${index}.timeKey`, key === ANY_TIME ? undefined : key)}
            />
          )}
        </Card>
      ))}
      <AddRow
        label="Add a different amount"
        onPress={() => form.set('exceptions', [...exceptions, BLANK_EXCEPTION])}
      />
      <Text variant="detail" tone="quiet">
        Other doses have the amount at the top. If two rows fit a dose, the first is used.
      </Text>
    </Stack>
  );
}
