import { AMOUNT_PATTERNS, patternOf, patternsFor } from '@symptom-diary/core/dosing';
import { useState, type ReactElement } from 'react';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/hooks/theme';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateField } from '@/components/common/fields/DateFields';
import { NumberField, TextField } from '@/components/common/fields/TextField';
import { Icon } from '@/components/common/Icon';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ExceptionRows } from './ExceptionRows';
import { FieldRow, SHARE_OF_ROW } from './FieldRow';
import { TaperRows } from './TaperRows';
import type { PlanFormProps } from './types';

const TITLE = 'More schedule options';
const FIELDS_INSIDE = /^(route|endDate|onDays|offDays|alternateDose|exceptions|taper)/;

interface MoreOptionsProps extends PlanFormProps {
  hasEndDate: boolean;
  /** A correction mends one step, so it cannot lay out a taper. */
  canTaper: boolean;
}

function Options({ form, hasEndDate, canTaper }: MoreOptionsProps): ReactElement {
  const { scheduleType, hasCycle, unit } = form.values;
  const pattern = patternOf(form.values);
  const patterns = patternsFor(form.values).filter((key) => canTaper || key !== 'taper');
  return (
    <>
      <ChoiceField
        label="Amounts"
        options={patterns.map((key) => [key, AMOUNT_PATTERNS[key]] as const)}
        {...form.field('pattern')}
        value={pattern}
      />
      {pattern === 'differs' && <ExceptionRows form={form} />}
      {pattern === 'taper' && <TaperRows form={form} />}
      {pattern === 'alternate' && (
        <NumberField
          decimal
          label="Amount on alternate days"
          unit={unit}
          hint="The first day has the amount at the top, the next day this one, and so on."
          {...form.field('alternateDose')}
        />
      )}
      {scheduleType === 'daily' && pattern !== 'alternate' && (
        <SwitchRow
          title="Days on and off"
          detail="For pulses that repeat"
          value={hasCycle}
          onChange={(on) => form.set('hasCycle', on)}
        />
      )}
      {scheduleType === 'daily' && hasCycle && (
        <FieldRow>
          <NumberField label="Days on" style={SHARE_OF_ROW} {...form.field('onDays')} />
          <NumberField label="Days off" style={SHARE_OF_ROW} {...form.field('offDays')} />
        </FieldRow>
      )}
      {hasEndDate && (
        <DateField
          clearable
          label="End date"
          hint="Optional. The last day with doses."
          {...form.field('endDate')}
        />
      )}
      <TextField label="Route" autoCapitalize="none" {...form.field('route')} />
    </>
  );
}

export function MoreOptions(props: MoreOptionsProps): ReactElement {
  const styles = useStyles();
  const { values, messages } = props.form;
  const [isOpen, setOpen] = useState(values.pattern !== 'same' || values.hasCycle || !!values.endDate);
  if (!isOpen && Object.keys(messages).some((path) => FIELDS_INSIDE.test(path))) setOpen(true);
  return (
    <>
      <Touchable
        aria-label={TITLE}
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setOpen(!isOpen)}
      >
        <Text variant="label" tone="gold" style={styles.words}>
          {TITLE}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && <Options {...props} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1 },
}));
