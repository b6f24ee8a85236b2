import { MOST_TIMES, SCHEDULE_TYPES } from '@symptom-diary/core/records';
import { isDay, weekdayOf } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { TimeField } from '@/components/common/fields/DateFields';
import { NumberField } from '@/components/common/fields/TextField';
import { Stack } from '@/components/common/Stack';
import { AddRow, FieldRow, SHARE_OF_ROW, without } from './FieldRow';
import type { PlanFormProps } from './types';
import { WeekdayField } from './WeekdayField';

function TimesField({ form }: PlanFormProps): ReactElement {
  const { times, exceptions } = form.values;
  // A removed time's key is not used again while a different amount still names it.
  const freeKey =
    1 + Math.max(...times.map(({ key }) => key), ...exceptions.map(({ timeKey = 0 }) => timeKey));
  const add = {
    label: 'Add a time',
    onPress: () => form.set('times', [...times, { key: freeKey, time: '' }]),
  };
  const blankAt = times.findIndex(({ time }) => !time);
  const refusedAt = blankAt >= 0 ? blankAt : times.length - 1;
  return (
    <Stack gap="sm">
      {times.map(({ key, time }, index) => (
        <FieldRow
          key={key}
          remove={
            times.length > 1
              ? { label: `Remove time ${index + 1}`, onPress: () => form.set('times', without(times, index)) }
              : undefined
          }
        >
          <TimeField
            label={times.length > 1 ? `Time ${index + 1}` : 'Time'}
            value={time}
            onChange={(changed) => form.set(`times.${index}.time`, changed)}
            error={index === refusedAt ? form.messages.times : undefined}
            style={SHARE_OF_ROW}
          />
          {times.length === 1 && <AddRow beside {...add} />}
        </FieldRow>
      ))}
      {times.length > 1 && times.length < MOST_TIMES && <AddRow {...add} />}
    </Stack>
  );
}

export function ScheduleFields({ form, firstDay }: PlanFormProps & { firstDay: string }): ReactElement {
  const { scheduleType, weekdays } = form.values;
  const shownWeekdays = weekdays ?? (isDay(firstDay) ? [weekdayOf(firstDay)] : []);
  return (
    <>
      <ChoiceField label="Schedule" options={SCHEDULE_TYPES} {...form.field('scheduleType')} />
      {scheduleType === 'weekly' && (
        <WeekdayField label="Weekdays" {...form.field('weekdays')} value={shownWeekdays} />
      )}
      {scheduleType === 'everyNDays' && (
        <NumberField
          label="Days between doses"
          unit="days"
          hint="2 is every other day, and 14 every fortnight."
          {...form.field('intervalDays')}
        />
      )}
      {scheduleType !== 'asNeeded' && <TimesField form={form} />}
    </>
  );
}
