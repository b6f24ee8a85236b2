import {
  chosenMedicine,
  editInEffect,
  patternOf,
  planFromDraft,
  planQuestions,
  removeStep,
  untouchedPlanDraft,
  type PlanDraft,
  type PlanEdit,
} from '@symptom-diary/core/dosing';
import { planName } from '@symptom-diary/core/medications';
import type { PlanFields } from '@symptom-diary/core/records';
import { type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { newId, type Entry } from '@/stores/diary';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/fields/DateFields';
import { NoteField } from '@/components/common/fields/NoteField';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useDraftState } from '@/components/common/form/useDraft';
import { AmountFields } from '../doses/AmountFields';
import { returnToPlan } from '../links';
import { EditEffects } from './EditEffects';
import { LaterStepsField } from './LaterStepsField';
import { MedicineField } from './MedicineField';
import { MedicineSearch } from './MedicineSearch';
import { MoreOptions } from './MoreOptions';
import { PlanPreview } from './PlanPreview';
import { removeFromPlan, savePlan } from './savePlan';
import { ScheduleFields } from './ScheduleFields';
import { useMedicineSearch } from './useMedicineSearch';

const TITLES = { new: 'New treatment', change: 'Change from a date', correction: 'Correct a mistake' };

interface PlanFormProps {
  /** Its plan is the one that the draft was filled from, and stays so while the form is open. */
  edit: PlanEdit & { plan?: Entry<'plans'> };
  draft: PlanDraft;
}

export function PlanForm({ edit, draft }: PlanFormProps): ReactElement {
  const today = useToday();
  const base = edit.plan;
  const [id] = useDraftState('id', () => base?.id ?? newId());
  const [opening] = useDraftState('opening', draft);
  const form = useCheckedForm<PlanDraft, PlanFields>({
    defaultValues: (touched) => untouchedPlanDraft(opening, edit, touched),
    check: (values) => planFromDraft(values, edit),
    save: (plan) => savePlan(plan, { id, base, message: edit.kind === 'new' ? 'Treatment added' : 'Saved' }),
  });
  const { values } = form;
  const medicine = chosenMedicine(values);
  const search = useMedicineSearch(values.medicine, (chosen) => form.set('medicine', chosen));

  if (!medicine) {
    return (
      <FormScreen form={form} title={TITLES[edit.kind]} onBack={search.cancel}>
        <MedicineSearch {...search.field} error={form.messages.medicine} />
      </FormScreen>
    );
  }

  const questions = planQuestions(values, edit);
  const preview = planFromDraft(values, edit);
  const pattern = patternOf(values);
  const isLaterStep = edit.kind === 'correction' && edit.index > 0;
  const startLabel = values.scheduleType === 'oneOffInfusion' ? 'Date' : 'Start date';
  const isChange = editInEffect(edit).kind === 'change';
  const startsAgain = edit.kind === 'new' && !!opening.medicine;
  return (
    <FormScreen
      form={form}
      title={TITLES[edit.kind]}
      besideSave={base && <EditEffects before={base} after={preview} />}
      onFinished={startsAgain ? () => returnToPlan(id) : undefined}
    >
      <MedicineField
        form={form}
        medicine={medicine}
        onSearch={edit.kind === 'change' ? undefined : search.start}
      />
      {base && !values.unit && !('unit' in form.touched) && (
        <Notice
          message={`The amounts were entered in ${opening.unit}, for ${planName(base)}. Enter the unit that your ${planName(medicine)} prescription gives.`}
        />
      )}
      {isChange && (
        <DateField label="Change from" hint="Earlier days stay as they were." {...form.field('from')} />
      )}
      <AmountFields
        amount={pattern === 'taper' || pattern === 'onTheDay' ? undefined : form.field('dose')}
        unit={form.field('unit')}
      />
      <ScheduleFields form={form} firstDay={questions.firstDay} />
      {!isChange && (
        <DateField label={isLaterStep ? 'This step starts on' : startLabel} {...form.field('from')} />
      )}
      {questions.rhythm === 'new' && (
        <DateField label="Next dose on" {...form.field('anchor')} value={values.anchor || values.from} />
      )}
      {questions.rhythm === 'same' && (
        <DateField
          clearable
          label="Next dose on"
          hint="Leave it empty to keep the present rhythm."
          {...form.field('anchor')}
        />
      )}
      <MoreOptions form={form} hasEndDate={questions.endDate} canTaper={isChange || edit.kind === 'new'} />
      {questions.later && (
        <LaterStepsField
          later={questions.later}
          choice={form.field('laterChoice')}
          date={form.field('laterDate')}
        />
      )}
      {questions.startsAfterPause && (
        <Notice message="That day is paused, so this starts with the first day after the pause." />
      )}
      {questions.replacesLater && (
        <Notice message="This taper takes the place of the plan's later steps and its end date." />
      )}
      {questions.carry && (
        <SwitchRow
          title={edit.kind === 'change' ? 'Use for later steps too' : 'Correct the other steps too'}
          detail={`${isChange ? 'The schedule' : 'The unit, schedule'} and route. Their amounts stay.`}
          value={values.carry}
          onChange={(on) => form.set('carry', on)}
        />
      )}
      <PlanPreview plan={preview.ok ? preview.value : undefined} since={values.from} today={today} />
      {edit.kind === 'new' && <NoteField {...form.field('note')} />}
      {isLaterStep && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove this change"
          onPress={() =>
            form.finishWith(() => removeFromPlan('change', edit.plan, removeStep(edit.plan, edit.index)))
          }
        />
      )}
    </FormScreen>
  );
}
