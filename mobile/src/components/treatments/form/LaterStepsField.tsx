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

const SHIFT_BY_PAUSE = 'The plan takes up where it stopped, so each amount keeps its number of days.';

export function LaterStepsField({ later, choice, date }: LaterStepsFieldProps): ReactElement {
  const isEnd = later.kind === 'end';
  const when = later.date ? `${isEnd ? '' : 'from '}${formatDay(later.date)}` : 'after the pause';
  const isByPause = choice.value === 'shift' && !later.move;
  return (
    <>
      <ChoiceField
        label={`${isEnd ? 'The end date' : 'Later steps'}, ${when}`}
        options={later.choices.map((key) => [key, LATER_STEP_CHOICES[key]] as const)}
        hint={isByPause ? SHIFT_BY_PAUSE : choice.value && HINTS[later.kind][choice.value]}
        {...choice}
      />
      {choice.value === 'shift' && later.move && (
        <DateField
          label={isEnd ? 'New end date' : 'Next step starts on'}
          {...date}
          value={date.value || later.move.to}
        />
      )}
    </>
  );
}
