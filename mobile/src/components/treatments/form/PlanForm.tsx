import {
  medicineDefaults,
  patternOf,
  planFromDraft,
  planQuestions,
  removeStep,
  type PlanDraft,
  type PlanEdit,
} from '@symptom-diary/core/dosing';
import { planName, type Medicine } from '@symptom-diary/core/medications';
import { useState, type ReactElement } from 'react';
import { useToday } from '@/hooks/clock';
import { newId, type Entry } from '@/stores/diary';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/fields/DateFields';
import { FormScreen } from '@/components/common/form/FormScreen';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';
import { Notice } from '@/components/common/Notice';
import { confirm } from '@/components/common/questions';
import { SwitchRow } from '@/components/common/SwitchRow';
import { AmountFields } from '../doses/AmountFields';
import { LaterStepsField } from './LaterStepsField';
import { MedicineField } from './MedicineField';
import { MedicineSearch } from './MedicineSearch';
import { MoreOptions } from './MoreOptions';
import { PlanPreview } from './PlanPreview';
import { savePlan } from './savePlan';
import { ScheduleFields } from './ScheduleFields';

const TITLES = { new: 'New treatment', change: 'Change from a date', correction: 'Correct a mistake' };

interface PlanFormProps {
  /** Its plan is the one that the draft was filled from, and stays so while the form is open. */
  edit: PlanEdit & { plan?: Entry<'plans'> };
  draft: PlanDraft;
}

export function PlanForm({ edit, draft }: PlanFormProps): ReactElement {
  const today = useToday();
  const base = edit.plan;
  const [id] = useState(() => base?.id ?? newId());
  const form = useCheckedForm({
    defaultValues: draft,
    check: (values) => planFromDraft(values, edit),
    save: (plan) => savePlan(plan, { id, base, message: edit.kind === 'new' ? 'Treatment added' : 'Saved' }),
  });
  const { values } = form;
  const [isSearching, setSearching] = useState(false);

  function chooseMedicine(medicine: Medicine): void {
    const { unit, route } = medicineDefaults(medicine);
    form.set('medicine', medicine);
    // A saved plan's amounts were entered in its own unit.
    if (edit.kind === 'new') form.set('unit', unit);
    form.set('route', route);
    setSearching(false);
  }

  async function removeChange(): Promise<boolean> {
    const question = {
      title: 'Remove this change?',
      message: 'The step before it carries on instead. Every log is kept.',
    };
    if (
      edit.kind !== 'correction' ||
      !(await confirm({ ...question, confirmLabel: 'Remove', destructive: true }))
    )
      return false;
    return savePlan(removeStep(edit.plan, edit.index), { id, base, message: 'Change removed' });
  }

  if (!values.medicine || isSearching) {
    return (
      <FormScreen
        form={form}
        title={TITLES[edit.kind]}
        onBack={isSearching ? () => setSearching(false) : undefined}
      >
        <MedicineSearch
          initialQuery={values.medicine ? planName(values.medicine) : ''}
          error={form.messages.medicine}
          onChoose={chooseMedicine}
        />
      </FormScreen>
    );
  }

  const questions = planQuestions(values, edit);
  const preview = planFromDraft(values, edit);
  const pattern = patternOf(values);
  const isLaterStep = edit.kind === 'correction' && edit.index > 0;
  const startLabel = values.scheduleType === 'oneOffInfusion' ? 'Date' : 'Start date';
  return (
    <FormScreen form={form} title={TITLES[edit.kind]}>
      <MedicineField
        form={form}
        medicine={values.medicine}
        onSearch={edit.kind === 'change' ? undefined : () => setSearching(true)}
      />
      {edit.kind === 'change' && (
        <DateField label="Change from" hint="Earlier days stay as they were." {...form.field('from')} />
      )}
      <AmountFields
        amount={pattern === 'taper' || pattern === 'onTheDay' ? undefined : form.field('dose')}
        unit={form.field('unit')}
      />
      <ScheduleFields form={form} firstDay={questions.firstDay} />
      {edit.kind !== 'change' && (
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
      <MoreOptions form={form} hasEndDate={questions.endDate} canTaper={edit.kind !== 'correction'} />
      {questions.later && (
        <LaterStepsField
          later={questions.later}
          choice={form.field('laterChoice')}
          date={form.field('laterDate')}
        />
      )}
      {questions.replacesLater && (
        <Notice message="This taper takes the place of the plan's later steps and its end date." />
      )}
      {questions.carry && (
        <SwitchRow
          title={edit.kind === 'change' ? 'Use for later steps too' : 'Correct the other steps too'}
          detail="The schedule and route. Their amounts stay."
          value={values.carry}
          onChange={(on) => form.set('carry', on)}
        />
      )}
      <PlanPreview plan={preview.ok ? preview.value : undefined} since={values.from} today={today} />
      {isLaterStep && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove this change"
          onPress={() => form.finishWith(removeChange)}
        />
      )}
    </FormScreen>
  );
}
