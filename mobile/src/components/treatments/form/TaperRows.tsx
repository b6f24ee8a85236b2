import { BLANK_TAPER_ROW } from '@symptom-diary/core/dosing';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/common/fields/TextField';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { AddRow, FieldRow, SHARE_OF_ROW, without } from './FieldRow';
import type { PlanFormProps } from './types';

export function TaperRows({ form }: PlanFormProps): ReactElement {
  const { taper, unit } = form.values;
  // Steps are mostly of one length, so a new row repeats the days just typed. Its amount starts empty.
  const added = { ...BLANK_TAPER_ROW, days: taper.at(-1)?.days ?? '' };
  return (
    <Stack>
      {taper.map((_, index) => (
        <FieldRow
          key={index}
          remove={
            taper.length > 1
              ? { label: `Remove step ${index + 1}`, onPress: () => form.set('taper', without(taper, index)) }
              : undefined
          }
        >
          <NumberField
            decimal
            label={`Step ${index + 1} amount`}
            unit={unit}
            style={SHARE_OF_ROW}
            {...form.field(`taper.${index}.dose`)}
          />
          <NumberField
            label={`Step ${index + 1} days`}
            unit="days"
            style={SHARE_OF_ROW}
            {...form.field(`taper.${index}.days`)}
          />
        </FieldRow>
      ))}
      <AddRow label="Add a step" onPress={() => form.set('taper', [...taper, added])} />
      <Text variant="detail" tone="quiet">
        The plan ends with the last step. Leave its days empty if that amount carries on.
      </Text>
    </Stack>
  );
}
