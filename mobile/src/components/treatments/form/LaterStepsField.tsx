import { LATER_STEP_CHOICES, type LaterStep, type LaterStepsDraft } from '@symptom-diary/core/dosing';
import { formatDay } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/common/fields/ChoiceField';
import { DateField } from '@/components/common/fields/DateFields';
import type { FieldProps } from '@/components/common/fields/Field';

interface LaterStepsFieldProps {
  later: LaterStep;
  choice: Omit<FieldProps<LaterStepsDraft['laterChoice']>, 'label'>;
  date: Omit<FieldProps<string>, 'label'>;
}

const HINTS = {
  step: {
    keep: 'They stay on their dates.',
    shift: 'They all move together, and so does any end date.',
    drop: 'They are removed, and so is any end date.',
  },
  end: { keep: 'It stays as it is.', shift: undefined, drop: 'The plan carries on with no end date.' },
};

export function LaterStepsField({ later, choice, date }: LaterStepsFieldProps): ReactElement {
  const isEnd = later.kind === 'end';
  return (
    <>
      <ChoiceField
        label={
          isEnd ? `The end date, ${formatDay(later.date)}` : `Later steps, from ${formatDay(later.date)}`
        }
        options={LATER_STEP_CHOICES}
        hint={choice.value && HINTS[later.kind][choice.value]}
        {...choice}
      />
      {choice.value === 'shift' && (
        <DateField
          label={isEnd ? 'New end date' : 'Next step starts on'}
          {...date}
          value={date.value || later.shifted}
        />
      )}
    </>
  );
}
